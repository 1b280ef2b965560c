import { groupBy } from 'es-toolkit';
import type { Designation, Transcript } from '@/data/core/entities';
import type { SqlReader } from '@/data/database/Database';
import { listDesignationsOfCode } from '@/data/repositories/designationRepository';
import { getIssueCode, type IssueCodeWithUsage } from '@/data/repositories/issueCodeRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';

export type TestimonyRow =
  | { kind: 'transcript'; id: string; transcript: Transcript; designationCount: number }
  | { kind: 'designation'; id: string; designation: Designation };

export interface IssueTestimony {
  issueCode: IssueCodeWithUsage;
  /** Each transcript in date order, followed by its designations in page order. */
  rows: TestimonyRow[];
}

export async function loadIssueTestimony(
  sql: SqlReader,
  issueCodeId: string,
): Promise<IssueTestimony> {
  const issueCode = await getIssueCode(sql, issueCodeId);
  const designationsByTranscriptId = groupBy(
    await listDesignationsOfCode(sql, issueCodeId),
    (designation) => designation.transcriptId,
  );
  const rows = (await listTranscripts(sql, issueCode.caseId)).flatMap(
    (transcript): TestimonyRow[] => {
      const designations = designationsByTranscriptId[transcript.id];
      if (!designations) return [];
      return [
        {
          kind: 'transcript',
          id: transcript.id,
          transcript,
          designationCount: designations.length,
        },
        ...designations.map((designation) => ({
          kind: 'designation' as const,
          id: designation.id,
          designation,
        })),
      ];
    },
  );
  return { issueCode, rows };
}
