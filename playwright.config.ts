import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/find-chromium';

const PORT = 8091;
export const DEV_SERVER_PORT = 8092;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    timezoneId: 'Europe/Oslo',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command: `serve dev/dist --single --no-clipboard --listen tcp://127.0.0.1:${PORT}`,
      env: { NO_UPDATE_CHECK: '1' },
      port: PORT,
    },
    {
      command: `npm run dev -- --port ${DEV_SERVER_PORT}`,
      port: DEV_SERVER_PORT,
      timeout: 180_000,
    },
  ],
});
