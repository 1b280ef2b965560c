import { readFileSync } from 'node:fs';
import path from 'node:path';
import JSZip from 'jszip';
import { expectIntegrity } from '../../../test/faults/expectIntegrity';
import {
  createCopy,
  describeCopy,
  exportCopy,
  loadCopy,
  mergeBytes,
  openBytes,
  previewMerge,
  sendReview,
} from '../../../test/helpers/caseCopies';
import {
  addCompleteCase,
  editPackage,
  importPackageBytes,
} from '../../../test/helpers/casePackages';
import {
  addDesignation,
  addErratum,
  addIssueCode,
  addMarkup,
  addRestriction,
  addTranscript,
  buildPages,
  buildTranscriptText,
  parseRange,
} from '../../../test/helpers/fixtures';
import { addExhibit, createPickedFile, PDF_CONTENT } from '../../../test/helpers/importFiles';
import { createTestData } from '../../../test/helpers/testData';
import { updateIssueCode } from '@/data/repositories/issueCodeRepository';
import { listOutdatedCitations } from '@/data/repositories/noteRepository';
import { setLineTimes, setMediaFiles } from '@/data/repositories/recordingRepository';
import { listAnnotations } from '@/features/annotations/annotations';
import { deleteDesignations, editDesignation } from '@/features/annotations/designationActions';
import { createCase } from '@/features/cases/caseActions';
import { loadCitationLinks } from '@/features/citations/typedCitations';
import { renameExhibit } from '@/features/exhibits/exhibitActions';
import { generateReport } from '@/features/reports/generateReport';
import { applyReplacement } from '@/features/transcript-replace/applyReplacement';
import { planReplacement } from '@/features/transcript-replace/planReplacement';
import { deleteTranscript } from '@/features/transcripts/deleteTranscript';
import { applyMerge } from './applyMerge';
import { loadAuthorIndex } from './authors';
import { readIncomingCase } from './incomingCase';
import { findMergeTargets } from './matchFiles';

let lawyer;

beforeEach(async () => {
  const data = await createTestData();
  lawyer = { data, caseId: (await addCompleteCase(data)).caseId, author: 'Mara Reyes' };
});

const createExpert = () => createCopy(lawyer, 'Ada Okafor', { audience: 'expert' });
const createColleague = (name = 'Tom Okoro') => createCopy(lawyer, name);
const findDoe = async (copy) =>
  (await loadCopy(copy)).transcripts.find(({ deponent }) => deponent === 'J. Doe');
const findNotice = async (copy) =>
  (await loadCopy(copy)).issueCodes.find(({ name }) => name === 'Notice');
/** The designation that has the lawyer's private note. */
const findNoted = async (copy) =>
  (await loadCopy(copy)).designations.find(({ range }) => range.start.line === 24);
const editNoted = async (copy, changes) =>
  editDesignation(copy.data, (await findNoted(copy)).id, changes);
const addNote = async (copy, citation, text) =>
  addMarkup(copy.data, (await findDoe(copy)).id, 'note', citation, text);
const countSections = ({ summary }) =>
  Object.fromEntries(summary.sections.map(({ kind, changes }) => [kind, changes.length]));

async function listNotes(copy) {
  const doe = await findDoe(copy);
  const { getAuthorship } = await loadAuthorIndex(copy.data.database, doe.id, copy.author);
  return (await listAnnotations(copy.data.database, doe))
    .filter(({ note }) => note)
    .map((annotation) => `${getAuthorship(annotation).noteAuthor.name}: ${annotation.note}`);
}

async function replaceDoe(copy, pages) {
  const file = await createPickedFile(copy.data, 'final.txt', buildTranscriptText(pages));
  const plan = await planReplacement(copy.data, (await findDoe(copy)).id, file);
  const resolutions = new Map(
    plan.matches.map(({ record, match }) => [record.id, match.range ?? 'delete']),
  );
  await applyReplacement(copy.data, plan, resolutions);
}

const buildDoePages = (textByPosition = {}) =>
  buildPages({ textByPosition: { '2:3': 'Q.  Was there written notice?', ...textByPosition } });
