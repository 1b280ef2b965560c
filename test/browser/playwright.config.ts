import { defineConfig } from '@playwright/test';
import { PHONE_VIEWPORT, previewConfig, TABLET_VIEWPORT } from './previewServer';

export default defineConfig({
  ...previewConfig,
  // Synthetic touches depend on timing. A test that passes only on a retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  testMatch: '*.spec.ts',
  projects: [
    { name: 'phone', use: { viewport: PHONE_VIEWPORT } },
    { name: 'tablet', use: { viewport: TABLET_VIEWPORT } },
  ],
});
