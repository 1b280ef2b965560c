import { addTranscript } from '../../../test/helpers/fixtures';
import { createTestData } from '../../../test/helpers/testData';
import { addTrialDay } from '../../../test/helpers/trialDay';
import { createCase } from '@/features/cases/caseActions';
import { loadCaseOverview } from '@/features/cases/loadCaseOverview';
import { buildCaseTree, filterCaseTree, listTreeRows } from './caseTree';
import {
  createFolder,
  deleteFolder,
  moveFolder,
  renameFolder,
  setTranscriptFolders,
  swapFolders,
} from './folderActions';

async function setUpCase() {
  const data = await createTestData();
  const caseId = (await createCase(data, 'Smith v. Acme')).id;
  const addFolder = (name, parentId = null) => createFolder(data, { caseId, parentId, name });

  async function describeTree(filterText) {
    const tree = buildCaseTree(await loadCaseOverview(data.database, caseId));
    return listTreeRows(filterText ? filterCaseTree(tree, filterText) : tree, () => true).map(
      (row) =>
        '  '.repeat(row.depth) +
        (row.kind === 'transcript'
          ? row.transcript.sourceFileName
          : `${row.title} (${row.transcriptIds.size})`),
    );
  }
  return { data, caseId, addFolder, describeTree };
}

test('By Deponent groups by witness, ignoring case and spacing, then by date', async () => {
  const { data, caseId, describeTree } = await setUpCase();
  for (const [deponent, date, sourceFileName] of [
    ['J. Doe', '2026-04-09', 'second.txt'],
    ['Ana Roe', '2026-05-01', 'roe.txt'],
    ['J.DOE', '2026-03-03', 'first.txt'],
  ]) {
    await addTranscript(data, caseId, { deponent, date, sourceFileName });
  }
  expect(await describeTree()).toEqual([
    'By Deponent (3)',
    '  Ana Roe (1)',
    '    roe.txt',
    '  J. Doe (2)',
    '    first.txt',
    '    second.txt',
  ]);
});

test('a trial day is listed under each of its witnesses and in its own section', async () => {
  const { data, caseId, describeTree } = await setUpCase();
  await addTrialDay(data, caseId);
  expect(await describeTree()).toEqual([
    'By Deponent (1)',
    '  Ana Roe (1)',
    '    trial.txt',
    '  Jordan Doe (1)',
    '    trial.txt',
    'Trial and hearing days (1)',
    '  trial.txt',
  ]);
});

test('the filter matches a witness and a whole day of the month', async () => {
  const { data, caseId, describeTree } = await setUpCase();
  await addTranscript(data, caseId);
  await addTranscript(data, caseId, { date: '2026-03-13' });
  await addTranscript(data, caseId, { deponent: 'Ana Roe' });
  expect(await describeTree('DOE mar 3')).toEqual([
    'By Deponent (1)',
    '  J. Doe (1)',
    '    doe.txt',
  ]);
});

test.each(['by deponent', 'Trial and Hearing Days'])(
  'a top-level folder cannot be named %s',
  async (name) => {
    await expect((await setUpCase()).addFolder(name)).rejects.toThrow(
      'Reserved top-level folder name',
    );
  },
);

test('a transcript in a folder and in its subfolder counts once', async () => {
  const { data, caseId, addFolder, describeTree } = await setUpCase();
  const transcript = await addTranscript(data, caseId);
  const parent = await addFolder('Experts');
  const child = await addFolder('Damages', parent.id);
  await setTranscriptFolders(data, transcript.id, [parent.id, child.id]);

  expect((await describeTree()).slice(3)).toEqual([
    'Experts (1)',
    '  doe.txt',
    '  Damages (1)',
    '    doe.txt',
  ]);
});

test('deleting a folder deletes its subfolders and no transcript', async () => {
  const { data, caseId, addFolder, describeTree } = await setUpCase();
  const transcript = await addTranscript(data, caseId);
  const expectedTree = await describeTree();
  const parent = await addFolder('Experts');
  await setTranscriptFolders(data, transcript.id, [(await addFolder('Damages', parent.id)).id]);

  await deleteFolder(data, parent.id);

  expect(await describeTree()).toEqual(expectedTree);
});

test('swapFolders reorders two siblings', async () => {
  const { data, addFolder, describeTree } = await setUpCase();
  const [, second, third] = [await addFolder('A'), await addFolder('B'), await addFolder('C')];
  await swapFolders(data, third, second);
  expect((await describeTree()).slice(1)).toEqual(['A (0)', 'C (0)', 'B (0)']);
});

test('moveFolder nests a folder last in its new parent', async () => {
  const { data, addFolder, describeTree } = await setUpCase();
  const [first, second] = [await addFolder('A'), await addFolder('B')];
  await addFolder('C', second.id);
  await moveFolder(data, first, second.id);
  expect((await describeTree()).slice(1)).toEqual(['B (0)', '  C (0)', '  A (0)']);
});

test('a folder cannot move into its own subfolder', async () => {
  const { data, addFolder } = await setUpCase();
  const parent = await addFolder('A');
  const child = await addFolder('B', parent.id);
  await expect(moveFolder(data, parent, child.id)).rejects.toThrow('Invalid move');
});

test('siblings cannot share a name', async () => {
  const { data, addFolder } = await setUpCase();
  await addFolder('Experts');
  await expect(renameFolder(data, await addFolder('Other'), 'experts')).rejects.toMatchObject({
    userMessage: 'There is already a folder called “Experts” here.',
  });
});
