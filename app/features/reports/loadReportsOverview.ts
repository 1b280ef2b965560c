import type { IssueCode, Transcript } from '@/data/core/entities';
import type { Report } from '@/data/core/report';
import type { SqlReader } from '@/data/database/Database';
import { getCase } from '@/data/repositories/caseRepository';
import { listIssueCodes } from '@/data/repositories/issueCodeRepository';
import { listReports } from '@/data/repositories/reportRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { listAuthors, type Author } from '@/features/merging/authors';

export interface ReportsOverview {
  caseName: string;
  transcripts: Transcript[];
  issueCodes: IssueCode[];
  authors: Author[];
  savedReports: Report[];
}

export async function loadReportsOverview(
  sql: SqlReader,
  caseId: string,
  ownName: string | null,
): Promise<ReportsOverview> {
  return {
    caseName: (await getCase(sql, caseId)).name,
    transcripts: await listTranscripts(sql, caseId),
    issueCodes: await listIssueCodes(sql, caseId),
    authors: await listAuthors(sql, caseId, ownName),
    savedReports: await listReports(sql, caseId),
  };
}
