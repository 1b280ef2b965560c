import { buildSyncFile } from '../../../test/helpers/buildSyncFile';
import { exportPackageBytes, importPackageBytes } from '../../../test/helpers/casePackages';
import { addTranscript, buildPages, buildPagesFromTexts } from '../../../test/helpers/fixtures';
import {
  createTemporaryDirectory,
  createTestData,
  listTemporaryFiles,
} from '../../../test/helpers/testData';
import {
  addRecording,
  attachInputs,
  createMediaInput,
  createSyncInput,
  setUpVideoCase,
} from '../../../test/helpers/videoFixtures';
import { createNodeDataServices } from '../../../dev/node/nodeDataServices';
import { CancellationError } from '@/data/core/errors';
import { listLineTimes, listMediaFiles } from '@/data/repositories/recordingRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { listPositionedLines } from '@/data/repositories/transcriptTextRepository';
import { createCase, deleteCase } from '@/features/cases/caseActions';
import { deleteTranscript } from '@/features/transcripts/deleteTranscript';
import { attachFiles } from './attachFiles';
import { arrangeMediaFiles, removeMediaFile } from './mediaFiles';
import { loadRecording } from './recordings';

const STREAMS = [{ name: 'doe.mp4', durationMs: 150_000 }];

const expectRefusal = (promise, pattern) =>
  expect(promise).rejects.toMatchObject({ userMessage: expect.stringMatching(pattern) });

async function expectNoFiles({ data, load }) {
  expect((await load()).files).toEqual([]);
  expect(await data.files.listMediaFilePaths()).toEqual([]);
}

