export type ImageSource = 'camera' | 'library';

/** `path` is a temporary copy, which the caller deletes. */
export type ImagePickResult =
  { status: 'picked'; path: string } | { status: 'cancelled' } | { status: 'denied' };

export interface ImagePickerService {
  /** Requests the permission that `source` needs, then opens it. */
  pickImage: (source: ImageSource) => Promise<ImagePickResult>;
  /**
   * Returns, once, the path of an image whose pick outlived the app, which Android can restart while
   * the camera is open. Call it before purging temporary files.
   */
  getPendingImagePath: () => Promise<string | null>;
}
