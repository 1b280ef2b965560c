import { buildPagesFromTexts, parseRange } from '../../../test/helpers/fixtures';
import { createMediaInput, setUpVideoCase } from '../../../test/helpers/videoFixtures';
import { formatLinePosition } from '@/data/ranges/lineRange';
import { clearLineTimes } from './lineTimeActions';
import { formatRunTime, getRunTime } from './runTimes';
import { Timeline } from './Timeline';

const QUESTION = 'Q.  Did the pump fail?';
const ANSWER = 'A.  It failed in March.';

/** Each row is a time stamp or null, or a `[timestamp, text]` pair. Lines have four words. */
async function setUpStamps(rows, durations = [3_600_000]) {
  const pairs = rows.map((row, index) =>
    Array.isArray(row) ? row : [row, index % 2 ? ANSWER : QUESTION],
  );
  const pages = buildPagesFromTexts(pairs.map(([, text]) => text));
  pages.flatMap(({ lines }) => lines).forEach((line, index) => (line.timestamp = pairs[index][0]));
  const videoCase = await setUpVideoCase(pages);
  if (durations.length > 0) {
    await videoCase.attach(
      ...durations.map((duration, index) => createMediaInput(`${index}.mp4`, duration)),
    );
  }
  return {
    ...videoCase,
    /** An estimate has `~` before it. */
    listStarts: async () =>
      (await videoCase.load()).timeline.starts.map(({ timeMs, precision }) =>
        precision === 'exact' ? timeMs : `~${timeMs}`,
      ),
    listStretches: async () =>
      (await videoCase.load()).timeline.stretches.map(({ position }) =>
        formatLinePosition(position),
      ),
    formatRange: async (citation) =>
      formatRunTime(getRunTime((await videoCase.load()).timeline, parseRange(citation))),
  };
}

describe('time codes', () => {
  test('need no tap', async () => {
    const { listStarts, load } = await setUpStamps(['00:00:27.250', '00:00:30:15', '00:01:02']);
    expect(await listStarts()).toEqual([27_250, 30_500, 62_000]);
    expect((await load()).timeline).toMatchObject({ source: 'timeCodes', stretches: [] });
  });

  test('that restart belong to the next file', async () => {
    const { listStarts } = await setUpStamps(
      ['00:00:05', '00:00:50', '00:00:03', '00:00:08'],
      [60_000, 60_000],
    );
    expect(await listStarts()).toEqual([5000, 50_000, 63_000, 68_000]);
  });

  test('that restart more often than there are files need taps', async () => {
    const { listStarts, listStretches } = await setUpStamps(['00:00:05', '00:00:50', '00:00:03']);
    expect(await listStarts()).toEqual(['~0', '~45000', '~46500']);
    expect(await listStretches()).toEqual(['1:1', '1:3']);
  });

  test('continue through several files', async () => {
    const { load } = await setUpStamps(['00:00:05', '00:01:10'], [60_000, 60_000]);
    const { timeline } = await load();
    expect(timeline.locateTime(timeline.starts[1].timeMs)).toEqual({
      fileIndex: 1,
      timeMs: 10_000,
    });
  });

  test.each([
    ['only the second of two files', ['00:00:05', '00:01:30'], [60_000]],
    ['files in the wrong order', ['00:00:05', '00:01:30', '00:00:03'], [20_000, 100_000]],
  ])('that exceed the video’s duration need taps, as with %s', async (_name, rows, durations) => {
    const { load } = await setUpStamps(rows, durations);
    expect((await load()).timeline.stretches[0]).toMatchObject({ isAligned: false });
  });

  test('lose only the one that is out of order', async () => {
    const { listStarts } = await setUpStamps(['00:00:02', '00:00:09', '00:00:06', '00:00:08']);
    expect(await listStarts()).toEqual([2000, '~4000', 6000, 8000]);
  });
});

