import { useLayoutEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useExhibitLinks } from '@/components/exhibits/useExhibitLinks';
import { getReaderMetrics, type ReaderMetrics } from '@/components/testimony/lineMetrics';
import { useFontScale } from '@/components/ui/useFontScale';
import { createStyles } from '@/design/theme';
import { useSizeClass } from '@/design/useSizeClass';
import { useSettings } from '@/hooks/appContext';
import { useContent, useReaderStores, useViewport } from '@/screens/reader/stores/readerStores';
import { PinnedPageBand } from './PageBand';
import { ExhibitLinkContext, RowContext } from './rowContext';
import { RowWindowList } from './RowWindowList';
import { useLineActions } from './useLineActions';

/** Any change of metrics alters the heights of rows, so it starts a new window at the top row. */
function useReaderMetrics(width: number): ReaderMetrics {
  const { viewport } = useReaderStores();
  const { isCompact } = useSizeClass();
  const fontScale = useFontScale();
  const baseFontSize = useSettings((settings) => settings.readerFontSize);
  const showsTimestamps = useSettings((settings) => settings.showsTimestamps);
  const fontSize = Math.round(baseFontSize * fontScale);
  const metrics = useMemo(
    () => getReaderMetrics({ width, isCompact, fontSize, fontScale, showsTimestamps }),
    [width, isCompact, fontSize, fontScale, showsTimestamps],
  );

  const appliedMetricsRef = useRef(metrics);
  useLayoutEffect(() => {
    if (appliedMetricsRef.current === metrics) return;
    appliedMetricsRef.current = metrics;
    viewport.getState().restartWindow();
  }, [metrics, viewport]);
  return metrics;
}

interface TranscriptListProps {
  width: number;
  /** The height of the list's bottom that floating controls cover. */
  coveredHeight: number;
}

/** The transcript's pages below the pinned page band, centered in `width` points. */
export function TranscriptList({ width, coveredHeight }: TranscriptListProps): ReactNode {
  const styles = useStyles();
  const rowWindow = useViewport((state) => state.rowWindow);
  const { isLinked, chooseExhibit } = useExhibitLinks(useContent((content) => content.transcript));
  const metrics = useReaderMetrics(width);
  const actions = useLineActions(chooseExhibit);
  const environment = useMemo(() => ({ metrics, actions }), [metrics, actions]);
  const [viewportHeight, setViewportHeight] = useState(useWindowDimensions().height);
  const [marginLeft, marginRight] = [metrics.pageMargin, metrics.pageMargin + metrics.marginWidth];

  return (
    <View style={styles.container} onTouchStart={actions.handleTouchStart}>
      <View style={[styles.page, { left: marginLeft - 1, right: marginRight - 1 }]} />
      <View style={{ marginLeft, marginRight }}>
        <PinnedPageBand />
      </View>
      <View
        style={styles.list}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      >
        <RowContext value={environment}>
          <ExhibitLinkContext value={isLinked}>
            <RowWindowList
              key={rowWindow.id}
              rowWindow={rowWindow}
              viewportHeight={viewportHeight}
              coveredHeight={coveredHeight}
            />
          </ExhibitLinkContext>
        </RowContext>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  list: { flex: 1 },
  page: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
