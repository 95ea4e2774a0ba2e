import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/node/chromium';
import { getAppPort } from './dev/ports';

const appPort = getAppPort(8181);

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  retries: 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${appPort}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Sao_Paulo',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: {
    command: 'npm run preview',
    env: { APP_PORT: String(appPort) },
    port: appPort,
    // With APP_PORT set, the tests use a server that is already running on that port.
    reuseExistingServer: process.env.APP_PORT !== undefined,
    timeout: 600_000,
  },
});
