import { getNumbering } from '@/data/repositories/transcriptTextRepository';
import { listAnnotations } from '@/features/annotations/annotations';
import { findDates } from '@/features/citations/findDates';
import { findRangesInProse } from '@/features/citations/findRanges';
import { findVolumes } from '@/features/citations/findVolumes';
import { formatBriefCitation } from '@/features/citations/formatBriefCitation';
import {
  listLabeledIssueCodes,
  suggestScopeTranscriptId,
} from '@/features/issue-codes/issueCodeScopes';
import { layoutMargin } from '@/features/reader/layoutMargin';
import { createDecorationFinder } from '@/features/reader/lineDecorations';
import { loadRowsFrom } from '@/features/reader/loadRows';
import { expandToQuestionAndAnswer } from '@/features/testimony/expandToQuestionAndAnswer';
import type { ScenarioContext } from '../harness/scenario';
import { addSampleCase } from '../sampleCase';

const NOTE_TEXT = 'Doe Dep. Vol. II, 12:4–13:2, 15:1-9 (March 3rd, 2026), at 9:30 a.m. on 4/2/26';

export async function runScenario({ data, compare }: ScenarioContext) {
  compare(
    'citations',
    [findRangesInProse, findDates, findVolumes].map((find) => find(NOTE_TEXT)),
  );

  const { transcript } = await addSampleCase(data);
  const transcriptId = transcript.id;
  const numbering = await getNumbering(data.database, transcriptId);
  compare('rows', await loadRowsFrom(data, { transcriptId, numbering }, 0, 1000));

  const annotations = await listAnnotations(data.database, transcript);
  const ranges = annotations.map(({ range }) => range);
  const getDecoration = createDecorationFinder(annotations);
  for (const range of ranges) {
    compare('decoration', getDecoration(range.start));
    compare('citation', formatBriefCitation(transcript, range));
  }
  const marginItems = [0, 0, 1, 23, 24].map((lineIndex) => ({ lineIndex, textLineCount: 6 }));
  compare(
    'margin',
    layoutMargin(marginItems, 25, (textLineCount) => 1 + textLineCount),
  );
  const otherCodes = await listLabeledIssueCodes(data.database, transcript.caseId);
  compare(
    'scope',
    suggestScopeTranscriptId('Notice', [transcriptId], { usedTranscriptIds: [], otherCodes }),
  );
  compare('exchanges', await expandToQuestionAndAnswer(data.database, transcriptId, ranges));
}
