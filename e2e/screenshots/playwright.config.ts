import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

/** Each project writes to `screenshots/<project name>/`. */
export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'capture.ts',
  timeout: 240_000,
  projects: [
    { name: 'phone' },
    { name: 'small', use: { viewport: { width: 320, height: 568 } }, grepInvert: /@once/ },
    { name: 'large-font', grepInvert: /@once/ },
    {
      name: 'landscape',
      use: { viewport: { width: 844, height: 390 } },
      grep: /alarm screen|long content/,
    },
  ],
});
