export type ImageSource = 'camera' | 'library';

/** `path` is a temporary copy, which the caller deletes. */
export type ImagePickResult =
  { status: 'picked'; path: string } | { status: 'cancelled' } | { status: 'denied' };

export interface ImagePickerService {
  /**
   * Requests the permission that `source` needs, then opens it. Rejects with `DiskFullError` if the
   * copy cannot be written.
   */
  pickImage: (source: ImageSource) => Promise<ImagePickResult>;
  /**
   * Returns, once, the path of an image whose pick outlived the app, which Android can restart while
   * the camera is open. The image is a temporary file, so an earlier purge must spare recent files.
   */
  getPendingImagePath: () => Promise<string | null>;
}
