import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { CountLabel, SectionHeader } from '@/components/ui/SectionHeader';
import { Touchable } from '@/components/ui/Touchable';
import { useTextSizeClass } from '@/components/ui/useTextSizeClass';
import type { Scope, Transcript } from '@/data/core/entities';
import { formatLinePosition } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { ROW, SPACING, TOUCH_TARGET } from '@/design/tokens';
import { getFilterKey, type WordIndexEntry } from '@/features/search/buildWordIndex';
import { STOP_WORDS } from '@/features/search/stopWords';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';

/** A string is the heading of the words that follow it. */
type WordListRow = string | WordIndexEntry;

/** Groups the matching entries by initial. Numbers and amounts follow the words. */
function buildRows(
  entries: readonly WordIndexEntry[],
  filterText: string,
  hasStopWords: boolean,
): WordListRow[] {
  const filterKey = getFilterKey(filterText);
  const wordRows: WordListRow[] = [];
  const numberRows: WordListRow[] = [];
  let currentInitial: string | undefined;
  // A stop word that equals `filterKey` is listed even without `hasStopWords`.
  const isListed = ({ key }: WordIndexEntry): boolean =>
    key.includes(filterKey) && (hasStopWords || key === filterKey || !STOP_WORDS.has(key));
  for (const entry of entries.filter(isListed)) {
    const [initial = ''] = entry.key;
    if (initial <= '9') {
      numberRows.push(entry);
      continue;
    }
    if (initial !== currentInitial) wordRows.push(initial.toUpperCase());
    currentInitial = initial;
    wordRows.push(entry);
  }
  return numberRows.length === 0
    ? wordRows
    : [...wordRows, t('search.wordIndex.numbers'), ...numberRows];
}

interface WordListProps {
  transcript: Transcript;
  /** What a search for a word covers. */
  scope: Scope;
  entries: readonly WordIndexEntry[];
  filterText: string;
  hasStopWords: boolean;
}

export function WordList({
  transcript,
  scope,
  entries,
  hasStopWords,
  ...props
}: WordListProps): ReactNode {
  const navigation = useAppNavigation();
  const filterText = useDeferredValue(props.filterText);
  const rows = useMemo(
    () => buildRows(entries, filterText, hasStopWords),
    [entries, filterText, hasStopWords],
  );
  const { caseId } = transcript;

  if (entries.length === 0) {
    return (
      <EmptyState
        icon="list-outline"
        title={t('search.wordIndex.emptyTitle')}
        message={t('search.wordIndex.emptyMessage')}
      />
    );
  }
  if (rows.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('search.wordIndex.noMatchesTitle')}
        message={t('search.wordIndex.noMatchesMessage', { text: filterText })}
      >
        <Button
          label={t('search.wordIndex.searchTranscript')}
          variant="secondary"
          onPress={() => navigation.navigate('Search', { caseId, scope, query: filterText })}
        />
      </EmptyState>
    );
  }

  const searchWord = (query: string): void =>
    navigation.navigate('Search', { caseId, scope, query, isWholeWord: true });
  return (
    <FlashList
      key={filterText}
      data={rows}
      getItemType={(row) => typeof row}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      renderItem={({ item: row }) =>
        typeof row === 'string' ? (
          <SectionHeader title={row} />
        ) : (
          <WordRow entry={row} onPress={() => searchWord(row.word)} />
        )
      }
    />
  );
}

function formatCitations({ positions, hitCount }: WordIndexEntry): string {
  const citations = positions.map(formatLinePosition).join(', ');
  const count = hitCount - positions.length;
  return count > 0 ? t('search.wordIndex.moreCitations', { citations, count }) : citations;
}

interface WordRowProps {
  entry: WordIndexEntry;
  onPress: () => void;
}

function WordRow({ entry, onPress }: WordRowProps): ReactNode {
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

const useStyles = createStyles(({ borders }) => ({
  row: {
    ...ROW,
    ...borders.bottom,
    minHeight: TOUCH_TARGET,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
  columns: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.lg },
  word: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  wordColumn: { width: 220 },
  wordText: { flexShrink: 1 },
}));
