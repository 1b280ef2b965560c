import { expect, test } from '@playwright/test';
import { downloadExport, enterAuthorName, openPackageFile } from './mergeActions';
import { launchApp, openSampleCase, tapControl } from './previewActions';

test('the sample case is exported and imported into an empty app with its reading position', async ({
  page,
  browser,
  contextOptions,
  baseURL,
}) => {
  await openSampleCase(page);
  await tapControl(page, /^Export/);
  await tapControl(page, /^Everything/, 'radio');
  const file = await downloadExport(page, () => enterAuthorName(page));
  expect(file.name).toBe('Smith v. Acme (with notes).zip');

  const context = await browser.newContext({ ...contextOptions, baseURL, hasTouch: true });
  const recipient = await context.newPage();
  await launchApp(recipient, { isEmpty: true });
  await openPackageFile(recipient, file);
  await expect(recipient.getByLabel('Pages: 61')).toBeVisible();
  await tapControl(recipient, 'Import Case');

  await expect(recipient.getByText(/Continue reading Jordan Doe/)).toBeVisible();
  await context.close();
});
