import { once } from 'node:events';
import { buildDepositionText } from '../../../test/helpers/importFiles';
import { createTestData, listTemporaryFiles } from '../../../test/helpers/testData';
import { createTestStorageServices } from '../../../test/helpers/testStorageServices';
import { startCloudProvider } from '../../../test/storage/helpers/sourceHarnesses';
import { dropboxProvider } from '../../../test/storage/servers/dropboxProvider';
import { ImportQueue } from '@/features/file-import/ImportQueue';
import { t } from '@/i18n';
import { connectCloudAccount } from './connectionActions';
import { createRemoteSourceFiles } from './createRemoteSourceFiles';
import { listRemoteDirectory } from './remoteFiles';

const CONTENT = Buffer.from(buildDepositionText());

let data, context, cloud, queue, offerReconnect;

/** Serves `fileCount` transcripts from a loopback Dropbox. Returns a function that selects them. */
async function connectAccount(fileCount) {
  data = await createTestData();
  context = { data, storage: createTestStorageServices(data.files.fileSystem) };
  const files = Array.from({ length: fileCount }, (_, index) => [`${index}.txt`, CONTENT]);
  cloud = await startCloudProvider(dropboxProvider, Object.fromEntries(files));
  context.storage.cloudConnectors.dropbox = cloud.connector;
  const { id } = await connectCloudAccount(context, 'dropbox');
  const listing = await listRemoteDirectory(context, id, null);
  const entries = listing.map((entry) => ({ ...entry, directoryId: null }));
  queue = new ImportQueue(data, 'transcript');
  offerReconnect = jest.fn(async () => false);
  return () => createRemoteSourceFiles(context, id, entries, offerReconnect);
}

const reconnectAccount = async () => Boolean(await connectCloudAccount(context, 'dropbox'));
const getItems = () => queue.store.getState().items;
const getStatuses = () => getItems().map(({ status }) => status);

async function waitUntilIdle() {
  if (queue.store.getState().activity === null) return;
  await new Promise((resolve) => queue.store.subscribe(({ activity }) => activity ?? resolve()));
}

describe('with an expired sign-in', () => {
  let selectFiles;
  beforeEach(async () => {
    selectFiles = await connectAccount(7);
    cloud.account.revokeTokens();
  });

  test('the downloads share one offer to reconnect, and then finish', async () => {
    offerReconnect.mockImplementation(reconnectAccount);

    await queue.addFiles(selectFiles());

    expect(getStatuses()).toEqual(Array(7).fill('valid'));
    expect(offerReconnect).toHaveBeenCalledTimes(1);
  });

  test('one Cancel ends Retry All, also for files of several selections', async () => {
    await queue.addFiles(selectFiles());
    await queue.addFiles(selectFiles());
    offerReconnect.mockClear();

    await queue.retryItems();

    expect(getStatuses()).toEqual(Array(14).fill('failed'));
    expect(offerReconnect).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['Retry All', () => undefined],
    ['Retry on one file', () => getItems()[2].id],
  ])('one reconnection after %s downloads every file', async (_action, getItemId) => {
    await queue.addFiles(selectFiles());
    offerReconnect.mockClear().mockImplementation(reconnectAccount);

    await queue.retryItems(getItemId());
    await waitUntilIdle();

    expect(getStatuses()).toEqual(Array(7).fill('valid'));
    expect(offerReconnect).toHaveBeenCalledTimes(1);
  });

  test('a refusal that arrives after the reconnection does not ask again', async () => {
    const [firstFile, secondFile] = selectFiles();
    const batch = { reconnectOffers: new Map() };
    const { secretStore } = context.storage;
    const { getSecret } = secretStore;
    offerReconnect.mockImplementation(reconnectAccount);
    jest.spyOn(secretStore, 'getSecret').mockImplementationOnce(async (key) => {
      const expiredSecret = await getSecret(key);
      await connectCloudAccount(context, 'dropbox');
      await secondFile.getLocalFile({}, batch);
      return expiredSecret;
    });

    expect(await firstFile.getLocalFile({}, batch)).toMatchObject({ name: '0.txt' });
    expect(offerReconnect).not.toHaveBeenCalled();
  });
});

test('removing a file closes the connection of its download', async () => {
  const selectFiles = await connectAccount(1);
  const responseStarted = new Promise((resolve) =>
    cloud.queuedReplies.push((response) => response.write('1', () => resolve(response))),
  );
  const filesAdded = queue.addFiles(selectFiles());
  const connectionClosed = once(await responseStarted, 'close');

  await queue.removeItem(getItems()[0].id);
  await Promise.all([filesAdded, connectionClosed]);

  expect(queue.store.getState()).toEqual({ items: [], activity: null });
  expect(listTemporaryFiles(data)).toEqual([]);
});

describe('a download that differs from the listing', () => {
  const body = '<!doctype html><form>Sign in</form>';

  describe.each([
    ['webPageReceived', { headers: { 'Content-Type': 'text/html; charset=utf-8' }, body }],
    ['sizeMismatch', { body }],
    ['sizeMismatch', (response) => response.write(body.repeat(999), () => response.end())],
  ])('with %s (%#)', (reason, reply) => {
    beforeEach(async () => {
      const selectFiles = await connectAccount(1);
      cloud.queuedReplies.push(reply);
      await queue.addFiles(selectFiles());
    });

    test('fails', () => {
      const errorMessage = t(`storage.errors.${reason}`);
      expect(getItems()).toMatchObject([{ status: 'failed', errorMessage }]);
    });

    test('succeeds on Retry', async () => {
      await queue.retryItems();

      expect(getStatuses()).toEqual(['valid']);
    });
  });

  test('is accepted when a new listing shows that the file has changed', async () => {
    const selectFiles = await connectAccount(1);
    const content = Buffer.from(buildDepositionText({ pageCount: 4 }));
    cloud.account.nodes.at(-1).content = content;

    await queue.addFiles(selectFiles());

    expect(getItems()).toMatchObject([{ status: 'valid', file: { size: content.length } }]);
  });
});
