import { expect, test } from '@playwright/test';
import { openSampleCase, tapControl } from '../browser/previewActions';
import { openOutline } from '../browser/outlineActions';
import { generatePdfPreview } from '../browser/reportActions';
import { openTrialSet } from '../browser/trialActions';
import { captureScreenshot } from './captureScreenshot';

test('excerpts from a trial set', async ({ page }) => {
  await openSampleCase(page);
  await openTrialSet(page);
  await tapControl(page, 'Excerpts for filing');
  await expect(page.getByText(/of testimony/).first()).toBeVisible();
  await captureScreenshot(page, 'excerpts-form');
  await page.getByLabel('Slip sheet').first().fill('Exhibit B');
  await page
    .getByRole('button', { name: /^Reporter’s certificate/ })
    .first()
    .tap();
  await captureScreenshot(page, 'excerpts-certificate');
  await tapControl(page, 'Done');
  await captureScreenshot(page, 'excerpts-parts');
  await generatePdfPreview(page);
  await captureScreenshot(page, 'excerpts-preview');
});

test('excerpts from an outline', async ({ page }) => {
  await openSampleCase(page);
  await openOutline(page);
  await tapControl(page, 'More actions');
  await tapControl(page, 'Excerpts for filing');
  await tapControl(page, /^Save All/);
  await expect(page.getByText(/^Saved \d PDFs/)).toBeVisible();
  await captureScreenshot(page, 'excerpts-saved');
});
