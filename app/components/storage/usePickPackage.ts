import { useDialogs } from '@/components/overlays/useDialogs';
import type { StorageConnection } from '@/data/core/entities';
import { assertWithinLimit } from '@/features/case-package/packageLimits';
import { useServices } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import type { PickedFile } from '@/platform/fileSystem';
import { useBrowseConnection } from './useBrowseConnection';
import { useChooseSource } from './useChooseSource';

/**
 * Returns a press handler that lets the user choose a case package on this device or in a connected
 * account, and passes its temporary copy to `onPicked`.
 */
export function usePickPackage(onPicked: (file: PickedFile) => void): () => Promise<void> {
  const { pickFile } = useServices();
  const { runWithProgress } = useDialogs();
  const browseConnection = useBrowseConnection();
  const chooseSource = useChooseSource();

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

  return useAction(() =>
    chooseSource({ title: t('storage.sources.packageTitle'), pickFromDevice, pickFromAccount }),
  );
}
