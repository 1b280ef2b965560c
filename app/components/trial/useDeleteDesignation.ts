import type { Designation } from '@/data/core/entities';
import { formatCitation } from '@/data/ranges/lineRange';
import { deleteDesignations } from '@/features/annotations/designationActions';
import { useData } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';

/** Returns the function that deletes a designation and offers Undo. */
export function useDeleteDesignation(): (
  designation: Pick<Designation, 'id' | 'range'>,
) => Promise<void> {
  const data = useData();
  const { showToast } = useToast();
  return useAction(async ({ id, range }: Pick<Designation, 'id' | 'range'>) => {
    const undo = await deleteDesignations(data, [id]);
    showToast(t('trial.set.deleted', { citation: formatCitation(range) }), { undo });
  });
}
