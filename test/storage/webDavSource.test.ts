import { v2 as webdav } from 'webdav-server';
import { CancellationError } from '@/data/core/errors';
import { createTemporaryDirectory } from '../helpers/testData';
import { createWebDavClient } from './helpers/sourceHarnesses';
import { startHttpServer } from './servers/startHttpServer';
import {
  startNodeWebDavServer,
  startWebDavServer,
  WEBDAV_LOGIN,
} from './servers/startWebDavServer';

const FILE_ENTRY = { id: '/dav/Doe.txt', name: 'Doe.txt', kind: 'file', size: null };

function buildCollectionReply(href) {
  const body = `<multistatus xmlns="DAV:"><response><href>${href}</href><propstat>
    <prop><resourcetype><collection/></resourcetype></prop><status>HTTP/1.1 200 OK</status>
    </propstat></response></multistatus>`;
  return { status: 207, body };
}

async function signInAt(url, login = WEBDAV_LOGIN) {
  const { connector } = await createWebDavClient(url);
  return connector.signIn({ url, ...login });
}

async function connectToServer(handleRequest) {
  const server = await startHttpServer(handleRequest);
  return { ...(await createWebDavClient(`${server.origin}/dav/`)), server };
}

describe('sign-in', () => {
  test('accepts a subdirectory as the address', async () => {
    const { url } = await startWebDavServer({ 'Case files': null });
    const baseUrl = `${url}Case%20files/`;

    expect(await signInAt(baseUrl)).toMatchObject({ baseUrl, displayName: WEBDAV_LOGIN.username });
  });

  test('reports a wrong password', async () => {
    const { url } = await startWebDavServer({});

    await expect(signInAt(url, { ...WEBDAV_LOGIN, password: 'other' })).rejects.toMatchObject({
      reason: 'wrongPassword',
    });
  });

  test('reports a server that accepts only Digest', async () => {
    const directory = createTemporaryDirectory();
    const url = await startNodeWebDavServer(directory, webdav.HTTPDigestAuthentication);

    await expect(signInAt(url)).rejects.toMatchObject({ reason: 'digestOnly' });
  });

  test.each(['Missing/', 'Doe.txt/'])('reports that %s is not a WebDAV directory', async (path) => {
    const { url } = await startWebDavServer({ 'Doe.txt': Buffer.from('Testimony') });

    await expect(signInAt(url + path)).rejects.toMatchObject({ reason: 'notWebDav' });
  });

  test.each([
    ['notWebDav', { status: 200, body: '<html><body>Welcome</body></html>' }],
    ['notWebDav', { status: 405 }],
    ['addressRefused', { status: 403 }],
    ['unsupportedAuthScheme', { status: 401, headers: { 'WWW-Authenticate': 'Negotiate, NTLM' } }],
    ['wrongPassword', { status: 401, headers: { 'WWW-Authenticate': 'Digest a=1, Basic b=2' } }],
    ['lockedOut', { status: 429 }],
    ['serverError', { status: 502 }],
  ])('reports %s for the reply %j', async (reason, reply) => {
    const { origin } = await startHttpServer(() => reply);

    await expect(signInAt(`${origin}/`)).rejects.toMatchObject({ reason });
  });
});

describe('403', () => {
  test('concerns one file while the root is accessible', async () => {
    const { downloadEntry } = await connectToServer(({ url }) =>
      url.pathname === '/dav/' ? buildCollectionReply('/dav/') : { status: 403 },
    );

    await expect(downloadEntry(FILE_ENTRY)).rejects.toMatchObject({ reason: 'forbidden' });
  });

  test('expires the sign-in when the root is refused too', async () => {
    const { downloadEntry } = await connectToServer(() => ({ status: 403 }));

    await expect(downloadEntry(FILE_ENTRY)).rejects.toMatchObject({ reason: 'authExpired' });
  });
});

test('does not repeat a refused password', async () => {
  const { listPath, server } = await connectToServer(() => ({ status: 401 }));

  await expect(listPath('')).rejects.toMatchObject({ reason: 'authExpired' });
  expect(server.requests).toHaveLength(1);
});

