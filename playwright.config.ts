import { defineConfig } from '@playwright/test';
import { launchOptions } from './flows/support/browser';

export default defineConfig({
  outputDir: 'dist/flows',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    launchOptions,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'flows', testMatch: '*.flow.ts' },
    { name: 'screenshots', testDir: 'scripts', testMatch: 'screenshots.ts' },
  ],
});
