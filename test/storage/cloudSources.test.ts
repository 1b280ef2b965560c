import { inspect } from 'node:util';
import { createCloudHarness, startCloudProvider } from './helpers/sourceHarnesses';
import { ACCOUNT_EMAIL } from './servers/CloudAccount';
import { buildDropboxError, dropboxProvider } from './servers/dropboxProvider';
import { buildGoogleError, googleDriveProvider } from './servers/googleDriveProvider';
import { oneDriveProvider } from './servers/oneDriveProvider';

const TREE = { 'Doe.txt': Buffer.from('Testimony') };

describe.each([dropboxProvider, googleDriveProvider, oneDriveProvider])('$name', (provider) => {
  test('signs in with the code verifier and keeps only the refresh token', async () => {
    const { connector, account } = await startCloudProvider(provider);

    const result = await connector.signIn();

    const [secret] = account.refreshTokens;
    expect(result).toEqual({ displayName: ACCOUNT_EMAIL, baseUrl: null, secret });
  });

  test('asks for read-only scopes', async () => {
    const { account } = await createCloudHarness(provider);

    const otherScopes = account.pendingGrant.scopes.filter(
      (scope) => !/\.read(only)?$|^offline_access$/i.test(scope),
    );
    expect(otherScopes).toEqual([]);
  });

  test('refreshes once for concurrent requests that get a 401', async () => {
    const { account, listPath } = await createCloudHarness(provider, TREE);
    await listPath('');
    account.accessTokens.clear();
    account.refreshCount = 0;

    const listings = await Promise.all([listPath(''), listPath(''), listPath('')]);

    expect(listings.map((entries) => entries.length)).toEqual([1, 1, 1]);
    expect(account.refreshCount).toBe(1);
  });

  test('retries after a rate limit', async () => {
    const harness = await createCloudHarness(provider, TREE);
    const file = await harness.findEntry('Doe.txt');
    harness.queuedReplies.push(provider.replies.rateLimit, provider.replies.rateLimit);

    expect(String(await harness.downloadEntry(file))).toBe('Testimony');
    expect(harness.queuedReplies).toEqual([]);
  });

  test('reports a persistent rate limit as rateLimited', async () => {
    const { queuedReplies, listPath } = await createCloudHarness(provider, TREE);
    queuedReplies.push(...Array(4).fill(provider.replies.rateLimit));

    await expect(listPath('')).rejects.toMatchObject({ reason: 'rateLimited' });
  });

  test('reports a refused file as forbidden', async () => {
    const harness = await createCloudHarness(provider, TREE);
    const file = await harness.findEntry('Doe.txt');
    harness.queuedReplies.push(provider.replies.forbiddenFile);

    await expect(harness.downloadEntry(file)).rejects.toMatchObject({ reason: 'forbidden' });
    expect(await harness.listDownloadedFiles()).toEqual([]);
  });

  test('reports a sign-in that is refused with a fresh token as expired', async () => {
    const { queuedReplies, listPath } = await createCloudHarness(provider, TREE);
    queuedReplies.push(provider.replies.refusedSignIn, provider.replies.refusedSignIn);

    await expect(listPath('')).rejects.toMatchObject({ reason: 'authExpired' });
  });

  test('includes no token in its errors', async () => {
    const harness = await createCloudHarness(provider, TREE);
    await harness.listPath('');
    harness.environment.fetch = (_url, init) => Promise.reject(new Error(inspect(init)));

    const error = await harness.listPath('').catch((failure) => failure);

    expect(error.reason).toBe('unreachable');
    expect(inspect(error, { depth: null, showHidden: true })).not.toContain('token-');
  });
});

