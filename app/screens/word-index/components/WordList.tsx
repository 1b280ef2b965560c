import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Scope, Transcript } from '@/data/core/entities';
import { getFilterKey, type WordIndexEntry } from '@/features/search/buildWordIndex';
import { STOP_WORDS } from '@/features/search/stopWords';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { WordRow } from './WordRow';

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
  // Typing a stop word asks for it too.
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
          onPress={() =>
            navigation.navigate('Search', {
              caseId,
              scope,
              query: filterText,
            })
          }
        />
      </EmptyState>
    );
  }

  const searchWord = (query: string): void =>
    navigation.navigate('Search', {
      caseId,
      scope,
      query,
      isWholeWord: true,
    });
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
