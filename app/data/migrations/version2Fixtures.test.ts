import { cpSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createNodeDataServices } from '../../../dev/node/nodeDataServices';
import { expectIntegrity } from '../../../test/faults/expectIntegrity';
import { importPackageBytes } from '../../../test/helpers/casePackages';
import { createTemporaryDirectory, createTestData } from '../../../test/helpers/testData';
import { listCases } from '@/data/repositories/caseRepository';
import { loadCaseContents } from '@/features/case-package/caseContents';
import { searchTranscripts } from '@/features/search/searchTranscripts';
import { upgradeTranscripts } from '@/features/transcripts/upgradeTranscripts';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../../test/fixtures');

// Both fixtures hold the same case.
const EXPECTED_COUNTS = {
  witnesses: 4,
  examinations: 12,
  transcripts: 4,
  folders: 3,
  folderItems: 3,
  issueCodes: 6,
  designations: 23,
  markups: 10,
  restrictions: 1,
  errata: 1,
  mediaFiles: 1,
  lineTimes: 37,
  exhibits: 5,
  outlines: 3,
  outlineItems: 21,
  outlineCitations: 25,
};

async function openDatabaseFixture() {
  const rootDirectory = createTemporaryDirectory();
  cpSync(path.join(FIXTURE_DIRECTORY, 'database-v2'), rootDirectory, { recursive: true });
  const data = await createTestData(createNodeDataServices(rootDirectory));
  await upgradeTranscripts(data);
  return { data, caseId: (await listCases(data.database))[0].id };
}

async function importPackageFixture() {
  const data = await createTestData();
  const bytes = readFileSync(path.join(FIXTURE_DIRECTORY, 'case-packages/version-2.zip'));
  return { data, caseId: (await importPackageBytes(data, bytes)).id };
}

describe.each([
  ['database', openDatabaseFixture],
  ['package', importPackageFixture],
])('a version 2 %s', (_, openFixture) => {
  test('keeps every record', async () => {
    const { data, caseId } = await openFixture();
    const contents = await loadCaseContents(data, caseId);
    await expectIntegrity(data);
    const counts = Object.keys(EXPECTED_COUNTS).map((name) => [name, contents[name].length]);
    expect(Object.fromEntries(counts)).toEqual(EXPECTED_COUNTS);
  });

  test('can be searched', async () => {
    const { data, caseId } = await openFixture();
    const { transcripts } = await loadCaseContents(data, caseId);
    const request = { query: 'three of the ten had failed', isWholeWord: false, role: 'answer' };
    const { hits } = await searchTranscripts(data, transcripts, request);
    expect(hits[0].range.start).toEqual({ page: 22, line: 6 });
  });
});

test('a version 2 database migrates to the schema of a new one', async () => {
  // Tables whose names start with `case_` are created with each case's search index.
  const readSchema = ({ database }) =>
    database.getAll(
      "SELECT name, sql FROM sqlite_schema WHERE tbl_name NOT GLOB 'case_*' ORDER BY name",
    );
  const { data } = await openDatabaseFixture();
  expect(await readSchema(data)).toEqual(await readSchema(await createTestData()));
});
