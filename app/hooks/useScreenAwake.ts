import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from './appContext';
import { useToast } from './useToast';

// The next screen can gain focus before the previous one loses it, so the requests are counted.
let requestCount = 0;

/** Keeps the screen awake while the calling screen has focus. */
export function useScreenAwake(): void {
  const services = useServices();
  const { showError } = useToast();
  useFocusEffect(
    useCallback(() => {
      function changeRequestCount(change: number): void {
        requestCount += change;
        services.setScreenAwake(requestCount > 0).catch(showError);
      }
      changeRequestCount(1);
      return () => changeRequestCount(-1);
    }, [services, showError]),
  );
}
