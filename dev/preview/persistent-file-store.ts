import type { FileStore } from '../stand-ins/file-store';

const OBJECT_STORE_NAME = 'chunks';
// Chromium transfers a value above 64 KB lazily, and loses it if the page unloads first.
const CHUNK_BYTE_COUNT = 32_768;

interface Chunk {
  path: string;
  offset: number;
  bytes: Uint8Array;
}

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () =>
      reject(new Error('An IndexedDB request failed.', { cause: request.error }));
  });
}

function joinChunks(chunks: Chunk[]): Map<string, Uint8Array> {
  const files = new Map<string, Uint8Array>();
  // In reverse key order, the first chunk of each file gives the file's length.
  for (const { path, offset, bytes } of [...chunks].reverse()) {
    const fileBytes = files.get(path) ?? new Uint8Array(offset + bytes.length);
    fileBytes.set(bytes, offset);
    files.set(path, fileBytes);
  }
  return files;
}

function getChunkRange(path: string, startOffset: number): IDBKeyRange {
  return IDBKeyRange.bound([path, startOffset], [path, Infinity]);
}

function listChangedChunks(path: string, fileBytes: Uint8Array, oldBytes: Uint8Array): Chunk[] {
  const chunks: Chunk[] = [];
  for (let offset = 0; offset < fileBytes.length; offset += CHUNK_BYTE_COUNT) {
    const bytes = fileBytes.slice(offset, offset + CHUNK_BYTE_COUNT);
    if (indexedDB.cmp(bytes, oldBytes.slice(offset, offset + CHUNK_BYTE_COUNT)) !== 0) {
      chunks.push({ path, offset, bytes });
    }
  }
  return chunks;
}

/**
 * Returns in-memory files mirrored to IndexedDB. Each change is committed before `set` or `delete`
 * returns, so it survives a reload that follows at once.
 */
export async function openPersistentFileStore(
  name: string,
  shouldClear: boolean,
): Promise<FileStore> {
  const openRequest = indexedDB.open(name);
  openRequest.onupgradeneeded = () => {
    openRequest.result.createObjectStore(OBJECT_STORE_NAME, { keyPath: ['path', 'offset'] });
  };
  const database = await waitForResult(openRequest);

  function beginTransaction(): IDBObjectStore {
    return database.transaction(OBJECT_STORE_NAME, 'readwrite').objectStore(OBJECT_STORE_NAME);
  }

  if (shouldClear) {
    beginTransaction().clear();
  }
  const files = joinChunks(await waitForResult(beginTransaction().getAll() as IDBRequest<Chunk[]>));

  function persistFile(path: string, bytes: Uint8Array): void {
    const objectStore = beginTransaction();
    objectStore.delete(getChunkRange(path, bytes.length));
    for (const chunk of listChangedChunks(path, bytes, files.get(path) ?? new Uint8Array())) {
      objectStore.put(chunk);
    }
    objectStore.transaction.commit();
  }

  return {
    keys: () => files.keys(),
    get: (path) => files.get(path),
    set: (path, bytes) => {
      persistFile(path, bytes);
      files.set(path, bytes);
    },
    delete: (path) => {
      persistFile(path, new Uint8Array());
      files.delete(path);
    },
  };
}
