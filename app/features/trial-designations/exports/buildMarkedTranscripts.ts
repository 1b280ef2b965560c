import { compact, sumBy } from 'es-toolkit';
import { formatCitation } from '@/data/ranges/lineRange';
import { createYieldPoint } from '@/data/core/progress';
import type { SqlReader } from '@/data/database/Database';
import { getNumbering } from '@/data/repositories/transcriptTextRepository';
import { t } from '@/i18n';
import {
  listTouchedPages,
  type MarkedTranscript,
  type TranscriptMark,
} from '@/features/reports/marked-transcript/markedTranscript';
import { assertPageCountWithinLimit } from '@/features/reports/pdf/printPdf';
import { loadQuotedPages } from '@/features/testimony/quotations';
import { describeTrialRecord } from '@/features/trial-designations/trialRecord';
import type { OptionalColumn } from './buildChart';
import {
  formatDatedTitle,
  type ServedCase,
  type ServedDesignation,
  type ServedTranscript,
} from './servedCase';

interface MarkedTranscriptOptions {
  /** The chart's columns also choose what the margin shows. */
  columns: readonly OptionalColumn[];
  hasDesignatedPagesOnly: boolean;
}

function createMark(
  designation: ServedDesignation,
  answered: readonly ServedDesignation[],
  columns: readonly OptionalColumn[],
): TranscriptMark {
  const { set, range } = designation;
  const { objection, response, ruling } = describeTrialRecord(designation);
  const objectionColumn = set.kind === 'counter' ? 'counterObjection' : 'objection';
  const paragraphs = compact([
    ...answered.map((item) =>
      t('trial.record.counterTo', { citation: formatCitation(item.range) }),
    ),
    columns.includes(objectionColumn) && objection,
    columns.includes('response') && response,
    columns.includes('ruling') && ruling,
  ]);
  return { range, color: set.color, label: set.partyName, paragraphs };
}

export async function buildMarkedTranscripts(
  sql: SqlReader,
  { transcripts }: ServedCase,
  { columns, hasDesignatedPagesOnly }: MarkedTranscriptOptions,
  signal?: AbortSignal,
): Promise<MarkedTranscript[]> {
  const yieldIfDue = createYieldPoint(signal);
  const selections: { transcript: ServedTranscript; pageNumbers: Set<number> }[] = [];
  for (const transcript of transcripts) {
    const numbering = await getNumbering(sql, transcript.id);
    const ranges = transcript.designations.map(({ range }) => range);
    const pageNumbers = hasDesignatedPagesOnly
      ? listTouchedPages(numbering, ranges)
      : numbering.map(({ page }) => page);
    selections.push({ transcript, pageNumbers: new Set(pageNumbers) });
    await yieldIfDue();
  }
  assertPageCountWithinLimit(sumBy(selections, ({ pageNumbers }) => pageNumbers.size));

  const markedTranscripts: MarkedTranscript[] = [];
  for (const { transcript, pageNumbers } of selections) {
    const designationById = new Map(transcript.designations.map((item) => [item.id, item]));
    const marks: TranscriptMark[] = [];
    for (const designation of transcript.designations) {
      const answeredDesignations = designation.answeredIds.flatMap(
        (id) => designationById.get(id) ?? [],
      );
      marks.push(createMark(designation, answeredDesignations, columns));
      await yieldIfDue();
    }
    const pages = (await loadQuotedPages(sql, transcript.id, pageNumbers)).map((page) =>
      hasDesignatedPagesOnly ? { ...page, textBefore: null, textAfter: null } : page,
    );
    const title = formatDatedTitle(transcript);
    markedTranscripts.push({ title, pages, marks, highlights: [], underlines: [] });
  }
  return markedTranscripts;
}
