import Sqlite from 'better-sqlite3';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createNodeDataServices, getDatabasePath } from '../../../dev/node/nodeDataServices';
import { createTemporaryDirectory, createTestData } from '../../../test/helpers/testData';
import { openDataContext } from '@/data/dataContext';

const insertCase = (transaction, id) =>
  transaction.run("INSERT INTO cases VALUES (?, 'Case', '', '', NULL)", [id]);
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

test('a silent write raises the revision and notifies nobody', async () => {
  const { database } = await createTestData();
  const listener = jest.fn();
  const initialRevision = database.revision;
  database.subscribe(listener);

  await database.write((transaction) => insertCase(transaction, 'first'), { isSilent: true });

  expect(database.revision).toBe(initialRevision + 1);
  expect(listener).not.toHaveBeenCalled();
});

test('a database from a newer version is refused and left byte for byte', async () => {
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
