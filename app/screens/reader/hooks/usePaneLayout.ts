import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSizeClass } from '@/design/useSizeClass';
import { usePanels } from '@/screens/reader/stores/readerStores';

export const SIDEBAR_WIDTH = 320;
const EXHIBIT_PANE_FRACTION = 0.44;

export interface PaneLayout {
  /** Without room beside the transcript, the sidebar opens as a sheet. */
  hasRoomForSidebar: boolean;
  showsSidebar: boolean;
  /** At compact width the exhibit pane lies below the transcript. */
  isStacked: boolean;
  transcriptWidth: number;
}

/** Computed rather than measured, so that the text is laid out once for each change. */
export function usePaneLayout(): PaneLayout {
  const { isCompact, isWide } = useSizeClass();
  const insets = useSafeAreaInsets();
  const width = useWindowDimensions().width - insets.left - insets.right;
  const isSidebarOpen = usePanels((state) => state.isSidebarOpen);
  const showsExhibits = usePanels((state) => state.exhibitPane !== null);

  const hasRoomForSidebar = isWide && !showsExhibits;
  const showsSidebar = hasRoomForSidebar && isSidebarOpen;
  const exhibitWidth = showsExhibits && !isCompact ? Math.round(width * EXHIBIT_PANE_FRACTION) : 0;
  return {
    hasRoomForSidebar,
    showsSidebar,
    isStacked: showsExhibits && isCompact,
    transcriptWidth: width - exhibitWidth - (showsSidebar ? SIDEBAR_WIDTH : 0),
  };
}
