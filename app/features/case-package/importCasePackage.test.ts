import { readdirSync, readFileSync, truncateSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { mapValues } from 'es-toolkit';
import JSZip from 'jszip';
import {
  addCompleteCase,
  editPackage,
  exportPackageBytes,
  importPackageBytes,
  readComparableCase,
} from '../../../test/helpers/casePackages';
import { createPickedFile } from '../../../test/helpers/importFiles';
import { createTestData } from '../../../test/helpers/testData';
import { CancellationError, getUserMessage } from '@/data/core/errors';
import { listDesignations } from '@/data/repositories/designationRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { getLinesOfRanges, getPages } from '@/data/repositories/transcriptTextRepository';
import { deleteCase, renameCase } from '@/features/cases/caseActions';
import { searchTranscripts } from '@/features/search/searchTranscripts';
import { openCasePackage } from './openCasePackage';
import { PACKAGE_LIMITS } from './packageLimits';
import { loadCaseContents } from './caseContents';
import { summarizeContents } from './summarizeContents';

// The fixture represents the packages that users have kept. Never regenerate it.
const VERSION_1_PATH = path.join(__dirname, '../../../test/fixtures/case-packages/version-1.zip');

let sender;
let recipient;
let caseId;
let bytes;

beforeEach(async () => {
  [sender, recipient] = [await createTestData(), await createTestData()];
  ({ caseId } = await addCompleteCase(sender));
  bytes = await exportPackageBytes(sender, caseId);
});

async function expectSameCase(importedCase) {
  expect(await readComparableCase(recipient, importedCase.id)).toEqual(
    await readComparableCase(sender, caseId),
  );
}

async function expectNothingStored() {
  for (const table of ['cases', 'transcripts', 'transcript_pages', 'issue_codes', 'exhibits']) {
    expect(await recipient.database.getAll(`SELECT * FROM ${table}`)).toEqual([]);
  }
  expect(await recipient.files.fileSystem.listFileNames(recipient.files.getUri(''))).toEqual([]);
}

async function expectRefusal(packageBytes, expectedMessage) {
  const message = await importPackageBytes(recipient, packageBytes).catch(getUserMessage);
  expect(message).toMatch(expectedMessage);
  await expectNothingStored();
}

async function rezipPackage(mapName, extraNames = []) {
  const zip = new JSZip();
  for (const entry of Object.values((await JSZip.loadAsync(bytes)).files)) {
    zip.file(mapName(entry.name), entry.async('uint8array'));
  }
  for (const name of extraNames) zip.file(name, 'metadata');
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}

/** Returns a copy of the package in which `edit` has changed an entry's zip directory record. */
function editDirectoryRecord(entryName, edit) {
  const buffer = Buffer.from(bytes);
  edit(buffer.subarray(buffer.lastIndexOf(entryName) - 46));
  return buffer;
}

async function replaceEntryText(entryName, pattern, replacement) {
  const zip = await JSZip.loadAsync(bytes);
  const text = await zip.file(entryName).async('string');
  return zip
    .file(entryName, text.replace(pattern, replacement))
    .generateAsync({ type: 'uint8array' });
}

test('importing twice gives two independent cases with different names', async () => {
  const first = await importPackageBytes(recipient, bytes);
  const second = await importPackageBytes(recipient, bytes);
  await deleteCase(recipient, first.id);

  expect([first.name, second.name]).toEqual(['Smith v. Acme', 'Smith v. Acme (2)']);
  await expectSameCase(second);
});

test('an imported case is searchable at once', async () => {
  const { id } = await importPackageBytes(recipient, bytes);
  const transcripts = await listTranscripts(recipient.database, id);
  const request = { query: 'written notice', isWholeWord: false, role: null };
  expect((await searchTranscripts(recipient, transcripts, request)).hits).toMatchObject([
    { transcriptId: transcripts[0].id, range: { start: { page: 2, line: 3 } } },
  ]);
});

test('a name of the maximum length is shortened for its number', async () => {
  await renameCase(sender, caseId, 'x'.repeat(100));
  const { name } = await importPackageBytes(sender, await exportPackageBytes(sender, caseId));
  expect(name).toBe(`${'x'.repeat(96)} (2)`);
});

test('the pages come from the package, not from parsing the reporter’s file', async () => {
  const editedBytes = await editPackage(bytes, async ({ transcripts: [{ sourceEntry }] }, zip) => {
    const text = await zip.file(sourceEntry).async('string');
    // No parser reads a file without line numbers. Every other byte keeps its offset.
    zip.file(
      sourceEntry,
      text.replace(/^ *\d+/gm, (number) => ' '.repeat(number.length)),
    );
  });
  const { id } = await importPackageBytes(recipient, editedBytes);
  const listPageHashes = ({ transcripts }) => transcripts.map(({ pages }) => pages);
  expect(listPageHashes(await readComparableCase(recipient, id))).toEqual(
    listPageHashes(await readComparableCase(sender, caseId)),
  );
});

test.each([
  ['Finder', (name) => `Müller/${name}`, ['__MACOSX/Müller/._case.json', 'Müller/.DS_Store']],
  ['Explorer', (name) => `Smith (1)/Smith/${name}`, ['Smith (1)/Smith/Thumbs.db']],
  ['PowerShell', (name) => `Smith/${name}`.replaceAll('/', '\\'), []],
])('imports a package that %s zipped again', async (_, mapName, extraNames) => {
  await expectSameCase(
    await importPackageBytes(recipient, await rezipPackage(mapName, extraNames)),
  );
});

test('identical designations are combined', async () => {
  const editedBytes = await editPackage(bytes, ({ designations }) => {
    const original = designations.find(({ ruling }) => ruling === 'sustained');
    designations.unshift({ ...original, id: 'copy', ruling: 'overruled' });
  });
  const { id } = await importPackageBytes(recipient, editedBytes);
  expect(await readComparableCase(recipient, id)).toMatchObject({
    designations: { length: (await readComparableCase(sender, caseId)).designations.length },
    counter_links: [{ answered_id: { ruling: 'sustained', flagged: 1 } }],
  });
});

test('the summary counts identical designations once', async () => {
  const contents = await loadCaseContents(sender, caseId);
  const copies = contents.designations.map((item) => ({ ...item, id: `copy of ${item.id}` }));
  const designations = [...contents.designations, ...copies];
  expect(summarizeContents({ ...contents, designations })).toEqual(summarizeContents(contents));
});

test('an entry name never becomes a path', async () => {
  const editedBytes = await editPackage(bytes, ({ exhibits }, zip) => {
    exhibits[0].entry = 'exhibits/%2E%2E/escaped.pdf';
    zip.file(exhibits[0].entry, '%PDF-1.7').file('../../escaped.txt', 'content');
  });
  await importPackageBytes(recipient, editedBytes);
  const rootDirectory = path.dirname(fileURLToPath(recipient.files.fileSystem.dataDirectoryUri));
  expect(readdirSync(rootDirectory, { recursive: true }).join()).not.toContain('escaped');
});

describe('refuses, and stores nothing of,', () => {
  test.each([
    ['an empty file', () => new Uint8Array(), /not a Pageline case package/],
    ['a PDF', () => '%PDF-1.7 and some more text than a zip record', /not a Pageline/],
    ['a truncated zip', () => bytes.subarray(0, bytes.length - 40), /incomplete/],
    ['a zip without case.json', () => rezipPackage((name) => `${name}.bak`), /not a Pageline/],
    ['a zip of two cases', () => rezipPackage((name) => name, ['b/case.json']), /more than one/],
    [
      'a password-protected zip',
      () => editDirectoryRecord('case.json', (record) => record.writeUInt16LE(1, 8)),
      /password/,
    ],
    [
      'another compression method',
      () => editDirectoryRecord('case.json', (record) => record.writeUInt16LE(9, 10)),
      /form that Pageline can’t read/,
    ],
    [
      'an entry that is larger than it declares',
      () => replaceEntryText('checksums.json', /"size": \d+(?![^]*"size")/, '"size": 10'),
      /“exhibits\/003 .*” in the package is damaged/,
    ],
    [
      'an unpacked size over the limit',
      () => replaceEntryText('checksums.json', /"size": \d+/, `"size": ${2 ** 31}`),
      /unpacks to more than the limit of 2,000 MB/,
    ],
    [
      'a changed line number in case.json',
      () => replaceEntryText('case.json', '"line":24', '"line":23'),
      /“case.json” in the package is damaged/,
    ],
    [
      'a changed word in a reporter’s file',
      () => replaceEntryText('transcripts/001 J Doe 2026-03-03.txt', 'written', 'printed'),
      /“transcripts\/001 .*” in the package is damaged/,
    ],
    [
      'a changed byte in an exhibit',
      () => Buffer.from(Buffer.from(bytes).toString('latin1').replace('%%EOF', '%%EOX'), 'latin1'),
      /“exhibits\/001 .*” in the package is damaged/,
    ],
  ])('%s', async (_, createBytes, expectedMessage) => {
    await expectRefusal(await createBytes(), expectedMessage);
  });

  const editPages = async ({ transcripts }, zip, edit) => {
    const { pagesEntry } = transcripts[1];
    const rows = (await zip.file(pagesEntry).async('string')).trimEnd().split('\n');
    zip.file(pagesEntry, edit(rows).join('\n'));
  };

  test.each([
    ['a newer format', (json) => Object.assign(json, { formatVersion: 3, markups: 0 }), /newer/],
    ['another program’s case.json', (json) => delete json.format, /not a Pageline/],
    ['a missing file', (json, zip) => zip.remove(json.exhibits[2].entry), /Report.pdf” is missing/],
    ['a missing list', (json) => delete json.markups, /case.json › markups/],
    ['an impossible date', (json) => (json.transcripts[1].date = '2026-02-30'), /1 › date/],
    ['a repeated id', (json) => json.markups.push(json.markups[0]), /case.json › markups/],
    ['a shared entry', ({ exhibits }) => (exhibits[0].entry = exhibits[1].entry), /entry names/],
    ['a folder cycle', ({ folders }) => (folders[1].parentId = folders[0].id), /› folders/],
    ['a missing code', (json) => (json.issueCodes = []), /designation refers to an issue code/],
    [
      'a missing transcript',
      ({ exhibits }) => (exhibits[0].transcriptId = 'gone'),
      /exhibit refers to a transcript/,
    ],
    [
      'another transcript’s code',
      ({ designations }) => (designations[0].issueCodeId = designations.at(-1).issueCodeId),
      /designation refers to an issue code/,
    ],
    [
      'a range outside its transcript',
      ({ designations }) => (designations.at(-1).range.end = { page: 512, line: 1 }),
      /509:1–512:1 lies outside its transcript, Nils Lindqvist/,
    ],
    [
      'a reversed range',
      ({ markups }) => (markups[0].range.start = { page: 2, line: 1 }),
      /2:1–1:2 lies outside/,
    ],
    ['a missing page', (json, zip) => editPages(json, zip, (rows) => rows.slice(0, -1)), /pages\//],
    [
      'a reporter’s file that ends before its spans',
      ({ transcripts }, zip) => zip.file(transcripts[0].sourceEntry, 'Short'),
      /› 0 › spans/,
    ],
    ['pages out of order', (json, zip) => editPages(json, zip, (rows) => rows.reverse()), /› 1/],
    [
      'a line number above 30',
      (json, zip) => editPages(json, zip, (rows) => rows.map((row) => row.replace('25]', '31]'))),
      /› 0 › lines/,
    ],
  ])('%s', async (_, edit, expectedMessage) => {
    await expectRefusal(await editPackage(bytes, edit), expectedMessage);
  });

  test('a package when the database runs out of space', async () => {
    await recipient.database.write((transaction) =>
      transaction.execute('PRAGMA max_page_count = 1'),
    );
    await expectRefusal(bytes, /out of storage space/);
  });

  test('a package when a file runs out of space', async () => {
    const { fileSystem } = recipient.files;
    const { openWriter } = fileSystem;
    fileSystem.openWriter = async (uri) => {
      const writer = await openWriter(uri);
      const failWrite = () => Promise.reject(new Error('ENOSPC: no space left on device'));
      return uri.endsWith('.pdf') ? { ...writer, write: failWrite } : writer;
    };
    await expectRefusal(bytes, /out of storage space/);
  });
});

test('a file over the size limit is refused without being read', async () => {
  const { uri } = await createPickedFile(recipient, 'large.zip', bytes);
  truncateSync(fileURLToPath(uri), PACKAGE_LIMITS.packageSize + 1);
  const openReader = jest.spyOn(recipient.files.fileSystem, 'openReader');
  expect(await openCasePackage(recipient, uri).catch(getUserMessage)).toContain('400 MB');
  expect(openReader).not.toHaveBeenCalled();
});

test('an entry count over the limit is refused', async () => {
  const replacement = jest.replaceProperty(PACKAGE_LIMITS, 'entryCount', 8);
  await expectRefusal(bytes, /limit of 8 files and folders/).finally(replacement.restore);
});

test('a changed byte anywhere is either refused with its cause or harmless', async () => {
  const expectedCase = await readComparableCase(sender, caseId);
  for (let offset = 0; offset < bytes.length; offset += 131) {
    const damagedBytes = bytes.slice();
    damagedBytes[offset] ^= 0x55;
    const result = await importPackageBytes(recipient, damagedBytes).catch((error) => error);
    if (result instanceof Error) expect(result).toHaveProperty('reason');
    else expect(await readComparableCase(recipient, result.id)).toEqual(expectedCase);
  }
});

test.each([0.01, 0.5, 1])('cancelling at progress %d stores nothing', async (cancelFraction) => {
  const controller = new AbortController();
  const onProgress = (fraction) => fraction >= cancelFraction && controller.abort();
  await expect(
    importPackageBytes(recipient, bytes, { signal: controller.signal, onProgress }),
  ).rejects.toBeInstanceOf(CancellationError);
  await expectNothingStored();
});

test('a package of format version 1 gets the legends of its original files', async () => {
  const bytes = await editPackage(readFileSync(VERSION_1_PATH), async (manifest, zip) => {
    zip.remove('checksums.json');
    for (const { sourceEntry, pagesEntry } of manifest.transcripts) {
      const [firstRow] = (await zip.file(pagesEntry).async('string')).split('\n');
      const { lines, texts } = JSON.parse(firstRow);
      const rows = lines.map((line, index) => `${line}  ${texts[index]}`);
      zip.file(sourceEntry, ['CONFIDENTIAL', ...rows].join('\n'), { createFolders: false });
    }
  });
  const { id } = await importPackageBytes(recipient, bytes);
  const [transcript] = await listTranscripts(recipient.database, id);
  const [firstPage] = await getPages(recipient.database, transcript.id);
  expect(firstPage.legend).toEqual({ text: 'CONFIDENTIAL', level: 'confidential' });
});

describe('a package of format version 1', () => {
  let imported;
  let doe;
  let designation;

  beforeEach(async () => {
    const { id } = await importPackageBytes(recipient, readFileSync(VERSION_1_PATH));
    imported = await readComparableCase(recipient, id);
    [doe] = await listTranscripts(recipient.database, id);
    [designation] = await listDesignations(recipient.database, doe.id);
  });

  test('keeps every record', () => {
    expect(mapValues(imported, (rows) => rows.length)).toEqual({
      transcripts: 2,
      witnesses: 2,
      examinations: 2,
      folders: 2,
      folder_items: 3,
      issue_codes: 5,
      designations: 5,
      counter_links: 1,
      markups: 5,
      restrictions: 0,
      errata: 0,
      exhibits: 3,
    });
  });

  test('keeps the fields of a transcript and a designation', () => {
    expect(doe).toMatchObject({ deponent: 'J. Doe', date: '2026-03-03', volume: 2, pageCount: 3 });
    expect(designation).toMatchObject({ note: 'PRIVATE note', flagged: true });
  });

  test('keeps the text of a range, and gets line tags', async () => {
    const [lines] = await getLinesOfRanges(recipient.database, doe.id, [designation.range]);
    expect(lines[4]).toMatchObject({
      page: 2,
      line: 3,
      text: 'Q.  Was there written notice?',
      tag: { role: 'question', startsTurn: true },
    });
  });

  test('keeps the link from a counter to the designation that it answers', () => {
    expect(imported.counter_links[0].answered_id).toMatchObject({
      objections: '["PRIVATE hearsay"]',
      ruling: 'sustained',
      issue_code_id: { party_name: 'PRIVATE party', set_kind: 'affirmative' },
    });
  });
});
