import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';
import type { LinePosition, LineRange } from '../../../data/core/lineRange';
import type { PageOutline } from '../../../data/core/outline';
import type { Annotation } from '../../../features/annotations/annotations';
import { extendSelection } from '../../../features/reader/extendSelection';

export interface SelectionState {
  range: LineRange | null;
  /** The annotation whose range the selection will replace. */
  editedAnnotation: Annotation | null;

  /** Starts the selection at `position`, or moves its nearer end there. */
  selectLine(position: LinePosition): void;
  selectRange(range: LineRange): void;
  editRange(annotation: Annotation): void;
  clearSelection(): void;
}

export function createSelectionStore(outline: readonly PageOutline[]): StoreApi<SelectionState> {
  return createStore<SelectionState>((set, get) => ({
    range: null,
    editedAnnotation: null,

    selectLine(position) {
      const range = extendSelection(outline, get().range, position);
      if (range) set({ range });
      else if (!get().editedAnnotation) get().clearSelection();
    },
    selectRange(range) {
      if (!isEqual(range, get().range)) set({ range });
    },
    editRange: (annotation) => set({ range: annotation.range, editedAnnotation: annotation }),
    clearSelection: () => set({ range: null, editedAnnotation: null }),
  }));
}
