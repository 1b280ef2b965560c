import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { addTranscript } from '../../../test/helpers/fixtures';
import {
  buildDepositionText,
  createPickedFile,
  PDF_CONTENT,
} from '../../../test/helpers/importFiles';
import { createTestData } from '../../../test/helpers/testData';
import { CancellationError, UserFacingError } from '@/data/core/errors';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { getPages } from '@/data/repositories/transcriptTextRepository';
import { createCase } from '@/features/cases/caseActions';
import { toSourceFile } from '@/features/storage/sourceFile';
import { ImportQueue } from './ImportQueue';
import { importReadyFiles } from './importReadyFiles';

let data;
let caseId;
let queue;

beforeEach(async () => {
  data = await createTestData();
  caseId = (await createCase(data, 'Smith v. Acme')).id;
  queue = new ImportQueue(data, 'transcript');
});

async function createSource(name, content = buildDepositionText()) {
  return toSourceFile(await createPickedFile(data, name, content));
}

function createStalledSource(name) {
  const getLocalFile = ({ signal }) =>
    new Promise((_, reject) => {
      signal.addEventListener('abort', () => reject(new CancellationError()));
    });
  return { name, size: null, getLocalFile };
}

function getItems() {
  return queue.store.getState().items;
}

function getStatuses() {
  return getItems().map(({ status }) => status);
}

function waitForState(predicate) {
  return new Promise((resolve) => queue.store.subscribe((state) => predicate(state) && resolve()));
}

function importReadyItems(handlers = {}) {
  return importReadyFiles(data, queue, caseId, handlers);
}

async function listFileNames() {
  const transcripts = await listTranscripts(data.database, caseId);
  return transcripts.map(({ sourceFileName }) => sourceFileName);
}

test('invalid and incomplete files do not block the complete ones', async () => {
  await queue.addFiles([
    await createSource('scan.pdf', PDF_CONTENT),
    await createSource('undated.txt', buildDepositionText({ date: null })),
    await createSource('notes.txt', 'Call the reporter.'),
    await createSource('doe.txt'),
  ]);
  expect(await importReadyItems()).toBe(1);
  expect(getStatuses()).toEqual(['rejected', 'valid', 'rejected', 'imported']);
  expect(await listFileNames()).toEqual(['doe.txt']);
});

test('a checked file is imported without a second read', async () => {
  await queue.addFiles([await createSource('doe.txt')]);
  const readBytes = jest.spyOn(data.files.fileSystem, 'readBytes');
  expect(await importReadyItems()).toBe(1);
  expect(readBytes).not.toHaveBeenCalled();
});

test('a file that is too large to keep in memory is read again for its import', async () => {
  const padding = `${' '.repeat(1000)}\n`.repeat(5000);
  await queue.addFiles([await createSource('doe.txt', buildDepositionText() + padding)]);
  const readBytes = jest.spyOn(data.files.fileSystem, 'readBytes');
  expect(await importReadyItems()).toBe(1);
  expect(readBytes).toHaveBeenCalledTimes(1);
});

test('300 files import with one action', async () => {
  const names = Array.from({ length: 300 }, (_, index) => `volume-${index}.txt`);
  await queue.addFiles(await Promise.all(names.map((name) => createSource(name))));
  expect(await importReadyItems()).toBe(300);
  expect(await listFileNames()).toEqual(names);
});

test('an item holds no pages', async () => {
  await queue.addFiles([await createSource('doe.txt')]);
  expect(JSON.stringify(getItems()[0]).length).toBeLessThan(buildDepositionText().length);
});

test('a file over the size limit is rejected without being downloaded', async () => {
  const getLocalFile = jest.fn();
  await queue.addFiles([{ name: 'large.txt', size: 30 * 1024 * 1024, getLocalFile }]);
  expect(getItems()).toMatchObject([{ errorMessage: expect.stringContaining('25 MB') }]);
  expect(getLocalFile).not.toHaveBeenCalled();
});

describe('a failed download', () => {
  beforeEach(async () => {
    const source = await createSource('doe.txt');
    jest.spyOn(source, 'getLocalFile').mockRejectedValueOnce(new UserFacingError('', 'Timed out.'));
    await queue.addFiles([source]);
  });

  test('has its error message', () => {
    expect(getItems()).toMatchObject([{ status: 'failed', errorMessage: 'Timed out.' }]);
  });

  test('can be retried', async () => {
    await queue.retryItems(getItems()[0].id);
    expect(getStatuses()).toEqual(['valid']);
  });
});

