import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ErrorState, LoadingState } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { getUserMessage } from '@/data/core/errors';
import { SPACING } from '@/design/tokens';
import { t } from '@/i18n';
import { upgradeProgressStore } from './startApp';

interface StartupScreenProps {
  /** Undefined while start-up runs. */
  error: unknown;
  onRetry: () => void;
}

function StartupProgress(): ReactNode {
  const fraction = useStore(upgradeProgressStore);
  if (fraction === null) return <LoadingState />;
  const title = t('common.startup.upgradeTitle');
  return (
    <ScrollView contentContainerStyle={styles.upgrade}>
      <AppText variant="heading" role="heading" style={styles.text}>
        {title}
      </AppText>
      <ProgressBar label={title} fraction={fraction} />
      <AppText color="textSecondary" style={styles.text}>
        {t('common.startup.upgradeMessage')}
      </AppText>
    </ScrollView>
  );
}

export function StartupScreen({ error, onRetry }: StartupScreenProps): ReactNode {
  return (
    <Screen>
      {error === undefined ? (
        <StartupProgress />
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

const styles = StyleSheet.create({
  upgrade: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 420,
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  text: { textAlign: 'center' },
});
