export interface ImageCompressorService {
  /**
   * Returns an upright JPEG whose longer edge has at most `maxEdgeLength` pixels; a smaller image
   * keeps its size. The JPEG can still hold the source's metadata, GPS included. `path` must come
   * from the image picker, because iOS crashes on a file that it cannot decode.
   */
  compressImage: (path: string, maxEdgeLength: number) => Promise<Uint8Array>;
}
