import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useRef, type ReactElement, type ReactNode } from 'react';
import { Text, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { shallow } from 'zustand/shallow';
import { AppText, HEADER_FONT_SCALE } from '@/components/ui/AppText';
import { collapseWhitespace } from '@/data/core/names';
import { formatLinePosition } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import type { LineRow, ReaderRow } from '@/features/reader/readerRows';
import { t } from '@/i18n';
import type { RowWindow } from '@/screens/reader/stores/viewportStore';
import { useHandsFreeScroll, useRevealSpokenLine, useRevealTappedLine } from './automaticScrolling';
import { Gutter } from './Gutter';
import { MarginCard } from './MarginCard';
import { PageBand } from './PageBand';
import { useRowEnvironment } from './rowContext';
import { TranscriptLineRow } from './TranscriptLineRow';
import { useListScroller } from './useListScroller';
import { useRowWindow } from './useRowWindow';
import { CONTINUATION_LABEL_HEIGHT, useUncoveredArea } from './useUncoveredArea';

/** FlashList's default on a device. More would lengthen the frame in which scrolling reverses. */
const DRAW_DISTANCE = 250;
/** FlashList otherwise fills a new viewport two rows at a time, and measures all rows each time. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 50 };

function renderRow({ item: row }: ListRenderItemInfo<ReaderRow>): ReactElement {
  switch (row.kind) {
    case 'line':
      return <NumberedRow row={row} />;
    case 'band':
      return <PageBand row={row} />;
    case 'unnumberedText':
      return <UnnumberedTextRow text={row.text} />;
  }
}

/** The card subscribes separately, so that its changes do not render the line's text again. */
function NumberedRow({ row }: { row: LineRow }): ReactNode {
  const { metrics } = useRowEnvironment();
  return (
    <>
      <TranscriptLineRow row={row} />
      {metrics.marginWidth > 0 && <MarginCard position={row.position} />}
    </>
  );
}

function UnnumberedTextRow({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  const { metrics } = useRowEnvironment();
  const layoutStyle = {
    minHeight: metrics.rowHeight,
    paddingVertical: metrics.rowPadding,
    paddingLeft: metrics.numberWidth + metrics.barsWidth + metrics.textInset,
    paddingRight: metrics.textInset,
  };
  return (
    <Text allowFontScaling={false} style={[metrics.textStyle, styles.unnumberedText, layoutStyle]}>
      {metrics.keepsLayout ? text : collapseWhitespace(text)}
    </Text>
  );
}

function getRowKey(row: ReaderRow): string {
  return String(row.key);
}

interface RowWindowListProps {
  rowWindow: RowWindow;
  viewportHeight: number;
  /** The height of the list's bottom that floating controls cover. */
  coveredHeight: number;
}

/**
 * The list of one row window; a new window mounts a new list. It sets no getItemType: FlashList
 * estimates 200 points for a type that it has not measured, which would displace rows added above.
 */
function WindowList({ rowWindow, viewportHeight, coveredHeight }: RowWindowListProps): ReactNode {
  const styles = useStyles();
  const { metrics } = useRowEnvironment();
  const scroller = useListScroller();
  const { listRef } = scroller;
  const { isSettled, rendersOffscreen, handleLoad, handleLayout, handleUserScroll, handleScroll } =
    useRowWindow(scroller, rowWindow, metrics.rowHeight);
  const frameRef = useRef<View>(null);
  const truncation = useUncoveredArea(scroller, frameRef, isSettled);
  useHandsFreeScroll(scroller, isSettled);
  useRevealTappedLine(scroller, viewportHeight - coveredHeight);
  useRevealSpokenLine(scroller, viewportHeight);

  function handleScrollEvent({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    handleScroll(nativeEvent.contentOffset.y);
  }

  // The footer is as high as the viewport, so that the last line can reach the top like any other.
  const footer = (
    <View style={[styles.footer, { minHeight: viewportHeight - metrics.rowHeight }]}>
      <AppText variant="secondary" color="textSecondary">
        {t('reader.end')}
      </AppText>
    </View>
  );

  return (
    <>
      <View
        ref={frameRef}
        collapsable={false}
        style={truncation ? { height: truncation.listHeight, flexShrink: 1 } : styles.frame}
      >
        <FlashList
          ref={listRef}
          testID="transcript-list"
          aria-busy={!isSettled}
          data={rowWindow.rows}
          renderItem={renderRow}
          keyExtractor={getRowKey}
          drawDistance={rendersOffscreen ? DRAW_DISTANCE : 0}
          overrideProps={OVERRIDE_PROPS}
          ListFooterComponent={rowWindow.hasRowsAfter ? null : footer}
          contentContainerStyle={{
            paddingLeft: metrics.pageMargin,
            paddingRight: metrics.pageMargin + metrics.marginWidth,
          }}
          showsVerticalScrollIndicator={false}
          scrollsToTop={false}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          onLoad={handleLoad}
          onLayout={handleLayout}
          onTouchMove={handleUserScroll}
          onScrollBeginDrag={handleUserScroll}
          onScroll={handleScrollEvent}
          onScrollEndDrag={handleScrollEvent}
          onMomentumScrollEnd={handleScrollEvent}
        />
        <Gutter scroller={scroller} />
      </View>
      {truncation && (
        <View style={styles.continuation}>
          <AppText
            variant="caption"
            isSemibold
            color="textSecondary"
            maxFontSizeMultiplier={HEADER_FONT_SCALE}
          >
            {t('reader.popover.continues', {
              position: formatLinePosition(truncation.endPosition),
            })}
          </AppText>
        </View>
      )}
    </>
  );
}

// React 19.2 never updates a useEffectEvent in a component that memo wraps without a comparator.
export const RowWindowList = memo(WindowList, shallow);

const useStyles = createStyles(({ colors }) => ({
  unnumberedText: { color: colors.textSecondary },
  frame: { flex: 1 },
  continuation: {
    flex: 1,
    minHeight: CONTINUATION_LABEL_HEIGHT,
    alignItems: 'center',
    paddingTop: 6,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  footer: {
    alignItems: 'center',
    padding: SPACING.xl,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
