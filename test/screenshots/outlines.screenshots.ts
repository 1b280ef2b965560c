import { expect, test } from '@playwright/test';
import { openOutline, startItemDrag } from '../browser/outlineActions';
import { openNewCase, openSampleCase, tapControl } from '../browser/previewActions';
import { openSampleTranscript, tapLine, tapSelectionTool } from '../browser/readerActions';
import { DOUBLE_TAP_INTERVAL_MS } from '@/components/ui/useDoubleTapGuard';
import { captureLoadStates, captureScreenshot } from './captureScreenshot';

/** Without room for a pane, a citation or a preview is a screen of its own. */
async function closePaneScreen(page, visibleControlName) {
  if (await page.getByRole('button', { name: visibleControlName }).isHidden())
    await tapControl(page, 'Back');
}

test('an empty outline', async ({ page }) => {
  await openNewCase(page);
  await captureLoadStates(page, 'outlines', () => tapControl(page, /^Outlines/));
  await expect(page.getByText('No outlines yet')).toBeVisible();
  await captureScreenshot(page, 'outlines-empty');
  await tapControl(page, 'New Outline');
  await captureScreenshot(page, 'outline-form');
  await tapControl(page, 'Create');
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await captureScreenshot(page, 'outline-empty');
});

test('editing and exporting an outline', async ({ page }) => {
  await openSampleCase(page);
  await tapControl(page, /^Outlines/);
  await expect(page.getByText('Cross of Jordan Doe')).toBeVisible();
  await captureScreenshot(page, 'outlines');
  await tapControl(page, /^Statement of undisputed facts/);
  const { point, touch } = await startItemDrag(page, 1);
  await captureScreenshot(page, 'outline');
  await touch.moveTo({ x: point.x, y: point.y + 30 });
  await captureScreenshot(page, 'outline-drag');
  await touch.end();
  await tapControl(page, 'By date', 'radio');
  await captureScreenshot(page, 'outline-by-date');
  await tapControl(page, 'My order', 'radio');

  await tapControl(page, 'Move or change: Item 1');
  await captureScreenshot(page, 'outline-item-menu');
  await tapControl(page, 'Edit');
  await page.getByLabel('Date (optional)').fill('last spring');
  await tapControl(page, 'Done');
  await captureScreenshot(page, 'outline-item-edit');
  await page.getByLabel('Date (optional)').fill('');
  await tapControl(page, 'Done');
  await tapControl(page, 'Add a citation to item 1');
  await page.getByRole('textbox', { name: 'Citation' }).fill('Doe 400:1');
  await tapControl(page, 'Add');
  await captureScreenshot(page, 'outline-citation-error');
  await tapControl(page, 'Cancel');

  await tapControl(page, 'Doe 22:1–6');
  await expect(page.getByTestId('line-text-22:1')).toBeVisible();
  await captureScreenshot(page, 'outline-citation');
  await closePaneScreen(page, 'Export to Word');
  await tapControl(page, 'Export to Word');
  await tapControl(page, 'Include the quotations', 'switch');
  await captureScreenshot(page, 'outline-export');
  await tapControl(page, 'Generate');
  await expect(page.getByText(/^Attorney work product/)).toBeVisible();
  await captureScreenshot(page, 'outline-export-facts');
  await closePaneScreen(page, 'Generate');
  await tapControl(page, /^Cross-Examination/, 'radio');
  await tapControl(page, 'Generate');
  await expect(page.getByText(/^Attorney work product/)).toBeVisible();
  await captureScreenshot(page, 'outline-export-cross');
});

