import { defineConfig } from '@playwright/test';

import { findProgram } from '../dev/scripts/findProgram';

const executablePath = process.env.CHROMIUM_PATH ?? findProgram('chromium', 'chromium-browser');
if (!executablePath) {
  throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
}

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: '../build/e2e-results',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Far from the program time zone, so that a use of the phone's own zone shows.
    timezoneId: 'Pacific/Honolulu',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots/*.shots.ts', timeout: 600_000 },
  ],
});
