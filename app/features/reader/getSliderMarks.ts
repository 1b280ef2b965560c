import { findPageIndex, getLineNumbers, type PageOutline } from '../../data/core/outline';
import type { CodedDesignation } from '../annotations/annotations';

/** More marks than this would overlap on the widest slider. */
const SLOT_COUNT = 200;

export interface SliderMark {
  /** From 0 at the start of the first page to 1 at the start of the last. */
  fraction: number;
  color: string;
}

/** Returns a mark for the start of each designation. Those that would coincide share the first one's. */
export function getSliderMarks(
  outline: readonly PageOutline[],
  designations: readonly CodedDesignation[],
): SliderMark[] {
  const colorBySlot = new Map<number, string>();
  const lastIndex = Math.max(1, outline.length - 1);
  for (const { range, issueCode } of designations) {
    const pageIndex = findPageIndex(outline, range.start.page);
    const pageOutline = outline[pageIndex];
    const lastLine = (pageOutline && getLineNumbers(pageOutline).at(-1)) ?? 1;
    const fraction = Math.min(1, (pageIndex + (range.start.line - 1) / lastLine) / lastIndex);
    const slot = Math.round(fraction * SLOT_COUNT);
    if (!colorBySlot.has(slot)) colorBySlot.set(slot, issueCode.color);
  }
  return [...colorBySlot].map(([slot, color]) => ({ fraction: slot / SLOT_COUNT, color }));
}
