import { parseExhibitLabel, suggestExhibitLabel } from './exhibitLabels';

test.each([
  ['Exhibit 7.pdf', 'Exhibit 7'],
  ['Ex_007_Inspection report.PDF', 'Exhibit 7 · Inspection report'],
  ['exhibit-12a - Letter.pdf', 'Exhibit 12A · Letter'],
  ['Ex-7-QA-report.pdf', 'Exhibit 7 · QA-report'],
  ['Ex 7-2026-03-03.pdf', 'Exhibit 7 · 2026-03-03'],
  ['EX7.pdf', 'Exhibit 7'],
  ['Doe Ex. 3.pdf', 'Doe Exhibit 3'],
  ['Doe030326Ex3.pdf', 'Doe 030326 Exhibit 3'],
  ['PX-104 Contract.pdf', 'PX-104 Contract'],
  ['Supply  agreement.pdf', 'Supply agreement'],
  ['Export 2025.pdf', 'Export 2025'],
  ['EXP1 notes.pdf', 'EXP1 notes'],
  ['.pdf', 'Untitled exhibit'],
])('the file name %j suggests the label %j', (fileName, expectedLabel) => {
  expect(suggestExhibitLabel(fileName)).toBe(expectedLabel);
});

test.each([
  ['Exhibit 7 · March inspection report', { number: '7', party: null, prefix: '' }],
  ['007', { number: '7', party: null, prefix: '' }],
  ['7A - Letter', { number: '7A', party: null, prefix: '' }],
  ['7 - Reply to Exhibit 3', { number: '7', party: null, prefix: '' }],
  ['Plaintiff’s Ex. 7', { number: '7', party: 'plaintiff', prefix: '' }],
  ['Doe Deposition Exhibit 7', { number: '7', party: null, prefix: 'Doe' }],
  ['Gov Ex 7', { number: '7', party: 'government', prefix: '' }],
  ['People’s 12 - Receipt', { number: '12', party: 'people', prefix: '' }],
  ['3 March letter', null],
  ['Supply agreement', null],
])('the label %j states %j', (label, expectedReference) => {
  expect(parseExhibitLabel(label)).toEqual(expectedReference);
});
