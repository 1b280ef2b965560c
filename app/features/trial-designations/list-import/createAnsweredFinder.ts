import { groupBy, mapValues } from 'es-toolkit';
import type { Designation, IssueCode } from '@/data/core/entities';
import type { SqlReader } from '@/data/database/Database';
import {
  compareLineRanges,
  containsRange,
  createLineRange,
  type LineRange,
} from '@/data/ranges/lineRange';
import { createRangeIndex } from '@/data/ranges/rangeAlgebra';
import { listDesignationsOfCode } from '@/data/repositories/designationRepository';
import { listTrialSets } from '@/features/trial-designations/trialSets';

/** Returns the designations that a counter answers, given the range that the list shows beside it. */
type AnsweredFinder = (transcriptId: string, listedRange: LineRange) => Designation[];

/** Searches the affirmative sets of the parties other than that of `counterSet`. */
export async function createAnsweredFinder(
  sql: SqlReader,
  counterSet: IssueCode,
): Promise<AnsweredFinder> {
  let designations: Designation[] = [];
  for (const { id, trialSet } of await listTrialSets(sql, counterSet.caseId)) {
    if (trialSet.kind === 'affirmative' && trialSet.partyName !== counterSet.trialSet?.partyName) {
      designations = designations.concat(await listDesignationsOfCode(sql, id));
    }
  }
  const indexByTranscriptId = mapValues(
    groupBy(designations, ({ transcriptId }) => transcriptId),
    (items) => createRangeIndex(items),
  );
  return (transcriptId, listedRange) => {
    // The answered designation equals `listedRange` or was extended. Of nested ones, it is the innermost.
    const candidates =
      indexByTranscriptId[transcriptId]?.(createLineRange(listedRange.start)) ?? [];
    const containers = candidates.filter(({ range }) => containsRange(range, listedRange));
    const innermost = containers.reduce<LineRange | undefined>(
      (inner, { range }) => (!inner || containsRange(inner, range) ? range : inner),
      undefined,
    );
    if (!innermost || !containers.every(({ range }) => containsRange(range, innermost))) return [];
    return containers.filter(({ range }) => compareLineRanges(range, innermost) === 0);
  };
}
