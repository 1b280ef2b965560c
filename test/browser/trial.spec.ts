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
