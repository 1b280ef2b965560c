import { expect, test } from '@playwright/test';
import { openSampleCase, tapControl } from '../browser/previewActions';
import {
  goToLine,
  openSampleTranscript,
  tapLine,
  tapSelectionTool,
} from '../browser/readerActions';
import { waitForPdfPreview } from '../browser/reportActions';
import { captureScreenshot } from './captureScreenshot';
import { enterAuthorName } from '../browser/mergeActions';

async function chooseSelectionAction(page, citation, label) {
  await tapLine(page, citation);
  await tapControl(page, 'More');
  await tapControl(page, label);
}

test('errata', async ({ page }) => {
  await openSampleTranscript(page);
  await goToLine(page, '22:12');
  await tapLine(page, '22:13', { isOnText: true });
  await expect(page.getByRole('group', { name: 'Erratum 22:13' })).toBeVisible();
  await captureScreenshot(page, 'erratum-popover');
  await tapControl(page, 'Close');

  await chooseSelectionAction(page, '22:15', 'Record erratum');
  await page.getByLabel('Original words').fill('fifty');
  await page.getByLabel('Corrected words').fill('fourteen');
  await tapControl(page, 'Save');
  await expect(page.getByText(/words are not in 22:15/)).toBeVisible();
  await captureScreenshot(page, 'erratum-form-error');
  await page.getByLabel('Original words').fill('forty');
  await tapControl(page, 'Save');
  await expect(page.getByLabel('Original words')).toBeHidden();

  if (!(await page.getByRole('radio', { name: 'Errata' }).isVisible())) {
    if (page.viewportSize().width < 700) await tapControl(page, 'More actions');
    await tapControl(page, /[Dd]esignations and notes/);
  }
  await tapControl(page, 'Errata', 'radio');
  await expect(page.getByText('Reason: misspoke')).toBeVisible();
  await captureScreenshot(page, 'errata-list');
});

test('restrictions', async ({ page }) => {
  await openSampleTranscript(page);
  await goToLine(page, '22:12');
  await chooseSelectionAction(page, '22:15', 'Mark as Confidential');
  await tapControl(page, 'Attorneys’ Eyes Only', 'radio');
  await page.getByLabel('Ranges', { exact: true }).fill('22:14-15, pages 30-31');
  await captureScreenshot(page, 'restriction-form');
  await tapControl(page, 'Mark');
  await tapLine(page, '22:12');
  await tapLine(page, '22:15');
  await captureScreenshot(page, 'restriction-reader');

  await tapSelectionTool(page, 'Slide');
  await waitForPdfPreview(page);
  await captureScreenshot(page, 'restriction-slide');
  await tapControl(page, 'Share');
  await captureScreenshot(page, 'restriction-share-question');
  await page.getByRole('dialog').getByRole('button', { name: 'Redact' }).tap();
  await expect(page.getByText(/^Restricted testimony is removed/)).toBeVisible({ timeout: 60_000 });
  await waitForPdfPreview(page);
  await captureScreenshot(page, 'restriction-slide-redacted');

  await tapControl(page, 'Back');
  await tapControl(page, 'More actions');
  await tapControl(page, 'Confidentiality');
  await expect(page.getByText('30:1–31:25')).toBeVisible();
  await captureScreenshot(page, 'restriction-list');
});

test('restricted testimony in a case', async ({ page }) => {
  await openSampleCase(page);
  await page.getByText('Confidential in part').first().scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'restriction-case-home');
  await tapControl(page, 'Search this case');
  await page.getByLabel('Search testimony').fill('"Eleven dollars" OR "around twelve"');
  await expect(page.getByText(/^Erratum 22:13/)).toBeAttached();
  await captureScreenshot(page, 'restriction-search');

  await tapControl(page, 'Back');
  await tapControl(page, /^Export/);
  await tapControl(page, /^Without my notes/, 'radio');
  await tapControl(page, 'Export and Share');
  await enterAuthorName(page);
  await expect(page.getByText('Include restricted testimony?')).toBeVisible();
  await captureScreenshot(page, 'restriction-package-question');
});
