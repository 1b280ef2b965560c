import { snakeCase } from 'es-toolkit';
import { createTestData } from '../../../test/helpers/testData';
import { RANGE_TABLES } from '@/data/repositories/rangeTables';
import { formatFieldName } from './describeMerge';
import { RECORD_TYPES } from './recordTypes';

/** Tables that hold no work of the user's, or that another table's declaration covers. */
const UNMERGED_TABLES = [
  'case_origins',
  'cases',
  'counter_links',
  'outdated_citations',
  'pending_erasures',
  'record_versions',
  'replaced_pages',
  'replaced_versions',
  'reports',
  'revisions',
  'search_histories',
  'transcript_pages',
];

test('every table that belongs to a case has a declaration', async () => {
  const { database } = await createTestData();

  const tables = await database.getAll(
    `SELECT DISTINCT tables.name FROM pragma_table_list tables, pragma_foreign_key_list(tables.name)
     WHERE tables.schema = 'main'`,
  );

  const knownTables = [...UNMERGED_TABLES, ...RECORD_TYPES.map(({ table }) => table)];
  expect(tables.map(({ name }) => name).filter((name) => !knownTables.includes(name))).toEqual([]);
});

test('every table of ranges merges its range', () => {
  const types = RECORD_TYPES.filter(({ fields }) => fields.range && fields.range !== 'fixed');

  expect(types.map(({ table }) => table).sort()).toEqual([...RANGE_TABLES].sort());
});

test.each(RECORD_TYPES.filter(({ write }) => !write))(
  '$list has a field for each column',
  async ({ table, fields }) => {
    const { database } = await createTestData();

    const columns = await database.getAll('SELECT name FROM pragma_table_info(?)', [table]);

    const expectedNames = Object.keys(fields)
      .filter((field) => field !== 'fileSize')
      .flatMap((field) =>
        field === 'range' ? ['start_page', 'start_line', 'end_page', 'end_line'] : snakeCase(field),
      );
    expect(columns.map(({ name }) => name).sort()).toEqual(expectedNames.sort());
  },
);

test('each list comes after the lists that it refers to', () => {
  const lists = RECORD_TYPES.map(({ list }) => list);

  const forwardReferences = RECORD_TYPES.flatMap(({ references }, index) =>
    references.filter(([, target]) => lists.indexOf(target) > index),
  );

  expect(forwardReferences).toEqual([]);
});

test('the preview has a name for each field', () => {
  const fields = RECORD_TYPES.flatMap(({ mergedFields }) => mergedFields.map(([field]) => field));

  expect(fields.filter((field) => formatFieldName(field) === '')).toEqual([]);
});
