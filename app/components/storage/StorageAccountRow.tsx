import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StorageProvider } from '@/data/core/entities';
import { SPACING } from '@/design/tokens';
import { getAccountLabel, getConnectionTitle } from '@/features/storage/storageLabels';
import { t } from '@/i18n';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import type { StorageAccount } from './useStorageAccounts';

export const PROVIDER_ICONS: Record<StorageProvider, IconName> = {
  dropbox: 'logo-dropbox',
  googleDrive: 'logo-google',
  oneDrive: 'cloud',
  webdav: 'server-outline',
};

const STATUSES = {
  offline: { icon: 'cloud-offline-outline', color: 'textSecondary' },
  expired: { icon: 'time-outline', color: 'warning' },
  error: { icon: 'alert-circle-outline', color: 'danger' },
} as const;

type Status = keyof typeof STATUSES;

interface StorageAccountRowProps extends Pick<
  ListRowProps,
  'onPress' | 'onShowActions' | 'hasSeparator'
> {
  account: StorageAccount;
  isOnline: boolean;
}

function getStatus({ connection, canSignIn }: StorageAccount, isOnline: boolean): Status | null {
  if (!isOnline) return 'offline';
  return connection && canSignIn && connection.state !== 'connected' ? connection.state : null;
}

function getSubtitle({ provider, connection, canSignIn }: StorageAccount): string {
  if (!canSignIn) return t('storage.sources.throughPicker');
  if (connection) return getAccountLabel(connection);
  return t(provider === 'webdav' ? 'storage.sources.webDavHint' : 'storage.sources.notConnected');
}

/** A remote source with its state, for the Import screen and Settings. */
export function StorageAccountRow({
  account,
  isOnline,
  ...rowProps
}: StorageAccountRowProps): ReactNode {
  const { provider, connection, canSignIn } = account;
  const status = getStatus(account, isOnline);
  const canConnect = isOnline && canSignIn && !connection;
  const hasChevron = rowProps.onPress && !rowProps.onShowActions;
  return (
    <ListRow
      {...rowProps}
      isSemibold
      title={connection ? getConnectionTitle(connection) : t(`storage.providers.${provider}`)}
      subtitle={isOnline || connection ? getSubtitle(account) : undefined}
      leading={
        <IconTile icon={PROVIDER_ICONS[provider]} color={isOnline ? 'primary' : 'textSecondary'} />
      }
      trailing={
        canConnect ? (
          <AppText variant="secondary" isSemibold color="primary" style={styles.connectLabel}>
            {t('storage.connect')}
          </AppText>
        ) : (
          hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />
        )
      }
    >
      {status && (
        <View style={styles.status}>
          <Icon name={STATUSES[status].icon} size={15} color={STATUSES[status].color} />
          <AppText variant="secondary" color={STATUSES[status].color} style={styles.statusText}>
            {t(`storage.status.${status}`)}
            {status === 'expired' && (
              <>
                {' · '}
                <AppText variant="secondary" isSemibold color="primary">
                  {t('storage.reconnect')}
                </AppText>
              </>
            )}
          </AppText>
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  connectLabel: { maxWidth: '40%' },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  statusText: { flexShrink: 1 },
});
