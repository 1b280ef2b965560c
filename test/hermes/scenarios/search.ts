import { buildWordIndex } from '@/features/search/buildWordIndex';
import { loadHitContexts } from '@/features/search/loadHitContexts';
import { searchTranscripts } from '@/features/search/searchTranscripts';
import type { ScenarioContext } from '../harness/scenario';
import { addSampleCase } from '../sampleCase';

const QUERIES = ['REPORT', 'no', 'séal', 'didn’t', 'the March report', 'seal w/10 report', '$'];

export async function runScenario({ data, compare }: ScenarioContext) {
  const { transcripts, transcript } = await addSampleCase(data);
  for (const query of QUERIES) {
    for (const isWholeWord of [false, true]) {
      const role = isWholeWord ? 'answer' : null;
      const { hits } = await searchTranscripts(data, transcripts, { query, isWholeWord, role });
      compare(`hits of ${query}`, hits);
      compare(`contexts of ${query}`, await loadHitContexts(data, hits));
    }
  }
  compare('word index', await buildWordIndex(data.database, transcript.id));
}
