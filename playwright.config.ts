import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS } from './e2e/support/browser';

const PORT = 8091;
/** Set it to use a running `npm run dev` instead of a new server. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  globalSetup: require.resolve('./e2e/support/build-bundle'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://localhost:${PORT}`,
    launchOptions: LAUNCH_OPTIONS,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run dev -- --port ${PORT}`,
        cwd: __dirname,
        env: { BROWSER: 'none', CI: '1' },
        port: PORT,
      },
});
