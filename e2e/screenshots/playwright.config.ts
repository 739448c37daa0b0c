import type { PlaywrightTestConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default {
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  projects: [
    { name: 'en', use: { locale: 'en-US', viewport: { width: 390, height: 844 } } },
    { name: 'zh', use: { locale: 'zh-CN', viewport: { width: 320, height: 568 } } },
  ],
} satisfies PlaywrightTestConfig;
