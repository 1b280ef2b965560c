import { CancellationError } from '@/data/core/errors';
import {
  createCloudHarness,
  createFakeHarness,
  createWebDavHarness,
} from './helpers/sourceHarnesses';
import { dropboxProvider } from './servers/dropboxProvider';
import { googleDriveProvider } from './servers/googleDriveProvider';
import { oneDriveProvider } from './servers/oneDriveProvider';

const SPECIAL_DIRECTORY = 'Müller & Söhne #2 + 100%';
const SPECIAL_NAMES = [
  'Doe, Jordan Vol 1.txt',
  'Exhibit #7.txt',
  '50% of A%20B.txt',
  'R&D & Co.txt',
  'C++ notes.txt',
  'Déposition de Zoë.txt',
  "O'Brien [final].txt",
  '007',
];
const BINARY_CONTENT = Buffer.from(Array.from({ length: 300_000 }, (_, index) => index % 251));
const TREE = {
  'Doe.txt': Buffer.from('1  Q. State your name.\r\n'),
  'Exhibit.pdf': BINARY_CONTENT,
  Empty: null,
  ...Object.fromEntries(
    SPECIAL_NAMES.map((name) => [`${SPECIAL_DIRECTORY}/${name}`, Buffer.from(`Text of ${name}`)]),
  ),
};

describe.each([
  ['WebDAV', () => createWebDavHarness(TREE)],
  ['Dropbox', () => createCloudHarness(dropboxProvider, TREE)],
  ['Google Drive', () => createCloudHarness(googleDriveProvider, TREE)],
  ['OneDrive', () => createCloudHarness(oneDriveProvider, TREE)],
  ['fake', () => createFakeHarness(TREE)],
])('%s source', (_name, createHarness) => {
  let harness;
  beforeEach(async () => {
    harness = await createHarness();
  });

  test('lists the direct children of the root with their kind and size', async () => {
    const entries = await harness.listPath('');

    expect(entries.map(({ name, kind, size }) => [name, kind, size]).sort()).toEqual([
      ['Doe.txt', 'file', TREE['Doe.txt'].length],
      ['Empty', 'directory', null],
      ['Exhibit.pdf', 'file', BINARY_CONTENT.length],
      [SPECIAL_DIRECTORY, 'directory', null],
    ]);
  });

  test('reports when a file was modified', async () => {
    const { modifiedTime } = await harness.findEntry('Doe.txt');

    expect(modifiedTime).toBeGreaterThan(Date.UTC(2020, 0));
  });

  test('lists an empty directory', async () => {
    expect(await harness.listPath('Empty')).toEqual([]);
  });

  test('lists every page of a directory, with special characters intact', async () => {
    const entries = await harness.listPath(SPECIAL_DIRECTORY);

    expect(entries.map(({ name }) => name).sort()).toEqual([...SPECIAL_NAMES].sort());
  });

  test('downloads files whose names have special characters', async () => {
    const texts = [];
    for (const entry of await harness.listPath(SPECIAL_DIRECTORY)) {
      texts.push(String(await harness.downloadEntry(entry)));
    }

    expect(texts.sort()).toEqual(SPECIAL_NAMES.map((name) => `Text of ${name}`).sort());
  });

  test('downloads a binary file exactly, with progress that rises to 1', async () => {
    const fractions = [];
    const onProgress = (fraction) => fractions.push(fraction);

    const bytes = await harness.downloadEntry(await harness.findEntry('Exhibit.pdf'), {
      onProgress,
    });

    expect(bytes.equals(BINARY_CONTENT)).toBe(true);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });

  test('leaves no file after a cancelled download', async () => {
    const entry = await harness.findEntry('Exhibit.pdf');
    const controller = new AbortController();

    const download = harness.downloadEntry(entry, { signal: controller.signal });
    controller.abort();

    await expect(download).rejects.toBeInstanceOf(CancellationError);
    expect(await harness.listDownloadedFiles()).toEqual([]);
  });

  test('reports a file deleted since the listing, and stays connected', async () => {
    const entry = await harness.findEntry('Doe.txt');
    harness.deleteFile('Doe.txt');

    await expect(harness.downloadEntry(entry)).rejects.toMatchObject({ reason: 'notFound' });
    expect(await harness.listDownloadedFiles()).toEqual([]);
    expect(await harness.source.getAuthState()).toBe('connected');
  });

  test('has the state expired when the sign-in is refused', async () => {
    await harness.expireSignIn();

    expect(await harness.source.getAuthState()).toBe('expired');
  });

  describe.each([
    ['a listing', 'Empty', (entry) => harness.source.listDirectory(entry.id)],
    ['a download', 'Doe.txt', (entry) => harness.downloadEntry(entry)],
  ])('%s', (_operation, entryPath, sendRequest) => {
    test.each([
      ['authExpired', 'the sign-in is refused', () => harness.expireSignIn()],
      ['timeout', 'the server does not answer', () => harness.stallRequests()],
    ])('fails with %s when %s', async (reason, _cause, injectFault) => {
      const entry = await harness.findEntry(entryPath);
      await injectFault();

      await expect(sendRequest(entry)).rejects.toMatchObject({ reason });
    });
  });
});
