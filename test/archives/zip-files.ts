import { createHash } from 'node:crypto';

import {
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js/index-native.cjs';

import type { ArchiveData } from '@/domain/archive';

/** File contents by entry path. */
export type ZipFiles = Record<string, Uint8Array>;

export function encodeJson(value: unknown) {
  return new Uint8Array(Buffer.from(JSON.stringify(value)));
}

export function decodeJson(bytes: Uint8Array) {
  return JSON.parse(Buffer.from(bytes).toString());
}

export function computeSha256(bytes: Uint8Array) {
  return createHash('sha256').update(bytes).digest('hex');
}

export async function readZip(archive: Uint8Array) {
  const files: ZipFiles = {};
  for (const entry of await new ZipReader(new Uint8ArrayReader(archive)).getEntries()) {
    if (!entry.directory) {
      files[entry.filename] = await entry.getData(new Uint8ArrayWriter());
    }
  }
  return files;
}

export async function writeZip(files: ZipFiles) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { level: 0 });
  for (const [path, bytes] of Object.entries(files)) {
    await writer.add(path, new Uint8ArrayReader(bytes));
  }
  return writer.close();
}

export async function readArchiveData(archive: Uint8Array): Promise<ArchiveData> {
  return decodeJson((await readZip(archive))['data.json']);
}

/** Returns `archive` after `editFiles` has changed its files in place. */
export async function editArchiveFiles(
  archive: Uint8Array,
  editFiles: (files: ZipFiles) => unknown,
) {
  const files = await readZip(archive);
  editFiles(files);
  return writeZip(files);
}

/** Updates the checksum of `data.json` too, so that only validation can refuse the edit. */
export function editArchiveData(archive: Uint8Array, editData: (data: ArchiveData) => unknown) {
  return editArchiveFiles(archive, (files) => {
    const data = decodeJson(files['data.json']);
    editData(data);
    files['data.json'] = encodeJson(data);
    files['checksums.json'] = encodeJson({
      ...decodeJson(files['checksums.json']),
      'data.json': computeSha256(files['data.json']),
    });
  });
}