describe('media files', () => {
  test('are ordered by the numbers in their names', async () => {
    const { attach, load } = await setUpVideoCase();
    await attach(createMediaInput('Disc 10.mp4', 3000), createMediaInput('Disc 2.MOV', 9000));
    expect((await load()).files.map(({ name }) => name)).toEqual(['Disc 2.MOV', 'Disc 10.mp4']);
  });

  test.each([
    ['MPEG-1 by its name', 'doe.MPG', '', /MPEG-1.*H\.264 MP4/],
    [
      'MPEG-1 under another name',
      'doe.mp4',
      Uint8Array.of(0, 0, 1, 0xba, 0x21),
      /MPEG-1.*H\.264 MP4/,
    ],
    [
      'an MP4 without a decoder',
      'doe.mp4',
      '\0\0\0\x18ftypisom',
      /cannot play doe\.mp4.*H\.264 MP4/,
    ],
    ['an empty file', 'doe.mp4', '', /cannot play/],
    ['another sync format', 'doe.mdb', 'x', /MDB.*\.dvt/],
  ])('refuses %s, and keeps none of the others', async (_case, name, content, pattern) => {
    const videoCase = await setUpVideoCase();
    await expectRefusal(
      videoCase.attach(createMediaInput('a.mp4', 5000), { name, content }),
      pattern,
    );
    await expectNoFiles(videoCase);
  });

  test('that do not fit are refused before any download', async () => {
    const { data, transcriptId } = await setUpVideoCase();
    const source = {
      name: 'doe.mp4',
      size: await data.files.fileSystem.getFreeSpace(),
      getLocalFile: jest.fn(),
    };
    await expectRefusal(attachFiles(data, {}, transcriptId, [source]), /need .* free/);
    expect(source.getLocalFile).not.toHaveBeenCalled();
  });

  test('that the picker copied are deleted after a refusal', async () => {
    const { data, transcriptId } = await setUpVideoCase();
    const uri = await data.files.createTemporaryUri('doe.mpg');
    await data.files.fileSystem.writeBytes(uri, Uint8Array.of(1));
    const file = { uri, name: 'doe.mpg', size: 1 };
    const source = { ...file, isCopied: true, getLocalFile: async () => file };
    await expectRefusal(attachFiles(data, {}, transcriptId, [source]), /MPEG-1/);
    expect(listTemporaryFiles(data)).toEqual([]);
  });

  test('leave no file after Cancel', async () => {
    const videoCase = await setUpVideoCase();
    const { data, transcriptId } = videoCase;
    const inputs = [createMediaInput('a.mp4', 5000)];
    await expect(
      attachInputs(data, transcriptId, inputs, { signal: AbortSignal.abort() }),
    ).rejects.toThrow(CancellationError);
    await expectNoFiles(videoCase);
    expect(listTemporaryFiles(data)).toEqual([]);
  });

  test('cannot be attached twice', async () => {
    const { attach } = await setUpVideoCase();
    await attach(createMediaInput('a.mp4', 5000));
    await expectRefusal(attach(createMediaInput('a.mp4', 5000)), /already added/);
  });

  test('are deleted from storage when removed', async () => {
    const { data, addRecording, load } = await setUpVideoCase();
    await addRecording([50_000, 100_000]);
    for (const file of (await load()).files) await removeMediaFile(data, file);
    expect(await data.files.listMediaFilePaths()).toEqual([]);
  });

  test('keep their sync when removed and attached again under another name', async () => {
    const { data, addRecording, attach, load } = await setUpVideoCase();
    await addRecording([50_000, 100_000]);
    const { files, timeline } = await load();
    for (const file of files) await removeMediaFile(data, file);

    await attach(createMediaInput('a.mp4', 100_000), createMediaInput('b.mp4', 50_000));

    expect((await load()).files.map(({ name }) => name)).toEqual(['b.mp4', 'a.mp4']);
    expect((await load()).timeline.starts).toEqual(timeline.starts);
  });

  test('of another length cannot replace a removed one', async () => {
    const { data, addRecording, attach, load } = await setUpVideoCase();
    await addRecording();
    await removeMediaFile(data, (await load()).files[0]);
    await expectRefusal(attach(createMediaInput('roe.mp4', 60_000)), /1:00 long.*2:30/);
  });

  test('keep their own line times when an earlier file is deleted', async () => {
    const { data, transcriptId, addRecording, getSpan } = await setUpVideoCase();
    await addRecording([50_000, 100_000]);
    await arrangeMediaFiles(data, transcriptId, [1]);
    expect((await getSpan('2:2')).start).toMatchObject({ timeMs: 2000, precision: 'exact' });
    expect(await data.files.listMediaFilePaths()).toHaveLength(1);
  });

  test.each([
    ['transcript', ({ data, transcriptId }) => deleteTranscript(data, transcriptId)],
    ['case', ({ data, caseId }) => deleteCase(data, caseId)],
  ])('are deleted with their %s', async (_owner, deleteOwner) => {
    const videoCase = await setUpVideoCase();
    await videoCase.addRecording();
    await deleteOwner(videoCase);
    expect(await videoCase.data.files.listMediaFilePaths()).toEqual([]);
  });

  test('that a restored backup lacks are marked missing at start-up, and orphans are deleted', async () => {
    const services = createNodeDataServices(createTemporaryDirectory());
    const data = await createTestData(services);
    const { id } = await addTranscript(data, (await createCase(data, 'Smith')).id);
    await addRecording(data, id, buildPages());
    const [{ filePath }] = await listMediaFiles(data.database, id);
    await data.files.fileSystem.move(data.files.getUri(filePath), data.files.getUri('orphan.mp4'));

    const { database, files } = await createTestData(services);

    expect(await listMediaFiles(database, id)).toMatchObject([{ filePath: null }]);
    expect(await files.listMediaFilePaths()).toEqual([]);
  });
});

