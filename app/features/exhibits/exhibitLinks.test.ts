import { createLinkResolver, getLinkedExhibits } from './exhibitLinks';
import { findExhibitMentions } from './findExhibitMentions';

const TRANSCRIPTS = [
  { id: 'doe', deponent: 'Jordan Doe', proceeding: 'deposition' },
  { id: 'raman', deponent: 'Priya Raman, MD', proceeding: 'deposition' },
  { id: 'doe2', deponent: 'Jordan Doe', proceeding: 'deposition' },
];

/** Resolves `text` in Doe's first transcript. An exhibit is written as `owner: label`. */
function resolveText(text, exhibitIds) {
  const exhibits = exhibitIds.map((id) => {
    const [owner, label] = id.split(': ');
    return { id, label, transcriptId: owner === 'case' ? null : owner };
  });
  const [mention] = findExhibitMentions([{ page: 1, line: 1, text, timestamp: null }]);
  const link = createLinkResolver(TRANSCRIPTS[0], exhibits, TRANSCRIPTS)(mention);
  return link && { [link.kind]: getLinkedExhibits(link).map(({ id }) => id) };
}

test('the transcript’s own exhibit comes before a case-wide one', () => {
  expect(resolveText('Ex. 7', ['case: Exhibit 7', 'doe: Exhibit 7', 'raman: Exhibit 7'])).toEqual({
    direct: ['doe: Exhibit 7'],
  });
});

test('the only case-wide exhibit opens when the transcript has none', () => {
  expect(resolveText('Exhibit No. 7', ['case: 7', 'raman: Exhibit 7'])).toEqual({
    direct: ['case: 7'],
  });
});

test('two case-wide exhibits with the number are both offered', () => {
  expect(resolveText('Exhibit 7', ['case: PX-7', 'case: DX-7'])).toEqual({
    ambiguous: ['case: PX-7', 'case: DX-7'],
  });
});

test('the same witness’s exhibit is the first candidate', () => {
  expect(resolveText('Exhibit 7', ['raman: Exhibit 7', 'doe2: Exhibit 7'])).toEqual({
    ambiguous: ['doe2: Exhibit 7', 'raman: Exhibit 7'],
  });
});

test('another transcript’s exhibit is a candidate even if it is the only match', () => {
  expect(resolveText('Exhibit 7', ['raman: Exhibit 7'])).toEqual({
    ambiguous: ['raman: Exhibit 7'],
  });
});

test('Exhibit 7 never links to 17, 70, 7A or 7.1', () => {
  expect(
    resolveText('Exhibit 7', ['doe: Exhibit 17', 'doe: 70', 'doe: Ex. 7A', 'case: Exhibit 7.1']),
  ).toBeNull();
});

test('a party selects its own exhibit', () => {
  const text = 'Plaintiff’s Exhibit 7';
  expect(resolveText(text, ['case: PX-7', 'case: DX-7'])).toEqual({ direct: ['case: PX-7'] });
});

test('a party never selects the other side’s exhibit', () => {
  expect(resolveText('Plaintiff’s Exhibit 7', ['doe: Defendant’s Exhibit 7'])).toBeNull();
});

test('a mention that names another witness is ambiguous', () => {
  expect(resolveText('Raman Exhibit 7', ['doe: Exhibit 7', 'raman: Exhibit 7'])).toEqual({
    ambiguous: ['doe: Exhibit 7', 'raman: Exhibit 7'],
  });
});

test.each([
  ['doe: Doe Exhibit 7', { direct: ['doe: Doe Exhibit 7'] }],
  ['doe: Letter about Exhibit 7', { ambiguous: ['doe: Letter about Exhibit 7'] }],
  ['case: Raman Exhibit 7', null],
])('an unqualified mention resolves the prefixed label %j to %j', (exhibitId, expectedLink) => {
  expect(resolveText('Exhibit 7', [exhibitId])).toEqual(expectedLink);
});

test.each([
  ["Show the witness People's Exhibit 7.", "case: People's Exhibit 7"],
  ["Now bring up People's 12.", "case: People's Exhibit 12"],
  ['See Def. Ex. 7.', 'case: Defense Exhibit 7'],
  ["See Acme's Exhibit 7.", "case: Acme's Exhibit 7"],
])('%j opens %j', (text, expectedId) => {
  const exhibitIds = [
    "case: People's Exhibit 7",
    'case: Defense Exhibit 7',
    "case: People's Exhibit 12",
    "case: Acme's Exhibit 7",
  ];
  expect(resolveText(text, exhibitIds)).toEqual({ direct: [expectedId] });
});

test.each([
  ["See Intervenor's Exhibit 7.", 'case: Defense Exhibit 7'],
  ['Please see Acme Exhibit 7.', 'doe: Exhibit 7'],
  ['See Exhibit 7.', 'case: Defense Exhibit 7'],
  ["See People's Exhibit 7.", 'case: Exhibit 7'],
  ["See State's Exhibit 7.", 'case: Government Exhibit 7'],
])('%j asks before it opens %j, because the party is unknown', (text, exhibitId) => {
  expect(resolveText(text, [exhibitId])).toEqual({ ambiguous: [exhibitId] });
});

test.each([
  'Acme Exhibit 7 is the report.',
  'Q.  Acme Exhibit 7, please.',
  'Thank you.  Acme Deposition Exhibit 7 is next.',
  '(Acme Exhibit 7 marked.)',
  'It says "Acme Exhibit 7" on top.',
  'PLEASE SEE ACME EXHIBIT 7.',
  'Please see IBM Exhibit 7.',
  'Please see 3M Exhibit 7.',
  'Please see McKay Exhibit 7.',
  'Please see Müller Exhibit 7.',
  'Please see O’Neil Exhibit 7.',
  'Please see Acme Corp. Exhibit 7.',
  'Please see Mark Exhibit 7.',
])('%j asks before it opens an exhibit whose label names no owner', (text) => {
  expect(resolveText(text, ['doe: Exhibit 7'])).toEqual({ ambiguous: ['doe: Exhibit 7'] });
});

test('an owner at the start of a line selects the exhibit with that owner', () => {
  expect(resolveText('Acme Exhibit 7.', ['doe: Exhibit 7', 'case: Acme Exhibit 7'])).toEqual({
    direct: ['case: Acme Exhibit 7'],
  });
});

test.each([
  'Q.  Exhibit 7, please.',
  'Q   Exhibit 7, please.',
  'MR. REYES:  Exhibit 7.',
  'See Exhibit 7.',
  'Q.  Mark Exhibit 7, please.',
  "That's Exhibit 7.",
  'Q.  Isn’t Exhibit 7 yours?',
  '(Whereupon Deposition Exhibit 7 was marked.)',
  'I worked at Acme.  Exhibit 7 shows it.',
  'I AM HANDING YOU EXHIBIT 7.',
  'Doe Exhibit 7 is the report.',
])('%j names no other owner, and opens the witness’s exhibit', (text) => {
  expect(resolveText(text, ['doe: Exhibit 7'])).toEqual({ direct: ['doe: Exhibit 7'] });
});

test('a label that names the witness opens from the witness’s other volumes', () => {
  expect(resolveText('Exhibit 7', ['doe2: Doe Exhibit 7'])).toEqual({
    direct: ['doe2: Doe Exhibit 7'],
  });
});
