import { screen, waitFor } from '@testing-library/react-native';
import { createCopy, exportCopy, loadCopy } from '../../../test/helpers/caseCopies';
import { addCompleteCase } from '../../../test/helpers/casePackages';
import { addMarkup } from '../../../test/helpers/fixtures';
import {
  createTestDevice,
  pressControl,
  pressText,
  renderApp,
} from '../../../test/helpers/renderApp';
import { editDesignation } from '@/features/annotations/designationActions';

let services;
let lawyer;
let expert;

const findDesignationWithNote = async (copy) =>
  (await loadCopy(copy)).designations.find(({ range }) => range.start.line === 24);

beforeEach(async () => {
  const device = await createTestDevice();
  services = device.services;
  lawyer = {
    data: device.data,
    caseId: (await addCompleteCase(device.data)).caseId,
    author: 'Mara Reyes',
  };
  expert = await createCopy(lawyer, 'Ada Okafor', { audience: 'expert' });
  const { id, transcriptId } = await findDesignationWithNote(expert);
  await editDesignation(expert.data, id, { note: 'The seals failed.' });
  await addMarkup(expert.data, transcriptId, 'note', '3:3', 'Ask about unit six.');
});

async function openExpertFile(type, deviceServices = services) {
  deviceServices.queuePickedFiles({
    name: 'review.zip',
    content: await exportCopy(expert, { type }),
  });
  await renderApp(deviceServices);
  await pressControl(/^Import (Package|a case package)$/);
}

test('the preview lists what is new and who wrote it', async () => {
  await openExpertFile('reviewFile');

  await pressText('New designations and markup');

  expect(await screen.findByText('Ask about unit six.')).toBeOnTheScreen();
  expect(screen.getByText('Ada Okafor')).toBeOnTheScreen();
});

test('the choice on a conflict is what Merge stores', async () => {
  await openExpertFile('reviewFile');

  await pressControl('Theirs', 'radio');
  await pressControl('Merge 2 Changes');

  await screen.findByText('Merged 2 changes');
  expect(await findDesignationWithNote(lawyer)).toMatchObject({ note: 'The seals failed.' });
});

test('Undo reverts a merge', async () => {
  const before = await loadCopy(lawyer);
  await openExpertFile('reviewFile');
  await pressControl('Merge 2 Changes');

  await pressControl('Undo');

  await waitFor(async () => expect(await loadCopy(lawyer)).toEqual(before));
});

test('the case’s menu offers Undo after the toast is gone', async () => {
  const before = await loadCopy(lawyer);
  await openExpertFile('reviewFile');
  await pressControl('Merge 2 Changes');
  await pressControl('Dismiss');

  await pressControl('More actions');
  await pressText('Undo last merge');

  await screen.findByText('The merge was undone');
  expect(await loadCopy(lawyer)).toEqual(before);
});

test('a package of a stored case can be merged or imported', async () => {
  await openExpertFile('casePackage');

  await screen.findByRole('button', { name: 'Import Case' });
  await pressText('Merge into Smith v. Acme');

  expect(await screen.findByText('From Ada Okafor')).toBeOnTheScreen();
});

test('a review of a case that is not stored is refused', async () => {
  await openExpertFile('reviewFile', (await createTestDevice()).services);

  expect(await screen.findByText(/that case is not on this device/)).toBeOnTheScreen();
});
