import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { Spinner } from '@/components/ui/Spinner';
import { Touchable } from '@/components/ui/Touchable';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { createStyles } from '@/design/theme';
import { SPACING, TOUCH_TARGET } from '@/design/tokens';
import { useSizeClass } from '@/design/useSizeClass';
import { t } from '@/i18n';
import type { ResultStore } from '@/screens/search/stores/resultStore';

interface ResultSummaryProps {
  store: ResultStore;
  transcriptCount: number;
  isSearching: boolean;
}

export function ResultSummary({
  store,
  transcriptCount,
  isSearching,
}: ResultSummaryProps): ReactNode {
  const styles = useStyles();

  const { isCompact } = useSizeClass();
  const { hits, isCapped, uncheckedHits, setAllChecked } = useStore(store);
  const isAllChecked = uncheckedHits.size === 0;
  const matchCountText = t(isCapped ? 'search.firstMatches' : 'search.matchCount', {
    count: hits.length,
  });
  const transcriptCountText = t('search.inTranscripts', { count: transcriptCount });
  useAnnouncement(isSearching ? null : `${matchCountText} ${transcriptCountText}`);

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
        <AppText isSemibold>{matchCountText}</AppText>{' '}
        {isCompact && !isAllChecked
          ? t('search.selectedCount', { count: hits.length - uncheckedHits.size })
          : transcriptCountText}
      </AppText>
      <Touchable feedback="fade" onPress={() => setAllChecked(!isAllChecked)} style={styles.button}>
        <AppText variant="secondary" color="primary" isSemibold>
          {t(isAllChecked ? 'search.selectNone' : 'search.selectAll')}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  summary: {
    minHeight: TOUCH_TARGET + 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  counts: { flex: 1, paddingVertical: SPACING.sm },
  button: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
  },
}));
