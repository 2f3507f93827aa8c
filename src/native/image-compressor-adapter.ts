import { Image } from 'react-native-compressor';

import type { ImageCompressorService } from '@/services/image-compressor-service';

import { convertToUri } from './file-uri';

const JPEG_QUALITY = 0.8;

function decodeBase64(base64: string): Uint8Array {
  // Android wraps its output in lines.
  const binaryText = atob(base64.replace(/\s/g, ''));
  const bytes = new Uint8Array(binaryText.length);
  for (let index = 0; index < bytes.length; index += 1) {
    bytes[index] = binaryText.charCodeAt(index);
  }
  return bytes;
}

// On both platforms the library rotates the pixels, so its output needs no orientation tag.
export function createImageCompressorAdapter(): ImageCompressorService {
  return {
    compressImage: async (path, maxEdgeLength) => {
      const base64 = await Image.compress(convertToUri(path), {
        compressionMethod: 'auto',
        maxWidth: maxEdgeLength,
        maxHeight: maxEdgeLength,
        quality: JPEG_QUALITY,
        output: 'jpg',
        // With file output, the library returns the original whenever that is smaller.
        returnableOutputType: 'base64',
      });
      return decodeBase64(base64);
    },
  };
}
