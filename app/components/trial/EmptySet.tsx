import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function EmptySet({ issueCodeId }: { issueCodeId: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="swap-horizontal-outline"
      title={t('trial.set.emptyTitle')}
      message={t('trial.set.emptyMessage')}
    >
      <Button
        label={t('trial.import.title')}
        onPress={() => navigation.navigate('ImportDesignationList', { issueCodeId })}
      />
    </EmptyState>
  );
}
