import { expect, test } from '@playwright/test';
import path from 'node:path';
import { enlargeText, LARGEST_FONT_SCALE } from './enlargeText';
import { findContrastFaults, findControlFaults } from './findAccessibilityFaults';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

export function hasLargeText() {
  return test.info().project.name.startsWith('large-text');
}

function waitForPaint(page) {
  return page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 6; frameIndex += 1)
      await new Promise(requestAnimationFrame);
  });
}

/** Writes `screenshots/<size>-<theme>/<name>.png`, and checks labels, targets and contrast. */
export async function captureScreenshot(page, name) {
  const projectName = test.info().project.name;
  await waitForPaint(page);
  if (hasLargeText()) {
    await page.evaluate(enlargeText, LARGEST_FONT_SCALE);
    await waitForPaint(page);
  }
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, projectName, `${name}.png`) });
  const faults = [
    ...(await page.evaluate(findControlFaults)),
    ...(await page.evaluate(findContrastFaults)),
  ];
  expect.soft(faults, name).toEqual([]);
}
