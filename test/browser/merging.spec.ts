import { expect, test } from '@playwright/test';
import { downloadExport, exportForExpert, enterAuthorName, openPackageFile } from './mergeActions';
import { launchApp, tapControl } from './previewActions';
import { getPositionButton, goToLine, tapLine } from './readerActions';

async function openPopover(page) {
  await tapControl(page, /^Deposition of Jordan Doe/);
  await expect(getPositionButton(page)).toBeVisible();
  await goToLine(page, '22:2');
  await tapLine(page, '22:2', { isOnText: true });
  return page.getByRole('dialog');
}

test('a case goes from a lawyer to an expert and back', async ({
  page,
  browser,
  contextOptions,
  baseURL,
}) => {
  const packageFile = await exportForExpert(page);

  const context = await browser.newContext({ ...contextOptions, baseURL, hasTouch: true });
  const expert = await context.newPage();
  await launchApp(expert, { isEmpty: true });
  await openPackageFile(expert, packageFile);
  await tapControl(expert, 'Import Case');
  await openPopover(expert);
  await tapControl(expert, 'Note');
  await expect(expert.getByLabel('Your note')).toHaveValue('');
  await expert.getByLabel('Your note').fill('Half the rated pressure is a design fault.');
  await tapControl(expert, 'Save');
  await expect(expert.getByLabel('Your note')).toBeHidden();
  await tapControl(expert, 'Close');
  await tapControl(expert, 'Back');
  await tapControl(expert, /^Export/);
  await tapControl(expert, 'Review file', 'radio');
  await tapControl(expert, /^Everything/, 'radio');
  const reviewFile = await downloadExport(expert, () => enterAuthorName(expert, 'Ada Okafor'));
  await context.close();

  await openPackageFile(page, reviewFile);
  await expect(page.getByText('From Ada Okafor')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Keep both' })).toBeChecked();
  await tapControl(page, 'Merge 1 Change');
  const popover = await openPopover(page);

  await expect(popover.getByText('Half the rated pressure is a design fault.')).toBeVisible();
  await expect(popover.getByText('Ada Okafor')).toBeVisible();
  await expect(popover.getByText(/Contradicts Lindqvist/)).toBeVisible();
  await expect(popover.getByRole('button', { name: 'Reply' })).toBeVisible();
});