test('a stalled download does not block the next file, and cancelling ends it', async () => {
  const checking = queue.addFiles([createStalledSource('a.txt'), await createSource('b.txt')]);
  await waitForState(({ items }) => items[1].status === 'valid');
  queue.cancel();
  await checking;
  expect(getStatuses()).toEqual(['cancelled', 'valid']);
  expect(queue.store.getState().activity).toBeNull();
});

describe('a cancelled import', () => {
  let savedCount;

  beforeEach(async () => {
    await queue.addFiles([await createSource('a.txt'), await createSource('b.txt')]);
    const unsubscribe = data.database.subscribe(() => queue.cancel());
    savedCount = await importReadyItems();
    unsubscribe();
  });

  test('keeps the file that it saved', async () => {
    expect(savedCount).toBe(1);
    expect(await listFileNames()).toEqual(['a.txt']);
  });

  test('leaves the other file ready', async () => {
    expect(await importReadyItems()).toBe(1);
    expect(await listFileNames()).toEqual(['a.txt', 'b.txt']);
  });
});

test('a double tap imports each file once', async () => {
  await queue.addFiles([await createSource('a.txt')]);
  await Promise.all([importReadyItems(), importReadyItems()]);
  expect(await listFileNames()).toEqual(['a.txt']);
});

describe('an import onto a full disk', () => {
  let savedCount;

  beforeEach(async () => {
    await queue.addFiles([await createSource('a.txt')]);
    const [{ id, draft }] = getItems();
    queue.updateDraft(id, { ...draft, details: { ...draft.details, deponent: 'Typed Name' } });
    jest.spyOn(data.files.fileSystem, 'writeBytes').mockRejectedValueOnce(new Error('ENOSPC'));
    savedCount = await importReadyItems();
  });

  test('saves nothing, and the item has the cause', () => {
    expect(savedCount).toBe(0);
    expect(getItems()).toMatchObject([{ errorMessage: expect.stringContaining('out of storage') }]);
  });

  test('keeps the typed details for a retry', async () => {
    await importReadyItems();
    expect(await listTranscripts(data.database, caseId)).toMatchObject([
      { deponent: 'Typed Name' },
    ]);
  });
});

test('clear deletes the temporary copies', async () => {
  const file = await createPickedFile(data, 'a.txt', buildDepositionText());
  await queue.addFiles([toSourceFile(file)]);
  await queue.clear();
  expect(existsSync(fileURLToPath(file.uri))).toBe(false);
});

test('a name that differs only in case or spacing joins the existing witness', async () => {
  await addTranscript(data, caseId, { deponent: 'JORDAN  DOE', sourceFileName: 'first.txt' });
  await queue.addFiles([await createSource('second.txt')]);
  await importReadyItems();
  const transcripts = await listTranscripts(data.database, caseId);
  expect(new Set(transcripts.map(({ deponent }) => deponent)).size).toBe(1);
});

test('a converted file reads as Windows text and is stored byte for byte', async () => {
  const text = buildDepositionText({
    textByPosition: { '2:1': 'A.  The caf\xe9 wasn\x92t open.' },
  });
  const bytes = Buffer.from(text, 'latin1');
  await queue.addFiles([await createSource('doe.txt', bytes)]);
  await queue.answerQuestion([getItems()[0].id], { convert: true });
  await importReadyItems();
  const [{ id, filePath }] = await listTranscripts(data.database, caseId);
  expect((await getPages(data.database, id))[1].lines[0].text).toBe('A.  The café wasn’t open.');
  expect(readFileSync(fileURLToPath(data.files.getUri(filePath)))).toEqual(bytes);
});

test.each(['ptx', 'lef', 'mdb', 'cms', 'xmef', 'pdf'])(
  'a .%s file is refused with the specification’s message and its format',
  async (format) => {
    await queue.addFiles([await createSource(`DOE.${format.toUpperCase()}`)]);
    expect(getItems()).toMatchObject([
      {
        errorMessage: 'Not a court-reporter transcript (TXT with page/line numbers required)',
        error: { format },
      },
    ]);
  },
);

