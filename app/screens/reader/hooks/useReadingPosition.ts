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
      function savePosition(): void {
        const { position } = viewport.getState().topRow;
        // A full disk must not interrupt reading, and the next page change saves again.
        saveReadingPosition(data, transcriptId, position).catch(() => undefined);
      }

      savePosition();
      const unsubscribe = viewport.subscribe(({ topRow }, previous) => {
        if (topRow.position.page !== previous.topRow.position.page) savePosition();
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
