import { groupBy } from 'es-toolkit';
import { formatCitation } from '@/data/ranges/lineRange';
import type { SqlReader } from '@/data/database/Database';
import { listDesignationsOfCode } from '@/data/repositories/designationRepository';
import { getTranscript } from '@/data/repositories/transcriptRepository';
import { checkCompleteness, type CompletenessFinding } from './checkCompleteness';

type SetChecker = (
  sql: SqlReader,
  issueCodeId: string,
  /** Null checks every transcript of the set. */
  onlyTranscriptId: string | null,
) => Promise<Map<string, CompletenessFinding>>;

/**
 * Returns a function that gives a set's findings by designation id. It runs after every write, so
 * it reads a transcript again only if that transcript's file or ranges have changed.
 */
export function createSetChecker(): SetChecker {
  const resultByTranscriptId = new Map<string, { key: string; findings: CompletenessFinding[] }>();
  return async (sql, issueCodeId, onlyTranscriptId) => {
    const designationsByTranscriptId = groupBy(
      await listDesignationsOfCode(sql, issueCodeId),
      ({ transcriptId }) => transcriptId,
    );
    const findingById = new Map<string, CompletenessFinding>();
    for (const [transcriptId, designations] of Object.entries(designationsByTranscriptId)) {
      if (onlyTranscriptId !== null && transcriptId !== onlyTranscriptId) continue;
      const { filePath } = await getTranscript(sql, transcriptId);
      const key = filePath + designations.map(({ id, range }) => id + formatCitation(range)).join();
      const lastResult = resultByTranscriptId.get(transcriptId);
      const findings =
        lastResult?.key === key
          ? lastResult.findings
          : await checkCompleteness(sql, transcriptId, designations);
      resultByTranscriptId.set(transcriptId, { key, findings });
      findings.forEach((finding) => findingById.set(finding.designationId, finding));
    }
    return findingById;
  };
}
