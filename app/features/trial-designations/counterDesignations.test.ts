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

test('links a new counter to its designation, and deletes it on undo', async () => {
  const { designation, addCounter, listLinks } = await setUpCase();
  const undo = await addCounter();
  expect(await listLinks()).toEqual([[designation.id]]);
  await undo();
  expect(await listLinks()).toEqual([]);
});

test('links a counter that the set already has, and only unlinks it on undo', async () => {
  const { designation, addCounter, addUnlinkedCounter, listLinks } = await setUpCase();
  await addUnlinkedCounter();
  const undo = await addCounter();
  expect(await listLinks()).toEqual([[designation.id]]);
  await undo();
  expect(await listLinks()).toEqual([[]]);
});

test('refuses a range that already answers this designation', async () => {
  const { addCounter } = await setUpCase();
  await addCounter();
  await expect(addCounter()).rejects.toMatchObject({
    userMessage: '5:5–5:8 is already a counter-designation in this set.',
  });
});
