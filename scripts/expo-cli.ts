import { execFileSync } from 'node:child_process';

/** Lets Expo CLI run without a network or a desktop. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function runExpoCli(cliArguments: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: 'inherit',
  });
}
