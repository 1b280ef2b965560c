import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';
import type { LinePosition, LineRange } from '@/data/ranges/lineRange';
import type { PageNumbering } from '@/data/ranges/pageNumbering';
import type { Annotation } from '@/features/annotations/annotations';
import { extendSelection } from '@/features/reader/pageNavigation';

export interface SelectionState {
  range: LineRange | null;
  /** The line of the tap or long press that made `range`. Null after a drag. */
  tappedPosition: LinePosition | null;
  /** The annotation whose range the selection will replace. */
  editedAnnotation: Annotation | null;
  /** True while the designation of `range` is being written. */
  isDesignating: boolean;

  /** Starts the selection at `position`, or moves its nearer end there. */
  selectLine(position: LinePosition): void;
  selectRange(range: LineRange, tappedPosition?: LinePosition): void;
  editRange(annotation: Annotation): void;
  clearSelection(): void;
}

/** A tap moves a one-line flag, where it would move only one end of any other range. */
export function isMovable(annotation: Annotation | null): boolean {
  return annotation?.kind === 'flag' && isEqual(annotation.range.start, annotation.range.end);
}

export function createSelectionStore(
  numbering: readonly PageNumbering[],
): StoreApi<SelectionState> {
  return createStore<SelectionState>((set, get) => ({
    range: null,
    tappedPosition: null,
    editedAnnotation: null,
    isDesignating: false,

    selectLine(position) {
      const base = isMovable(get().editedAnnotation) ? null : get().range;
      const range = extendSelection(numbering, base, position);
      if (range) set({ range, tappedPosition: position });
      else if (!get().editedAnnotation) get().clearSelection();
    },
    selectRange(range, tappedPosition) {
      if (!isEqual(range, get().range)) set({ range, tappedPosition: tappedPosition ?? null });
    },
    editRange: (annotation) => set({ range: annotation.range, editedAnnotation: annotation }),
    clearSelection: () => set({ range: null, tappedPosition: null, editedAnnotation: null }),
  }));
}
