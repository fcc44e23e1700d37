import { defineConfig } from '@playwright/test';
import { BROWSER_PERMISSIONS, getChromiumOptions } from './scripts/common/chromium';

export default defineConfig({
  testDir: '__tests__/e2e',
  outputDir: '.build/e2e-results',
  globalSetup: './__tests__/e2e/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getChromiumOptions(),
    permissions: BROWSER_PERMISSIONS,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
  },
});
