import type { Action } from '@/components/overlays/ActionSheet';
import { Dialog } from '@/components/overlays/Dialog';
import { useDialogs } from '@/components/overlays/useDialogs';
import type { Outline } from '@/data/core/outline';
import { deleteFromOutline, type OutlineTable } from '@/features/outlines/outlineActions';
import { useData } from '@/hooks/appContext';
import { useOverlay } from '@/hooks/useOverlay';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { useOutlineForm } from './useOutlineForm';

type DeleteRow = (
  outline: Outline,
  table: OutlineTable,
  id: string,
  message: string,
) => Promise<void>;

/** Returns a function that deletes an outline, item or citation, and shows `message` with Undo. */
export function useDeleteFromOutline(): DeleteRow {
  const data = useData();
  const openOverlay = useOverlay();
  const { showToast } = useToast();
  return async (outline, table, id, message) => {
    const restoreRows = await deleteFromOutline(data, outline, table, [id]);
    showToast(message, {
      async undo() {
        const { omittedCount: count } = await restoreRows();
        if (count === 0) return;
        // A dialog reports `count`, since the toast for the source's deletion could replace a toast.
        await openOverlay((close) => (
          <Dialog
            title={t('outlines.notRestored.title', { count })}
            message={t('outlines.notRestored.message', { count })}
            buttons={[{ label: t('common.close'), onPress: () => close() }]}
            onDismiss={close}
          />
        ));
      },
    });
  };
}

/** Returns a function that lists the actions with which every menu of an outline ends. */
export function useOutlineActions(onDeleted?: () => void): (outline: Outline) => Action[] {
  const showOutlineForm = useOutlineForm();
  const deleteRow = useDeleteFromOutline();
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
        await deleteRow(outline, 'outlines', outline.id, t('outlines.outlineDeleted'));
        onDeleted?.();
      },
    },
  ];
}
