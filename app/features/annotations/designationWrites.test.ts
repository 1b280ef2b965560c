import fc from 'fast-check';
import { addDesignation, addIssueCode, parseRange } from '../../../test/helpers/fixtures';
import { createTestData } from '../../../test/helpers/testData';
import { addTrialCase } from '../../../test/helpers/trialFixtures';
import { formatCitation } from '@/data/ranges/lineRange';
import { insertDesignations, listDesignations } from '@/data/repositories/designationRepository';
import { getIssueCode } from '@/data/repositories/issueCodeRepository';
import { deleteIssueCode } from '@/features/issue-codes/issueCodeActions';
import { findAffectedRulings } from '@/features/trial-designations/extendDesignations';
import {
  deleteDesignations,
  editDesignation,
  mergeDesignationDrafts,
  writeDesignations,
} from './designationActions';
import { moveDesignations } from './designationWrites';

let data, doe, plaintiffSet, counterSet;

beforeEach(async () => {
  data = await createTestData();
  ({ doe, plaintiffSet, counterSet } = await addTrialCase(data));
});

const designateRange = (citation, fields) =>
  addDesignation(data, doe.id, plaintiffSet.id, citation, fields);
const addCounter = (citation, ...answered) =>
  addDesignation(data, doe.id, counterSet.id, citation, {
    answeredIds: answered.map(({ id }) => id),
  });
const listStored = () => listDesignations(data.database, doe.id);
const moveRanges = (...pairs) =>
  writeDesignations(data, (transaction) =>
    moveDesignations(
      transaction,
      pairs.map(([{ id }, citation]) => ({ id, range: parseRange(citation) })),
    ),
  );

test('the schema refuses an identical designation', async () => {
  const copy = { ...(await designateRange('1:1-1:4')), id: 'copy' };
  await expect(
    data.database.write((transaction) => insertDesignations(transaction, [copy])),
  ).rejects.toMatchObject({
    message: expect.stringContaining('UNIQUE'),
  });
});

test('combining keeps the notes, flags, objections and responses of both', async () => {
  await designateRange('1:1-1:4', {
    note: 'First',
    objections: ['802', '402'],
    response: 'Admission',
    flagged: true,
  });
  const moved = await designateRange('1:2', {
    note: 'Second',
    objections: ['402', '403'],
    response: 'Relevant',
  });
  await moveRanges([moved, '1:1-1:4']);
  expect(await listStored()).toMatchObject([
    {
      id: moved.id,
      note: 'Second\n\nFirst',
      flagged: true,
      objections: ['402', '403', '802'],
      response: 'Relevant\n\nAdmission',
    },
  ]);
});

test.each([
  ['overruled', 'sustained', 'sustained', expect.stringContaining('was Overruled')],
  ['sustained', 'reserved', 'sustained', expect.stringContaining('was Reserved')],
  ['overruled', 'reserved', 'reserved', expect.stringContaining('was Overruled')],
  ['overruled', 'overruled', 'overruled', null],
  [null, 'overruled', 'overruled', null],
])('rulings %s and %s combine to %s', async (firstRuling, secondRuling, ruling, note) => {
  const moved = await designateRange('1:2', { ruling: firstRuling });
  await designateRange('1:1-1:4', { ruling: secondRuling });
  await moveRanges([moved, '1:1-1:4']);
  expect(await listStored()).toMatchObject([{ ruling, note, flagged: note !== null }]);
});

test('the counter of an absorbed designation answers the combined designation', async () => {
  const moved = await designateRange('1:2');
  await addCounter('2:1', await designateRange('1:1-1:4'));
  await moveRanges([moved, '1:1-1:4']);
  expect(await listStored()).toMatchObject([{ id: moved.id }, { answeredIds: [moved.id] }]);
});

test('combined counters answer the designations of both', async () => {
  const [first, second] = [await designateRange('1:1'), await designateRange('1:3')];
  const moved = await addCounter('2:1', first);
  await addCounter('2:1-2:2', second);
  await moveRanges([moved, '2:1-2:2']);
  expect((await listStored()).slice(2)).toMatchObject([{ answeredIds: [first.id, second.id] }]);
});

