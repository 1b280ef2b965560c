import { VOLUME_WORD } from '@/features/citations/findVolumes';
import type { ListColumn } from './designationList';

/** `start` and `end` hold whole positions; a lone `start` can hold whole ranges. */
type Slot = 'start' | 'end' | 'startPage' | 'startLine' | 'endPage' | 'endLine';

/** One or more adjacent cells that together give a row's ranges. */
export interface RangeColumn extends ListColumn {
  cellIndexBySlot: Partial<Record<Slot, number>>;
  /** The values of `cellIndexBySlot`, in ascending order. */
  cellIndexes: number[];
}

type LabelKind = 'witness' | 'volume' | 'date';

export interface TableLayout {
  headers: readonly string[];
  rangeColumns: RangeColumn[];
  /** Cells that name the transcript. */
  labelCells: { cellIndex: number; kind: LabelKind }[];
}

interface RangeHeader {
  edge: 'start' | 'end' | null;
  unit: 'Page' | 'Line' | '' | null;
  /** The remaining words, which distinguish adjacent range columns: `plaintiff designations`. */
  name: string;
}

/** A longer cell is an objection or testimony, not a column name. */
const MAX_HEADER_LENGTH = 80;
const START_WORD = /^(?:start(?:ing)?|beg(?:in(?:ning)?)?|from|first)$/;
const END_WORD = /^(?:end(?:ing)?|to|thru|through|stop|last)$/;
const PAGE_WORD = /^(?:pages?|pgs?|pp?)$/;
const LINE_WORD = /^(?:lines?|lns?|ll?)$/;
const FILLER_WORD = /^(?:and|s|no|nos|numbers?)$/;
const SLOT_WORDS = [START_WORD, END_WORD, PAGE_WORD, LINE_WORD, FILLER_WORD];
const RANGE_NAME = /\b(?:designat(?:ions?|ed)|ranges?|cit(?:es?|ations?)|excerpts?|counters?)\b/;
const OTHER_NAME =
  /\b(?:objections?|responses?|reply|rulings?|notes?|comments?|text|basis|grounds?|description|duration|time|party|by|type|id|issues?|total|count|name|date|exhibits?|status)\b|^(?:no|testimony)$/;
const WITNESS_NAME =
  /^(?:(?:transcript|tr|deposition|depo?|name|surname|full|first|last|of|s|id|source|file) ?)+$/;
const VOLUME_NAME = new RegExp(
  `^(?:(?:depo(?:sition)?|transcript) )?${VOLUME_WORD}(?: no| number)?$`,
);
const DATE_NAME =
  /^(?:(?:depo?|deposition|transcript|testimony) )?date(?: taken| of (?:depo|deposition|testimony))?$/;
const WITNESS_WORD = /\b(?:witness|deponent|declarant|testifier)/;
// A list of counter-designations gives the designation that each answers under such a header.
const ANSWERED_NAME =
  /\b(?:counters?|countered|responds?|responding|responsive|response) to$|^answers$/;

export function getHeaderWords(header: string): string[] {
  return (
    header
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .toLowerCase()
      .match(/[a-z]+/g) ?? []
  );
}