describe('a sync file', () => {
  const createInput = (lines, streams = STREAMS) => ({
    name: 'doe.DVT',
    content: buildSyncFile(lines, streams),
  });
  const listTimedLines = (pages) =>
    listPositionedLines(pages).map((line, index) => ({ ...line, timeMs: index * 2000 }));

  test('gives run times before any media is attached', async () => {
    const { attach, pages, getSpan, load } = await setUpVideoCase();
    expect(await attach(createSyncInput(pages, STREAMS))).toEqual({
      mediaFileCount: 0,
      sync: { timedLineCount: 75, skippedLineCount: 0 },
    });
    expect(await getSpan('2:1-2:3')).toMatchObject({
      start: { timeMs: 50_000 },
      end: { timeMs: 56_000, precision: 'exact' },
    });
    expect((await load()).files).toMatchObject([{ name: 'doe.mp4', filePath: null }]);
  });

  test('is read in its declared encoding, with 0xA0 for spaces and an unnumbered row', async () => {
    const { attach, getSpan } = await setUpVideoCase(
      buildPagesFromTexts(["Q.  Señor O'Neil & <who>?\nBY MR. REYES:", 'A.  Sí.']),
    );
    const lines = [
      { page: 1, line: 1, text: "Señor\xa0O'Neil\xa0&\xa0<who>?", timeMs: 1000 },
      { page: 1, line: 1, text: 'BY MR. REYES:', timeMs: 3000 },
      { page: 1, line: 2, text: 'A.\xa0\xa0Sí.', timeMs: 4000 },
    ];
    const text = buildSyncFile(lines, [{ name: 'doe.mp4', durationMs: 0 }], 'ISO-8859-1');
    await attach({ name: 'doe.dvt', content: Uint8Array.from(Buffer.from(text, 'latin1')) });
    expect(await getSpan('1:1')).toMatchObject({ start: { timeMs: 1000 }, end: { timeMs: 4000 } });
  });

  test('with few timed lines leaves the others as estimates', async () => {
    const { attach, pages, getSpan } = await setUpVideoCase();
    await attach(
      createInput(
        listTimedLines(pages).map((line) =>
          line.line === 1 ? line : { ...line, timeMs: undefined },
        ),
      ),
    );
    expect(await getSpan('2:1-2:4')).toMatchObject({
      start: { precision: 'exact' },
      end: { precision: 'estimated' },
    });
  });

  test('gives no time to a line whose words differ', async () => {
    const { attach, getSpan } = await setUpVideoCase();
    const { sync } = await attach(
      createSyncInput(buildPages({ textByPosition: { '2:2': 'Q.  Other.' } }), STREAMS),
    );
    expect(sync.skippedLineCount).toBe(1);
    expect((await getSpan('2:2')).start.precision).toBe('estimated');
  });

  test.each([
    [
      'another transcript',
      () => createSyncInput(buildPagesFromTexts(Array(75).fill('Q.  Who are you?')), STREAMS),
      /another transcript.*1:1/,
    ],
    [
      'another volume',
      () => createSyncInput(buildPages({ firstPage: 200 }), STREAMS),
      /another transcript/,
    ],
    [
      'a draft that is shifted by one line',
      (pages) =>
        createInput(listTimedLines(pages).map((line) => ({ ...line, line: line.line + 1 }))),
      /another transcript/,
    ],
    ['no times', (pages) => createInput(listPositionedLines(pages)), /no timed text/],
    [
      'a missing end',
      (pages) => ({
        name: 'doe.dvt',
        content: createSyncInput(pages, STREAMS).content.slice(0, 3000),
      }),
      /incomplete/,
    ],
    [
      'an unknown stream',
      (pages) => createInput(listTimedLines(pages).map((line) => ({ ...line, stream: 4 }))),
      /incomplete/,
    ],
    [
      'times past the end of its video',
      (pages) => createInput(listTimedLines(pages), [{ name: 'a.mp4', durationMs: 9000 }]),
      /cannot be matched/,
    ],
  ])('of or with %s is refused', async (_case, createFile, pattern) => {
    const videoCase = await setUpVideoCase();
    await expectRefusal(videoCase.attach(createFile(videoCase.pages)), pattern);
    await expectNoFiles(videoCase);
  });

  test('for a video of another length is refused', async () => {
    const { attach, pages } = await setUpVideoCase();
    await attach(createMediaInput('doe.mp4', 400_000));
    await expectRefusal(attach(createSyncInput(pages, STREAMS)), /6:40 long.*2:30/);
  });

  test('orders the attached files as its streams', async () => {
    const { attach, pages, load } = await setUpVideoCase();
    const streams = [
      { name: 'morning.mp4', durationMs: 100_000 },
      { name: 'afternoon.mp4', durationMs: 100_000 },
    ];
    await attach(
      ...streams.map(({ name }) => createMediaInput(name, 100_000)),
      createSyncInput(pages, streams),
    );
    expect((await load()).files.map(({ name }) => name)).toEqual(['morning.mp4', 'afternoon.mp4']);
  });

  test('matches accents that are stored as combining characters', async () => {
    const { attach, pages } = await setUpVideoCase(buildPagesFromTexts(['Q.  Señor Núñez?']));
    const lines = listTimedLines(pages).map((line) => ({
      ...line,
      text: line.text.normalize('NFD'),
    }));
    expect((await attach(createInput(lines, STREAMS))).sync.timedLineCount).toBe(1);
  });

  test('gives no exact time to a line that repeats the time of the line before', async () => {
    const { attach, pages, getSpan } = await setUpVideoCase();
    const lines = listTimedLines(pages);
    lines[2].timeMs = lines[1].timeMs;
    await attach(createInput(lines, STREAMS));
    expect((await getSpan('1:3')).start.precision).toBe('estimated');
  });

  describe('for two videos of one length', () => {
    const streams = ['Morning.mpg', 'Afternoon.mpg'].map((name) => ({ name, durationMs: 100_000 }));
    const listNames = async (load) => (await load()).files.map(({ name }) => name);

    test('recognizes converted files by their names', async () => {
      const { attach, pages, load } = await setUpVideoCase();
      await attach(
        createMediaInput('afternoon.mp4', 100_000),
        createMediaInput('morning.mp4', 100_000),
        createSyncInput(pages, streams),
      );
      expect(await listNames(load)).toEqual(['morning.mp4', 'afternoon.mp4']);
    });

    test('recognizes a converted file that is added later', async () => {
      const { attach, pages, load } = await setUpVideoCase();
      await attach(createSyncInput(pages, streams));
      await attach(createMediaInput('Afternoon.mp4', 100_000));
      expect(await listNames(load)).toEqual(['Morning.mpg', 'Afternoon.mp4']);
    });

    test('is refused with one file that could be either', async () => {
      const { attach, pages } = await setUpVideoCase();
      await expectRefusal(
        attach(createMediaInput('part.mp4', 100_000), createSyncInput(pages, streams)),
        /part.mp4 could be Morning.mpg or Afternoon.mpg/,
      );
    });

    test('refuses a later file that could be either', async () => {
      const { attach, pages } = await setUpVideoCase();
      await attach(createSyncInput(pages, streams));
      await expectRefusal(attach(createMediaInput('part.mp4', 100_000)), /could be/);
    });
  });

  describe('whose times continue through its streams', () => {
    const createContinuousInput = (pages, durations) =>
      createInput(
        listTimedLines(pages).map((line) => ({ ...line, stream: line.page === 1 ? 0 : 1 })),
        durations.map((durationMs, index) => ({ name: `${index}.mp4`, durationMs })),
      );

    test('is converted to the times of each file', async () => {
      const { data, transcriptId, attach, pages } = await setUpVideoCase();
      await attach(createContinuousInput(pages, [50_000, 100_000]));
      expect((await listLineTimes(data.database, transcriptId))[26]).toMatchObject({
        fileIndex: 1,
        timeMs: 2000,
      });
    });

    test.each([
      [[50_000, 900_000], /cannot be matched/],
      [[0, 0], /together with all/],
    ])('is refused if the lengths %j allow both readings', async (durations, pattern) => {
      const { attach, pages } = await setUpVideoCase();
      await expectRefusal(attach(createContinuousInput(pages, durations)), pattern);
    });
  });

  test('keeps the user’s trims when it is added again', async () => {
    const { addRecording, attach, pages, markTime, getSpan } = await setUpVideoCase();
    await addRecording();
    await markTime('1:2', 'end', 3700);
    await attach(createSyncInput(pages, STREAMS));
    expect((await getSpan('1:2')).end.timeMs).toBe(3700);
  });
});

