import { requireNativeModule } from 'expo';
import { File } from 'expo-file-system';

import { DiskFullError } from '@/services/file-system-service';

import { createFileSystemAdapter } from './file-system-adapter';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo', () => {
  const plannerNative = {
    excludeFromBackup: jest.fn(),
    getTemporaryDirectoryUri: () => 'file:///mock/tmp/',
  };
  return { requireNativeModule: () => plannerNative };
});
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm, bytes) => crypto.subtle.digest(algorithm, bytes),
  randomUUID: () => crypto.randomUUID(),
}));

const fileSystem = createFileSystemAdapter();
const { cacheDirectory, photoDirectory } = fileSystem;
const PHOTO_PATH = `${photoDirectory}/a.jpg`;

function failNextWritePartway() {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function () {
    this.write('partial');
    throw new Error('write failed: ENOSPC (No space left on device)');
  });
}

afterEach(async () => {
  jest.clearAllMocks();
  await fileSystem.deletePath(photoDirectory);
  for (const { relativePath } of await fileSystem.listFiles(cacheDirectory)) {
    await fileSystem.deletePath(`${cacheDirectory}/${relativePath}`);
  }
});

it('lists nested files by relative path and size', async () => {
  await fileSystem.writeFile(`${cacheDirectory}/import/my export/data.json`, '{}');

  await expect(fileSystem.listFiles(`${cacheDirectory}/import`)).resolves.toEqual([
    { relativePath: 'my export/data.json', byteCount: 2 },
  ]);
});

it('lists no files in a missing directory', async () => {
  await expect(fileSystem.listFiles(photoDirectory)).resolves.toEqual([]);
});

it('returns a null byte count for a missing file', async () => {
  await expect(fileSystem.getByteCount(PHOTO_PATH)).resolves.toBeNull();
});

it('copies a file into a new directory and keeps the source', async () => {
  await fileSystem.writeFile(PHOTO_PATH, 'photo');

  await fileSystem.copyFile(PHOTO_PATH, `${cacheDirectory}/export/a.jpg`);

  await expect(fileSystem.readText(`${cacheDirectory}/export/a.jpg`)).resolves.toBe('photo');
  await expect(fileSystem.readText(PHOTO_PATH)).resolves.toBe('photo');
});

it('computes the SHA-256 of a file', async () => {
  await fileSystem.writeFile(PHOTO_PATH, 'abc');

  await expect(fileSystem.computeSha256(PHOTO_PATH)).resolves.toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

it('excludes the photo directory from iOS backups when a photo is written', async () => {
  await fileSystem.writeFile(PHOTO_PATH, 'photo');

  expect(requireNativeModule().excludeFromBackup).toHaveBeenCalledWith(
    'file:///mock/document/photos',
  );
});

it('keeps the old content when the disk fills during a write', async () => {
  await fileSystem.writeFile(PHOTO_PATH, 'old');
  failNextWritePartway();

  await expect(fileSystem.writeFile(PHOTO_PATH, 'new')).rejects.toThrow(DiskFullError);

  await expect(fileSystem.readText(PHOTO_PATH)).resolves.toBe('old');
});

it('leaves no temporary file after a failed write', async () => {
  failNextWritePartway();

  await expect(fileSystem.writeFile(PHOTO_PATH, 'new')).rejects.toThrow(DiskFullError);

  await expect(fileSystem.listFiles(cacheDirectory)).resolves.toEqual([]);
});

it.each([`${cacheDirectory}/ImagePicker/a.jpg`, '/mock/tmp/Inbox/a.zip'])(
  'purges %s',
  async (path) => {
    await fileSystem.writeFile(path, 'copy');

    await fileSystem.purgeTemporaryFiles();

    await expect(fileSystem.getByteCount(path)).resolves.toBeNull();
  },
);

it('keeps files that are not older than the purge limit', async () => {
  await fileSystem.writeFile(`${cacheDirectory}/old.zip`, 'old');
  await fileSystem.writeFile(`${cacheDirectory}/new.zip`, 'new');

  await fileSystem.purgeTemporaryFiles(new File(`file://${cacheDirectory}/new.zip`).lastModified);

  await expect(fileSystem.listFiles(cacheDirectory)).resolves.toEqual([
    { relativePath: 'new.zip', byteCount: 3 },
  ]);
});

it('keeps cached fonts during a purge', async () => {
  const fontPath = `${cacheDirectory}/ExponentAsset-1a2b.ttf`;
  await fileSystem.writeFile(fontPath, 'font');

  await fileSystem.purgeTemporaryFiles();

  await expect(fileSystem.readText(fontPath)).resolves.toBe('font');
});
