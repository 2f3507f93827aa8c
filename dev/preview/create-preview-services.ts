import type { Services } from '@/services/services';

import {
  createFakeServices,
  type DeviceStorage,
  type FakeServices,
} from '../stand-ins/create-fake-services';
import { BrowserDateTimeField } from './browser-date-time-field';
import {
  compressOnCanvas,
  createImageUriResolver,
  downloadFile,
  openFileInput,
} from './browser-files';

export type PreviewServices = FakeServices & Pick<Services, 'DateTimeField'>;

/** Returns the tests' stand-ins, connected to the browser wherever a person takes part. */
export function createPreviewServices(storage: DeviceStorage): PreviewServices {
  const services = createFakeServices(storage);
  const { fileSystem, imagePicker, documentPicker, imageCompressor, shareSheet } = services;

  fileSystem.getImageUri = createImageUriResolver(storage.files);
  imagePicker.readSelection = async () => (await openFileInput('image/*'))?.bytes ?? null;
  documentPicker.readSelection = async () => {
    const file = await openFileInput('');
    documentPicker.selectedName = file?.name ?? '';
    return file?.bytes ?? null;
  };
  imageCompressor.compressImage = async (path, maxEdgeLength) =>
    compressOnCanvas(await fileSystem.readBytes(path), maxEdgeLength);
  shareSheet.addListener(downloadFile);

  const showSettingsHint = async (): Promise<void> =>
    services.toast.showSuccess('A phone opens its Settings here');
  services.systemSettings.openAppSettings = showSettingsHint;
  services.systemSettings.openExactAlarmSettings = showSettingsHint;

  return { ...services, DateTimeField: BrowserDateTimeField };
}
