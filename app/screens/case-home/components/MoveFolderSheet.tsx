import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Sheet } from '@/components/overlays/Sheet';
import type { Folder } from '@/data/core/entities';
import { SPACING } from '@/design/tokens';
import { flattenFolders } from '@/features/folders/flattenFolders';
import { t } from '@/i18n';
import { getIndent } from '@/screens/case-home/getIndent';

interface MoveFolderSheetProps {
  folder: Folder;
  folders: readonly Folder[];
  /** Receives the new parent's id, null for the top level, or nothing on Cancel. */
  onClose: (parentId?: string | null) => void;
}

export function MoveFolderSheet({ folder, folders, onClose }: MoveFolderSheetProps): ReactNode {
  // Without the folder itself, its subfolders are not reached either.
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
