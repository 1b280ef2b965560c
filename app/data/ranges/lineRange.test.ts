import { parseRange } from '../../../test/helpers/fixtures';
import {
  assertValidLineRange,
  containsPosition,
  createLineRange,
  formatCitation,
  hasOverlap,
} from './lineRange';

test.each(['12:4–13:2', '5:3–5:9', '5:3'])('formatCitation gives %s', (citation) => {
  expect(formatCitation(parseRange(citation))).toBe(citation);
});

test('createLineRange orders its positions by page, then line', () => {
  expect(createLineRange({ page: 13, line: 2 }, { page: 12, line: 24 })).toEqual(
    parseRange('12:24-13:2'),
  );
});

test('assertValidLineRange names both ends of a reversed range', () => {
  expect(() => assertValidLineRange(parseRange('13:2-12:4'))).toThrow(
    'Invalid line range: start 13:2 is after end 12:4',
  );
});

test.each([
  ['12:3', false],
  ['12:4', true],
  ['12:25', true],
  ['13:2', true],
  ['13:3', false],
])('containsPosition of 12:4–13:2 and %s is %s', (position, expected) => {
  expect(containsPosition(parseRange('12:4-13:2'), parseRange(position).start)).toBe(expected);
});

test('ranges overlap if they share a line, and not if they only adjoin', () => {
  expect(hasOverlap(parseRange('1:1-1:5'), parseRange('1:5-1:9'))).toBe(true);
  expect(hasOverlap(parseRange('1:1-1:5'), parseRange('1:6-1:9'))).toBe(false);
});
