import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { delay } from 'es-toolkit';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { LoadingState } from '@/components/ui/QueryView';
import { CountLabel, SectionHeader } from '@/components/ui/SectionHeader';
import { useIsCompactHeight, useTextSizeClass } from '@/components/ui/useTextSizeClass';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import { searchNotes, searchUncitedPages } from '@/features/search/searchOtherTexts';
import { useQuery, useQueryValue } from '@/hooks/useQuery';
import { t } from '@/i18n';
import { buildResultRows, type HeadingRow, type ResultRow } from '@/screens/search/resultRows';
import type { ResultStore } from '@/screens/search/stores/resultStore';
import { HitRow } from './HitRow';
import { CitationRow, NoteResultRow, OutlineResultRow, UncitedResultRow } from './OtherResultRows';
import { ResultFooter } from './ResultFooter';
import { ResultSummary } from './ResultSummary';
import { SearchFailure, type WideningAction } from './SearchStates';

/** FlashList's default on a device. Off-screen rows are drawn only after the first hits are visible. */
const DRAW_DISTANCE = 250;
/** More rows than a window holds, so that FlashList fills it in one pass instead of two rows at a time. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 20 };
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 0 };
/** A phone shows about four hits, so this many rows are within two swipes. */
const MAX_NEARBY_ROW_INDEX = 12;
/** FlashList ignores scroll events for 100 ms after a jump. */
const JUMP_CONFIRMATION_DELAY_MS = 150;
/** Limits the attempts, because a heading near the end of the list never becomes the first row. */
const MAX_JUMP_COUNT = 4;

interface SearchResultsProps {
  store: ResultStore;
  /** True while these hits are incomplete, or a newer search is about to replace them. */
  isSearching: boolean;
  /** Shown if no group has a result. */
  emptyState: ReactNode;
  /** Offered above passages or notes, if the testimony has no exact hit. */
  wideningActions: WideningAction[];
}

