import { UserFacingError } from '@/data/core/errors';
import { describeQuery, hasOperators, parseQuery } from './parseQuery';

function createRequest(query, mode) {
  return { query, isWholeWord: false, role: null, mode };
}

test.each([
  ['"killer app"', '“killer app”'],
  ['“killer app”', '“killer app”'],
  ['"killer ap', '“killer ap”'],
  ['"salt AND pepper"', '“salt and pepper”'],
  ['"killer app" OR', '“killer app”'],
  ['"final".', '“final”'],
  ['"killer app", Netscape', '“killer app” and “netscape” in one passage'],
  ['browser OR web page', '“browser” or “web page”'],
  ['compet!', 'words that start with “compet”'],
  ['compet* advantage', '“compet… advantage”'],
  ['notice /10 defect', '“notice” within 10 words of “defect”'],
  ['notice/10 defect', '“notice” within 10 words of “defect”'],
  ['notice W/10 defect', '“notice” within 10 words of “defect”'],
  ['notice near/10 defect', '“notice” within 10 words of “defect”'],
  ['notice PRE/2 defect', '“notice” within 2 words of “defect”'],
  ['near/3 plant', '“near” within 3 words of “plant”'],
  ['notice /s defect', '“notice” and “defect” in one passage'],
  ['notice w/p defect', '“notice” and “defect” in one passage'],
  ['law/3 firm', '“law” within 3 words of “firm”'],
  ['"a b"/3"c d"', '“a b” within 3 words of “c d”'],
  ['5/22/96 /5 memo', '“5/22/96” within 5 words of “memo”'],
  ['a OR b /5 c AND d', '(“a” or “b”) within 5 words of “c” and “d” in one passage'],
  ['(a OR b) AND c', '(“a” or “b”) and “c” in one passage'],
  ['("a b" OR "c") AND d', '(“a b” or “c”) and “d” in one passage'],
  ['12(b) OR (c)', '“12(b)” or “(c)”'],
  ['Portland, OR AND seal', '“portland,” or “and seal”'],
])('reads %s as %s', (query, expectedDescription) => {
  expect(describeQuery(parseQuery(createRequest(query)))).toBe(expectedDescription);
});

test.each([
  'salt and pepper or not',
  'on 5/22/96 he left',
  'a 1/2 inch',
  'and/or both',
  'Portland, OR',
  'OR ELSE',
  'a 6" pipe',
  'ORDER AND',
  '"',
  '""',
  '*',
  '5 * 3',
  'x/10',
  'signed /s/ Jordan Doe',
  '(see',
])('reads %s as plain text', (query) => {
  const request = createRequest(query);
  expect(hasOperators(request, parseQuery(request))).toBe(false);
});

test('reads no operator in literal mode', () => {
  const query = parseQuery(createRequest('"a" OR b! /5 c', 'literal'));
  expect(query.clauses).toEqual([{ sides: [[['"a" or b! /5 c']]], maxDistance: 0 }]);
});

test.each([
  'a OR (b AND c)',
  '(a AND b) /5 c',
  '(a /5 b) OR c',
  'a AND NOT b',
  Array(21).fill('a').join(' OR '),
])('refuses %s', (query) => {
  expect(() => parseQuery(createRequest(query))).toThrow(UserFacingError);
});
