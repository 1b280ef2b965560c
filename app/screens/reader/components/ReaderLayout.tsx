import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, useDeferredValue, type ReactNode } from 'react';
import { AppState, BackHandler, View } from 'react-native';
import { createStyles } from '@/design/theme';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useExhibitPane } from '@/screens/reader/hooks/useExhibitPane';
import { SIDEBAR_WIDTH, usePaneLayout } from '@/screens/reader/hooks/usePaneLayout';
import { useReadingPosition } from '@/screens/reader/hooks/useReadingPosition';
import { Sidebar } from '@/screens/reader/sidebar/Sidebar';
import { closeSearch, pauseHandsFree } from '@/screens/reader/stores/panelStore';
import { usePanels, useReaderStores } from '@/screens/reader/stores/readerStores';
import { VideoPanel } from '@/screens/reader/video/VideoPanel';
import { ExhibitPanel } from './ExhibitPanel';
import { ReaderHeader } from './ReaderHeader';
import { SearchPanel } from './SearchPanel';
import { TranscriptPane } from './TranscriptPane';

/** Makes Android's back button close the selection, the panes and the search before the Reader. */
function useBackButton(): void {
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

/** Keeps the screen awake while hands-free reading runs, and pauses it once the Reader is hidden. */
function useHandsFreeScreenAwake(): void {
  const { panels } = useReaderStores();
  const isRunning = usePanels((state) => state.handsFreeMode === 'running');
  useScreenAwake(isRunning);

  useFocusEffect(
    useCallback(() => {
      if (!isRunning) return;
      const subscription = AppState.addEventListener('change', (status) => {
        if (status !== 'active') pauseHandsFree(panels);
      });
      return () => {
        subscription.remove();
        pauseHandsFree(panels);
      };
    }, [isRunning, panels]),
  );
}

/**
 * Each pane keeps its position in the tree at every width, so rotation remounts none of them. It is
 * memoized, because its parent renders again after each write.
 */
export const ReaderLayout = memo(function ReaderLayout(): ReactNode {
  const styles = useStyles();
  const { showsSidebar, isStacked, isVideoAbove, transcriptWidth } = usePaneLayout();
  const exhibitPane = usePanels((state) => state.exhibitPane);
  // False in the first render, so that the transcript shows before the sidebar's list.
  const hasSidebarContent = useDeferredValue(showsSidebar, false);
  useReadingPosition();
  useHandsFreeScreenAwake();
  useBackButton();

  return (
    <>
      <ReaderHeader />
      <SearchPanel />
      <View
        style={[
          styles.panes,
          isStacked && styles.stackedPanes,
          isVideoAbove && styles.reversedPanes,
        ]}
      >
        {showsSidebar && <View style={styles.sidebar}>{hasSidebarContent && <Sidebar />}</View>}
        <View
          style={[
            isStacked ? styles.stackedTranscript : { width: transcriptWidth },
            isVideoAbove && styles.lowerTranscript,
          ]}
        >
          <TranscriptPane width={transcriptWidth} hasPositionBar={!isStacked} />
        </View>
        {exhibitPane && <ExhibitPanel exhibitId={exhibitPane.exhibitId} isStacked={isStacked} />}
        <VideoPanel />
      </View>
    </>
  );
});

const useStyles = createStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  stackedPanes: { flexDirection: 'column' },
  reversedPanes: { flexDirection: 'column-reverse' },
  lowerTranscript: { flex: 1 },
  sidebar: {
    width: SIDEBAR_WIDTH,
    paddingTop: 10,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  stackedTranscript: { height: '38%' },
}));
