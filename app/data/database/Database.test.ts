import Sqlite from 'better-sqlite3';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createNodeDataServices, getDatabasePath } from '../../../dev/node/nodeDataServices';
import { addDesignation, addIssueCode, addTranscript } from '../../../test/helpers/fixtures';
import { createTemporaryDirectory, createTestData } from '../../../test/helpers/testData';
import { openDataContext } from '@/data/dataContext';
import { createCase, deleteCase } from '@/features/cases/caseActions';

const insertCase = (transaction, id) =>
  transaction.run(
    "INSERT INTO cases (id, name, created_at, updated_at) VALUES (?, 'Case', '', '')",
    [id],
  );
const listCaseIds = async (sql) =>
  (await sql.getAll('SELECT id FROM cases ORDER BY id')).map((row) => row.id);

test('a failed write rolls back without affecting a concurrent one', async () => {
  const { database } = await createTestData();

  const results = await Promise.allSettled([
    database.write(async (transaction) => {
      await insertCase(transaction, 'first');
      throw new Error('Injected failure');
    }),
    database.write((transaction) => insertCase(transaction, 'second')),
  ]);

  expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
  expect(await listCaseIds(database)).toEqual(['second']);
});

test('a read does not see an open transaction', async () => {
  const { database } = await createTestData();
  const visibleIds = await database.write(async (transaction) => {
    await insertCase(transaction, 'uncommitted');
    return listCaseIds(database);
  });
  expect(visibleIds).toEqual([]);
});

describe('subscribers', () => {
  async function observeCase() {
    const data = await createTestData();
    const { id: caseId } = await createCase(data, 'Smith v. Acme');
    const transcript = await addTranscript(data, caseId);
    const issueCode = await addIssueCode(data, caseId);
    const listener = jest.fn();
    data.database.subscribe(listener);
    const getChangedTables = () => [...listener.mock.lastCall[0]].sort();
    return { data, caseId, transcript, issueCode, listener, getChangedTables };
  }

  test('receive the tables that a trigger changed', async () => {
    const { data, transcript, issueCode, getChangedTables } = await observeCase();
    await addDesignation(data, transcript.id, issueCode.id, '1:1');
    expect(getChangedTables()).toEqual(expect.arrayContaining(['designations', 'issue_codes']));
  });

  test('receive the tables that a cascade changed', async () => {
    const { data, getChangedTables } = await observeCase();
    await data.database.write((transaction) => transaction.run('DELETE FROM cases'));
    expect(getChangedTables()).toEqual(expect.arrayContaining(['transcript_pages', 'issue_codes']));
  });

  test('receive no table of an earlier or a failed write', async () => {
    const { data, caseId, getChangedTables } = await observeCase();
    await addIssueCode(data, caseId, { name: 'Notice' });
    const failedWrite = data.database.write(async (transaction) => {
      await transaction.run('DELETE FROM transcripts');
      throw new Error('Injected failure');
    });
    await failedWrite.catch(() => undefined);
    await data.database.write((transaction) => insertCase(transaction, 'first'));
    expect(getChangedTables()).toEqual(['cases']);
  });

  test('receive changes after the erasure of a deleted case', async () => {
    const { data, caseId, getChangedTables } = await observeCase();
    await deleteCase(data, caseId);
    await data.database.write((transaction) => insertCase(transaction, 'first'));
    expect(getChangedTables()).toEqual(['cases']);
  });
});

test('a database from a newer version is refused and not modified', async () => {
  const rootDirectory = createTemporaryDirectory();
  const databasePath = getDatabasePath(rootDirectory);
  mkdirSync(path.dirname(databasePath));
  new Sqlite(databasePath).exec('CREATE TABLE future (value); PRAGMA user_version = 999').close();
  const expectedBytes = readFileSync(databasePath);

  await expect(openDataContext(createNodeDataServices(rootDirectory))).rejects.toMatchObject({
    userMessage: expect.stringContaining('newer version of Pageline'),
  });
  expect(readFileSync(databasePath).equals(expectedBytes)).toBe(true);
});
