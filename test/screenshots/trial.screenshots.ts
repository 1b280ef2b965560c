import { expect, test } from '@playwright/test';
import {
  openNewCase,
  openSampleCase,
  setDatabaseMode,
  tapControl,
} from '../browser/previewActions';
import { goToLine, openSampleTranscript, tapLine } from '../browser/readerActions';
import { openTrialSet, SERVED_LIST } from '../browser/trialActions';
import { captureLoadStates, captureScreenshot } from './captureScreenshot';
import { openCaseWithLongNames } from './openCaseWithLongNames';

const LONG_SET_NAME = 'Third-party defendant’s conditional counter-designations';
const LONG_OBJECTION =
  'Assumes facts not in evidence, and misstates the witness’s earlier testimony about the March inspection report; subject to Acme’s third motion in limine.';

const SERVED_CHART = [
  'Witness,Designating Party,Start,End,Objections,Status',
  'Raman,Harbor Freightways,5:1,5:9,802; 403,',
  'Raman,Harbor Freightways,6:1,6:9,,WITHDRAWN',
  'Raman,Northgate,7:1,7:9,602,',
  'Nils Ostrander,Harbor Freightways,5:10,5:22,402,',
].join('\n');
const STATE_GROUNDS = '350 Relevance\n352 Undue consumption of time\n702 Knowledge\n1200 Hearsay';

