import { sumBy } from 'es-toolkit';
import type { Transcript } from '@/data/core/entities';
import type { SqlReader } from '@/data/database/Database';
import { findPageIndex } from '@/data/ranges/pageNumbering';
import type { LinePosition } from '@/data/ranges/lineRange';
import { listCases, type CaseSummary } from '@/data/repositories/caseRepository';
import { listIssueCodes } from '@/data/repositories/issueCodeRepository';
import { getTranscript, listRecentlyReadIds } from '@/data/repositories/transcriptRepository';
import { getNumbering } from '@/data/repositories/transcriptTextRepository';
import { loadPassageOpening } from '@/features/testimony/loadExcerpt';
import type { Paragraph } from '@/features/testimony/quotations';
import type { IssueShare } from './loadCaseOverview';

/** Two cards fit side by side on a tablet. */
const RECENT_READING_COUNT = 2;

export interface ListedCase extends CaseSummary {
  designationCount: number;
  /** The most used code first. */
  issueShares: IssueShare[];
}

export interface RecentReading {
  transcript: Transcript;
  caseName: string;
  position: LinePosition;
  lastPage: number;
  /** How much of the transcript precedes `position`, from 0 to 1. */
  fraction: number;
  paragraphs: Paragraph[];
}

export async function loadCaseList(
  sql: SqlReader,
): Promise<{ cases: ListedCase[]; readings: RecentReading[] }> {
  const cases: ListedCase[] = [];
  for (const summary of await listCases(sql)) {
    const issueShares = (await listIssueCodes(sql, summary.id))
      .filter(({ usageCount }) => usageCount > 0)
      .map(({ color, usageCount }) => ({ color, designationCount: usageCount }))
      .sort((first, second) => second.designationCount - first.designationCount);
    const designationCount = sumBy(issueShares, (share) => share.designationCount);
    cases.push({ ...summary, designationCount, issueShares });
  }

  const readings: RecentReading[] = [];
  for (const transcriptId of await listRecentlyReadIds(sql, RECENT_READING_COUNT)) {
    const transcript = await getTranscript(sql, transcriptId);
    const position = transcript.lastPosition;
    if (!position) continue;
    const numbering = await getNumbering(sql, transcriptId);
    readings.push({
      transcript,
      caseName: cases.find(({ id }) => id === transcript.caseId)?.name ?? '',
      position,
      lastPage: numbering.at(-1)?.page ?? position.page,
      fraction: (findPageIndex(numbering, position.page) + 1) / numbering.length,
      paragraphs: await loadPassageOpening(sql, transcriptId, position),
    });
  }
  return { cases, readings };
}
