import { defineConfig } from '@playwright/test';

import { baseConfig } from './support/baseConfig';
import type { TestOptions } from './support/fixtures';

const NARROW_VIEWPORT = { width: 320, height: 693 };

export default defineConfig<TestOptions>(baseConfig, {
  testDir: 'screenshots',
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'english' },
    { name: 'kreyol', default: false, use: { language: 'ht' } },
    { name: 'french', default: false, use: { language: 'fr' } },
    { name: 'narrow', default: false, use: { viewport: NARROW_VIEWPORT } },
    { name: 'large-text', default: false, use: { fontScale: 2 } },
    {
      name: 'worst-case',
      default: false,
      use: { language: 'fr', viewport: NARROW_VIEWPORT, fontScale: 2 },
    },
  ],
});
