import { createTestData } from '../../../test/helpers/testData';
import { RANGE_TABLES } from './rangeTables';

test('RANGE_TABLES lists every table with range columns', async () => {
  const { database } = await createTestData();

  const rows = await database.getAll(
    `SELECT tables.name FROM sqlite_schema tables, pragma_table_info(tables.name) columns
     WHERE tables.type = 'table' AND columns.name = 'start_page'`,
  );

  expect(rows.map(({ name }) => name).sort()).toEqual([...RANGE_TABLES].sort());
});

test.each(RANGE_TABLES.filter((table) => table !== 'outline_citations'))(
  'the rows of %s are deleted with their transcript',
  async (table) => {
    const { database } = await createTestData();

    expect(await database.getAll(`PRAGMA foreign_key_list(${table})`)).toContainEqual(
      expect.objectContaining({
        from: 'transcript_id',
        table: 'transcripts',
        on_delete: 'CASCADE',
      }),
    );
  },
);
