import { defineConfig } from '@playwright/test';
import { PHONE_VIEWPORT, previewConfig, TABLET_VIEWPORT } from '../browser/previewServer';
import { LARGEST_FONT_SCALE } from './enlargeText';

const LARGE_TEXT_STORAGE = {
  cookies: [],
  origins: [
    {
      origin: previewConfig.use.baseURL,
      localStorage: [{ name: 'previewFontScale', value: String(LARGEST_FONT_SCALE) }],
    },
  ],
};

function createProject(sizeName, viewport, colorScheme, storageState) {
  return {
    name: `${sizeName}-${colorScheme}`,
    use: { viewport, colorScheme, reducedMotion: 'reduce', storageState },
  };
}

const VIEWPORTS = {
  phone: PHONE_VIEWPORT,
  'tablet-portrait': { width: 820, height: 1180 },
  tablet: TABLET_VIEWPORT,
};

export default defineConfig({
  ...previewConfig,
  testMatch: '*.screenshots.ts',
  projects: [
    ...Object.entries(VIEWPORTS).flatMap(([sizeName, viewport]) => [
      createProject(sizeName, viewport, 'light'),
      createProject(sizeName, viewport, 'dark'),
    ]),
    createProject('narrow', { width: 320, height: 568 }, 'light'),
    createProject('phone-landscape', { width: 844, height: 390 }, 'light'),
    createProject('large-text', PHONE_VIEWPORT, 'light', LARGE_TEXT_STORAGE),
  ],
});
