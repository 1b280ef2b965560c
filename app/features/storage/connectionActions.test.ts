import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createNodeDataServices } from '../../../dev/node/nodeDataServices';
import { FAKE_WEBDAV_PASSWORD } from '../../../dev/storage/fakeConnectors';
import { createTemporaryDirectory, createTestData } from '../../../test/helpers/testData';
import { createTestStorageServices } from '../../../test/helpers/testStorageServices';
import { startCloudProvider } from '../../../test/storage/helpers/sourceHarnesses';
import { dropboxProvider } from '../../../test/storage/servers/dropboxProvider';
import { googleDriveProvider } from '../../../test/storage/servers/googleDriveProvider';
import { oneDriveProvider } from '../../../test/storage/servers/oneDriveProvider';
import { listStorageConnections } from '@/data/repositories/storageConnectionRepository';
import {
  checkConnection,
  connectCloudAccount,
  connectWebDavServer,
  disconnectAccount,
  refreshConnectionStates,
} from './connectionActions';
import { downloadRemoteFile, listRemoteDirectory } from './remoteFiles';

const LOGIN = { url: 'https://firm.test/', username: 'zoe', password: FAKE_WEBDAV_PASSWORD };
const CONTENT = new TextEncoder().encode('Testimony');

let rootDirectory, data, storage, context;
beforeEach(async () => {
  rootDirectory = createTemporaryDirectory();
  data = await createTestData(createNodeDataServices(rootDirectory));
  storage = createTestStorageServices(data.files.fileSystem);
  context = { data, storage };
});

const listConnections = () => listStorageConnections(data.database);
const listStates = async () => (await listConnections()).map(({ state }) => state);

async function connectLoopbackCloud(providerName, provider) {
  const cloud = await startCloudProvider(provider);
  storage.cloudConnectors[providerName] = cloud.connector;
  return { ...cloud, connection: await connectCloudAccount(context, providerName) };
}

describe('connecting', () => {
  test('keeps the secret under credentialRef and out of every database file', async () => {
    const { credentialRef } = await connectWebDavServer(context, LOGIN);

    const dataDirectory = path.join(rootDirectory, 'data');
    const databaseText = readdirSync(dataDirectory)
      .filter((name) => name.includes('.db'))
      .map((name) => readFileSync(path.join(dataDirectory, name), 'latin1'))
      .join();
    expect([...storage.secrets.keys()]).toEqual([credentialRef]);
    expect(databaseText).toContain(credentialRef);
    expect(databaseText).not.toContain(storage.secrets.get(credentialRef));
  });

  test('adds one connection when the same sign-in runs twice', async () => {
    await Promise.all([connectWebDavServer(context, LOGIN), connectWebDavServer(context, LOGIN)]);

    const connections = await listConnections();
    expect(connections).toHaveLength(1);
    expect([...storage.secrets.keys()]).toEqual([connections[0].credentialRef]);
  });

  test('stores two accounts of one WebDAV server separately', async () => {
    await connectWebDavServer(context, LOGIN);
    await connectWebDavServer(context, { ...LOGIN, username: 'sam' });

    expect(await listConnections()).toMatchObject([{ displayName: 'zoe' }, { displayName: 'sam' }]);
  });

  test('merges a connection that is edited to equal another', async () => {
    await connectWebDavServer(context, LOGIN);
    const { id } = await connectWebDavServer(context, { ...LOGIN, username: 'sam' });

    await connectWebDavServer(context, LOGIN, { replacedConnectionId: id });

    expect(await listConnections()).toMatchObject([{ id, displayName: 'zoe' }]);
    expect(storage.secrets.size).toBe(1);
  });

  test('keeps the earlier sign-in when the secret store fails', async () => {
    const connection = await connectCloudAccount(context, 'dropbox');
    jest.spyOn(storage.secretStore, 'setSecret').mockRejectedValue(new Error('Keychain error'));

    await expect(connectCloudAccount(context, 'dropbox')).rejects.toThrow('Keychain error');

    expect(await listConnections()).toEqual([connection]);
    expect([...storage.secrets.keys()]).toEqual([connection.credentialRef]);
  });
});

