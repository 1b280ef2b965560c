import { expect, test } from '@playwright/test';
import { openSampleCase, tapControl } from '../browser/previewActions';
import { waitForPdfPreview } from '../browser/reportActions';
import { captureScreenshot } from './captureScreenshot';

const BRIEF = [
  'Doe explained that the report “said three of the ten might have failed.” Doe Dep. 22:3–6.',
  'Acme was “still investigating” throughout the summer. Id. at 23:19–20.',
  'Only about twelve hundred units shipped afterward. Doe Dep. 22:12–13.',
  'He read it “[t]he morning it came in.” Id. at 22:1–2.',
  'Doe admitted as much: The report reached my desk that morning. Doe Dep. 22:2.',
  'The yard never logged the delivery. Okafor Dep. 14:2–9.',
].join('\n\n');

async function closeDetails(page) {
  if (await page.getByRole('dialog').isVisible()) await tapControl(page, 'Close');
}

async function checkBrief(page, text) {
  await page.getByLabel('Brief', { exact: true }).fill(text);
  await tapControl(page, 'Check');
}

test('cite check', async ({ page }) => {
  await openSampleCase(page);
  await page.getByText('Cite Check', { exact: true }).tap();
  await expect(page.getByLabel('Brief', { exact: true })).toBeVisible();
  await captureScreenshot(page, 'cite-check-input');
  await checkBrief(page, 'The motion should be granted.');
  await expect(page.getByText(/^No citation to testimony/)).toBeVisible();
  await captureScreenshot(page, 'cite-check-no-citations');
  await checkBrief(page, BRIEF);
  await expect(page.getByText('Quotation differs')).toBeVisible();
  await captureScreenshot(page, 'cite-check-results');

  await tapControl(page, /^Doe Dep\. 22:3/);
  await expect(page.getByText('Open in Reader')).toBeVisible();
  await captureScreenshot(page, 'cite-check-differs');
  await closeDetails(page);
  await tapControl(page, /Not compared/);
  await expect(page.getByText(/may be a paraphrase/)).toBeVisible();
  await captureScreenshot(page, 'cite-check-not-compared');
  await closeDetails(page);
  await tapControl(page, /Changed by errata/);
  await expect(page.getByTestId('line-text-22:13')).toBeAttached();
  await captureScreenshot(page, 'cite-check-erratum');
  await closeDetails(page);
  await tapControl(page, /Quotation is at/);
  await expect(page.getByTestId('line-text-22:20')).toBeAttached();
  await captureScreenshot(page, 'cite-check-elsewhere');
  await closeDetails(page);
  await tapControl(page, 'Code All');
  await expect(page.getByText('Some citations are not right yet')).toBeVisible();
  await captureScreenshot(page, 'cite-check-code-all');
  await tapControl(page, 'Cancel');
  await tapControl(page, /^All /, 'radio');
  await tapControl(page, /^Id\. at 22:1/);
  await expect(page.getByText(/stands for/)).toBeVisible();
  await captureScreenshot(page, 'cite-check-altered');
  await closeDetails(page);
  await tapControl(page, /^Okafor Dep\./);
  await captureScreenshot(page, 'cite-check-no-transcript');
  await tapControl(page, 'Choose Transcript');
  await expect(page.getByText('Not testimony')).toBeVisible();
  await captureScreenshot(page, 'cite-check-choose-transcript');
  await tapControl(page, 'Not testimony');

  await tapControl(page, 'Report');
  await expect(page.getByRole('button', { name: 'Share' })).toBeEnabled();
  await waitForPdfPreview(page);
  await captureScreenshot(page, 'cite-check-report');

  await tapControl(page, 'Back');
  await tapControl(page, 'Check another brief');
  await checkBrief(page, 'He read it “[t]he morning it came in.” Doe Dep. 22:2.');
  await expect(page.getByText(/1 citation$/)).toBeVisible();
  await tapControl(page, /^To check/, 'radio');
  await expect(page.getByText('Nothing to correct')).toBeVisible();
  await captureScreenshot(page, 'cite-check-nothing-to-correct');
});
