import { expect, test } from '@playwright/test';
import {
  openNewCase,
  openSampleCase,
  setDatabaseMode,
  tapControl,
} from '../browser/previewActions';
import { captureLoadStates } from './captureLoadStates';
import { captureScreenshot } from './captureScreenshot';
import { openCaseWithLongNames } from './openCaseWithLongNames';

async function captureQuery(page, query, expectedText, name) {
  await page.getByLabel('Search testimony').fill(query);
  await expect(page.getByText(expectedText).first()).toBeVisible();
  await captureScreenshot(page, name);
}

test('search', async ({ page }) => {
  await openSampleCase(page);
  await tapControl(page, 'Search this case');
  await expect(page.getByText('notice /10 defect')).toBeVisible();
  await captureScreenshot(page, 'search-initial');
  await setDatabaseMode(page, 'failing');
  await captureQuery(page, 'written notice', 'The search didn’t finish', 'search-error');
  await setDatabaseMode(page, 'stalled');
  await tapControl(page, 'Retry');
  await captureScreenshot(page, 'search-searching');
  await setDatabaseMode(page, 'normal');
  await expect(page.getByText('7 matches')).toBeVisible();
  await captureScreenshot(page, 'search-results');

  await tapControl(page, /^Jordan Doe 22:9:/);
  await expect(page.getByText('2 of 3', { exact: true })).toBeVisible();
  await captureScreenshot(page, 'search-reader');
  await page.getByLabel('Find in transcript').fill('zeppelin');
  await expect(page.getByText('No matches', { exact: true })).toBeVisible();
  await captureScreenshot(page, 'search-reader-no-matches');
  await tapControl(page, 'Back');

  await tapControl(page, 'Select Jordan Doe 7:9', 'checkbox');
  await tapControl(page, 'Code all hits');
  await captureScreenshot(page, 'search-code-picker');
  await tapControl(page, 'Notice');
  await expect(page.getByText('6 designations added to Notice')).toBeVisible();
  await captureScreenshot(page, 'search-coded');
  await tapControl(page, 'Undo');

  await captureQuery(page, 'notice /500 defect', 'Check your search', 'search-invalid');
  await tapControl(page, 'Witness', 'radio');
  await tapControl(page, 'Questions only', 'checkbox');
  await captureQuery(page, 'notice /10 defect', 'in 1 transcript', 'search-proximity');
  await captureQuery(page, '“written notice”', 'No matches in this scope', 'search-no-matches');

  await tapControl(page, 'Transcript', 'radio');
  await tapControl(page, 'Clear');
  await captureLoadStates(page, 'word-index', () => tapControl(page, 'Word index'));
  await expect(page.getByRole('heading', { name: 'A', exact: true })).toBeVisible();
  await captureScreenshot(page, 'word-index');
  await page.getByLabel('Filter words').fill('zeppelin');
  await expect(page.getByText('Not in the index')).toBeVisible();
  await captureScreenshot(page, 'word-index-no-matches');
});

test('a hit among answers in the Reader', async ({ page }) => {
  await openSampleCase(page);
  await tapControl(page, 'Search this case');
  await tapControl(page, 'Answers only', 'checkbox');
  await page.getByLabel('Search testimony').fill('the');
  await tapControl(page, /^Jordan Doe \d+:\d+:/);
  await expect(page.getByText(/^\d+ of \d+$/).first()).toBeVisible();
  await captureScreenshot(page, 'search-reader-answers');
});

test('search in an empty case', async ({ page }) => {
  await openNewCase(page);
  await tapControl(page, 'Search this case');
  await expect(page.getByText('Nothing to search yet')).toBeVisible();
  await captureScreenshot(page, 'search-no-transcripts');
});

test('search in a large case with long names', async ({ page }) => {
  await openCaseWithLongNames(page);
  await tapControl(page, 'Search this case');
  await tapControl(page, 'Witness', 'radio');
  await expect(page.getByText('notice /10 defect')).toBeVisible();
  await captureQuery(page, 'e', 'First 5,000 matches', 'search-capped');
  await tapControl(page, 'Code all hits');
  await captureScreenshot(page, 'search-capped-confirm');
});
