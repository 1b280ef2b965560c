import { useEffect, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useDoubleTapGuard } from '@/components/ui/useDoubleTapGuard';
import { createStyles } from '@/design/theme';
import { OVERLAY_SHADOW, RADIUS } from '@/design/tokens';
import { useHardwareBack } from '@/hooks/useHardwareBack';

const ENTRY_DURATION_MS = 180;
const ENTRY_DISTANCE = 16;

interface OverlayFrameProps {
  label: string;
  /** Called by Android's back button and by VoiceOver's escape gesture. */
  onDismiss: () => void;
  /** Whether a tap outside the card calls `onDismiss` too. */
  dismissesOnOutsideTap: boolean;
  containerStyle: StyleProp<ViewStyle>;
  cardStyle: StyleProp<ViewStyle>;
  /** The height of the spacer before the card. The spacer shrinks before the card does. */
  offset?: number;
  /** Below 1, the screen behind the card stays readable. */
  scrimOpacity?: number;
  children: ReactNode;
}

/** The scrim, card, entry animation and back handling that Dialog and Sheet share. */
export function OverlayFrame({
  label,
  onDismiss,
  dismissesOnOutsideTap,
  containerStyle,
  cardStyle,
  offset,
  scrimOpacity = 1,
  children,
}: OverlayFrameProps): ReactNode {
  const styles = useStyles();
  // The scrim extends behind the keyboard, which is translucent on iOS.
  const { height: minHeight } = useWindowDimensions();
  const entryProgress = useSharedValue(0);
  const handleOutsideTap = useDoubleTapGuard(dismissesOnOutsideTap ? () => onDismiss() : null);
  useHardwareBack(() => {
    onDismiss();
    return true;
  });

  useEffect(() => {
    entryProgress.set(withTiming(1, { duration: ENTRY_DURATION_MS }));
  }, [entryProgress]);

  const scrimAnimation = useAnimatedStyle(() => ({ opacity: entryProgress.get() * scrimOpacity }));
  const cardAnimation = useAnimatedStyle(() => ({
    opacity: entryProgress.get(),
    transform: [{ translateY: (1 - entryProgress.get()) * ENTRY_DISTANCE }],
  }));

  return (
    <>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.scrim, { minHeight }, scrimAnimation]}
      />
      <View style={[styles.fill, containerStyle]}>
        <Pressable
          aria-hidden
          focusable={false}
          testID="overlay-scrim"
          onPress={handleOutsideTap}
          style={StyleSheet.absoluteFill}
        />
        {offset !== undefined && <View style={[styles.offset, { height: offset }]} />}
        <Animated.View
          role="dialog"
          aria-label={label}
          onAccessibilityEscape={() => onDismiss()}
          style={[styles.card, cardStyle, cardAnimation]}
        >
          {children}
        </Animated.View>
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  // A flexShrink far above the card's makes the spacer give up its height first.
  offset: { flexShrink: 1000, pointerEvents: 'none' },
  card: {
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.overlay,
    backgroundColor: colors.overlay,
    boxShadow: OVERLAY_SHADOW,
  },
}));
