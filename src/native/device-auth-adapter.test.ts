import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';

import { createDeviceAuthAdapter } from './device-auth-adapter';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

it.each([
  { credential: 'no passcode', level: 0, expected: false },
  { credential: 'only a PIN', level: 1, expected: true },
  { credential: 'biometrics', level: 3, expected: true },
])('reports hasPasscode $expected with $credential', async ({ level, expected }) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);

  await expect(createDeviceAuthAdapter().hasPasscode()).resolves.toBe(expected);
});

it('returns false when the user cancels the prompt', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });

  await expect(createDeviceAuthAdapter().authenticateUser('Unlock Planner')).resolves.toBe(false);
});
