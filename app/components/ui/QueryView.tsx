import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getUserMessage } from '@/data/core/errors';
import { CENTERED, SPACING } from '@/design/tokens';
import type { Query } from '@/hooks/useQuery';
import { useDeferredLoadErrors } from '@/hooks/useToast';
import { t } from '@/i18n';
import { AppText } from './AppText';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Spinner } from './Spinner';

export function LoadingState({ message }: { message?: string }): ReactNode {
  return (
    <View style={styles.loading}>
      <Spinner label={message ?? t('common.loading')} />
      {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
    </View>
  );
}

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({
  title = t('common.loadFailed'),
  message,
  onRetry,
}: ErrorStateProps): ReactNode {
  useDeferredLoadErrors();
  return (
    <EmptyState icon="alert-circle-outline" iconColor="danger" title={title} message={message}>
      <Button label={t('common.retry')} icon="refresh" onPress={() => onRetry()} />
    </EmptyState>
  );
}

interface QueryViewProps<Value> {
  query: Query<Value>;
  children: (value: Value) => ReactNode;
}

/** Shows a query's value, or else its loading or error state. A failed reload keeps the value. */
export function QueryView<Value>({ query, children }: QueryViewProps<Value>): ReactNode {
  const { value, error, retry } = query;
  if (value !== undefined) {
    return (
      <>
        {error !== undefined && (
          <Notice tone="error" message={t('common.errors.reload')} style={styles.notice}>
            <Button label={t('common.retry')} onPress={() => retry()} />
          </Notice>
        )}
        {children(value)}
      </>
    );
  }
  if (error === undefined) return <LoadingState />;
  return <ErrorState message={getUserMessage(error, t('common.errors.read'))} onRetry={retry} />;
}

const styles = StyleSheet.create({
  notice: { margin: SPACING.md },
  loading: { ...CENTERED, flexGrow: 1, gap: SPACING.md, padding: SPACING.xl },
});
