import { findLastExaminer } from '@/data/exchanges/speakers';
import type { TranscriptPage } from '@/data/core/transcriptText';
import { getPages } from '@/data/repositories/transcriptTextRepository';
import { formatQuotation } from '@/features/citations/formatCopiedText';
import { buildWordIndex, getFilterKey } from '@/features/search/buildWordIndex';
import { searchTranscripts } from '@/features/search/searchTranscripts';
import { expandToQuestionAndAnswer } from '@/features/testimony/expandToQuestionAndAnswer';
import { saveTranscript } from '@/features/transcripts/saveTranscript';
import { upgradeTranscripts } from '@/features/transcripts/upgradeTranscripts';
import { checkCompleteness } from '@/features/trial-designations/checkCompleteness';
import type { ScenarioContext } from '../harness/scenario';
import { addSampleCase } from '../sampleCase';

const TEXTS = [
  '      DOE - DIRECT',
  'Q.  (By Mr. Muñoz)  Did you sign the non-',
  'disclosure e-mail for $49?',
  "A.  I can’t say.  Don's valve --",
  'Q.  Go on.',
  'A.  -- had failed.',
  '      (Exhibit 4 was marked',
  'for identification.)',
  'The label says',
  'WARNING NOTICE:  I can open the valve.',
  '      MR. de la CRUZ:  Move to strike.',
  '      Mr. Reyes:  Join.',
  '      MR. ŁUKASZ, JR. (via Zoom):  Join.',
];

const PAGES = [1, 2, 3].map((page): TranscriptPage => ({
  page,
  lines: TEXTS.map((text, index) => ({ line: index + 1, text, timestamp: null })),
  textBefore: null,
  textAfter: null,
}));

export async function runScenario({ data, compare }: ScenarioContext) {
  const { database } = data;
  const transcript = await saveTranscript(data, {
    caseId: (await addSampleCase(data)).caseId,
    details: { deponent: 'J. Doe', date: '2026-03-03', volume: null, proceeding: 'deposition' },
    sourceFileName: 'doe.txt',
    sourceBytes: new Uint8Array(1),
    pages: PAGES,
  });
  await database.write((transaction) =>
    transaction.run('UPDATE transcripts SET analysis_version = 0'),
  );
  await upgradeTranscripts(data, (fraction) => compare('upgrade progress', fraction));
  compare('pages', await getPages(database, transcript.id));
  compare('examiner', findLastExaminer('BY MR. McNALLY:\nBY MS. de la PEÑA:'));

  const range = { start: { page: 1, line: 6 }, end: { page: 2, line: 3 } };
  compare('quotation', await formatQuotation(data, transcript, range));
  compare('exchange', await expandToQuestionAndAnswer(database, transcript.id, [range]));
  compare('findings', await checkCompleteness(database, transcript.id, [{ id: 'first', range }]));
  compare('word index', await buildWordIndex(database, transcript.id));
  compare('filter keys', ['U.S.', 'Don’s', "it's"].map(getFilterKey));
  for (const query of ['I can', 'Don', 'valve']) {
    const request = { query, isWholeWord: true, role: 'answer' } as const;
    compare(query, await searchTranscripts(data, [transcript], request));
  }
}
