import type { StorageConnection } from '@/data/core/entities';
import { findStorageConnection } from '@/data/repositories/storageConnectionRepository';
import {
  createRemoteSourceFiles,
  type SelectedEntry,
} from '@/features/storage/createRemoteSourceFiles';
import type { SourceFile } from '@/features/storage/sourceFile';
import { getConnectionTitle } from '@/features/storage/storageLabels';
import { useOverlay } from '@/hooks/useOverlay';
import { t } from '@/i18n';
import { useDialogs } from '@/components/overlays/useDialogs';
import { DirectoryBrowserSheet } from './DirectoryBrowserSheet';
import { useSignIn } from './useSignIn';
import { useStorageContext } from './useStorageAccounts';

/** Returns a function that opens the browser and resolves with the selected files, if any. */
export function useBrowseConnection(): (
  connection: StorageConnection,
  options?: { allowsMultiple: boolean },
) => Promise<SourceFile[]> {
  const context = useStorageContext();
  const openOverlay = useOverlay();
  const signIn = useSignIn();
  const { confirm } = useDialogs();

  return async (connection, { allowsMultiple } = { allowsMultiple: true }) => {
    async function reconnectAccount(): Promise<boolean> {
      // An earlier reconnection may have changed the address or the username.
      const current = await findStorageConnection(context.data.database, connection.id);
      return (await signIn(connection.provider, current ?? connection)) !== undefined;
    }

    async function offerReconnect(): Promise<boolean> {
      const isAccepted = await confirm({
        title: t('storage.expired.title'),
        message: t('storage.expired.downloadMessage', { name: getConnectionTitle(connection) }),
        confirmLabel: t('storage.reconnect'),
      });
      return isAccepted && reconnectAccount();
    }

    const entries = await openOverlay<SelectedEntry[]>((close) => (
      <DirectoryBrowserSheet
        connection={connection}
        allowsMultiple={allowsMultiple}
        onReconnect={reconnectAccount}
        onClose={close}
      />
    ));
    return createRemoteSourceFiles(context, connection.id, entries ?? [], offerReconnect);
  };
}