const renumberPages = (pages) => pages.map((page) => ({ ...page, page: page.page + 100 }));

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
    await editNoted(expert, { note: 'The seals failed.' });

    await sendReview(expert, lawyer);

    expect(await listNotes(lawyer)).toEqual([
      'Mara Reyes: PRIVATE margin note',
      'Mara Reyes: PRIVATE note',
      'Ada Okafor: The seals failed.',
    ]);
  });

  test('does not by default delete a designation with a note that the expert never saw', async () => {
    const expert = await createExpert();
    await deleteDesignations(expert.data, [(await findNoted(expert)).id]);

    const { result } = await sendReview(expert, lawyer);

    expect(result.conflicts).toMatchObject([{ field: null, defaultChoice: 'keep' }]);
    expect(await findNoted(lawyer)).toMatchObject({ note: 'PRIVATE note' });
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
    await addDesignation(
      expert.data,
      (await findDoe(expert)).id,
      (await findNotice(expert)).id,
      '3:20',
    );

    await sendReview(expert, lawyer);

    const { designations, issueCodes } = await loadCopy(lawyer);
    const added = designations.find(({ range }) => range.start.line === 20);
    expect(issueCodes.find(({ id }) => id === added.issueCodeId)).toMatchObject({
      name: 'Notice',
      trialSet: null,
    });
  });
});

describe('a report on a case with two authors', () => {
  async function readReport(changes) {
    const expert = await createExpert();
    await addDesignation(
      expert.data,
      (await findDoe(expert)).id,
      (await findNotice(expert)).id,
      '3:20',
      { note: 'The seals failed.' },
    );
    await sendReview(expert, lawyer);
    const { data, caseId, author: ownName } = lawyer;
    const request = {
      caseId,
      ownName,
      type: 'summary',
      audience: 'team',
      format: 'txt',
      scope: { kind: 'case' },
      issueCodeIds: [],
      includeMarkup: true,
      includeNotes: true,
      groupBy: 'transcript',
      ...changes,
    };
    const { uri } = await generateReport(data, null, request);
    return new TextDecoder().decode(await data.files.fileSystem.readBytes(uri));
  }

  test('names the author of each note and designation', async () => {
    const text = await readReport();

    expect(text).toContain('PRIVATE note — Mara Reyes');
    expect(text).toContain('The seals failed. — Ada Okafor');
    expect(text).toContain('Designated by: Ada Okafor');
  });

  test('can be limited to one author', async () => {
    const text = await readReport({ authorKey: 'name ada okafor' });

    expect(text).toContain('The seals failed.');
    expect(text).not.toMatch(/PRIVATE|Mara/);
  });

  test('names nobody to an expert', async () => {
    expect(await readReport({ audience: 'expert', authorKey: 'name ada okafor' })).not.toMatch(
      /Ada|Mara/,
    );
  });
});

describe('a file for an expert', () => {
  async function readHistory() {
    const zip = await JSZip.loadAsync(await exportCopy(lawyer, { audience: 'expert' }));
    return JSON.parse(await zip.file('history.json').async('string'));
  }

  test('names no author but the sender', async () => {
    const colleague = await createColleague();
    await addMarkup(colleague.data, (await findDoe(colleague)).id, 'highlight', '3:3');
    await sendReview(colleague, lawyer);

    expect((await readHistory()).revisions.map(({ author }) => author).sort()).toEqual([
      'Mara Reyes',
      null,
    ]);
  });

  test('has no version of a withheld field', async () => {
    const { versions } = await readHistory();

    const fields = versions.flatMap((version) => Object.keys(version.fields));
    expect(
      fields.filter((field) => /note|text|flag|description|objections|filedName/.test(field)),
    ).toEqual([]);
  });

  test('has no tombstone of a private record', async () => {
    await exportCopy(lawyer);
    await lawyer.data.database.write((sql) =>
      sql.run("DELETE FROM markups WHERE kind <> 'underline' AND start_page = 1"),
    );

    const tombstones = (await readHistory()).versions.filter(({ recordId }) => recordId === null);

    expect(tombstones).toMatchObject([{ list: 'markups', isPrivate: false }]);
  });
});

