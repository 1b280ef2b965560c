import { countBy } from 'es-toolkit';
import type { IssueCode } from '@/data/core/entities';
import { getNameKey } from '@/data/core/names';
import type { SqlReader } from '@/data/database/Database';
import { listIssueCodes, type IssueCodeWithUsage } from '@/data/repositories/issueCodeRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { formatTranscriptLabel } from '@/features/transcripts/transcriptLabels';

/**
 * Lists a case's codes for display only: where codes of different transcripts share a name, `name`
 * ends with the transcript's label.
 */
export async function listLabeledIssueCodes(
  sql: SqlReader,
  caseId: string,
): Promise<IssueCodeWithUsage[]> {
  const issueCodes = await listIssueCodes(sql, caseId);
  const countByNameKey = countBy(issueCodes, ({ name }) => `name ${getNameKey(name)}`);
  const isAmbiguous = ({ name }: IssueCode): boolean =>
    countByNameKey[`name ${getNameKey(name)}`] !== 1;
  if (!issueCodes.some(isAmbiguous)) return issueCodes;
  const transcripts = await listTranscripts(sql, caseId);
  return issueCodes.map((issueCode) => {
    const transcript = transcripts.find(({ id }) => id === issueCode.transcriptId);
    return transcript && isAmbiguous(issueCode)
      ? { ...issueCode, name: `${issueCode.name} (${formatTranscriptLabel(transcript)})` }
      : issueCode;
  });
}

export interface ScopeConstraints {
  /** The transcripts in which the code has designations. */
  usedTranscriptIds: readonly string[];
  otherCodes: readonly Pick<IssueCode, 'name' | 'transcriptId'>[];
}

/**
 * Returns a transcript to which a code called `name` can be limited, or null if it is used in
 * several. If each of `transcriptIds` has a code of that name, it returns the first.
 */
export function suggestScopeTranscriptId(
  name: string,
  transcriptIds: readonly string[],
  { usedTranscriptIds, otherCodes }: ScopeConstraints,
): string | null {
  if (usedTranscriptIds.length > 1) return null;
  const conflictingIds = otherCodes
    .filter((other) => getNameKey(other.name) === getNameKey(name))
    .map(({ transcriptId }) => transcriptId);
  const availableId = transcriptIds.find((id) => !conflictingIds.includes(id));
  return usedTranscriptIds[0] ?? availableId ?? transcriptIds[0] ?? null;
}
