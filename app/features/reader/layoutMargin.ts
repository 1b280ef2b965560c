import { sum } from 'es-toolkit';

export interface MarginItem {
  /** The index, among its page's lines, of the line on which the item starts. */
  lineIndex: number;
  /** The lines of text below the title, if nothing is cut. */
  textLineCount: number;
}

export interface MarginSlot<Item> {
  item: Item;
  /** The line beside which the item is drawn. */
  lineIndex: number;
  /** The lines of text that fit. Zero leaves only the title. */
  textLineCount: number;
  /** The items after this one for which the page has no room. */
  omittedCount: number;
}

/** Tried in turn until a page's items fit. Beyond 8 lines a note is read in the popover. */
const TEXT_LINE_LIMITS = [8, 4, 2, 1];

/**
 * Places a page's `items`, which must be in line order, beside its `lineCount` lines, each as near
 * to its own line as the others allow. Slots are whole rows, so that the margin needs no measurement
 * and changes no row's height. `countRows` gives the height of a card with `textLineCount` lines.
 */
export function layoutMargin<Item extends MarginItem>(
  items: readonly Item[],
  lineCount: number,
  countRows: (textLineCount: number) => number,
): MarginSlot<Item>[] {
  const countTotalRows = (limit: number): number =>
    sum(items.map(({ textLineCount }) => countRows(Math.min(limit, textLineCount))));
  const textLineLimit = TEXT_LINE_LIMITS.find((limit) => countTotalRows(limit) <= lineCount) ?? 0;
  const shownItems = items.slice(0, Math.max(1, Math.floor(lineCount / countRows(0))));
  const getTextLineCount = (item: Item): number => Math.min(textLineLimit, item.textLineCount);

  let remainingRowCount = sum(shownItems.map((item) => countRows(getTextLineCount(item))));
  let freeIndex = 0;
  return shownItems.map((item, index) => {
    const textLineCount = getTextLineCount(item);
    const lineIndex = Math.max(freeIndex, Math.min(item.lineIndex, lineCount - remainingRowCount));
    freeIndex = lineIndex + countRows(textLineCount);
    remainingRowCount -= countRows(textLineCount);
    const omittedCount = index === shownItems.length - 1 ? items.length - shownItems.length : 0;
    return { item, lineIndex, textLineCount, omittedCount };
  });
}
