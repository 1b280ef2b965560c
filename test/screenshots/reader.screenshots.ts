import { expect, test } from '@playwright/test';
import { openSampleCase, setDatabaseMode, tapControl } from '../browser/previewActions';
import {
  getLine,
  getPositionButton,
  goToLine,
  highlightRange,
  openSampleTranscript,
  openTool,
  startTouch,
  tapLine,
} from '../browser/readerActions';
import { leavePreview } from '../browser/reportActions';
import { captureLoadStates, captureScreenshot, hasLargeText } from './captureScreenshot';
import { openCaseWithLongNames } from './openCaseWithLongNames';

const LONG_NOTE =
  'Compare with the March 4 inspection report and with Lindqvist’s call log. If both are right, Acme knew eleven days before it says it did, and the notice was late under section 9.2.';

const LONG_CODE_NAME = 'Knowledge of the seal defect before the September recall';

const isSidebarSheet = (page) => page.viewportSize().width < 1000;

test('selecting and marking', async ({ page }) => {
  await openSampleTranscript(page);
  await goToLine(page, '21:23');
  await captureScreenshot(page, 'reader-jumped');
  await tapControl(page, 'Stay here');
  await captureScreenshot(page, 'reader');
  const hasManyRows = page.viewportSize().height > 800 && !hasLargeText();
  const citations = hasManyRows ? ['22:12', '22:15'] : ['21:23', '21:25'];
  for (const citation of citations) await tapLine(page, citation);
  await captureScreenshot(page, 'reader-selection');
  await tapControl(page, 'More');
  await captureScreenshot(page, 'reader-selection-more');
  await tapControl(page, 'Close');
  await tapControl(page, 'Designate');
  await captureScreenshot(page, 'reader-code-picker');
  await tapControl(page, 'Close');
  await tapControl(page, 'Note');
  await captureScreenshot(page, 'reader-note-empty');
  await page.getByLabel('Your note').fill(LONG_NOTE);
  await setDatabaseMode(page, 'diskFull');
  await tapControl(page, 'Save');
  await captureScreenshot(page, 'reader-note-error');
  await setDatabaseMode(page, 'normal');
  await tapControl(page, 'Save');

  await goToLine(page, '22:6');
  await tapLine(page, '22:8', { isOnText: true });
  await captureScreenshot(page, 'reader-popover');
  await tapControl(page, 'Lines');
  await captureScreenshot(page, 'reader-edit-range');
  await tapControl(page, 'Cancel');
  await tapLine(page, '22:8', { isOnText: true });
  await tapControl(page, 'Delete');
  await captureScreenshot(page, 'reader-deleted');
  await tapControl(page, 'Undo');

  await goToLine(page, '25:2');
  await captureScreenshot(page, 'reader-objections');
  await tapLine(page, '25:4', { isOnText: true });
  await captureScreenshot(page, 'reader-popover-objections');
});

test('the popover of a range of several screens', async ({ page }) => {
  await openSampleTranscript(page);
  await highlightRange(page, '4:6', '6:14');
  await tapLine(page, '4:7', { isOnText: true });
  await expect(page.getByRole('group', { name: 'Highlight 4:6–6:14' })).toBeVisible();
  await captureScreenshot(page, 'reader-popover-long-range');
});

test('sidebar and navigation', async ({ page }) => {
  await openSampleTranscript(page);
  if (isSidebarSheet(page)) await openTool(page, 'Designations and notes');
  await captureScreenshot(page, 'reader-sidebar');
  await tapControl(page, 'Notes', 'radio');
  await captureScreenshot(page, 'reader-sidebar-notes');
  await tapControl(page, 'Codes', 'radio');
  await tapControl(page, /^Damages/, 'checkbox');
  await captureScreenshot(page, 'reader-sidebar-codes');
  await tapControl(page, 'Notes', 'radio');
  await captureScreenshot(page, 'reader-sidebar-empty');
  await tapControl(page, 'Designations', 'radio');
  await tapControl(page, /^13:20/);
  await expect(getLine(page, '13:20')).toBeVisible();
  await captureScreenshot(page, 'reader-focus');

  await tapControl(page, 'More actions');
  await captureScreenshot(page, 'reader-menu');
  await tapControl(page, 'Go to page and line');
  await page.getByLabel('Page', { exact: true }).fill('41');
  await tapControl(page, 'Go');
  await captureScreenshot(page, 'reader-go-to-error');
  await tapControl(page, 'Cancel');

  const box = await page.getByRole('slider', { name: 'Position in transcript' }).boundingBox();
  const touch = await startTouch(page, { x: box.x + box.width / 2, y: box.y + 20 });
  await touch.moveTo({ x: box.x + box.width * 0.75, y: box.y + 20 });
  await captureScreenshot(page, 'reader-slider');
  await touch.end();
  await tapControl(page, 'Read hands-free');
  await captureScreenshot(page, 'reader-hands-free');
  await tapControl(page, 'Stop hands-free reading');
  await goToLine(page, '40:18');
  await captureScreenshot(page, 'reader-end');
});

test('search and exhibits', async ({ page }) => {
  await openSampleTranscript(page);
  await tapControl(page, 'Search this transcript');
  await page.keyboard.type('written notice');
  await expect(page.getByTestId('current-search-hit').first()).toBeVisible();
  await captureScreenshot(page, 'reader-search');
  await tapControl(page, 'Search this transcript');
  await goToLine(page, '21:23');
  await tapControl(page, 'Stay here');
  await page.getByRole('link', { name: 'Exhibit 7' }).first().tap();
  await expect(page.getByText(/Page 1 of 3/)).toBeVisible();
  await captureScreenshot(page, 'reader-exhibit');
});

