import { expectIntegrity } from '../../../test/faults/expectIntegrity';
import {
  addNote,
  createCopy,
  createLawyerCopy,
  describeCopy,
  exportCopy,
  findDoe,
  loadCopy,
  previewMerge,
  sendReview,
} from '../../../test/helpers/caseCopies';
import {
  addDesignation,
  addErratum,
  addIssueCode,
  addMarkup,
  addRestriction,
  addTranscript,
  buildPages,
  parseRange,
} from '../../../test/helpers/fixtures';
import { addExhibit, PDF_CONTENT } from '../../../test/helpers/importFiles';
import { updateIssueCode } from '@/data/repositories/issueCodeRepository';
import { setLineTimes, setMediaFiles } from '@/data/repositories/recordingRepository';
import { listAnnotations } from '@/features/annotations/annotations';
import { deleteDesignations, editDesignation } from '@/features/annotations/designationActions';
import { renameExhibit } from '@/features/exhibits/exhibitActions';
import { deleteTranscript } from '@/features/transcripts/deleteTranscript';
import { applyMerge } from './applyMerge';
import { loadAuthorIndex } from './authors';

let lawyer;
beforeEach(async () => {
  lawyer = await createLawyerCopy();
});

const createExpert = () => createCopy(lawyer, 'Ada Okafor', { audience: 'expert' });
const createColleague = (name = 'Tom Okoro') => createCopy(lawyer, name);
const findNotice = async (copy) =>
  (await loadCopy(copy)).issueCodes.find(({ name }) => name === 'Notice');
/** The designation that has the lawyer's private note. */
const findPrivateDesignation = async (copy) =>
  (await loadCopy(copy)).designations.find(({ range }) => range.start.line === 24);
const editPrivateDesignation = async (copy, changes) =>
  editDesignation(copy.data, (await findPrivateDesignation(copy)).id, changes);
async function listNotes(copy) {
  const doe = await findDoe(copy);
  const { getAuthorship } = await loadAuthorIndex(copy.data.database, doe.id, copy.author);
  return (await listAnnotations(copy.data.database, doe))
    .filter(({ note }) => note)
    .map((annotation) => `${getAuthorship(annotation).noteAuthor.name}: ${annotation.note}`);
}

describe('an expert’s review', () => {
  test('changes nothing if the expert did nothing', async () => {
    const expert = await createExpert();
    const before = await loadCopy(lawyer);

    const { summary } = await sendReview(expert, lawyer, { type: 'casePackage' });

    expect(summary.changeCount).toBe(0);
    expect(await loadCopy(lawyer)).toEqual(before);
  });

  test('keeps both notes, each with its author, where both wrote on one designation', async () => {
    const expert = await createExpert();
    await editPrivateDesignation(expert, { note: 'The seals failed.' });

    await sendReview(expert, lawyer);

    expect(await listNotes(lawyer)).toEqual([
      'Mara Reyes: PRIVATE margin note',
      'Mara Reyes: PRIVATE note',
      'Ada Okafor: The seals failed.',
    ]);
  });

  test('does not by default delete a designation with a note that the expert never saw', async () => {
    const expert = await createExpert();
    await deleteDesignations(expert.data, [(await findPrivateDesignation(expert)).id]);

    const { result } = await sendReview(expert, lawyer);

    expect(result.conflicts).toMatchObject([{ field: null, defaultChoice: 'keep' }]);
    expect(await findPrivateDesignation(lawyer)).toMatchObject({ note: 'PRIVATE note' });
  });

  test('deletes nothing after the expert removed a transcript from their device', async () => {
    const expert = await createExpert();
    await exportCopy(expert);
    await deleteTranscript(expert.data, (await findDoe(expert)).id);
    const before = await loadCopy(lawyer);

    await sendReview(expert, lawyer);

    expect(await loadCopy(lawyer)).toEqual(before);
  });

  test('does not join a code that has become a trial set', async () => {
    const expert = await createExpert();
    const notice = await findNotice(lawyer);
    const trialSet = { partyName: 'Smith', kind: 'affirmative' };
    await lawyer.data.database.write((sql) =>
      updateIssueCode(sql, notice.id, { ...notice, trialSet }),
    );
    const [doe, expertNotice] = [await findDoe(expert), await findNotice(expert)];
    await addDesignation(expert.data, doe.id, expertNotice.id, '3:20');

    await sendReview(expert, lawyer);

    const { designations, issueCodes } = await loadCopy(lawyer);
    const added = designations.find(({ range }) => range.start.line === 20);
    expect(issueCodes.find(({ id }) => id === added.issueCodeId)).toMatchObject({
      name: 'Notice',
      trialSet: null,
    });
  });
});

