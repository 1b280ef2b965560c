import { expect, test } from '@playwright/test';
import { openDataContext } from '@/data/dataContext';
import { formatCitation } from '@/data/ranges/lineRange';
import { getPages } from '@/data/repositories/transcriptTextRepository';
import { deleteDesignations, editDesignation } from '@/features/annotations/designationActions';
import { loadCaseContents } from '@/features/case-package/caseContents';
import { exportCasePackage } from '@/features/case-package/exportCasePackage';
import { importCasePackage } from '@/features/case-package/importCasePackage';
import { openCasePackage } from '@/features/case-package/openCasePackage';
import { loadCaseForExport } from '@/features/merging/packageHistory';
import { createNodeDataServices } from '../../dev/node/nodeDataServices';
import { writeTemporaryFile } from '../../dev/sample-case/writeTemporaryFile';
import { exportForExpert, openPackageFile } from '../browser/mergeActions';
import { setDatabaseMode, tapControl } from '../browser/previewActions';
import { getPositionButton, goToLine, openTool, tapLine } from '../browser/readerActions';
import { buildFinalVersion, editTestimony, pickNewVersion } from '../browser/replaceActions';
import { addDesignation, addIssueCode, addMarkup, addTranscript } from '../helpers/fixtures';
import { deleteTranscript } from '@/features/transcripts/deleteTranscript';
import { captureScreenshot } from './captureScreenshot';

/** Imports `packageFile` in Node, runs `edit` on that copy, and returns the file that it sends back. */
async function createReview(packageFile, type, edit) {
  const data = await openDataContext(createNodeDataServices(test.info().outputPath(type)));
  const { uri } = await writeTemporaryFile(data, 'package.zip', packageFile.buffer);
  const { id: caseId } = await importCasePackage(data, await openCasePackage(data, uri), 'Copy');
  const contents = await loadCaseContents(data, caseId);
  await edit(
    data,
    caseId,
    contents.transcripts.find(({ deponent }) => deponent === 'Jordan Doe'),
    contents,
  );
  const caseContents = await loadCaseForExport(data, caseId);
  const request = {
    type,
    caseContents,
    author: 'Ada Okafor',
    audience: 'team',
    transcriptId: null,
  };
  const file = await exportCasePackage(data, request);
  const buffer = Buffer.from(await data.files.fileSystem.readBytes(file.uri));
  await data.database.close();
  return { name: file.name, mimeType: 'application/zip', buffer };
}

async function editDoeAnnotations(data, caseId, doe, { designations }) {
  const doeDesignations = designations.filter(({ transcriptId }) => transcriptId === doe.id);
  const [notedDesignation, ...others] = [...doeDesignations].sort(
    (first, second) =>
      Math.abs(first.range.start.page - 22) - Math.abs(second.range.start.page - 22),
  );
  await editDesignation(data, notedDesignation.id, {
    note: 'Save for closing; he will explain it.',
  });
  await editDesignation(data, others[0].id, {
    flagged: true,
    note: 'The contract’s five days are not usual in the trade.',
  });
  await deleteDesignations(
    data,
    others.slice(1).map(({ id }) => id),
  );
  const code = await addIssueCode(data, caseId, { name: 'Seal design', color: '#8E4EC6' });
  await addDesignation(data, doe.id, code.id, '22:3-22:6', { note: 'Half the rated pressure.' });
  await addMarkup(data, doe.id, 'highlight', '23:4');
  await addMarkup(data, doe.id, 'note', '24:7', 'Ask for the test protocol.');
}

/** Accepts each suggestion, and taps the button named `removalName` for the other ranges. */
async function decideRanges(page, removalName) {
  for (const name of [/^Use \d/, removalName]) {
    const buttons = page.getByRole('button', { name });
    while ((await buttons.count()) > 0) await buttons.first().tap();
  }
}

