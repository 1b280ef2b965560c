import { expect, test } from '@playwright/test';
import { createUpload, pickDeviceFiles } from '../browser/importActions';
import {
  launchApp,
  openNewCase,
  openSampleCase,
  setDatabaseMode,
  tapControl,
} from '../browser/previewActions';
import { buildDepositionText } from '../helpers/importFiles';
import { captureLoadStates, captureScreenshot } from './captureScreenshot';

const LONG_CASE_NAME =
  'In re Consolidated Harbor Freight Lines Maritime Products Liability Litigation, MDL No. 2026-0418';
const LONG_CODE_NAME = 'Failure to give written notice within five business days';

test('start-up failure', async ({ page }) => {
  await page.addInitScript(() => void (globalThis.previewControls = { databaseMode: 'failing' }));
  await page.goto('/?empty');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreenshot(page, 'startup-error');
  await setDatabaseMode(page, 'stalled');
  await tapControl(page, 'Retry');
  await captureScreenshot(page, 'startup-loading');
  await setDatabaseMode(page, 'normal');
  await expect(page.getByText('No cases yet')).toBeVisible();
  await captureScreenshot(page, 'case-list-empty');
});

test('case list', async ({ page }) => {
  await launchApp(page);
  await tapControl(page, 'New Case');
  await captureScreenshot(page, 'case-list-new');
  await page.getByLabel('Case name').fill(LONG_CASE_NAME);
  await setDatabaseMode(page, 'diskFull');
  await tapControl(page, 'Create');
  await captureScreenshot(page, 'case-list-new-error');
  await setDatabaseMode(page, 'normal');
  await tapControl(page, 'Create');
  await captureScreenshot(page, 'case-list');
  await tapControl(page, `Actions for ${LONG_CASE_NAME}`);
  await captureScreenshot(page, 'case-list-actions');
  await tapControl(page, 'Edit name and number');
  await captureScreenshot(page, 'case-list-edit');
  await tapControl(page, 'Cancel');
  await tapControl(page, `Actions for ${LONG_CASE_NAME}`);
  await tapControl(page, 'Delete case');
  await captureScreenshot(page, 'case-list-delete');
  await tapControl(page, 'Cancel');
  await captureLoadStates(page, 'case-home', () => tapControl(page, /^Smith v\. Acme/));
});

test('empty case', async ({ page }) => {
  await openNewCase(page, LONG_CASE_NAME);
  await captureScreenshot(page, 'case-home-empty');
  await tapControl(page, 'Issue Codes');
  await captureScreenshot(page, 'issue-codes-empty');
  await tapControl(page, 'New Issue Code');
  await tapControl(page, 'Create');
  await captureScreenshot(page, 'issue-code-form-error');
  await page.getByLabel('Name', { exact: true }).fill(LONG_CODE_NAME);
  await tapControl(page, 'Close');
  await captureScreenshot(page, 'discard-dialog');
  await tapControl(page, 'Keep Editing');
  await setDatabaseMode(page, 'diskFull');
  await tapControl(page, 'Create');
  await captureScreenshot(page, 'issue-code-form-failed');
  await setDatabaseMode(page, 'normal');
  await tapControl(page, 'Create');
  await expect(page.getByRole('button', { name: /^Failure to give/ })).toBeVisible();
  await captureLoadStates(page, 'issue-testimony', () => tapControl(page, /^Failure to give/));
  await captureScreenshot(page, 'issue-testimony-empty');
});

