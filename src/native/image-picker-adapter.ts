import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import { DiskFullError } from '@/services/file-system-service';
import type {
  ImagePickerService,
  ImagePickResult,
  ImageSource,
} from '@/services/image-picker-service';

import { isDiskFullError } from './disk-full';
import { getErrorCode } from './error-code';
import { convertToPath } from './file-uri';

const PICKER_OPTIONS: ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 1,
  // In its default mode iOS copies a damaged file without decoding it, which crashes the compressor.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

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
  try {
    const path = getPickedPath(await launchPicker(PICKER_OPTIONS));
    return path === null ? { status: 'cancelled' } : { status: 'picked', path };
  } catch (error) {
    // Before Android 10, the camera also requests the storage permission as it opens.
    if (getErrorCode(error) === 'ERR_USER_REJECTED_PERMISSIONS') {
      return { status: 'denied' };
    }
    throw isDiskFullError(error) ? new DiskFullError(`${source} image`, { cause: error }) : error;
  }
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
