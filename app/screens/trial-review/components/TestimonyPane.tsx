import { FlashList } from '@shopify/flash-list';
import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useExcerptMetrics } from '@/components/testimony/lineMetrics';
import { SelectableLine } from '@/components/testimony/TestimonyLine';
import {
  ErratumLine,
  getErratumLineSpans,
  LegendBadge,
  useTestimonyStatus,
} from '@/components/testimony/TestimonyNotices';
import { QueryView } from '@/components/ui/QueryView';
import { useIsCompactHeight } from '@/components/ui/useTextSizeClass';
import type { PageLegend } from '@/data/core/transcriptText';
import {
  compareLinePositions,
  containsPosition,
  createLineRange,
  findPositionIndex,
  formatLinePosition,
  type LinePosition,
  type LineRange,
} from '@/data/ranges/lineRange';
import { createPageNumbering } from '@/data/ranges/pageNumbering';
import {
  getPages,
  listPositionedLines,
  type StoredPage,
} from '@/data/repositories/transcriptTextRepository';
import { extendSelection } from '@/features/reader/pageNavigation';
import { formatErratum } from '@/features/testimony/errata';
import type { LinkedDesignation } from '@/features/trial-designations/loadTrialSet';
import { useQuery } from '@/hooks/useQuery';

/** Pages on each side of the range. A counter that lies further away is typed. */
const CONTEXT_PAGE_COUNT = 3;
/** Lines above the range at the initial scroll position, enough to show what precedes it. */
const LEADING_LINE_COUNT = 2;

interface TestimonyPaneProps {
  transcriptId: string;
  range: LineRange;
  /** The designation under review, then those linked to it. */
  marks: readonly LinkedDesignation[];
  selectedRange: LineRange | null;
  onSelect: (range: LineRange | null) => void;
}

/** A designation with the pages around it, where counter-designations usually lie. */
export function TestimonyPane({
  transcriptId,
  range,
  marks,
  selectedRange,
  onSelect,
}: TestimonyPaneProps): ReactNode {
  const { width } = useWindowDimensions();
  const leadingLineCount = useIsCompactHeight() ? 1 : LEADING_LINE_COUNT;
  // Extend changes `range` by a few lines, and loading the pages again would reset the scroll position.
  const [initialRange] = useState(range);
  const lastPage = initialRange.end.page + CONTEXT_PAGE_COUNT;
  const pagesQuery = useQuery(
    getPages,
    transcriptId,
    initialRange.start.page - CONTEXT_PAGE_COUNT,
    lastPage,
  );
  const status = useTestimonyStatus(transcriptId);
  const metrics = useExcerptMetrics({ lastPage, isSelectable: true, fontSize: 16 });

  function renderPages(pages: readonly StoredPage[]): ReactNode {
    const lines = listPositionedLines(pages);
    const numbering = pages.map(createPageNumbering);
    const startIndex = findPositionIndex(lines, initialRange.start);
    return (
      <FlashList
        // Lines wrap differently at another width, so the list starts again at the designation.
        key={width}
        data={lines}
        extraData={status}
        initialScrollIndex={Math.max(0, startIndex - leadingLineCount)}
        keyExtractor={formatLinePosition}
        renderItem={({ item: line, index }) => {
          const sets = marks
            .filter((mark) => containsPosition(mark.range, line))
            .map(({ set }) => set);
          const getLegend = (position?: LinePosition): PageLegend | null | undefined =>
            position && status?.getLegend(createLineRange(position));
          const legend = getLegend(line);
          // The legend is repeated on each page, and where the list opens.
          const showsLegend =
            index === startIndex ||
            lines[index - 1]?.page !== line.page ||
            getLegend(lines[index - 1])?.level !== legend?.level;
          const errata = status?.findErrata(createLineRange(line)) ?? [];
          const endingErrata = errata.filter(
            (item) => compareLinePositions(item.range.end, line) === 0,
          );
          return (
            <SelectableLine
              line={line}
              metrics={metrics}
              spans={getErratumLineSpans(errata, lines, line)}
              tags={
                <>
                  {legend && showsLegend && <LegendBadge legend={legend} />}
                  {endingErrata.map((erratum) => (
                    <View key={erratum.id} style={styles.erratum}>
                      <ErratumLine erratum={erratum} isExpanded />
                    </View>
                  ))}
                </>
              }
              markNames={compact([
                ...sets.map(({ name }) => name),
                legend?.text,
                ...endingErrata.map(formatErratum),
              ])}
              bars={sets.map(({ color }, lane) => ({ color, lane }))}
              laneCount={sets.length}
              tintColor={sets[0]?.color}
              isContext={sets.length === 0}
              isSelected={selectedRange !== null && containsPosition(selectedRange, line)}
              onPress={() => onSelect(extendSelection(numbering, selectedRange, line))}
            />
          );
        }}
      />
    );
  }

  return <QueryView query={pagesQuery}>{renderPages}</QueryView>;
}

const styles = StyleSheet.create({ erratum: { width: '100%' } });
