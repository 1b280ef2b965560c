import { expect, test } from '@playwright/test';
import {
  createUpload,
  openImport,
  pickDeviceFiles,
  sendIncomingFile,
} from '../browser/importActions';
import { openSampleCase, pickFiles, setDatabaseMode, tapControl } from '../browser/previewActions';
import { buildZip } from '../helpers/buildZip';
import {
  buildAmbiguousText,
  buildDepositionText,
  buildUncitedText,
  PDF_CONTENT,
} from '../helpers/importFiles';
import { captureScreenshot } from './captureScreenshot';

const LONG_FILE_NAME =
  '2026-04-21 Smith Marine v Acme Valve 30(b)(6) Whitlock-Featherstonehaugh FINAL ASCII with errata.txt';

const WINDOWS_CONTENT = Buffer.from(
  buildDepositionText({
    deponent: 'LENA BRANDT',
    textByPosition: {
      '2:4': 'A.  We met at the caf\xe9 on Harbor Street.',
      '3:9': 'Q.  You didn\x92t call Ren\xe9e?',
    },
  }),
  'latin1',
);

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
  await tapControl(page, 'Keep Both');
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

test('questions about one file', async ({ page }) => {
  async function captureFile(upload, expectedText, screenshotName) {
    await openSampleCase(page);
    await openImport(page, 'Transcript');
    await pickDeviceFiles(page, [upload]);
    await expect(page.getByText(expectedText).first()).toBeVisible();
    await captureScreenshot(page, screenshotName);
  }
  await captureFile(createUpload('Okafor.ptx', 'binary'), /RealLegal/, 'import-vendor-format');
  await captureFile(
    createDeposition('session.txt', {
      deponent: null,
      textByPosition: { '1:9': 'THE COURT:  Proceed.', '1:10': 'DIRECT EXAMINATION' },
    }),
    /trial or (a )?hearing/i,
    'import-proceeding',
  );
  await captureFile(createUpload('Okafor.txt', WINDOWS_CONTENT), /will read/, 'import-convert');
  await captureFile(
    createUpload('Excerpt.txt', buildAmbiguousText()),
    /^Which citation/,
    'import-reading',
  );
  await captureFile(
    createUpload('Appendix.txt', buildDepositionText().replace(/^000(\d)$/gm, 'A-20$1')),
    /^Which page/,
    'import-first-page',
  );
  await captureFile(
    createUpload('Excerpts.txt', buildUncitedText()),
    /no page number/,
    'import-uncited',
  );
  await tapControl(page, 'Enter Page Number');
  await page.getByRole('textbox', { name: 'Page' }).fill('50');
  await tapControl(page, 'Save');
  await captureScreenshot(page, 'import-page-number');
  await page.getByRole('textbox', { name: 'Page' }).fill('5');
  await tapControl(page, 'Save');
  await expect(page.getByText(/^You entered/)).toBeVisible();
  await captureScreenshot(page, 'import-page-number-entered');
});

test('a reporter’s delivery', async ({ page }) => {
  await openSampleCase(page);
  await openImport(page, 'Transcript');
  const zip = await buildZip({
    'Okafor.txt': buildDepositionText({ deponent: 'ADA OKAFOR' }),
    'Okafor.pdf': PDF_CONTENT,
    'Okafor.ptx': 'binary',
    'Brandt.txt': WINDOWS_CONTENT,
    'Haddad.txt': WINDOWS_CONTENT,
    'Exhibits/Okafor Ex 1.pdf': PDF_CONTENT,
    'Exhibits/Ex 2 Invoice.pdf': PDF_CONTENT,
  });
  await pickDeviceFiles(page, [createUpload('Job 4412.zip', zip)]);
  await expect(page.getByRole('button', { name: 'Convert All' })).toBeVisible();
  await captureScreenshot(page, 'import-delivery');
  await tapControl(page, 'Convert All');
  await tapControl(page, 'Link');
  await captureScreenshot(page, 'import-delivery-link');
  await tapControl(page, /^Ada Okafor/, 'radio');
  await captureScreenshot(page, 'import-delivery-ready');
});

test('duplicates of two volumes', async ({ page }) => {
  await openSampleCase(page);
  await openImport(page, 'Transcript');
  const createVolume = (heading) =>
    createDeposition('Chen.txt', { deponent: 'IVY CHEN', textByPosition: { '1:6': heading } });
  await pickDeviceFiles(page, ['VOLUME I', 'VOLUME II', ''].map(createVolume));
  await tapControl(page, 'Import 3 Transcripts');
  await tapControl(page, 'Keep Both');
  await expect(page.getByText(/which would it replace/)).toBeVisible();
  await captureScreenshot(page, 'import-duplicate-volumes');
});

test('questions about a new version', async ({ page }) => {
  async function captureSheet(upload, title, screenshotName) {
    await tapControl(page, /^Actions for Deposition of Jordan Doe/);
    await pickFiles(page, () => tapControl(page, 'Replace with a new version'), [upload]);
    await expect(page.getByRole('dialog', { name: title })).toBeVisible();
    await captureScreenshot(page, screenshotName);
    await tapControl(page, 'Close');
  }
  await openSampleCase(page);
  await captureSheet(createUpload('final.txt', WINDOWS_CONTENT), /^Convert/, 'replace-convert');
  await captureSheet(
    createUpload('final.txt', buildUncitedText()),
    /^Testimony/,
    'replace-uncited',
  );
  await captureSheet(createUpload('final.lef', 'binary'), /^This file/, 'replace-vendor-format');
});
