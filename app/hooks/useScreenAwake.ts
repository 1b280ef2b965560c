import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from './appContext';
import { useToast } from './useToast';

// Requests overlap, as when the next screen gains focus before the previous one loses it.
let requestCount = 0;

/** Keeps the screen awake while the calling screen has focus and `isActive` is true. */
export function useScreenAwake(isActive = true): void {
  const services = useServices();
  const { showError } = useToast();
  useFocusEffect(
    useCallback(() => {
      if (!isActive) return;
      function changeRequestCount(change: number): void {
        requestCount += change;
        services.setScreenAwake(requestCount > 0).catch(showError);
      }
      changeRequestCount(1);
      return () => changeRequestCount(-1);
    }, [isActive, services, showError]),
  );
}
