import { createStore, type StoreApi } from 'zustand';
import type { WindowArea } from '@/components/overlays/useSheetLayout';
import type { SearchRequest } from '@/features/search/parseQuery';
import type { LinePosition, LineRange } from '@/data/ranges/lineRange';
import type { MatchedText } from '@/features/search/loadHitContexts';
import type { ViewportSnapshot } from './viewportStore';

export type SidebarTab = 'designations' | 'notes' | 'codes' | 'errata';

export type InitialSearch = Partial<SearchRequest> & { query: string };

interface MatchSpan extends MatchedText {
  isCurrent: boolean;
}

/** Which of the Reader's panels are open, and what they show. */
export interface PanelState {
  isSidebarOpen: boolean;
  sidebarTab: SidebarTab;
  /** Limits the sidebar's lists and the slider's marks. Empty means all codes. */
  filterCodeIds: string[];
  /** Limits the sidebar's lists. Null means everyone. */
  filterAuthorKey: string | null;
  /** A null `exhibitId` shows the list of exhibits. `mentionPosition` is the tapped link's line. */
  exhibitPane: { exhibitId: string | null; mentionPosition?: LinePosition } | null;
  /** The viewport before the exhibit pane first moved it. */
  exhibitOrigin: ViewportSnapshot | null;
  /** `range` is played as a clip. An open exhibit pane hides this one. */
  videoPane: { range?: LineRange } | null;
  /** The line that the video is at. */
  spokenLine: LinePosition | null;
  /** Each new object asks the list to bring `position` into view. */
  revealRequest: { position: LinePosition } | null;
  /** Set while a player is open. It returns false if it did not handle the press. */
  handleVideoLinePress: ((position: LinePosition) => boolean) | null;
  /** Set while the popover of `position` is open. The list responds with its `uncoveredArea`. */
  popoverRequest: { position: LinePosition } | null;
  uncoveredArea: WindowArea | null;
  search: InitialSearch | null;
  searchMatchesByLineKey: Record<number, MatchSpan[]>;
  /** The speed control stays while hands-free reading is paused. */
  handsFreeMode: 'off' | 'running' | 'paused';
  /** The page under the finger while the position slider is dragged. */
  previewPageIndex: number | null;
}

export type PanelStore = StoreApi<PanelState>;

export function createPanelStore(search: PanelState['search'], opensVideo = false): PanelStore {
  return createStore<PanelState>(() => ({
    isSidebarOpen: true,
    sidebarTab: 'designations',
    filterCodeIds: [],
    filterAuthorKey: null,
    exhibitPane: null,
    exhibitOrigin: null,
    videoPane: opensVideo ? {} : null,
    spokenLine: null,
    revealRequest: null,
    handleVideoLinePress: null,
    popoverRequest: null,
    uncoveredArea: null,
    search,
    searchMatchesByLineKey: {},
    handsFreeMode: 'off',
    previewPageIndex: null,
  }));
}

/** Returns whether hands-free reading was running. */
export function pauseHandsFree(panels: PanelStore): boolean {
  const isRunning = panels.getState().handsFreeMode === 'running';
  if (isRunning) panels.setState({ handsFreeMode: 'paused' });
  return isRunning;
}

export function closeSearch(panels: PanelStore): void {
  panels.setState({ search: null, searchMatchesByLineKey: {} });
}
