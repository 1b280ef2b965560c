import type { Action } from '@/components/overlays/ActionSheet';
import { useDialogs } from '@/components/overlays/useDialogs';
import type { Outline } from '@/data/core/outline';
import { deleteFromOutline } from '@/features/outlines/outlineActions';
import { useData } from '@/hooks/appContext';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { useOutlineForm } from './useOutlineForm';

/** Returns a function that lists the actions with which every menu of an outline ends. */
export function useOutlineActions(onDeleted?: () => void): (outline: Outline) => Action[] {
  const data = useData();
  const showOutlineForm = useOutlineForm();
  const { showToast } = useToast();
  const { confirm } = useDialogs();
  return (outline) => [
    {
      label: t('outlines.editOutline'),
      icon: 'pencil-outline',
      run: () => showOutlineForm(outline),
    },
    {
      label: t('outlines.deleteOutline'),
      icon: 'trash-outline',
      isDestructive: true,
      async run() {
        const isConfirmed = await confirm({
          title: t('outlines.deleteTitle', { title: outline.title }),
          message: t('outlines.deleteMessage'),
          confirmLabel: t('common.delete'),
          isDestructive: true,
        });
        if (!isConfirmed) return;
        const undo = await deleteFromOutline(data, outline, 'outlines', [outline.id]);
        onDeleted?.();
        showToast(t('outlines.outlineDeleted'), { undo });
      },
    },
  ];
}
