import { findPageIndex, getLineNumbers, type PageNumbering } from '@/data/ranges/pageNumbering';
import type { CodedDesignation } from '@/features/annotations/annotations';

/** More marks than this would overlap on the widest slider. */
const SLOT_COUNT = 200;

export interface SliderMark {
  /** From 0 at the start of the first page to 1 at the start of the last. */
  fraction: number;
  color: string;
}

/** Returns a mark for the start of each designation. Those that would coincide share the first one's. */
export function getSliderMarks(
  numbering: readonly PageNumbering[],
  designations: readonly CodedDesignation[],
): SliderMark[] {
  const colorBySlot = new Map<number, string>();
  const lastIndex = Math.max(1, numbering.length - 1);
  for (const { range, issueCode } of designations) {
    const pageIndex = findPageIndex(numbering, range.start.page);
    const pageNumbering = numbering[pageIndex];
    const lastLine = (pageNumbering && getLineNumbers(pageNumbering).at(-1)) ?? 1;
    const fraction = Math.min(1, (pageIndex + (range.start.line - 1) / lastLine) / lastIndex);
    const slot = Math.round(fraction * SLOT_COUNT);
    if (!colorBySlot.has(slot)) colorBySlot.set(slot, issueCode.color);
  }
  return [...colorBySlot].map(([slot, color]) => ({ fraction: slot / SLOT_COUNT, color }));
}
