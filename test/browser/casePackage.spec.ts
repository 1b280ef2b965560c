import { expect, test } from '@playwright/test';
import { launchApp, openSampleCase, pickFiles, tapControl } from './previewActions';

test('the sample case is exported and imported into an empty app with its reading position', async ({
  page,
  browser,
  contextOptions,
  baseURL,
}, testInfo) => {
  await openSampleCase(page);
  await tapControl(page, /^Export/);
  await tapControl(page, /^Everything/, 'radio');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapControl(page, 'Export and Share'),
  ]);
  expect(download.suggestedFilename()).toBe('Smith v. Acme (with notes).zip');
  const packagePath = testInfo.outputPath('package.zip');
  await download.saveAs(packagePath);

  const context = await browser.newContext({ ...contextOptions, baseURL, hasTouch: true });
  const recipient = await context.newPage();
  await launchApp(recipient, { isEmpty: true });
  await pickFiles(recipient, () => tapControl(recipient, 'Import a case package'), packagePath);
  await expect(recipient.getByLabel('Pages: 56')).toBeVisible();
  await tapControl(recipient, 'Import Case');

  await expect(recipient.getByText(/Continue reading Jordan Doe/)).toBeVisible();
  await context.close();
});
