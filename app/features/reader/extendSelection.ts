import {
  compareLinePositions,
  containsPosition,
  createLineRange,
  type LinePosition,
  type LineRange,
} from '../../data/core/lineRange';
import type { PageOutline } from '../../data/core/outline';
import { countLinesInRange } from './outlineNavigation';

/**
 * Returns the selection after a tap on `position`. The tap moves the nearer end, and a tap on the
 * only selected line clears the selection.
 */
export function extendSelection(
  outline: readonly PageOutline[],
  selection: LineRange | null,
  position: LinePosition,
): LineRange | null {
  if (!selection) return createLineRange(position);
  const { start, end } = selection;
  if (compareLinePositions(start, end) === 0 && containsPosition(selection, position)) return null;
  const keepingStart = createLineRange(start, position);
  const keepingEnd = createLineRange(position, end);
  return countLinesInRange(outline, keepingStart) >= countLinesInRange(outline, keepingEnd)
    ? keepingStart
    : keepingEnd;
}
