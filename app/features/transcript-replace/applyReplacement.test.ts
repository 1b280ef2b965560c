import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createNodeDataServices } from '../../../dev/node/nodeDataServices';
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
import { createPickedFile } from '../../../test/helpers/importFiles';
import { createTemporaryDirectory, createTestData } from '../../../test/helpers/testData';
import { CancellationError } from '@/data/core/errors';
import { formatCitation } from '@/data/ranges/lineRange';
import {
  listDesignations,
  updateDesignation,
  upsertDesignations,
} from '@/data/repositories/designationRepository';
import { listMarkups } from '@/data/repositories/markupRepository';
import { listReplacedVersions } from '@/data/repositories/replacedVersionRepository';
import { getTranscript, updateTranscript } from '@/data/repositories/transcriptRepository';
import { getPages } from '@/data/repositories/transcriptTextRepository';
import { deleteDesignations, editDesignation } from '@/features/annotations/designationActions';
import { createCase, deleteCase } from '@/features/cases/caseActions';
import { deleteIssueCode } from '@/features/issue-codes/issueCodeActions';
import { deleteTranscript } from '@/features/transcripts/deleteTranscript';
import { applyReplacement, deleteReplacedVersion } from './applyReplacement';
import { planReplacement, planRestoration } from './planReplacement';
import { countMatches } from './resolutions';

const ROUGH_TEXTS = buildPages().flatMap(({ lines }) => lines.map(({ text }) => text));
/** Five lines later than the rough draft, and without its 3:11 to 3:16. */
const FINAL_PAGES = buildPagesFromTexts([
  ...Array(5).fill('APPEARANCES'),
  ...ROUGH_TEXTS.slice(0, 60),
  ...ROUGH_TEXTS.slice(66),
]);

async function createFixture() {
  const services = createNodeDataServices(createTemporaryDirectory());
  const data = await createTestData(services);
  const { id: caseId } = await createCase(data, 'Smith v. Acme');
  const transcript = await addTranscript(data, caseId);
  const code = await addIssueCode(data, caseId, { transcriptId: transcript.id });
  return {
    services,
    data,
    code,
    caseId,
    transcript,
    createDesignation: (citation, fields) =>
      addDesignation(data, transcript.id, code.id, citation, fields),
    createPlan: async (pages = FINAL_PAGES, options) => {
      const file = await createPickedFile(data, 'final.txt', buildTranscriptText(pages));
      return planReplacement(data, transcript.id, file, options);
    },
  };
}

const getStoredPath = (data, filePath) => fileURLToPath(data.files.getUri(filePath));
const readTable = (data, table) => data.database.getAll(`SELECT * FROM ${table}`);

async function readState(data) {
  const tables = [
    'transcripts',
    'transcript_pages',
    'designations',
    'markups',
    'replaced_versions',
  ];
  return [
    readdirSync(getStoredPath(data, '')),
    await Promise.all(tables.map((table) => readTable(data, table))),
  ];
}

test('designations move with their notes, objections and counter links', async () => {
  const { data, transcript, createDesignation, createPlan } = await createFixture();
  const { id } = await createDesignation('1:21-1:24', { note: 'Key', flagged: true });
  const counter = await createDesignation('2:1-2:2');
  await data.database.write(async (transaction) => {
    await updateDesignation(transaction, id, { objections: ['802 Hearsay'], ruling: 'overruled' });
    await upsertDesignations(transaction, [{ ...counter, answeredIds: [id] }]);
  });
  const [first, second] = await listDesignations(data.database, transcript.id);
  await applyReplacement(data, await createPlan(), new Map());
  expect(await listDesignations(data.database, transcript.id)).toEqual([
    { ...first, range: parseRange('2:1-2:4') },
    { ...second, range: parseRange('2:6-2:7') },
  ]);
});

test('markup moves', async () => {
  const { data, transcript, createPlan } = await createFixture();
  const note = await addMarkup(data, transcript.id, 'note', '2:3', 'Check the log');
  await applyReplacement(data, await createPlan(), new Map());
  expect(await listMarkups(data.database, transcript.id)).toEqual([
    { ...note, range: parseRange('2:8') },
  ]);
});

test('the reading position moves', async () => {
  const { data, transcript, createPlan } = await createFixture();
  await data.database.write((transaction) =>
    updateTranscript(transaction, transcript.id, { lastPosition: { page: 2, line: 22 } }),
  );
  await applyReplacement(data, await createPlan(), new Map());
  expect((await getTranscript(data.database, transcript.id)).lastPosition).toEqual({
    page: 3,
    line: 2,
  });
});

test('folders, exhibits and transcript-scoped codes stay attached', async () => {
  const { data, caseId, transcript, createDesignation, createPlan } = await createFixture();
  await createDesignation('1:3');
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
  await applyReplacement(data, await createPlan(), new Map());
  expect(await readTables()).toEqual(expectedRows);
});

