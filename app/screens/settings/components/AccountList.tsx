import type { ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { getAnchor } from '@/components/overlays/Sheet';
import { QueryView } from '@/components/ui/QueryView';
import { StorageAccountRow } from '@/components/storage/StorageAccountRow';
import { useIsOnline } from '@/components/storage/useIsOnline';
import {
  getUsableConnection,
  useStorageAccounts,
  type StorageAccount,
} from '@/components/storage/useStorageAccounts';
import { useAccountActions } from '@/screens/settings/hooks/useAccountActions';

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
