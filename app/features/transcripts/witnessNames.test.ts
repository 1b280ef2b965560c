import { suggestWitnessNames } from './witnessNames';

const KNOWN_NAMES = ['Priya Raman', 'Jordan Doe', 'JORDAN DOE', 'Nils Lindqvist'];

test.each([
  ['', ['Jordan Doe', 'Nils Lindqvist', 'Priya Raman']],
  ['lind', ['Nils Lindqvist']],
  ['J. Doe', ['Jordan Doe']],
  ['jordan  doe', []],
  ['Tomas Smith', []],
])('typing %j suggests %j', (typedName, expectedNames) => {
  expect(suggestWitnessNames(KNOWN_NAMES, typedName)).toEqual(expectedNames);
});
