import { expect } from '@playwright/test';
import { tapControl } from './previewActions';

export function waitForPdfPreview(page) {
  return expect(page.locator('canvas[data-rendered]').first()).toBeVisible({ timeout: 60_000 });
}

export async function generatePdfPreview(page) {
  await tapControl(page, 'Generate');
  await waitForPdfPreview(page);
}

/** Returns to the form where the preview is a screen of its own. */
export async function leavePreview(page) {
  const generateButton = page.getByRole('button', { name: 'Generate' });
  if (!(await generateButton.isVisible())) await tapControl(page, 'Back');
  await expect(generateButton).toBeVisible();
}
