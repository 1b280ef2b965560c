import { createStorageServices } from '@/features/storage/createStorageServices';
import { arrangeEntries } from '@/features/storage/remoteFiles';
import { webDavLoginSchema } from '@/features/storage/webdav/webDavLoginSchema';
import { CLOUD_PROVIDERS, type Fetch, type StorageAdapters } from '@/platform/storageServices';
import type { StorageSource } from '@/platform/storageSource';
import type { ScenarioContext } from '../harness/scenario';

const FILE_NAME = 'Zoë #1.txt';
const FILE_CONTENT = 'Q. Café?';
const FILE_SIZE = new TextEncoder().encode(FILE_CONTENT).length;
const MODIFIED_TIME = '2026-04-14T12:00:00Z';

const buildDavResponse = (href: string, properties: string) =>
  `<d:response><d:href>${href}</d:href><d:propstat><d:prop>${properties}
   <d:getlastmodified>Tue, 14 Apr 2026 12:00:00 GMT</d:getlastmodified></d:prop>
   <d:status>HTTP/1.1 200 OK</d:status></d:propstat></d:response>`;

const MULTISTATUS_XML = `<?xml version="1.0"?><d:multistatus xmlns:d="DAV:">
  ${buildDavResponse('/dav/Cas%C3%A9s/', '<d:resourcetype><d:collection/></d:resourcetype>')}
  ${buildDavResponse(
    '/dav/Cas%C3%A9s/Zo&#235;%20%231.txt',
    `<d:resourcetype/><d:getcontentlength>${FILE_SIZE}</d:getcontentlength>`,
  )}</d:multistatus>`;

/** The fields of all three providers' token, account and listing replies. */
const CLOUD_REPLY_JSON = JSON.stringify({
  ...{ access_token: 'access', token_type: 'Bearer', expires_in: 3600 },
  ...{ name: { display_name: 'Zoë' }, root_info: { root_namespace_id: '1' } },
  entries: [
    {
      '.tag': 'file',
      id: 'id:1',
      name: FILE_NAME,
      size: FILE_SIZE,
      server_modified: MODIFIED_TIME,
    },
  ],
  ...{ cursor: 'cursor', has_more: false },
  files: [{ id: '1', name: FILE_NAME, mimeType: 'text/plain', size: String(FILE_SIZE) }],
  value: [{ id: '1', name: FILE_NAME, size: FILE_SIZE, file: {} }],
});

function createResponse(status: number, text: string): Awaited<ReturnType<Fetch>> {
  const body = new ReadableStream({
    start(controller) {
      // One byte for each chunk, which splits every multi-byte character.
      for (const byte of new TextEncoder().encode(text)) controller.enqueue(Uint8Array.of(byte));
      controller.close();
    },
  });
  return { status, statusText: '', headers: new Headers({ 'Content-Type': 'text/plain' }), body };
}

/** Compares the requests that the connectors build, and what they read from fixed replies. */
export async function runScenario({ data, compare }: ScenarioContext) {
  const fetch: Fetch = async (url, { method, headers, body }) => {
    compare('request', { url, method, body, headers });
    if (method === 'PROPFIND') return createResponse(207, MULTISTATUS_XML);
    const isDownload = /\.txt$|download|alt=media|\/content/.test(url);
    return createResponse(200, isDownload ? FILE_CONTENT : CLOUD_REPLY_JSON);
  };
  const clientIds = { dropbox: 'id', googleDrive: 'id.apps.example.test', oneDrive: 'id' };
  const { webDavConnector, cloudConnectors } = createStorageServices(
    { fetch, clientIds } as StorageAdapters,
    data.files.fileSystem,
  );
  const createCredential = (secret: string) => ({
    readSecret: async () => secret,
    replaceSecret: async () => undefined,
  });

  async function downloadFirstFile(
    source: StorageSource,
    directoryId: string | null,
  ): Promise<void> {
    const entries = await arrangeEntries(await source.listDirectory(directoryId));
    compare('entries', entries);
    const file = entries.find(({ kind }) => kind === 'file');
    if (!file) return downloadFirstFile(source, entries[0]!.id);
    await source.downloadFile(file, await data.files.createTemporaryUri(file.name));
  }

  const login = { url: 'Firm.test/dav/Casés', username: 'zoë', password: 'pässword 🙂' };
  const { baseUrl, secret } = await webDavConnector.signIn(webDavLoginSchema.parse(login));
  await downloadFirstFile(webDavConnector.createSource(baseUrl!, createCredential(secret)), null);

  for (const provider of CLOUD_PROVIDERS) {
    const source = cloudConnectors[provider]!.createSource(createCredential('refresh'));
    await downloadFirstFile(source, null);
  }
}
