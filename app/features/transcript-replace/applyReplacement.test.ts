import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import {
  addDesignation,
  addIssueCode,
  addMarkup,
  addTranscript,
  buildPages,
  buildPagesFromTexts,
  buildTranscriptText,
  parseRange,
} from '../../../test/helpers/fixtures';
import { createTemporaryDirectory, createTestData } from '../../../test/helpers/testData';
import { CancellationError } from '@/data/core/errors';
import {
  listDesignations,
  updateDesignation,
  upsertDesignations,
} from '@/data/repositories/designationRepository';
import { listMarkups } from '@/data/repositories/markupRepository';
import { getTranscript, updateTranscript } from '@/data/repositories/transcriptRepository';
import { getPages } from '@/data/repositories/transcriptTextRepository';
import { createCase } from '@/features/cases/caseActions';
import { applyReplacement } from './applyReplacement';
import { planReplacement } from './planReplacement';
import { countMatches } from './resolutions';

const ROUGH_TEXTS = buildPages().flatMap(({ lines }) => lines.map(({ text }) => text));
/** Five lines later than the rough draft, and without its 3:11 to 3:16. */
const FINAL_PAGES = buildPagesFromTexts([
  ...Array(5).fill('APPEARANCES'),
  ...ROUGH_TEXTS.slice(0, 60),
  ...ROUGH_TEXTS.slice(66),
]);

function createFile(text) {
  const filePath = path.join(createTemporaryDirectory(), 'final.txt');
  writeFileSync(filePath, text);
  return { uri: pathToFileURL(filePath).href, name: 'final.txt', size: text.length };
}

async function setUp() {
  const data = await createTestData();
  const { id: caseId } = await createCase(data, 'Smith v. Acme');
  const transcript = await addTranscript(data, caseId);
  const code = await addIssueCode(data, caseId, { transcriptId: transcript.id });
  return {
    data,
    caseId,
    transcript,
    designate: (citation, fields) => addDesignation(data, transcript.id, code.id, citation, fields),
    makePlan: (pages = FINAL_PAGES, options) =>
      planReplacement(data, transcript.id, createFile(buildTranscriptText(pages)), options),
  };
}

const getStoredPath = (data, filePath) => fileURLToPath(data.files.getUri(filePath));
const readTable = (data, table) => data.database.getAll(`SELECT * FROM ${table}`);

async function readState(data) {
  const tables = ['transcripts', 'transcript_pages', 'designations', 'markups'];
  return [
    readdirSync(getStoredPath(data, '')),
    await Promise.all(tables.map((table) => readTable(data, table))),
  ];
}

test('designations move with their notes, objections and counter links', async () => {
  const { data, transcript, designate, makePlan } = await setUp();
  const { id } = await designate('1:21-1:24', { note: 'Key', flagged: true });
  const counter = await designate('2:1-2:2');
  await data.database.write(async (transaction) => {
    await updateDesignation(transaction, id, { objections: ['802 Hearsay'], ruling: 'overruled' });
    await upsertDesignations(transaction, [{ ...counter, answeredIds: [id] }]);
  });
  const [first, second] = await listDesignations(data.database, transcript.id);
  await applyReplacement(data, await makePlan(), new Map());
  expect(await listDesignations(data.database, transcript.id)).toEqual([
    { ...first, range: parseRange('2:1-2:4') },
    { ...second, range: parseRange('2:6-2:7') },
  ]);
});

test('markup and the reading position move', async () => {
  const { data, transcript, makePlan } = await setUp();
  const note = await addMarkup(data, transcript.id, 'note', '2:3', 'Check the log');
  await data.database.write((transaction) =>
    updateTranscript(transaction, transcript.id, { lastPosition: { page: 2, line: 22 } }),
  );
  await applyReplacement(data, await makePlan(), new Map());
  expect(await listMarkups(data.database, transcript.id)).toEqual([
    { ...note, range: parseRange('2:8') },
  ]);
  expect((await getTranscript(data.database, transcript.id)).lastPosition).toEqual({
    page: 3,
    line: 2,
  });
});

