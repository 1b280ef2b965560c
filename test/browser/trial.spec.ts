import { expect, test } from '@playwright/test';
import { openSampleCase, tapControl } from './previewActions';
import { openTrialSet } from './trialActions';

test('review opens each designation at its first line', async ({ page }) => {
  await openSampleCase(page);
  await openTrialSet(page);
  await tapControl(page, 'Review');

  for (const position of ['7:20', '15:19', '23:14']) {
    const firstLine = page.getByRole('checkbox', { name: new RegExp(`^${position},`) });
    await expect(firstLine).toBeInViewport({ ratio: 1 });
    // A trial tap fails if another element covers the line.
    await firstLine.tap({ trial: true });
    await tapControl(page, 'Next');
  }
});

test('review shows the top of its panel after Next', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 640 });
  await openSampleCase(page);
  await openTrialSet(page);
  await tapControl(page, 'Review');
  const editButton = page.getByRole('button', { name: 'Text and ruling' });
  await page.getByRole('button', { name: 'Type a range' }).scrollIntoViewIfNeeded();
  await expect(editButton).not.toBeInViewport();

  await tapControl(page, 'Next');

  await expect(editButton).toBeInViewport();
});