describe('connection state', () => {
  test('becomes expired on a refusal', async () => {
    const { id } = await connectCloudAccount(context, 'dropbox');
    storage.fake.expireSignIns();

    await expect(listRemoteDirectory(context, id, null)).rejects.toThrow('authExpired');

    expect(await listStates()).toEqual(['expired']);
  });

  test('becomes connected, under the same id, after a new sign-in', async () => {
    const { id } = await connectCloudAccount(context, 'dropbox');
    storage.fake.expireSignIns();
    await refreshConnectionStates(context);

    await connectCloudAccount(context, 'dropbox');
    expect(await listRemoteDirectory(context, id, null)).toEqual([]);
    expect(await listStates()).toEqual(['connected']);
  });

  test('becomes expired when the secret is missing, as on a new device', async () => {
    await connectWebDavServer(context, LOGIN);
    storage.secrets.clear();

    await refreshConnectionStates(context);

    expect(await listStates()).toEqual(['expired']);
  });

  test('is error while the server is unreachable', async () => {
    await connectWebDavServer(context, LOGIN);
    storage.fake.setNode('', { faults: ['unreachable'] });

    await refreshConnectionStates(context);

    expect(await listStates()).toEqual(['error']);
  });

  test('becomes connected when the server is reachable again', async () => {
    await connectWebDavServer(context, LOGIN);
    storage.fake.setNode('', { faults: ['unreachable'] });
    await refreshConnectionStates(context);

    await refreshConnectionStates(context);

    expect(await listStates()).toEqual(['connected']);
  });

  test.each(['forbidden', 'rateLimited', 'timeout'])('stays connected on %s', async (reason) => {
    const { id } = await connectWebDavServer(context, LOGIN);
    storage.fake.setNode('Cases', { faults: [reason] });

    await expect(listRemoteDirectory(context, id, 'Cases')).rejects.toMatchObject({ reason });

    expect(await listStates()).toEqual(['connected']);
  });

  test('becomes error when a check fails, and the check throws the cause', async () => {
    const { queuedReplies, connection } = await connectLoopbackCloud('dropbox', dropboxProvider);
    queuedReplies.push({ status: 401, json: { error_summary: 'user_suspended/' } });

    await expect(checkConnection(context, connection)).rejects.toThrow('accountSuspended');

    expect(await listStates()).toEqual(['error']);
  });

  test('shares one token between separate requests', async () => {
    const { account, connection } = await connectLoopbackCloud('dropbox', dropboxProvider);

    await Promise.all([1, 2, 3].map(() => listRemoteDirectory(context, connection.id, null)));

    expect(account.refreshCount).toBe(1);
  });
});

describe('disconnecting', () => {
  test('deletes the row and the secret, and revokes the token', async () => {
    const { account, connection } = await connectLoopbackCloud('dropbox', dropboxProvider);

    expect(await disconnectAccount(context, connection.id)).toEqual({ hasRevocationFailed: false });

    expect(await listConnections()).toEqual([]);
    expect(storage.secrets.size).toBe(0);
    expect(account.refreshTokens.size).toBe(0);
  });

  test('from Google deletes the secret and sends no request', async () => {
    const { server, connection } = await connectLoopbackCloud('googleDrive', googleDriveProvider);
    server.requests.length = 0;

    await disconnectAccount(context, connection.id);

    expect(storage.secrets.size).toBe(0);
    expect(server.requests).toEqual([]);
  });

  test('deletes the secret even when the provider is down', async () => {
    const { queuedReplies, connection } = await connectLoopbackCloud('dropbox', dropboxProvider);
    queuedReplies.push({ status: 500 });

    expect(await disconnectAccount(context, connection.id)).toEqual({ hasRevocationFailed: true });

    expect(storage.secrets.size).toBe(0);
  });

  test('is not undone by a refresh that ends later', async () => {
    const { environment, connection } = await connectLoopbackCloud('oneDrive', oneDriveProvider);
    const { fetch } = environment;
    environment.fetch = async (url, init) => {
      await disconnectAccount(context, connection.id);
      return fetch(url, init);
    };

    await listRemoteDirectory(context, connection.id, null);

    expect(storage.secrets.size).toBe(0);
  });
});

describe('remote files', () => {
  test('are listed after directories, in natural order, without hidden files', async () => {
    const { id } = await connectWebDavServer(context, LOGIN);
    for (const name of ['Vol 10.txt', '._Vol 2.txt', 'vol 2.txt', 'Zeta/A.txt']) {
      storage.fake.setNode(name, { content: CONTENT });
    }

    const entries = await listRemoteDirectory(context, id, null);

    expect(entries.map(({ name }) => name)).toEqual(['Zeta', 'vol 2.txt', 'Vol 10.txt']);
  });

  test('download to a temporary file and keep their names', async () => {
    const { id } = await connectWebDavServer(context, LOGIN);
    const name = 'Exhibit #7 [50%].pdf';
    storage.fake.setNode(name, { content: CONTENT });
    const [entry] = await listRemoteDirectory(context, id, null);

    const file = await downloadRemoteFile(context, id, entry, {});

    expect(file).toMatchObject({ name, size: CONTENT.length });
    expect([...(await data.files.fileSystem.readBytes(file.uri))]).toEqual([...CONTENT]);
  });
});
