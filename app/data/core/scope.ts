import { findOverlappingRange, type LineRange } from '@/data/ranges/lineRange';
import { mergeItemRanges } from '@/data/ranges/rangeAlgebra';
import type { NamedExamination, Scope, Transcript } from './entities';

type ScopedTranscript = Pick<Transcript, 'id' | 'witnessId' | 'examinations'>;

/** Sorted, disjoint ranges, or null for a whole transcript. */
export type ScopeRanges = LineRange[] | null;

/** Lists the examinations of `transcript` that `scope` includes. */
export function listScopeExaminations(
  transcript: ScopedTranscript,
  scope: Scope,
): NamedExamination[] {
  if (scope.kind === 'case') return transcript.examinations;
  return transcript.examinations.filter(
    ({ id, witnessId }) =>
      (scope.examinationId ?? id) === id &&
      (scope.kind === 'witness'
        ? scope.witnessId === (transcript.witnessId ?? witnessId)
        : scope.transcriptId === transcript.id),
  );
}

/** Returns the part of `transcript` that `scope` covers: an empty list if it covers none. */
export function getScopeRanges(transcript: ScopedTranscript, scope: Scope): ScopeRanges {
  if (scope.kind === 'case') return null;
  const isTarget =
    scope.kind === 'witness'
      ? scope.witnessId === transcript.witnessId
      : scope.transcriptId === transcript.id;
  if (isTarget && scope.examinationId === undefined) return null;
  return mergeItemRanges(listScopeExaminations(transcript, scope));
}

/** True if `scope` covers all or part of `transcript`. */
export function isInScope(transcript: ScopedTranscript, scope: Scope): boolean {
  return getScopeRanges(transcript, scope)?.length !== 0;
}

/** True if any line of `range` is in scope, so that a range across a boundary is never dropped. */
export function isRangeInScope(scopeRanges: ScopeRanges, range: LineRange): boolean {
  return scopeRanges === null || findOverlappingRange(scopeRanges, range) !== null;
}
