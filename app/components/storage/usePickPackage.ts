import { useDialogs } from '@/components/overlays/useDialogs';
import type { StorageConnection } from '@/data/core/storageConnection';
import { listStorageConnections } from '@/data/repositories/storageConnectionRepository';
import { assertWithinLimit } from '@/features/case-package/packageLimits';
import { getAccountLabel, getConnectionTitle } from '@/features/storage/storageLabels';
import { useData, useServices } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import type { PickedFile } from '@/platform/fileSystem';
import { PROVIDER_ICONS } from './StorageAccountRow';
import { useBrowseConnection } from './useBrowseConnection';
import { useIsOnline } from './useIsOnline';

/**
 * Returns a press handler that lets the user choose a case package on this device or in a connected
 * account, and passes its temporary copy to `onPicked`.
 */
export function usePickPackage(onPicked: (file: PickedFile) => void): () => Promise<void> {
  const { database } = useData();
  const { pickFile, storage } = useServices();
  const { showActions, runWithProgress } = useDialogs();
  const browseConnection = useBrowseConnection();
  const isOnline = useIsOnline();

  async function pickFromDevice(): Promise<void> {
    const file = await pickFile();
    if (file) onPicked(file);
  }

  async function pickFromAccount(connection: StorageConnection): Promise<void> {
    const [source] = await browseConnection(connection, { allowsMultiple: false });
    if (!source) return;
    assertWithinLimit('packageSize', source.size ?? 0);
    const title = t('storage.downloading', { name: source.name });
    onPicked(
      await runWithProgress({ title }, (options) =>
        source.getLocalFile(options, { reconnectOffers: new Map() }),
      ),
    );
  }

  return useAction(async () => {
    const connections = (await listStorageConnections(database)).filter(
      ({ provider }) => provider === 'webdav' || storage.cloudConnectors[provider] !== null,
    );
    if (!isOnline || connections.length === 0) return pickFromDevice();
    await showActions({
      title: t('storage.sources.packageTitle'),
      actions: [
        { label: t('storage.sources.device'), icon: 'folder-open-outline', run: pickFromDevice },
        ...connections.map((connection) => ({
          label: `${getConnectionTitle(connection)} · ${getAccountLabel(connection)}`,
          icon: PROVIDER_ICONS[connection.provider],
          run: () => pickFromAccount(connection),
        })),
      ],
    });
  });
}
