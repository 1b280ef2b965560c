import { useCallback } from 'react';
import { useToast } from '@/hooks/useToast';
import { useReaderStores } from '@/screens/reader/stores/readerStores';

/** Closing also undoes the steps through an exhibit's mentions, so the reader is where it was. */
export function useCloseExhibitPane(): () => void {
  const { panels, viewport } = useReaderStores();
  const { showError } = useToast();
  return useCallback(() => {
    const { returnPoint, jumpToPosition } = viewport.getState();
    panels.setState({ exhibitPane: null });
    if (returnPoint?.series === 'exhibit') jumpToPosition(returnPoint.position).catch(showError);
  }, [panels, showError, viewport]);
}
