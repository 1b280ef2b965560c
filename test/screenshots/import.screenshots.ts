import { expect, test } from '@playwright/test';
import {
  createUpload,
  openImport,
  pickDeviceFiles,
  sendIncomingFile,
} from '../browser/importActions';
import { openSampleCase, setDatabaseMode, tapControl } from '../browser/previewActions';
import { buildDepositionText, PDF_CONTENT } from '../helpers/importFiles';
import { captureScreenshot } from './captureScreenshot';

const LONG_FILE_NAME =
  '2026-04-21 Smith Marine v Acme Valve 30(b)(6) Whitlock-Featherstonehaugh FINAL ASCII with errata.txt';

function createDeposition(name, options = {}) {
  return createUpload(name, buildDepositionText({ pageCount: 12, ...options }));
}

test('one transcript', async ({ page }) => {
  await openSampleCase(page);
  await openImport(page, 'Transcript');
  await expect(page.getByRole('button', { name: /^This device/ })).toBeVisible();
  await captureScreenshot(page, 'import-sources');
  await pickDeviceFiles(page, [createUpload('Doe deposition.pdf', PDF_CONTENT)]);
  await expect(page.getByText(/^Not a court-reporter/)).toBeVisible();
  await captureScreenshot(page, 'import-rejected');
  await tapControl(page, 'Choose Other Files');
  await pickDeviceFiles(page, [createDeposition('041526.txt', { deponent: null, date: null })]);
  await expect(page.getByRole('textbox', { name: 'Deponent' })).toBeVisible();
  await captureScreenshot(page, 'import-confirm-incomplete');
  await tapControl(page, 'Trial', 'radio');
  await tapControl(page, /^Date/);
  await captureScreenshot(page, 'import-confirm-trial');
  await page.getByLabel('Calendar').fill('2026-04-15');
  await tapControl(page, /^Date/);
  await tapControl(page, 'Deposition', 'radio');
  await tapControl(page, 'Use Jordan Doe');
  await captureScreenshot(page, 'import-confirm');
  await setDatabaseMode(page, 'diskFull');
  await tapControl(page, 'Import Transcript');
  await expect(page.getByText(/out of storage/)).toBeVisible();
  await captureScreenshot(page, 'import-disk-full');
  await tapControl(page, 'Back');
  await captureScreenshot(page, 'import-leave');
});

test('several transcripts', async ({ page }) => {
  await openSampleCase(page);
  await openImport(page, 'Transcript');
  await pickDeviceFiles(page, [
    createDeposition('Okafor.txt', { deponent: 'ADA OKAFOR', pageCount: 88 }),
    createDeposition(LONG_FILE_NAME, { deponent: 'MARGUERITE WHITLOCK-FEATHERSTONEHAUGH' }),
    createDeposition('rough draft.txt', { deponent: 'TOMAS SMITH', date: null }),
    createUpload('Errata.pdf', PDF_CONTENT),
    createDeposition('volume1.txt', { deponent: 'LENA BRANDT' }),
    createDeposition('volume1.txt', { deponent: 'OMAR HADDAD' }),
    createDeposition('volume1.txt', { deponent: 'IVY CHEN' }),
  ]);
  await expect(page.getByRole('button', { name: 'Import 5 Transcripts' })).toBeVisible();
  await captureScreenshot(page, 'import-list');
  await tapControl(page, 'Add files');
  await captureScreenshot(page, 'import-add-files');
  await tapControl(page, 'Close');
  await tapControl(page, /^Need attention/, 'radio');
  await tapControl(page, /^rough draft/);
  await captureScreenshot(page, 'import-list-attention');
  if (await page.getByRole('dialog').isVisible()) await tapControl(page, 'Done');
  await tapControl(page, /^All/, 'radio');
  await tapControl(page, 'Import 5 Transcripts');
  await tapControl(page, /^Do the same/, 'switch');
  await captureScreenshot(page, 'import-duplicate');
  await tapControl(page, 'Keep both');
  await expect(page.getByText('5 transcripts imported')).toBeVisible();
  await captureScreenshot(page, 'import-partly-done');
});

test('300 transcripts', async ({ page }) => {
  await openSampleCase(page);
  await openImport(page, 'Transcript');
  await pickDeviceFiles(
    page,
    Array.from({ length: 300 }, (_, index) => createDeposition(`Volume ${index + 1}.txt`)),
  );
  await expect(page.getByText('300 ready')).toBeVisible({ timeout: 60_000 });
  await tapControl(page, 'Import 300 Transcripts');
  await expect(page.getByText(/^Importing file \d\d/)).toBeVisible();
  await captureScreenshot(page, 'import-progress');
  await tapControl(page, 'Cancel');
  await expect(page.getByText(/imported · \d+ ready/)).toBeVisible();
  await captureScreenshot(page, 'import-canceled');

  await tapControl(page, 'Back');
  await tapControl(page, 'Leave');
  await openImport(page, 'Exhibit');
  await pickDeviceFiles(page, [createUpload('Ex 3.pdf', PDF_CONTENT)]);
  await tapControl(page, /^Linked to/);
  await captureScreenshot(page, 'exhibit-owner-many');
});

test('incoming file and transcript details', async ({ page }) => {
  await openSampleCase(page);
  await sendIncomingFile(page, LONG_FILE_NAME, buildDepositionText());
  await expect(page.getByRole('button', { name: /^Import into/ })).toBeVisible();
  await captureScreenshot(page, 'import-incoming');
  await tapControl(page, 'Close');
  await tapControl(page, /^Actions for Deposition of Jordan Doe/);
  await tapControl(page, 'Edit name, date and volume');
  await captureScreenshot(page, 'transcript-details');
  await page
    .getByRole('textbox', { name: 'Deponent' })
    .fill('Jordan Alexander Doe-Featherstonehaugh, as corporate representative');
  await setDatabaseMode(page, 'diskFull');
  await tapControl(page, 'Save');
  await captureScreenshot(page, 'transcript-details-failed');
});
