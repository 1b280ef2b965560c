import { pathToFileURL } from 'node:url';
import { expect, test } from '@playwright/test';
import { readPdfPages } from '../helpers/reportFiles';
import { openSampleCase, tapControl } from './previewActions';
import { generatePdfPreview, waitForPdfPreview } from './reportActions';

test('a saved Summary PDF reopens after a reload and is shared under a readable name', async ({
  page,
}) => {
  await openSampleCase(page);
  await tapControl(page, /^Reports/);
  await generatePdfPreview(page);
  await expect(page.getByRole('button', { name: 'Share' })).toBeInViewport({ ratio: 1 });
  await tapControl(page, 'Save');
  await expect(page.getByRole('button', { name: 'Saved', exact: true })).toBeVisible();

  await openSampleCase(page);
  await tapControl(page, /^Reports/);
  await tapControl(page, 'Saved (1)', 'radio');
  await tapControl(page, /^Summary Report/);
  await waitForPdfPreview(page);
  const [download] = await Promise.all([page.waitForEvent('download'), tapControl(page, 'Share')]);

  expect(download.suggestedFilename()).toMatch(/^Smith v\. Acme - Summary Report - .*\.pdf$/);
  const pages = readPdfPages(pathToFileURL(await download.path()).href);
  expect(pages.join(' ')).toMatch(/22:1–22:8.*Flagged.*Contradicts Lindqvist 41:9/);
});