describe('token refresh', () => {
  test('stores a rotated refresh token', async () => {
    const { account, credential, listPath } = await createCloudHarness(oneDriveProvider);
    const firstSecret = credential.secret;

    await listPath('');

    expect([...account.refreshTokens]).toEqual([firstSecret, credential.secret]);
  });

  test('refreshes a token that is about to expire before using it', async () => {
    const { account, listPath } = await createCloudHarness(oneDriveProvider);
    account.tokenLifetimeSeconds = 5;

    await listPath('');
    await listPath('');

    expect(account.refreshCount).toBe(2);
  });

  test('reports an outage of the token endpoint as error', async () => {
    const { queuedTokenReplies, source } = await createCloudHarness(dropboxProvider);
    queuedTokenReplies.push({ status: 500, body: 'Internal Server Error' });

    expect(await source.getAuthState()).toBe('error');
  });

  test('recovers from an outage of the token endpoint without a new sign-in', async () => {
    const { queuedTokenReplies, source } = await createCloudHarness(dropboxProvider);
    queuedTokenReplies.push({ status: 500, body: 'Internal Server Error' });
    await source.getAuthState();

    expect(await source.getAuthState()).toBe('connected');
  });

  test('retries after a rate limit of the token endpoint', async () => {
    const { queuedTokenReplies, listPath } = await createCloudHarness(dropboxProvider, TREE);
    queuedTokenReplies.push({ status: 429, headers: { 'Retry-After': '0' } });

    expect(await listPath('')).toHaveLength(1);
  });

  test('retries while the token endpoint is temporarily unavailable', async () => {
    const { queuedTokenReplies, listPath } = await createCloudHarness(oneDriveProvider, TREE);
    const json = { error: 'temporarily_unavailable' };
    queuedTokenReplies.push({ status: 400, headers: { 'Retry-After': '0' }, json });

    expect(await listPath('')).toHaveLength(1);
  });

  test('reports a refused authorization code as a failed sign-in', async () => {
    const { queuedTokenReplies, connector } = await startCloudProvider(dropboxProvider);
    queuedTokenReplies.push({ status: 400, json: { error: 'invalid_grant' } });

    await expect(connector.signIn()).rejects.toMatchObject({ reason: 'signInFailed' });
  });
});

describe('the cause of a refusal', () => {
  const claimsChallenge = { 'WWW-Authenticate': 'Bearer error="insufficient_claims"' };

  test.each([
    ['accountSuspended', dropboxProvider, buildDropboxError(401, 'user_suspended')],
    ['scopeMissing', dropboxProvider, buildDropboxError(401, 'missing_scope')],
    ['adminPolicy', googleDriveProvider, buildGoogleError(403, 'domainPolicy')],
    ['conditionalAccess', oneDriveProvider, { status: 403, headers: claimsChallenge }],
    [
      'conditionalAccess',
      oneDriveProvider,
      { status: 403, json: { error: { code: 'insufficient_claims' } } },
    ],
  ])('is %s for API reply %#', async (reason, provider, reply) => {
    const { queuedReplies, listPath } = await createCloudHarness(provider);
    queuedReplies.push(reply);

    await expect(listPath('')).rejects.toMatchObject({ reason });
  });

  test.each([
    ['adminPolicy', googleDriveProvider, { error: 'admin_policy_enforced' }],
    [
      'conditionalAccess',
      oneDriveProvider,
      { error: 'invalid_grant', error_description: 'AADSTS53003: Blocked.' },
    ],
  ])('is %s for token reply %#', async (reason, provider, json) => {
    const { queuedTokenReplies, listPath } = await createCloudHarness(provider);
    queuedTokenReplies.push({ status: 400, json });

    await expect(listPath('')).rejects.toMatchObject({ reason });
  });

  test.each([
    ['accessDenied', 'access_denied'],
    ['adminPolicy', 'admin_policy_enforced'],
    ['signInFailed', 'invalid_request'],
  ])('is %s when the sign-in page returns %s', async (reason, errorCode) => {
    const { environment, connector } = await startCloudProvider(googleDriveProvider);
    environment.requestAuthorizationCode = async () => ({ status: 'failed', errorCode });

    await expect(connector.signIn()).rejects.toMatchObject({ reason });
  });
});

describe('Dropbox requests', () => {
  const cursorReset = buildDropboxError(409, 'reset');

  test('revoke the token of this device', async () => {
    const { account, connector, credential } = await createCloudHarness(dropboxProvider);

    await connector.revokeSecret(credential.secret);

    expect(account.refreshTokens.size).toBe(0);
  });

  test('include no POST without a body', async () => {
    const harness = await createCloudHarness(dropboxProvider, TREE);

    await harness.downloadEntry(await harness.findEntry('Doe.txt'));
    await harness.connector.revokeSecret(harness.credential.secret);

    const { requests } = harness.server;
    expect(requests.filter(({ method, body }) => method === 'POST' && !body)).toEqual([]);
  });

  test('restart a listing after a cursor reset, without its earlier pages', async () => {
    const { queuedReplies, listPath } = await createCloudHarness(dropboxProvider, TREE);
    const entries = [{ '.tag': 'file', id: 'id:deleted', name: 'Deleted.txt' }];
    queuedReplies.push(undefined, { json: { entries, cursor: 'c', has_more: true } }, cursorReset);

    expect(await listPath('')).toMatchObject([{ name: 'Doe.txt' }]);
  });

  test('stop after the third cursor reset', async () => {
    const { queuedReplies, listPath } = await createCloudHarness(dropboxProvider, TREE);
    queuedReplies.push(undefined, cursorReset, cursorReset, cursorReset);

    await expect(listPath('')).rejects.toMatchObject({ reason: 'cursorReset' });
  });
});

