import { defineConfig } from '@playwright/test';

import e2eConfig from './playwright.config';

export default defineConfig({
  ...e2eConfig,
  testDir: 'tests/screenshots',
  // A test captures many states, and each state four times.
  timeout: 600_000,
});
