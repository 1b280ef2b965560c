import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** Between two releases: the platforms' 300 ms double-tap timeout, plus 100 ms for the second touch. */
export const DOUBLE_TAP_INTERVAL_MS = 400;
/** Less than half a touch target, so that quick taps on two adjacent controls both count. */
export const DOUBLE_TAP_DISTANCE = 20;

type PressHandler = (event: GestureResponderEvent) => void;

interface Tap {
  controlKey: string;
  timeStamp: number;
  x: number;
  y: number;
}

// Module state, because the two taps reach different controls.
let previousTap: Tap | null = null;

function isStraySecondTap(tap: Tap): boolean {
  return (
    previousTap !== null &&
    previousTap.controlKey !== tap.controlKey &&
    tap.timeStamp - previousTap.timeStamp < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y) < DOUBLE_TAP_DISTANCE
  );
}

/** Whether `event`, a touch outside any guarded control, is the second tap of a double tap on one. */
export function isStraySecondTouch(event: GestureResponderEvent | undefined): boolean {
  const touch = event?.nativeEvent?.touches?.[0];
  if (!touch) return false;
  return isStraySecondTap({
    controlKey: '',
    timeStamp: event.timeStamp,
    x: touch.pageX,
    y: touch.pageY,
  });
}

/**
 * Wraps `onPress` so that it ignores the second tap of a double tap that began on another control:
 * the first tap put this control under the finger. A new `label` counts as another control, because
 * React and FlashList reuse a mounted button for a different action.
 */
export function useDoubleTapGuard(
  onPress: PressHandler | null | undefined,
  label = '',
): PressHandler | undefined {
  const instanceId = useId();
  if (!onPress) return undefined;
  return (event) => {
    // An activation by a screen reader or a keyboard has no coordinates.
    if (event?.nativeEvent?.pageX) {
      const { pageX: x, pageY: y } = event.nativeEvent;
      // timeStamp is the native touch time, so a busy JavaScript thread does not affect it.
      const tap = { controlKey: instanceId + label, timeStamp: event.timeStamp, x, y };
      if (isStraySecondTap(tap)) return;
      previousTap = tap;
    }
    onPress(event);
  };
}
