import type { ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { getAnchor, type Anchor } from '@/components/overlays/Sheet';
import { useDialogs } from '@/components/overlays/useDialogs';
import { StorageAccountRow } from '@/components/storage/StorageAccountRow';
import { useSignIn } from '@/components/storage/useSignIn';
import {
  getUsableConnection,
  useIsOnline,
  useStorageAccounts,
  useStorageContext,
  type StorageAccount,
} from '@/components/storage/useStorageAccounts';
import { QueryView } from '@/components/ui/QueryView';
import type { StorageConnection } from '@/data/core/entities';
import { rejectOnCancellation } from '@/data/core/errors';
import { checkConnection, disconnectAccount } from '@/features/storage/connectionActions';
import { getAccountLabel, getConnectionTitle } from '@/features/storage/storageLabels';
import { useAction } from '@/hooks/useAction';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';

interface AccountActions {
  connect: (account: StorageAccount) => Promise<void>;
  checkAgain: (connection: StorageConnection) => Promise<void>;
  showAccountActions: (account: StorageAccount, anchor: Anchor | undefined) => Promise<void>;
}

/** Where Disconnect cannot revoke the token, the message says where the user can. */
function getDisconnectMessage({ provider }: StorageConnection): string {
  const message = t('settings.accounts.disconnectMessage');
  if (provider !== 'googleDrive' && provider !== 'oneDrive') return message;
  return `${message}\n\n${t(`storage.withdrawAccess.${provider}`)}`;
}

function useAccountActions(isOnline: boolean): AccountActions {
  const context = useStorageContext();
  const signIn = useSignIn();
  const { confirm, showActions, runWithProgress } = useDialogs();
  const { showToast } = useToast();

  const connect = useAction(async (account: StorageAccount) => {
    const connection = await signIn(account.provider, account.connection);
    if (!connection) return;
    showToast(t('settings.accounts.connected', { name: getConnectionTitle(connection) }));
  });

  const checkAgain = useAction(async (connection: StorageConnection) => {
    const name = getConnectionTitle(connection);
    await runWithProgress({ title: t('storage.status.checking', { name }) }, ({ signal }) =>
      rejectOnCancellation(checkConnection(context, connection), signal),
    );
    showToast(t('settings.accounts.connected', { name }));
  });

  async function disconnect(connection: StorageConnection): Promise<void> {
    const name = getConnectionTitle(connection);
    const isConfirmed = await confirm({
      title: t('settings.accounts.disconnectTitle', { name }),
      message: getDisconnectMessage(connection),
      confirmLabel: t('settings.accounts.disconnect'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { hasRevocationFailed } = await runWithProgress(
      { title: t('settings.accounts.disconnecting', { name }), isCancellable: false },
      () => disconnectAccount(context, connection.id),
    );
    const result = hasRevocationFailed ? 'disconnectedLocally' : 'disconnected';
    showToast(t(`settings.accounts.${result}`, { name }));
  }

  const showAccountActions = useAction(
    async (account: StorageAccount, anchor: Anchor | undefined) => {
      const { connection, canSignIn } = account;
      if (!connection) return;
      await showActions({
        title: getConnectionTitle(connection),
        subtitle: getAccountLabel(connection),
        anchor,
        actions: [
          isOnline &&
            canSignIn && {
              label: t('storage.reconnect'),
              icon: 'refresh',
              run: () => connect(account),
            },
          {
            label: t('settings.accounts.disconnect'),
            icon: 'log-out-outline',
            isDestructive: true,
            run: () => disconnect(connection),
          },
        ],
      });
    },
  );

  return { connect, checkAgain, showAccountActions };
}

export function AccountList(): ReactNode {
  const isOnline = useIsOnline();
  const accountsQuery = useStorageAccounts();
  const { connect, checkAgain, showAccountActions } = useAccountActions(isOnline);

  function renderAccount(account: StorageAccount, hasSeparator: boolean): ReactNode {
    const showActions =
      account.connection &&
      ((event: GestureResponderEvent) => showAccountActions(account, getAnchor(event)));
    const connection = getUsableConnection(account);
    let onPress = showActions;
    if (isOnline && account.canSignIn) {
      if (!connection) onPress = () => connect(account);
      else if (connection.state === 'error') onPress = () => checkAgain(connection);
    }
    return (
      <StorageAccountRow
        key={account.key}
        account={account}
        isOnline={isOnline}
        hasSeparator={hasSeparator}
        onPress={onPress}
        onShowActions={showActions}
      />
    );
  }

  return (
    <QueryView query={accountsQuery}>
      {(accounts) =>
        accounts.map((account, index) => renderAccount(account, index < accounts.length - 1))
      }
    </QueryView>
  );
}
