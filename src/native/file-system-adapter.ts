import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import {
  DiskFullError,
  type FileEntry,
  type FileSystemService,
} from '@/services/file-system-service';
import { formatHex } from '@/services/hex';

import { getTemporaryDirectoryUri } from '../../modules/planner-native';
import { createDirectory, createDirectoryWithoutBackup, getParentDirectory } from './directories';
import { isDiskFullError } from './disk-full';
import { convertToPath, convertToUri } from './file-uri';

// expo-asset keeps the app's fonts in the cache under this prefix, and loads them during launch.
const ASSET_FILE_PREFIX = 'ExponentAsset-';

function getFile(path: string): File {
  return new File(convertToUri(path));
}

function convertWriteError(error: unknown, path: string): unknown {
  return isDiskFullError(error) ? new DiskFullError(path, { cause: error }) : error;
}

// Relative paths are built from names, because iOS can list `/var/a` as `/private/var/a`.
function walkDirectory(directory: Directory, prefix = ''): { relativePath: string; file: File }[] {
  if (!directory.exists) {
    return [];
  }
  return directory.list().flatMap((child) => {
    const relativePath = prefix + child.name;
    return child instanceof File
      ? [{ relativePath, file: child }]
      : walkDirectory(child, `${relativePath}/`);
  });
}

async function listFiles(directory: string): Promise<FileEntry[]> {
  const files = walkDirectory(new Directory(convertToUri(directory)));
  return files.map(({ relativePath, file }) => ({ relativePath, byteCount: file.size }));
}

async function deletePath(path: string): Promise<void> {
  const uri = convertToUri(path);
  const { exists, isDirectory } = Paths.info(uri);
  if (exists) {
    const target = isDirectory === true ? new Directory(uri) : new File(uri);
    target.delete();
  }
}

async function purgeTemporaryFiles(modifiedBefore = Infinity): Promise<void> {
  const directories = [Paths.cache];
  if (Platform.OS === 'ios') {
    directories.push(new Directory(getTemporaryDirectoryUri()));
  }
  for (const { file } of directories.flatMap((directory) => walkDirectory(directory))) {
    if ((file.lastModified ?? 0) < modifiedBefore && !file.name.startsWith(ASSET_FILE_PREFIX)) {
      file.delete();
    }
  }
}

export function createFileSystemAdapter(): FileSystemService {
  const photoDirectory = `${convertToPath(Paths.document.uri)}/photos`;
  const cacheDirectory = convertToPath(Paths.cache.uri);

  async function moveFile(sourcePath: string, targetPath: string): Promise<void> {
    const targetDirectory = getParentDirectory(targetPath);
    try {
      if (targetDirectory === photoDirectory) {
        createDirectoryWithoutBackup(targetDirectory);
      } else {
        createDirectory(targetDirectory);
      }
      await getFile(sourcePath).move(getFile(targetPath), { overwrite: true });
    } catch (error) {
      throw convertWriteError(error, targetPath);
    }
  }

  // `write` and `copy` are not atomic, so they fill a temporary file that is then renamed.
  async function writeAtomically(
    targetPath: string,
    writeContent: (temporaryFile: File) => void | Promise<void>,
  ): Promise<void> {
    const temporaryPath = `${cacheDirectory}/${randomUUID()}.tmp`;
    try {
      await writeContent(getFile(temporaryPath));
      await moveFile(temporaryPath, targetPath);
    } catch (error) {
      await deletePath(temporaryPath);
      throw convertWriteError(error, targetPath);
    }
  }

  return {
    photoDirectory,
    cacheDirectory,
    getByteCount: async (path) => {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },
    getFreeByteCount: async () => Paths.availableDiskSpace,
    listFiles,
    readText: async (path) => getFile(path).text(),
    readBytes: async (path) => getFile(path).bytes(),
    computeSha256: async (path) =>
      formatHex(await digest(CryptoDigestAlgorithm.SHA256, await getFile(path).bytes())),
    writeFile: (path, content) => writeAtomically(path, (file) => file.write(content)),
    copyFile: (sourcePath, targetPath) =>
      writeAtomically(targetPath, (file) => getFile(sourcePath).copy(file)),
    moveFile,
    deletePath,
    purgeTemporaryFiles,
    getImageUri: convertToUri,
  };
}
