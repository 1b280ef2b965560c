import {
  compareLinePositions,
  containsPosition,
  createLineRange,
  type LinePosition,
  type LineRange,
} from '@/data/ranges/lineRange';
import type { PageNumbering } from '@/data/ranges/pageNumbering';
import { countLinesInRange } from './pageNavigation';

/**
 * Returns the selection after a tap on `position`. The tap moves the nearer end, and a tap on the
 * only selected line clears the selection.
 */
export function extendSelection(
  numbering: readonly PageNumbering[],
  selection: LineRange | null,
  position: LinePosition,
): LineRange | null {
  if (!selection) return createLineRange(position);
  const { start, end } = selection;
  if (compareLinePositions(start, end) === 0 && containsPosition(selection, position)) return null;
  const keepingStart = createLineRange(start, position);
  const keepingEnd = createLineRange(position, end);
  return countLinesInRange(numbering, keepingStart) >= countLinesInRange(numbering, keepingEnd)
    ? keepingStart
    : keepingEnd;
}
