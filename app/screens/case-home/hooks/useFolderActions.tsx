import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { getAnchor, Sheet } from '@/components/overlays/Sheet';
import { useDialogs } from '@/components/overlays/useDialogs';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import type { Folder } from '@/data/core/entities';
import { SPACING } from '@/design/tokens';
import {
  createFolder,
  deleteFolder,
  moveFolder,
  renameFolder,
  swapFolders,
} from '@/features/folders/folderActions';
import { flattenFolders } from '@/features/folders/folderHierarchy';
import { useData } from '@/hooks/appContext';
import { useOverlay } from '@/hooks/useOverlay';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { getIndent } from '@/screens/case-home/components/GroupRow';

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

/** Returns the function that shows a folder's action list. */
export function useFolderActions(
  folders: readonly Folder[],
  expandFolder: (folderId: string) => void,
): (folder: Folder, event: GestureResponderEvent) => Promise<void> {
  const data = useData();
  const dialogs = useDialogs();
  const openOverlay = useOverlay();
  const { showToast } = useToast();
  const promptForNewFolder = useNewFolderPrompt();

  async function addSubfolder({ id, caseId }: Folder): Promise<void> {
    if (await promptForNewFolder(caseId, id)) expandFolder(id);
  }

  function promptToRename(folder: Folder): Promise<void> {
    return dialogs.promptForText({
      title: t('folders.renameFolder'),
      label: t('folders.folderName'),
      initialText: folder.name,
      confirmLabel: t('common.save'),
      onSubmit: (name) => renameFolder(data, folder, name),
    });
  }

  async function promptToMove(folder: Folder): Promise<void> {
    const parentId = await openOverlay<string | null>((close) => (
      <MoveFolderSheet folder={folder} folders={folders} onClose={close} />
    ));
    if (parentId === undefined || parentId === folder.parentId) return;
    await moveFolder(data, folder, parentId);
    if (parentId !== null) expandFolder(parentId);
  }

  async function confirmAndDelete({ id, name }: Folder): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('folders.deleteTitle', { name }),
      message: t('folders.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteFolder(data, id);
    showToast(t('folders.deleted'));
  }

  return (folder, event) => {
    const siblings = folders.filter(({ parentId }) => parentId === folder.parentId);
    const index = siblings.findIndex(({ id }) => id === folder.id);
    const previousFolder = siblings[index - 1];
    const nextFolder = siblings[index + 1];
    return dialogs.showActions({
      title: folder.name,
      anchor: getAnchor(event),
      actions: [
        {
          label: t('folders.newSubfolder'),
          icon: 'add-circle-outline',
          run: () => addSubfolder(folder),
        },
        { label: t('common.rename'), icon: 'pencil-outline', run: () => promptToRename(folder) },
        previousFolder !== undefined && {
          label: t('folders.moveUp'),
          icon: 'arrow-up-outline',
          run: () => swapFolders(data, folder, previousFolder),
        },
        nextFolder !== undefined && {
          label: t('folders.moveDown'),
          icon: 'arrow-down-outline',
          run: () => swapFolders(data, folder, nextFolder),
        },
        folders.length > 1 && {
          label: t('folders.moveInto'),
          icon: 'folder-open-outline',
          run: () => promptToMove(folder),
        },
        {
          label: t('folders.deleteFolder'),
          icon: 'trash-outline',
          isDestructive: true,
          run: () => confirmAndDelete(folder),
        },
      ],
    });
  };
}

interface MoveFolderSheetProps {
  folder: Folder;
  folders: readonly Folder[];
  /** Receives the new parent's id, null for the top level, or nothing on Cancel. */
  onClose: (parentId?: string | null) => void;
}

function MoveFolderSheet({ folder, folders, onClose }: MoveFolderSheetProps): ReactNode {
  // Removing `folder` also removes its subfolders, which flattenFolders reaches only through it.
  const otherFolders = flattenFolders(folders.filter(({ id }) => id !== folder.id));
  const targets = [{ id: null, name: t('folders.topLevel'), depth: -1 }, ...otherFolders];
  return (
    <Sheet title={t('folders.moveTitle', { name: folder.name })} width={400} onDismiss={onClose}>
      <View style={styles.list}>
        {targets.map(({ id, name, depth }) => (
          <ChoiceRow
            key={id}
            kind="radio"
            title={name}
            indent={getIndent(depth + 1, SPACING.xl)}
            isChecked={id === folder.parentId}
            hasSeparator={false}
            onPress={() => onClose(id)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: SPACING.sm } });
