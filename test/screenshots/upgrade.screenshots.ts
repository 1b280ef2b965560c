import { expect, test } from '@playwright/test';
import { launchApp, openSampleCase } from '../browser/previewActions';
import { captureScreenshot } from './captureScreenshot';

/** Runs in the page. Sets analysis_version to 0 in the preview's saved database. */
async function markTranscriptsOutdated(hasMissingFiles = false) {
  const waitForResult = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const storage = await waitForResult(indexedDB.open('PagelineSample'));
  const openStore = () => storage.transaction('files', 'readwrite').objectStore('files');
  const sqliteUrl = '/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.mjs';
  const { capi, oo1 } = await (await import(sqliteUrl)).default();
  capi.sqlite3_js_posix_create_file('copy.db', await waitForResult(openStore().get('pageline.db')));
  const database = new oo1.DB('copy.db');
  database.exec('UPDATE transcripts SET analysis_version = 0');
  if (hasMissingFiles) database.exec("UPDATE transcripts SET file_path = 'missing-' || file_path");
  await waitForResult(openStore().put(capi.sqlite3_js_db_export(database), 'pageline.db'));
}

/** Runs in the page. Stalls reads once the progress bar has moved. */
function stallAfterFirstProgress() {
  const selector = '[role=progressbar][aria-valuenow]:not([aria-valuenow="0"])';
  globalThis.previewControls = {
    get databaseMode() {
      return document.querySelector(selector) ? 'stalled' : 'normal';
    },
  };
}

test('start-up upgrades stored transcripts', async ({ page }) => {
  await launchApp(page);
  await page.evaluate(markTranscriptsOutdated);
  await page.addInitScript(stallAfterFirstProgress);
  await page.reload();
  const progressBar = page.getByRole('progressbar', { name: 'Updating your transcripts' });
  await expect(progressBar).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await captureScreenshot(page, 'startup-upgrade');
});

test('an original file cannot be read at the upgrade', async ({ page }) => {
  await launchApp(page);
  await page.evaluate(markTranscriptsOutdated, true);
  await openSampleCase(page);
  await expect(page.getByText(/^Confidentiality legends may be missing/)).toBeVisible();
  await captureScreenshot(page, 'case-home-unread-legends');
});
