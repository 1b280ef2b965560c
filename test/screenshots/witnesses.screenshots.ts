import { expect, test } from '@playwright/test';
import { createUpload, pickDeviceFiles } from '../browser/importActions';
import { launchApp, openNewCase, openSampleCase, tapControl } from '../browser/previewActions';
import { getPositionButton } from '../browser/readerActions';
import { buildDepositionText } from '../helpers/importFiles';
import { captureScreenshot } from './captureScreenshot';

test('continue reading', async ({ page }) => {
  await launchApp(page);
  await expect(page.getByRole('button', { name: /^Continue reading/ })).toBeVisible();
  await captureScreenshot(page, 'case-list-continue-reading');
  await tapControl(page, 'New Case');
  await captureScreenshot(page, 'case-list-number');
});

test('witnesses', async ({ page }) => {
  await openSampleCase(page);
  await captureScreenshot(page, 'witnesses');
  await tapControl(page, 'Actions for Jordan Doe');
  await captureScreenshot(page, 'witness-actions');
  await tapControl(page, 'Separate into two witnesses…');
  await tapControl(page, /^Oct 6, 2026/, 'checkbox');
  await page.getByLabel('Name of the other witness').fill('J. Doe');
  await captureScreenshot(page, 'witness-separate');
  await tapControl(page, 'Separate');
  await tapControl(page, 'Actions for J. Doe');
  await tapControl(page, 'Edit name and citation name');
  await page.getByLabel('Name', { exact: true }).fill('Nils E. Lindqvist');
  await captureScreenshot(page, 'witness-rename');
  await tapControl(page, 'Save');
  await expect(page.getByText(/may be one witness/)).toBeVisible();
  await captureScreenshot(page, 'witness-question');
  await tapControl(page, 'Combine');
  await captureScreenshot(page, 'witness-combine');
});

test('contents', async ({ page }) => {
  await openSampleCase(page);
  await tapControl(page, /^Trial, day 2, Oct 6, 2026, 412:/);
  await expect(getPositionButton(page)).toBeVisible();
  await tapControl(page, 'More actions');
  await tapControl(page, 'Contents');
  await captureScreenshot(page, 'reader-contents');
  await tapControl(page, 'Actions for Redirect by Mr. Reyes');
  await tapControl(page, 'Edit examination');
  await captureScreenshot(page, 'reader-contents-edit');
});

test('trial designations', async ({ page }) => {
  await openSampleCase(page);
  await tapControl(page, 'Trial Designations');
  await expect(page.getByRole('button', { name: 'New Set' })).toBeVisible();
  await captureScreenshot(page, 'trial-sets');
});

test('a large case', async ({ page }) => {
  await openNewCase(page);
  await tapControl(page, 'Trial Designations');
  await expect(page.getByRole('button', { name: 'Start a Set' })).toBeVisible();
  await captureScreenshot(page, 'trial-sets-empty');
  await tapControl(page, 'Back');
  await tapControl(page, 'Import Transcripts');
  const uploads = Array.from({ length: 14 }, (_, index) =>
    createUpload(
      `${index}.txt`,
      buildDepositionText({
        deponent: ['ANA ROE', 'SAM LEE', 'SAM T. LEE'][index % 3],
        date: `March ${index + 1}, 2026`,
      }),
    ),
  );
  await pickDeviceFiles(page, uploads);
  await tapControl(page, 'Import 14 Transcripts');
  const filter = page.getByLabel('Filter by witness, date or folder');
  await expect(page.getByText(/may be one witness/)).toBeVisible();
  await captureScreenshot(page, 'case-home-large');
  await filter.fill('lee mar 5');
  await captureScreenshot(page, 'case-home-filtered');
  await filter.fill('nobody');
  await captureScreenshot(page, 'case-home-no-matches');
});
