import { loadExcerptSources } from '@/features/excerpts/excerptSources';
import { generateReport } from '@/features/reports/generateReport';
import type { ScenarioContext } from '../harness/scenario';
import { addSampleCase } from '../sampleCase';

export async function runScenario({ data, printer, compare }: ScenarioContext) {
  const { caseId, transcripts } = await addSampleCase(data);
  const citations = transcripts.flatMap(({ id }) =>
    [5, 6].map((page) => ({
      transcriptId: id,
      range: { start: { page, line: 20 }, end: { page: page + 1, line: 22 } },
      offer: { partyName: 'Acme', ruling: page === 6 ? ('sustained' as const) : null },
    })),
  );
  const { sources } = await loadExcerptSources(data.database, caseId, citations);
  const parts = sources.map(({ transcript, proposedParts }, index) => [
    transcript.id,
    { ...proposedParts, slipSheetText: `Exhibit ${10 - index}` },
  ]);
  compare('proposed parts', parts);
  const file = await generateReport(data, printer, {
    type: 'excerpts',
    caseId,
    citations: sources.flatMap((source) => source.admittedCitations ?? source.citations),
    contextPageCount: 1,
    isHighlighted: true,
    partsByTranscriptId: Object.fromEntries(parts),
  });
  compare('file', file);
}
