import { getNumbering } from '@/data/repositories/transcriptTextRepository';
import { formatQuotation } from '@/features/citations/formatCopiedText';
import { listRestrictedTranscripts, reviewDisclosure } from '@/features/outputs/reviewDisclosure';
import { loadReaderStatus } from '@/features/reader/loadReaderContent';
import { generateReport } from '@/features/reports/generateReport';
import { findWords } from '@/features/testimony/errata';
import { parseRestrictedRanges } from '@/features/testimony/parseRestrictedRanges';
import { restrictTestimony } from '@/features/testimony/restrictionActions';
import { TextRedactor } from '@/features/testimony/TextRedactor';
import type { ScenarioContext } from '../harness/scenario';
import { addSampleCase } from '../sampleCase';

export async function runScenario({ data, printer, compare }: ScenarioContext) {
  const lines = [{ page: 1, line: 1, text: "A.  İzmir can't ship 1,200 -- Müller’s 😀 café." }];
  for (const words of ['İZMİR', 'can', '200', "— müller's 😀"])
    compare(words, findWords(lines, words));

  const { caseId, transcripts, transcript } = await addSampleCase(data);
  const { database } = data;
  const numbering = await getNumbering(database, transcript.id);
  const ranges = parseRestrictedRanges(
    '1. 22:14–15 AEO\n2. pp. 30-31 and 33',
    'attorneysEyesOnly',
    numbering,
  );
  compare(
    'restrictions',
    await restrictTestimony(data, transcript.id, 'attorneysEyesOnly', ranges),
  );
  compare('amounts', await listRestrictedTranscripts(database, transcripts));
  compare('erratum spans', [...(await loadReaderStatus(database, transcript.id)).spansByErratumId]);

  const redactor = await TextRedactor.load(database, caseId);
  for (const text of ['Eleven dollars and change', 'The seals failed']) {
    compare(text, redactor.hasRestrictedWords(text));
  }

  const range = { start: { page: 22, line: 12 }, end: { page: 22, line: 15 } };
  compare('copied text', await formatQuotation(data, transcript, range));
  for (const isRedacted of [false, true]) {
    const request = { type: 'slide', transcriptId: transcript.id, range, isRedacted } as const;
    const file = (await generateReport(data, printer, request))!;
    compare(`disclosure, isRedacted ${isRedacted}`, await reviewDisclosure(database, file));
  }
}
