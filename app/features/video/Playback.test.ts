import fc from 'fast-check';
import { loadAdmittedTestimony } from '@/features/trial-designations/admittedTestimony';
import { addDesignation, addIssueCode, parseRange } from '../../../test/helpers/fixtures';
import { createTestMedia } from '../../../test/helpers/testMedia';
import { addTrialDay } from '../../../test/helpers/trialDay';
import { createMediaInput, setUpVideoCase } from '../../../test/helpers/videoFixtures';
import { formatCitation, formatLinePosition } from '@/data/ranges/lineRange';
import { listDesignationsOfCode } from '@/data/repositories/designationRepository';
import { computeRunTimes, createClip, listCitations } from './clips';
import { removeMediaFile } from './mediaFiles';
import { Playback, PLAYBACK_RATES } from './Playback';
import { loadRecordings } from './recordings';
import { MS_PER_WORD } from './speechLines';

/** Page 1 is the first file, and pages 2 and 3 are the second. */
async function setUpPlayback() {
  const videoCase = await setUpVideoCase();
  const { data, load } = videoCase;
  await videoCase.addRecording([50_000, 100_000]);
  const media = createTestMedia(data.files.fileSystem);
  const recording = await load();

  function createPlayback() {
    const playback = new Playback(media, data.files);
    playback.setRecording(recording);
    return playback;
  }

  /** Returns the unmuted playback, as merged `[startMs, endMs]` spans of the timeline. */
  function listAudibleSpans() {
    const spans = [];
    for (const { uri, startMs, endMs } of media.player.audibleSpans) {
      const offsetMs = uri.endsWith(recording.files[0].filePath) ? 0 : 50_000;
      if (spans.at(-1)?.[1] === offsetMs + startMs) spans.at(-1)[1] = offsetMs + endMs;
      else spans.push([offsetMs + startMs, offsetMs + endMs]);
    }
    return spans;
  }

  const createClips = (...citations) =>
    citations.map((citation) => createClip(recording, parseRange(citation)));
  return { ...videoCase, media, recording, createPlayback, createClips, listAudibleSpans };
}

test('clips play in order, across files, and nothing between them', async () => {
  const { media, createPlayback, createClips, listAudibleSpans } = await setUpPlayback();
  const playback = createPlayback();
  playback.playClips(createClips('1:2-1:3', '1:4', '1:25-2:1', '3:1'));
  await media.player.advance(20_000);
  expect(listAudibleSpans()).toEqual([
    [2050, 7900],
    [48_050, 50_000],
    [50_050, 51_900],
    [100_050, 101_900],
  ]);
  expect(playback.store.getState()).toMatchObject({
    isPlaying: false,
    isStopped: true,
    isCovered: true,
  });
});

test('no rate, seek delay or order of clips makes other testimony audible', async () => {
  const { media, createPlayback, createClips, listAudibleSpans } = await setUpPlayback();
  const citationArbitrary = fc
    .tuple(fc.integer({ min: 1, max: 3 }), fc.integer({ min: 1, max: 25 }))
    .map((parts) => parts.join(':'));
  await fc.assert(
    fc.asyncProperty(
      fc.array(citationArbitrary, { minLength: 1, maxLength: 5 }),
      fc.constantFrom(...PLAYBACK_RATES),
      fc.nat(30),
      async (citations, rate, seekUpdateCount) => {
        const playback = createPlayback();
        const clips = createClips(...citations);
        media.player.seekUpdateCount = seekUpdateCount;
        playback.setRate(rate);
        playback.playClips(clips);
        await media.player.advance(40_000);
        const isInClip = (timeMs) =>
          clips.some(({ start, end }) => start.timeMs <= timeMs && timeMs <= end.timeMs);
        expect(listAudibleSpans().filter((span) => !span.every(isInClip))).toEqual([]);
        expect(playback.store.getState().isStopped).toBe(true);
      },
    ),
    { seed: 1, numRuns: 150 },
  );
});

test('a clip stays covered until its seek has finished', async () => {
  const { media, createPlayback, createClips } = await setUpPlayback();
  const playback = createPlayback();
  media.player.seekUpdateCount = 10;
  playback.playClips(createClips('1:9'));
  await media.player.advance(500);
  expect([playback.store.getState().isCovered, media.player.isMuted]).toEqual([true, true]);
});

test('Play after the last clip starts the clips again', async () => {
  const { media, createPlayback, createClips, listAudibleSpans } = await setUpPlayback();
  const playback = createPlayback();
  playback.playClips(createClips('1:2', '1:9'));
  await media.player.advance(6000);
  playback.play();
  await media.player.advance(1000);
  expect(listAudibleSpans().map(([startMs]) => startMs)).toEqual([2050, 16_050, 2050]);
});

test('a headset cannot play past the last clip', async () => {
  const { media, createPlayback, createClips } = await setUpPlayback();
  createPlayback().playClips(createClips('1:2'));
  await media.player.advance(3000);
  media.player.play();
  media.player.listener.onPlayingChange(true);
  expect(media.player.isPlaying).toBe(false);
});

test('a clip that is excluded while it plays stops immediately', async () => {
  const { media, createPlayback, createClips } = await setUpPlayback();
  const playback = createPlayback();
  const clips = createClips('1:2', '1:9');
  playback.playClips(clips);
  await media.player.advance(1000);
  playback.replaceClips(clips, clips.slice(1));
  expect(media.player).toMatchObject({ isPlaying: false, isMuted: true });
});

