import { readFileSync } from 'node:fs';
import { openSampleCase, pickFiles, tapControl } from './previewActions';

/** Answers the question that the first export asks. */
export async function enterAuthorName(page, name = 'Mara Reyes') {
  await page.getByLabel('First and last name').fill(name);
  await tapControl(page, 'Continue');
}

/** Taps Export and Share, runs `answerQuestions`, and returns the file for `pickFiles`. */
export async function downloadExport(page, answerQuestions = async () => undefined) {
  const pendingDownload = page.waitForEvent('download');
  await tapControl(page, 'Export and Share');
  await answerQuestions();
  const download = await pendingDownload;
  const buffer = readFileSync(await download.path());
  return { name: download.suggestedFilename(), mimeType: 'application/zip', buffer };
}

/** Opens a package or review file from the Case List. */
export function openPackageFile(page, file) {
  return pickFiles(page, () => tapControl(page, /^Import (Package|a case package)$/), file);
}

/** Exports the sample case without notes, and returns to the Case List. */
export async function exportForExpert(page) {
  await openSampleCase(page);
  await tapControl(page, /^Export/);
  await tapControl(page, /^Without my notes/, 'radio');
  const file = await downloadExport(page, async () => {
    await enterAuthorName(page);
    await tapControl(page, /^Include/);
  });
  await tapControl(page, 'Back');
  await tapControl(page, 'Back');
  return file;
}
