import { isEqual } from 'es-toolkit';
import { createContext, useCallback, useRef } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { DataContext } from '@/data/dataContext';
import type { LineRange } from '@/data/ranges/lineRange';
import type { PageNumbering } from '@/data/ranges/pageNumbering';
import { getTranscript } from '@/data/repositories/transcriptRepository';
import { getNumbering } from '@/data/repositories/transcriptTextRepository';
import type { ReaderContent } from '@/features/reader/loadReaderContent';
import { useRequiredContext } from '@/hooks/appContext';
import { useOverlay, type OpenOverlay } from '@/hooks/useOverlay';
import { useToast } from '@/hooks/useToast';
import type { RouteParams } from '@/navigation/routes';
import { createPanelStore, pauseHandsFree, type PanelState } from './panelStore';
import { createSelectionStore, type SelectionState } from './selectionStore';
import { createViewportStore, type ViewportState } from './viewportStore';

/** The state of one open transcript. Components subscribe to the values that they show. */
export interface ReaderStores {
  transcriptId: string;
  numbering: readonly PageNumbering[];
  content: StoreApi<ReaderContent>;
  viewport: StoreApi<ViewportState>;
  selection: StoreApi<SelectionState>;
  panels: StoreApi<PanelState>;
}

export async function createReaderStores(
  data: DataContext,
  content: ReaderContent,
  { transcriptId, range, query, isWholeWord, role, mode, opensVideo }: RouteParams['Reader'],
): Promise<ReaderStores> {
  const numbering = await getNumbering(data.database, transcriptId);
  const { lastPosition } = await getTranscript(data.database, transcriptId);
  return {
    transcriptId,
    numbering,
    content: createStore(() => content),
    viewport: await createViewportStore(data, { transcriptId, numbering }, { lastPosition, range }),
    selection: createSelectionStore(numbering),
    panels: createPanelStore(
      query === undefined ? null : { query, isWholeWord, role, mode },
      opensVideo,
    ),
  };
}

export const ReaderContext = createContext<ReaderStores | null>(null);

export function useReaderStores(): ReaderStores {
  return useRequiredContext(ReaderContext);
}

export function useContent<Value>(selectValue: (state: ReaderContent) => Value): Value {
  return useStore(useReaderStores().content, selectValue);
}

/** As useContent, for a selector that builds its value. It renders again only if that differs. */
export function useDerivedContent<Value>(selectValue: (state: ReaderContent) => Value): Value {
  const previousRef = useRef<{ value: Value } | null>(null);
  return useContent((content) => {
    const value = selectValue(content);
    if (!previousRef.current || !isEqual(previousRef.current.value, value)) {
      previousRef.current = { value };
    }
    return previousRef.current.value;
  });
}

export function useViewport<Value>(selectValue: (state: ViewportState) => Value): Value {
  return useStore(useReaderStores().viewport, selectValue);
}

export function useSelection<Value>(selectValue: (state: SelectionState) => Value): Value {
  return useStore(useReaderStores().selection, selectValue);
}

export function usePanels<Value>(selectValue: (state: PanelState) => Value): Value {
  return useStore(useReaderStores().panels, selectValue);
}

/** As useOverlay, with the Reader's stores available inside. It pauses hands-free reading. */
export function useReaderOverlay(): OpenOverlay {
  const openOverlay = useOverlay();
  const stores = useReaderStores();
  return useCallback<OpenOverlay>(
    (render) => {
      pauseHandsFree(stores.panels);
      return openOverlay((close) => <ReaderContext value={stores}>{render(close)}</ReaderContext>);
    },
    [openOverlay, stores],
  );
}

/** Returns the handler for an entry of a list: it shows `range`, then calls `onJump`. */
export function useJumpToRange(onJump?: () => void): (range: LineRange) => void {
  const { viewport, panels } = useReaderStores();
  const { showError } = useToast();
  return useCallback(
    (range) => {
      pauseHandsFree(panels);
      viewport.getState().jumpToRange(range).catch(showError);
      onJump?.();
    },
    [onJump, panels, showError, viewport],
  );
}
