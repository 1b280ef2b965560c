import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { saveReadingPosition } from '@/features/reader/saveReadingPosition';
import { useData } from '@/hooks/appContext';
import { useReaderStores } from '@/screens/reader/stores/readerStores';

/** Saves the reading position on opening, on each page change, in the background and on leaving. */
export function useReadingPosition(): void {
  const data = useData();
  const { transcriptId, viewport } = useReaderStores();

  useFocusEffect(
    useCallback(() => {
      function savePosition({ topRow, isLookingUp } = viewport.getState()): void {
        if (isLookingUp) return;
        // A full disk must not interrupt reading, and the next page change saves again.
        saveReadingPosition(data, transcriptId, topRow.position).catch(() => undefined);
      }

      savePosition();
      const unsubscribe = viewport.subscribe((state, previous) => {
        const hasPageChanged = state.topRow.position.page !== previous.topRow.position.page;
        // During a look-up nothing is saved, so the line before it is saved as it starts.
        if (state.isLookingUp) savePosition(previous);
        else if (hasPageChanged || previous.isLookingUp) savePosition(state);
      });
      const subscription = AppState.addEventListener('change', (status) => {
        if (status !== 'active') savePosition();
      });
      return () => {
        unsubscribe();
        subscription.remove();
        savePosition();
      };
    }, [data, transcriptId, viewport]),
  );
}
