import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type {
  ImagePickerService,
  ImagePickResult,
  ImageSource,
} from '@/services/image-picker-service';

import { convertToPath } from './file-uri';

const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

function getPickedPath(result: ImagePickerResult): string | null {
  const asset = result.assets?.[0];
  return asset === undefined ? null : convertToPath(asset.uri);
}

async function pickImage(source: ImageSource): Promise<ImagePickResult> {
  // The system's library picker runs outside the app and needs no permission.
  if (source === 'camera') {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) {
      return { status: 'denied' };
    }
  }
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const path = getPickedPath(await launchPicker(PICKER_OPTIONS));
  return path === null ? { status: 'cancelled' } : { status: 'picked', path };
}

async function getPendingImagePath(): Promise<string | null> {
  const result = await getPendingResultAsync();
  if (result === null) {
    return null;
  }
  if ('code' in result) {
    throw new Error(`The pending image pick failed with code "${result.code}": ${result.message}`);
  }
  return getPickedPath(result);
}

export function createImagePickerAdapter(): ImagePickerService {
  return { pickImage, getPendingImagePath };
}
