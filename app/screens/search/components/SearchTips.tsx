import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Scope } from '@/data/core/entities';
import { createStyles } from '@/design/theme';
import { FONTS, RADIUS, SPACING } from '@/design/tokens';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';

const TIPS = ['phrase', 'part', 'proximity'] as const;

/** The state before anything is typed. */
export function SearchTips({ scope }: { scope: Scope }): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="search-outline"
      title={t(`search.initial.title.${scope.kind}`)}
      message={t('search.initial.message')}
    >
      {scope.kind === 'transcript' && (
        <Button
          label={t('search.wordIndex.title')}
          icon="list-outline"
          variant="secondary"
          onPress={() => navigation.navigate('WordIndex', { transcriptId: scope.transcriptId })}
        />
      )}
      <View style={styles.tips}>
        {TIPS.map((tip, index) => (
          <View key={tip} accessible style={[styles.tip, index > 0 && styles.separator]}>
            <AppText variant="secondary" style={styles.example}>
              {t(`search.initial.${tip}Example`)}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {t(`search.initial.${tip}Tip`)}
            </AppText>
          </View>
        ))}
      </View>
    </EmptyState>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tips: { borderRadius: RADIUS.control, borderWidth: 1, borderColor: colors.border },
  tip: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  separator: { borderTopWidth: 1, borderTopColor: colors.border },
  example: { fontFamily: FONTS.monoSemibold },
}));
