import { addTranscript, buildPagesFromTexts, parseRange } from '../../../test/helpers/fixtures';
import { createTestData } from '../../../test/helpers/testData';
import { createMarkup } from '@/features/annotations/markupActions';
import { createCase } from '@/features/cases/caseActions';
import { searchNotes, searchUncitedPages } from './searchOtherTexts';

const UNCITED_TEXT = [
  'CAFÉ MARINE, INC.',
  '',
  ' 7   Q.  Who sent the written',
  ' 8   notice?',
].join('\n');

async function searchCase(searchGroup, query, getScope = () => ({ kind: 'case' })) {
  const data = await createTestData();
  const { id: caseId } = await createCase(data, 'Smith v. Acme');
  const pages = [{ ...buildPagesFromTexts(['A.  Yes.'])[0], textBefore: UNCITED_TEXT }];
  const { id: transcriptId } = await addTranscript(data, caseId, { pages });
  const roe = await addTranscript(data, caseId, { deponent: 'R. Roe' });
  const text = 'He told Smith\nnothing of the  reports.';
  await createMarkup(data, { transcriptId, kind: 'note', range: parseRange('1:1'), text });
  const request = { query, isWholeWord: false, role: null };
  const { results } = await searchGroup(data.database, caseId, getScope(roe), request);
  return results.map(({ excerpt, matches }) =>
    matches.map(({ startOffset, endOffset }) => excerpt.slice(startOffset, endOffset)),
  );
}

test.each([
  ['smith nothing', [['Smith\nnothing']]],
  ['report tell smith', [['told', 'Smith', 'reports']]],
  ['zeppelin OR rep!', [['reports']]],
  ['smith AND zeppelin', []],
])('marks %j in a note', async (query, expectedMarks) => {
  expect(await searchCase(searchNotes, query)).toEqual(expectedMarks);
});

test.each([
  ['cafe marine', [['CAFÉ MARINE']]],
  ['written notice', [['written', 'notice']]],
  ['notices send', [['sent', 'notice']]],
  ['marine AND notice', []],
])('marks %j in uncited pages', async (query, expectedMarks) => {
  expect(await searchCase(searchUncitedPages, query)).toEqual(expectedMarks);
});

test('leaves out the notes on another witness', async () => {
  const getScope = ({ witnessId }) => ({ kind: 'witness', witnessId });
  expect(await searchCase(searchNotes, 'smith', getScope)).toEqual([]);
});
