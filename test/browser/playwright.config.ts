import { defineConfig } from '@playwright/test';
import { PHONE_VIEWPORT, previewConfig, TABLET_VIEWPORT } from './previewServer';

export default defineConfig({
  ...previewConfig,
  testMatch: '*.spec.ts',
  projects: [
    { name: 'phone', use: { viewport: PHONE_VIEWPORT } },
    { name: 'tablet', use: { viewport: TABLET_VIEWPORT } },
  ],
});
