import { loadCitationLinks, resolveQueryCitation } from '@/features/citations/typedCitations';
import { buildWordIndex } from '@/features/search/buildWordIndex';
import { loadHitContexts } from '@/features/search/loadHitContexts';
import { searchNotes, searchUncitedPages } from '@/features/search/searchOtherTexts';
import { searchPassages, searchTranscripts } from '@/features/search/searchTranscripts';
import { searchPartialPassages, suggestQueries } from '@/features/search/suggestQueries';
import type { ScenarioContext } from '../harness/scenario';
import { addSampleCase } from '../sampleCase';

const QUERIES = [
  'REPORT',
  'no',
  'séal',
  'didn’t',
  'the March report',
  'seal w/10 report',
  '$',
  '“written notice”',
  '(seal OR leak) AND fail!',
  'notice/10 defect',
  'report told smith',
  'email co-worker',
  'the /1 seal OR $4!',
  'notice /s defect',
  'seal near/3 leak',
  'of /1 the',
  'the /2 not!',
  't',
  'a',
  'added referenced',
];

export async function runScenario({ data, compare }: ScenarioContext) {
  const { transcripts, transcript } = await addSampleCase(data);
  const { database } = data;
  const { id: transcriptId, caseId } = transcript;
  const scope = { kind: 'case' } as const;
  for (const query of QUERIES) {
    for (const isWholeWord of [false, true]) {
      const role = isWholeWord ? 'answer' : null;
      const request = { query, isWholeWord, role } as const;
      const { hits } = await searchTranscripts(data, transcripts, request);
      compare(`hits of ${query}`, hits);
      const passages = await searchPassages(data, transcripts, request, hits);
      compare(`contexts of ${query}`, await loadHitContexts(data, [...hits, ...passages.hits]));
      compare(`notes with ${query}`, await searchNotes(database, caseId, scope, request));
      compare(`uncited ${query}`, await searchUncitedPages(database, caseId, scope, request));
    }
  }
  const request = { query: 'written notice zeppelin', isWholeWord: false, role: null };
  compare('shorter queries', await suggestQueries(data, transcripts, request));
  compare('partial passages', await searchPartialPassages(data, transcripts, request));
  const text = 'See 22:7, 22:9. But cf. J. Doe Dep. vol. 1 at 7:9 (Doe); Émile 3:4';
  compare('links', await loadCitationLinks(database, { text, transcriptId, createdAt: '' }));
  compare('citation', await resolveQueryCitation(database, transcripts, scope, 'doe 22:7'));
  compare('word index', await buildWordIndex(data.database, transcript.id));
}
