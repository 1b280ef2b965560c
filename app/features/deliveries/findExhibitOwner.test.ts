import { findExhibitOwner } from './findExhibitOwner';

const createTranscript = (path, deponent) => ({
  id: path,
  path,
  deponent,
  proceeding: 'deposition',
});
const DOE = createTranscript('030326.txt', 'Jordan Doe');

test.each(['Doe Exhibit 3.pdf', "Plaintiff's Exhibit 3.pdf", '4471 JD Depo Exhibit 3.pdf'])(
  '%s belongs to the only transcript',
  (path) => {
    expect(findExhibitOwner(path, [DOE])).toBe(DOE.id);
  },
);

test("another witness's exhibit is not linked to the only transcript", () => {
  expect(findExhibitOwner('Roe Exhibit 3.pdf', [DOE])).toBeUndefined();
});

test('a surname does not decide while a file of that name has no deponent', () => {
  const transcripts = [DOE, createTranscript('Mary Doe.txt', '')];
  expect(findExhibitOwner('Doe Exhibit 3.pdf', transcripts)).toBeUndefined();
});
