import { formatCitation } from '@/data/ranges/lineRange';
import { findDates } from './findDates';
import { findRangesInProse, parseLineReference } from './findRanges';
import { findVolumes } from './findVolumes';

const sliceMatch = (text, { startOffset, endOffset }) => text.slice(startOffset, endOffset);

describe('findRangesInProse', () => {
  test.each([
    ['Doe 22:7', ['22:7']],
    ['(Doe Dep. at 12:4-9.)', ['12:4–12:9']],
    ['Doe Dep. vol. 2, 12:4–13:2, Mar. 3, 2026', ['12:4–13:2']],
    ['Doe Dep. 12:4\u20119, 14:1\u00a0—\u00a03; Raman Dep. 7:2', ['12:4–12:9', '14:1–14:3', '7:2']],
    ['Ex. 4 at 12:4–\r\n13:2', ['12:4–13:2']],
    ['See page 12, lines 4 to 9.', ['12:4–12:9']],
    ['- 12:4\n- 13:2', ['12:4', '13:2']],
  ])('finds the ranges of %j', (text, expectedCitations) => {
    expect(findRangesInProse(text).map(({ range }) => formatCitation(range))).toEqual(
      expectedCitations,
    );
  });

  test.each([
    'It cost $42.16',
    'No. 2:24-cv-01234',
    'They met from 9:30–10:15 a.m.',
    'Video at 01:12:04',
    'Bolts 12, 4, 13, 2',
    '12:4–13:2a',
  ])('finds no range in %j', (text) => {
    expect(findRangesInProse(text)).toEqual([]);
  });

  test('gives offsets into the original text', () => {
    const text = '“No.” Doe Dep. (Vol. II, 3/3/26) 12:4–9.';
    expect(findRangesInProse(text).map((match) => sliceMatch(text, match))).toEqual(['12:4–9']);
  });
});

describe('parseLineReference', () => {
  test.each(['22:10', '22.10', '22 10', '２２：１０', 'p. 22, l. 10', '22:10–23:4'])(
    'reads %j as 22:10',
    (text) => {
      expect(parseLineReference(text)).toEqual({ page: 22, line: 10 });
    },
  );

  test.each(['22', 'Page 22'])('reads %j as a page', (text) => {
    expect(parseLineReference(text)).toEqual({ page: 22, line: null });
  });

  test.each(['', 'Doe 22:10', '22:10 5', '22:'])('rejects %j', (text) => {
    expect(parseLineReference(text)).toBeNull();
  });
});

describe('findDates', () => {
  test.each([
    'March 13, 2026',
    'MAR.  13th,\n 2026',
    '13th day of March, A.D. 2026',
    '13-Mar-26',
    '3/13/2026',
    '3.13.26',
    '13/03/2026',
    '2026-03-13',
    'March 13, 14 and 15, 2026',
  ])('finds %j with its offsets', (dateText) => {
    const text = `Vol. 2 ${dateText}, 12:4`;
    expect(findDates(text).map((match) => [match.date, sliceMatch(text, match)])).toEqual([
      ['2026-03-13', dateText],
    ]);
  });

  test('finds both dates of a span over two months', () => {
    expect(findDates('March 31 and April 1, 2026').map(({ date }) => date)).toEqual([
      '2026-03-31',
      '2026-04-01',
    ]);
  });

  test.each([
    ['8/27/98', '1998-08-27'],
    ['6/15/26', '2026-06-15'],
    ['6/16/26', '1926-06-16'],
  ])('reads %s as %s on June 15, 2026', (text, expectedDate) => {
    jest.useFakeTimers({ now: new Date(2026, 5, 15, 12) });
    const matches = findDates(text);
    jest.useRealTimers();
    expect(matches).toMatchObject([{ date: expectedDate, isYearAbbreviated: true }]);
  });

  test.each(['February 30, 2026', '12:4-9-26', '3/3-2026', 'Marching 3, 2026'])(
    'finds no date in %j',
    (text) => {
      expect(findDates(text)).toEqual([]);
    },
  );
});

describe('findVolumes', () => {
  test.each(['VOLUME II', 'Vol. 2', 'vol2', 'Volume Two', 'Volume No. 2', 'Vol. 2.0'])(
    'finds volume 2 in %j',
    (text) => {
      expect(findVolumes(`(${text})`)).toEqual([
        { volume: 2, startOffset: 1, endOffset: text.length + 1 },
      ]);
    },
  );

  test.each(['VOLVO CARS', 'VOLUME LOGISTICS', 'Vol. 12:4'])('finds no volume in %j', (text) => {
    expect(findVolumes(text)).toEqual([]);
  });
});
