import {
  addTranscript,
  buildPages,
  buildPagesFromTexts,
  parseRange,
} from '../../../test/helpers/fixtures';
import { createTestData } from '../../../test/helpers/testData';
import { createCase } from '@/features/cases/caseActions';
import { joinLines, loadQuotation, splitIntoParagraphs } from './quotations';

async function quotePages(pages, citation) {
  const data = await createTestData();
  const { id } = await addTranscript(data, (await createCase(data, 'Case')).id, { pages });
  return loadQuotation(data.database, id, parseRange(citation));
}

const PAGES_WITH_HEADER = buildPages({
  textByPosition: {
    '1:1': '     DOE - DIRECT',
    '2:1': '     DOE - DIRECT',
    '2:25': 'A.  We replaced the cracked',
    '3:1': '     DOE - DIRECT',
    '3:2': 'seal.',
  },
});

test.each([
  [['the non-', '  disclosure  term'], 'the non-disclosure term'],
  [['the non-\n  disclosure term'], 'the non-disclosure term'],
  [['the non\u00ad', 'disclosure term'], 'the non-disclosure term'],
  [['in 1998-', '1999'], 'in 1998-1999'],
  [['the pre-', 'and post-trial briefs'], 'the pre- and post-trial briefs'],
  [['the valve --', 'the seal'], 'the valve -- the seal'],
  [['the valve -', 'the seal'], 'the valve - the seal'],
])('joins %j', (texts, expectedText) => {
  expect(joinLines(texts.map((text) => ({ text })))).toBe(expectedText);
});

test('does not join a word that is cut off to the next speaker', async () => {
  const { contentLines } = await quotePages(
    buildPagesFromTexts(['A.  Ye-', 'Q.  When?']),
    '1:1-1:2',
  );
  expect(joinLines(contentLines)).toBe('A. Ye- Q. When?');
});

test('leaves a running header out of running text', async () => {
  expect(splitIntoParagraphs(await quotePages(PAGES_WITH_HEADER, '2:25-3:2'))).toEqual([
    { mark: 'A.', text: 'We replaced the cracked seal.' },
  ]);
});

test('keeps a running header among the printed lines', async () => {
  const { lines } = await quotePages(PAGES_WITH_HEADER, '2:25-3:2');
  expect(lines[1]).toMatchObject({ page: 3, line: 1, text: '     DOE - DIRECT' });
});

test('gives a note and the rest of the answer their own paragraphs', async () => {
  const texts = [
    'A.  It failed.',
    '(Exhibit 4 was marked.)',
    'The label says',
    'WARNING NOTICE:  Stop.',
  ];
  expect(splitIntoParagraphs(await quotePages(buildPagesFromTexts(texts), '1:1-1:4'))).toEqual([
    { mark: 'A.', text: 'It failed.' },
    { mark: '', text: '(Exhibit 4 was marked.)' },
    { mark: '', text: 'The label says WARNING NOTICE: Stop.' },
  ]);
});
