import { defineConfig } from '@playwright/test';
import which from 'which';

export default defineConfig({
  workers: 1,
  reporter: 'list',
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'browser', testDir: 'browser' },
    { name: 'production', testDir: 'production' },
    { name: 'screenshots', testDir: 'screenshots', fullyParallel: true },
  ],
});
