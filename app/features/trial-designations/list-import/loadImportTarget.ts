import type { IssueCode, Transcript } from '@/data/core/entities';
import type { SqlReader } from '@/data/database/Database';
import { getIssueCode } from '@/data/repositories/issueCodeRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';

export interface ImportTarget {
  issueCode: IssueCode;
  /** All of the case, so that a heading which names another witness is recognized. */
  transcripts: Transcript[];
  /** Those in which the code can be used. */
  eligibleTranscripts: Transcript[];
}

export async function loadImportTarget(sql: SqlReader, issueCodeId: string): Promise<ImportTarget> {
  const issueCode = await getIssueCode(sql, issueCodeId);
  const transcripts = await listTranscripts(sql, issueCode.caseId);
  const eligibleTranscripts = transcripts.filter(({ id }) =>
    [null, id].includes(issueCode.transcriptId),
  );
  return { issueCode, transcripts, eligibleTranscripts };
}
