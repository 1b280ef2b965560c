import { test } from '@playwright/test';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

/** Writes `screenshots/<size>-<theme>/<name>.png` once pending frames are painted. */
export async function captureScreenshot(page, name) {
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 6; frameIndex += 1)
      await new Promise(requestAnimationFrame);
  });
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`),
  });
}
