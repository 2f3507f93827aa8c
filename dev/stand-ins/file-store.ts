/** File contents by path: a `Map` in tests, and IndexedDB in the preview. */
export interface FileStore {
  keys: () => Iterable<string>;
  get: (path: string) => Uint8Array | undefined;
  set: (path: string, bytes: Uint8Array) => void;
  delete: (path: string) => void;
}