test('text settings, loading and failure', async ({ page }) => {
  await openSampleCase(page);
  await captureLoadStates(page, 'reader', () => tapControl(page, /^Deposition of Priya Raman/));
  await expect(getPositionButton(page)).toBeVisible();
  await captureScreenshot(page, 'reader-start');
  await goToLine(page, '5:4');
  await openTool(page, 'Text settings');
  await tapControl(page, 'Time stamps', 'switch');
  await captureScreenshot(page, 'reader-text-settings');
  for (let stepCount = 0; stepCount < 9; stepCount += 1) await tapControl(page, 'Larger text');
  await tapControl(page, 'Close');
  await captureScreenshot(page, 'reader-large-text');
});

test('a new transcript, and long names', async ({ page }) => {
  await openCaseWithLongNames(page);
  await tapControl(page, /^Deposition of/);
  await goToLine(page, '112:10');
  await tapControl(page, 'Stay here');
  if (isSidebarSheet(page)) await openTool(page, 'Designations and notes');
  await captureScreenshot(page, 'reader-sidebar-no-designations');
  await tapControl(page, 'Codes', 'radio');
  await captureScreenshot(page, 'reader-sidebar-no-codes');
  await tapControl(page, 'Designations', 'radio');
  if (isSidebarSheet(page)) await tapControl(page, 'Close');

  for (const citation of ['112:10', '112:12']) await tapLine(page, citation);
  await captureScreenshot(page, 'reader-selection-long-citation');
  await tapControl(page, 'Designate');
  await tapControl(page, /^New Issue Code/);
  await page.getByLabel('Name', { exact: true }).fill(LONG_CODE_NAME);
  await tapControl(page, 'Create');
  await expect(page.getByText(/^Designated 112:10/)).toBeVisible();
  await tapLine(page, '112:11', { isOnText: true });
  await captureScreenshot(page, 'reader-popover-long-names');
  await tapControl(page, 'Close');
  if (isSidebarSheet(page)) await openTool(page, 'Designations and notes');
  await captureScreenshot(page, 'reader-sidebar-long-names');
  if (isSidebarSheet(page)) await tapControl(page, 'Close');

  await tapControl(page, 'Search this transcript');
  await setDatabaseMode(page, 'failing');
  await page.getByLabel('Find in transcript').fill('e');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreenshot(page, 'reader-search-error');
  await setDatabaseMode(page, 'normal');
  await tapControl(page, 'Retry');
  await expect(page.getByText(/^Only the first 5,000/)).toBeVisible();
  await captureScreenshot(page, 'reader-search-capped');

  await tapControl(page, 'More actions');
  await tapControl(page, 'Reports');
  await tapControl(page, /^Issue codes:/);
  await tapControl(page, LONG_CODE_NAME, 'checkbox');
  await tapControl(page, 'Done');
  await tapControl(page, 'TXT', 'radio');
  await captureScreenshot(page, 'reports-form-long-names');
  await tapControl(page, 'Generate');
  await tapControl(page, 'Save');
  await tapControl(page, 'Dismiss');
  await leavePreview(page);
  await tapControl(page, 'Saved (1)', 'radio');
  await captureScreenshot(page, 'reports-saved-long-names');
});

test('the margin, and six overlapping designations', async ({ page }) => {
  await openSampleTranscript(page);
  if (!isSidebarSheet(page)) await tapControl(page, 'Designations and notes');
  await expect(getLine(page, '22:1')).toBeVisible();
  await captureScreenshot(page, 'reader-margin');
  for (const [index, name] of [
    'Damages',
    'Contract terms',
    'Notice',
    'Damages',
    'Notice',
  ].entries()) {
    for (const citation of ['22:2', `22:${3 + index}`]) await tapLine(page, citation);
    await tapControl(page, 'Designate');
    await tapControl(page, name);
    if (index === 0) await captureScreenshot(page, 'reader-designated');
    await tapControl(page, 'Dismiss');
  }
  await captureScreenshot(page, 'reader-six-bars');
});

test("a code's incomplete designations", async ({ page }) => {
  await openSampleTranscript(page);
  await tapLine(page, '22:2');
  await tapControl(page, 'Designate');
  await tapControl(page, 'Damages');
  await tapControl(page, 'Dismiss');
  await tapControl(page, 'Back');
  await tapControl(page, /^Damages/);
  await tapControl(page, /^Incomplete/, 'checkbox');
  await expect(page.getByRole('button', { name: /^Extend to 22:1/ })).toBeVisible();
  await captureScreenshot(page, 'issue-testimony-incomplete');
});

test('designations combined by the Lines tool', async ({ page }) => {
  await openSampleTranscript(page);
  await goToLine(page, '9:1');
  for (const citations of [['9:2', '9:3'], ['9:2']]) {
    for (const citation of citations) await tapLine(page, citation);
    await tapControl(page, 'Designate');
    await page.getByRole('dialog').getByText('Damages', { exact: true }).last().tap();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await tapLine(page, '9:2', { isOnText: true });
  await page
    .getByLabel('Damages 9:2', { exact: true })
    .getByRole('button', { name: 'Lines' })
    .tap();
  await tapLine(page, '9:3');
  await tapControl(page, 'Save');
  await expect(page.getByText(/^Combined with the identical/)).toBeVisible();
  await captureScreenshot(page, 'reader-combined');
});
