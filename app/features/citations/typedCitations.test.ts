import { exportPackage } from '../../../test/helpers/casePackages';
import { addTranscript, buildPages, parseRange } from '../../../test/helpers/fixtures';
import { createTestData } from '../../../test/helpers/testData';
import { formatCitation } from '@/data/ranges/lineRange';
import { listNotes } from '@/data/repositories/noteRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { createMarkup } from '@/features/annotations/markupActions';
import { importCasePackage } from '@/features/case-package/importCasePackage';
import { openCasePackage } from '@/features/case-package/openCasePackage';
import { createCase } from '@/features/cases/caseActions';
import { formatDeponentAndVolume } from '@/features/transcripts/transcriptLabels';
import {
  confirmCitation,
  loadCitationLinks,
  markCitationsOutdated,
  resolveQueryCitation,
} from './typedCitations';

async function createCaseWithWitnesses() {
  const data = await createTestData();
  const { id: caseId } = await createCase(data, 'Smith v. Acme');
  const doe = await addTranscript(data, caseId, { deponent: 'Jordan Doe' });
  await addTranscript(data, caseId, { deponent: 'Ray Roe', volume: 1 });
  const pages = buildPages({ pageCount: 5 });
  await addTranscript(data, caseId, { deponent: 'Ray Roe', volume: 2, pages });
  return { data, doe, transcripts: await listTranscripts(data.database, caseId) };
}

test.each([
  ['Ask about 2:7', ['2:7 Jordan Doe']],
  ['See 2:7-9.', ['2:7–2:9 Jordan Doe']],
  ['But see Roe vol. 1 at 2:7', ['2:7 Ray Roe, Vol. 1']],
  ['contradicts R. Roe Dep. Vol. 2, 2:7', ['2:7 Ray Roe, Vol. 2']],
  [
    'contradicts Roe, 5:1, 5:3 and Doe 1:1',
    ['5:1 Ray Roe, Vol. 2', '5:3 Ray Roe, Vol. 2', '1:1 Jordan Doe'],
  ],
  ['He blames Roe. 2:7', ['2:7 Jordan Doe']],
  ['see 5:1 (Roe)', ['5:1 Ray Roe, Vol. 2']],
  ['see Roe 2:7', ['2:7 Ray Roe, Vol. 1 or Ray Roe, Vol. 2?']],
  ['Contradicts Roe 5:1', ['5:1 Ray Roe, Vol. 2']],
  ['Undercuts Roe 5:1', ['5:1 Ray Roe, Vol. 2?']],
  ['see roe 5:1', ['5:1 Ray Roe, Vol. 2?']],
  ['see Jane Doe 2:7', []],
  ['see Smith 2:7, 2:9', []],
  ['see Doe 99:1', []],
  ['Call at 2:15 p.m.', []],
])('links the citations of the note %j', async (text, expectedLinks) => {
  const { data, doe } = await createCaseWithWitnesses();
  const links = await loadCitationLinks(data.database, {
    text,
    transcriptId: doe.id,
    createdAt: '',
  });
  const descriptions = links.map(({ range, targets, isCertain }) => {
    const names = targets.map(({ transcript }) => formatDeponentAndVolume(transcript));
    return `${formatCitation(range)} ${names.join(' or ')}${isCertain ? '' : '?'}`;
  });
  expect(descriptions).toEqual(expectedLinks);
});

test.each([
  ['doe 2:7', ['Jordan Doe']],
  ['Roe Dep. at 2:7-9', ['Ray Roe, Vol. 1', 'Ray Roe, Vol. 2']],
  ['5:1', ['Ray Roe, Vol. 2']],
  ['we met at 2:15', undefined],
  ['Doe 99:1', undefined],
])('resolves the query %j', async (query, expectedNames) => {
  const { data, transcripts } = await createCaseWithWitnesses();
  const citation = await resolveQueryCitation(data.database, transcripts, { kind: 'case' }, query);
  expect(citation?.transcripts.map(formatDeponentAndVolume)).toEqual(expectedNames);
});

async function replaceCitedTranscript() {
  const { data, doe } = await createCaseWithWitnesses();
  const draft = { transcriptId: doe.id, kind: 'note', range: parseRange('1:1') };
  const note = await createMarkup(data, { ...draft, text: 'see 2:7 and Roe 5:1' });
  const replaceText = (oldHash, newHash) =>
    data.database.write((transaction) => markCitationsOutdated(transaction, doe, oldHash, newHash));
  const listOutdatedFlags = async (text = note.text) =>
    (await loadCitationLinks(data.database, { ...note, text })).map(
      ({ targets }) => targets[0].isOutdated,
    );
  await replaceText('rough', 'final');
  return { data, doe, note, replaceText, listOutdatedFlags };
}

test('only the citations of a replaced transcript are outdated', async () => {
  const { listOutdatedFlags } = await replaceCitedTranscript();
  expect(await listOutdatedFlags()).toEqual([true, false]);
});

test('an edit leaves an old citation outdated, and a new one current', async () => {
  const { listOutdatedFlags } = await replaceCitedTranscript();
  expect(await listOutdatedFlags('also 2:7, 2:9')).toEqual([true, false]);
});

test('restoring the cited text makes a citation current', async () => {
  const { replaceText, listOutdatedFlags } = await replaceCitedTranscript();
  await replaceText('final', 'rough');
  expect(await listOutdatedFlags()).toEqual([false, false]);
});

test('confirming a citation makes it current', async () => {
  const { data, doe, note, listOutdatedFlags } = await replaceCitedTranscript();
  await confirmCitation(data, note, parseRange('2:7'), doe.id);
  expect(await listOutdatedFlags()).toEqual([false, false]);
});

test('a citation stays outdated in an imported package', async () => {
  const { data, doe, note } = await replaceCitedTranscript();
  const casePackage = await openCasePackage(data, (await exportPackage(data, doe.caseId)).uri);
  const { id: caseId } = await importCasePackage(data, casePackage, 'Copy');
  const [importedNote] = await listNotes(data.database, caseId);
  const links = await loadCitationLinks(data.database, importedNote);
  expect(importedNote.transcriptId).not.toBe(note.transcriptId);
  expect(links.map(({ targets }) => targets[0].isOutdated)).toEqual([true, false]);
});

test('a package without notes names none of their citations', async () => {
  const { data, doe } = await replaceCitedTranscript();
  const file = await exportPackage(data, doe.caseId, { audience: 'expert' });
  expect((await openCasePackage(data, file.uri)).history.outdatedCitations).toEqual([]);
});
