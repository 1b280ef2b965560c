import type { ReactNode } from 'react';
import { ErrorState, LoadingState } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { getUserMessage } from '@/data/core/errors';
import { t } from '@/i18n';

interface StartupScreenProps {
  /** Undefined while start-up runs. */
  error: unknown;
  onRetry: () => void;
}

export function StartupScreen({ error, onRetry }: StartupScreenProps): ReactNode {
  return (
    <Screen>
      {error === undefined ? (
        <LoadingState />
      ) : (
        <ErrorState
          title={t('common.startup.title')}
          message={getUserMessage(error, t('common.startup.message'))}
          onRetry={onRetry}
        />
      )}
    </Screen>
  );
}
