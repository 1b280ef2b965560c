import { suggestNames } from './witnessNames';

const TRANSCRIPTS = [
  ...['Priya Raman', 'Jordan Doe', 'JORDAN DOE', 'Nils Lindqvist'].map((deponent) => ({
    deponent,
    proceeding: 'deposition',
  })),
  { deponent: 'Trial, day 2', proceeding: 'trial' },
];

test.each([
  ['', ['Jordan Doe', 'Nils Lindqvist', 'Priya Raman']],
  ['lind', ['Nils Lindqvist']],
  ['J. Doe', ['Jordan Doe']],
  ['jordan  doe', []],
  ['Tomas Smith', []],
])('typing the deponent %j suggests %j', (deponent, expectedNames) => {
  expect(suggestNames(TRANSCRIPTS, { deponent, proceeding: 'deposition' })).toEqual(expectedNames);
});

test('an unnamed trial day is offered the next day’s name', () => {
  expect(suggestNames(TRANSCRIPTS, { deponent: '', proceeding: 'trial' })).toEqual([
    'Trial, day 3',
  ]);
});
