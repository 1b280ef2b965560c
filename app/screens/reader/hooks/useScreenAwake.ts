import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/hooks/appContext';
import { useToast } from '@/hooks/useToast';
import { pauseHandsFree } from '@/screens/reader/stores/panelStore';
import { usePanels, useReaderStores } from '@/screens/reader/stores/readerStores';

/** Keeps the screen awake while hands-free reading runs, and pauses it once the Reader is hidden. */
export function useScreenAwake(): void {
  const services = useServices();
  const { showError } = useToast();
  const { panels } = useReaderStores();
  const isRunning = usePanels((state) => state.handsFreeMode === 'running');

  useFocusEffect(
    useCallback(() => {
      if (!isRunning) return;
      services.setScreenAwake(true).catch(showError);
      const subscription = AppState.addEventListener('change', (status) => {
        if (status !== 'active') pauseHandsFree(panels);
      });
      return () => {
        subscription.remove();
        pauseHandsFree(panels);
        services.setScreenAwake(false).catch(showError);
      };
    }, [isRunning, panels, services, showError]),
  );
}
