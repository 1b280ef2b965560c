import { buildPagesFromTexts } from '../../../test/helpers/fixtures';
import { findExhibitMentions } from './findExhibitMentions';

function buildLines(texts) {
  return buildPagesFromTexts(texts).flatMap(({ page, lines }) =>
    lines.map((line) => ({ page, ...line })),
  );
}

function findNumbers(...texts) {
  return findExhibitMentions(buildLines(texts)).map(({ number }) => number);
}

test.each([
  ['Look at Exhibit 7.', ['7']],
  ['Look at Exhibit No. 7, please', ['7']],
  ['Look at Ex. 7.', ['7']],
  ['LOOK AT EXHIBIT NUMBER 007', ['7']],
  ['(Exhibit #7 marked.)', ['7']],
  ['exhibit 17 and Exhibit 7A', ['17', '7A']],
  ['Exhibit 7-a or Exhibit 7(b)', ['7A', '7B']],
  ['Exhibit 7.1, Exhibit 7-2 and Exhibit 1,007', ['7.1', '7-2', '1007']],
  ['Exhibit 7--strike that', ['7']],
  ['mark as Exhibit 7 a letter', ['7']],
  ['Exhibit 7, 12 pages in all', ['7']],
  ['Exhibits 7, 8 and 9, 12 pages in all', ['7', '8', '9']],
  ['Exhibit B, Exhibit AA and Exhibit D-4', ['B', 'AA', 'D4']],
  ['PTX-644 and Exhibit DX 9', ['644', '9']],
  ['Exhibit Seven, Exhibit No. seventeen and EXHIBIT SEVENTY-ONE', ['7', '17', '71']],
  ['Exhibit Seven-A, Exhibit Seven B, Exhibit One hundred or Exhibit One twenty', []],
  ['Did the valves exhibit two flaws?', []],
  ['READ THE EXHIBIT ONE MORE TIME', []],
  ['my ex 7 years ago', []],
  ['Did he exhibit a temper?', []],
  ['THE EXHIBIT I SAW', []],
  ['And Exhibits 14A, B and C are yours?', ['14A', '14B', '14C']],
  ['Exhibits A, B and D', ['A', 'B', 'D']],
  ['Exhibit 14A and I agree', ['14A']],
  ["I offer People's 12 and 13, and Defense B.", ['12', '13', 'B']],
  ["Plaintiff's PX-7.", ['7']],
  ["the Defendant's 12 employees", []],
  ["the Defendant's 10:30 call and the State's 12-page brief", []],
  ["Plaintiff's 30(b)(6) notice", []],
  ['in Court 3, with the people 12 in all', []],
  ['Annex 7 and Exhibit Number', []],
])('%j mentions %j', (text, expectedNumbers) => {
  expect(findNumbers(text)).toEqual(expectedNumbers);
});

test('a span covers the mention and nothing else', () => {
  const [mention] = findExhibitMentions(buildLines(['A.  Yes.', 'Q.  See Exhibit No. 7.']));
  expect(mention.spans).toEqual([{ page: 1, line: 2, startOffset: 8, endOffset: 21 }]);
});

test('a mention that wraps over a page break has a span on each page', () => {
  const texts = [
    ...Array(24).fill('and so on'),
    'marked as Exhibit  ',
    '   No. 7.  Do you see it?',
  ];
  expect(findExhibitMentions(buildLines(texts))).toMatchObject([
    {
      number: '7',
      spans: [
        { page: 1, line: 25, startOffset: 10, endOffset: 17 },
        { page: 2, line: 1, startOffset: 3, endOffset: 8 },
      ],
    },
  ]);
});

test('a mention does not continue into the next speaker’s turn', () => {
  expect(findNumbers('Q.  Turn to Exhibit', 'A.  Which one?')).toEqual([]);
});

test('a number that is hyphenated at the end of a line is not read in part', () => {
  expect(findNumbers('Turn to Exhibit 7-', 'A, please.')).toEqual([]);
});

test.each([
  ['Plaintiff’s Exhibit 7', 'plaintiff'],
  ["Defendants' Trial Exhibit 7", 'defendant'],
  ['DTX-7', 'defendant'],
  ["People's Exhibit 7", 'people'],
  ["STATE'S EXHIBIT 7", 'state'],
  ['Gov Ex. 7', 'government'],
  ["Gov't Exhibit 7", 'government'],
  ['Def. Ex. 7', 'defendant'],
  ["Defs.' Ex. 7", 'defendant'],
  ['Pltf Exhibit 7', 'plaintiff'],
  ["Pl.'s Ex. 7", 'plaintiff'],
  ["the Petitioner's Exhibit 7", 'petitioner'],
  ['Respondent’s Exhibit 7', 'respondent'],
  ["Bring up People's 12.", 'people'],
  ['Show the defendant Exhibit 7', null],
  ['I am a defendant. Exhibit 7 is mine', null],
  ['Exhibit 7', null],
])('%j names the party %j', (text, expectedParty) => {
  expect(findExhibitMentions(buildLines([text]))).toMatchObject([{ party: expectedParty }]);
});
