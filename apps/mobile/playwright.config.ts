import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_PORT, PREVIEW_PORT, PREVIEW_URL, SERVER_URL } from './tests/e2e/support/addresses';

const START_TIMEOUT_MS = 180_000;

const apiServer = {
  command: 'node ../../scripts/e2e-server.mjs',
  env: { API_PORT: String(API_PORT) },
  url: `${SERVER_URL}/api/v1/health`,
  stdout: 'pipe',
  timeout: START_TIMEOUT_MS,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 5_000 },
} as const;

const previewServer = {
  command: `metro serve --config dev/metro.config.js --host 127.0.0.1 --port ${PREVIEW_PORT}`,
  port: PREVIEW_PORT,
  timeout: START_TIMEOUT_MS,
};

export default defineConfig({
  testDir: 'tests/e2e',
  outputDir: `../../var/e2e/${process.env.TEST_NAMESPACE ?? 'default'}`,
  globalSetup: './tests/e2e/support/buildBundle.ts',
  webServer: process.env.PREVIEW_URL ? [apiServer] : [apiServer, previewServer],
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Montevideo',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
});
