import { parseRange } from '../../../test/helpers/fixtures';
import { formatBriefCitation } from './formatBriefCitation';

const DETAILS = {
  deponent: 'Jordan Doe',
  date: '2026-03-03',
  volume: null,
  proceeding: 'deposition',
};

test.each([
  [{}, '12:4-13:2', 'Doe Dep. 12:4–13:2, Mar. 3, 2026'],
  [{}, '5:3-5:9', 'Doe Dep. 5:3–9, Mar. 3, 2026'],
  [{}, '5:3', 'Doe Dep. 5:3, Mar. 3, 2026'],
  [{ volume: 2 }, '5:3-5:9', 'Doe Dep. vol. 2, 5:3–9, Mar. 3, 2026'],
  [{ proceeding: 'trial' }, '12:4-13:2', 'Trial Tr. 12:4–13:2, Mar. 3, 2026'],
  [{ proceeding: 'hearing' }, '5:3-5:9', "Hr'g Tr. 5:3–9, Mar. 3, 2026"],
  [{ date: '2025-09-30' }, '5:3', 'Doe Dep. 5:3, Sept. 30, 2025'],
  [{ date: '2025-06-01' }, '5:3', 'Doe Dep. 5:3, June 1, 2025'],
])('formatBriefCitation(%j, %s) is %s', (details, citation, expectedCitation) => {
  expect(formatBriefCitation({ ...DETAILS, ...details }, parseRange(citation))).toBe(
    expectedCitation,
  );
});

test.each([
  ['J. Doe', 'Doe'],
  ['Doe', 'Doe'],
  ['Doe, Jordan', 'Doe'],
  ['William H. Gates III', 'Gates'],
  ['Martin Reyes, Jr.', 'Reyes'],
  ['Dr. Ana Okafor M.D.', 'Okafor'],
  ['Jordan Doe (continued)', 'Doe'],
  ['Pieter van der Berg', 'van der Berg'],
  ['Van Nguyen', 'Nguyen'],
  ['Linh Do', 'Do'],
  ['Ana May 3/4/26', 'May'],
  ['Ana May 4 March 2026', 'May'],
  ['Ana March March 4', 'March'],
  ['Mary Smith-Jones', 'Smith-Jones'],
  ['Acme Valve Co.', 'Acme Valve Co.'],
])('the deponent %s is cited as %s', (deponent, expectedName) => {
  expect(formatBriefCitation({ ...DETAILS, deponent }, parseRange('1:1'))).toBe(
    `${expectedName} Dep. 1:1, Mar. 3, 2026`,
  );
});
