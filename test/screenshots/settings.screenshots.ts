import { expect, test } from '@playwright/test';
import { launchApp, setDatabaseMode, tapControl } from '../browser/previewActions';
import { submitWebDavForm } from '../browser/storageActions';
import { captureScreenshot } from './captureScreenshot';

async function captureAccounts(page, name) {
  await page.getByText(/has no server of its own/).scrollIntoViewIfNeeded();
  await captureScreenshot(page, name);
}

test('settings', async ({ page, context }) => {
  await launchApp(page, { isEmpty: true });
  await tapControl(page, 'Settings');
  await expect(page.getByText('Dropbox')).toBeVisible();
  await captureScreenshot(page, 'settings');
  await captureAccounts(page, 'settings-accounts-empty');

  await tapControl(page, /^WebDAV server/);
  await captureScreenshot(page, 'webdav-form');
  await submitWebDavForm(page, { url: 'http://files.test', username: '', password: '' });
  await captureScreenshot(page, 'webdav-form-invalid');
  await submitWebDavForm(page, { password: 'wrong' });
  await captureScreenshot(page, 'webdav-form-wrong-password');
  await submitWebDavForm(page, { url: 'certificate.test' });
  await captureScreenshot(page, 'webdav-form-certificate');
  await submitWebDavForm(page, { url: 'digest.test' });
  await captureScreenshot(page, 'webdav-form-digest');
  await submitWebDavForm(page, { url: 'documents.okafor-brandt-and-whitfield.test:8443/Matters' });
  await tapControl(page, /^Dropbox/);
  await tapControl(page, /^OneDrive/);
  await expect(page.getByText('Connected to OneDrive')).toBeVisible();
  await tapControl(page, 'Dismiss');
  await captureAccounts(page, 'settings-accounts');

  await tapControl(page, 'Actions for Dropbox');
  await captureScreenshot(page, 'settings-account-actions');
  await tapControl(page, 'Disconnect');
  await captureScreenshot(page, 'settings-disconnect');
  await tapControl(page, 'Disconnect');
  await tapControl(page, 'Dismiss');
  await context.setOffline(true);
  await captureAccounts(page, 'settings-accounts-offline');

  await page.evaluate(() => {
    const secretKeys = Object.keys(localStorage).filter((key) => key.startsWith('storage.'));
    secretKeys.forEach((key) => localStorage.removeItem(key));
  });
  await context.setOffline(false);
  await expect(page.getByText('Sign-in expired')).toHaveCount(2);
  await captureAccounts(page, 'settings-accounts-expired');

  await tapControl(page, 'Back');
  await setDatabaseMode(page, 'failing');
  await tapControl(page, 'Settings');
  await captureAccounts(page, 'settings-accounts-error');
});
