import type { SharedFile } from '../stand-ins/fake-share-sheet-service';
import type { FileStore } from '../stand-ins/file-store';

const JPEG_QUALITY = 0.8;

function createBlob(bytes: Uint8Array): Blob {
  return new Blob([new Uint8Array(bytes)]);
}

async function readBlob(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

/** Resolves to the file that the user selects, or to null if they cancel. */
export async function openFileInput(
  acceptedTypes: string,
): Promise<{ name: string; bytes: Uint8Array } | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = acceptedTypes;
  input.hidden = true;
  document.body.append(input);
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  return file === undefined ? null : { name: file.name, bytes: await readBlob(file) };
}

export function downloadFile({ name, mimeType, bytes }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(createBlob(bytes));
  // The printer stand-in writes HTML where a phone writes a PDF.
  link.download = mimeType === 'application/pdf' ? `${name}.html` : name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export async function compressOnCanvas(
  bytes: Uint8Array,
  maxEdgeLength: number,
): Promise<Uint8Array> {
  const bitmap = await createImageBitmap(createBlob(bytes));
  const scale = Math.min(1, maxEdgeLength / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return readBlob(await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }));
}

/** Returns a `getImageUri` whose object URLs are stable until the file is replaced. */
export function createImageUriResolver(files: FileStore): (path: string) => string {
  const objectUrls = new WeakMap<Uint8Array, string>();

  return (path) => {
    const bytes = files.get(path);
    if (bytes === undefined) {
      // As on a phone, a missing file has a URI that fails to load.
      return 'data:,';
    }
    const objectUrl = objectUrls.get(bytes) ?? URL.createObjectURL(createBlob(bytes));
    objectUrls.set(bytes, objectUrl);
    return objectUrl;
  };
}
