import { addDesignation, parseRange } from '../../../test/helpers/fixtures';
import { createTestData } from '../../../test/helpers/testData';
import { addTrialCase } from '../../../test/helpers/trialFixtures';
import { listDesignationsOfCode } from '@/data/repositories/designationRepository';
import { createCounterDesignation } from './counterDesignations';

async function setUpCase() {
  const data = await createTestData();
  const { doe, plaintiffSet, counterSet } = await addTrialCase(data);
  const designation = await addDesignation(data, doe.id, plaintiffSet.id, '5:1-5:4');
  return {
    designation,
    addCounter: () =>
      createCounterDesignation(data, designation, counterSet.id, parseRange('5:5-5:8')),
    addUnlinkedCounter: () => addDesignation(data, doe.id, counterSet.id, '5:5-5:8'),
    listLinks: async () =>
      (await listDesignationsOfCode(data.database, counterSet.id)).map((item) => item.answeredIds),
  };
}

describe.each([
  ['a new counter', false, []],
  ['a counter that the set already has', true, [[]]],
])('%s', (_, isStored, expectedLinksAfterUndo) => {
  async function linkCounter() {
    const testCase = await setUpCase();
    if (isStored) await testCase.addUnlinkedCounter();
    return { ...testCase, undo: await testCase.addCounter() };
  }

  test('is linked to its designation', async () => {
    const { designation, listLinks } = await linkCounter();
    expect(await listLinks()).toEqual([[designation.id]]);
  });

  test('returns to its previous state on undo', async () => {
    const { undo, listLinks } = await linkCounter();
    await undo();
    expect(await listLinks()).toEqual(expectedLinksAfterUndo);
  });
});

test('refuses a range that already answers this designation', async () => {
  const { addCounter } = await setUpCase();
  await addCounter();
  await expect(addCounter()).rejects.toMatchObject({
    userMessage: '5:5–5:8 is already a counter-designation in this set.',
  });
});
