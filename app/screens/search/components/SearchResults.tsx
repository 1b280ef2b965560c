import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useIsCompactHeight } from '@/components/ui/useIsCompactHeight';
import { useTextSizeClass } from '@/components/ui/useTextSizeClass';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import { formatDateAndVolume } from '@/features/transcripts/transcriptLabels';
import { t } from '@/i18n';
import { buildResultRows, type ResultRow, type TranscriptRow } from '@/screens/search/resultRows';
import type { ResultStore } from '@/screens/search/stores/resultStore';
import { HitRow } from './HitRow';
import { ResultFooter } from './ResultFooter';
import { ResultSummary } from './ResultSummary';
import { TranscriptSidebar } from './TranscriptSidebar';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 0 };

interface SearchResultsProps {
  store: ResultStore;
  /** True while these hits are incomplete, or a newer search is about to replace them. */
  isSearching: boolean;
}

export function SearchResults({ store, isSearching }: SearchResultsProps): ReactNode {
  const styles = useStyles();
  const { isWide } = useTextSizeClass();
  const isCompactHeight = useIsCompactHeight();
  const listRef = useRef<FlashListRef<ResultRow>>(null);
  const [visibleTranscriptId, setVisibleTranscriptId] = useState<string>();
  const hits = useStore(store, (state) => state.hits);
  const isCapped = useStore(store, (state) => state.isCapped);
  const { transcripts } = store.getState().input;
  const { rows, transcriptRows, headingIndexes } = useMemo(() => {
    const layout = buildResultRows(transcripts, hits);
    return { ...layout, headingIndexes: layout.transcriptRows.map((row) => row.rowIndex) };
  }, [transcripts, hits]);

  async function scrollToTranscript({ rowIndex, transcript }: TranscriptRow): Promise<void> {
    await listRef.current?.scrollToIndex({ index: rowIndex });
    setVisibleTranscriptId(transcript.id);
  }

  const summary = (
    <ResultSummary
      store={store}
      transcriptCount={transcriptRows.length}
      isSearching={isSearching}
    />
  );
  // FlashList draws the first sticky heading over its list header, so the two are never combined.
  // At compact height, the list header scrolls with the rows and no heading is sticky.
  const header = (
    <>
      {!isWide && summary}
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
          <TranscriptSidebar
            rows={transcriptRows}
            selectedId={visibleTranscriptId ?? transcriptRows[0]?.transcript.id}
            onSelect={scrollToTranscript}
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
          ListHeaderComponent={isCompactHeight ? header : null}
          stickyHeaderIndices={isCompactHeight ? undefined : headingIndexes}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          viewabilityConfig={VIEWABILITY_CONFIG}
          onViewableItemsChanged={({ viewableItems }) =>
            setVisibleTranscriptId(viewableItems[0]?.item.transcript.id)
          }
          renderItem={({ item: row }) =>
            row.kind === 'transcript' ? (
              <SectionHeader
                title={row.transcript.deponent}
                detail={formatDateAndVolume(row.transcript)}
                count={isWide ? undefined : row.hitCount}
              />
            ) : (
              <HitRow
                store={store}
                deponent={row.transcript.deponent}
                hit={row.hit}
                hitIndex={row.hitIndex}
              />
            )
          }
        />
        <ResultFooter store={store} isSearching={isSearching} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  columns: { flex: 1, flexDirection: 'row' },
  sidebar: { width: 320, borderRightWidth: 1, borderRightColor: colors.border },
  results: { flex: 1 },
  notice: { borderRadius: 0, paddingVertical: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
