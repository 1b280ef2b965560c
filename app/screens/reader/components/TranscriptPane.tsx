import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '@/components/ui/useFontScale';
import { SPACING } from '@/design/tokens';
import { useSizeClass } from '@/design/useSizeClass';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useToastClearance } from '@/hooks/useToast';
import { usePanels, useSelection } from '@/screens/reader/stores/readerStores';
import { TranscriptList } from '@/screens/reader/transcript-list/TranscriptList';
import { HandsFreeBar } from './HandsFreeBar';
import { PositionBar } from './PositionBar';
import { FollowButton, ReturnButton } from './ReturnButtons';
import { FLOATING_BAR_WIDTH, SelectionBar } from './SelectionBar';

interface TranscriptPaneProps {
  width: number;
  hasPositionBar: boolean;
}

/** The transcript with the bars over and below it. */
export function TranscriptPane({ width, hasPositionBar }: TranscriptPaneProps): ReactNode {
  const fontScale = useFontScale();
  const { isShort } = useSizeClass();
  const hasRange = useSelection((state) => state.range !== null);
  // The tapped line shows as selected at once, and the selection bar follows in a later frame.
  const hasSelection = useDeferredValue(hasRange) && hasRange;
  const isSearchOpen = usePanels((state) => state.search !== null);
  const hasSpokenLine = usePanels((state) => state.spokenLine !== null);
  const isTypingQuery = useIsKeyboardVisible() && isSearchOpen;
  const isBarFloating = width >= FLOATING_BAR_WIDTH * Math.max(1, fontScale);
  const isBarDocked = hasSelection && !isBarFloating;
  const showsPositionBar =
    hasPositionBar && !isTypingQuery && !isBarDocked && !(hasSelection && isShort);
  const [floatingHeight, setFloatingHeight] = useState(0);
  const [bottomBarsHeight, setBottomBarsHeight] = useState(0);
  const coveredHeight = floatingHeight > 0 ? floatingHeight + SPACING.lg : 0;
  useToastClearance(useIsFocused() && hasPositionBar ? coveredHeight + bottomBarsHeight : 0);

  return (
    <>
      <View style={styles.text}>
        <TranscriptList width={width} coveredHeight={coveredHeight} />
        <View
          style={styles.floatingControls}
          onLayout={({ nativeEvent }) => setFloatingHeight(nativeEvent.layout.height)}
        >
          {!hasSelection && !isTypingQuery && hasPositionBar && !hasSpokenLine && <ReturnButton />}
          {!hasSelection && !isTypingQuery && <FollowButton />}
          {hasSelection && isBarFloating && <SelectionBar width={width} isFloating />}
        </View>
      </View>
      <View onLayout={({ nativeEvent }) => setBottomBarsHeight(nativeEvent.layout.height)}>
        {isBarDocked && <SelectionBar width={width} isFloating={false} />}
        {/* It stays mounted, since each selection on a phone hides it. */}
        <View style={!showsPositionBar && styles.hidden}>
          <HandsFreeBar />
          <PositionBar />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  hidden: { display: 'none' },
  floatingControls: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    bottom: SPACING.lg,
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
