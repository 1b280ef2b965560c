import { expect, test } from '@playwright/test';
import { createUpload } from '../browser/importActions';
import { openSampleCase, tapControl } from '../browser/previewActions';
import { goToLine, openSampleTranscript, tapLine } from '../browser/readerActions';
import { openTrialSet } from '../browser/trialActions';
import {
  addVideoFiles,
  chooseVideoOption,
  createSampleUpload,
  openVideoPane,
} from '../browser/videoActions';
import { captureScreenshot } from './captureScreenshot';

test('watching in the Reader', async ({ page }) => {
  await openSampleTranscript(page);
  await goToLine(page, '22:1');
  await openVideoPane(page);
  await tapLine(page, '22:2', { isOnText: true });
  await tapControl(page, 'Pause');
  await expect(page.getByTestId('video-caption')).toBeVisible();
  await captureScreenshot(page, 'video-reader');
  await tapLine(page, '22:1');
  await captureScreenshot(page, 'video-selection');
  await tapControl(page, 'Clear selection');
  await tapControl(page, 'Full screen');
  await captureScreenshot(page, 'video-full-screen');
  await tapControl(page, 'Exit full screen');
  await chooseVideoOption(page, /^Nudge/);
  await captureScreenshot(page, 'video-trim');
  await tapControl(page, 'Close');
  await goToLine(page, '30:1');
  await captureScreenshot(page, 'video-scrolled-away');
  await chooseVideoOption(page, 'Files and Sync');
  await expect(page.getByText('Synced from a .dvt file')).toBeVisible();
  await captureScreenshot(page, 'video-files');
});

test('attaching and syncing', async ({ page }) => {
  await openSampleTranscript(page, 'Priya Raman');
  await openVideoPane(page);
  await expect(page.getByText('No video yet')).toBeVisible();
  await captureScreenshot(page, 'video-empty');
  await addVideoFiles(page, [createUpload('Raman.mpg', 'x')]);
  await expect(page.getByText('Nothing was added')).toBeVisible();
  await captureScreenshot(page, 'video-refused');
  await tapControl(page, 'Close');
  await addVideoFiles(page, [createSampleUpload('Raman.mp4')]);
  await tapControl(page, 'Dismiss');
  await captureScreenshot(page, 'video-needs-sync');
  await tapControl(page, 'Sync');
  await expect(page.getByText(/^Stretch 1 of/)).toBeVisible();
  await captureScreenshot(page, 'video-syncing');
  await tapControl(page, 'Done');
  if (!(await page.getByRole('button', { name: 'Play all' }).isVisible())) {
    await chooseVideoOption(page, 'Play a code or set');
    await tapControl(page, 'Notice');
  }
  await tapControl(page, /^Play \d/);
  await tapControl(page, 'Full screen');
  await captureScreenshot(page, 'video-estimated-ends');
  await tapControl(page, 'Check Ends');
  await captureScreenshot(page, 'video-confirm-ends');
});

test('a trial set', async ({ page }) => {
  await openSampleCase(page);
  await openTrialSet(page);
  await expect(page.getByText(/^Run time \d/)).toBeVisible();
  await captureScreenshot(page, 'video-set');
  await tapControl(page, /^Run time/);
  await tapControl(page, /^With Defense/, 'checkbox');
  await expect(page.getByText('All witnesses')).toBeVisible();
  await captureScreenshot(page, 'video-run-time');
  await tapControl(page, 'Close');
  await tapControl(page, 'Export');
  await tapControl(page, 'Range list', 'radio');
  await page.getByText('All witnesses').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'video-range-list');
  await tapControl(page, 'Back');
  await tapControl(page, 'Play Video');
  await tapControl(page, /^Play 15:/);
  await expect(page.getByTestId('video-caption')).toBeVisible();
  await captureScreenshot(page, 'video-clips');
});

test('a removed video', async ({ page }) => {
  await openSampleTranscript(page);
  await openVideoPane(page);
  await chooseVideoOption(page, 'Files and Sync');
  await tapControl(page, /^Actions for Doe/);
  await tapControl(page, 'Remove to free space');
  await tapControl(page, 'Remove');
  await expect(page.getByText(/Not on this device/)).toBeVisible();
  await tapControl(page, 'Close');
  await captureScreenshot(page, 'video-removed');
  await tapControl(page, 'Back');
  await openTrialSet(page);
  await tapControl(page, 'Play Video');
  await expect(page.getByText('No video for these lines')).toBeVisible();
  await captureScreenshot(page, 'video-clips-missing');
});

test('an outline’s citation at counsel’s table', async ({ page }) => {
  await openSampleCase(page);
  await tapControl(page, /^Outlines/);
  await tapControl(page, /^Cross of Jordan Doe/);
  await tapControl(page, /^Step through/i);
  await expect(page.getByText(/^Page \d+, line/)).toBeVisible();
  await captureScreenshot(page, 'video-outline-step');
  await tapControl(page, 'Play Video');
  await expect(page.getByTestId('video-caption')).toBeVisible();
  await captureScreenshot(page, 'video-citation');
});
