import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

/** Each project writes to `screenshots/<project name>/`. */
export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'capture.ts',
  timeout: 240_000,
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'small', use: { viewport: { width: 320, height: 568 } }, grepInvert: /@themes-only/ },
    { name: 'large-font', grepInvert: /@themes-only/ },
    {
      name: 'landscape',
      use: { viewport: { width: 844, height: 390 } },
      grep: /alarm screen|long content/,
    },
  ],
});
