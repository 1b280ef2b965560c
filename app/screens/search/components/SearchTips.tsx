import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Scope } from '@/data/core/entities';
import { createStyles } from '@/design/theme';
import { FONTS, SPACING } from '@/design/tokens';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';

const TIPS = ['phrase', 'words', 'operators', 'proximity', 'root', 'citation'] as const;

interface SearchTipsProps {
  scope: Scope;
  recentQueries: readonly string[];
  onSelectQuery: (query: string) => void;
  onClearRecent: () => void;
}

/** The state before anything is typed: the recent searches, and what can be typed. */
export function SearchTips(props: SearchTipsProps): ReactNode {
  const { scope, recentQueries, onSelectQuery, onClearRecent } = props;
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
      {scope.kind === 'transcript' && (
        <ListRow
          title={t('search.wordIndex.title')}
          titleColor="primary"
          leading={<Icon name="list-outline" size={20} color="primary" />}
          onPress={() => navigation.navigate('WordIndex', { transcriptId: scope.transcriptId })}
        />
      )}
      {recentQueries.length > 0 && (
        <>
          <SectionHeader title={t('search.recent.title')} />
          {recentQueries.map((query) => (
            <ListRow
              key={query}
              title={query}
              titleLineCount={1}
              leading={<Icon name="time-outline" size={20} color="textSecondary" />}
              onPress={() => onSelectQuery(query)}
            />
          ))}
          <ListRow
            title={t('search.recent.clear')}
            titleColor="primary"
            leading={<Icon name="close-circle-outline" size={20} color="primary" />}
            onPress={onClearRecent}
          />
        </>
      )}
      <SectionHeader
        title={t(`search.initial.title.${scope.kind}`)}
        detail={t('search.initial.message')}
      />
      {TIPS.map((tip) => (
        <View key={tip} accessible style={styles.tip}>
          <AppText variant="secondary" style={styles.example}>
            {t(`search.initial.${tip}Example`)}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {t(`search.initial.${tip}Tip`)}
          </AppText>
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ borders }) => ({
  tip: {
    ...borders.bottom,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  // On a phone, the explanation wraps below an example of this width.
  example: { width: 280, maxWidth: '100%', fontFamily: FONTS.monoSemibold },
}));
