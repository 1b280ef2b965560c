import fc from 'fast-check';
import { addTranscript, buildPagesFromTexts } from '../../../test/helpers/fixtures';
import { createTestData } from '../../../test/helpers/testData';
import { formatLinePosition } from '@/data/ranges/lineRange';
import { createCase } from '@/features/cases/caseActions';
import { buildWordIndex, getFilterKey } from './buildWordIndex';
import { searchTranscripts } from './searchTranscripts';

async function indexTexts(data, texts) {
  const { id: caseId } = await createCase(data, data.generateId());
  const transcript = await addTranscript(data, caseId, { pages: buildPagesFromTexts(texts) });
  return { transcript, entries: await buildWordIndex(data.database, transcript.id) };
}

test('lists each word with its count and lines', async () => {
  const texts = ["Pay Smith's $1,250.00, don’t", 'pay SMITH, pay Émile.'];
  const { entries } = await indexTexts(await createTestData(), texts);
  expect(
    entries.map(({ word, hitCount, positions }) => [
      word,
      hitCount,
      ...positions.map(formatLinePosition),
    ]),
  ).toEqual([
    ['$1,250.00', 1, '1:1'],
    ['1,250.00', 1, '1:1'],
    ['don’t', 1, '1:1'],
    ['Émile', 1, '1:2'],
    ['pay', 2, '1:1', '1:2'],
    ['Smith', 2, '1:1', '1:2'],
  ]);
});

test.each(['e-mail', '$49', '5%', 'AT&T', 'U.S.', "Smith's", "it's", 'non-disclosure', 'mail'])(
  'has an entry that the filter %j matches',
  async (filterText) => {
    const texts = [
      ...Array(23).fill(''),
      "an e-mail on $49, or 5%, from AT&T in the U.S. It's Smith's",
      'own non-',
      'disclosure term',
    ];
    const { entries } = await indexTexts(await createTestData(), texts);
    expect(entries.map(({ key }) => key)).toContain(getFilterKey(filterText));
  },
);

test('counts and cites what a whole-word search for each word finds', async () => {
  const data = await createTestData();
  const word = fc.constantFrom(
    ...['e-mail', 'e-mail-based', 'mail', 'E-', 'Don', "don't", 'Don’s', 'it', "it's", '--', '-'],
    ...['$49', '$49.50', '49', '1,049', '5%', '§49', 'café', 'CAFE,', 'con\u00adtract', 'a.m.'],
  );
  const line = fc.array(word, { maxLength: 5 }).map((words) => words.join(' '));
  const property = fc.asyncProperty(
    fc.array(line, { maxLength: 60, size: 'max' }),
    async (texts) => {
      const { transcript, entries } = await indexTexts(data, ['Q.  Well?', ...texts]);
      for (const { word: query, hitCount, positions } of entries) {
        const request = { query, isWholeWord: true, role: null };
        const { hits } = await searchTranscripts(data, [transcript], request);
        expect({ query, hitCount, positions }).toEqual({
          query,
          hitCount: hits.length,
          positions: hits.slice(0, 20).map(({ range }) => range.start),
        });
      }
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 15 });
});
