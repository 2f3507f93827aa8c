import * as ImagePicker from 'expo-image-picker';

import { DiskFullError } from '@/services/file-system-service';

import { createImagePickerAdapter } from './image-picker-adapter';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
}));

const library = jest.mocked(ImagePicker);
const imagePicker = createImagePickerAdapter();
const PICKED_RESULT = { canceled: false, assets: [{ uri: 'file:///cache/a%20b.jpg' }] };

it.each([
  [true, { status: 'picked', path: '/cache/a b.jpg' }],
  [false, { status: 'denied' }],
])('with camera permission %s returns %j', async (granted, expectedResult) => {
  library.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  library.launchCameraAsync.mockResolvedValue(PICKED_RESULT);

  await expect(imagePicker.pickImage('camera')).resolves.toEqual(expectedResult);
});

it('opens the library without the camera permission', async () => {
  library.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  library.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);

  await expect(imagePicker.pickImage('library')).resolves.toMatchObject({ status: 'picked' });
});

it('reports a cancelled pick', async () => {
  library.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  await expect(imagePicker.pickImage('library')).resolves.toEqual({ status: 'cancelled' });
});

it('returns the image of a pick that outlived the app', async () => {
  library.getPendingResultAsync.mockResolvedValue(PICKED_RESULT);

  await expect(imagePicker.getPendingImagePath()).resolves.toBe('/cache/a b.jpg');
});

it('requests the representation that iOS decodes before returning it', async () => {
  library.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);

  await imagePicker.pickImage('library');

  expect(library.launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: 'compatible' }),
  );
});

it('reports a storage permission that is refused as the camera opens', async () => {
  library.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  library.launchCameraAsync.mockRejectedValue(
    Object.assign(new Error('User rejected permissions'), {
      code: 'ERR_USER_REJECTED_PERMISSIONS',
    }),
  );

  await expect(imagePicker.pickImage('camera')).resolves.toEqual({ status: 'denied' });
});

it('rejects with DiskFullError if the picker cannot write its copy', async () => {
  library.launchImageLibraryAsync.mockRejectedValue(new Error('write failed: ENOSPC'));

  await expect(imagePicker.pickImage('library')).rejects.toThrow(DiskFullError);
});
