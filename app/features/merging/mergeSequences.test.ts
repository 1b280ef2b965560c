import {
  createCopy,
  describeCopy,
  exportCopy,
  loadCopy,
  mergeBytes,
  renumberPages,
  replaceDoe,
  restoreText,
  sendReview,
} from '../../../test/helpers/caseCopies';
import {
  addDesignation,
  addErratum,
  addIssueCode,
  addMarkup,
  addTranscript,
  buildPages,
  parseRange,
} from '../../../test/helpers/fixtures';
import { createTestData } from '../../../test/helpers/testData';
import { deleteDesignations, editDesignation } from '@/features/annotations/designationActions';
import { moveDesignations } from '@/features/annotations/designationWrites';
import { deleteMarkup, editMarkup } from '@/features/annotations/markupActions';
import { createCase } from '@/features/cases/caseActions';
import { editErratum } from '@/features/testimony/erratumActions';
import { updateTranscriptDetails } from '@/features/transcripts/updateTranscriptDetails';

let lawyer;
let colleague;

beforeEach(async () => {
  const data = await createTestData();
  const { id: caseId } = await createCase(data, 'Smith v. Acme');
  const { id } = await addTranscript(data, caseId);
  await addDesignation(data, id, (await addIssueCode(data, caseId)).id, '2:3');
  await addMarkup(data, id, 'note', '3:5', 'Shared');
  await addErratum(data, id, '1:2', 'Nothing', 'Something');
  lawyer = { data, caseId, author: 'Mara Reyes' };
  colleague = await createCopy(lawyer, 'Tom Okoro');
});

const getFirst = async (copy, list) => (await loadCopy(copy))[list][0];
const setNote = async (copy, note) =>
  editDesignation(copy.data, (await getFirst(copy, 'designations')).id, { note });

async function listNotes(copy) {
  const { designations, markups } = await loadCopy(copy);
  return [...designations.map(({ note }) => note), ...markups.map(({ text }) => text)].sort();
}

async function extendDesignation(copy, citation) {
  const { id } = await getFirst(copy, 'designations');
  await copy.data.database.write((sql) =>
    moveDesignations(sql, [{ id, range: parseRange(citation) }]),
  );
}

/** Each copy sends its file before it merges the other's. */
async function exchangeCrossingFiles() {
  const file = await exportCopy(lawyer);
  await sendReview(colleague, lawyer);
  await mergeBytes(colleague, file);
}

describe('a range that Replace moved', () => {
  test('takes the other side’s new lines without a conflict', async () => {
    await extendDesignation(colleague, '2:3-2:8');
    await replaceDoe(lawyer, renumberPages(buildPages()));

    const { result } = await sendReview(colleague, lawyer);

    expect(result.conflicts).toEqual([]);
    expect((await getFirst(lawyer, 'designations')).range).toEqual(parseRange('102:3-102:8'));
  });

  test('takes the other side’s deletion', async () => {
    await deleteDesignations(colleague.data, [(await getFirst(colleague, 'designations')).id]);
    await replaceDoe(lawyer, renumberPages(buildPages()));

    await sendReview(colleague, lawyer);

    expect((await loadCopy(lawyer)).designations).toEqual([]);
  });

  test('still counts as edited if the user had changed it before', async () => {
    await extendDesignation(lawyer, '2:3-2:8');
    await replaceDoe(lawyer, renumberPages(buildPages()));
    await replaceDoe(colleague, renumberPages(buildPages()));

    const { result } = await sendReview(lawyer, colleague);

    expect(result.conflicts).toEqual([]);
    expect((await getFirst(colleague, 'designations')).range).toEqual(parseRange('102:3-102:8'));
  });
});

test('Replace can be undone after a merge has restored a note that it deleted', async () => {
  await editMarkup(colleague.data, (await getFirst(colleague, 'markups')).id, { text: 'Edited' });
  await replaceDoe(lawyer, buildPages({ pageCount: 2 }));
  await sendReview(colleague, lawyer, { resolve: () => parseRange('2:25') });

  await restoreText(lawyer, (await getFirst(lawyer, 'transcripts')).id);

  expect((await loadCopy(lawyer)).markups).toMatchObject([{ text: 'Edited' }]);
});

