import { expect, test } from '@playwright/test';
import { buildDepositionText } from '../helpers/importFiles';
import { buildPdf, createUpload, openImport, pickDeviceFiles } from './importActions';
import { openNewCase, tapControl, tapTwice } from './previewActions';

test('an imported transcript links to its password-protected exhibit after a reload', async ({
  page,
}) => {
  await openNewCase(page);
  await openImport(page, 'Transcript');
  const text = buildDepositionText({ textByPosition: { '1:9': 'See Exhibit', '1:10': 'No. 7.' } });
  await pickDeviceFiles(page, [createUpload('doe.txt', text)]);
  await tapControl(page, 'Import Transcript');
  await expect(page.getByText('Transcript imported')).toBeVisible();
  await openImport(page, 'Exhibit');
  const pdfBytes = await buildPdf({ pageCount: 2, password: 'valve' });
  await pickDeviceFiles(page, [createUpload('Ex_07.pdf', pdfBytes)]);
  await tapControl(page, 'Import Exhibit');
  await expect(page.getByText('Exhibit imported')).toBeVisible();

  await page.reload();
  await tapControl(page, /^Smith v\. Acme/);
  await tapControl(page, /^Deposition of Jordan Doe/);
  await tapControl(page, /No\. 7/, 'link');
  await tapControl(page, 'Enter Password');
  await page.getByLabel('Password', { exact: true }).fill('valve');
  await tapControl(page, 'Open');

  await expect(page.getByText(/^Page 1 of 2 · (mentioned once|1 mention)$/)).toBeVisible();
});

test('a double tap on Import does not cancel the batch', async ({ page }) => {
  await openNewCase(page);
  await openImport(page, 'Transcript');
  const text = buildDepositionText({ pageCount: 150 });
  await pickDeviceFiles(
    page,
    Array.from({ length: 7 }, (_, index) => createUpload(`${index}.txt`, text)),
  );
  const button = page.getByRole('button', { name: 'Import 7 Transcripts' });
  const { x, y, width, height } = await button.boundingBox();

  await tapTwice(page, { x: x + width - 30, y: y + height / 2 }, () =>
    page.getByRole('button', { name: 'Cancel' }).waitFor(),
  );

  await expect(page.getByText('7 transcripts imported')).toBeVisible();
});
