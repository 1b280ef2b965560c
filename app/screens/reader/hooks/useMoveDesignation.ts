import type { Designation } from '@/data/core/entities';
import { formatCitation } from '@/data/ranges/lineRange';
import { moveDesignation } from '@/features/annotations/designationActions';
import type { DesignationMove } from '@/features/annotations/designationWrites';
import { useData } from '@/hooks/appContext';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';

/** Returns a function that changes a range or code, and offers Undo if two designations became one. */
export function useMoveDesignation(): (
  designation: Designation,
  changes: Omit<DesignationMove, 'id'>,
) => Promise<void> {
  const data = useData();
  const { showToast } = useToast();
  return async ({ id, range }, changes) => {
    const { isCombined, undo } = await moveDesignation(data, { id, ...changes });
    const citation = formatCitation(changes.range ?? range);
    if (isCombined) showToast(t('reader.selection.combined', { citation }), { undo });
  };
}
