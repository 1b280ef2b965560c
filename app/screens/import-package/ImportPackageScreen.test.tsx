import { act, fireEvent, screen } from '@testing-library/react-native';
import { addCompleteCase, exportPackageBytes } from '../../../test/helpers/casePackages';
import { listTemporaryFiles } from '../../../test/helpers/testData';
import {
  createTestDevice,
  enterText,
  pressControl,
  pressText,
  renderApp,
} from '../../../test/helpers/renderApp';
import { startCloudProvider } from '../../../test/storage/helpers/sourceHarnesses';
import { dropboxProvider } from '../../../test/storage/servers/dropboxProvider';
import { listCases } from '@/data/repositories/caseRepository';
import { connectCloudAccount } from '@/features/storage/connectionActions';

/** Picks a package of the case that the device already has. */
async function pickOwnPackage(getContent = (bytes) => bytes) {
  const { services, data } = await createTestDevice();
  const bytes = await exportPackageBytes(data, (await addCompleteCase(data)).caseId);
  await renderApp(services);
  services.queuePickedFiles({ name: 'Smith.zip', content: getContent(bytes) });
  await pressControl('Import Package');
  return { services, data, bytes };
}

const listCaseNames = async ({ database }) =>
  (await listCases(database)).map(({ name }) => name).sort();

test('shows the contents before the import', async () => {
  await pickOwnPackage();
  expect(await screen.findByText('Deposition of Nils Lindqvist')).toBeOnTheScreen();
  expect(screen.getByLabelText('Designations: 5')).toBeOnTheScreen();
});

test('Back adds no case and keeps no file', async () => {
  const { data } = await pickOwnPackage();
  await screen.findByText('Deposition of Nils Lindqvist');
  await pressControl('Back');
  expect(await listCaseNames(data)).toEqual(['Smith v. Acme']);
  expect(listTemporaryFiles(data)).toEqual([]);
});

test('a double tap adds one case, with a distinct name', async () => {
  const { data } = await pickOwnPackage();
  const button = await screen.findByRole('button', { name: 'Import Case' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await screen.findByText('Imported “Smith v. Acme (2)”');
  expect(await listCaseNames(data)).toEqual(['Smith v. Acme', 'Smith v. Acme (2)']);
});

test('a full disk keeps the typed name, and a retry succeeds', async () => {
  const { services, data } = await pickOwnPackage();
  await enterText(/^Or import it as a new case/, 'Expert copy');
  services.isDiskFull = true;
  await pressControl('Import Case');
  await screen.findByText(/out of storage space/);

  services.isDiskFull = false;
  await pressControl('Import Case');

  await screen.findByText('Imported “Expert copy”');
  expect(await listCaseNames(data)).toEqual(['Expert copy', 'Smith v. Acme']);
});

const truncateBytes = (bytes) => bytes.subarray(0, 900);

test('a refused file shows its cause', async () => {
  await pickOwnPackage(truncateBytes);
  expect(await screen.findByText(/The package is incomplete/)).toBeOnTheScreen();
});

test('another file can be chosen after a refusal', async () => {
  const { services, bytes } = await pickOwnPackage(truncateBytes);
  services.queuePickedFiles({ name: 'Smith (1).zip', content: bytes });
  await pressControl('Choose Another File');
  expect(await screen.findByLabelText('Transcripts: 2')).toBeOnTheScreen();
});

test('a package sent with "Open in Pageline" shows its contents', async () => {
  const { services, data } = await createTestDevice();
  const content = await exportPackageBytes(data, (await addCompleteCase(data)).caseId);
  await renderApp(services);
  await act(() => services.sendIncomingFile({ name: 'Smith.zip', content }));
  expect(await screen.findByLabelText('Transcripts: 2')).toBeOnTheScreen();
});

test('a package opened while another is importing stays open', async () => {
  const { services, bytes } = await pickOwnPackage();
  let resumeImport;
  const resumption = new Promise((resolve) => (resumeImport = resolve));
  const { openWriter } = services.fileSystem;
  jest
    .spyOn(services.fileSystem, 'openWriter')
    .mockImplementationOnce((uri) => resumption.then(() => openWriter(uri)));
  await pressControl('Import Case');
  await act(() => services.sendIncomingFile({ name: 'Second.zip', content: bytes }));
  await screen.findByText('Second.zip', { includeHiddenElements: true });
  resumeImport();
  await screen.findByText('Imported “Smith v. Acme (2)”');

  expect(await screen.findByText('Second.zip')).toBeOnTheScreen();
  expect(screen.queryByText('Smith.zip', { includeHiddenElements: true })).toBeNull();
});

test('a package imports from a connected account', async () => {
  const { services, data } = await createTestDevice();
  const bytes = await exportPackageBytes(data, (await addCompleteCase(data)).caseId);
  const { connector } = await startCloudProvider(dropboxProvider, { 'Smith.zip': bytes });
  services.storage.cloudConnectors.dropbox = connector;
  await connectCloudAccount({ data, storage: services.storage }, 'dropbox');
  await renderApp(services);

  await pressControl('Import Package');
  await pressControl(/^Dropbox/);
  await pressText('Smith.zip');
  await pressControl('Open');
  await pressControl('Import Case');

  await screen.findByText('Imported “Smith v. Acme (2)”');
  expect(await listCaseNames(data)).toEqual(['Smith v. Acme', 'Smith v. Acme (2)']);
});
