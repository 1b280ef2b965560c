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
  const { connect, showAccountActions } = useAccountActions(isOnline);

  function renderAccount(account: StorageAccount, hasSeparator: boolean): ReactNode {
    const showActions =
      account.connection &&
      ((event: GestureResponderEvent) => showAccountActions(account, getAnchor(event)));
    const canConnect = isOnline && account.canSignIn && !getUsableConnection(account);
    return (
      <StorageAccountRow
        key={account.key}
        account={account}
        isOnline={isOnline}
        hasSeparator={hasSeparator}
        onPress={canConnect ? () => connect(account) : showActions}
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
