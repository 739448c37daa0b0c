import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  APP_PORT,
  findChromium,
  getDatabaseUrl,
} from './e2e/support/environment';

const APP_URL = `http://127.0.0.1:${APP_PORT}`;

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'screenshots/**',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    locale: 'en-US',
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream', '--disable-quic'],
    },
  },
  webServer: [
    {
      command: 'npm run dev --prefix server',
      cwd: __dirname,
      url: `${API_URL}/health`,
      env: { HOST: '127.0.0.1', PORT: String(API_PORT), DATABASE_URL: getDatabaseUrl() },
      timeout: 300_000,
      reuseExistingServer: process.env.E2E_API_PORT !== undefined,
    },
    {
      command: `npm run export --workspace dev && sirv dev/dist --single --quiet --host 127.0.0.1 --port ${APP_PORT}`,
      cwd: __dirname,
      url: APP_URL,
      timeout: 900_000,
      reuseExistingServer: process.env.E2E_APP_PORT !== undefined,
    },
  ],
});
