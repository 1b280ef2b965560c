import { createContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { PageNumbering } from '@/data/ranges/pageNumbering';
import type { DataContext } from '@/data/dataContext';
import { getNumbering } from '@/data/repositories/transcriptTextRepository';
import type { ReaderContent } from '@/features/reader/loadReaderContent';
import { useRequiredContext } from '@/hooks/appContext';
import type { RouteParams } from '@/navigation/routes';
import { createPanelStore, type PanelState } from './panelStore';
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
  { transcriptId, range, query, isWholeWord }: RouteParams['Reader'],
): Promise<ReaderStores> {
  const numbering = await getNumbering(data.database, transcriptId);
  const { lastPosition } = content.transcript;
  return {
    transcriptId,
    numbering,
    content: createStore(() => content),
    viewport: await createViewportStore(data, { transcriptId, numbering }, { lastPosition, range }),
    selection: createSelectionStore(numbering),
    panels: createPanelStore(query === undefined ? null : { query, isWholeWord }),
  };
}

export const ReaderContext = createContext<ReaderStores | null>(null);

export function useReaderStores(): ReaderStores {
  return useRequiredContext(ReaderContext);
}

export function useContent<Value>(selectValue: (state: ReaderContent) => Value): Value {
  return useStore(useReaderStores().content, selectValue);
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