describe('a package', () => {
  async function sendPackage(selection) {
    const sender = await setUpVideoCase();
    await sender.addRecording();
    await sender.markTime('1:2', 'end', 3700);
    const data = await createTestData();
    const { id: caseId } = await importPackageBytes(
      data,
      await exportPackageBytes(sender.data, sender.caseId, selection),
    );
    const [{ id }] = await listTranscripts(data.database, caseId);
    return { sender, data, id };
  }

  test('has no media', async () => {
    const { data } = await sendPackage();
    expect(await data.files.listMediaFilePaths()).toEqual([]);
  });

  test('has the line times, which apply when the recipient attaches the same file', async () => {
    const { sender, data, id } = await sendPackage();
    await attachInputs(data, id, [createMediaInput('copy.mp4', 150_000)]);
    const { files, timeline } = await loadRecording(data.database, id);
    expect(files).toMatchObject([{ filePath: expect.any(String) }]);
    expect(timeline).toEqual((await sender.load()).timeline);
  });

  test('for an expert has neither the trims nor the file names', async () => {
    const { data, id } = await sendPackage({ audience: 'expert' });
    expect(new Set((await listLineTimes(data.database, id)).map(({ kind }) => kind))).toEqual(
      new Set(['syncFile']),
    );
    expect(await listMediaFiles(data.database, id)).toMatchObject([{ name: 'Recording 1' }]);
  });
});