test('sends no further request after a lockout', async () => {
  const { listPath, downloadEntry, server } = await connectToServer(() => ({ status: 429 }));

  await expect(listPath('')).rejects.toMatchObject({ reason: 'lockedOut' });
  await expect(downloadEntry(FILE_ENTRY)).rejects.toMatchObject({ reason: 'lockedOut' });
  expect(server.requests).toHaveLength(1);
});

test('lists a directory whose reply has response elements with several hrefs', async () => {
  const responses = `<response><href>/dav/a</href><href>/dav/b</href>
    <status>HTTP/1.1 403 Forbidden</status></response>
    <response><href>/dav/c</href><href>/dav/d</href><propstat><prop><resourcetype/></prop>
    <status>HTTP/1.1 200 OK</status></propstat></response>`;
  const body = buildCollectionReply('/dav/').body.replace('</multistatus>', `${responses}$&`);
  const { listPath } = await connectToServer(() => ({ status: 207, body }));

  expect(await listPath('')).toMatchObject([{ name: 'c' }, { name: 'd' }]);
});

describe('a download whose read never settles, as on iOS after a dropped connection,', () => {
  async function connectWithPendingRead(onRead) {
    const client = await connectToServer((_request, response) => response.flushHeaders());
    const read = () => new Promise(onRead);
    client.environment.fetch = async (url, init) => {
      const { status, headers } = await fetch(url, init);
      return { status, headers, body: { getReader: () => ({ read }) } };
    };
    return client;
  }

  test('times out', async () => {
    const { downloadEntry, environment } = await connectWithPendingRead(() => {});
    environment.idleTimeoutMs = 200;

    await expect(downloadEntry(FILE_ENTRY)).rejects.toMatchObject({ reason: 'timeout' });
  });

  test('ends on cancellation and leaves no file', async () => {
    const controller = new AbortController();
    const client = await connectWithPendingRead(() => setImmediate(() => controller.abort()));

    const download = client.downloadEntry(FILE_ENTRY, { signal: controller.signal });

    await expect(download).rejects.toBeInstanceOf(CancellationError);
    expect(await client.listDownloadedFiles()).toEqual([]);
  });
});

describe('redirects', () => {
  test('repeats the method, body and password within the origin', async () => {
    const { source, server } = await connectToServer(({ url }) =>
      url.pathname === '/dav/'
        ? { status: 301, headers: { Location: '/files/' } }
        : buildCollectionReply('/files/'),
    );

    expect(await source.listDirectory(null)).toEqual([]);
    const [{ method, body, headers }, secondRequest] = server.requests;
    expect(secondRequest).toMatchObject({ method, body, headers });
  });

  test('does not send a listing request to another origin', async () => {
    const otherServer = await startHttpServer(() => buildCollectionReply('/'));
    const headers = { Location: otherServer.origin };
    const { listPath } = await connectToServer(() => ({ status: 307, headers }));

    await expect(listPath('')).rejects.toMatchObject({ reason: 'redirected' });
    expect(otherServer.requests).toEqual([]);
  });

  test('reports a 401 from another origin as forbidden', async () => {
    const otherServer = await startHttpServer(() => ({ status: 401 }));
    const { downloadEntry } = await connectToServer(({ method }) =>
      method === 'GET'
        ? { status: 302, headers: { Location: otherServer.origin } }
        : buildCollectionReply('/dav/'),
    );

    await expect(downloadEntry(FILE_ENTRY)).rejects.toMatchObject({ reason: 'forbidden' });
    expect(otherServer.requests[0].headers.authorization).toBeUndefined();
  });

  test('ends a redirect loop', async () => {
    const { listPath } = await connectToServer(() => ({ status: 302, headers: { Location: '.' } }));

    await expect(listPath('')).rejects.toMatchObject({ reason: 'redirected' });
  });
});

test('leaves no file when the connection closes during a download', async () => {
  const { downloadEntry, listDownloadedFiles } = await connectToServer((_request, response) => {
    response.writeHead(200, { 'Content-Length': 1000 });
    response.write('Half of it', () => response.destroy());
  });

  await expect(downloadEntry(FILE_ENTRY)).rejects.toMatchObject({ reason: 'unreachable' });
  expect(await listDownloadedFiles()).toEqual([]);
});