describe('duplicates', () => {
  function createAnswerMock(choice, appliesToRemaining = false) {
    return jest.fn(async ({ targetId }) => ({ choice, targetId, appliesToRemaining }));
  }

  test('the same name with another line count is no duplicate', async () => {
    await addTranscript(data, caseId, { sourceFileName: 'doe.txt' });
    await queue.addFiles([await createSource('doe.txt', buildDepositionText({ pageCount: 4 }))]);
    const askAboutDuplicate = jest.fn();
    expect(await importReadyItems({ askAboutDuplicate })).toBe(1);
    expect(askAboutDuplicate).not.toHaveBeenCalled();
  });

  test('a duplicate within the batch is asked about after the other files are saved', async () => {
    await queue.addFiles(
      await Promise.all(['a.txt', 'a.txt', 'b.txt'].map((name) => createSource(name))),
    );
    let namesWhenAsked;
    await importReadyItems({
      askAboutDuplicate: async () => {
        namesWhenAsked = await listFileNames();
        return { choice: 'keepBoth', appliesToRemaining: false };
      },
    });
    expect(namesWhenAsked).toEqual(['a.txt', 'b.txt']);
    expect(await listFileNames()).toEqual(['a.txt', 'b.txt', 'a.txt']);
  });

  test('one answer can apply to the remaining duplicates', async () => {
    await addTranscript(data, caseId, { sourceFileName: 'a.txt' });
    await queue.addFiles([await createSource('a.txt'), await createSource('A.TXT')]);
    const askAboutDuplicate = createAnswerMock('skip', true);
    expect(await importReadyItems({ askAboutDuplicate })).toBe(0);
    expect(askAboutDuplicate.mock.calls).toMatchObject([[{ remainingCount: 1 }]]);
    expect(getItems()).toEqual([]);
  });

  test('Replace targets the duplicate of the same volume', async () => {
    await addTranscript(data, caseId, { sourceFileName: 'a.txt', volume: 1 });
    const { id } = await addTranscript(data, caseId, { sourceFileName: 'a.txt', volume: 2 });
    const text = buildDepositionText({ textByPosition: { '1:6': 'VOLUME II' } });
    await queue.addFiles([await createSource('a.txt', text)]);
    const replaceTranscript = jest.fn(async () => true);
    await importReadyItems({ askAboutDuplicate: createAnswerMock('replace'), replaceTranscript });
    expect(replaceTranscript.mock.calls[0][0].id).toBe(id);
  });

  test('Replace has no default target if the details fit two duplicates equally', async () => {
    await addTranscript(data, caseId, { sourceFileName: 'a.txt', volume: 1 });
    await addTranscript(data, caseId, { sourceFileName: 'a.txt', volume: 2 });
    await queue.addFiles([await createSource('a.txt')]);
    const askAboutDuplicate = createAnswerMock('skip');
    await importReadyItems({ askAboutDuplicate });
    expect(askAboutDuplicate.mock.calls).toMatchObject([
      [{ targetId: null, duplicates: [{}, {}] }],
    ]);
  });

  test('Replace for all asks again about a file of another volume', async () => {
    await addTranscript(data, caseId, { sourceFileName: 'a.txt', volume: 1 });
    const text = buildDepositionText({ textByPosition: { '1:6': 'VOLUME II' } });
    await queue.addFiles([await createSource('a.txt'), await createSource('a.txt', text)]);
    const askAboutDuplicate = createAnswerMock('replace', true);
    await importReadyItems({ askAboutDuplicate, replaceTranscript: async () => true });
    expect(askAboutDuplicate).toHaveBeenCalledTimes(2);
  });

  test('Replace keeps a corrected name, date and volume', async () => {
    const details = { deponent: 'Jordan A. Doe', date: '2026-03-04', volume: 2 };
    await addTranscript(data, caseId, { sourceFileName: 'a.txt', ...details });
    await queue.addFiles([await createSource('a.txt')]);
    const replaceTranscript = jest.fn(async () => true);
    await importReadyItems({ askAboutDuplicate: createAnswerMock('replace'), replaceTranscript });
    expect(replaceTranscript.mock.calls[0][2]).toMatchObject(details);
  });

  test('Replace targets the duplicate of the same witness', async () => {
    await addTranscript(data, caseId, { sourceFileName: 'a.txt', deponent: 'Anna Roe' });
    const { id } = await addTranscript(data, caseId, {
      sourceFileName: 'a.txt',
      deponent: 'Jordan Doe',
    });
    await queue.addFiles([await createSource('a.txt')]);
    const replaceTranscript = jest.fn(async () => false);
    await importReadyItems({ askAboutDuplicate: createAnswerMock('replace'), replaceTranscript });
    expect(replaceTranscript.mock.calls[0][0].id).toBe(id);
    expect(getStatuses()).toEqual(['valid']);
  });
});
