import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SourceFile } from '@/features/storage/sourceFile';
import { useServices } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StorageAccountRow } from './StorageAccountRow';
import { useBrowseConnection } from './useBrowseConnection';
import { useSignIn } from './useSignIn';
import {
  getUsableConnection,
  useIsOnline,
  useStorageAccounts,
  type StorageAccount,
} from './useStorageAccounts';

interface SourceListProps {
  /** Called only with at least one file. */
  onFilesSelected: (files: SourceFile[]) => void;
}

/** The rows of every source that files can be imported from. Its parent scrolls. */
export function SourceList({ onFilesSelected }: SourceListProps): ReactNode {
  const services = useServices();
  const isOnline = useIsOnline();
  const accountsQuery = useStorageAccounts();
  const signIn = useSignIn();
  const browseConnection = useBrowseConnection();

  async function selectFiles(account: StorageAccount | null): Promise<SourceFile[]> {
    if (!account?.canSignIn) return services.pickFiles();
    const connection =
      getUsableConnection(account) ?? (await signIn(account.provider, account.connection));
    return connection ? browseConnection(connection) : [];
  }

  const openSource = useAction(async (account: StorageAccount | null) => {
    const files = await selectFiles(account);
    if (files.length > 0) onFilesSelected(files);
  });

  return (
    <View>
      <ListRow
        title={t('storage.sources.device')}
        subtitle={t('storage.sources.deviceHint')}
        leading={<IconTile icon="folder-open-outline" />}
        trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
        onPress={() => openSource(null)}
      />
      <SectionHeader title={t('storage.sources.remote')} />
      <QueryView query={accountsQuery}>
        {(accounts) =>
          accounts.map((account) => (
            <StorageAccountRow
              key={account.key}
              account={account}
              isOnline={isOnline}
              onPress={isOnline ? () => openSource(account) : undefined}
            />
          ))
        }
      </QueryView>
    </View>
  );
}