describe('two copies', () => {
  test('keep edits to different fields of a record', async () => {
    const colleague = await createColleague();
    await editNoted(lawyer, { note: 'Use on cross' });
    await editNoted(colleague, { flagged: false });

    const { result } = await sendReview(colleague, lawyer);

    expect(result.conflicts).toEqual([]);
    expect(await findNoted(lawyer)).toMatchObject({ note: 'Use on cross', flagged: false });
  });

  test.each([
    ['both', 'iPad\n\niPhone'],
    ['yours', 'iPad'],
    ['theirs', 'iPhone'],
  ])('of one author resolve a note with the choice %s', async (choice, note) => {
    const phone = await createColleague('Mara Reyes');
    await editNoted(lawyer, { note: 'iPad' });
    await editNoted(phone, { note: 'iPhone' });

    await sendReview(phone, lawyer, { choose: () => choice });
    await sendReview(lawyer, phone);

    expect([await findNoted(lawyer), await findNoted(phone)]).toMatchObject([{ note }, { note }]);
  });

  test('make one code of two with the same name, and keep a set apart', async () => {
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

  test('make one of two designations that a third copy has combined', async () => {
    const [second, third] = [await createColleague(), await createColleague('Rosa Vega')];
    const [doe, notice] = [await findDoe(second), await findNotice(second)];
    await addDesignation(second.data, doe.id, notice.id, '3:5', { note: 'Second' });
    await editNoted(third, { range: parseRange('3:5') });
    await sendReview(second, third);

    await sendReview(third, second);

    expect(await describeCopy(second)).toEqual(await describeCopy(third));
  });

  test('list a deletion under its author', async () => {
    const colleague = await createColleague();
    await deleteDesignations(colleague.data, [(await findNoted(colleague)).id]);

    const { summary } = await sendReview(colleague, lawyer);

    expect(summary.sections).toMatchObject([{ kind: 'deleted', author: { name: 'Tom Okoro' } }]);
    expect(await findNoted(lawyer)).toBeUndefined();
  });
});

describe('another version of the text', () => {
  test('moves work on a version that the case has replaced', async () => {
    const expert = await createExpert();
    await addNote(expert, '2:3', 'Key question');
    await replaceDoe(lawyer, renumberPages(buildDoePages({ '3:20': 'A.  Nothing at all.' })));

    await sendReview(expert, lawyer, { resolve: ({ match }) => match.range });

    const { markups } = await loadCopy(lawyer);
    expect(markups.find(({ text }) => text === 'Key question').range).toEqual(parseRange('102:3'));
  });

  test('marks a citation in a note that was written on the replaced version', async () => {
    const expert = await createExpert();
    await addNote(expert, '2:3', 'Compare 3:4.');
    await replaceDoe(lawyer, renumberPages(buildDoePages()));

    await sendReview(expert, lawyer, { resolve: ({ match }) => match.range });

    expect(await listOutdatedCitations(lawyer.data.database, lawyer.caseId)).toMatchObject([
      { citation: '3:4' },
    ]);
  });

  test('keeps the outdated mark that a Replace gave to a note of the sender', async () => {
    const colleague = await createColleague();
    await addNote(colleague, '2:3', 'Compare 3:4.');
    const finalPages = buildDoePages({ '3:20': 'A.  Nothing at all.' });
    await replaceDoe(colleague, finalPages);
    await replaceDoe(lawyer, finalPages);

    await sendReview(colleague, lawyer);

    const { markups } = await loadCopy(lawyer);
    const note = markups.find(({ text }) => text === 'Compare 3:4.');
    expect(await loadCitationLinks(lawyer.data.database, note)).toMatchObject([
      { targets: [{ isOutdated: true }] },
    ]);
  });

  test('moves work on the same text with other page numbers', async () => {
    const data = await createTestData();
    const other = { data, caseId: (await createCase(data, 'Acme')).id, author: 'Ada Okafor' };
    await addTranscript(data, other.caseId, { pages: renumberPages(buildDoePages()) });
    await addNote(other, '102:3', 'Key question');

    await sendReview(other, lawyer, { resolve: ({ match }) => match.range });

    const { markups } = await loadCopy(lawyer);
    expect(markups.find(({ text }) => text === 'Key question').range).toEqual(parseRange('2:3'));
  });

  test.each(['reviewFile', 'casePackage'])(
    'leaves out the work in a %s on a text that the case never had',
    async (type) => {
      const colleague = await createColleague();
      await replaceDoe(colleague, buildDoePages({ '3:20': 'A.  Nothing at all.' }));
      await addNote(colleague, '2:3', 'Key question');
      const before = await loadCopy(lawyer);

      const { summary } = await sendReview(colleague, lawyer, { type });

      expect(summary.sections).toMatchObject([{ kind: 'omitted' }]);
      expect(await loadCopy(lawyer)).toEqual(before);
    },
  );
});

describe('a version 1 package', () => {
  const bytes = readFileSync(
    path.join(__dirname, '../../../test/fixtures/case-packages/version-1.zip'),
  );

  async function importVersion1(author) {
    const data = await createTestData();
    return { data, author, caseId: (await importPackageBytes(data, bytes)).id };
  }

  test('merges into its own import without duplicates', async () => {
    const copy = await importVersion1('Mara Reyes');
    const before = await loadCopy(copy);

    const { summary } = await mergeBytes(copy, bytes);

    expect(summary.changeCount).toBe(0);
    expect(await loadCopy(copy)).toEqual(before);
  });

  test('adds all of its content to another case, which Undo removes', async () => {
    const data = await createTestData();
    const copy = { data, caseId: (await createCase(data, 'Empty')).id, author: 'Mara Reyes' };
    const before = await loadCopy(copy);

    const { undo } = await mergeBytes(copy, bytes);
    const merged = await describeCopy(copy);
    await undo();

    expect(merged).toEqual(await describeCopy(await importVersion1('Mara Reyes')));
    expect(await loadCopy(copy)).toEqual(before);
  });

  test('makes copies that find each other and match by content', async () => {
    const [first, second] = [await importVersion1('Mara Reyes'), await importVersion1('Tom Okoro')];
    await addNote(second, '3:3', 'New note');
    const review = await exportCopy(second);

    const incoming = await readIncomingCase(first.data, await openBytes(first.data, review));

    expect((await findMergeTargets(first.data, incoming)).cases).toMatchObject([
      { id: first.caseId },
    ]);
    expect(countSections(await mergeBytes(first, review))).toEqual({ annotations: 1 });
  });
});

describe('Undo', () => {
  let colleague;

  beforeEach(async () => {
    colleague = await createColleague();
    await addNote(colleague, '3:3', 'New note');
    await deleteDesignations(colleague.data, [(await findNoted(colleague)).id]);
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
  await editNoted(lawyer, { note: 'Edited meanwhile' });

  await expect(applyMerge(lawyer.data, plan, result)).rejects.toThrow('Cannot merge');
});

test('a review file has no transcripts or exhibits', async () => {
  const zip = await JSZip.loadAsync(await exportCopy(lawyer));

  expect(Object.keys(zip.files)).toEqual(['case.json', 'history.json', 'checksums.json']);
});

test.each([
  [
    'folderDepth',
    (manifest) => {
      for (let depth = 0; depth <= 50; depth += 1) {
        manifest.folders.push({
          id: `f${depth}`,
          name: 'Deep',
          sortOrder: 0,
          parentId: depth ? `f${depth - 1}` : null,
        });
      }
    },
  ],
  ['selfCounter', ({ designations: [first] }) => first.answeredIds.push(first.id)],
  ['exhibitNotPdf', ({ exhibits }, zip) => zip.file(exhibits[0].entry, '<html>')],
  ['rangeOutside', ({ markups }) => (markups[0].range = parseRange('99:1'))],
  ['newerFormat', (manifest) => (manifest.formatVersion = 3)],
  ['invalidData', (_, zip) => zip.file('history.json', '{}')],
])('a package with the fault %s is refused by import and merge', async (reason, edit) => {
  const bytes = await editPackage(await exportCopy(lawyer, { type: 'casePackage' }), edit);
  const data = await createTestData();
  const copy = { data, caseId: (await createCase(data, 'Empty')).id, author: 'Tom Okoro' };
  const before = await loadCopy(copy);

  await expect(importPackageBytes(data, bytes)).rejects.toMatchObject({ reason });
  await expect(mergeBytes(copy, bytes)).rejects.toMatchObject({ reason });
  expect(await loadCopy(copy)).toEqual(before);
  await expectIntegrity(data);
});
