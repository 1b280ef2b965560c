import { expect } from '@playwright/test';
import { DOUBLE_TAP_DISTANCE, DOUBLE_TAP_INTERVAL_MS } from '@/components/ui/useDoubleTapGuard';

/** Opens the Case List, with the sample case or without. Each test starts with fresh storage. */
export async function launchApp(page, { isEmpty = false } = {}) {
  await page.goto(isEmpty ? '/?empty' : '/');
  await expect(page.getByRole('heading', { name: 'Cases', exact: true })).toBeVisible({
    timeout: 60_000,
  });
}

let previousCenter = { x: 0, y: 0 };

/** Taps the control with this exact accessible name, or one that matches a pattern, in a page or locator. */
export async function tapControl(container, name, role = 'button') {
  const control = container.getByRole(role, { name, exact: true }).first();
  await control.tap({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const center = { x: x + width / 2, y: y + height / 2 };
  // The app ignores a tap that follows another at the same position as quickly as a double tap.
  const distance = Math.hypot(center.x - previousCenter.x, center.y - previousCenter.y);
  if (distance < 2 * DOUBLE_TAP_DISTANCE) {
    await control.page().waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  }
  previousCenter = center;
  await control.tap();
}

export async function openSampleCase(page) {
  await launchApp(page);
  await tapControl(page, /^Smith v\. Acme/);
  await expect(page.getByRole('button', { name: /^By Deponent/ })).toBeVisible();
}

/** Launches the app empty, creates a case and opens it. */
export async function openNewCase(page, name = 'Smith v. Acme') {
  await launchApp(page, { isEmpty: true });
  await tapControl(page, 'Create Case');
  await page.getByLabel('Case name').fill(name);
  await tapControl(page, 'Create');
  await tapControl(page, /No transcripts/);
  await expect(page.getByRole('button', { name: /^By Deponent/ })).toBeVisible();
}

/** Runs `openPicker` and answers the picker with paths or `{ name, mimeType, buffer }` objects. */
export async function pickFiles(page, openPicker, files) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await fileChooser.setFiles(files);
}

/** `mode` is `normal`, `stalled` (reads wait), `failing` (reads throw) or `diskFull` (writes throw). */
export function setDatabaseMode(page, mode) {
  return page.evaluate(
    (databaseMode) => void Object.assign(globalThis.previewControls, { databaseMode }),
    mode,
  );
}

export function waitForFrames(page, frameCount = 6) {
  return page.evaluate(async (count) => {
    for (let index = 0; index < count; index += 1) await new Promise(requestAnimationFrame);
  }, frameCount);
}

/** A double tap at `point`, whose second tap comes after `waitBetweenTaps` has resolved. */
export async function tapTwice(page, point, waitBetweenTaps) {
  // Explicit timestamps keep the interval of the taps independent of the machine's load.
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  async function tapAt(timestamp) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [point],
      timestamp,
    });
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp: timestamp + 0.03,
    });
  }
  await tapAt(startSeconds);
  await waitBetweenTaps();
  await tapAt(startSeconds + 0.2);
}
