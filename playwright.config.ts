import { defineConfig } from '@playwright/test';

import { PREVIEW_URL } from './e2e/support/environment';
import { findChromium } from './tools/findChromium';

const SCREENSHOT_PROJECT = { testDir: 'e2e/screenshots', timeout: 600_000 };

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Paris',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/specs', use: { locale: 'en-GB' } },
    { name: 'screenshots-en', ...SCREENSHOT_PROJECT, use: { locale: 'en-GB', deviceScaleFactor: 2 } },
    { name: 'screenshots-fr', ...SCREENSHOT_PROJECT, use: { locale: 'fr-FR' } },
  ],
});
