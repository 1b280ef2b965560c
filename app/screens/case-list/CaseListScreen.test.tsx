import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { addTranscript } from '../../../test/helpers/fixtures';
import {
  createDeviceWithCase,
  createTestDevice,
  enterText,
  openCase,
  pressControl,
  renderApp,
} from '../../../test/helpers/renderApp';
import { App } from '@/App';
import { listCases } from '@/data/repositories/caseRepository';
import { updateTranscript } from '@/data/repositories/transcriptRepository';

test('a case shows its transcript count and when it was last opened', async () => {
  const { services, data, caseId } = await createDeviceWithCase();
  await addTranscript(data, caseId);
  await openCase(services);
  await pressControl('Back');
  expect(await screen.findByText('Opened today')).toBeOnTheScreen();
  expect(screen.getByText('1 transcript')).toBeOnTheScreen();
});

test('a case shows the number that was typed for it', async () => {
  await renderApp((await createDeviceWithCase()).services);
  await pressControl('New Case');
  await enterText('Case name', 'Roe v. Apex');
  await enterText('Case number (optional)', 'No. 24-CV-5530');
  await pressControl('Create');
  expect(await screen.findByText('No. 24-CV-5530 · Not opened yet')).toBeOnTheScreen();
});

async function renderWithReadingPosition() {
  const { services, data, caseId } = await createDeviceWithCase();
  const { id } = await addTranscript(data, caseId);
  const changes = { lastPosition: { page: 1, line: 4 }, lastReadAt: '2026-05-01T10:00:00.000Z' };
  await data.database.write((transaction) => updateTranscript(transaction, id, changes));
  await renderApp(services);
}

test('Continue reading shows the exchange last read', async () => {
  await renderWithReadingPosition();
  expect(await screen.findByText(/What happened on day 1, hour 3/)).toBeOnTheScreen();
});

test('Continue reading opens the Reader at the stored position', async () => {
  await renderWithReadingPosition();
  await pressControl(/^Continue reading J\. Doe/);
  expect(await screen.findByTestId('reading-position')).toHaveTextContent(/^1:4/);
});

test('a case can be renamed', async () => {
  await renderApp((await createDeviceWithCase()).services);
  await pressControl('Actions for Smith v. Acme');
  await pressControl('Edit name and number');
  await enterText('Case name', 'Smith v. Apex');
  await pressControl('Save');
  expect(await screen.findByText('Smith v. Apex')).toBeOnTheScreen();
});

async function openDeletionDialog() {
  const { services, data } = await createDeviceWithCase();
  await renderApp(services);
  await pressControl('Actions for Smith v. Acme');
  await pressControl('Delete case');
  return data;
}

test('cancelling a deletion keeps the case', async () => {
  const data = await openDeletionDialog();
  await pressControl('Cancel');
  expect(await listCases(data.database)).toHaveLength(1);
});

test('confirming a deletion removes the case', async () => {
  await openDeletionDialog();
  await pressControl('Delete');
  expect(await screen.findByText('No cases yet')).toBeOnTheScreen();
});

test('a double tap on Create creates one case', async () => {
  const { services, data } = await createTestDevice();
  await renderApp(services);
  await pressControl('Create Case');
  await enterText('Case name', 'Smith v. Acme');
  const createButton = screen.getByRole('button', { name: 'Create' });
  await act(async () => [1, 2].forEach(() => fireEvent.press(createButton)));

  await screen.findByText('Smith v. Acme');
  expect(await listCases(data.database)).toHaveLength(1);
});

test('a double tap on the actions button opens one list', async () => {
  await renderApp((await createDeviceWithCase()).services);
  const actionsButton = await screen.findByRole('button', { name: 'Actions for Smith v. Acme' });
  await act(async () => [1, 2].forEach(() => fireEvent.press(actionsButton)));
  await pressControl('Close');
  expect(screen.queryByText('Edit name and number')).toBeNull();
});

test('on a full disk the dialog names the cause and keeps the typed name', async () => {
  const { services } = await createTestDevice();
  await renderApp(services);
  await pressControl('Create Case');
  await enterText('Case name', 'Smith v. Acme');
  services.isDiskFull = true;
  await pressControl('Create');

  expect(await screen.findByText(/out of storage space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Case name')).toHaveDisplayValue('Smith v. Acme');
});

test('after a failure at start-up, Retry opens the stored cases', async () => {
  const { services } = await createDeviceWithCase();
  jest
    .spyOn(services, 'openDatabaseConnection')
    .mockRejectedValueOnce(new Error('unable to open database file'));
  render(<App services={services} />);
  await screen.findByText('Pageline couldn’t start');

  await pressControl('Retry');
  expect(await screen.findByText('Smith v. Acme')).toBeOnTheScreen();
});

test('mounting the app again in the same runtime does not open the database again', async () => {
  const { services } = await createDeviceWithCase();
  const { unmount } = render(<App services={services} />);
  await screen.findByText('Smith v. Acme');
  unmount();
  const openConnection = jest.spyOn(services, 'openDatabaseConnection');

  render(<App services={services} />);

  await screen.findByText('Smith v. Acme');
  expect(openConnection).not.toHaveBeenCalled();
});
