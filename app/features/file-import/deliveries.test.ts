import { buildZip } from '../../../test/helpers/buildZip';
import {
  buildDepositionText,
  createPickedFile,
  PDF_CONTENT,
} from '../../../test/helpers/importFiles';
import { createTestData, listTemporaryFiles } from '../../../test/helpers/testData';
import { createCase } from '@/features/cases/caseActions';
import { loadCaseExhibits } from '@/features/exhibits/caseExhibits';
import { toSourceFile } from '@/features/storage/sourceFile';
import { detectFileKind } from './checkSourceFile';
import { isExcluded } from './importItem';
import { ImportQueue } from './ImportQueue';
import { importReadyFiles } from './importReadyFiles';

const DOE_TEXT = buildDepositionText();
const ROE_TEXT = buildDepositionText({ deponent: 'ANNA ROE' });
const CENTRAL_RECORD_SIGNATURE = 'PK\x01\x02';

let data;
let caseId;
let queue;

beforeEach(async () => {
  data = await createTestData();
  caseId = (await createCase(data, 'Smith v. Acme')).id;
  queue = new ImportQueue(data, 'transcript');
});

const getItems = () => queue.store.getState().items;

async function addZipBytes(bytes) {
  await queue.addFiles([toSourceFile(await createPickedFile(data, 'delivery.zip', bytes))]);
}

async function addZip(contentByPath, options) {
  await addZipBytes(await buildZip(contentByPath, options));
}

/** Imports what is ready, and returns each exhibit as `deponent: label`. */
async function importExhibits(handlers = {}) {
  await importReadyFiles(data, queue, caseId, handlers);
  const { exhibits, transcripts } = await loadCaseExhibits(data.database, caseId);
  const getOwner = ({ transcriptId }) =>
    transcripts.find(({ id }) => id === transcriptId)?.deponent;
  return exhibits.map((exhibit) => `${getOwner(exhibit)}: ${exhibit.label}`).sort();
}

/** Returns a zip of one transcript after `editRecord` has changed its central directory record. */
async function buildEditedZip(editRecord) {
  const bytes = Buffer.from(await buildZip({ 'doe.txt': DOE_TEXT }));
  editRecord(bytes.subarray(bytes.indexOf(CENTRAL_RECORD_SIGNATURE)));
  return bytes;
}

describe('a reporter’s delivery', () => {
  const copyNames = [
    '030326.pdf',
    'Doe condensed.pdf',
    'Doe WordIndex.pdf',
    'Transcript with Exhibit 1.pdf',
  ];

  beforeEach(() =>
    addZip({
      'Job 88/030326.txt': DOE_TEXT,
      ...Object.fromEntries(copyNames.map((name) => [`Job 88/${name}`, PDF_CONTENT])),
      'Job 88/030326.ptx': 'binary',
      'Job 88/Video.mp4': 'binary',
      'Job 88/Exhibits/Ex 2 Call transcript.pdf': PDF_CONTENT,
      'Job 88\\Exhibits\\ACME0001.pdf': PDF_CONTENT,
      'Job 88/.DS_Store': 'metadata',
      '__MACOSX/Job 88/._030326.txt': 'metadata',
    }),
  );

  test('has its exhibits linked to the transcript', async () => {
    expect(await importExhibits()).toEqual([
      'Jordan Doe: ACME0001',
      'Jordan Doe: Exhibit 2 · Call transcript',
    ]);
  });

  test('lists its other files as excluded, and omits metadata', () => {
    const excludedNames = getItems()
      .filter(isExcluded)
      .map(({ source }) => source.name);
    expect(excludedNames).toEqual([...copyNames, 'Video.mp4', '030326.ptx']);
  });
});

test.each([
  ['its directory', { 'a/1.txt': DOE_TEXT, 'b/2.txt': ROE_TEXT }, 'b/Exhibits/Ex 1.pdf'],
  ['the witness in its name', { '1.txt': DOE_TEXT, '2.txt': ROE_TEXT }, 'Roe Ex 1.pdf'],
  [
    'the witness in its directory',
    { '1.txt': DOE_TEXT, '2.txt': ROE_TEXT },
    'Roe Exhibits/Ex 1.pdf',
  ],
  [
    'the transcript’s file name',
    { 'JD030326.txt': DOE_TEXT, 'AR030326.txt': ROE_TEXT },
    'AR030326Ex1.pdf',
  ],
  ['the only transcript', { 'readme.txt': 'Thank you.', '2.txt': ROE_TEXT }, 'Ex 1.pdf'],
])('an exhibit is linked by %s', async (_, transcripts, exhibitPath) => {
  await addZip({ ...transcripts, [exhibitPath]: PDF_CONTENT });
  expect(await importExhibits()).toEqual([expect.stringMatching(/^Anna Roe: /)]);
});

