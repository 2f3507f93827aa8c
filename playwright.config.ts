import { defineConfig } from '@playwright/test';
import which from 'which';

import { EXPO_ENVIRONMENT } from './scripts/expo-cli';

const STATIC_SERVER_PORT = 8090;
const STATIC_SERVER_URL = `http://localhost:${STATIC_SERVER_PORT}`;

const staticServer = {
  cwd: 'dev',
  command: `expo export --platform web && sirv dist --single --quiet --port ${STATIC_SERVER_PORT}`,
  env: EXPO_ENVIRONMENT,
  url: STATIC_SERVER_URL,
  timeout: 600_000,
};

// PREVIEW_URL names a running preview, such as the one from `npm run dev`, and skips the export.
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  webServer: previewUrl ? undefined : staticServer,
  use: {
    baseURL: previewUrl || STATIC_SERVER_URL,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
    actionTimeout: 10_000,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
    { name: 'benchmark', testDir: 'benchmark/screens', testMatch: '*.benchmark.ts', timeout: 0 },
  ],
});
