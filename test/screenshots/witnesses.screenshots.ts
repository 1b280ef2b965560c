import { expect, test } from '@playwright/test';
import { createUpload, pickDeviceFiles } from '../browser/importActions';
import { launchApp, openNewCase, openSampleCase, tapControl } from '../browser/previewActions';
import {
  getPositionButton,
  goToLine,
  openSampleTranscript,
  tapLine,
} from '../browser/readerActions';
import { buildPagesFromTexts, buildTranscriptText } from '../helpers/fixtures';
import { buildDepositionText } from '../helpers/importFiles';
import { TRIAL_DAY_TEXTS } from '../helpers/trialDay';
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
  const uploads = Array.from({ length: 83 }, (_, index) =>
    createUpload(
      `${index}.txt`,
      buildDepositionText({
        deponent: ['ANA ROE', 'SAM LEE', 'SAM T. LEE'][index % 3],
        date: `${['March', 'April', 'May'][Math.floor(index / 28)]} ${(index % 28) + 1}, 2026`,
      }),
    ),
  );
  await pickDeviceFiles(page, uploads);
  await tapControl(page, 'Import 83 Transcripts');
  const filter = page.getByLabel('Filter by witness, date or folder');
  await expect(page.getByText(/may be one witness/)).toBeVisible({ timeout: 60_000 });
  await captureScreenshot(page, 'case-home-large');
  await filter.fill('lee mar 5');
  await captureScreenshot(page, 'case-home-filtered');
  await filter.fill('nobody');
  await captureScreenshot(page, 'case-home-no-matches');
});

test('a day whose witness is not named', async ({ page }) => {
  await openNewCase(page);
  await tapControl(page, 'Import Transcripts');
  const caption = [
    'SUPERIOR COURT OF HARBOR COUNTY',
    'TRANSCRIPT OF JURY TRIAL',
    'October 7, 2026',
  ];
  const texts = [
    ...Array.from({ length: 25 }, (_, index) => caption[index] ?? ''),
    ...TRIAL_DAY_TEXTS.filter((text) => !text.includes('JORDAN DOE')),
    ...Array(32).fill(''),
  ];
  const text = `${buildTranscriptText(buildPagesFromTexts(texts))}\fINDEX OF EXHIBITS\nExhibit 4, seal inspection report\n`;
  await pickDeviceFiles(page, [createUpload('day-3.txt', text)]);
  await tapControl(page, 'Use Trial, day 1');
  await tapControl(page, 'Import Transcript');
  await expect(page.getByText(/^Who testified at/)).toBeVisible();
  await captureScreenshot(page, 'witness-unnamed');
  await tapControl(page, 'Name the witness');
  await captureScreenshot(page, 'witness-unnamed-form');
  await tapControl(page, /^(Close|Cancel)$/);
  await tapControl(page, 'Search this case');
  await page.getByLabel('Search testimony').fill('inspection');
  await expect(page.getByText('In uncited pages').first()).toBeVisible();
  await captureScreenshot(page, 'search-uncited');
  await page.getByLabel('Search testimony').fill('harbormaster seal gauge');
  await expect(page.getByText(/all but one word/).first()).toBeVisible();
  await captureScreenshot(page, 'search-all-but-one-word');
  await page.getByLabel('Search testimony').fill('harbormaster gauge');
  await expect(page.getByText(/These similar searches/)).toBeVisible();
  await captureScreenshot(page, 'search-suggestions');
});

test('one examination in the word index and in a report', async ({ page }) => {
  await openSampleCase(page);
  await tapControl(page, /^Reports/);
  await tapControl(page, 'Witness', 'radio');
  await page.getByRole('combobox', { name: 'Examination' }).selectOption({ index: 2 });
  await captureScreenshot(page, 'reports-examination');
  await tapControl(page, 'Back');
  await tapControl(page, /^Trial, day 2, Oct 6, 2026, 412:/);
  await tapControl(page, 'More actions');
  await tapControl(page, 'Word index');
  await page.getByRole('combobox', { name: 'Examination' }).selectOption({ index: 2 });
  await expect(page.getByRole('heading', { name: /^[A-Z]$/ }).first()).toBeVisible();
  await captureScreenshot(page, 'word-index-examination');
});

test('citations in a note', async ({ page }) => {
  await openSampleTranscript(page);
  await goToLine(page, '21:23');
  await tapLine(page, '21:23');
  await tapControl(page, 'Note');
  await page.getByLabel('Your note').fill('Contradicts Lindqvist 41:9, and Trial Tr. 412:9 (Doe).');
  await tapControl(page, 'Save');
  await tapLine(page, '21:23', { isOnText: true });
  await expect(page.getByRole('link', { name: '412:9' }).first()).toBeVisible();
  await captureScreenshot(page, 'note-links');
  await tapControl(page, '41:9', 'link');
  await captureScreenshot(page, 'note-link-opened');
});
