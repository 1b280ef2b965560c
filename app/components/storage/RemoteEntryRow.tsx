import type { ReactNode } from 'react';
import { formatFileDetails } from '@/features/storage/storageLabels';
import { t } from '@/i18n';
import type { RemoteEntry } from '@/platform/storageSource';
import { CheckMark } from '@/components/ui/ChoiceRow';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';

// Names in one directory often differ only at the end, as in "Vol 2.txt".
const NAME_LINE_COUNT = 6;

interface RemoteEntryRowProps {
  entry: RemoteEntry;
  isSelected: boolean;
  onPress: () => void;
}

export function RemoteEntryRow({ entry, isSelected, onPress }: RemoteEntryRowProps): ReactNode {
  if (entry.kind === 'directory') {
    return (
      <ListRow
        title={entry.name}
        titleLineCount={NAME_LINE_COUNT}
        aria-label={t('storage.browser.directoryLabel', { name: entry.name })}
        leading={<IconTile icon="folder" />}
        trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
        onPress={onPress}
      />
    );
  }
  const icon = /\.txt$/i.test(entry.name) ? 'document-text-outline' : 'document-outline';
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      title={entry.name}
      titleLineCount={NAME_LINE_COUNT}
      subtitle={formatFileDetails(entry)}
      isSemibold={false}
      isSelected={isSelected}
      leading={<IconTile icon={icon} color="textSecondary" />}
      trailing={<CheckMark isChecked={isSelected} />}
      onPress={onPress}
    />
  );
}
