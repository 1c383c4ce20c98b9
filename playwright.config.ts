import { defineConfig } from '@playwright/test';

import { API_URL, PREVIEW_PORT, PREVIEW_URL, SERVER_ENVIRONMENT } from './e2e/support/environment';
import { findChromium } from './tools/findChromium';

const SCREENSHOT_PROJECT = { testDir: 'e2e/screenshots', timeout: 600_000 };

const WEB_SERVERS = [
  {
    name: 'Preview',
    command: `npm run build --workspace dev && serve dev/dist --single --no-clipboard --listen tcp://127.0.0.1:${PREVIEW_PORT}`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NO_UPDATE_CHECK: '1' },
    url: PREVIEW_URL,
    timeout: 600_000,
  },
  {
    name: 'Server',
    command: 'tsx dev/scripts/startServer.ts',
    env: SERVER_ENVIRONMENT,
    url: `${API_URL}/health`,
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGTERM' as const, timeout: 10_000 },
  },
];

export default defineConfig({
  fullyParallel: true,
  workers: '100%',
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  webServer: process.env.E2E_PREVIEW_URL ? [] : WEB_SERVERS,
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
