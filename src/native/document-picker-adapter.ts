import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import type { DocumentPickerService } from '@/services/document-picker-service';

import { convertToPath } from './file-uri';

export function createDocumentPickerAdapter(): DocumentPickerService {
  let isPickerOpen = false;

  return {
    pickDocument: async () => {
      // The library throws on a concurrent pick, which a double tap would start.
      if (isPickerOpen) {
        return null;
      }
      isPickerOpen = true;
      try {
        // iOS always copies the file. Without a copy, Android returns a `content://` URI.
        const result = await getDocumentAsync({ copyToCacheDirectory: Platform.OS === 'android' });
        const asset = result.assets?.[0];
        return asset === undefined ? null : { path: convertToPath(asset.uri), name: asset.name };
      } finally {
        isPickerOpen = false;
      }
    },
  };
}