test('the text, the stored file and the details become the new ones', async () => {
  const { data, transcript, createPlan } = await createFixture();
  const details = {
    deponent: 'Jordan Doe',
    date: '2026-03-04',
    volume: 2,
    proceeding: 'deposition',
  };
  await applyReplacement(data, await createPlan(FINAL_PAGES, { details }), new Map());
  const replaced = await getTranscript(data.database, transcript.id);
  expect(replaced).toMatchObject({ ...details, sourceFileName: 'final.txt', lineCount: 74 });
  expect(await getPages(data.database, transcript.id)).toMatchObject(FINAL_PAGES);
  expect(readFileSync(getStoredPath(data, replaced.filePath), 'utf8')).toBe(
    buildTranscriptText(FINAL_PAGES),
  );
});

test('identical text needs no alignment', async () => {
  const { createDesignation, createPlan } = await createFixture();
  await createDesignation('1:3');
  const plan = await createPlan(buildPages());
  expect(plan.alignment).toBeNull();
  expect(countMatches(plan.matches)).toEqual({
    movedCount: 0,
    unmovedCount: 1,
    changedCount: 0,
    reviewCount: 0,
  });
});

test("the user's decisions are applied", async () => {
  const { data, transcript, createDesignation, createPlan } = await createFixture();
  const designation = await createDesignation('3:12-3:13');
  const flag = await addMarkup(data, transcript.id, 'flag', '3:14');
  await applyReplacement(
    data,
    await createPlan(),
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
  const { data, createDesignation, createPlan } = await createFixture();
  await createDesignation('1:3');
  await createDesignation('3:12-3:13');
  const expectedState = await readState(data);
  await expect(applyReplacement(data, await createPlan(), new Map())).rejects.toThrow(
    'resolutions has no entry',
  );
  expect(await readState(data)).toEqual(expectedState);
});

test('a failure at the last step changes nothing', async () => {
  const { data, createDesignation, createPlan } = await createFixture();
  await createDesignation('1:3');
  const expectedState = await readState(data);
  const details = { deponent: 'J. Doe', date: 'no date', volume: null, proceeding: 'deposition' };
  const plan = await createPlan(FINAL_PAGES, { details });
  await expect(applyReplacement(data, plan, new Map())).rejects.toMatchObject({
    message: expect.stringContaining('CHECK'),
  });
  expect(await readState(data)).toEqual(expectedState);
});

test('a designation made after the plan stops the replacement', async () => {
  const { data, createDesignation, createPlan } = await createFixture();
  const plan = await createPlan();
  await createDesignation('1:3');
  await expect(applyReplacement(data, plan, new Map())).rejects.toMatchObject({
    userMessage: expect.stringContaining('nothing was replaced'),
  });
});

test('planning can be cancelled', async () => {
  const { createPlan } = await createFixture();
  const controller = new AbortController();
  const onProgress = (fraction) => fraction > 0.4 && controller.abort();
  await expect(
    createPlan(FINAL_PAGES, { signal: controller.signal, onProgress }),
  ).rejects.toBeInstanceOf(CancellationError);
});

test('designations that get equal ranges are combined', async () => {
  const { data, transcript, createDesignation, createPlan } = await createFixture();
  await createDesignation('1:3', { note: 'First' });
  const { id } = await createDesignation('3:12', { note: 'Second' });
  await applyReplacement(data, await createPlan(), new Map([[id, parseRange('1:8')]]));
  expect(await listDesignations(data.database, transcript.id)).toMatchObject([
    { range: parseRange('1:8'), note: expect.stringMatching(/First[^]*Second/) },
  ]);
});

test('the plan names what the new caption contradicts', async () => {
  const { createPlan } = await createFixture();
  const caption = ['DEPOSITION OF JANE ROE', 'VOLUME 2', 'Taken on March 9, 2026'];
  const { conflicts } = await createPlan(buildPagesFromTexts([...caption, ...ROUGH_TEXTS]));
  expect(conflicts.map(({ newValue }) => newValue)).toEqual(['Jane Roe', '2026-03-09', 2]);
});

describe('restoring the replaced version', () => {
  async function restoreVersion(data, version, resolutions = new Map()) {
    return applyReplacement(data, await planRestoration(data, version), resolutions);
  }

  async function readContent({ database }, transcriptId) {
    return {
      transcript: {
        ...(await getTranscript(database, transcriptId)),
        textVersion: null,
        witnessId: null,
      },
      pages: await getPages(database, transcriptId),
      designations: await listDesignations(database, transcriptId),
      markups: await listMarkups(database, transcriptId),
    };
  }

  async function listCitations({ database }, transcriptId) {
    const designations = await listDesignations(database, transcriptId);
    return designations.map(({ range }) => formatCitation(range));
  }

  test('after a restart returns the text, the file, and deleted and combined ranges', async () => {
    const { services, data, transcript, createDesignation, createPlan } = await createFixture();
    await createDesignation('1:3', { note: 'First' });
    const combined = await createDesignation('3:12', { note: 'Second', flagged: true });
    const deleted = await createDesignation('3:13-3:14', { note: 'Third' });
    const counter = await createDesignation('2:1');
    await data.database.write((transaction) =>
      upsertDesignations(transaction, [
        { ...counter, answeredIds: [combined.id, deleted.id].sort() },
      ]),
    );
    const note = await addMarkup(data, transcript.id, 'note', '3:14', 'Check the log');
    await addMarkup(data, transcript.id, 'highlight', '2:3-2:5');
    const expectedContent = await readContent(data, transcript.id);
    const details = { deponent: 'Sam Roe', date: '2026-05-05', volume: 2, proceeding: 'hearing' };
    const resolutions = new Map([
      [combined.id, parseRange('1:8')],
      [deleted.id, 'delete'],
      [note.id, 'delete'],
    ]);
    await applyReplacement(data, await createPlan(FINAL_PAGES, { details }), resolutions);

    const restartedData = await createTestData(services);
    const [version] = await listReplacedVersions(restartedData.database, transcript.id);
    await restoreVersion(restartedData, version);

    const content = await readContent(restartedData, transcript.id);
    content.designations.forEach(({ answeredIds }) => answeredIds.sort());
    expect(content).toEqual(expectedContent);
    expect(existsSync(getStoredPath(data, transcript.filePath))).toBe(true);
  });

  test('keeps later edits, and moves later ranges to their words', async () => {
    const { data, transcript, createDesignation, createPlan } = await createFixture();
    const edited = await createDesignation('1:3');
    const extended = await createDesignation('1:11');
    const deleted = await createDesignation('1:21');
    const version = await applyReplacement(data, await createPlan(), new Map());
    await editDesignation(data, edited.id, { note: 'Later note' });
    await data.database.write((transaction) =>
      updateDesignation(transaction, extended.id, { range: parseRange('1:16-1:19') }),
    );
    await deleteDesignations(data, [deleted.id]);
    await createDesignation('1:13');

    await restoreVersion(data, version);

    expect(await listDesignations(data.database, transcript.id)).toMatchObject([
      { range: parseRange('1:3'), note: 'Later note' },
      { range: parseRange('1:8') },
      { range: parseRange('1:11-1:14') },
    ]);
  });

  test('needs a decision on a later range whose words the version lacks', async () => {
    const { data, createDesignation, createPlan } = await createFixture();
    const version = await applyReplacement(data, await createPlan(), new Map());
    await createDesignation('1:2');
    expect(countMatches((await planRestoration(data, version)).matches).reviewCount).toBe(1);
  });

  test('leaves out a deleted designation whose issue code no longer exists', async () => {
    const { data, code, transcript, createDesignation, createPlan } = await createFixture();
    const { id } = await createDesignation('3:12');
    const version = await applyReplacement(data, await createPlan(), new Map([[id, 'delete']]));
    await deleteIssueCode(data, code.id, null);
    await restoreVersion(data, version);
    expect(await listCitations(data, transcript.id)).toEqual([]);
  });

  test('can itself be undone', async () => {
    const { data, transcript, createDesignation, createPlan } = await createFixture();
    await createDesignation('1:3');
    const roughVersion = await applyReplacement(data, await createPlan(), new Map());
    const expectedContent = await readContent(data, transcript.id);
    await restoreVersion(data, await restoreVersion(data, roughVersion));
    expect(await readContent(data, transcript.id)).toEqual(expectedContent);
  });

  test('matches by words after a further Replace', async () => {
    const { data, transcript, createDesignation, createPlan } = await createFixture();
    await createDesignation('1:3');
    const roughVersion = await applyReplacement(data, await createPlan(), new Map());
    await applyReplacement(data, await createPlan(buildPagesFromTexts(ROUGH_TEXTS, 7)), new Map());
    await restoreVersion(data, roughVersion);
    expect(await listCitations(data, transcript.id)).toEqual(['1:3']);
  });

  test('is refused if the version was deleted after the plan', async () => {
    const { data, createPlan } = await createFixture();
    const version = await applyReplacement(data, await createPlan(), new Map());
    const plan = await planRestoration(data, version);
    await deleteReplacedVersion(data, version);
    await expect(applyReplacement(data, plan, new Map())).rejects.toThrow('changed after');
  });
});

test.each([
  ['the version', ({ data }, version) => deleteReplacedVersion(data, version)],
  ['the transcript', ({ data, transcript }) => deleteTranscript(data, transcript.id)],
  ['the case', ({ data, caseId }) => deleteCase(data, caseId)],
])('deleting %s deletes the replaced pages and file', async (_target, deleteTarget) => {
  const context = await createFixture();
  const { data, createPlan } = context;
  const version = await applyReplacement(data, await createPlan(), new Map());
  await deleteTarget(context, version);
  expect(await readTable(data, 'replaced_pages')).toEqual([]);
  expect(existsSync(getStoredPath(data, version.filePath))).toBe(false);
});
