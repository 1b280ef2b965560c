import { act, screen, waitFor } from '@testing-library/react-native';
import { FAKE_WEBDAV_PASSWORD } from '../../../dev/storage/fakeConnectors';
import { mockHardwareBack } from '../../../test/helpers/hardwareBack';
import { buildDepositionText, PDF_CONTENT } from '../../../test/helpers/importFiles';
import {
  createDeviceWithCase,
  enterText,
  openCase,
  pressControl,
  pressText,
} from '../../../test/helpers/renderApp';
import { listExhibits } from '@/data/repositories/exhibitRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { connectWebDavServer } from '@/features/storage/connectionActions';
import { t } from '@/i18n';

let services, data, caseId, fake;
beforeEach(async () => {
  ({ services, data, caseId } = await createDeviceWithCase());
  fake = services.storage.fake;
  addDeposition('Cases/Smith/Doe.txt', 'JORDAN DOE');
  addDeposition('Cases/Roe.txt', 'SAM ROE');
});
afterEach(() => jest.restoreAllMocks());

function addDeposition(path, deponent, faults = []) {
  const content = new TextEncoder().encode(buildDepositionText({ deponent }));
  fake.setNode(path, { content, faults });
}

async function openSource(title = 'Dropbox') {
  await openCase(services);
  await pressControl('Import Transcript');
  await pressText(title);
}

async function expectImportedFiles(expectedNames) {
  await waitFor(async () => {
    const transcripts = await listTranscripts(data.database, caseId);
    expect(transcripts.map(({ sourceFileName }) => sourceFileName).sort()).toEqual(expectedNames);
  });
}

test('imports files that are selected in several directories', async () => {
  await openSource();
  await pressControl('Cases, folder');
  await pressControl('Smith, folder');
  await pressText('Doe.txt');
  await pressControl('Go to Cases');
  await pressText('Roe.txt');

  await pressControl('Add 2 Files');
  await pressControl('Import 2 Transcripts');

  await expectImportedFiles(['Doe.txt', 'Roe.txt']);
});

describe('a remote PDF', () => {
  beforeEach(() =>
    fake.setNode('Exhibit 7.pdf', { content: new TextEncoder().encode(PDF_CONTENT) }),
  );

  test('is rejected as a transcript', async () => {
    await openSource();
    await pressText('Exhibit 7.pdf');
    await pressControl('Add 1 File');

    expect(await screen.findAllByText(/Not a court-reporter transcript/)).not.toEqual([]);
  });

  test('is imported as an exhibit', async () => {
    await openCase(services);
    await pressControl('More actions');
    await pressControl('Import Exhibit');
    await pressText('Dropbox');
    await pressText('Exhibit 7.pdf');
    await pressControl('Add 1 File');
    await pressControl('Import Exhibit');

    await waitFor(async () => expect(await listExhibits(data.database, caseId)).toHaveLength(1));
  });
});

test('opens the system picker for a provider that cannot sign in', async () => {
  services.queuePickedFiles({ name: 'Picked.txt', content: buildDepositionText() });

  await openSource('Google Drive');
  await pressControl('Import Transcript');

  await expectImportedFiles(['Picked.txt']);
});

test('retries a download that timed out', async () => {
  addDeposition('Slow.txt', 'JORDAN DOE', ['timeout']);
  await openSource();
  await pressText('Slow.txt');
  await pressControl('Add 1 File');
  await screen.findAllByText(t('storage.errors.timeout'));

  await pressControl(/^Retry/);
  await pressControl('Import Transcript');

  await expectImportedFiles(['Slow.txt']);
});

test('resumes in the same directory, with its selection, after Reconnect', async () => {
  const login = { url: 'https://firm.test/', username: 'zoe', password: FAKE_WEBDAV_PASSWORD };
  await connectWebDavServer({ data, storage: services.storage }, login);
  await openSource('firm.test');
  await pressControl('Cases, folder');
  await pressText('Roe.txt');
  fake.expireSignIns();
  await pressControl('Smith, folder');

  await pressControl('Reconnect');
  await enterText('Password', FAKE_WEBDAV_PASSWORD);
  await pressControl('Connect');

  expect(await screen.findByRole('checkbox', { name: /Doe\.txt/ })).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Add 1 File' })).toBeEnabled();
});

test('resumes the downloads after Reconnect', async () => {
  addDeposition('Cases/Poe.txt', 'ALEX POE');
  await openSource();
  await pressControl('Cases, folder');
  await pressControl('Select All');
  fake.expireSignIns();
  await pressControl('Add 2 Files');

  await pressControl('Reconnect');
  await pressControl('Import 2 Transcripts');

  await expectImportedFiles(['Poe.txt', 'Roe.txt']);
});

describe('a directory that failed to load', () => {
  beforeEach(async () => {
    fake.setNode('Cases', { faults: ['unreachable'] });
    await openSource();
    await pressControl('Cases, folder');
    await screen.findByText(t('storage.errors.unreachable'));
    act(() => services.storage.setOnline(false));
  });

  test('shows the offline state without a network', () => {
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  test('loads when the network returns', async () => {
    act(() => services.storage.setOnline(true));

    expect(await screen.findByText('Roe.txt')).toBeOnTheScreen();
  });
});

describe('the Android back button', () => {
  let pressBack;
  beforeEach(async () => {
    pressBack = mockHardwareBack();
    await openSource();
    await pressControl('Cases, folder');
    await pressBack();
  });

  test('opens the parent directory', async () => {
    expect(await screen.findByRole('button', { name: 'Cases, folder' })).toBeOnTheScreen();
  });

  test('closes the browser at the root', async () => {
    await pressBack();

    expect(screen.queryByText('All files')).toBeNull();
  });
});