describe('Google Drive items', () => {
  test('refuses a sign-in without the Drive scope', async () => {
    const { account, connector } = await startCloudProvider(googleDriveProvider);
    account.grantedScope = 'openid';

    await expect(connector.signIn()).rejects.toMatchObject({ reason: 'scopeDenied' });
  });

  test('omits native documents', async () => {
    const { queuedReplies, listPath } = await createCloudHarness(googleDriveProvider);
    const mimeType = 'application/vnd.google-apps.document';
    queuedReplies.push({ json: { files: [{ id: 'memo', name: 'Memo', mimeType }] } });

    expect(await listPath('')).toEqual([]);
  });

  test('downloads the target of a shortcut', async () => {
    const harness = await createCloudHarness(googleDriveProvider, TREE);
    const targetId = harness.account.nodes.at(-1).id;
    const shortcut = {
      id: 'link',
      name: 'Link.txt',
      mimeType: 'application/vnd.google-apps.shortcut',
      shortcutDetails: { targetId, targetMimeType: 'text/plain', targetResourceKey: 'key' },
    };
    harness.queuedReplies.push({ json: { files: [shortcut] } });

    const content = await harness.downloadEntry(await harness.findEntry('Link.txt'));

    expect(String(content)).toBe('Testimony');
    const { headers } = harness.server.requests.at(-1);
    expect(headers['x-goog-drive-resource-keys']).toBe(`${targetId}/key`);
  });

  test('browses a shared drive as its own corpus', async () => {
    const { source, server, queuedReplies } = await createCloudHarness(googleDriveProvider);
    const sharedDrives = (await source.listDirectory(null)).find(
      ({ name }) => name === 'Shared drives',
    );
    queuedReplies.push({ json: { drives: [{ id: 'd1', name: 'Litigation' }] } }, { json: {} });

    const [drive] = await source.listDirectory(sharedDrives.id);
    await source.listDirectory(drive.id);

    expect(Object.fromEntries(server.requests.at(-1).url.searchParams)).toMatchObject({
      q: "'d1' in parents and trashed=false",
      corpora: 'drive',
      driveId: 'd1',
    });
  });

  test('does not query the drive of a directory that is only shared with the user', async () => {
    const { source, server, queuedReplies } = await createCloudHarness(googleDriveProvider);
    const sharedWithMe = (await source.listDirectory(null)).find(
      ({ name }) => name === 'Shared with me',
    );
    const mimeType = 'application/vnd.google-apps.folder';
    const files = [{ id: 'f1', name: 'Transcripts', mimeType, driveId: 'd1' }];
    queuedReplies.push({ json: { files } }, { json: {} });

    const [directory] = await source.listDirectory(sharedWithMe.id);
    await source.listDirectory(directory.id);

    expect(server.requests.at(-1).url.searchParams.has('driveId')).toBe(false);
  });
});

describe('OneDrive items', () => {
  test('follows the download redirect without the token', async () => {
    const harness = await createCloudHarness(oneDriveProvider, TREE);

    await harness.downloadEntry(await harness.findEntry('Doe.txt'));

    const [request] = harness.downloadServer.requests;
    expect(request.url.search).toBe('?tempauth=signature');
    expect(request.headers.authorization).toBeUndefined();
  });

  test('does not follow a next-page link to another origin', async () => {
    const { queuedReplies, downloadServer, listPath } = await createCloudHarness(oneDriveProvider);
    queuedReplies.push({ json: { value: [], '@odata.nextLink': `${downloadServer.origin}/next` } });

    await expect(listPath('')).rejects.toMatchObject({ reason: 'redirected' });
    expect(downloadServer.requests).toEqual([]);
  });

  test('omits notebooks', async () => {
    const { queuedReplies, listPath } = await createCloudHarness(oneDriveProvider);
    const notebook = { id: 'notebook', name: 'Notes', package: { type: 'oneNote' } };
    queuedReplies.push({ json: { value: [notebook] } });

    expect(await listPath('')).toEqual([]);
  });

  test('opens a shortcut in its owner’s drive', async () => {
    const { queuedReplies, server, listPath } = await createCloudHarness(oneDriveProvider);
    const remoteItem = { id: 'target', folder: {}, parentReference: { driveId: 'owner' } };
    const reply = { json: { value: [{ id: 'link', name: 'Shared', remoteItem }] } };
    queuedReplies.push(reply, reply);

    expect(await listPath('Shared')).toMatchObject([{ name: 'Shared' }]);
    expect(server.requests.at(-1).url.pathname).toBe('/v1.0/drives/owner/items/target/children');
  });
});
