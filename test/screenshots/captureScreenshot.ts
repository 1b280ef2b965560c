import { expect, test } from '@playwright/test';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

/** Runs in the page. Transcript lines and inline links are exempt from the 44-point target. */
function findControlFaults() {
  const controls = document.querySelectorAll(
    'button, input, textarea, select, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab], [role=slider]',
  );
  return [...controls].flatMap((control) => {
    const { width, height } = control.getBoundingClientRect();
    if (width === 0 || control.closest('[aria-hidden=true], [data-testid^=transcript-line]'))
      return [];
    const label = (control.getAttribute('aria-label') ?? control.textContent)
      .replace(/[\uE000-\uF8FF]/g, '')
      .trim();
    if (label === '') return [`No label: ${control.outerHTML.slice(0, 120)}`];
    return Math.min(width, height) < 43.5 ? [`Target of ${width}×${height}: ${label}`] : [];
  });
}

/** Writes `screenshots/<size>-<theme>/<name>.png`, and checks each control's label and target. */
export async function captureScreenshot(page, name) {
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 6; frameIndex += 1)
      await new Promise(requestAnimationFrame);
  });
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`),
  });
  expect.soft(await page.evaluate(findControlFaults), name).toEqual([]);
}
