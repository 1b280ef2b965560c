import { rmSync } from 'node:fs';
import path from 'node:path';
import { runInThisContext } from 'node:vm';
import { createCloudConnector } from '@/features/storage/cloud/createCloudConnector';
import { IDLE_TIMEOUT_MS } from '@/features/storage/http/sendRequest';
import { createWebDavConnector } from '@/features/storage/webdav/createWebDavConnector';
import { createNodeFileSystem } from '../../../dev/node/nodeFileSystem';
import { FakeStorage } from '../../../dev/storage/FakeStorage';
import { createTemporaryDirectory } from '../../helpers/testData';
import { CloudAccount } from '../servers/CloudAccount';
import { startHttpServer } from '../servers/startHttpServer';
import { startWebDavServer, WEBDAV_LOGIN } from '../servers/startWebDavServer';

// The React Native presets replace the global `fetch` with one that has no network.
const fetch = runInThisContext('fetch');

// Each harness serves a tree that maps a path to file content, or to null for a directory.

async function createHttpEnvironment() {
  const fileSystem = createNodeFileSystem(createTemporaryDirectory());
  await fileSystem.createDirectory(fileSystem.temporaryDirectoryUri);
  return {
    fetch: (url, init) => {
      expect(new URL(url).hostname).toBe('127.0.0.1');
      return fetch(url, init);
    },
    fileSystem,
    idleTimeoutMs: IDLE_TIMEOUT_MS,
  };
}

function createCredential(secret) {
  const credential = {
    secret,
    readSecret: async () => credential.secret,
    replaceSecret: async (newSecret) => void (credential.secret = newSecret),
  };
  return credential;
}

function createSourceHelpers(source, fileSystem, rootDirectoryName = undefined) {
  const targetUri = `${fileSystem.temporaryDirectoryUri}download`;

  async function findEntry(entryPath) {
    let entry = { id: null };
    for (const name of [rootDirectoryName, ...entryPath.split('/')].filter(Boolean)) {
      entry = (await source.listDirectory(entry.id)).find((child) => child.name === name);
    }
    return entry;
  }

  async function downloadEntry(entry, options = undefined) {
    await source.downloadFile(entry, targetUri, options);
    const bytes = await fileSystem.readBytes(targetUri);
    await fileSystem.deleteFile(targetUri);
    return Buffer.from(bytes);
  }

  return {
    source,
    findEntry,
    downloadEntry,
    listPath: async (entryPath) => source.listDirectory((await findEntry(entryPath)).id),
    listDownloadedFiles: () => fileSystem.listFileNames(fileSystem.temporaryDirectoryUri),
  };
}

/** Sends every later request to a server that never answers. */
async function stallRequests(environment) {
  const { origin } = await startHttpServer(() => undefined);
  environment.fetch = (_url, init) => fetch(origin, init);
  environment.idleTimeoutMs = 20;
}

/** `queuedReplies` and `queuedTokenReplies` answer the next requests in place of the provider. */
export async function startCloudProvider(provider, tree = {}) {
  const account = new CloudAccount(tree, provider);
  const queuedReplies = [];
  const queuedTokenReplies = [];
  // As OneDrive's download host does, it refuses a request that carries a token.
  const downloadServer = await startHttpServer(({ url, headers }) =>
    headers.authorization
      ? { status: 401 }
      : { body: account.findNode(url.pathname.slice(1)).content },
  );
  const server = await startHttpServer((request) =>
    request.url.pathname === '/token'
      ? (queuedTokenReplies.shift() ?? account.handleTokenRequest(request))
      : (queuedReplies.shift() ?? provider.handleRequest(account, request, downloadServer.origin)),
  );
  const environment = {
    ...(await createHttpEnvironment()),
    requestAuthorizationCode: account.requestAuthorizationCode,
  };
  const registration = { clientId: 'test-client', redirectUri: 'pageline://oauth/test' };
  const api = provider.createApi({
    authorizationUrl: `${server.origin}/authorize`,
    tokenUrl: `${server.origin}/token`,
    apiUrl: server.origin + provider.apiPath,
    contentUrl: server.origin + provider.apiPath,
  });
  const connector = createCloudConnector(environment, api, registration);
  const replyQueues = { queuedReplies, queuedTokenReplies };
  return { account, server, downloadServer, environment, connector, ...replyQueues };
}

export async function createCloudHarness(provider, tree = {}) {
  const cloud = await startCloudProvider(provider, tree);
  const { account, connector, environment } = cloud;
  const credential = createCredential((await connector.signIn()).secret);
  const source = connector.createSource(credential);
  return {
    ...cloud,
    ...createSourceHelpers(source, environment.fileSystem, provider.rootDirectoryName),
    credential,
    deleteFile: (filePath) => {
      account.nodes = account.nodes.filter((node) => node.path !== filePath);
    },
    expireSignIn: () => account.revokeTokens(),
    stallRequests: () => stallRequests(environment),
  };
}

export async function createWebDavClient(url, secret = 'dXNlcjpzZWNyZXQ=') {
  const environment = await createHttpEnvironment();
  const connector = createWebDavConnector(environment);
  const credential = createCredential(secret);
  const source = connector.createSource(url, credential);
  const helpers = createSourceHelpers(source, environment.fileSystem);
  return { ...helpers, environment, connector, credential };
}

export async function createWebDavHarness(tree) {
  const { url, rootDirectory } = await startWebDavServer(tree);
  const client = await createWebDavClient(url);
  client.credential.secret = (await client.connector.signIn({ url, ...WEBDAV_LOGIN })).secret;
  return {
    ...client,
    deleteFile: (filePath) => rmSync(path.join(rootDirectory, filePath)),
    expireSignIn: () => client.credential.replaceSecret(btoa('user:old')),
    stallRequests: () => stallRequests(client.environment),
  };
}

export async function createFakeHarness(tree) {
  const { fileSystem } = await createHttpEnvironment();
  const fake = new FakeStorage(fileSystem);
  const setNodes = (fields) =>
    Object.entries(tree).forEach(([nodePath, content]) =>
      fake.setNode(nodePath, { content: content ?? undefined, ...fields }),
    );
  setNodes({});
  const source = fake.createSource(createCredential(fake.issueSecret()));
  return {
    ...createSourceHelpers(source, fileSystem),
    deleteFile: (filePath) => fake.setNode(filePath, { permanentFault: 'notFound' }),
    expireSignIn: () => fake.expireSignIns(),
    stallRequests: () => setNodes({ permanentFault: 'timeout' }),
  };
}
