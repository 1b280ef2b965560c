import { expect, test } from '@playwright/test';
import { openSampleCase, tapControl } from './previewActions';
import { buildFinalVersion, editTestimony, pickNewVersion } from './replaceActions';

test('the line chooser opens at the suggestion and scrolls to a page', async ({ page }) => {
  await openSampleCase(page);
  await pickNewVersion(page, buildFinalVersion(editTestimony));
  await tapControl(page, /^Choose lines for Notice 22:1/);
  await expect(page.getByRole('checkbox', { name: /Let me put it this way/ })).toBeInViewport();

  await page.getByLabel('Find words or a page number').fill('35');
  await tapControl(page, 'Find next');
  await expect(page.getByRole('checkbox', { name: /^35:1,/ })).toBeInViewport();
  await tapControl(page, /^35:3,/, 'checkbox');
  await tapControl(page, 'Use 35:1–35:3');
  await expect(page.getByText('Moves to 35:1–35:3')).toBeVisible();
});
