import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';
import { closeSearch } from '@/screens/reader/stores/panelStore';
import { useReaderStores } from '@/screens/reader/stores/readerStores';
import { useExhibitPane } from './useExhibitPane';

/** Makes Android's back button close the selection, the panes and the search before the Reader. */
export function useBackButton(): void {
  const { selection, panels } = useReaderStores();
  const { closePane } = useExhibitPane();

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        const { exhibitPane, videoPane, search } = panels.getState();
        if (selection.getState().range) selection.getState().clearSelection();
        else if (exhibitPane) closePane();
        else if (search) closeSearch(panels);
        else if (videoPane) panels.setState({ videoPane: null });
        else return false;
        return true;
      });
      return () => subscription.remove();
    }, [closePane, panels, selection]),
  );
}
