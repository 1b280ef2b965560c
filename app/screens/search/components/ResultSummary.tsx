import { compact } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { Spinner } from '@/components/ui/Spinner';
import { Touchable } from '@/components/ui/Touchable';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { createStyles } from '@/design/theme';
import { ROW, SPACING, TOUCH_TARGET } from '@/design/tokens';
import { useSizeClass } from '@/design/useSizeClass';
import { t } from '@/i18n';
import { countCheckedHits, type ResultStore } from '@/screens/search/stores/resultStore';

interface ResultSummaryProps {
  store: ResultStore;
  isSearching: boolean;
}

export function ResultSummary({ store, isSearching }: ResultSummaryProps): ReactNode {
  const styles = useStyles();

  const { isCompact } = useSizeClass();
  const state = useStore(store);
  const { hits, isCapped, passages, uncheckedHits, setAllChecked } = state;
  const isAllChecked = uncheckedHits.size === 0;
  const checkedCount = countCheckedHits(state);
  const transcriptCount = useMemo(() => new Set(hits.map((hit) => hit.transcriptId)).size, [hits]);
  const hasHits = hits.length > 0;
  const hasPassages = passages.hits.length > 0;
  const isPartial = passages.hits[0]?.partial !== undefined;
  const headline = hasHits
    ? t(isCapped ? 'search.firstMatches' : 'search.matchCount', { count: hits.length })
    : t(hasPassages ? 'search.noExactMatches' : 'search.noTestimonyMatches');
  const detail = hasHits
    ? t('search.inTranscripts', { count: transcriptCount })
    : hasPassages &&
      t(isPartial ? 'search.partialPassageCount' : 'search.passageCount', {
        count: passages.hits.length,
      });
  useAnnouncement(isSearching ? null : compact([headline, detail]).join(' '));

  if (isSearching) {
    return (
      <View style={styles.summary}>
        <Spinner label={t('search.searching')} size="small" color="textSecondary" />
        <AppText color="textSecondary">{t('search.searching')}</AppText>
      </View>
    );
  }
  return (
    <View style={styles.summary}>
      <AppText variant="secondary" color="textSecondary" style={styles.counts}>
        <AppText isSemibold variant={hasHits ? 'body' : 'secondary'}>
          {headline}
        </AppText>{' '}
        {isCompact && (!isAllChecked || checkedCount > hits.length)
          ? t('search.selectedCount', { count: checkedCount })
          : detail}
      </AppText>
      {hasHits && (
        <Touchable
          feedback="fade"
          onPress={() => setAllChecked(!isAllChecked)}
          style={styles.button}
        >
          <AppText variant="secondary" color="primary" isSemibold>
            {t(isAllChecked ? 'search.selectNone' : 'search.selectAll')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ borders }) => ({
  summary: {
    ...ROW,
    ...borders.bottom,
    minHeight: TOUCH_TARGET + 1,
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  counts: { flex: 1, paddingVertical: SPACING.sm, marginRight: SPACING.xs },
  button: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
  },
}));