test('an outline at counsel table', async ({ page }) => {
  await openSampleCase(page);
  await openOutline(page, 'Cross of Jordan Doe');
  await tapControl(page, 'Step Through');
  await tapControl(page, 'Done, Next');
  await tapControl(page, 'All Items');
  await captureScreenshot(page, 'outline-step-list');
  await tapControl(page, /^3\. You told no one/);
  await expect(page.getByText('Not at that time.').first()).toBeVisible();
  await captureScreenshot(page, 'outline-step');
  await tapControl(page, 'Show');
  await expect(page.getByText(/^Doe Dep\./)).toBeVisible();
  await captureScreenshot(page, 'show');
  await tapControl(page, 'Close');
  await tapControl(page, 'Side by Side');
  // On a tablet the choice opens under the button, where a prompt tap counts as a double tap.
  await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Lindqvist/ })
    .tap();
  await expect(page.getByText(/^Lindqvist Dep\./)).toBeVisible();
  await captureScreenshot(page, 'show-two-passages');
  await tapControl(page, 'Make a Slide');
  await expect(page.locator('canvas').first()).toBeVisible();
  await captureScreenshot(page, 'slide-two-passages');
});

test('citing and copying from the Reader', async ({ page }) => {
  await openSampleCase(page);
  await openSampleTranscript(page);
  await tapLine(page, '22:2', { isOnText: true });
  await captureScreenshot(page, 'reader-outline-citations');
  await tapControl(page, 'Copy');
  await tapControl(page, 'Change');
  await captureScreenshot(page, 'copy-forms');
  await tapControl(page, 'Close');
  await tapLine(page, '22:2');
  await captureScreenshot(page, 'reader-outline-tool');
  await tapSelectionTool(page, 'Outline');
  await expect(page.getByText('New item')).toBeVisible();
  await captureScreenshot(page, 'add-to-outline');
});

test('citations of an exhibit and of a deleted transcript', async ({ page }) => {
  await openSampleCase(page);
  await tapControl(page, /^Actions for Deposition of .*Lindqvist/);
  await tapControl(page, 'Edit name, date and volume');
  await page.getByLabel(/^Exhibit letter/).fill('B');
  await captureScreenshot(page, 'exhibit-letter');
  await tapControl(page, 'Save');
  await tapControl(page, /^Actions for Deposition of .*Raman/);
  await tapControl(page, 'Delete transcript');
  await captureScreenshot(page, 'cited-transcript-delete');
  await tapControl(page, 'Delete');
  await openOutline(page);
  await tapControl(page, 'Exhibit 7');
  await expect(page.locator('canvas').first()).toBeVisible();
  await captureScreenshot(page, 'outline-exhibit');
  await closePaneScreen(page, 'Export to Word');
  await captureScreenshot(page, 'outline-with-deleted-citation');
  await tapControl(page, /\(transcript deleted\)$/);
  await expect(page.getByText('No longer in this case')).toBeVisible();
  await captureScreenshot(page, 'outline-deleted-citation');
});

test('outlines in Search', async ({ page }) => {
  await openSampleCase(page);
  await tapControl(page, 'Search this case');
  await page.getByLabel('Search testimony').fill('shipping');
  await expect(page.getByText(/^Outline · /).first()).toBeAttached();
  await captureScreenshot(page, 'search-outline-text');
  await page.getByLabel('Search testimony').fill('ten had failed');
  await expect(page.getByText(/^1 match/)).toBeVisible();
  await tapControl(page, /to an outline$/);
  await expect(page.getByText('New item')).toBeVisible();
  await captureScreenshot(page, 'search-add-to-outline');
});

test('the digest of an issue', async ({ page }) => {
  await openSampleCase(page);
  await tapControl(page, /^Issue Codes/);
  await tapControl(page, /^Notice, /);
  await expect(page.getByText(/When did you first read/).last()).toBeVisible();
  await captureScreenshot(page, 'issue-testimony-everyone');
  await tapControl(page, /^Jordan Doe/, 'radio');
  await tapControl(page, 'Copy All');
  await captureScreenshot(page, 'issue-testimony-witness');
  await tapControl(page, 'Report');
  await tapControl(page, 'Digest', 'radio');
  await captureScreenshot(page, 'digest-form');
  await tapControl(page, 'Generate');
  await expect(page.getByText('Page:Line').first()).toBeVisible();
  await captureScreenshot(page, 'digest');
});
