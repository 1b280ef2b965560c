import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FAKE_WEBDAV_PASSWORD } from '../../../dev/storage/fakeConnectors';
import {
  createTestDevice,
  enterText,
  pressControl,
  pressText,
  renderApp,
} from '../../../test/helpers/renderApp';
import { TEST_ACCOUNT_NAME } from '../../../test/helpers/testStorageServices';
import { startCloudProvider } from '../../../test/storage/helpers/sourceHarnesses';
import { dropboxProvider } from '../../../test/storage/servers/dropboxProvider';
import { CancellationError } from '@/data/core/errors';
import { listStorageConnections } from '@/data/repositories/storageConnectionRepository';
import { COLORS } from '@/design/tokens';
import { connectCloudAccount } from '@/features/storage/connectionActions';
import { t } from '@/i18n';

let services, data;
beforeEach(async () => {
  ({ services, data } = await createTestDevice());
});

async function openSettings() {
  await renderApp(services);
  await pressControl('Settings');
  await screen.findByText('Dropbox');
}

async function submitWebDavForm({ url = 'files.firm.test/dav', password = FAKE_WEBDAV_PASSWORD }) {
  await enterText('Server address', url);
  await enterText('Username', 'zoe');
  await enterText('Password', password);
  await pressControl('Connect');
}

test('shows the app version', async () => {
  await openSettings();
  expect(screen.getByText(services.appVersion)).toBeOnTheScreen();
});

describe('preferences', () => {
  test('take effect at once', async () => {
    await openSettings();

    await pressControl('Dark', 'radio');
    await pressControl('Text size: increase');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: COLORS.dark.text,
    });
    expect(screen.getByText(/read this clearly/, { hidden: true })).toHaveStyle({ fontSize: 16 });
  });

  test('persist across launches', async () => {
    await openSettings();
    await pressControl('Dark', 'radio');
    await pressControl('Spreadsheet', 'radio');
    await pressControl('Text size: decrease');
    await act(async () => fireEvent(screen.getByLabelText('Hands-free speed'), 'valueChange', 7));

    screen.unmount();
    await openSettings();

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Spreadsheet' })).toBeChecked();
    expect(screen.getByText('14 pt')).toBeOnTheScreen();
    expect(screen.getByText('7 lines a second')).toBeOnTheScreen();
  });

  test('show an error when they cannot be stored', async () => {
    await openSettings();
    services.keyValueStore.setItem = () => Promise.reject(new Error('disk is full'));

    await pressControl('TXT', 'radio');

    expect(await screen.findByText(t('common.errors.diskFull'))).toBeOnTheScreen();
  });
});

describe('cloud accounts', () => {
  test('connect, which stores one secret', async () => {
    await openSettings();

    await pressText('Dropbox');

    await screen.findByText(TEST_ACCOUNT_NAME);
    expect(services.storage.secrets.size).toBe(1);
  });

  test('disconnect, which deletes the secret', async () => {
    await connectCloudAccount({ data, storage: services.storage }, 'dropbox');
    await openSettings();

    await pressControl('Actions for Dropbox');
    await pressControl('Disconnect');
    await pressControl('Disconnect');

    await screen.findByText('Disconnected Dropbox');
    expect(await listStorageConnections(data.database)).toEqual([]);
    expect(services.storage.secrets.size).toBe(0);
  });

  test('stay unconnected, with no error, when the sign-in page is closed', async () => {
    services.storage.cloudConnectors.dropbox.signIn = () => Promise.reject(new CancellationError());
    await openSettings();

    await pressText('Dropbox');

    expect(await screen.findAllByText('Not connected')).toHaveLength(2);
    expect(screen.queryByText(t('common.errors.unexpected'))).toBeNull();
  });

  test('are checked again by a tap on "Unavailable right now"', async () => {
    const { queuedReplies, connector } = await startCloudProvider(dropboxProvider);
    services.storage.cloudConnectors.dropbox = connector;
    await connectCloudAccount({ data, storage: services.storage }, 'dropbox');
    queuedReplies.push({ status: 500 });
    await openSettings();

    await pressText('Unavailable right now');

    await screen.findByText('Connected to Dropbox');
    await waitFor(() => expect(screen.queryByText('Unavailable right now')).toBeNull());
  });

  test('say where to withdraw access when Disconnect cannot', async () => {
    const { cloudConnectors } = services.storage;
    cloudConnectors.googleDrive = cloudConnectors.oneDrive;
    await connectCloudAccount({ data, storage: services.storage }, 'googleDrive');
    await openSettings();

    await pressControl('Actions for Google Drive');
    await pressControl('Disconnect');

    expect(await screen.findByText(/myaccount\.google\.com/)).toBeOnTheScreen();
  });

  test('show an expired sign-in and reconnect', async () => {
    await connectCloudAccount({ data, storage: services.storage }, 'oneDrive');
    services.storage.fake.expireSignIns();
    await openSettings();

    await pressText('Reconnect');

    await screen.findByText('Connected to OneDrive');
    await waitFor(() => expect(screen.queryByText(/Sign-in expired/)).toBeNull());
  });
});

describe('WebDAV form', () => {
  beforeEach(async () => {
    await openSettings();
    await pressText('WebDAV server');
  });

  test('refuses an HTTP address before anything is sent', async () => {
    const signIn = jest.spyOn(services.storage.webDavConnector, 'signIn');

    await submitWebDavForm({ url: 'http://files.firm.test' });

    expect(screen.getByText(t('storage.webDavForm.errors.urlNotHttps'))).toBeOnTheScreen();
    expect(signIn).not.toHaveBeenCalled();
  });

  test.each([
    ['wrongPassword', { password: 'other' }],
    ['notWebDav', { url: 'website.test' }],
    ['untrustedCertificate', { url: 'certificate.test' }],
    ['digestOnly', { url: 'digest.test' }],
  ])('shows the message for %s', async (reason, fields) => {
    await submitWebDavForm(fields);

    expect(await screen.findByText(t(`storage.errors.${reason}`))).toBeOnTheScreen();
  });

  test('keeps the login after a failure, and connects to a corrected address', async () => {
    await submitWebDavForm({ url: 'digest.test' });
    await screen.findByText(t('storage.errors.digestOnly'));

    await enterText('Server address', ' files.firm.test/dav ');
    await pressControl('Connect');

    await screen.findByText('Connected to files.firm.test');
    expect(await listStorageConnections(data.database)).toMatchObject([
      { baseUrl: 'https://files.firm.test/dav/', displayName: 'zoe' },
    ]);
  });

  test('keeps the text and no secret when the disk is full', async () => {
    services.isDiskFull = true;

    await submitWebDavForm({});

    await screen.findByText(t('common.errors.diskFull'));
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(FAKE_WEBDAV_PASSWORD);
    expect(services.storage.secrets.size).toBe(0);
  });

  test('aborts the sign-in request when it is closed', async () => {
    const signIn = jest.spyOn(services.storage.webDavConnector, 'signIn');
    signIn.mockReturnValue(new Promise(() => {}));
    await submitWebDavForm({});

    await pressControl('Close');

    const [, signal] = signIn.mock.calls[0];
    expect(signal.aborted).toBe(true);
  });
});