async function createTrialSet(page) {
  await tapControl(page, /^Issue Codes/i);
  await tapControl(page, 'New Issue Code');
  await page.getByLabel('Name', { exact: true }).fill('Trial');
  await tapControl(page, /^Trial designation set/, 'switch');
  await page.getByLabel(/^Party/).fill('Plaintiff');
  await tapControl(page, 'Create');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('list import without transcripts', async ({ page }) => {
  await openNewCase(page);
  await createTrialSet(page);
  await tapControl(page, 'Actions for Trial');
  await tapControl(page, 'Import a Page:Line List');
  await expect(page.getByText(/^A list cites the pages/)).toBeVisible();
  await captureScreenshot(page, 'trial-import-no-transcripts');
});

test('trial export without designations', async ({ page }) => {
  await openCaseWithLongNames(page);
  await createTrialSet(page);
  // On a tablet the issue codes open beside Case Home's sidebar.
  if (await page.getByRole('button', { name: /^Reports/ }).isHidden())
    await tapControl(page, 'Back');
  await tapControl(page, /^Reports/);
  await tapControl(page, /^Export trial designations/);
  await expect(page.getByText('Nothing to export yet')).toBeVisible();
  await captureScreenshot(page, 'trial-export-empty');
});

test('trial set and review', async ({ page }) => {
  await openSampleCase(page);
  await openTrialSet(page);
  await expect(page.getByRole('radio', { name: /^Incomplete \(/ })).toBeVisible();
  await captureScreenshot(page, 'trial-set');
  await tapControl(page, /^Incomplete/, 'radio');
  await captureScreenshot(page, 'trial-set-incomplete');
  await tapControl(page, /^All/, 'radio');
  await tapControl(page, 'Actions for 7:20–8:1');
  await captureScreenshot(page, 'trial-set-actions');
  await tapControl(page, 'Close');

  await tapControl(page, /^23:14/);
  await expect(page.getByRole('checkbox', { name: /^23:14,/ })).toBeInViewport();
  await captureScreenshot(page, 'trial-review');
  await tapControl(page, 'Text and ruling');
  await page.getByLabel('Other objections').fill(LONG_OBJECTION);
  await captureScreenshot(page, 'trial-objections');
  await setDatabaseMode(page, 'diskFull');
  await tapControl(page, 'Save');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreenshot(page, 'trial-objections-error');
  await setDatabaseMode(page, 'normal');
  await tapControl(page, 'Save');

  await tapControl(page, /^23:12,/, 'checkbox');
  await tapControl(page, /^23:13,/, 'checkbox');
  await captureScreenshot(page, 'trial-review-selection');
  await tapControl(page, /^Counter 23:12/);
  await tapControl(page, 'Defense counters');
  await expect(page.getByText(/^Added 23:12/)).toBeVisible();
  await captureScreenshot(page, 'trial-review-countered');
});

test('list import', async ({ page }) => {
  await openSampleCase(page);
  await openTrialSet(page);
  await tapControl(page, 'Import a List');
  await page.getByLabel('Page:line list').waitFor();
  await captureScreenshot(page, 'trial-import-empty');
  await page.getByLabel('Page:line list').fill('Designations to follow');
  await tapControl(page, 'Preview');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreenshot(page, 'trial-import-error');

  await page.getByLabel('Page:line list').fill(SERVED_LIST);
  await tapControl(page, 'Preview');
  await expect(page.getByRole('radio', { name: /^To check/ })).toBeChecked();
  await captureScreenshot(page, 'trial-import-to-check');
  await tapControl(page, /^14:6-13:20/);
  await expect(page.getByRole('button', { name: /^Use 13:20/ })).toBeVisible();
  await captureScreenshot(page, 'trial-import-correction');
  await tapControl(page, /^Use 13:20/);
  await tapControl(page, 'All ranges', 'radio');
  await captureScreenshot(page, 'trial-import-ranges');
  await tapControl(page, /^Titles/, 'radio');
  await captureScreenshot(page, 'trial-import-titles');
  await tapControl(page, /^Import \d/);
  await captureScreenshot(page, 'trial-import-confirm');
  await tapControl(page, 'Import the Rest');
  await expect(page.getByText(/^Imported/)).toBeVisible();
  await captureScreenshot(page, 'trial-set-imported');
  await tapControl(page, 'Dismiss');
  await tapControl(page, /^Incomplete \([1-9]/, 'radio');
  await captureScreenshot(page, 'trial-set-fixes');
  await tapControl(page, 'Review');
  await expect(page.getByRole('button', { name: /^Extend to/ }).last()).toBeVisible();
  await captureScreenshot(page, 'trial-review-incomplete');
});

test('list import of a chart with several parties', async ({ page }) => {
  await openSampleCase(page);
  await openTrialSet(page);
  await tapControl(page, 'Import a List');
  await page.getByLabel('Page:line list').fill(SERVED_CHART);
  await tapControl(page, 'Preview');
  await expect(page.getByText(/^Whose designations/)).toBeVisible();
  await captureScreenshot(page, 'trial-import-parties');
  await tapControl(page, /^Harbor Freightways/, 'checkbox');
  await tapControl(page, /^6:1-6:9/);
  await expect(page.getByRole('button', { name: /^Use 6:1/ })).toBeVisible();
  await captureScreenshot(page, 'trial-import-remark');
  await tapControl(page, 'Leave Out');
  await tapControl(page, 'All ranges', 'radio');
  await captureScreenshot(page, 'trial-import-objections');
});

test('objection grounds', async ({ page }) => {
  await openSampleCase(page);
  await openTrialSet(page);
  await tapControl(page, 'Review');
  await tapControl(page, 'Edit grounds');
  await page.getByLabel('One ground on each line').fill(STATE_GROUNDS);
  await captureScreenshot(page, 'trial-grounds');
  await tapControl(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await tapControl(page, '1200 Hearsay', 'checkbox');
  await captureScreenshot(page, 'trial-review-grounds');
});

test('trial exports', async ({ page }) => {
  await openSampleCase(page);
  await openTrialSet(page);
  await tapControl(page, 'Export');
  await tapControl(page, /^Defense counters/, 'checkbox');
  await captureScreenshot(page, 'trial-export-chart');
  await tapControl(page, 'Marked copy', 'radio');
  await captureScreenshot(page, 'trial-export-transcript');
  await tapControl(page, 'Range list', 'radio');
  await tapControl(page, 'OnCue', 'radio');
  await page.getByText(/^Each must equal the ID/).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'trial-export-oncue');
  await tapControl(page, 'TrialDirector', 'radio');
  await page.getByText(/^Leaves out 1/).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'trial-export-list');
  await tapControl(page, 'Chart', 'radio');
  await tapControl(page, 'Generate');
  await expect(page.getByRole('button', { name: 'Share' })).toBeEnabled();
  await captureScreenshot(page, 'trial-export-preview');
});

test('empty, loading and error states of a set with long names', async ({ page }) => {
  await openSampleCase(page);
  await tapControl(page, /^Issue Codes/i);
  await tapControl(page, 'Actions for Plaintiff’s designations');
  await captureLoadStates(page, 'trial-set', () => tapControl(page, 'Review and Export This Set'));
  await expect(page.getByRole('radio', { name: /^Incomplete \(/ })).toBeVisible();
  await captureLoadStates(page, 'trial-export', () => tapControl(page, 'Export'));
  await tapControl(page, 'Back');
  await captureLoadStates(page, 'trial-import-target', () => tapControl(page, 'Import a List'));
  await tapControl(page, 'Back');
  await captureLoadStates(page, 'trial-review', () => tapControl(page, 'Review'));
  await tapControl(page, 'Type a range');
  await tapControl(page, /^New Issue Code/);
  await page.getByLabel('Name', { exact: true }).fill(LONG_SET_NAME);
  await page.getByLabel(/^Party/).fill('Northgate Marine Surveyors and Consulting Engineers');
  await tapControl(page, 'Create');
  await page.getByLabel('Page and line numbers').fill('9:30');
  await tapControl(page, 'Add');
  await expect(page.getByText('Page 9 has no line 30.')).toBeVisible();
  await captureScreenshot(page, 'trial-review-typed-range');
  await tapControl(page, 'Cancel');
  await tapControl(page, 'Back');
  await tapControl(page, 'Export');
  await captureScreenshot(page, 'trial-export-long-names');
  await tapControl(page, 'Back');
  await tapControl(page, 'Back');
  await tapControl(page, `Actions for ${LONG_SET_NAME}`);
  await tapControl(page, 'Review and Export This Set');
  await expect(page.getByText('No designations yet')).toBeVisible();
  await captureScreenshot(page, 'trial-set-empty');
});

test('trial review of restricted and corrected testimony', async ({ page }) => {
  await openSampleTranscript(page);
  await goToLine(page, '22:12');
  await tapLine(page, '22:15');
  await tapControl(page, 'More');
  await tapControl(page, 'Mark as Confidential');
  await page.getByLabel('Ranges', { exact: true }).fill('22:10-23:15');
  await tapControl(page, 'Mark');
  await tapControl(page, 'Back');
  await openTrialSet(page);
  await tapControl(page, /^23:14/);
  await page.getByRole('checkbox', { name: /^23:14,.*CONFIDENTIAL/ }).hover();
  await captureScreenshot(page, 'trial-review-restricted');
  const correctedLine = page.getByRole('checkbox', { name: /^22:13,.*Erratum/ });
  await expect(async () => {
    await page.mouse.wheel(0, -150);
    await expect(correctedLine).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass({ intervals: [100] });
  await captureScreenshot(page, 'trial-review-erratum');
});

test('extending a designation that has a ruling', async ({ page }) => {
  await openSampleCase(page);
  await openTrialSet(page);
  await tapControl(page, 'Import a List');
  await page.getByLabel('Page:line list').fill(SERVED_LIST);
  await tapControl(page, 'Preview');
  await tapControl(page, /^Import \d/);
  await tapControl(page, 'Import the Rest');
  await tapControl(page, 'Dismiss');
  await tapControl(page, /^Incomplete \([1-9]/, 'radio');
  await tapControl(page, 'Review');
  await tapControl(page, 'Text and ruling');
  await tapControl(page, 'Overruled', 'radio');
  await tapControl(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page
    .getByRole('button', { name: /^Extend to/ })
    .last()
    .tap();
  await expect(page.getByText('Extend despite the ruling?')).toBeVisible();
  await captureScreenshot(page, 'trial-extend-ruled');
  await tapControl(page, 'Cancel');

  await setDatabaseMode(page, 'failing');
  await tapControl(page, 'Back');
  await expect(page.getByText(/may be out of date/).first()).toBeVisible();
  await captureScreenshot(page, 'trial-set-reload-error');
  await setDatabaseMode(page, 'normal');
  await tapControl(page, 'Retry');
  await expect(page.getByRole('alert')).toBeHidden();
  await tapControl(page, /^Extend All/);
  await expect(page.getByText('Extend despite the ruling?')).toBeVisible();
  await captureScreenshot(page, 'trial-extend-all-ruled');
});
