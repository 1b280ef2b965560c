import { clamp } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/design/theme';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/design/tokens';
import { t } from '@/i18n';

const THUMB_SIZE = 18;
const TRACK_HEIGHT = 4;
const TRACK_INSET = 10;
const BUBBLE_WIDTH = 200;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface PageSliderProps {
  pageIndex: number;
  pageCount: number;
  valueText: string;
  isPreviewing: boolean;
  /** Called while a finger rests on the slider, and with null if the touch is cancelled. */
  onPreview: (pageIndex: number | null) => void;
  onChange: (pageIndex: number) => void;
  /** Marks, positioned in percent of the track. */
  children: ReactNode;
}

/** A custom slider: the system's tracks have varying insets, so marks would not align with them. */
export function PageSlider({
  pageIndex,
  pageCount,
  valueText,
  isPreviewing,
  onPreview,
  onChange,
  children,
}: PageSliderProps): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const lastIndex = pageCount - 1;
  const thumbStyle = { left: `${(100 * pageIndex) / Math.max(1, lastIndex)}%` } as const;

  function getPageIndexAt(x: number): number {
    return Math.round(
      lastIndex * clamp((x - TRACK_INSET) / Math.max(1, width - 2 * TRACK_INSET), 0, 1),
    );
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .onUpdate(({ x }) => onPreview(getPageIndexAt(x)))
    .onEnd(({ x }, isCompleted) => (isCompleted ? onChange(getPageIndexAt(x)) : onPreview(null)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => onChange(getPageIndexAt(x)));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        // The role "slider" does not make a view adjustable on iOS.
        accessibilityRole="adjustable"
        aria-label={t('reader.position.slider')}
        aria-valuetext={valueText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onChange(
            clamp(pageIndex + (nativeEvent.actionName === 'increment' ? 1 : -1), 0, lastIndex),
          )
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.slider}
      >
        <View style={styles.track}>
          {children}
          <View style={[styles.thumb, thumbStyle]} />
          {isPreviewing && (
            <View style={[styles.bubbleFrame, thumbStyle]}>
              <View style={styles.bubble}>
                <AppText isSemibold color="inverseText">
                  {valueText}
                </AppText>
              </View>
            </View>
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  slider: {
    flex: 1,
    height: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: TRACK_INSET,
  },
  track: {
    height: TRACK_HEIGHT,
    borderRadius: TRACK_HEIGHT / 2,
    backgroundColor: colors.border,
    pointerEvents: 'none',
  },
  thumb: {
    position: 'absolute',
    top: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.primary,
  },
  bubbleFrame: {
    position: 'absolute',
    bottom: TOUCH_TARGET,
    width: BUBBLE_WIDTH,
    marginLeft: -BUBBLE_WIDTH / 2,
    alignItems: 'center',
  },
  bubble: {
    paddingVertical: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.inverseBackground,
  },
}));
