import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSizeClass } from '@/design/useSizeClass';
import { usePanels } from '@/screens/reader/stores/readerStores';

export const SIDEBAR_WIDTH = 320;
/** The share of the width for the exhibit pane or the video pane. */
const SIDE_PANE_FRACTION = 0.44;

export interface PaneLayout {
  /** Without room beside the transcript, the sidebar opens as a sheet. */
  hasRoomForSidebar: boolean;
  showsSidebar: boolean;
  /** At compact width the exhibit pane lies below the transcript. */
  isStacked: boolean;
  showsVideo: boolean;
  /** At compact width the video pane lies above the transcript. */
  isVideoAbove: boolean;
  transcriptWidth: number;
}

/** Computed rather than measured, so that the text is laid out once for each change. */
export function usePaneLayout(): PaneLayout {
  const { isCompact, isWide } = useSizeClass();
  const insets = useSafeAreaInsets();
  const width = useWindowDimensions().width - insets.left - insets.right;
  const isSidebarOpen = usePanels((state) => state.isSidebarOpen);
  const showsExhibits = usePanels((state) => state.exhibitPane !== null);
  const showsVideo = usePanels((state) => state.videoPane !== null) && !showsExhibits;

  const hasSidePane = (showsExhibits || showsVideo) && !isCompact;
  const hasRoomForSidebar = isWide && !hasSidePane;
  const showsSidebar = hasRoomForSidebar && isSidebarOpen;
  const sidePaneWidth = hasSidePane ? Math.round(width * SIDE_PANE_FRACTION) : 0;
  return {
    hasRoomForSidebar,
    showsSidebar,
    isStacked: showsExhibits && isCompact,
    showsVideo,
    isVideoAbove: showsVideo && isCompact,
    transcriptWidth: width - sidePaneWidth - (showsSidebar ? SIDEBAR_WIDTH : 0),
  };
}
