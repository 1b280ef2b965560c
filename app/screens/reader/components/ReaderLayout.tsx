import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, useDeferredValue, type ReactNode } from 'react';
import { AppState, BackHandler, View } from 'react-native';
import { createStyles } from '@/design/theme';
import { saveReadingPosition } from '@/features/reader/pageNavigation';
import { useData } from '@/hooks/appContext';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useExhibitPane } from '@/screens/reader/hooks/useExhibitPane';
import { SIDEBAR_WIDTH, usePaneLayout } from '@/screens/reader/hooks/usePaneLayout';
import { Sidebar } from '@/screens/reader/sidebar/Sidebar';
import { closeSearch, pauseHandsFree } from '@/screens/reader/stores/panelStore';
import { usePanels, useReaderStores } from '@/screens/reader/stores/readerStores';
import { VideoPanel } from '@/screens/reader/video/VideoPanel';
import { ExhibitPanel } from './ExhibitPanel';
import { ReaderHeader } from './ReaderHeader';
import { SearchBar } from './SearchBar';
import { TranscriptPane } from './TranscriptPane';

/** Saves the reading position on opening, on each page change, in the background and on leaving. */
function useReadingPosition(): void {
  const data = useData();
  const { transcriptId, viewport } = useReaderStores();

  useFocusEffect(
    useCallback(() => {
      function savePosition({ topRow, isTemporaryJump } = viewport.getState()): void {
        if (isTemporaryJump) return;
        // A full disk must not interrupt reading, and the next page change saves again.
        saveReadingPosition(data, transcriptId, topRow.position).catch(() => undefined);
      }

      savePosition();
      const unsubscribe = viewport.subscribe((state, previous) => {
        const hasPageChanged = state.topRow.position.page !== previous.topRow.position.page;
        // Nothing is saved during a temporary jump, so its start saves the previous position.
        if (state.isTemporaryJump) savePosition(previous);
        else if (hasPageChanged || previous.isTemporaryJump) savePosition(state);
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
  const search = usePanels((state) => state.search);
  const exhibitPane = usePanels((state) => state.exhibitPane);
  // False in the first render, so that the transcript shows before the sidebar's list.
  const hasSidebarContent = useDeferredValue(showsSidebar, false);
  useReadingPosition();
  useHandsFreeScreenAwake();
  useBackButton();

  return (
    <>
      <ReaderHeader />
      {search && <SearchBar initialRequest={search} />}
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
