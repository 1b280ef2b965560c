import { addTranscript, buildPagesFromTexts, parseRange } from '../../../test/helpers/fixtures';
import { createTestData } from '../../../test/helpers/testData';
import { formatCitation } from '@/data/ranges/lineRange';
import { createCase } from '@/features/cases/caseActions';
import { expandToQuestionAndAnswer } from './expandToQuestionAndAnswer';

async function expandCitations(texts, citations) {
  const data = await createTestData();
  const { id: caseId } = await createCase(data, 'Smith v. Acme');
  const { id } = await addTranscript(data, caseId, { pages: buildPagesFromTexts(texts) });
  const ranges = await expandToQuestionAndAnswer(data.database, id, citations.map(parseRange));
  return ranges.map(formatCitation);
}

const TEXTS = [
  'IN THE DISTRICT COURT',
  'Q.  Did you sign',
  'the contract?',
  'MR. REYES:  Objection.',
  'THE WITNESS:  I signed',
  'the second page.',
  '',
  'Q.  When?',
  'MR. REYES:  Let us take',
  'a break.',
  'Q.  Where?',
  'A.  At home.',
];

test.each([
  ['a line of the question', '1:3', '1:2–1:6'],
  ['a line of the answer', '1:6', '1:2–1:6'],
  ['an objection before the answer', '1:4', '1:2–1:6'],
  ['an unanswered question', '1:8', '1:8'],
  ['colloquy', '1:10', '1:9–1:10'],
  ['a caption line', '1:1', '1:1'],
  ['a range over two exchanges', '1:5-1:11', '1:2–1:12'],
])('expands %s', async (_, citation, expectedCitation) => {
  expect(await expandCitations(TEXTS, [citation])).toEqual([expectedCitation]);
});

test('returns the ranges in the order given', async () => {
  expect(await expandCitations(TEXTS, ['1:12', '1:2'])).toEqual(['1:11–1:12', '1:2–1:6']);
});

test('follows an answer over many pages', async () => {
  const texts = ['Q.  Why?', 'A.  Because', ...Array(498).fill('and then'), 'Q.  And?'];
  expect(await expandCitations(texts, ['10:5'])).toEqual(['1:1–20:25']);
});

test('leaves out what the witness says after a long colloquy', async () => {
  const colloquy = ['MR. REYES:  A break?', 'MS. OKAFOR:  Yes.', 'MR. REYES:  Ten minutes.'];
  const texts = ['Q.  When?', 'A.  In May.', ...colloquy, 'THE WITNESS:  Thank you.'];
  expect(await expandCitations(texts, ['1:1'])).toEqual(['1:1–1:2']);
});

test.each(['1:2', '1:4'])(
  'expands %s of an interrupted answer to all its parts',
  async (citation) => {
    const texts = [
      ...['Q.  What did it say?', 'A.  That the valve --', 'Q.  Go on.', 'A.  -- had failed.'],
      ...['    (Exhibit 4 was marked.)', 'And it was replaced.', 'Q.  Who paid?'],
    ];
    expect(await expandCitations(texts, [citation])).toEqual(['1:1–1:6']);
  },
);

test('stops at the paragraph in an opening statement', async () => {
  const paragraph = ['     The evidence will show that', 'the valve had failed', 'twice before.'];
  const texts = ['     MR. REYES:  Good morning.', ...Array(100).fill(paragraph).flat()];
  expect(await expandCitations(texts, ['5:2'])).toEqual(['5:1–5:3']);
});
