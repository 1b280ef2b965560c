import fc from 'fast-check';
import { addTranscript, buildPages } from '../../../test/helpers/fixtures';
import { createTestData } from '../../../test/helpers/testData';
import { getNumbering, getPages } from '@/data/repositories/transcriptTextRepository';
import { createCase } from '@/features/cases/caseActions';
import { loadRowsBefore, loadRowsFrom } from './loadRows';
import { buildReaderRows, getLineKey } from './readerRows';

async function createSource(pages) {
  const data = await createTestData();
  const { id } = await addTranscript(data, (await createCase(data, 'Case')).id, { pages });
  return { data, source: { transcriptId: id, numbering: await getNumbering(data.database, id) } };
}

/** Pages that start at 509, with gaps in both numberings and unnumbered text. */
function buildIrregularPages() {
  return buildPages({ pageCount: 30, firstPage: 509 })
    .filter(({ page }) => page % 7 !== 0)
    .map((page, index, pages) => ({
      ...page,
      lines: page.lines.filter(({ line }) => line % 5 !== 0).slice(0, index % 4 === 1 ? 1 : 25),
      textBefore: index % 9 === 0 ? 'COVER\n\n\nErrata' : null,
      textAfter: index === pages.length - 1 ? 'CERTIFICATE' : null,
    }));
}

test('a batch in either direction equals that slice of all rows', async () => {
  const { data, source } = await createSource(buildIrregularPages());
  const allRows = buildReaderRows(await getPages(data.database, source.transcriptId)).slice(1);
  const property = fc.asyncProperty(
    fc.nat(allRows.length - 1),
    fc.integer({ min: 1, max: 200 }),
    async (index, rowCount) => {
      const { key } = allRows[index];
      expect(await loadRowsFrom(data, source, key, rowCount)).toEqual({
        rows: allRows.slice(index, index + rowCount),
        hasMore: index + rowCount < allRows.length,
      });
      expect(await loadRowsBefore(data, source, key, rowCount)).toEqual({
        rows: allRows.slice(Math.max(0, index - rowCount), index),
        hasMore: index > rowCount,
      });
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 60 });
});

test('unnumbered text surrounds its page, with runs of blank lines shortened', async () => {
  const [page] = buildPages({ pageCount: 1 });
  const pages = [
    {
      ...page,
      lines: page.lines.slice(0, 1),
      textBefore: 'COVER\n\n\nIndex',
      textAfter: 'CERTIFICATE',
    },
  ];
  const { data, source } = await createSource(pages);
  const { rows } = await loadRowsFrom(data, source, 0, 100);
  expect(rows.map(({ kind, text }) => (kind === 'unnumberedText' ? text : kind))).toEqual([
    ...['COVER', '', 'Index'],
    ...['band', 'line'],
    ...['band', 'CERTIFICATE'],
  ]);
});

test('a mention that wraps over a page break is found from either side', async () => {
  const textByPosition = { '4:25': 'Q.  Please look at Exhibit', '5:1': '7 again.' };
  const { data, source } = await createSource(buildPages({ pageCount: 9, textByPosition }));
  const laterBatch = await loadRowsFrom(data, source, getLineKey({ page: 5, line: 1 }), 1);
  const earlierBatch = await loadRowsBefore(data, source, getLineKey({ page: 4, line: 26 }), 1);
  expect(laterBatch.rows[0].mentions).toMatchObject([{ startOffset: 0, mention: { number: '7' } }]);
  expect(earlierBatch.rows[0].mentions).toMatchObject([
    { startOffset: 19, mention: { number: '7' } },
  ]);
});
