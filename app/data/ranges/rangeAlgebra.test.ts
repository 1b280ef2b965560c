import fc from 'fast-check';
import { parseRange } from '../../../test/helpers/fixtures';
import { containsPosition, createLineRange, formatCitation } from './lineRange';
import { getLineNumbers } from './pageNumbering';
import { mergeOverlaps, subtractRanges } from './rangeAlgebra';

// Pages and line numbers both have gaps.
const NUMBERING = [
  { page: 3, lineMask: 0b11111 },
  { page: 4, lineMask: 0b10110 },
  { page: 9, lineMask: 0b1111 },
];
const POSITIONS = NUMBERING.flatMap((numbering) =>
  getLineNumbers(numbering).map((line) => ({ page: numbering.page, line })),
);
const positionArbitrary = fc.constantFrom(...POSITIONS);
const rangesArbitrary = fc.array(
  fc
    .tuple(positionArbitrary, positionArbitrary)
    .map(([first, second]) => createLineRange(first, second)),
  { maxLength: 4 },
);

const listLines = (lineRanges) =>
  lineRanges.flatMap((range) => POSITIONS.filter((line) => containsPosition(range, line)));

test('merges overlapping, nested and repeated ranges, and keeps adjacent ones apart', () => {
  const citations = ['5:1-5:9', '4:1-4:3', '5:3-5:4', '5:9-6:2', '4:1-4:3', '6:3'];
  expect(mergeOverlaps(citations.map(parseRange)).map(formatCitation)).toEqual([
    '4:1–4:3',
    '5:1–6:2',
    '6:3',
  ]);
});

test('subtraction splits the covered lines exactly, and ends only on existing lines', () => {
  fc.assert(
    fc.property(rangesArbitrary, rangesArbitrary, (ranges, excludedRanges) => {
      const { remainingRanges, removedRanges } = subtractRanges(
        mergeOverlaps(ranges),
        mergeOverlaps(excludedRanges),
        NUMBERING,
      );
      const coveredLines = POSITIONS.filter((line) => listLines(ranges).includes(line));
      const isExcluded = (line) => listLines(excludedRanges).includes(line);
      expect(listLines(remainingRanges)).toEqual(coveredLines.filter((line) => !isExcluded(line)));
      expect(listLines(removedRanges)).toEqual(coveredLines.filter(isExcluded));
      expect(POSITIONS).toEqual(
        expect.arrayContaining(remainingRanges.flatMap(({ start, end }) => [start, end])),
      );
    }),
    { seed: 9, numRuns: 400 },
  );
});
