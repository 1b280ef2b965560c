import { expect, test } from '@playwright/test';
import { openNewCase, openSampleCase, tapControl } from '../browser/previewActions';
import {
  getLine,
  getListBox,
  getSelectionBar,
  goToLine,
  openSampleTranscript,
  scrollByWheel,
  tapLine,
  tapSelectionTool,
} from '../browser/readerActions';
import { generatePdfPreview, leavePreview, waitForPdfPreview } from '../browser/reportActions';
import { captureLoadStates, captureScreenshot } from './captureScreenshot';

test('reports of an empty case', async ({ page }) => {
  await openNewCase(page);
  await captureLoadStates(page, 'reports', () => tapControl(page, /^Reports/));
  await expect(page.getByText('Nothing to report')).toBeVisible();
  await captureScreenshot(page, 'reports-empty');
  await tapControl(page, 'Saved', 'radio');
  await captureScreenshot(page, 'reports-saved-empty');
});

test('each format, and the saved list', async ({ page }) => {
  await openSampleCase(page);
  await tapControl(page, /^Reports/);
  await expect(page.getByRole('button', { name: 'Generate' })).toBeVisible();
  await captureScreenshot(page, 'reports-form');
  await generatePdfPreview(page);
  await captureScreenshot(page, 'reports-summary-pdf');
  await tapControl(page, 'Save');
  await expect(page.getByRole('button', { name: 'Saved', exact: true })).toBeVisible();
  await captureScreenshot(page, 'reports-saved-toast');
  await tapControl(page, 'Dismiss');
  await leavePreview(page);

  await tapControl(page, 'Detailed', 'radio');
  await tapControl(page, 'Witness', 'radio');
  for (const format of ['TXT', 'Spreadsheet']) {
    await tapControl(page, format, 'radio');
    await tapControl(page, 'Generate');
    await expect(page.getByText(/7:2/).first()).toBeVisible();
    await captureScreenshot(page, `reports-detailed-${format.toLowerCase()}`);
    await tapControl(page, 'Save');
    await tapControl(page, 'Dismiss');
    await leavePreview(page);
  }

  await tapControl(page, 'Annotated', 'radio');
  await tapControl(page, 'Four to a sheet', 'radio');
  await captureScreenshot(page, 'reports-form-annotated');
  await tapControl(page, 'Saved (3)', 'radio');
  await expect(page.getByText('Summary Report')).toBeVisible();
  await captureScreenshot(page, 'reports-saved');
  await tapControl(page, /^Actions for Summary Report/);
  await captureScreenshot(page, 'reports-saved-actions');
  await tapControl(page, 'Rename');
  await captureScreenshot(page, 'reports-saved-rename');
  await tapControl(page, 'Cancel');
  await tapControl(page, /^Actions for Summary Report/);
  await tapControl(page, 'Delete report');
  await captureScreenshot(page, 'reports-saved-delete');
});

test('filter, progress, failure and nothing to report', async ({ page }) => {
  await openSampleCase(page);
  await tapControl(page, /^Reports/);
  const printRequest = page.waitForRequest('**/print-to-pdf');
  let failPrinting;
  await page.route('**/print-to-pdf', (route) => void (failPrinting = () => route.abort()));
  await tapControl(page, 'Generate');
  await printRequest;
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeVisible();
  await captureScreenshot(page, 'reports-generating');
  await failPrinting();
  await expect(page.getByText(/didn’t work/)).toBeVisible();
  await captureScreenshot(page, 'reports-failed');
  // Without a preview pane, the failure is a toast.
  if (await page.getByRole('button', { name: 'Dismiss' }).isVisible())
    await tapControl(page, 'Dismiss');

  await tapControl(page, 'Witness', 'radio');
  await page.getByRole('combobox', { name: 'Witness' }).selectOption('Priya Raman');
  await tapControl(page, /^Issue codes:/);
  await tapControl(page, 'Contract terms', 'checkbox');
  await tapControl(page, 'Defense counters', 'checkbox');
  await captureScreenshot(page, 'reports-filter');
  await tapControl(page, 'Done');
  await tapControl(page, 'Generate');
  await expect(page.getByText('Nothing to report')).toBeVisible();
  await captureScreenshot(page, 'reports-nothing');
});

test('impeachment slide', async ({ page }) => {
  await openSampleTranscript(page);
  await goToLine(page, '22:1');
  await tapLine(page, '22:1');
  await tapLine(page, '22:4');
  await tapSelectionTool(page, 'Slide');
  await waitForPdfPreview(page);
  await captureScreenshot(page, 'report-slide');

  await tapControl(page, 'Back');
  await expect(getSelectionBar(page)).toBeVisible();
  await scrollByWheel(page, 2500);
  await expect(getLine(page, '22:4')).toBeHidden();
  const listBox = await getListBox(page);
  await page.touchscreen.tap(listBox.x + listBox.width / 2, listBox.y + listBox.height / 3);
  await tapSelectionTool(page, 'Slide');
  await expect(page.getByText(/too long to read on one slide/)).toBeVisible();
  await captureScreenshot(page, 'report-slide-too-long');
});

test('report from search results', async ({ page }) => {
  await openSampleCase(page);
  await tapControl(page, 'Search this case');
  await page.getByLabel('Search testimony').fill('written notice');
  await expect(page.getByText('7 matches')).toBeVisible();
  await captureLoadStates(page, 'report-preview', () => tapControl(page, 'Report from results'));
  await waitForPdfPreview(page);
  await captureScreenshot(page, 'report-search-results');
});
