import { createTemporaryDirectory, createTestData } from '../../../test/helpers/testData';
import { createCase } from '@/features/cases/caseActions';
import { createDeviceDataServices } from './deviceDataServices';

let mockRootDirectory;

jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
// expo-sqlite's own JavaScript runs, on a fake of its native module.
jest.mock('expo', () => ({
  requireNativeModule: () =>
    jest
      .requireActual('../../../test/helpers/expoSqliteModule')
      .createExpoSqliteModule(() => mockRootDirectory),
}));

const CASE_NAMES_QUERY = 'SELECT name FROM cases ORDER BY name';

function openDeviceData() {
  mockRootDirectory = createTemporaryDirectory();
  return createTestData(createDeviceDataServices('Pageline'));
}

test('a read sees a committed write while an older read is still open', async () => {
  const data = await openDeviceData();
  await createCase(data, 'First');

  const olderRead = data.database.getAll(CASE_NAMES_QUERY);
  await data.database.write((transaction) =>
    transaction.execute("UPDATE cases SET name = 'Renamed'"),
  );
  const newerRead = data.database.getAll(CASE_NAMES_QUERY);

  expect(await olderRead).toEqual([{ name: 'First' }]);
  expect(await newerRead).toEqual([{ name: 'Renamed' }]);
});

test('a failed statement does not block the next one', async () => {
  const { database } = await openDeviceData();

  const results = await Promise.allSettled([
    database.getAll('SELECT * FROM absent'),
    database.getAll(CASE_NAMES_QUERY),
  ]);

  expect(results).toMatchObject([{ reason: { message: 'no such table: absent' } }, { value: [] }]);
});
