import { expect, test } from '@playwright/test';
import { launchApp, openNewCase, tapControl } from '../browser/previewActions';
import { openDirectories, submitWebDavForm } from '../browser/storageActions';
import { captureScreenshot } from './captureScreenshot';

async function captureStateDirectory(page, directoryName, screenshotName) {
  await openDirectories(page, directoryName);
  await captureScreenshot(page, screenshotName);
  await tapControl(page, 'Enclosing folder');
}

test('remote sources', async ({ page, context }) => {
  await openNewCase(page);
  await tapControl(page, 'Import Transcript');
  await tapControl(page, /^Dropbox/);
  await openDirectories(page, 'Smith v. Acme', 'Depositions');
  await tapControl(page, /^Doe/, 'checkbox');
  await tapControl(page, /^Lindqvist/, 'checkbox');
  await captureScreenshot(page, 'remote-selection');
  await context.setOffline(true);
  await captureScreenshot(page, 'remote-offline');
  await context.setOffline(false);

  await tapControl(page, 'Go to All files');
  await openDirectories(page, 'States');
  await captureScreenshot(page, 'remote-directories');
  await captureStateDirectory(page, 'Empty', 'remote-empty');
  await captureStateDirectory(page, 'Slow to open', 'remote-loading');
  await captureStateDirectory(page, 'Times out', 'remote-timeout');
  await captureStateDirectory(page, 'Many files', 'remote-many-files');
  await tapControl(page, /^In re/);
  await tapControl(page, /^In re/);
  await captureScreenshot(page, 'remote-long-names');
  await tapControl(page, 'Go to States');
  await openDirectories(page, 'Sign-in expires');
  await captureScreenshot(page, 'remote-expired');
  await tapControl(page, 'Close');

  await tapControl(page, /^WebDAV server/);
  await submitWebDavForm(page);
  await openDirectories(page, 'States', 'Server goes down');
  await tapControl(page, 'Close');
  await captureScreenshot(page, 'source-list-states');
  await context.setOffline(true);
  await captureScreenshot(page, 'source-list-offline');
  await context.setOffline(false);

  await tapControl(page, /^OneDrive/);
  await openDirectories(page, 'States');
  await tapControl(page, 'Select All');
  await tapControl(page, 'Add 3 Files');
  await expect(page.getByText('Your sign-in has expired')).toBeVisible();
  await captureScreenshot(page, 'remote-download-expired');
  await tapControl(page, 'Reconnect');
  await expect(page.getByText(/Downloading, [1-9]/).first()).toBeVisible();
  await captureScreenshot(page, 'remote-downloading');
});

test('storage: a case package from an account', async ({ page }) => {
  await launchApp(page, { isEmpty: true });
  await tapControl(page, 'Settings');
  await tapControl(page, /^Dropbox/);
  await tapControl(page, /^OneDrive/);
  await expect(page.getByText('Connected to OneDrive')).toBeVisible();
  await tapControl(page, 'Dismiss');
  await tapControl(page, 'Actions for OneDrive');
  await tapControl(page, 'Disconnect');
  await captureScreenshot(page, 'storage-withdraw-access');
  await tapControl(page, 'Cancel');
  await tapControl(page, 'Back');
  await tapControl(page, /^Import.* package/);
  await captureScreenshot(page, 'storage-package-sources');
  await tapControl(page, /^Dropbox/);
  await openDirectories(page, 'States', 'Missing permission');
  await captureScreenshot(page, 'storage-missing-permission');
});