test.each([
  ['two transcripts', { 'doe.txt': DOE_TEXT, 'roe.txt': ROE_TEXT }, 'Ex 1.pdf'],
  ['a refused second transcript', { 'doe.txt': DOE_TEXT, 'roe.txt': 'R\0o\0e\0' }, 'Ex 1.pdf'],
  ['another witness’s directory', { 'Doe/doe.txt': DOE_TEXT }, 'Roe/Ex 1.pdf'],
])('an exhibit has no ownerId with %s', async (_, transcripts, exhibitPath) => {
  await addZip({ ...transcripts, [exhibitPath]: PDF_CONTENT });
  expect(await importExhibits()).toEqual([]);
  expect(getItems().at(-1)).toMatchObject({ status: 'valid', draft: { ownerId: undefined } });
});

describe('an exhibit whose transcript needs conversion', () => {
  beforeEach(() =>
    addZip({
      'doe.txt': Buffer.from(`${DOE_TEXT.trimEnd()} \xe9\n`, 'latin1'),
      'Ex 1.pdf': PDF_CONTENT,
    }),
  );

  test('is not imported before the transcript', async () => {
    expect(await importExhibits()).toEqual([]);
  });

  test('is imported by a later attempt, after the conversion', async () => {
    await importExhibits();
    await queue.answerQuestion([getItems()[0].id], { convert: true });
    expect(await importExhibits()).toEqual(['Jordan Doe: Exhibit 1']);
  });
});

test('removing a transcript leaves its exhibits undecided', async () => {
  await addZip({ 'doe.txt': DOE_TEXT, 'Ex 1.pdf': PDF_CONTENT });
  await queue.removeItem(getItems()[0].id);
  expect(getItems()).toMatchObject([{ isComplete: false, draft: { ownerId: undefined } }]);
});

test('an entry name that is not UTF-8 keeps its extension', async () => {
  const encodeFileName = (name) => Buffer.from(name, 'latin1');
  await addZip({ 'René.txt': DOE_TEXT }, { encodeFileName });
  expect(getItems()).toMatchObject([
    { status: 'valid', source: { name: expect.stringMatching(/^Ren.\.txt$/) } },
  ]);
});

test('a transcript that exists only in a vendor’s format is refused by name', async () => {
  await addZip({ 'doe.ptx': 'binary' });
  expect(getItems()).toMatchObject([{ status: 'rejected', error: { format: 'ptx' } }]);
});

test('an oversized entry is refused, and the others are listed', async () => {
  await addZip({ 'a.txt': new Uint8Array(26 * 1024 * 1024), 'doe.txt': DOE_TEXT });
  expect(getItems()).toMatchObject([
    { errorMessage: expect.stringContaining('25 MB') },
    { status: 'valid' },
  ]);
});

test.each([
  ['is encrypted', (record) => (record[8] |= 1), 'password'],
  ['declares 4 GB', (record) => record.writeUInt32LE(4e9, 24), '2,000 MB'],
  ['unpacks to more than it declares', (record) => record.writeUInt32LE(10, 24), 'damaged'],
  ['has a wrong CRC', (record) => (record[16] ^= 1), 'damaged'],
])(
  'an entry that %s is refused with the cause and leaves no file',
  async (_, editRecord, expectedText) => {
    await addZipBytes(await buildEditedZip(editRecord));
    expect(getItems()).toMatchObject([
      { status: 'rejected', errorMessage: expect.stringContaining(expectedText) },
    ]);
    expect(listTemporaryFiles(data)).toEqual([]);
  },
);

test('two entries with one name are refused, since one would be lost', async () => {
  const text = Buffer.from(await buildZip({ 'one.txt': DOE_TEXT, 'two.txt': ROE_TEXT })).toString(
    'latin1',
  );
  await addZipBytes(Buffer.from(text.replaceAll('two.txt', 'one.txt'), 'latin1'));
  expect(getItems()).toMatchObject([{ errorMessage: expect.stringContaining('same name') }]);
});

test('clear deletes the unpacked files', async () => {
  await addZip({ 'doe.txt': DOE_TEXT, 'doe.pdf': PDF_CONTENT, 'Ex 1.pdf': PDF_CONTENT });
  await queue.clear();
  expect(listTemporaryFiles(data)).toEqual([]);
});

test.each([
  ['package', 'Shared file', { 'Smith/case.json': '{}' }],
  ['delivery', 'Shared file', { 'doe.txt': DOE_TEXT }],
  ['transcript', 'doe.lef', { 'doe.txt': DOE_TEXT }],
])('detectFileKind returns %s for a zip', async (expectedKind, name, contentByPath) => {
  const file = await createPickedFile(data, name, await buildZip(contentByPath));
  expect(await detectFileKind(data, file)).toBe(expectedKind);
});

test.each([
  ['package', { 'case.json': '{}', 'doe.txt': DOE_TEXT }],
  ['delivery', { 'doe.txt': DOE_TEXT }],
])('detectFileKind returns %s for a truncated zip', async (expectedKind, contentByPath) => {
  const bytes = (await buildZip(contentByPath)).subarray(0, 200);
  expect(await detectFileKind(data, await createPickedFile(data, 'a.zip', bytes))).toBe(
    expectedKind,
  );
});
