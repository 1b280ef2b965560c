import { screen } from '@testing-library/react-native';
import { addDesignation } from '../../../test/helpers/fixtures';
import {
  createTestDevice,
  openCase,
  pressControl,
  pressText,
} from '../../../test/helpers/renderApp';
import { addTrialCase } from '../../../test/helpers/trialFixtures';
import { formatCitation } from '@/data/ranges/lineRange';
import { listDesignationsOfCode } from '@/data/repositories/designationRepository';

async function openSet(rulingByCitation) {
  const { services, data } = await createTestDevice();
  const { doe, plaintiffSet } = await addTrialCase(data);
  for (const [citation, ruling] of Object.entries(rulingByCitation)) {
    await addDesignation(data, doe.id, plaintiffSet.id, citation, { ruling });
  }
  await openCase(services);
  await pressControl(/^Issue Codes/);
  await pressControl('Actions for Their list');
  await pressText('Review and export this set');
  return async () =>
    (await listDesignationsOfCode(data.database, plaintiffSet.id)).map(({ range }) =>
      formatCitation(range),
    );
}

test('Cancel keeps the range of a designation that has a ruling', async () => {
  const listCitations = await openSet({ '1:1-1:3': 'overruled' });
  await pressControl('Extend to 1:1–1:4');
  await screen.findByText(/^The ruling on 1:1–1:3 is Overruled/);
  await pressControl('Cancel');
  expect(await listCitations()).toEqual(['1:1–1:3']);
});

test('a designation that has a ruling is extended after confirmation', async () => {
  const listCitations = await openSet({ '1:1-1:3': 'overruled' });
  await pressControl('Extend to 1:1–1:4');
  await pressControl('Extend');
  await screen.findByText('Extended to 1:1–1:4');
  expect(await listCitations()).toEqual(['1:1–1:4']);
});

test('Extend all can skip the designations that have a ruling', async () => {
  const listCitations = await openSet({ '1:1-1:3': 'sustained', '1:7': null });
  await pressControl(/^Incomplete \(2\)/, 'radio');
  await pressControl(/^Extend all/);
  await pressControl('Extend only the other one');
  await screen.findByText(/^Extended/);
  expect(await listCitations()).toEqual(['1:1–1:3', '1:7–1:8']);
});
