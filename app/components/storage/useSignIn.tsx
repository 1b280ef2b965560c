import type { StorageConnection, StorageProvider } from '@/data/core/entities';
import { connectCloudAccount } from '@/features/storage/connectionActions';
import { useOverlay } from '@/hooks/useOverlay';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useStorageContext } from './useStorageAccounts';
import { WebDavFormSheet } from './WebDavFormSheet';

/** Resolves with undefined if the user cancels or the sign-in fails, which it reports itself. */
type SignIn = (
  provider: StorageProvider,
  replacedConnection?: StorageConnection,
) => Promise<StorageConnection | undefined>;

export function useSignIn(): SignIn {
  const context = useStorageContext();
  const openOverlay = useOverlay();
  const { runWithProgress } = useDialogs();
  const { showError } = useToast();

  return async (provider, replacedConnection) => {
    if (provider === 'webdav') {
      return openOverlay<StorageConnection>((close) => (
        <WebDavFormSheet connection={replacedConnection} onClose={close} />
      ));
    }
    const title = t('storage.connectingTo', { name: t(`storage.providers.${provider}`) });
    try {
      // The provider's page has its own way to cancel.
      return await runWithProgress({ title, isCancellable: false }, () =>
        connectCloudAccount(context, provider),
      );
    } catch (error) {
      showError(error);
      return undefined;
    }
  };
}
