import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { createDocumentPickerAdapter } from './document-picker-adapter';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({
    assets: [{ uri: 'file:///tmp/copy%202.zip', name: 'planner.zip' }],
  })),
}));

const PICKED_DOCUMENT = { path: '/tmp/copy 2.zip', name: 'planner.zip' };

it.each([
  ['ios', false],
  ['android', true],
])('on %s sets copyToCacheDirectory to %s', async (platform, copyToCacheDirectory) => {
  Platform.OS = platform;

  await createDocumentPickerAdapter().pickDocument();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory });
});

it('treats a concurrent pick as cancelled', async () => {
  const documentPicker = createDocumentPickerAdapter();

  const documents = await Promise.all([
    documentPicker.pickDocument(),
    documentPicker.pickDocument(),
  ]);

  expect(documents).toEqual([PICKED_DOCUMENT, null]);
});

it('opens again after a failed pick', async () => {
  const documentPicker = createDocumentPickerAdapter();
  jest.mocked(getDocumentAsync).mockRejectedValueOnce(new Error('Copy failed'));
  await expect(documentPicker.pickDocument()).rejects.toThrow('Copy failed');

  await expect(documentPicker.pickDocument()).resolves.toEqual(PICKED_DOCUMENT);
});
