import { compact, sumBy } from 'es-toolkit';
import type { Transcript } from '@/data/core/entities';
import { createYieldPoint } from '@/data/core/progress';
import type { QuotedTranscript, ReportDetails, ReportType } from '@/data/core/report';
import type { RestrictionLevel } from '@/data/core/transcriptText';
import type { SqlReader } from '@/data/database/Database';
import { createLineRange, findOverlappingRange, type LineRange } from '@/data/ranges/lineRange';
import { getLineNumbers } from '@/data/ranges/pageNumbering';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { getNumbering } from '@/data/repositories/transcriptTextRepository';
import { formatCorrection } from '@/features/testimony/errata';
import {
  createPageRange,
  findStrictest,
  loadTestimonyStatus,
  type TestimonyStatus,
} from '@/features/testimony/TestimonyStatus';

export interface RestrictedAmount {
  /** The strictest level. */
  level: RestrictionLevel;
  lineCount: number;
}

/** What a report's file would disclose, by the case's current restrictions and errata. */
export interface Disclosure {
  restricted: RestrictedAmount | null;
  /** The errata on quoted lines that the file does not print. */
  laterErratumCount: number;
  /** True if the quoted lines of a transcript are unknown, so that all of its lines were counted. */
  isEstimate: boolean;
}

/** The types of schema version 1 that give citations and no testimony. */
const CITATION_ONLY_TYPES: readonly ReportType[] = ['designationChart', 'rangeList'];

function sumAmounts(amounts: readonly RestrictedAmount[]): RestrictedAmount | null {
  const level = findStrictest(amounts)?.level;
  const lineCount = sumBy(amounts, (amount) => amount.lineCount);
  return level ? { level, lineCount } : null;
}

/** Counts the restricted lines in the sorted, disjoint `ranges`, or in the whole transcript. */
async function countRestrictedLines(
  sql: SqlReader,
  transcriptId: string,
  status: TestimonyStatus,
  ranges?: readonly LineRange[],
): Promise<RestrictedAmount | null> {
  if (!status.legend) return null;
  const yieldIfDue = createYieldPoint();
  const amounts: RestrictedAmount[] = [];
  for (const numbering of await getNumbering(sql, transcriptId)) {
    if (!status.getLegend(createPageRange(numbering.page))) continue;
    for (const line of getLineNumbers(numbering)) {
      const range = createLineRange({ page: numbering.page, line });
      const legend = (!ranges || findOverlappingRange(ranges, range)) && status.getLegend(range);
      if (legend) amounts.push({ level: legend.level, lineCount: 1 });
    }
    await yieldIfDue();
  }
  return sumAmounts(amounts);
}

/** Returns those of `transcripts` that have restricted testimony, each with its amount. */
export async function listRestrictedTranscripts(
  sql: SqlReader,
  transcripts: readonly Transcript[],
): Promise<(RestrictedAmount & { transcript: Transcript })[]> {
  const items = [];
  for (const transcript of transcripts) {
    const status = await loadTestimonyStatus(sql, transcript.id);
    const amount = await countRestrictedLines(sql, transcript.id, status);
    if (amount) items.push({ ...amount, transcript });
  }
  return items;
}

/** Returns what the report quotes of each transcript that still exists. */
async function listQuotedTranscripts(
  sql: SqlReader,
  { caseId, type, scope, quotedTestimony }: ReportDetails,
): Promise<(Omit<QuotedTranscript, 'ranges'> & { ranges?: LineRange[] })[]> {
  if (!quotedTestimony) {
    const transcripts = CITATION_ONLY_TYPES.includes(type)
      ? []
      : await listTranscripts(sql, caseId, scope);
    return transcripts.map(({ id, textVersion }) => ({
      transcriptId: id,
      textVersion,
      errataTexts: [],
    }));
  }
  const transcripts = await listTranscripts(sql, caseId);
  const versionById = new Map(transcripts.map(({ id, textVersion }) => [id, textVersion]));
  return quotedTestimony.transcripts.flatMap((quoted) => {
    const textVersion = versionById.get(quoted.transcriptId);
    if (textVersion === undefined) return [];
    return textVersion === quoted.textVersion ? quoted : { ...quoted, ranges: undefined };
  });
}

/** Restrictions and errata can arrive after a report was saved, so each export checks again. */
export async function reviewDisclosure(
  sql: SqlReader,
  details: ReportDetails,
): Promise<Disclosure> {
  const amounts: RestrictedAmount[] = [];
  let laterErratumCount = 0;
  let isEstimate = false;
  for (const { transcriptId, ranges, errataTexts } of await listQuotedTranscripts(sql, details)) {
    const status = await loadTestimonyStatus(sql, transcriptId);
    const amount = await countRestrictedLines(sql, transcriptId, status, ranges);
    if (amount) amounts.push(amount);
    const printedTexts = new Set(errataTexts);
    const laterErrata = status.errata.filter(
      (erratum) =>
        (!ranges || findOverlappingRange(ranges, erratum.range)) &&
        !printedTexts.has(formatCorrection(erratum)),
    );
    laterErratumCount += laterErrata.length;
    isEstimate ||= !ranges && (amount !== null || laterErrata.length > 0);
  }

  // The file keeps its restricted lines and their legend after a transcript is deleted.
  const { level: printedLevel = null, restrictedLineCount = 0 } = details.quotedTestimony ?? {};
  const current = sumAmounts(amounts);
  const level = findStrictest(compact([current, printedLevel && { level: printedLevel }]))?.level;
  const lineCount = Math.max(current?.lineCount ?? 0, restrictedLineCount);
  return { restricted: level ? { level, lineCount } : null, laterErratumCount, isEstimate };
}
