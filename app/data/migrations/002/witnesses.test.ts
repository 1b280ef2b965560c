import Sqlite from 'better-sqlite3';
import { cpSync } from 'node:fs';
import path from 'node:path';
import { createNodeDataServices, getDatabasePath } from '../../../../dev/node/nodeDataServices';
import { createTemporaryDirectory, createTestData } from '../../../../test/helpers/testData';
import { listCases } from '@/data/repositories/caseRepository';
import { listReports } from '@/data/repositories/reportRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { upgradeTranscripts } from '@/features/transcripts/upgradeTranscripts';

/** Runs `statements` on the version 1 fixture, then migrates it. */
async function migrateFixture(statements) {
  const rootDirectory = createTemporaryDirectory();
  cpSync(path.join(__dirname, '../../../../test/fixtures/database-v1'), rootDirectory, {
    recursive: true,
  });
  const connection = new Sqlite(getDatabasePath(rootDirectory));
  connection.exec(statements);
  connection.close();
  const data = await createTestData(createNodeDataServices(rootDirectory));
  await upgradeTranscripts(data);
  const [{ id: caseId }] = await listCases(data.database);
  const [report] = await listReports(data.database, caseId);
  return { transcripts: await listTranscripts(data.database, caseId), report };
}

const setReportScope = (deponent) =>
  `UPDATE reports SET scope = json_object('kind', 'witness', 'deponent', '${deponent}');`;

test('spellings that differ in case and spacing become one witness with examinations', async () => {
  const { transcripts } = await migrateFixture(
    "UPDATE transcripts SET deponent = 'J.DOE' WHERE volume IS NULL",
  );
  const expected = {
    deponent: 'J. Doe',
    witnessId: transcripts[0].witnessId,
    examinations: { length: 1 },
  };
  expect(transcripts).toMatchObject([expected, expected]);
});

test('the scope of a saved report becomes the id of its witness', async () => {
  const { transcripts, report } = await migrateFixture(setReportScope('nils lindqvist'));
  expect(report.scope).toEqual({ kind: 'witness', witnessId: transcripts[1].witnessId });
});

test('a trial day is no witness, and a report on it gets a transcript scope', async () => {
  const { transcripts, report } = await migrateFixture(
    `${setReportScope('Day 1')}
     UPDATE transcripts SET deponent = 'Day 1', proceeding = 'trial' WHERE volume IS NULL`,
  );
  expect(transcripts[1].witnessId).toBeNull();
  expect(report.scope).toEqual({ kind: 'transcript', transcriptId: transcripts[1].id });
});