describe('two copies', () => {
  test('keep edits to different fields of a record', async () => {
    const colleague = await createColleague();
    await editPrivateDesignation(lawyer, { note: 'Use on cross' });
    await editPrivateDesignation(colleague, { flagged: false });

    const { result } = await sendReview(colleague, lawyer);

    expect(result.conflicts).toEqual([]);
    expect(await findPrivateDesignation(lawyer)).toMatchObject({
      note: 'Use on cross',
      flagged: false,
    });
  });

  test.each([
    ['both', 'iPad\n\niPhone'],
    ['yours', 'iPad'],
    ['theirs', 'iPhone'],
  ])('of one author resolve a note with the choice %s', async (choice, note) => {
    const phone = await createColleague('Mara Reyes');
    await editPrivateDesignation(lawyer, { note: 'iPad' });
    await editPrivateDesignation(phone, { note: 'iPhone' });

    await sendReview(phone, lawyer, { choose: () => choice });
    await sendReview(lawyer, phone);

    expect([
      await findPrivateDesignation(lawyer),
      await findPrivateDesignation(phone),
    ]).toMatchObject([{ note }, { note }]);
  });

  test('combine two codes with the same name, unless one is a set', async () => {
    const colleague = await createColleague();
    await addIssueCode(lawyer.data, lawyer.caseId, { name: 'Damages' });
    await addIssueCode(lawyer.data, lawyer.caseId, { name: 'Offer' });
    await addIssueCode(colleague.data, colleague.caseId, { name: 'damages' });
    await addIssueCode(colleague.data, colleague.caseId, {
      name: 'Offer',
      trialSet: { partyName: 'Acme', kind: 'affirmative' },
    });

    await sendReview(colleague, lawyer);

    const names = (await loadCopy(lawyer)).issueCodes.map(({ name }) => name);
    expect(names.filter((name) => /damages|offer/i.test(name))).toEqual([
      'Damages',
      'Offer',
      'Offer',
    ]);
  });

  test('exchange transcripts, exhibits, labels, restrictions, errata and line times', async () => {
    const colleague = await createColleague();
    const { data, caseId } = colleague;
    const doe = await findDoe(colleague);
    const added = await addTranscript(data, caseId, {
      deponent: 'Rosa Vega',
      pages: buildPages({ pageCount: 1 }),
    });
    await addMarkup(data, added.id, 'flag', '1:1');
    await addExhibit(data, caseId, 'Exhibit 9', added.id, `${PDF_CONTENT}nine`);
    await renameExhibit(data, (await loadCopy(colleague)).exhibits[0].id, 'Exhibit 1 · Log');
    await addRestriction(data, doe.id, null);
    await addErratum(data, doe.id, '2:3', 'written', 'oral');
    await data.database.write(async (sql) => {
      await setMediaFiles(sql, doe.id, [
        { name: 'doe.mp4', size: 9, durationMs: 9000, hasVideo: true, filePath: null },
      ]);
      await setLineTimes(sql, doe.id, [{ page: 1, line: 1, kind: 'tap', fileIndex: 0, timeMs: 5 }]);
    });

    await sendReview(colleague, lawyer, { type: 'casePackage' });

    expect(await describeCopy(lawyer)).toEqual(await describeCopy(colleague));
    await expectIntegrity(lawyer.data);
  });

  test('combine two designations that a third copy has combined', async () => {
    const [second, third] = [await createColleague(), await createColleague('Rosa Vega')];
    const [doe, notice] = [await findDoe(second), await findNotice(second)];
    await addDesignation(second.data, doe.id, notice.id, '3:5', { note: 'Second' });
    await editPrivateDesignation(third, { range: parseRange('3:5') });
    await sendReview(second, third);

    await sendReview(third, second);

    expect(await describeCopy(second)).toEqual(await describeCopy(third));
  });

  test('list a deletion under its author', async () => {
    const colleague = await createColleague();
    await deleteDesignations(colleague.data, [(await findPrivateDesignation(colleague)).id]);

    const { summary } = await sendReview(colleague, lawyer);

    expect(summary.sections).toMatchObject([{ kind: 'deleted', author: { name: 'Tom Okoro' } }]);
    expect(await findPrivateDesignation(lawyer)).toBeUndefined();
  });
});

describe('Undo', () => {
  let colleague;

  beforeEach(async () => {
    colleague = await createColleague();
    await addNote(colleague, '3:3', 'New note');
    await deleteDesignations(colleague.data, [(await findPrivateDesignation(colleague)).id]);
    await addTranscript(colleague.data, colleague.caseId, {
      deponent: 'Rosa Vega',
      pages: buildPages({ pageCount: 1 }),
    });
  });

  test('restores the case', async () => {
    const before = await describeCopy(lawyer);

    await (await sendReview(colleague, lawyer, { type: 'casePackage' })).undo();

    expect(await describeCopy(lawyer)).toEqual(before);
    await expectIntegrity(lawyer.data);
  });

  test('deletes nothing from the sender’s copy', async () => {
    const before = await describeCopy(colleague);

    await (await sendReview(colleague, lawyer, { type: 'casePackage' })).undo();
    await sendReview(lawyer, colleague);

    expect(await describeCopy(colleague)).toEqual(before);
  });

  test('is refused after a further edit', async () => {
    const { undo } = await sendReview(colleague, lawyer);
    await addNote(lawyer, '3:4', 'Later note');

    await expect(undo()).rejects.toThrow('Cannot undo');
  });
});

test('a merge is refused if the case changed after its preview', async () => {
  const { plan, result } = await previewMerge(lawyer, await exportCopy(await createColleague()));
  await editPrivateDesignation(lawyer, { note: 'Edited meanwhile' });

  await expect(applyMerge(lawyer.data, plan, result)).rejects.toThrow('Cannot merge');
});
