import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const DAYLIGHT = { colorScheme: 'light' };
const NARROW = {
  locale: process.env.SCREENS_LOCALE ?? 'de-DE',
  viewport: { width: 320, height: 640 },
};

/** `dataSet` is `empty` (a new local-only user) or `season` (signed in, with sample records). */
const VARIANTS = {
  'empty-night': { dataSet: 'empty' },
  'empty-daylight': { dataSet: 'empty', ...DAYLIGHT },
  'empty-narrow': { dataSet: 'empty', ...NARROW },
  'season-night': { dataSet: 'season' },
  'season-daylight': { dataSet: 'season', ...DAYLIGHT },
  'season-narrow': { dataSet: 'season', ...NARROW },
  'empty-large-text': { dataSet: 'empty', fontScale: 2, contrast: 'more' },
  'season-large-text': { dataSet: 'season', fontScale: 2, contrast: 'more', ...DAYLIGHT },
};

export default defineConfig(baseConfig, {
  testDir: '.',
  timeout: 900_000,
  use: { actionTimeout: 10_000, screenshot: 'off', contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'detectors', testMatch: ['detectors.spec.ts', 'routes.spec.ts'] },
    ...Object.entries(VARIANTS).map(([name, use]) => ({ name, use, testMatch: 'screens.spec.ts' })),
  ],
});
