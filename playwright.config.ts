import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/browser/chromium';
import { DEVICES } from './dev/browser/devices';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: { ...DEVICES['light-en'], actionTimeout: 30_000, launchOptions: getChromiumLaunchOptions() },
});
