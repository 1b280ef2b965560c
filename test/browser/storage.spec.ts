import { expect, test } from '@playwright/test';
import { openNewCase, tapControl } from './previewActions';
import { openDirectories, submitWebDavForm } from './storageActions';

test('finds a file in a long WebDAV directory and imports it', async ({ page }) => {
  await openNewCase(page);
  await tapControl(page, 'Import Transcript');
  await tapControl(page, /^WebDAV server/);
  await submitWebDavForm(page);
  await openDirectories(page, 'States', 'Many files');
  await expect(page.getByText('Trial day 2.txt')).toBeInViewport();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(100);

  await page.getByLabel('Filter by name').fill('day 1999');
  await tapControl(page, /^Trial day 1999/, 'checkbox');
  await expect(page.getByRole('button', { name: 'Add 1 File' })).toBeInViewport({ ratio: 1 });
  await tapControl(page, 'Add 1 File');
  await tapControl(page, 'Import Transcript');

  await expect(page.getByText('Transcript imported')).toBeVisible();
});
