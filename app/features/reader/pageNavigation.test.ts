import { buildPages, parseRange } from '../../../test/helpers/fixtures';
import { createPageNumbering } from '@/data/ranges/pageNumbering';
import {
  countLinesInRange,
  extendSelection,
  getTopRowKey,
  parseTypedPosition,
} from './pageNavigation';
import { getLineKey } from './readerRows';

// Pages 10, 11, 13 and 14, of 25 lines each.
const NUMBERING = buildPages({ firstPage: 10, pageCount: 5 })
  .filter(({ page }) => page !== 12)
  .map(createPageNumbering);

const parsePosition = (citation) => parseRange(citation).start;

test.each([
  ['10:3', 1],
  ['10:3-10:9', 7],
  ['11:24-13:2', 4],
  ['10:1-14:25', 100],
])('%s has %i lines', (citation, expectedCount) => {
  expect(countLinesInRange(NUMBERING, parseRange(citation))).toBe(expectedCount);
});

test.each([
  ['11:10', 0, getLineKey({ page: 11, line: 10 })],
  ['11:1', 0, getLineKey({ page: 11, line: 1 })],
  ['13:1', 2, getLineKey({ page: 11, line: 24 })],
  ['10:2', 2, getLineKey({ page: 10, line: 1 })],
  ['12:5', 0, getLineKey({ page: 13, line: 1 })],
  ['99:1', 0, getLineKey({ page: 14, line: 25 })],
])('the top row for %s with %i context lines', (citation, contextLineCount, expectedKey) => {
  expect(getTopRowKey(NUMBERING, parsePosition(citation), contextLineCount)).toBe(expectedKey);
});

test.each([
  ['11', '7', '11:7'],
  [' 011 ', '', '11:1'],
  ['11:7', '', '11:7'],
  ['11.7', '', '11:7'],
])('page %j and line %j are %s', (pageText, lineText, expectedCitation) => {
  expect(parseTypedPosition(NUMBERING, pageText, lineText)).toEqual(
    parsePosition(expectedCitation),
  );
});

test.each([
  ['', '11', /^Enter a page number/],
  ['eleven', '', /^Enter a page number/],
  ['11:7', '8', /^Enter a page number/],
  ['12', '', /^This transcript has no page 12\./],
  ['11', '26', /^Page 11 has no line 26\. It ends at line 25\./],
])('page %j and line %j are refused', (pageText, lineText, expectedMessage) => {
  expect(() => parseTypedPosition(NUMBERING, pageText, lineText)).toThrow(
    expect.objectContaining({ userMessage: expect.stringMatching(expectedMessage) }),
  );
});

test.each([
  [null, '10:3', '10:3'],
  ['10:3', '10:3', null],
  ['10:3', '11:2', '10:3-11:2'],
  ['10:9', '10:3', '10:3-10:9'],
  ['10:3-10:9', '10:12', '10:3-10:12'],
  ['10:3-10:9', '10:1', '10:1-10:9'],
  ['10:3-10:9', '10:8', '10:3-10:8'],
  ['10:3-10:9', '10:4', '10:4-10:9'],
])('with %s selected, a tap on %s selects %s', (selected, tapped, expected) => {
  expect(
    extendSelection(NUMBERING, selected && parseRange(selected), parsePosition(tapped)),
  ).toEqual(expected && parseRange(expected));
});
