import { expect, test } from '@playwright/test';
import { tapControl } from '../browser/previewActions';
import { goToLine, openSampleTranscript, tapLine } from '../browser/readerActions';
import { captureScreenshot } from './captureScreenshot';

async function pickDamages(page) {
  await page.getByRole('dialog').getByText('Damages', { exact: true }).last().tap();
}

test('designations combined by the Lines tool', async ({ page }) => {
  await openSampleTranscript(page);
  await goToLine(page, '9:1');
  for (const citations of [['9:2', '9:3'], ['9:2']]) {
    for (const citation of citations) await tapLine(page, citation);
    await tapControl(page, 'Designate');
    await pickDamages(page);
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await tapLine(page, '9:2', { isOnText: true });
  await page
    .getByLabel('Damages 9:2', { exact: true })
    .getByRole('button', { name: 'Lines' })
    .tap();
  await tapLine(page, '9:3');
  await tapControl(page, 'Save');
  await expect(page.getByText(/^Combined with the identical/)).toBeVisible();
  await captureScreenshot(page, 'reader-combined');
});
