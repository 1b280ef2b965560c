import { useDialogs } from '@/components/overlays/useDialogs';
import type { StorageConnection } from '@/data/core/entities';
import { listStorageConnections } from '@/data/repositories/storageConnectionRepository';
import { getAccountLabel, getConnectionTitle } from '@/features/storage/storageLabels';
import { useData, useServices } from '@/hooks/appContext';
import { t } from '@/i18n';
import { PROVIDER_ICONS } from './StorageAccountRow';
import { useIsOnline } from './useStorageAccounts';

interface SourceChoice {
  title: string;
  pickFromDevice: () => Promise<void>;
  pickFromAccount: (connection: StorageConnection) => Promise<void>;
}

/** Returns a function that asks for the device or an account. Offline or without one, it asks nothing. */
export function useChooseSource(): (choice: SourceChoice) => Promise<void> {
  const { database } = useData();
  const { storage } = useServices();
  const { showActions } = useDialogs();
  const isOnline = useIsOnline();

  return async ({ title, pickFromDevice, pickFromAccount }) => {
    const connections = (await listStorageConnections(database)).filter(
      ({ provider }) => provider === 'webdav' || storage.cloudConnectors[provider] !== null,
    );
    if (!isOnline || connections.length === 0) return pickFromDevice();
    await showActions({
      title,
      actions: [
        { label: t('storage.sources.device'), icon: 'folder-open-outline', run: pickFromDevice },
        ...connections.map((connection) => ({
          label: `${getConnectionTitle(connection)} · ${getAccountLabel(connection)}`,
          icon: PROVIDER_ICONS[connection.provider],
          run: () => pickFromAccount(connection),
        })),
      ],
    });
  };
}