describe('time-of-day stamps', () => {
  const TWO_STRETCHES = [
    '10:02:00',
    '10:02:04',
    ['10:02:08', '(Recess taken.)'],
    '10:20:00',
    '10:20:05',
  ];

  test.each([
    ['a recess note', TWO_STRETCHES, ['1:1', '1:4']],
    [
      'a short discussion off the record',
      ['10:02:00', [null, '(Discussion off the record.)'], '10:02:09'],
      ['1:1', '1:3'],
    ],
    [
      'an announcement',
      [['10:02:00', 'MR. REYES:  Off the record.'], '10:02:40', '10:02:44'],
      ['1:1', '1:2'],
    ],
    ['a long silence', ['10:02:00', '10:02:04', '10:09:00'], ['1:1', '1:3']],
    ['a pause to read', ['10:02:00', '10:02:04', '10:03:00'], ['1:1']],
    ['testimony about a lunch', [['10:02:00', 'Q.  Who was at lunch?'], '10:02:04'], ['1:1']],
    ['a twelve-hour clock', ['12:59:58', '01:00:02'], ['1:1']],
    ['a lunch on a twelve-hour clock', ['11:58:00', '01:05:00', '01:05:04'], ['1:1', '1:2']],
    ['zeros on the front pages', ['00:00:00', '09:32:10', '09:50:00'], ['1:2', '1:3']],
    ['zeros on the last pages', ['09:32:10', '09:32:14', '00:00:00'], ['1:1']],
    ['noon', ['11:59AM', '12:00PM', '12:01PM'], ['1:1']],
  ])('with %s have the expected stretches', async (_name, rows, expectedPositions) => {
    expect(await (await setUpStamps(rows)).listStretches()).toEqual(expectedPositions);
  });

  test('are exact only in the stretch that has a tap', async () => {
    const { markTime, listStarts } = await setUpStamps(TWO_STRETCHES);
    await markTime('1:2', 'tap', 30_000);
    expect(await listStarts()).toEqual([26_000, 30_000, '~31500', '~31500', '~36500']);
  });

  test('take a separate offset in each stretch', async () => {
    const { markTime, listStarts } = await setUpStamps(TWO_STRETCHES);
    await markTime('1:1', 'tap', 10_000);
    await markTime('1:4', 'tap', 40_000);
    expect(await listStarts()).toEqual([10_000, 14_000, 40_000, 40_000, 45_000]);
  });

  test('leave the lines between them as estimates', async () => {
    const { markTime, listStarts } = await setUpStamps(['10:02:00', null, '10:02:00', '10:02:09']);
    await markTime('1:1', 'tap', 1000);
    expect(await listStarts()).toEqual([1000, '~4000', '~7000', 10_000]);
  });

  test('without seconds stay estimates after a tap', async () => {
    const { markTime, listStarts } = await setUpStamps(['10:02', '10:03']);
    await markTime('1:1', 'tap', 1000);
    expect(await listStarts()).toEqual([1000, '~61000']);
  });

  test('give a measured run time without any video', async () => {
    const { formatRange } = await setUpStamps(TWO_STRETCHES, []);
    expect([await formatRange('1:1'), await formatRange('1:4')]).toEqual(['0:04', '0:05']);
  });

  test('leave a recess out of a run time, which makes it an estimate', async () => {
    const { formatRange } = await setUpStamps(TWO_STRETCHES, []);
    expect(await formatRange('1:1-1:4')).toBe('0:11 est.');
  });

  test.each([
    ['a recess note', TWO_STRETCHES, '1:4'],
    ['no note', ['10:02:00', '10:02:04', '10:20:00'], '1:3'],
  ])('do not run a clip into a recorded recess with %s', async (_name, rows, resumedCitation) => {
    const { markTime, getSpan } = await setUpStamps(rows);
    await markTime('1:1', 'tap', 10_000);
    await markTime(resumedCitation, 'tap', 400_000);
    expect((await getSpan('1:2')).end).toEqual({ timeMs: 17_000, precision: 'estimated' });
  });

  test('are not shifted by a nudge of one line', async () => {
    const { markTime, listStarts } = await setUpStamps(['10:02:00', '10:02:04', '10:02:08']);
    await markTime('1:1', 'tap', 1000);
    await markTime('1:1', 'start', 1300);
    expect(await listStarts()).toEqual([1300, 5000, 9000]);
  });
});

describe('taps alone', () => {
  const ROWS = [null, null, [null, 'Q.  And on which day of that month, sir?'], null, null];

  test('divide the time between them by word count', async () => {
    const { markTime, listStarts } = await setUpStamps(ROWS);
    await markTime('1:2', 'tap', 10_000);
    await markTime('1:4', 'tap', 22_000);
    expect(await listStarts()).toEqual(['~8500', 10_000, '~14000', 22_000, '~23500']);
  });

  test('delete an earlier tap that they contradict', async () => {
    const { markTime, listStarts } = await setUpStamps(ROWS);
    await markTime('1:4', 'tap', 10_000);
    expect(await markTime('1:2', 'tap', 20_000)).toMatchObject({ conflictCount: 1 });
    expect((await listStarts()).slice(1, 4)).toEqual([20_000, '~21500', '~24500']);
  });

  test('can be undone, with the tap that they contradicted', async () => {
    const { markTime, listStarts } = await setUpStamps(ROWS);
    await markTime('1:4', 'tap', 10_000);
    const expectedStarts = await listStarts();
    await (await markTime('1:2', 'tap', 20_000)).undo();
    expect(await listStarts()).toEqual(expectedStarts);
  });

  test('are deleted when the sync is cleared', async () => {
    const { data, transcriptId, markTime, load } = await setUpStamps(ROWS);
    await markTime('1:4', 'tap', 10_000);
    await clearLineTimes(data, transcriptId);
    expect((await load()).timeline.source).toBe('none');
  });
});

test('a transcript without times has a labeled estimate from its word count', async () => {
  const { formatRange } = await setUpStamps(Array(20).fill(null), []);
  expect(await formatRange('1:1-1:20')).toBe('0:30 est.');
});

test('a later start does not lengthen the line before, which would play the cut words', async () => {
  const { markTime, getSpan } = await setUpStamps(['00:00:02', '00:00:05', '00:00:09']);
  await markTime('1:2', 'start', 6500);
  expect([(await getSpan('1:1')).end.timeMs, (await getSpan('1:2')).start.timeMs]).toEqual([
    5000, 6500,
  ]);
});

test('a range of blank lines has no span', async () => {
  const { getSpan } = await setUpStamps([null, [null, ''], [null, ''], null]);
  expect(await getSpan('1:2-1:3')).toBeNull();
});

test('the last line of a file has an estimated end inside that file', async () => {
  const { getSpan } = await setUpStamps(['00:00:05', '00:00:50', '00:00:03'], [60_000, 60_000]);
  expect((await getSpan('1:2')).end).toEqual({ timeMs: 51_500, precision: 'estimated' });
});

test('finding the line for a time reads a logarithmic number of starts', () => {
  const starts = Array.from({ length: 2 ** 16 }, (_, index) => ({ timeMs: index * 10 }));
  let readCount = 0;
  const countedStarts = new Proxy(starts, { get: (target, key) => (readCount++, target[key]) });
  const timeline = new Timeline([], countedStarts, new Map(), [0], 'syncFile', []);
  expect(timeline.findLineIndex(123_456)).toBe(12_345);
  expect(readCount).toBeLessThan(20);
});
