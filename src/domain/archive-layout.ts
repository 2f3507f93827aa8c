import { ArchiveRefusal } from './archive';
import type { LocalDate } from './dates';
import type { PhotoFile } from './photo';

export const DATA_PATH = 'data.json';
export const CHECKSUMS_PATH = 'checksums.json';

const MAX_UNPACKED_BYTE_COUNT = 4_000_000_000;
/** The limit of `data.json`. It applies to every file, because hashing reads one into memory. */
const MAX_FILE_BYTE_COUNT = 100_000_000;

/** Matches `data.json` at the root, or in the one directory that zipping on a computer adds. */
const DATA_PATH_PATTERN = /^([^/\\]+[/\\])?data\.json$/;
/** Matches an absolute path, a `..` segment or a NUL. */
const UNSAFE_PATH_PATTERN = /^([A-Za-z]:)?[/\\]|(^|[/\\])\.\.([/\\]|$)|\0/;

export function getArchiveFileName(date: LocalDate): string {
  return `planner-${date}.zip`;
}

export function getArchivePhotoPath({ fileName }: PhotoFile): string {
  return `photos/${fileName}`;
}

export function assertSafePaths(paths: string[]): void {
  if (paths.some((path) => UNSAFE_PATH_PATTERN.test(path))) {
    throw new ArchiveRefusal('damaged', 'An entry has a path outside the output directory.');
  }
}

/** Returns what precedes `data.json` among `paths`: nothing, or a directory name and a slash. */
export function getRootPrefix(paths: string[]): string {
  const [dataPath, ...otherDataPaths] = paths.filter((path) => DATA_PATH_PATTERN.test(path));
  if (dataPath === undefined || otherDataPaths.length > 0) {
    const reason = paths.includes(CHECKSUMS_PATH) ? 'damaged' : 'notAnExport';
    throw new ArchiveRefusal(reason, `Expected exactly one "${DATA_PATH}" in the archive.`);
  }
  return dataPath.slice(0, -DATA_PATH.length);
}

export function sumByteCounts(files: { byteCount: number }[]): number {
  return files.reduce((total, { byteCount }) => total + byteCount, 0);
}

export function assertWithinSizeLimits(files: { byteCount: number }[]): void {
  const hasLargeFile = files.some(({ byteCount }) => byteCount > MAX_FILE_BYTE_COUNT);
  if (hasLargeFile || sumByteCounts(files) > MAX_UNPACKED_BYTE_COUNT) {
    throw new ArchiveRefusal(
      'tooLarge',
      `Expected at most ${MAX_FILE_BYTE_COUNT} bytes per file and ${MAX_UNPACKED_BYTE_COUNT} in total.`,
    );
  }
}
