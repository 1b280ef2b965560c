import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';
import type { LinePosition, LineRange } from '@/data/ranges/lineRange';
import type { PageNumbering } from '@/data/ranges/pageNumbering';
import type { Annotation } from '@/features/annotations/annotations';
import { extendSelection } from '@/features/reader/pageNavigation';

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

export function createSelectionStore(
  numbering: readonly PageNumbering[],
): StoreApi<SelectionState> {
  return createStore<SelectionState>((set, get) => ({
    range: null,
    editedAnnotation: null,

    selectLine(position) {
      const range = extendSelection(numbering, get().range, position);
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
