import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { pauseHandsFree } from '@/screens/reader/stores/panelStore';
import { useReaderStores } from '@/screens/reader/stores/readerStores';
import { GutterSelector } from './GutterSelector';
import { useRowEnvironment } from './rowContext';
import type { ListScroller } from './useListScroller';

const DRAG_THRESHOLD = 6;
const MAX_TAP_DURATION_MS = 10_000;

/**
 * The touch area over the line numbers. It lies above the list rather than in its rows, so that a
 * drag never competes with scrolling and survives the recycling of the row where it began.
 */
export function Gutter({ scroller }: { scroller: ListScroller }): ReactNode {
  const { selection, viewport, panels } = useReaderStores();
  const { metrics, actions } = useRowEnvironment();
  const selector = useMemo(
    () => new GutterSelector(scroller, selection.getState().selectRange),
    [scroller, selection],
  );

  useEffect(() => viewport.subscribe(() => selector.updateSelection()), [selector, viewport]);

  const gesture = useMemo(() => {
    const drag = Gesture.Pan()
      .withTestId('gutter-drag')
      .runOnJS(true)
      .minDistance(DRAG_THRESHOLD)
      .onBegin(({ y }) => selector.beginDrag(y))
      .onStart(({ y }) => {
        pauseHandsFree(panels);
        viewport.getState().clearFocus();
        selector.moveDrag(y);
      })
      .onUpdate(({ y }) => selector.moveDrag(y))
      .onFinalize(() => selector.endDrag());
    const tap = Gesture.Tap()
      .withTestId('gutter-tap')
      .runOnJS(true)
      .maxDuration(MAX_TAP_DURATION_MS)
      .onStart(({ y }) => {
        const row = selector.findRow(y);
        if (row?.kind === 'line') actions.selectLine(row.position);
      });
    return Gesture.Race(drag, tap);
  }, [actions, panels, selector, viewport]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={[
          styles.gutter,
          { left: metrics.pageMargin, width: metrics.numberWidth + metrics.barsWidth },
        ]}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ gutter: { position: 'absolute', top: 0, bottom: 0 } });
