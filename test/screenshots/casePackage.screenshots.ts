import { expect, test } from '@playwright/test';
import { downloadExport, enterAuthorName } from '../browser/mergeActions';
import {
  launchApp,
  openNewCase,
  openSampleCase,
  pickFiles,
  setDatabaseMode,
  tapControl,
} from '../browser/previewActions';
import { captureLoadStates, captureScreenshot } from './captureScreenshot';

const LONG_CASE_NAME =
  'In re Consolidated Harbor Freight Lines Maritime Products Liability Litigation, MDL No. 2026-0418';

function createZipUpload(name, buffer) {
  return { name, mimeType: 'application/zip', buffer };
}

test('export an empty case', async ({ page }) => {
  await openNewCase(page);
  await captureLoadStates(page, 'export-case', () => tapControl(page, /^Export/));
  await expect(page.getByText('Nothing to export yet')).toBeVisible();
  await captureScreenshot(page, 'export-case-empty');
});

test('export and import', async ({ page }) => {
  await openSampleCase(page);
  await tapControl(page, /^Export/);
  await expect(page.getByText('In the package')).toBeVisible();
  await captureScreenshot(page, 'export-case');
  await tapControl(page, /^Exhibits: /);
  await tapControl(page, /^Exhibit 2/, 'checkbox');
  await captureScreenshot(page, 'export-case-exhibits');
  await tapControl(page, 'Done');
  await tapControl(page, 'One transcript', 'radio');
  await tapControl(page, /^Without my notes/, 'radio');
  await captureScreenshot(page, 'export-case-without-notes');
  await tapControl(page, /^Notice/, 'checkbox');
  await page.getByText(/^Uncheck a code/).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'export-case-codes');
  await tapControl(page, 'Whole case', 'radio');
  await tapControl(page, /^Everything/, 'radio');
  await page.getByText(/^It leaves out notes/).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'export-case-everything');

  await setDatabaseMode(page, 'failing');
  await tapControl(page, 'Export and Share');
  await captureScreenshot(page, 'export-case-name');
  await enterAuthorName(page);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreenshot(page, 'export-case-failed');
  await setDatabaseMode(page, 'stalled');
  const pendingPackage = downloadExport(page);
  await expect(page.getByText('Building the package')).toBeVisible();
  await captureScreenshot(page, 'export-case-progress');
  await setDatabaseMode(page, 'normal');
  const { buffer } = await pendingPackage;
  await captureScreenshot(page, 'export-case-ready');

  await launchApp(page);
  const truncatedFile = createZipUpload(`${LONG_CASE_NAME}.zip`, buffer.subarray(0, 2000));
  await pickFiles(page, () => tapControl(page, /^Import (Package|a case package)$/), truncatedFile);
  await expect(page.getByText(/is incomplete/)).toBeVisible();
  await captureScreenshot(page, 'import-package-refused');
  // The app reads the connected accounts before it opens the picker, so reads stall only after that.
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapControl(page, 'Choose Another File'),
  ]);
  await setDatabaseMode(page, 'stalled');
  await fileChooser.setFiles(createZipUpload('Smith v. Acme (with notes).zip', buffer));
  await expect(page.getByText('Reading the package…')).toBeVisible();
  await captureScreenshot(page, 'import-package-loading');
  await setDatabaseMode(page, 'normal');
  await expect(page.getByLabel(/^Or import it as a new case/)).toBeVisible();
  await captureScreenshot(page, 'import-package');
  await page.getByLabel(/^Or import it as a new case/).fill(LONG_CASE_NAME);
  await setDatabaseMode(page, 'diskFull');
  await tapControl(page, 'Import Case');
  await expect(page.getByText(/out of storage space/)).toBeVisible();
  await page.getByText('Deposition of Priya Raman').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'import-package-failed');
  await setDatabaseMode(page, 'normal');
  await tapControl(page, 'Import Case');
  await expect(page.getByText(/^Imported/)).toBeVisible();
  await captureScreenshot(page, 'import-package-done');
});

test('export past the size limit', async ({ page }) => {
  await openSampleCase(page);
  // Every stored file now reports 95 MB.
  await page.evaluate(() => Object.defineProperty(Blob.prototype, 'size', { value: 95_000_000 }));
  await tapControl(page, /^Export/);
  await tapControl(page, /^Everything/, 'radio');
  await captureScreenshot(page, 'export-case-over-limit');
});
