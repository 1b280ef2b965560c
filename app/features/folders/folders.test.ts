import { addTranscript } from '../../../test/helpers/fixtures';
import { createTestData } from '../../../test/helpers/testData';
import { createCase } from '@/features/cases/caseActions';
import { loadCaseOverview } from '@/features/cases/loadCaseOverview';
import { buildCaseTree, listTreeRows } from './caseTree';
import {
  createFolder,
  deleteFolder,
  moveFolder,
  renameFolder,
  setTranscriptFolders,
  swapFolders,
} from './folderActions';

const ALL_EXPANDED = new Proxy({}, { get: () => true });

async function setUpCase() {
  const data = await createTestData();
  const caseId = (await createCase(data, 'Smith v. Acme')).id;
  const addFolder = (name, parentId = null) => createFolder(data, { caseId, parentId, name });

  async function describeTree(expansionByKey = ALL_EXPANDED) {
    const { transcripts, folders, folderItems } = await loadCaseOverview(data.database, caseId);
    return listTreeRows(buildCaseTree(transcripts, folders, folderItems), expansionByKey).map(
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
  await addTranscript(data, caseId, {
    deponent: 'J. Doe',
    date: '2026-04-09',
    sourceFileName: 'second.txt',
  });
  await addTranscript(data, caseId, {
    deponent: 'Ana Roe',
    date: '2026-05-01',
    sourceFileName: 'roe.txt',
  });
  await addTranscript(data, caseId, {
    deponent: 'J.DOE',
    date: '2026-03-03',
    sourceFileName: 'first.txt',
  });

  expect(await describeTree()).toEqual([
    'By Deponent (3)',
    '  Ana Roe (1)',
    '    May 1, 2026 (1)',
    '      roe.txt',
    '  J. Doe (2)',
    '    Mar 3, 2026 (1)',
    '      first.txt',
    '    Apr 9, 2026 (1)',
    '      second.txt',
  ]);
});

test('in a large case only one witness starts expanded', async () => {
  const { data, caseId, describeTree } = await setUpCase();
  for (const deponent of 'ABCDEF') await addTranscript(data, caseId, { deponent });
  expect((await describeTree({})).filter((row) => row.endsWith('.txt'))).toHaveLength(1);
});

test('a transcript in a folder and in its subfolder counts once', async () => {
  const { data, caseId, addFolder, describeTree } = await setUpCase();
  const transcript = await addTranscript(data, caseId);
  const parent = await addFolder('Experts');
  const child = await addFolder('Damages', parent.id);
  await setTranscriptFolders(data, transcript.id, [parent.id, child.id]);

  expect((await describeTree()).slice(4)).toEqual([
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
