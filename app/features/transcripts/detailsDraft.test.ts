import { suggestNames, validateDetailsDraft } from './detailsDraft';

const DRAFT = { deponent: ' J.  Doe ', date: '2026-03-03', volume: '', proceeding: 'deposition' };

test('a complete draft gives clean details', () => {
  expect(validateDetailsDraft({ ...DRAFT, volume: ' 02 ' }).details).toEqual({
    deponent: 'J. Doe',
    date: '2026-03-03',
    volume: 2,
    proceeding: 'deposition',
  });
});

test.each([
  ['deponent', '  ', 'Enter a name.'],
  ['date', null, 'Choose a date.'],
  ['date', '2026-02-30', 'Choose a date.'],
  ['proceeding', null, 'This could be a trial or a hearing. Choose which.'],
  ['volume', '0', 'Enter a number from 1 to 999.'],
  ['volume', '1.5', 'Enter a number from 1 to 999.'],
])('the %s %j is an error', (field, value, expectedMessage) => {
  expect(validateDetailsDraft({ ...DRAFT, [field]: value })).toEqual({
    details: null,
    errors: { [field]: expectedMessage },
  });
});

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
