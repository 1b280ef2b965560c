import { addTranscript, buildPages } from '../../../test/helpers/fixtures';
import { addExhibit } from '../../../test/helpers/importFiles';
import { createTestData } from '../../../test/helpers/testData';
import { createCase } from '@/features/cases/caseActions';
import { updateTranscriptDetails } from '@/features/transcripts/updateTranscriptDetails';
import { formatSourceLabel } from './citationLabels';
import { parseTypedCitations } from './parseTypedCitations';

async function parseText(text) {
  const data = await createTestData();
  const { id: caseId } = await createCase(data, 'Smith v. Acme');
  const doe = await addTranscript(data, caseId, { volume: 1 });
  const pages = buildPages({ firstPage: 3 });
  await addTranscript(data, caseId, { volume: 2, date: '2026-03-04', pages });
  const roe = await addTranscript(data, caseId, { deponent: 'Ann Roe' });
  await updateTranscriptDetails(data, roe.id, { ...roe, briefExhibit: 'B' });
  await addExhibit(data, caseId, 'Exhibit 7 · Report', null);
  await addExhibit(data, caseId, 'Exhibit 1 · Log', doe.id);
  await addExhibit(data, caseId, 'Exhibit 1 · Map', roe.id);
  const citations = await parseTypedCitations(data.database, caseId, text);
  return citations.map(({ candidates }) => candidates.map(formatSourceLabel).join(' or '));
}

test.each([
  ['Doe 1:3-9', ['Doe 1:3–9']],
  ['doe 5:1–5:2', ['Doe vol. 2, 5:1–2']],
  ['Doe 3:1', ['Doe 3:1 or Doe vol. 2, 3:1']],
  ['Doe Dep. vol. 2, 3:1–4, Mar. 4, 2026', ['Doe vol. 2, 3:1–4']],
  [
    '(Roe Dep. at 1:24-2:3, 2:9 and 3:1; Ex. 7.)',
    ['Roe 1:24–2:3', 'Roe 2:9', 'Roe 3:1', 'Exhibit 7'],
  ],
  ['Roe 1:1; 2:2', ['Roe 1:1', 'Roe 2:2']],
  ['Ex. B at 2:4-5', ['Roe 2:4–5']],
  ['Ex. B, Roe Dep. 2:4–5, Mar. 3, 2026', ['Roe 2:4–5']],
  ['2:2', ['Roe 2:2 or Doe 2:2']],
  ['Exhibit 1', ['Doe Dep. vol. 1, Exhibit 1 or Roe Dep. Exhibit 1']],
  ['Roe Ex. 1', ['Roe Dep. Exhibit 1']],
  ['Doe Dep. vol. 1, Exhibit 1', ['Doe Dep. vol. 1, Exhibit 1']],
  ['Roe Ex. 7', ['Exhibit 7']],
  ['Exhibit 7 · Report', ['Exhibit 7']],
  ['Roe 2:2 (3/3/26)', ['Roe 2:2']],
])('%p is read as %p', async (text, expectedLabels) => {
  expect(await parseText(text)).toEqual(expectedLabels);
});

test.each([
  ['', 'notUnderstood'],
  ['Doe', 'notUnderstood'],
  ['Doe 1:1, Roe 2:2', 'notUnderstood'],
  ['Roe 2:2, Ex. 7', 'incomplete'],
  ['Roe Dep., Ex. 7, 2:2', 'incomplete'],
  ['Roe 2:1-8, 12-15', 'incomplete'],
  ['Roe 2:1 & 5', 'incomplete'],
  ['Roe 1, 2:1', 'incomplete'],
  ['Roe 2:1-', 'incomplete'],
  ['Exs. 7, 1', 'incomplete'],
  ['Ex. 7 and Ex. 1', 'incomplete'],
  ['Ex. 7 and B', 'incomplete'],
  ['Roe 2, Ex. 7', 'incomplete'],
  ['Exhibit 7 at 3', 'incomplete'],
  ['Doe vol. 2 Ex. 1', 'noExhibit'],
  ['Smith 1:1', 'noTranscript'],
  ['Ex. C at 1:1', 'noTranscript'],
  ['Ex. B, Doe 1:1', 'noTranscript'],
  ['Roe 40:1', 'noLines'],
  ['Exhibit 9', 'noExhibit'],
  ['Roe 2:9-1:1', 'Reversed range'],
])('%p is refused with %s', async (text, expectedReason) => {
  await expect(parseText(text)).rejects.toThrow(expectedReason);
});