test('designations that exchange ranges stay apart', async () => {
  const [first, second] = [await designateRange('1:1'), await designateRange('1:3')];
  await moveRanges([first, '1:3'], [second, '1:1']);
  expect(await listStored()).toMatchObject([{ id: second.id }, { id: first.id }]);
});

test('a draft that is identical to a stored counter adds its link to that counter', async () => {
  const [first, second] = [await designateRange('1:1'), await designateRange('1:3')];
  const { id, transcriptId, issueCodeId, range } = await addCounter('2:1', first);
  await mergeDesignationDrafts(data, [
    { transcriptId, issueCodeId, range, answeredIds: [second.id] },
  ]);
  expect((await listStored()).slice(2)).toMatchObject([{ id, answeredIds: [first.id, second.id] }]);
});

test('reassigning a code combines identical designations and counts them once', async () => {
  const source = await addIssueCode(data, doe.caseId, { name: 'Source' });
  await addDesignation(data, doe.id, source.id, '1:1', { note: 'First' });
  await designateRange('1:1', { note: 'Second' });
  await deleteIssueCode(data, source.id, plaintiffSet.id);
  expect(await listStored()).toMatchObject([{ note: 'First\n\nSecond' }]);
  expect(await getIssueCode(data.database, plaintiffSet.id)).toMatchObject({ usageCount: 1 });
});

test('undoing a deletion combines with the same designation made since', async () => {
  const undo = await deleteDesignations(data, [(await designateRange('1:1', { note: 'Old' })).id]);
  await designateRange('1:1', { note: 'New' });
  await undo();
  expect(await listStored()).toMatchObject([{ note: 'New\n\nOld' }]);
});

test('undoing a deletion drops a link to a designation deleted since', async () => {
  const answered = await designateRange('1:1');
  const undo = await deleteDesignations(data, [(await addCounter('2:1', answered)).id]);
  await deleteDesignations(data, [answered.id]);
  await undo();
  expect(await listStored()).toMatchObject([{ answeredIds: [] }]);
});

test('undoing a combination keeps a response written since', async () => {
  const moved = await designateRange('1:2');
  const absorbed = await designateRange('1:1-1:4', { note: 'Key' });
  const { undo } = await moveRanges([moved, '1:1-1:4']);
  await editDesignation(data, moved.id, { response: 'Later' });
  await undo();
  expect(await listStored()).toEqual([absorbed, { ...moved, response: 'Later' }]);
});

test('any moves keep every note, and their Undo restores every row', async () => {
  const designations = [];
  for (const [index, ruling] of ['sustained', 'overruled', null, null, 'reserved'].entries()) {
    const answeredIds = designations.slice(-2).map(({ id }) => id);
    designations.push(
      await designateRange(`1:${index + 1}`, { note: `Note ${index}`, ruling, answeredIds }),
    );
  }
  const sortLinks = (items) =>
    items.map((item) => ({ ...item, answeredIds: [...item.answeredIds].sort() }));
  const targetLines = fc.array(fc.integer({ min: 1, max: 6 }), { maxLength: 5 });
  await fc.assert(
    fc.asyncProperty(targetLines, async (lines) => {
      const { undo } = await moveRanges(
        ...lines.map((line, index) => [designations[index], `1:${line}`]),
      );
      const notes = (await listStored()).map(({ note }) => note).join();
      designations.forEach(({ note }) => expect(notes).toContain(note));
      await undo();
      expect(sortLinks(await listStored())).toEqual(sortLinks(designations));
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('an extension needs confirmation if it widens or joins a designation with a ruling', async () => {
  const widened = await designateRange('1:2', { ruling: 'overruled' });
  const joining = await designateRange('2:2');
  await designateRange('2:1-2:4', { ruling: 'sustained' });
  const withoutRuling = await designateRange('3:2');
  const extensions = [widened, joining, withoutRuling].map(({ id }, index) => ({
    designationId: id,
    fixedRange: parseRange(`${index + 1}:1-${index + 1}:4`),
  }));
  const ruledById = await findAffectedRulings(data.database, extensions);
  expect([...ruledById].map(([id, { range }]) => [id, formatCitation(range)])).toEqual([
    [widened.id, '1:2'],
    [joining.id, '2:1–2:4'],
  ]);
});
