import Sqlite from 'better-sqlite3';
import { cpSync } from 'node:fs';
import path from 'node:path';
import { createNodeDataServices, getDatabasePath } from '../../../../dev/node/nodeDataServices';
import { expectIntegrity } from '../../../../test/faults/expectIntegrity';
import { createTemporaryDirectory, createTestData } from '../../../../test/helpers/testData';
import {
  listCounterDesignations,
  listDesignationsOfCode,
} from '@/data/repositories/designationRepository';

test('identical version 1 designations are combined, with their counters', async () => {
  const rootDirectory = createTemporaryDirectory();
  cpSync(path.join(__dirname, '../../../../test/fixtures/database-v1'), rootDirectory, {
    recursive: true,
  });
  const connection = new Sqlite(getDatabasePath(rootDirectory));
  const original = connection
    .prepare("SELECT * FROM designations WHERE ruling = 'sustained'")
    .get();
  connection.exec(`
    INSERT INTO designations SELECT 'copy', transcript_id, issue_code_id, 'Second note', 0, '["403"]',
      NULL, 'overruled', NULL, created_at, start_page, start_line, end_page, end_line
    FROM designations WHERE ruling = 'sustained';
    UPDATE designations SET counter_to_id = 'copy' WHERE counter_to_id IS NOT NULL`);
  connection.close();

  const data = await createTestData(createNodeDataServices(rootDirectory));

  await expectIntegrity(data);
  expect(await listDesignationsOfCode(data.database, original.issue_code_id)).toMatchObject([
    {
      id: original.id,
      note: expect.stringMatching(/Second note\n\n.*was Overruled/),
      flagged: true,
      objections: [...JSON.parse(original.objections), '403'],
      response: original.response,
      ruling: 'sustained',
    },
  ]);
  expect(await listCounterDesignations(data.database, [original.id])).toHaveLength(1);
});
