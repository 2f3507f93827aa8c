import { shareAsync } from 'expo-sharing';

import type { ShareSheetService } from '@/services/share-sheet-service';

import { convertToUri } from './file-uri';

export function createShareSheetAdapter(): ShareSheetService {
  return { shareFile: (path, mimeType) => shareAsync(convertToUri(path), { mimeType }) };
}