test('merge a review', async ({ page }) => {
  const packageFile = await exportForExpert(page);
  const review = await createReview(packageFile, 'reviewFile', editDoeAnnotations);
  await openPackageFile(page, review);
  await expect(page.getByText('From Ada Okafor')).toBeVisible();
  await captureScreenshot(page, 'merge');
  await tapControl(page, /^New designations/);
  await captureScreenshot(page, 'merge-list');
  await tapControl(page, 'Close');
  await tapControl(page, 'Theirs', 'radio');
  await setDatabaseMode(page, 'diskFull');
  await tapControl(page, /^Merge \d+ Changes/);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreenshot(page, 'merge-failed');
  await setDatabaseMode(page, 'normal');
  await tapControl(page, 'Keep both', 'radio');
  await tapControl(page, /^Merge \d+ Changes/);

  await tapControl(page, /^Reports/);
  await page.getByRole('group', { name: 'Author' }).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'reports-authors');
  await tapControl(page, 'Back');
  await tapControl(page, /^Export/);
  await tapControl(page, 'Review file', 'radio');
  await captureScreenshot(page, 'export-review');
  await tapControl(page, 'Back');
  await tapControl(page, /^Deposition of Jordan Doe/);
  await expect(getPositionButton(page)).toBeVisible();
  await goToLine(page, '22:3');
  await tapLine(page, '22:3', { isOnText: true });
  await captureScreenshot(page, 'reader-popover-authors');
  await tapControl(page, 'Close');
  if (page.viewportSize().width < 1000) await openTool(page, 'Designations and notes');
  await tapControl(page, 'Notes', 'radio');
  await tapControl(page, 'Ada Okafor', 'checkbox');
  await captureScreenshot(page, 'reader-sidebar-authors');
  if (page.viewportSize().width < 1000) await tapControl(page, 'Close');
  await tapControl(page, 'Back');
  await tapControl(page, 'Back');

  await openPackageFile(page, review);
  await expect(page.getByText('Nothing new')).toBeVisible();
  await captureScreenshot(page, 'merge-up-to-date');
});

test('merge work on other texts', async ({ page }) => {
  const packageFile = await exportForExpert(page);
  await openPackageFile(page, packageFile);
  await expect(page.getByText('You already have this case')).toBeVisible();
  await captureScreenshot(page, 'merge-offer');
  await tapControl(page, 'Back');

  const review = await createReview(packageFile, 'reviewFile', async (data, caseId, doe) => {
    const pages = (await getPages(data.database, doe.id)).map((item) => ({
      ...item,
      page: item.page + 100,
    }));
    await deleteTranscript(data, doe.id);
    const renumberedTranscript = await addTranscript(data, caseId, {
      deponent: 'Jordan Doe',
      pages,
    });
    await addMarkup(
      data,
      renumberedTranscript.id,
      'note',
      '122:3-122:6',
      'Half the rated pressure.',
    );
    await addMarkup(
      data,
      (await addTranscript(data, caseId, { deponent: 'Rosa Vega' })).id,
      'flag',
      '1:1',
    );
  });
  await openPackageFile(page, review);
  await expect(page.getByText('Left out')).toBeVisible();
  await captureScreenshot(page, 'merge-other-texts');
  await tapControl(page, /^On another version/);
  await captureScreenshot(page, 'merge-moved-ranges');
});

test('merge work on a replaced version', async ({ page }) => {
  const packageFile = await exportForExpert(page);
  const review = await createReview(packageFile, 'reviewFile', async (data, _, doe, contents) => {
    for (const { transcriptId, range } of contents.designations) {
      if (transcriptId !== doe.id || ![22, 30].includes(range.start.page)) continue;
      await addMarkup(data, doe.id, 'note', formatCitation(range), 'Ask for the test protocol.');
    }
  });
  await tapControl(page, /^Smith v. Acme/);
  await pickNewVersion(page, buildFinalVersion(editTestimony));
  await decideRanges(page, /^Delete .*\d$/);
  await tapControl(page, 'Replace');
  await tapControl(page, 'Dismiss');
  await tapControl(page, 'Back');

  await openPackageFile(page, review);
  await expect(page.getByText(/^Place or leave out/)).toBeVisible();
  await captureScreenshot(page, 'merge-ranges-to-place');
  await tapControl(page, 'Place the Ranges');
  await captureScreenshot(page, 'merge-place-ranges');
  await decideRanges(page, /^Leave out /);
  await captureScreenshot(page, 'merge-ranges-placed');
  await tapControl(page, 'Done');
  await tapControl(page, /^Merge \d+ Change/);
  await expect(page.getByText(/^Merged \d+ change/).first()).toBeVisible();
  await tapControl(page, 'More actions');
  await captureScreenshot(page, 'merge-undo-menu');
});
