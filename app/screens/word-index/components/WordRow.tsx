import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { CountLabel } from '@/components/ui/SectionHeader';
import { Touchable } from '@/components/ui/Touchable';
import { useTextSizeClass } from '@/components/ui/useTextSizeClass';
import { formatLinePosition } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { SPACING, TOUCH_TARGET } from '@/design/tokens';
import type { WordIndexEntry } from '@/features/search/buildWordIndex';
import { t } from '@/i18n';

function formatCitations({ positions, hitCount }: WordIndexEntry): string {
  const citations = positions.map(formatLinePosition).join(', ');
  const count = hitCount - positions.length;
  return count > 0 ? t('search.wordIndex.moreCitations', { citations, count }) : citations;
}

interface WordRowProps {
  entry: WordIndexEntry;
  onPress: () => void;
}

export function WordRow({ entry, onPress }: WordRowProps): ReactNode {
  const styles = useStyles();
  const { isCompact } = useTextSizeClass();
  const { word, hitCount } = entry;
  return (
    <Touchable
      aria-label={t('search.wordIndex.entry', { word, count: hitCount })}
      accessibilityHint={t('search.wordIndex.entryHint')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.texts, !isCompact && styles.columns]}>
        <View style={[styles.word, !isCompact && styles.wordColumn]}>
          <AppText isSemibold style={styles.wordText}>
            {word}
          </AppText>
          <CountLabel count={hitCount} />
        </View>
        <AppText variant="secondary" color="textSecondary" style={!isCompact && styles.texts}>
          {formatCitations(entry)}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={16} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  texts: { flex: 1 },
  columns: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.lg },
  word: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  wordColumn: { width: 220 },
  wordText: { flexShrink: 1 },
}));