test('a trim that reaches into the next line never captions that line', async () => {
  const { media, createPlayback, markTime, load } = await setUpPlayback();
  await markTime('1:2', 'end', 5000);
  const playback = createPlayback();
  playback.playClips([createClip(await load(), parseRange('1:2'))]);
  await media.player.advance(2700);
  expect(playback.store.getState().timeMs).toBeGreaterThan(4000);
  expect(formatLinePosition(playback.store.getState().spokenLine)).toBe('1:2');
});

test('the whole recording continues into the next file', async () => {
  const { media, createPlayback } = await setUpPlayback();
  const playback = createPlayback();
  playback.playFrom(49_000);
  await media.player.advance(4500);
  expect(formatLinePosition(playback.store.getState().spokenLine)).toBe('2:2');
});

describe('a removed file', () => {
  async function removeSecondFile() {
    const { data, recording, createPlayback, load } = await setUpPlayback();
    await removeMediaFile(data, recording.files[1]);
    return { playback: createPlayback(), recording: await load() };
  }

  test('is named in the error message', async () => {
    const { playback, recording } = await removeSecondFile();
    playback.setRecording(recording);
    playback.playFrom(60_000);
    expect(playback.store.getState()).toMatchObject({
      isPlaying: false,
      errorMessage: 'doe 2.mp4 is not on this device.',
    });
  });

  test('makes only the clips that need it unplayable', async () => {
    const { recording } = await removeSecondFile();
    const isPlayable = (citation) => createClip(recording, parseRange(citation)).isPlayable;
    expect(['1:24', '1:25-2:1'].map(isPlayable)).toEqual([true, false]);
  });
});

test('a clip that extends past the end of the video is not playable', async () => {
  const { attach, markTime, load } = await setUpVideoCase();
  await attach(createMediaInput('doe.mp4', 10_000));
  await markTime('1:1', 'tap', 1000);
  expect(createClip(await load(), parseRange('1:1-1:25')).isPlayable).toBe(false);
});

test('the run time of a day in court is split by witness', async () => {
  const { data, caseId } = await setUpVideoCase();
  const { id } = await addTrialDay(data, caseId);
  const trialSet = { partyName: 'Smith', kind: 'affirmative' };
  const { id: setId } = await addIssueCode(data, caseId, { name: 'Smith', trialSet });
  await addDesignation(data, id, setId, '1:9-1:17');
  const { witnessRows } = computeRunTimes(
    await loadAdmittedTestimony(data.database, [setId]),
    await loadRecordings(data.database, [id]),
  );
  expect(witnessRows.map(({ witnessName }) => witnessName.toLowerCase())).toEqual([
    'jordan doe',
    'ana roe',
    'trial, day 2',
  ]);
  expect(witnessRows[0].total.durationMs).toBe(8 * MS_PER_WORD);
});

describe('a set', () => {
  async function setUpSets() {
    const { data, caseId, transcriptId, addRecording } = await setUpVideoCase();
    await addRecording();
    const addSet = async (partyName, kind, designations) => {
      const { id } = await addIssueCode(data, caseId, {
        name: partyName,
        trialSet: { partyName, kind },
      });
      for (const [citation, ruling = null] of designations)
        await addDesignation(data, transcriptId, id, citation, { ruling });
      return id;
    };
    const setId = await addSet('Smith', 'affirmative', [
      ['2:1-2:10'],
      ['1:1-1:5'],
      ['1:4-1:6'],
      ['2:4-2:5', 'sustained'],
    ]);
    const counterId = await addSet('Acme', 'counter', [['1:6-1:8'], ['2:5']]);
    return { sql: data.database, transcriptId, setId, counterId };
  }
  const formatCitations = (testimony) =>
    listCitations(testimony).map(({ range }) => formatCitation(range));

  test('plays in page order, without overlaps or sustained lines', async () => {
    const { sql, setId } = await setUpSets();
    expect(formatCitations(await loadAdmittedTestimony(sql, [setId]))).toEqual([
      '1:1–1:6',
      '2:1–2:3',
      '2:6–2:10',
    ]);
  });

  test('plays with a checked counter set, without its sustained lines', async () => {
    const { sql, setId, counterId } = await setUpSets();
    expect(formatCitations(await loadAdmittedTestimony(sql, [setId, counterId]))).toEqual([
      '1:1–1:8',
      '2:1–2:3',
      '2:6–2:10',
    ]);
  });

  test('does not play a line that is sustained in a set which is not checked', async () => {
    const { sql, counterId } = await setUpSets();
    const testimony = await loadAdmittedTestimony(sql, [counterId]);
    expect([formatCitations(testimony), testimony[0].sustainedCount]).toEqual([['1:6–1:8'], 1]);
  });

  test('plays one of its designations without the sustained lines', async () => {
    const { sql, setId } = await setUpSets();
    const { id } = (await listDesignationsOfCode(sql, setId))[2];
    expect(
      formatCitations(await loadAdmittedTestimony(sql, [setId], { designationId: id })),
    ).toEqual(['2:1–2:3', '2:6–2:10']);
  });

  test('counts a shared line for each party, and once in the total', async () => {
    const { sql, transcriptId, setId, counterId } = await setUpSets();
    const testimony = await loadAdmittedTestimony(sql, [setId, counterId]);
    expect(computeRunTimes(testimony, await loadRecordings(sql, [transcriptId]))).toMatchObject({
      partyNames: ['Smith', 'Acme'],
      witnessRows: [
        { witnessName: 'J. Doe', partyTimes: [{ durationMs: 28_000 }, { durationMs: 6000 }] },
      ],
      totalRow: { total: { durationMs: 32_000, isEstimated: false } },
    });
  });
});
