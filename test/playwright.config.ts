import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

const onPath = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
  (process.env.PATH ?? '').split(path.delimiter).map((folder) => path.join(folder, name)),
);

/** The Chromium named in CHROMIUM_PATH, else the one on PATH, else Playwright's own. */
export const launchOptions = { executablePath: process.env.CHROMIUM_PATH ?? onPath.find((file) => existsSync(file)) };

export default defineConfig({
  outputDir: '../test-results',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'app', testDir: 'browser', testMatch: '*.spec.ts' },
    { name: 'samples', testDir: 'samples', testMatch: '*.spec.ts' },
  ],
});
