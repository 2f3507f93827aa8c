import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';

import { excludeFromBackup } from '../../modules/planner-native';
import { convertToUri } from './file-uri';

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function createDirectory(path: string): void {
  new Directory(convertToUri(path)).create({ intermediates: true, idempotent: true });
}

/** Android needs no call per directory, because its manifest disables backups for the whole app. */
export function createDirectoryWithoutBackup(path: string): void {
  createDirectory(path);
  if (Platform.OS === 'ios') {
    excludeFromBackup(convertToUri(path));
  }
}
