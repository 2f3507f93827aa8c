import * as ZipArchive from 'react-native-zip-archive';

import { DiskFullError } from '@/services/file-system-service';

import { createArchiverAdapter } from './archiver-adapter';

jest.mock('expo', () => ({ requireNativeModule: () => ({}) }));
jest.mock('expo-file-system', () => ({ Directory: jest.fn(() => ({ create: jest.fn() })) }));
jest.mock('react-native-zip-archive', () => ({
  ...jest.requireActual('react-native-zip-archive'),
  cancel: jest.fn(),
  listContents: jest.fn(),
  subscribe: jest.fn(() => ({ remove: jest.fn() })),
  unzip: jest.fn(),
  zip: jest.fn(),
  zipWithPassword: jest.fn(),
}));

const library = jest.mocked(ZipArchive);
const fileSystem = { deletePath: jest.fn() };
const CREATE_OPTIONS = { sourceDirectory: '/cache/my export', archivePath: '/cache/a.zip' };
const EXTRACT_OPTIONS = { archivePath: '/cache/a.zip', outputDirectory: '/cache/import' };

let archiver;

function buildZipError(code, message = code) {
  return Object.assign(new Error(message), { code });
}

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

async function startExtraction(options) {
  let rejectNativeCall;
  library.unzip.mockReturnValueOnce(
    new Promise((_resolve, reject) => {
      rejectNativeCall = reject;
    }),
  );
  const onRejected = jest.fn();
  archiver.extractArchive({ ...EXTRACT_OPTIONS, ...options }).catch(onRejected);
  await flushPromises();
  return { rejectNativeCall, onRejected };
}

beforeEach(() => {
  jest.clearAllMocks();
  archiver = createArchiverAdapter(fileSystem);
});

it('zips a directory in list form with unencoded paths', async () => {
  await archiver.createArchive(CREATE_OPTIONS);

  expect(library.zip).toHaveBeenCalledWith(['/cache/my export'], '/cache/a.zip', 1);
});

it('encrypts with AES-256', async () => {
  await archiver.createArchive({ ...CREATE_OPTIONS, password: 'twelve chars' });

  expect(library.zipWithPassword.mock.calls).toEqual([
    [['/cache/my export'], '/cache/a.zip', 'twelve chars', 'AES-256', 1],
  ]);
});

it('deletes an existing archive, to which Android would append', async () => {
  await archiver.createArchive(CREATE_OPTIONS);

  expect(fileSystem.deletePath).toHaveBeenCalledWith('/cache/a.zip');
});

it('lists the declared size and the encryption of each entry', async () => {
  const entry = { path: 'data.json', isDirectory: false, isEncrypted: true };
  library.listContents.mockResolvedValue([{ ...entry, size: 900, compressedSize: 100 }]);

  await expect(archiver.listEntries('/a.zip')).resolves.toEqual([{ ...entry, byteCount: 900 }]);
});

it.each(['ERR_CORRUPT_ARCHIVE', 'ERR_FILE_NOT_FOUND'])('lists %s as unreadable', async (code) => {
  library.listContents.mockRejectedValue(buildZipError(code));

  await expect(archiver.listEntries('/a.json')).rejects.toMatchObject({ reason: 'unreadable' });
});

it.each([
  ['ERR_WRONG_PASSWORD', 'wrongPassword'],
  ['ERR_UNSAFE_PATH', 'unsafePath'],
  ['ERR_CORRUPT_ARCHIVE', 'damaged'],
  ['ERR_UNZIP', 'damaged'],
])('converts the extraction error %s to %s', async (code, reason) => {
  library.unzip.mockRejectedValueOnce(buildZipError(code));

  await expect(archiver.extractArchive(EXTRACT_OPTIONS)).rejects.toMatchObject({ reason });
});

it('distinguishes a full disk from a damaged archive', async () => {
  library.unzip.mockRejectedValueOnce(buildZipError('ERR_UNZIP', 'write failed: ENOSPC'));

  await expect(archiver.extractArchive(EXTRACT_OPTIONS)).rejects.toThrow(DiskFullError);
});

it('reports progress', async () => {
  const onProgress = jest.fn();
  await startExtraction({ onProgress });
  const [emitProgress] = library.subscribe.mock.lastCall;

  emitProgress({ progress: 0.5, filePath: '/cache/a.zip' });

  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

it('stays pending after an abort while the native call is running', async () => {
  const controller = new AbortController();
  const { onRejected } = await startExtraction({ signal: controller.signal });

  controller.abort();
  await flushPromises();

  expect(library.cancel).toHaveBeenCalledTimes(1);
  expect(onRejected).not.toHaveBeenCalled();
});

it('rejects as cancelled when the aborted native call has stopped', async () => {
  const controller = new AbortController();
  const { rejectNativeCall, onRejected } = await startExtraction({ signal: controller.signal });
  controller.abort();

  rejectNativeCall(buildZipError('ERR_CANCELLED'));
  await flushPromises();

  expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ reason: 'cancelled' }));
});

it('starts no native call while another is running', async () => {
  await startExtraction();

  archiver.listEntries('/cache/b.zip');
  await flushPromises();

  expect(library.listContents).not.toHaveBeenCalled();
});
