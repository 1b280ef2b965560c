import { expect, test } from '@playwright/test';
import {
  openNewCase,
  openSampleCase,
  setDatabaseMode,
  tapControl,
} from '../browser/previewActions';
import { captureLoadStates, captureScreenshot } from './captureScreenshot';
import { openCaseWithLongNames } from './openCaseWithLongNames';

async function captureQuery(page, query, expectedText, name) {
  await page.getByLabel('Search testimony').fill(query);
  await expect(page.getByText(expectedText).first()).toBeVisible();
  await captureScreenshot(page, name);
}

/** A phone has the scope in a sheet, and the speakers in a list. */
async function chooseScopeKind(page, label) {
  await page.getByLabel('Search testimony').waitFor();
  const hasSheet = await page.getByRole('button', { name: /^Scope: / }).isVisible();
  if (hasSheet) await tapControl(page, /^Scope: /);
  await tapControl(page, label, 'radio');
  if (!hasSheet) return;
  await captureScreenshot(page, `search-scope-${label.toLowerCase()}`);
  await tapControl(page, 'Done');
}

async function chooseSpeaker(page, label) {
  await page.getByLabel('Search testimony').waitFor();
  const hasList = await page.getByRole('button', { name: /^Speaker: / }).isVisible();
  if (hasList) await tapControl(page, /^Speaker: /);
  await tapControl(page, label, hasList ? 'button' : 'checkbox');
}

test('search beyond the exact text', async ({ page }) => {
  await openSampleCase(page);
  await tapControl(page, 'Search this case');
  await captureQuery(page, 'notice send acme', /ha(s|ve) all the words/, 'search-passages');
  await tapControl(page, /^Jordan Doe \d+:\d+–\d+:\d+:/);
  await expect(page.getByText(/^\d+ of \d+$/).first()).toBeVisible();
  await captureScreenshot(page, 'search-reader-passage');
  await tapControl(page, 'Back');
  await captureQuery(page, '(seal OR leak) AND fail!', /\d+ match/, 'search-operators');
  await captureQuery(page, 'Doe 22:7', 'Go to', 'search-citation');
  await captureQuery(page, 'the', 'In notes', 'search-groups');
  await tapControl(page, /^In notes/);
  await expect(page.getByText(/^Note at/).first()).toBeInViewport();
  await captureScreenshot(page, 'search-notes');
  await tapControl(page, 'Clear');
  await captureScreenshot(page, 'search-recent');
});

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
  await tapControl(page, /to an outline$/);
  await captureScreenshot(page, 'search-toast-above-sheet');
  const undoBox = await page.getByRole('button', { name: 'Undo' }).boundingBox();
  expect(undoBox.y + undoBox.height).toBeLessThan((await page.getByRole('dialog').boundingBox()).y);
  await tapControl(page, 'Undo');
  await tapControl(page, 'Close');

  await captureQuery(page, 'notice /500 defect', 'Check your search', 'search-invalid');
  await chooseScopeKind(page, 'Witness');
  await chooseSpeaker(page, 'Questions only');
  await captureQuery(page, 'notice /10 defect', 'in 1 transcript', 'search-proximity');
  await captureQuery(page, 'zeppelin', 'No matches in this scope', 'search-no-matches');

  await chooseScopeKind(page, 'Transcript');
  await tapControl(page, 'Clear');
  await captureLoadStates(page, 'word-index', () => tapControl(page, 'Word index'));
  await expect(page.getByRole('heading', { name: 'A', exact: true })).toBeVisible();
  await captureScreenshot(page, 'word-index');
  await page.getByLabel('Filter words').fill('zeppelin');
  await expect(page.getByText('Not in the index')).toBeVisible();
  await captureScreenshot(page, 'word-index-no-matches');
});

test('passages that lack a word, in a narrow scope', async ({ page }) => {
  await openSampleCase(page);
  await tapControl(page, 'Search this case');
  await chooseScopeKind(page, 'Witness');
  await tapControl(page, 'Whole word', 'checkbox');
  await captureQuery(page, 'notice acme zeppelin', /all but one word/, 'search-partial-passages');
});

test('a hit among answers in the Reader', async ({ page }) => {
  await openSampleCase(page);
  await tapControl(page, 'Search this case');
  await chooseSpeaker(page, 'Answers only');
  await page.getByLabel('Search testimony').fill('the');
  await tapControl(page, /^Jordan Doe \d+:\d+:/);
  await expect(page.getByText(/^\d+ of \d+$/).first()).toBeVisible();
  await captureScreenshot(page, 'search-reader-answers');
});

test('several codes on a hit', async ({ page }) => {
  await openSampleCase(page);
  await tapControl(page, 'Search this case');
  await page.getByLabel('Search testimony').fill('written notice');
  for (const codeName of ['Damages', 'Credibility', 'Contract terms']) {
    await tapControl(page, 'Code all hits');
    await tapControl(page, codeName);
    await tapControl(page, 'Dismiss');
  }
  await captureScreenshot(page, 'search-several-codes');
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
  await chooseScopeKind(page, 'Witness');
  await expect(page.getByText('notice /10 defect')).toBeVisible();
  await captureQuery(page, 'e', 'First 5,000 matches', 'search-capped');
  await tapControl(page, 'Code all hits');
  await captureScreenshot(page, 'search-capped-confirm');
});