test('Replace can be undone after a merge has restored a designation that it deleted', async () => {
  await setNote(colleague, 'Edited');
  await replaceDoe(lawyer, buildPages({ pageCount: 1 }));
  await sendReview(colleague, lawyer, { resolve: () => parseRange('1:25') });

  await restoreText(lawyer, (await getFirst(lawyer, 'transcripts')).id);

  expect((await loadCopy(lawyer)).designations).toMatchObject([{ note: 'Edited' }]);
});

test('only new work on another version is listed as omitted', async () => {
  await replaceDoe(colleague, renumberPages(buildPages({ pageCount: 4 })));
  await setNote(colleague, 'Theirs');

  const { summary } = await sendReview(colleague, lawyer);

  expect(summary.sections).toMatchObject([
    { kind: 'omitted', changes: [{ values: { note: 'Theirs' } }] },
  ]);
});

describe('files that cross', () => {
  test('leave each of two conflicting notes once', async () => {
    await setNote(lawyer, 'Mine');
    await setNote(colleague, 'Theirs');

    await exchangeCrossingFiles();
    await exchangeCrossingFiles();

    expect(await listNotes(lawyer)).toEqual(['Mine', 'Shared', 'Theirs']);
    expect(await describeCopy(colleague)).toEqual(await describeCopy(lawyer));
  });

  test('leave each of two conflicting corrections once', async () => {
    for (const [copy, correctedText] of [
      [lawyer, 'Little'],
      [colleague, 'Much'],
    ]) {
      const erratum = await getFirst(copy, 'errata');
      await editErratum(copy.data, erratum, { ...erratum, correctedText });
    }

    await exchangeCrossingFiles();
    await sendReview(colleague, lawyer);

    const { errata } = await loadCopy(lawyer);
    expect(errata.map(({ correctedText }) => correctedText).sort()).toEqual(['Little', 'Much']);
  });

  test('keep both notes by default after one second note was deleted', async () => {
    await setNote(lawyer, 'Mine');
    await setNote(colleague, 'Theirs');
    await exchangeCrossingFiles();
    const { markups } = await loadCopy(colleague);
    await deleteMarkup(colleague.data, markups.find(({ text }) => text === 'Mine').id);

    await sendReview(lawyer, colleague);

    expect(await listNotes(colleague)).toEqual(['Mine', 'Shared', 'Theirs']);
  });
});

describe('Undo after an export', () => {
  test('keeps the restored note when the undone decision is merged again', async () => {
    await setNote(lawyer, 'Mine');
    await setNote(colleague, 'Theirs');
    const { undo } = await sendReview(colleague, lawyer, { choose: () => 'theirs' });
    await sendReview(lawyer, colleague);
    await undo();

    await sendReview(colleague, lawyer);

    expect(await listNotes(lawyer)).toEqual(['Mine', 'Shared', 'Theirs']);
  });

  test('is refused if the export had an edit that was reverted since', async () => {
    await setNote(colleague, 'Theirs');
    const { undo } = await sendReview(colleague, lawyer);
    await setNote(lawyer, 'Draft');
    await exportCopy(lawyer);
    await setNote(lawyer, 'Theirs');

    await expect(undo()).rejects.toThrow('Cannot undo');
  });
});

test('two new names of a hearing are a conflict, and the default keeps both', async () => {
  const details = { deponent: 'Hearing', date: '2026-04-01', volume: null, proceeding: 'trial' };
  await addTranscript(lawyer.data, lawyer.caseId, {
    ...details,
    pages: renumberPages(buildPages()),
  });
  await sendReview(lawyer, colleague, { type: 'casePackage' });
  const findHearing = async (copy) =>
    (await loadCopy(copy)).transcripts.find(({ proceeding }) => proceeding === 'trial');
  for (const [copy, deponent] of [
    [lawyer, 'Daubert hearing'],
    [colleague, 'Motions'],
  ]) {
    const { id } = await findHearing(copy);
    await updateTranscriptDetails(copy.data, id, { ...details, deponent });
  }

  const { result } = await sendReview(colleague, lawyer);

  expect(result.conflicts).toMatchObject([{ field: 'filedName' }]);
  expect((await findHearing(lawyer)).deponent).toBe('Daubert hearing / Motions');
});