export function SearchResults(props: SearchResultsProps): ReactNode {
  const { store, isSearching, emptyState, wideningActions } = props;
  const styles = useStyles();
  const { isWide } = useTextSizeClass();
  const isCompactHeight = useIsCompactHeight();
  const listRef = useRef<FlashListRef<ResultRow>>(null);
  const [visibleRowIndex, setVisibleRowIndex] = useState(0);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const hits = useStore(store, (state) => state.hits);
  const passages = useStore(store, (state) => state.passages);
  const isCapped = useStore(store, (state) => state.isCapped);
  const { citation, input } = store.getState();
  const { caseId, scope, request, transcripts } = input;
  const notesQuery = useQuery(searchNotes, caseId, scope, request);
  const uncitedQuery = useQuery(searchUncitedPages, caseId, scope, request);
  const notes = useQueryValue(notesQuery);
  const uncitedPages = useQueryValue(uncitedQuery);
  const { rows, headings, headingIndexes } = useMemo(() => {
    const layout = buildResultRows(transcripts, { citation, hits, passages, notes, uncitedPages });
    return { ...layout, headingIndexes: layout.headings.map((row) => row.rowIndex) };
  }, [transcripts, citation, hits, passages, notes, uncitedPages]);

  if (rows.length === 0) {
    const failedQuery = [notesQuery, uncitedQuery].find(({ error }) => error !== undefined);
    if (failedQuery) return <SearchFailure error={failedQuery.error} onRetry={failedQuery.retry} />;
    const isLoading = isSearching || !notes || !uncitedPages;
    return isLoading ? <LoadingState message={t('search.searching')} /> : emptyState;
  }

  async function scrollToGroup({ rowIndex }: HeadingRow): Promise<void> {
    // The rows on both sides of the heading get their final heights from their context.
    await Promise.all(
      [rows[rowIndex - 1], rows[rowIndex + 1]].flatMap((row) =>
        row && 'hitIndex' in row ? [store.getState().loadContext(row.hitIndex)] : [],
      ),
    );
    // The first scrollToIndex uses estimated row heights. Each repeat uses the rows measured since.
    for (let jumpCount = 0; jumpCount < MAX_JUMP_COUNT; jumpCount += 1) {
      await listRef.current?.scrollToIndex({ index: rowIndex, animated: false });
      await delay(JUMP_CONFIRMATION_DELAY_MS);
      if (listRef.current?.getFirstVisibleIndex() === rowIndex) break;
    }
    setVisibleRowIndex(rowIndex);
  }

  function renderRow({ item: row }: { item: ResultRow }): ReactElement {
    switch (row.kind) {
      case 'heading':
        return (
          <SectionHeader
            title={row.title}
            detail={row.detail}
            count={isWide ? undefined : row.count}
          />
        );
      case 'citation':
        return <CitationRow transcript={row.transcript} range={row.range} />;
      case 'note':
        return <NoteResultRow transcript={row.transcript} match={row.match} />;
      case 'outline':
        return <OutlineResultRow match={row.match} />;
      case 'uncited':
        return <UncitedResultRow transcript={row.transcript} match={row.match} />;
      default: {
        const { kind, ...hitProps } = row;
        return <HitRow store={store} isPassage={kind === 'passage'} {...hitProps} />;
      }
    }
  }

  const selectedId = headings.findLast(({ rowIndex }) => rowIndex <= visibleRowIndex)?.id;
  const renderSidebarRow = ({ item: heading }: { item: HeadingRow }): ReactElement => (
    <ListRow
      title={heading.title}
      subtitle={heading.detail}
      isSemibold
      trailing={<CountLabel count={heading.count} />}
      isSelected={heading.id === selectedId}
      aria-selected={heading.id === selectedId}
      accessibilityHint={t('search.groupHint')}
      onPress={() => scrollToGroup(heading)}
    />
  );

  const hasTestimony = hits.length + passages.hits.length > 0;
  // Without a sidebar, the groups at the end of a long list need a shortcut.
  const distantGroups = headings.filter(
    ({ id, rowIndex }) => ['notes', 'uncited'].includes(id) && rowIndex > MAX_NEARBY_ROW_INDEX,
  );
  const summary = (hits.length > 0 || !citation) && (
    <>
      <ResultSummary store={store} isSearching={isSearching} />
      {hits.length === 0 && !isSearching && wideningActions.length > 0 && (
        <View style={styles.shortcuts}>
          {wideningActions.map(({ label, run }) => (
            <Chip key={label} label={label} onPress={run} />
          ))}
        </View>
      )}
    </>
  );
  // FlashList draws the first sticky heading over its list header, so the two are never combined.
  // At compact height, the list header scrolls with the rows and no heading is sticky.
  const header = (
    <>
      {!isWide && summary}
      {!isWide && distantGroups.length > 0 && (
        <View style={styles.shortcuts}>
          {distantGroups.map((heading) => (
            <Chip
              key={heading.id}
              label={`${heading.title} · ${heading.count}`}
              accessibilityHint={t('search.groupHint')}
              onPress={() => scrollToGroup(heading)}
            />
          ))}
        </View>
      )}
      {isCapped && (
        <Notice
          tone="warning"
          message={t('search.capped', { count: hits.length })}
          style={styles.notice}
        />
      )}
    </>
  );
  return (
    <View style={styles.columns}>
      {isWide && (
        <View style={styles.sidebar}>
          {summary}
          <FlashList
            data={headings}
            extraData={selectedId}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            renderItem={renderSidebarRow}
          />
        </View>
      )}
      <View style={styles.results}>
        {!isCompactHeight && header}
        <FlashList
          ref={listRef}
          testID="search-results"
          data={rows}
          getItemType={(row) => row.kind}
          drawDistance={isListLoaded ? DRAW_DISTANCE : 0}
          overrideProps={OVERRIDE_PROPS}
          onLoad={() => setIsListLoaded(true)}
          ListHeaderComponent={isCompactHeight ? header : null}
          stickyHeaderIndices={isCompactHeight ? undefined : headingIndexes}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          viewabilityConfig={VIEWABILITY_CONFIG}
          onViewableItemsChanged={({ viewableItems }) =>
            setVisibleRowIndex(viewableItems[0]?.index ?? 0)
          }
          renderItem={renderRow}
        />
        {hasTestimony && <ResultFooter store={store} isSearching={isSearching} />}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ borders, colors }) => ({
  columns: { flex: 1, flexDirection: 'row' },
  sidebar: { width: 320, borderRightWidth: 1, borderRightColor: colors.border },
  results: { flex: 1 },
  shortcuts: {
    ...borders.bottom,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  notice: { borderRadius: 0, paddingVertical: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
