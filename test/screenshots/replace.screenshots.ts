import { expect, test } from '@playwright/test';
import raman from '../../dev/sample-case/depositions/raman.json';
import { typesetTranscript } from '../../dev/sample-case/typesetTranscript';
import { openSampleCase, setDatabaseMode, tapControl } from '../browser/previewActions';
import { buildFinalVersion, editTestimony, pickNewVersion } from '../browser/replaceActions';
import { captureScreenshot } from './captureScreenshot';

const LONG_FILE_NAME =
  '2026-03-03 Jordan Doe Volume 1 FINAL certified copy with errata and signature page.txt';

test('replace: ranges to review', async ({ page }) => {
  await openSampleCase(page);
  await pickNewVersion(page, buildFinalVersion(editTestimony));
  await captureScreenshot(page, 'replace-review');
  await tapControl(page, /^Use \d/);
  await captureScreenshot(page, 'replace-suggestion-used');
  // The list is virtualized, so a row far below the viewport mounts only after a scroll.
  const missingNotice = page.getByText('This testimony was not found').first();
  await expect(async () => {
    await page.getByRole('dialog').hover();
    await page.mouse.wheel(0, 300);
    await missingNotice.scrollIntoViewIfNeeded({ timeout: 500 });
  }).toPass();
  await captureScreenshot(page, 'replace-missing');
  await tapControl(page, /^Choose lines for Notice 30:/);
  await captureScreenshot(page, 'replace-choose-lines');
  await page.getByLabel('Find words or a page number').fill('zebra crossing');
  await tapControl(page, 'Find next');
  await captureScreenshot(page, 'replace-choose-lines-no-match');
  await page.getByLabel('Find words or a page number').fill('written notice');
  await tapControl(page, 'Find next');
  await captureScreenshot(page, 'replace-choose-lines-found');
  await tapControl(page, 'Close');
  await tapControl(page, /^Delete Notice 30:/);
  await captureScreenshot(page, 'replace-range-deleted');
});

test('replace: everything matched, and a failed save', async ({ page }) => {
  await openSampleCase(page);
  await pickNewVersion(page, buildFinalVersion(), LONG_FILE_NAME);
  await captureScreenshot(page, 'replace-all-matched');
  await setDatabaseMode(page, 'diskFull');
  await tapControl(page, 'Replace');
  await expect(page.getByText(/out of storage space/)).toBeVisible();
  await captureScreenshot(page, 'replace-save-error');
  await setDatabaseMode(page, 'normal');
  await tapControl(page, 'Cancel');
  await pickNewVersion(page, typesetTranscript(raman, 'zeroPadded'), 'Raman.txt');
  await captureScreenshot(page, 'replace-other-witness');
});

test('replace: changed wording, and going back', async ({ page }) => {
  await openSampleCase(page);
  const changeWording = (paragraphs) =>
    paragraphs.map((paragraph) => paragraph.replace('replacement program', 'recall program'));
  await pickNewVersion(page, buildFinalVersion(changeWording), LONG_FILE_NAME);
  await captureScreenshot(page, 'replace-wording-changed');
  await tapControl(page, 'Replace');
  await tapControl(page, 'Undo');
  await expect(page.getByText('Earlier version restored')).toBeVisible();
  await tapControl(page, 'Dismiss');
  await tapControl(page, /^Actions for Deposition of Jordan Doe/);
  await tapControl(page, 'Earlier versions');
  await captureScreenshot(page, 'replace-earlier-versions');
  await tapControl(page, /^Delete 2026/);
  await captureScreenshot(page, 'replace-delete-version');
});
