import { cpSync } from 'node:fs';
import path from 'node:path';
import { createNodeDataServices } from '../../../dev/node/nodeDataServices';
import { expectIntegrity } from '../../../test/faults/expectIntegrity';
import { parseRange } from '../../../test/helpers/fixtures';
import { createTemporaryDirectory, createTestData } from '../../../test/helpers/testData';
import { loadCaseOverview } from '@/features/cases/loadCaseOverview';
import { searchTranscripts } from '@/features/search/searchTranscripts';
import { upgradeTranscripts } from '@/features/transcripts/upgradeTranscripts';
import { listCases } from '@/data/repositories/caseRepository';
import { listDesignations } from '@/data/repositories/designationRepository';
import { listMarkups } from '@/data/repositories/markupRepository';
import { listReports } from '@/data/repositories/reportRepository';

async function openFixture() {
  const rootDirectory = createTemporaryDirectory();
  cpSync(path.join(__dirname, '../../../test/fixtures/database-v1'), rootDirectory, {
    recursive: true,
  });
  const data = await createTestData(createNodeDataServices(rootDirectory));
  await upgradeTranscripts(data);
  const [storedCase] = await listCases(data.database);
  return { data, overview: await loadCaseOverview(data.database, storedCase.id) };
}

// Tables whose names start with `case_` are created with each case's search index.
const readSchema = ({ database }) =>
  database.getAll(
    "SELECT name, sql FROM sqlite_schema WHERE tbl_name NOT GLOB 'case_*' ORDER BY name",
  );

describe('a version 1 database', () => {
  test('migrates to the schema of a new one', async () => {
    const { data } = await openFixture();
    expect(await readSchema(data)).toEqual(await readSchema(await createTestData()));
  });

  test('keeps its records and files', async () => {
    const { data, overview } = await openFixture();
    const transcriptId = overview.transcripts[0].id;

    await expectIntegrity(data);
    expect(overview).toMatchObject({
      case: { name: 'Smith v. Acme' },
      transcripts: [{ deponent: 'J. Doe', volume: 2 }, { deponent: 'Nils Lindqvist' }],
      folders: { length: 2 },
      issueCodes: { length: 5 },
      exhibitCount: 3,
      reportCount: 1,
    });
    expect(await listMarkups(data.database, transcriptId)).toHaveLength(4);
    expect(await listDesignations(data.database, transcriptId)).toMatchObject([
      { range: parseRange('1:24-2:4'), note: 'PRIVATE note', flagged: true },
      { range: parseRange('2:5-2:8'), ruling: 'sustained' },
      { answeredIds: [expect.any(String)] },
      { range: parseRange('3:1') },
    ]);
  });

  test('labels its saved report as work product', async () => {
    const { data, overview } = await openFixture();
    expect(await listReports(data.database, overview.case.id)).toMatchObject([
      { hasWorkProduct: true, isLegendMissing: true },
    ]);
  });

  test('gets line tags for a search by speaker', async () => {
    const { data, overview } = await openFixture();
    const request = { query: 'written notice', isWholeWord: true, role: 'question' };
    const { hits } = await searchTranscripts(data, overview.transcripts, request);
    expect(hits).toMatchObject([{ range: parseRange('2:3') }]);
  });

  test('can be searched', async () => {
    const { data, overview } = await openFixture();
    const request = { query: 'ritten notice', isWholeWord: false, role: null };
    const { hits } = await searchTranscripts(data, overview.transcripts, request);
    expect(hits).toMatchObject([{ range: parseRange('2:3') }]);
  });
});
