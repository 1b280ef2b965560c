import { expect, test } from '@playwright/test';
import { buildPdf, createUpload, openImport, pickDeviceFiles } from '../browser/importActions';
import { openNewCase, openSampleCase, tapControl } from '../browser/previewActions';
import { goToLine, openSampleTranscript } from '../browser/readerActions';
import { captureLoadStates, captureScreenshot } from './captureScreenshot';
import { openCaseWithLongNames } from './openCaseWithLongNames';

const LONG_FILE_NAME =
  'Ex_012_Third amended and restated master supply and distribution agreement with all schedules.pdf';

function waitForPdfPage(page) {
  return expect(page.locator('canvas[data-rendered]').first()).toBeVisible();
}

test('no exhibits, then many', async ({ page }) => {
  await openNewCase(page);
  await captureLoadStates(page, 'exhibits', () => tapControl(page, /^Exhibits/));
  await expect(page.getByText('No exhibits yet')).toBeVisible();
  await captureScreenshot(page, 'exhibits-empty');

  await tapControl(page, 'Import Exhibits');
  const pdf = await buildPdf();
  await pickDeviceFiles(
    page,
    Array.from({ length: 14 }, (_, index) => createUpload(`Ex ${index + 1} Invoice.pdf`, pdf)),
  );
  await tapControl(page, 'Import 14 Exhibits');
  await tapControl(page, 'Dismiss');
  await page.getByLabel('Filter exhibits').fill('Exhibit 1');
  await captureScreenshot(page, 'exhibits-filtered');
});

test('import, list and viewer', async ({ page }) => {
  await openSampleCase(page);
  await openImport(page, 'Exhibit');
  await captureScreenshot(page, 'exhibit-import-sources');
  await pickDeviceFiles(page, [
    createUpload(LONG_FILE_NAME, await buildPdf({ pageCount: 2 })),
    createUpload('Ex 9 Payroll.pdf', await buildPdf({ password: 'valve' })),
    createUpload('Scan 0412.pdf', '%PDF-1.7 truncated'),
    createUpload('Photo.jpg', 'JFIF'),
  ]);
  await expect(page.getByRole('button', { name: 'Import 3 Exhibits' })).toBeVisible();
  await captureScreenshot(page, 'exhibit-import');
  await tapControl(page, /^Linked to/);
  await captureScreenshot(page, 'exhibit-owner');
  await tapControl(page, /^Whole case/, 'radio');
  await tapControl(page, 'Import 3 Exhibits');
  await tapControl(page, 'Dismiss');
  await tapControl(page, 'Done');

  await tapControl(page, /^Exhibits/);
  await expect(page.getByRole('button', { name: /^Exhibit 12/ })).toBeVisible();
  await captureScreenshot(page, 'exhibits');
  await tapControl(page, /^Actions for Exhibit 7/);
  await captureScreenshot(page, 'exhibit-actions');
  await tapControl(page, 'Rename');
  await captureScreenshot(page, 'exhibit-rename');
  await tapControl(page, 'Cancel');
  await captureLoadStates(page, 'exhibit-viewer', () => tapControl(page, /^Exhibit 7/));
  await waitForPdfPage(page);
  await captureScreenshot(page, 'exhibit-viewer');
  await tapControl(page, 'More actions');
  await tapControl(page, 'Delete exhibit');
  await captureScreenshot(page, 'exhibit-delete');
  await tapControl(page, 'Delete');
  await tapControl(page, 'Dismiss');
  await tapControl(page, /^Exhibit 9/);
  await expect(page.getByText('This PDF has a password')).toBeVisible();
  await captureScreenshot(page, 'exhibit-password');
  await tapControl(page, 'Enter Password');
  await page.getByLabel('Password', { exact: true }).fill('seal');
  await captureScreenshot(page, 'exhibit-password-prompt');
  await tapControl(page, 'Open');
  await expect(page.getByText(/^That password didn’t/)).toBeVisible();
  await captureScreenshot(page, 'exhibit-password-wrong');
  await tapControl(page, 'Back');
  await tapControl(page, /^Scan 0412/);
  await expect(page.getByText('This PDF can’t be opened')).toBeVisible();
  await captureScreenshot(page, 'exhibit-damaged');
});

test('pane without exhibits', async ({ page }) => {
  await openCaseWithLongNames(page);
  await tapControl(page, /^Deposition of/);
  await tapControl(page, 'Exhibits');
  await expect(page.getByText('No exhibits here yet')).toBeVisible();
  await captureScreenshot(page, 'exhibit-pane-empty');
});

test('pane in the Reader', async ({ page }) => {
  await openSampleTranscript(page);
  await goToLine(page, '21:20');
  await tapControl(page, 'Exhibit 7', 'link');
  await waitForPdfPage(page);
  await expect(page.getByText(/mentioned 3 times|3 mentions/)).toBeVisible();
  await captureScreenshot(page, 'exhibit-pane');
  await tapControl(page, 'Next mention');
  await captureScreenshot(page, 'exhibit-pane-mention');
  await tapControl(page, 'All exhibits');
  await captureScreenshot(page, 'exhibit-pane-list');
  await tapControl(page, /^Actions for Exhibit 7/);
  await tapControl(page, 'Link to…');
  await tapControl(page, /^Priya Raman/, 'radio');
  await tapControl(page, 'Dismiss');
  await tapControl(page, 'Close exhibits');
  await tapControl(page, 'Exhibit 7', 'link');
  await expect(page.getByText('Is this the Exhibit 7 you want?')).toBeVisible();
  await captureScreenshot(page, 'exhibit-choice');
});
