import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Sheet } from '@/components/overlays/Sheet';
import { FooterBar, FooterButton } from '@/components/ui/FooterBar';
import { SearchField } from '@/components/ui/SearchField';
import type { StorageConnection } from '@/data/core/entities';
import { getNameKey } from '@/data/core/names';
import { SPACING } from '@/design/tokens';
import { useSizeClass } from '@/design/useSizeClass';
import type { SelectedEntry } from '@/features/storage/createRemoteSourceFiles';
import { listRemoteDirectory } from '@/features/storage/remoteFiles';
import { getAccountLabel, getConnectionTitle } from '@/features/storage/storageLabels';
import { useAction } from '@/hooks/useAction';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { toQuery, type Query } from '@/hooks/useQuery';
import { useQueryKeyPrefix } from '@/hooks/useTask';
import { t } from '@/i18n';
import type { RemoteEntry } from '@/platform/storageSource';
import { Breadcrumb } from './Breadcrumb';
import { DirectoryContent } from './DirectoryContent';
import { useIsOnline, useStorageContext } from './useStorageAccounts';

// A shorter listing fits on about one screen, and needs no filter field.
const MIN_FILTERED_ENTRY_COUNT = 15;

/** Lists a directory while `isOnline`. Listings are cached until `retry`, so a parent needs no request. */
function useDirectoryListing(
  connectionId: string,
  directoryId: string | null,
  isOnline: boolean,
): Query<RemoteEntry[]> {
  const context = useStorageContext();
  const queryClient = useQueryClient();
  const prefix = useQueryKeyPrefix();
  const result = useQuery({
    queryKey: [prefix, connectionId, directoryId],
    queryFn: ({ signal }) => listRemoteDirectory(context, connectionId, directoryId, signal),
    enabled: isOnline,
    gcTime: Infinity,
  });
  return { ...toQuery(result), retry: () => void queryClient.resetQueries({ queryKey: [prefix] }) };
}

interface DirectoryBrowserSheetProps {
  connection: StorageConnection;
  allowsMultiple: boolean;
  /** Resolves with true after a new sign-in. */
  onReconnect: () => Promise<boolean>;
  onClose: (files?: SelectedEntry[]) => void;
}

/** Browses one connection. The selection can span directories. */
export function DirectoryBrowserSheet({
  connection,
  allowsMultiple,
  onReconnect,
  onClose,
}: DirectoryBrowserSheetProps): ReactNode {
  const { isShort } = useSizeClass();
  const isOnline = useIsOnline();
  const [path, setPath] = useState<readonly RemoteEntry[]>([]);
  const [filterText, setFilterText] = useState('');
  const [selectedFiles, setSelectedFiles] = useState<ReadonlyMap<string, SelectedEntry>>(new Map());
  const directoryId = path.at(-1)?.id ?? null;
  const {
    value: allEntries,
    error,
    retry,
  } = useDirectoryListing(connection.id, directoryId, isOnline);

  const filterKey = getNameKey(filterText);
  const entries = useMemo(
    () =>
      filterKey
        ? allEntries?.filter(({ name }) => getNameKey(name).includes(filterKey))
        : allEntries,
    [allEntries, filterKey],
  );
  const visibleFiles = isOnline && entries ? entries.filter(({ kind }) => kind === 'file') : [];
  const areAllSelected = visibleFiles.every(({ id }) => selectedFiles.has(id));
  const isLongListing = (allEntries?.length ?? 0) >= MIN_FILTERED_ENTRY_COUNT;
  const hasFilterField = filterText !== '' || (isLongListing && !isShort);

  function openPath(newPath: readonly RemoteEntry[]): void {
    setPath(newPath);
    setFilterText('');
  }

  function setFilesSelected(files: readonly RemoteEntry[], isSelected: boolean): void {
    setSelectedFiles((current) => {
      const selection = new Map(allowsMultiple ? current : []);
      for (const file of files) {
        if (isSelected) selection.set(file.id, { ...file, directoryId });
        else selection.delete(file.id);
      }
      return selection;
    });
  }

  function pressEntry(entry: RemoteEntry): void {
    if (entry.kind === 'directory') openPath([...path, entry]);
    else setFilesSelected([entry], !selectedFiles.has(entry.id));
  }

  const reconnect = useAction(async () => {
    if (await onReconnect()) retry();
  });

  // Added after the sheet's own listener, so Android's back button goes up before it closes.
  useHardwareBack(() => {
    openPath(path.slice(0, -1));
    return path.length > 0;
  });

  const count = selectedFiles.size;
  return (
    <Sheet
      size="full"
      width={640}
      title={getConnectionTitle(connection)}
      subtitle={isShort ? undefined : getAccountLabel(connection)}
      dismissesOnOutsideTap={count === 0}
      onDismiss={onClose}
      footer={
        // The error state has its own button, which needs the footer's height in a short window.
        error === undefined && (
          <FooterBar>
            {allowsMultiple && visibleFiles.length > 1 && (
              <FooterButton
                variant="secondary"
                label={t(
                  areAllSelected ? 'storage.browser.selectNone' : 'storage.browser.selectAll',
                )}
                onPress={() => setFilesSelected(visibleFiles, !areAllSelected)}
              />
            )}
            <FooterButton
              label={
                allowsMultiple
                  ? t('storage.browser.addFiles', { count })
                  : t('storage.browser.openFile')
              }
              disabled={count === 0 || !isOnline}
              onPress={() => onClose([...selectedFiles.values()])}
            />
          </FooterBar>
        )
      }
    >
      <Breadcrumb
        names={[t('storage.browser.root'), ...path.map(({ name }) => name)]}
        onNavigate={(depth) => openPath(path.slice(0, depth))}
        onReload={retry}
      />
      {isOnline && hasFilterField && (
        <SearchField
          label={t('storage.browser.filter')}
          value={filterText}
          onChangeText={setFilterText}
          containerStyle={styles.filter}
        />
      )}
      <DirectoryContent
        key={JSON.stringify([directoryId, filterKey])}
        entries={entries}
        error={error}
        isOnline={isOnline}
        isFiltered={filterKey !== ''}
        selectedFiles={selectedFiles}
        onPressEntry={pressEntry}
        onRetry={retry}
        onReconnect={reconnect}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  filter: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
