import { useDialogs } from '@/components/overlays/useDialogs';
import type { Folder } from '@/data/core/entities';
import { createFolder } from '@/features/folders/folderActions';
import { useData } from '@/hooks/appContext';
import { t } from '@/i18n';

export function useNewFolderPrompt(): (
  caseId: string,
  parentId: string | null,
) => Promise<Folder | undefined> {
  const data = useData();
  const { promptForText } = useDialogs();
  return (caseId, parentId) =>
    promptForText({
      title: t('folders.newFolder'),
      label: t('folders.folderName'),
      confirmLabel: t('common.create'),
      inputProps: { placeholder: t('folders.nameExample') },
      onSubmit: (name) => createFolder(data, { caseId, parentId, name }),
    });
}
