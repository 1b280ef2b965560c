import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { CheckMark } from '@/components/ui/ChoiceRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorState, LoadingState } from '@/components/ui/QueryView';
import { getUserMessage } from '@/data/core/errors';
import { hasFailureReason } from '@/features/storage/StorageError';
import { formatFileDetails } from '@/features/storage/storageLabels';
import { t } from '@/i18n';
import type { RemoteEntry } from '@/platform/storageSource';

// Names in one directory often differ only at the end, as in "Vol 2.txt".
const NAME_LINE_COUNT = 6;

interface RemoteEntryRowProps {
  entry: RemoteEntry;
  isSelected: boolean;
  onPress: () => void;
}

function RemoteEntryRow({ entry, isSelected, onPress }: RemoteEntryRowProps): ReactNode {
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

interface DirectoryContentProps {
  /** Undefined while loading and after a failure. */
  entries: readonly RemoteEntry[] | undefined;
  error: unknown;
  isOnline: boolean;
  isFiltered: boolean;
  selectedFiles: ReadonlyMap<string, RemoteEntry>;
  onPressEntry: (entry: RemoteEntry) => void;
  onRetry: () => void;
  onReconnect: () => void;
}

/** A directory's entries, or the reason why there are none to show. */
export function DirectoryContent(props: DirectoryContentProps): ReactNode {
  const { entries, error, isOnline, isFiltered, selectedFiles } = props;
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        iconColor="textSecondary"
        title={t('storage.browser.offline.title')}
        message={t('storage.browser.offline.message')}
      />
    );
  }
  if (!entries && hasFailureReason(error, 'authExpired', 'scopeMissing')) {
    const isExpired = hasFailureReason(error, 'authExpired');
    return (
      <EmptyState
        icon={isExpired ? 'time-outline' : 'lock-closed-outline'}
        iconColor="warning"
        title={t(isExpired ? 'storage.expired.title' : 'storage.scopeMissingTitle')}
        message={isExpired ? t('storage.expired.browserMessage') : getUserMessage(error)}
      >
        <Button label={t('storage.reconnect')} onPress={() => props.onReconnect()} />
      </EmptyState>
    );
  }
  if (!entries && error !== undefined) {
    const title = t('storage.browser.loadFailed');
    return <ErrorState title={title} message={getUserMessage(error)} onRetry={props.onRetry} />;
  }
  if (!entries) return <LoadingState />;
  if (entries.length === 0) {
    const state = isFiltered ? 'noMatches' : 'empty';
    return (
      <EmptyState
        icon={isFiltered ? 'search-outline' : 'folder-open-outline'}
        title={t(`storage.browser.${state}.title`)}
        message={t(`storage.browser.${state}.message`)}
      />
    );
  }
  return (
    <FlashList
      data={entries}
      extraData={selectedFiles}
      keyExtractor={({ id }) => id}
      getItemType={({ kind }) => kind}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      renderItem={({ item }) => (
        <RemoteEntryRow
          entry={item}
          isSelected={selectedFiles.has(item.id)}
          onPress={() => props.onPressEntry(item)}
        />
      )}
    />
  );
}
