import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { createScreenPrivacyAdapter } from './screen-privacy-adapter';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
});

it('blurs the app switcher fully on iOS', async () => {
  Platform.OS = 'ios';

  await createScreenPrivacyAdapter().enableProtection();

  expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
});

it('prevents screen capture instead on Android, where the blur rejects', async () => {
  Platform.OS = 'android';

  await createScreenPrivacyAdapter().enableProtection();

  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
  expect(enableAppSwitcherProtectionAsync).not.toHaveBeenCalled();
});

it('passes a new key on each call, so that a recreated Android activity is protected', async () => {
  Platform.OS = 'android';
  const screenPrivacy = createScreenPrivacyAdapter();

  await screenPrivacy.enableProtection();
  await screenPrivacy.enableProtection();

  expect(jest.mocked(preventScreenCaptureAsync).mock.calls).toEqual([['window-1'], ['window-2']]);
});
