import type { Designation, IssueCode } from '@/data/core/entities';
import { deleteDesignations } from '@/features/annotations/designationActions';
import { useData } from '@/hooks/appContext';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';

type ShowCodingToast = (issueCode: IssueCode, newDesignations: readonly Designation[]) => void;

/** Returns a function that reports how many designations a bulk action added, and offers Undo. */
export function useCodingToast(): ShowCodingToast {
  const data = useData();
  const { showToast } = useToast();
  return ({ name }, newDesignations) => {
    const ids = newDesignations.map(({ id }) => id);
    if (ids.length === 0) return showToast(t('search.code.nothingNew', { name }));
    showToast(t('search.code.created', { count: ids.length, name }), {
      undo: () => deleteDesignations(data, ids),
    });
  };
}
