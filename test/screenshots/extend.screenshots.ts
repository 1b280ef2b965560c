import { expect, test } from '@playwright/test';
import { openSampleCase, setDatabaseMode, tapControl } from '../browser/previewActions';
import { openTrialSet, SERVED_LIST } from '../browser/trialActions';
import { captureScreenshot } from './captureScreenshot';

test('extending a designation that has a ruling', async ({ page }) => {
  await openSampleCase(page);
  await openTrialSet(page);
  await tapControl(page, 'Import a list');
  await page.getByLabel('Page:line list').fill(SERVED_LIST);
  await tapControl(page, 'Preview');
  await tapControl(page, /^Import \d/);
  await tapControl(page, 'Import the rest');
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
  await tapControl(page, /^Extend all/);
  await expect(page.getByText('Extend despite the ruling?')).toBeVisible();
  await captureScreenshot(page, 'trial-extend-all-ruled');
});