test('folders, exhibits and transcript-scoped codes stay attached', async () => {
  const { data, caseId, transcript, designate, makePlan } = await setUp();
  await designate('1:3');
  await data.database.write(async (transaction) => {
    await transaction.run("INSERT INTO folders VALUES ('f', ?, NULL, 'Liability', 0)", [caseId]);
    await transaction.run("INSERT INTO folder_items VALUES ('f', ?)", [transcript.id]);
    await transaction.run(
      "INSERT INTO exhibits (id, case_id, transcript_id, label, file_path, added_at) VALUES ('e', ?, ?, 'Exhibit 1', 'e.pdf', '')",
      [caseId, transcript.id],
    );
  });
  const readTables = () =>
    Promise.all(['folder_items', 'exhibits', 'issue_codes'].map((table) => readTable(data, table)));
  const expectedRows = await readTables();
  await applyReplacement(data, await makePlan(), new Map());
  expect(await readTables()).toEqual(expectedRows);
});

test('the text, the stored file and the details become the new ones', async () => {
  const { data, transcript, makePlan } = await setUp();
  const details = {
    deponent: 'Jordan Doe',
    date: '2026-03-04',
    volume: 2,
    proceeding: 'deposition',
  };
  await applyReplacement(data, await makePlan(), new Map(), details);
  const replaced = await getTranscript(data.database, transcript.id);
  expect(replaced).toMatchObject({ ...details, sourceFileName: 'final.txt', lineCount: 74 });
  expect(await getPages(data.database, transcript.id)).toMatchObject(FINAL_PAGES);
  expect(readFileSync(getStoredPath(data, replaced.filePath), 'utf8')).toBe(
    buildTranscriptText(FINAL_PAGES),
  );
  expect(existsSync(getStoredPath(data, transcript.filePath))).toBe(false);
});

test('identical text needs no alignment', async () => {
  const { designate, makePlan } = await setUp();
  await designate('1:3');
  const plan = await makePlan(buildPages());
  expect(plan.alignment).toBeNull();
  expect(countMatches(plan.matches)).toEqual({ movedCount: 0, unmovedCount: 1, reviewCount: 0 });
});

test("the user's decisions are applied", async () => {
  const { data, transcript, designate, makePlan } = await setUp();
  const designation = await designate('3:12-3:13');
  const flag = await addMarkup(data, transcript.id, 'flag', '3:14');
  await applyReplacement(
    data,
    await makePlan(),
    new Map([
      [designation.id, parseRange('1:2')],
      [flag.id, 'delete'],
    ]),
  );
  expect(await listDesignations(data.database, transcript.id)).toEqual([
    { ...designation, range: parseRange('1:2') },
  ]);
  expect(await listMarkups(data.database, transcript.id)).toEqual([]);
});

test('an undecided range stops the replacement, and nothing changes', async () => {
  const { data, designate, makePlan } = await setUp();
  await designate('1:3');
  await designate('3:12-3:13');
  const expectedState = await readState(data);
  await expect(applyReplacement(data, await makePlan(), new Map())).rejects.toThrow(
    'no resolution',
  );
  expect(await readState(data)).toEqual(expectedState);
});

test('a failure at the last step changes nothing', async () => {
  const { data, designate, makePlan } = await setUp();
  await designate('1:3');
  const expectedState = await readState(data);
  const details = { deponent: 'J. Doe', date: 'no date', volume: null, proceeding: 'deposition' };
  await expect(applyReplacement(data, await makePlan(), new Map(), details)).rejects.toMatchObject({
    message: expect.stringContaining('CHECK'),
  });
  expect(await readState(data)).toEqual(expectedState);
});

test('a designation made after the plan stops the replacement', async () => {
  const { data, designate, makePlan } = await setUp();
  const plan = await makePlan();
  await designate('1:3');
  await expect(applyReplacement(data, plan, new Map())).rejects.toMatchObject({
    userMessage: expect.stringContaining('nothing was replaced'),
  });
});

test('planning can be cancelled', async () => {
  const { makePlan } = await setUp();
  const controller = new AbortController();
  const onProgress = (fraction) => fraction > 0.4 && controller.abort();
  await expect(
    makePlan(FINAL_PAGES, { signal: controller.signal, onProgress }),
  ).rejects.toBeInstanceOf(CancellationError);
});
