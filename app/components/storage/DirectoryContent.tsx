import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { getUserMessage } from '@/data/core/errors';
import { hasFailureReason } from '@/features/storage/StorageError';
import { t } from '@/i18n';
import type { RemoteEntry } from '@/platform/storageSource';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState, LoadingState } from '@/components/ui/QueryView';
import { RemoteEntryRow } from './RemoteEntryRow';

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
export function DirectoryContent({
  entries,
  error,
  isOnline,
  isFiltered,
  selectedFiles,
  onPressEntry,
  onRetry,
  onReconnect,
}: DirectoryContentProps): ReactNode {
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
        <Button label={t('storage.reconnect')} onPress={() => onReconnect()} />
      </EmptyState>
    );
  }
  if (!entries && error !== undefined) {
    const title = t('storage.browser.loadFailed');
    return <ErrorState title={title} message={getUserMessage(error)} onRetry={onRetry} />;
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
          onPress={() => onPressEntry(item)}
        />
      )}
    />
  );
}
