import { groupBy, sumBy } from 'es-toolkit';
import type { Designation, Scope, Transcript } from '@/data/core/entities';
import { getScopeRanges, isInScope, isRangeInScope } from '@/data/core/scope';
import { MAX_LINE_NUMBER } from '@/data/core/transcriptText';
import type { SqlReader } from '@/data/database/Database';
import { compareLinePositions, type LineRange } from '@/data/ranges/lineRange';
import { listDesignationsOfCode } from '@/data/repositories/designationRepository';
import { getIssueCode, type IssueCodeWithUsage } from '@/data/repositories/issueCodeRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { loadQuotations, type Quotation } from '@/features/testimony/quotations';
import { listWitnessNames, type WitnessName } from '@/features/witnesses/witnessLabels';

export interface TranscriptDesignations {
  transcript: Transcript;
  /** In page order. */
  designations: Designation[];
}

export interface IssueTestimony {
  issueCode: IssueCodeWithUsage;
  /** In date order. */
  groups: TranscriptDesignations[];
  /** The witnesses whose testimony has a designation of `issueCode`. */
  witnesses: (WitnessName & { designationCount: number })[];
}

/** Keeps the designations in `scope`, and the transcripts that have any. */
export function selectInScope(
  groups: readonly TranscriptDesignations[],
  scope: Scope,
): TranscriptDesignations[] {
  return groups.flatMap(({ transcript, designations: allDesignations }) => {
    if (!isInScope(transcript, scope)) return [];
    const scopeRanges = getScopeRanges(transcript, scope);
    const designations = allDesignations.filter(({ range }) => isRangeInScope(scopeRanges, range));
    return designations.length > 0 ? { transcript, designations } : [];
  });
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
  const groups = (await listTranscripts(sql, issueCode.caseId)).flatMap((transcript) => {
    const designations = designationsByTranscriptId[transcript.id];
    return designations ? { transcript, designations } : [];
  });
  const witnesses = listWitnessNames(groups.map(({ transcript }) => transcript)).flatMap(
    (witness) => {
      const witnessGroups = selectInScope(groups, { kind: 'witness', witnessId: witness.id });
      const designationCount = sumBy(witnessGroups, ({ designations }) => designations.length);
      return designationCount > 0 ? { ...witness, designationCount } : [];
    },
  );
  return { issueCode, groups, witnesses };
}

/**
 * Quotes `range` from the start of its first question to the end of its last answer. It reads only
 * one more page on each side, since each row of a long list loads its own.
 */
export async function loadWholeExchanges(
  sql: SqlReader,
  transcriptId: string,
  { start, end }: LineRange,
): Promise<Quotation> {
  const pageRange = {
    start: { page: Math.max(0, start.page - 1), line: 1 },
    end: { page: end.page + 1, line: MAX_LINE_NUMBER },
  };
  const [quotation] = await loadQuotations(sql, transcriptId, [pageRange], (lines) => {
    const startIndex = lines.findLastIndex(
      (line) => line.tag.startsPassage && compareLinePositions(line, start) <= 0,
    );
    const endIndex = lines.findIndex(
      (line) => line.tag.startsPassage && compareLinePositions(line, end) > 0,
    );
    return lines.slice(Math.max(0, startIndex), endIndex < 0 ? undefined : endIndex);
  });
  return quotation as Quotation;
}
