import type { Designation } from '@/data/core/entities';
import { UserFacingError } from '@/data/core/errors';
import { compareLineRanges, formatCitation, type LineRange } from '@/data/ranges/lineRange';
import type { DataContext } from '@/data/dataContext';
import { listDesignations } from '@/data/repositories/designationRepository';
import { t } from '@/i18n';
import {
  createDesignations,
  deleteDesignations,
  editDesignation,
} from '@/features/annotations/designationActions';

/**
 * Designates `range` in a counter set as the answer to `designation`, and returns the function that
 * undoes it. If the set already has the range, from an imported list, that designation is linked.
 */
export async function createCounterDesignation(
  data: DataContext,
  designation: Designation,
  counterSetId: string,
  range: LineRange,
): Promise<() => Promise<unknown>> {
  const { transcriptId, id: counterToId } = designation;
  const draft = { transcriptId, issueCodeId: counterSetId, range, counterToId };
  const [counter] = await createDesignations(data, [draft]);
  if (counter) return () => deleteDesignations(data, [counter.id]);

  const existing = (await listDesignations(data.database, transcriptId)).find(
    (other) => other.issueCodeId === counterSetId && compareLineRanges(other.range, range) === 0,
  );
  if (!existing || existing.counterToId !== null || existing.id === counterToId) {
    throw new UserFacingError(
      `Range ${formatCitation(range)} is already a counter-designation in set ${counterSetId}`,
      t('trial.review.counterExists', { citation: formatCitation(range) }),
    );
  }
  await editDesignation(data, existing.id, { counterToId });
  return () => editDesignation(data, existing.id, { counterToId: null });
}
