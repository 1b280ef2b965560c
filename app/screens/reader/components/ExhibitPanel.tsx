import { useEffect, useMemo, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { ExhibitPane } from '@/components/exhibits/ExhibitPane';
import type { LineRange } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { useExhibitPane } from '@/screens/reader/hooks/useExhibitPane';
import { useContent, useReaderStores } from '@/screens/reader/stores/readerStores';
import { getCurrentPosition } from '@/screens/reader/stores/viewportStore';

const SLIDE_DURATION_MS = 200;
const SLIDE_DISTANCE = 48;

interface ExhibitPanelProps {
  exhibitId: string | null;
  isStacked: boolean;
}

/** Connects the open exhibit pane to the transcript. */
export function ExhibitPanel({ exhibitId, isStacked }: ExhibitPanelProps): ReactNode {
  const styles = useStyles();
  const { viewport, panels } = useReaderStores();
  const transcript = useContent((content) => content.transcript);
  const { closePane, jumpToMention } = useExhibitPane();

  const callbacks = useMemo(
    () => ({
      getPosition: () =>
        panels.getState().exhibitPane?.mentionPosition ?? getCurrentPosition(viewport.getState()),
      onSelectExhibit: (id: string | null) => panels.setState({ exhibitPane: { exhibitId: id } }),
      onJump: (range: LineRange) => jumpToMention(range),
    }),
    [jumpToMention, panels, viewport],
  );

  // The pane slides by transform, because Android reloads a PDF whose layout changes.
  const remainingDistance = useSharedValue(SLIDE_DISTANCE);
  useEffect(() => {
    remainingDistance.set(withTiming(0, { duration: SLIDE_DURATION_MS }));
  }, [remainingDistance]);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: isStacked ? 0 : remainingDistance.get() },
      { translateY: isStacked ? remainingDistance.get() : 0 },
    ],
  }));

  return (
    <Animated.View
      style={[styles.pane, isStacked ? styles.lowerPane : styles.sidePane, slideStyle]}
    >
      <ExhibitPane
        transcript={transcript}
        exhibitId={exhibitId}
        onClose={closePane}
        {...callbacks}
      />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pane: { flex: 1, borderColor: colors.border, backgroundColor: colors.background },
  sidePane: { borderLeftWidth: 1 },
  lowerPane: { borderTopWidth: 1 },
}));
