import { listReferencedFilePaths } from '@/data/repositories/storedFileRepository';

/** integrity_check covers the FTS5 indexes too. */
export async function expectIntegrity({ database, files }) {
  expect(await database.getAll('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(await database.getAll('PRAGMA foreign_key_check')).toEqual([]);
  const storedFilePaths = [
    ...(await files.fileSystem.listFileNames(files.getUri(''))),
    ...(await files.listMediaFilePaths()),
  ];
  expect(storedFilePaths.sort()).toEqual((await listReferencedFilePaths(database)).sort());
}