function parseRangeHeader(header: string): RangeHeader | null {
  const words = getHeaderWords(header);
  if (ANSWERED_NAME.test(words.join(' '))) return { edge: null, unit: null, name: 'answered' };
  const hasWord = (pattern: RegExp): boolean => words.some((word) => pattern.test(word));
  const name = words.filter((word) => !SLOT_WORDS.some((pattern) => pattern.test(word))).join(' ');
  if (OTHER_NAME.test(name)) return null;

  const edge =
    hasWord(START_WORD) === hasWord(END_WORD) ? null : hasWord(START_WORD) ? 'start' : 'end';
  if (hasWord(PAGE_WORD) && hasWord(LINE_WORD)) return { edge, unit: '', name };
  if (hasWord(PAGE_WORD) || hasWord(LINE_WORD)) {
    return { edge, unit: hasWord(PAGE_WORD) ? 'Page' : 'Line', name };
  }
  // "Designation No." numbers the rows.
  if (/#|\bno\b|number/i.test(header)) return null;
  if (edge && words.length <= 3 && (name === '' || RANGE_NAME.test(name))) {
    return { edge, unit: '', name };
  }
  const isRangeName = RANGE_NAME.test(name) || (hasWord(START_WORD) && hasWord(END_WORD));
  return isRangeName ? { edge: null, unit: null, name } : null;
}

/** False for a header that only names a part of a range: `StartPage`, `beg_ln`. */
export function hasOtherWords(header: string): boolean {
  return parseRangeHeader(header)?.name !== '' || /[^ -~]/.test(header);
}

function getLabelKind(header: string): LabelKind | null {
  const name = getHeaderWords(header).join(' ');
  if (VOLUME_NAME.test(name)) return 'volume';
  if (DATE_NAME.test(name)) return 'date';
  if (/^(?:testimony (?:of|by|from)|testifying \w+)$/.test(name)) return 'witness';
  if (WITNESS_WORD.test(name)) {
    return /\b(?:objection|testimony|role|title|type|party)/.test(name) ? null : 'witness';
  }
  return WITNESS_NAME.test(name) && !/^(?:id|first|last)$/.test(name) ? 'witness' : null;
}

interface RangeGroup {
  name: string;
  /** True if no further cell can join the group. */
  isClosed: boolean;
  cellIndexBySlot: RangeColumn['cellIndexBySlot'];
}

/** Returns the slot of `group` that the cell fills, or null if the cell starts another group. */
function findFreeSlot(group: RangeGroup, { edge, unit, name }: RangeHeader): Slot | null {
  if (group.isClosed || unit === null || (name !== '' && name !== group.name)) return null;
  const slots: Slot[] = edge ? [`${edge}${unit}`] : [`start${unit}`, `end${unit}`];
  return slots.find((slot) => group.cellIndexBySlot[slot] === undefined) ?? null;
}

function groupRangeHeaders(headers: readonly string[]): RangeGroup[] {
  const groups: RangeGroup[] = [];
  headers.forEach((header, cellIndex) => {
    const rangeHeader = parseRangeHeader(header);
    const group = groups.at(-1);
    if (!rangeHeader) {
      if (group && /\p{L}/u.test(header)) group.isClosed = true;
      return;
    }
    const freeSlot = group && findFreeSlot(group, rangeHeader);
    if (group && freeSlot) {
      group.cellIndexBySlot[freeSlot] = cellIndex;
      return;
    }
    const { edge, unit, name } = rangeHeader;
    const slot: Slot = `${edge ?? 'start'}${unit ?? ''}`;
    groups.push({ name, isClosed: unit === null, cellIndexBySlot: { [slot]: cellIndex } });
  });
  return groups;
}

function isTestimonyHeader(header: string): boolean {
  return /^(?:depo(?:sition)? )?testimony$/i.test(header.trim());
}

export function createTableLayout(headers: readonly string[]): TableLayout {
  const groups = groupRangeHeaders(headers);
  const isCounter = (group: RangeGroup): boolean => group.name.includes('counter');
  // `Testimony` holds the ranges if no other column does, and otherwise their text.
  const testimonyIndex = headers.findIndex(isTestimonyHeader);
  if (testimonyIndex >= 0 && groups.every(isCounter)) {
    groups.unshift({ name: '', isClosed: true, cellIndexBySlot: { start: testimonyIndex } });
  }
  const primaryGroup = groups.find((group) => !isCounter(group));
  const rangeColumns = groups.map((group): RangeColumn => {
    const cellIndexes = Object.values(group.cellIndexBySlot);
    const label = cellIndexes.map((cellIndex) => headers[cellIndex]).join(', ');
    return {
      key: `${cellIndexes[0]} ${label}`,
      label,
      kind: isCounter(group) ? 'counter' : group === primaryGroup ? 'primary' : 'other',
      cellIndexBySlot: group.cellIndexBySlot,
      cellIndexes,
    };
  });
  const labelCells = headers.flatMap((header, cellIndex) => {
    const isRangeCell = rangeColumns.some(({ cellIndexes }) => cellIndexes.includes(cellIndex));
    const kind = isRangeCell ? null : getLabelKind(header);
    return kind === null ? [] : [{ cellIndex, kind }];
  });
  return { headers, rangeColumns, labelCells };
}

/** Counts the cells that name a part of a range, or a witness, volume or date. */
export function countKnownHeaders(cells: readonly string[]): number {
  const { rangeColumns, labelCells } = createTableLayout(cells);
  return rangeColumns.flatMap(({ cellIndexes }) => cellIndexes).length + labelCells.length;
}

/** True if the cells name two or more columns, one of them a range column. */
export function isHeaderRow(cells: readonly string[]): boolean {
  const headers = cells.filter((cell) => cell.trim() !== '');
  if (headers.length < 2) return false;
  const isData = (cell: string): boolean =>
    cell.length > MAX_HEADER_LENGTH ||
    /^[\W\d]*\d[\W\d]*$|\d ?[:.,/-] ?\d|(?:page|line) \d/i.test(cell);
  return (
    !headers.some(isData) &&
    headers.some((header) => parseRangeHeader(header) !== null || isTestimonyHeader(header))
  );
}

/** Joins a header row with the row above, whose merged cells span several columns. */
export function combineHeaderRows(
  upperCells: readonly string[],
  cells: readonly string[],
): string[] {
  let spanningHeader = '';
  return Array.from({ length: Math.max(upperCells.length, cells.length) }, (_, cellIndex) => {
    const upperHeader = upperCells[cellIndex] ?? '';
    const header = cells[cellIndex] ?? '';
    spanningHeader = upperHeader || spanningHeader;
    if (header === '') return upperHeader;
    return parseRangeHeader(header) ? `${spanningHeader} ${header}`.trim() : header;
  });
}
