import { getUserMessage } from '@/data/core/errors';
import { createCase } from '@/features/cases/caseActions';
import { addTranscript, buildPages } from '../helpers/fixtures';
import { createTemporaryDirectory, createTestData } from '../helpers/testData';
import { describeStoredData } from './describeStoredData';
import { expectIntegrity } from './expectIntegrity';
import { createInterceptedServices } from './interceptWrites';
import { loadActionContext, USER_ACTIONS } from './userActions';
import { writeInputFiles } from './writeInputFiles';

const DISK_FULL_MESSAGE = 'This device is out of storage space. Free some space and try again.';
const OPERATIONS_THAT_FREE_SPACE = ['rollback', 'deleteFile'];

test('a full disk at any write of any action gives a clear error and changes nothing', async () => {
  const inputDirectory = await writeInputFiles();
  let remainingWriteCount = Infinity;
  const data = await createTestData(
    createInterceptedServices(createTemporaryDirectory(), (operationName) => {
      if (OPERATIONS_THAT_FREE_SPACE.includes(operationName)) return;
      if (remainingWriteCount === 0) throw new Error('ENOSPC: no space left on device');
      remainingWriteCount -= 1;
    }),
  );
  for (const [actionName, runAction] of Object.entries(USER_ACTIONS)) {
    const dataBefore = await describeStoredData(data);
    // Each attempt allows one more write, until the action succeeds.
    let failureCount = 0;
    for (;;) {
      remainingWriteCount = failureCount;
      const [result] = await Promise.allSettled([
        runAction(await loadActionContext(data, inputDirectory)),
      ]);
      await expectIntegrity(data);
      if (result.status === 'fulfilled') break;
      expect([actionName, getUserMessage(result.reason)]).toEqual([actionName, DISK_FULL_MESSAGE]);
      expect(await describeStoredData(data)).toEqual(dataBefore);
      failureCount += 1;
    }
    expect(failureCount).toBeGreaterThan(0);
  }
});

describe('after SQLite reaches max_page_count during an import', () => {
  const pages = buildPages({ pageCount: 300 });
  let data, caseId, dataBefore, userMessage;
  const setMaxPageCount = (pageCount) =>
    data.database.write((sql) => sql.execute(`PRAGMA max_page_count = ${pageCount}`));

  beforeEach(async () => {
    data = await createTestData();
    caseId = (await createCase(data, 'Smith v. Acme')).id;
    dataBefore = await describeStoredData(data);
    await setMaxPageCount(100);
    userMessage = await addTranscript(data, caseId, { pages }).catch(getUserMessage);
  });

  test('the error is a full disk, and no data has changed', async () => {
    expect(userMessage).toBe(DISK_FULL_MESSAGE);
    expect(await describeStoredData(data)).toEqual(dataBefore);
  });

  test('the import succeeds with a higher limit', async () => {
    await setMaxPageCount(100_000);

    expect(await addTranscript(data, caseId, { pages })).toMatchObject({ pageCount: 300 });
    await expectIntegrity(data);
  });
});
