import { expect, test } from '@playwright/test';
import path from 'node:path';
import { setDatabaseMode, tapControl, waitForFrames } from '../browser/previewActions';
import { enlargeText, LARGEST_FONT_SCALE } from './enlargeText';
import { findContrastFaults, findControlFaults } from './findAccessibilityFaults';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

export function hasLargeText() {
  return test.info().project.name.startsWith('large-text');
}

/** Writes `screenshots/<size>-<theme>/<name>.png`, and checks labels, targets and contrast. */
export async function captureScreenshot(page, name) {
  const projectName = test.info().project.name;
  await waitForFrames(page);
  if (hasLargeText()) {
    await page.evaluate(enlargeText, LARGEST_FONT_SCALE);
    await waitForFrames(page);
  }
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, projectName, `${name}.png`) });
  const faults = [
    ...(await page.evaluate(findControlFaults)),
    ...(await page.evaluate(findContrastFaults)),
  ];
  expect.soft(faults, name).toEqual([]);
}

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
