import type { Designation } from '@/data/core/entities';
import { UserFacingError } from '@/data/core/errors';
import { formatCitation, type LineRange } from '@/data/ranges/lineRange';
import type { DataContext } from '@/data/dataContext';
import { t } from '@/i18n';
import { mergeDesignationDrafts } from '@/features/annotations/designationActions';

/** Maps the id of each answered designation to its counters, in the order of `counters`. */
export function groupByAnsweredId<Counter extends Pick<Designation, 'answeredIds'>>(
  counters: readonly Counter[],
): Map<string, Counter[]> {
  const countersByAnsweredId = new Map<string, Counter[]>();
  for (const counter of counters) {
    for (const id of counter.answeredIds) {
      countersByAnsweredId.set(id, [...(countersByAnsweredId.get(id) ?? []), counter]);
    }
  }
  return countersByAnsweredId;
}

/**
 * Designates `range` in a counter set as the answer to `designation`, and returns the function that
 * undoes it. If the set already has the range, that counter answers `designation` as well.
 */
export async function createCounterDesignation(
  data: DataContext,
  designation: Designation,
  counterSetId: string,
  range: LineRange,
): Promise<() => Promise<unknown>> {
  const { id, transcriptId } = designation;
  const { after, undo } = await mergeDesignationDrafts(data, [
    { transcriptId, issueCodeId: counterSetId, range, answeredIds: [id] },
  ]);
  if (after.length > 0) return undo;
  throw new UserFacingError(
    `Range ${formatCitation(range)} of counterSetId ${counterSetId} already answers designation ${id}`,
    t('trial.review.counterExists', { citation: formatCitation(range) }),
  );
}