test('case home', async ({ page }) => {
  await openSampleCase(page);
  await captureScreenshot(page, 'case-home');
  await tapControl(page, 'More actions');
  await captureScreenshot(page, 'case-home-actions');
  await tapControl(page, 'Close');
  await tapControl(page, /^Actions for Deposition of Jordan Doe/);
  await captureScreenshot(page, 'case-home-transcript-actions');
  await tapControl(page, 'Put in folders…');
  await tapControl(page, 'Reply brief', 'checkbox');
  await captureScreenshot(page, 'case-home-folder-membership');
  await tapControl(page, 'Save');
  await tapControl(page, /^By Deponent/);
  await tapControl(page, /^Summary judgment/);
  await tapControl(page, /^Reply brief/);
  await captureScreenshot(page, 'case-home-folders');
  await tapControl(page, 'Actions for Summary judgment');
  await captureScreenshot(page, 'case-home-folder-actions');
  await tapControl(page, 'Move into…');
  await captureScreenshot(page, 'case-home-move-folder');
  await tapControl(page, 'Close');
  await tapControl(page, 'Actions for Summary judgment');
  await tapControl(page, 'Delete folder');
  await captureScreenshot(page, 'case-home-folder-delete');
});

test('long names in a case', async ({ page }) => {
  await openNewCase(page, LONG_CASE_NAME);
  await tapControl(page, 'Import Transcripts');
  const text = buildDepositionText({ deponent: 'MARGUERITE ANASTASIA WHITLOCK-FEATHERSTONEHAUGH' });
  await pickDeviceFiles(page, [createUpload(`${LONG_CASE_NAME}.txt`, text)]);
  await tapControl(page, 'Import Transcript');
  await tapControl(page, 'Dismiss');
  await tapControl(page, /^Actions for Deposition/);
  await tapControl(page, 'Put in folders…');
  await captureScreenshot(page, 'case-home-folder-membership-empty');
  await tapControl(page, 'New Folder');
  await tapControl(page, 'Create');
  await captureScreenshot(page, 'case-home-folder-new-error');
  await page.getByLabel('Folder name').fill(LONG_CODE_NAME);
  await tapControl(page, 'Create');
  await expect(page.getByRole('checkbox', { name: LONG_CODE_NAME })).toBeChecked();
  await setDatabaseMode(page, 'diskFull');
  await tapControl(page, 'Save');
  await captureScreenshot(page, 'case-home-folder-membership-error');
  await setDatabaseMode(page, 'normal');
  await tapControl(page, 'Save');
  await captureScreenshot(page, 'case-home-long-names');
  await tapControl(page, /^Actions for Deposition/);
  await tapControl(page, 'Delete transcript');
  await captureScreenshot(page, 'case-home-transcript-delete');
});

test('issue codes', async ({ page }) => {
  await openSampleCase(page);
  await captureLoadStates(page, 'issue-codes', () => tapControl(page, 'Issue Codes'));
  await captureScreenshot(page, 'issue-codes');
  await tapControl(page, 'Actions for Defense counters');
  await captureScreenshot(page, 'issue-code-actions');
  await tapControl(page, 'Edit');
  await tapControl(page, 'One transcript', 'radio');
  await captureScreenshot(page, 'issue-code-form');
  await tapControl(page, 'Save');
  await tapControl(page, 'Actions for Credibility');
  await tapControl(page, 'Delete issue code');
  await tapControl(page, /^Reassign/, 'radio');
  await captureScreenshot(page, 'issue-code-delete');
  await tapControl(page, 'Delete');
  await captureScreenshot(page, 'issue-code-deleted');
  await tapControl(page, 'Dismiss');
  await tapControl(page, /^Notice, /);
  await expect(page.getByText(/When did you first read/).last()).toBeVisible();
  await captureScreenshot(page, 'issue-testimony');
  await tapControl(page, 'Back');
  for (const name of [LONG_CODE_NAME, 'Warranty', 'Recall', 'Spoliation']) {
    await tapControl(page, 'New Issue Code');
    await page.getByLabel('Name', { exact: true }).fill(name);
    await tapControl(page, 'Create');
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await page.getByLabel('Filter codes').fill('notice');
  await captureScreenshot(page, 'issue-codes-filtered');
  await page.getByLabel('Filter codes').fill('zebra');
  await captureScreenshot(page, 'issue-codes-no-matches');
});
