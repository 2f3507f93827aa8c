import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { createSecureStorageAdapter } from './secure-storage-adapter';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const secureStorage = createSecureStorageAdapter();

it('reads the entry of the given key', async () => {
  const entries = { trial: { password: 'started' }, purchase: { password: 'token' } };
  jest.mocked(getGenericPassword).mockImplementation(async ({ service }) => entries[service]);

  await expect(secureStorage.getItem('purchase')).resolves.toBe('token');
});

it('returns null for an absent entry', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  await expect(secureStorage.getItem('trial')).resolves.toBeNull();
});

it('rejects when the keychain is locked', async () => {
  jest.mocked(getGenericPassword).mockRejectedValue(new Error('User interaction is not allowed.'));

  await expect(secureStorage.getItem('trial')).rejects.toThrow('User interaction is not allowed.');
});

it('rejects when the keychain refuses a write', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(secureStorage.setItem('trial', 'started')).rejects.toThrow('key "trial"');
});
