import path from 'node:path';
import which from 'which';

const port = process.env.PREVIEW_PORT ?? '8081';
const baseURL = `http://localhost:${port}`;

/** The Playwright settings that the browser tests and the screenshots share. */
export const previewConfig = {
  timeout: 240_000,
  expect: { timeout: 30_000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL,
    hasTouch: true,
    isMobile: true,
    actionTimeout: 40_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium') },
  },
  webServer: {
    command: `npm run dev -- --no-dev --localhost --port ${port}`,
    cwd: path.join(__dirname, '../..'),
    // Requesting the bundle makes Metro build it before the first test starts.
    url: `${baseURL}/index.tsx.bundle?platform=web&dev=false&hot=false&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
    reuseExistingServer: true,
    timeout: 900_000,
    // Without development mode pages load faster, but Metro cannot then serve split bundles.
    env: { CI: '1', EXPO_NO_METRO_LAZY: '1' },
  },
};

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const TABLET_VIEWPORT = { width: 1180, height: 820 };
