import { expect } from '@playwright/test';
import { setDatabaseMode, tapControl } from '../browser/previewActions';
import { captureScreenshot } from './captureScreenshot';

/** Captures `<name>-error` and `<name>-loading` of the screen that `openScreen` shows, then lets it load. */
export async function captureLoadStates(page, name, openScreen) {
  await setDatabaseMode(page, 'failing');
  await openScreen();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreenshot(page, `${name}-error`);
  await setDatabaseMode(page, 'stalled');
  await tapControl(page, 'Retry');
  await captureScreenshot(page, `${name}-loading`);
  await setDatabaseMode(page, 'normal');
}
