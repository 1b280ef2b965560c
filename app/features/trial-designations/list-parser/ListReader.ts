import { isEqual, partition } from 'es-toolkit';
import type { Transcript } from '@/data/core/entities';
import type { LineRange } from '@/data/ranges/lineRange';
import { findDates } from '@/features/citations/findDates';
import type {
  DesignationList,
  ListColumn,
  ListEntry,
  ParsedEntry,
  TitleRow,
} from './designationList';
import { normalizeListText } from './normalizeListText';
import { parseEntries, requireConfirmation } from './parseEntries';
import { readRangeColumn } from './readRangeColumn';
import { SectionBuilder } from './SectionBuilder';
import {
  combineHeaderRows,
  createTableLayout,
  getOtherColumn,
  isHeaderRow,
  type TableLayout,
} from './tableLayout';

const NUMERIC_DATE = /^\d+([-/.])\d+\1\d+$/;
const EMPTY_FIRST_COLUMN = /^(?:[\t,;]| {8})/;
const TOTAL_LABEL = /^(?:grand |sub-? ?)?totals?:?$/i;
const DITTO = /^(?:"*|''|id\.?|same|ditto)$/i;

/** Turns rows into entries. It keeps the header and the heading that earlier rows established. */
export class ListReader {
  private readonly sections: SectionBuilder;
  private readonly columnByKey = new Map<string, DesignationList['columns'][number]>();
  private readonly titleRows: TitleRow[] = [];
  private layout: TableLayout | null = null;
  private headerRowNumber = 0;
  private labelTexts: string[] = [];
  private hasTrailingLabels = false;
  private hasLaterColumns = false;
  private entryCount = 0;
  private rowNumber = 0;

  constructor(
    transcripts: readonly Transcript[],
    private readonly delimiter: string,
  ) {
    this.sections = new SectionBuilder(transcripts);
  }

  getList(): DesignationList {
    return {
      sections: this.sections.getSections(),
      columns: [...this.columnByKey.values()],
      titleRows: this.titleRows,
    };
  }

  /** Yields the row's entries as it adds them to their sections. */
  *readRow(rawCells: readonly string[], rowNumber: number): Generator<ListEntry> {
    const cells = rawCells.map(normalizeListText);
    const text = cells.filter((cell) => cell !== '').join(this.delimiter === '\t' ? ' ' : ', ');
    if (!/[\p{L}\d#]/u.test(text)) return;
    this.rowNumber = rowNumber;
    // The sums of page and line columns have the shape of a range.
    if (TOTAL_LABEL.test(cells.find((cell) => cell !== '') ?? '')) {
      this.titleRows.push({ rowNumber, text });
      return;
    }

    const previousEntryCount = this.entryCount;
    if (isHeaderRow(cells) && !this.isDataRow(cells)) {
      this.readHeader(cells, text);
    } else if (!this.layout || cells.length === 1) {
      yield* this.readText(cells.join('\t').trim(), EMPTY_FIRST_COLUMN.test(rawCells.join('\t')));
    } else if (this.isHeadingInTable(this.layout, cells, text)) {
      yield* this.readText(text);
    } else {
      yield* this.readTableRow(this.layout, cells);
    }
    if (this.entryCount === previousEntryCount) this.titleRows.push({ rowNumber, text });
  }

  /** In a table, `Doe | see counter-designation` is a row without a range, not another header. */
  private isDataRow(cells: readonly string[]): boolean {
    if (!this.layout || this.rowNumber === this.headerRowNumber + 1) return false;
    const { rangeColumns, labelCells } = createTableLayout([...cells]);
    const slotCount = rangeColumns.flatMap((column) => Object.keys(column.cellIndexBySlot)).length;
    const hasKnownHeader = cells.some(
      (cell, index) => cell && cell === this.layout?.headers[index],
    );
    return !hasKnownHeader && slotCount + labelCells.length < 2;
  }

  private readHeader(cells: string[], text: string): void {
    const upperHeaders = this.rowNumber === this.headerRowNumber + 1 && this.layout?.headers;
    const headers = upperHeaders ? combineHeaderRows(upperHeaders, cells) : cells;
    const isRepeated = isEqual(headers, this.layout?.headers);
    if (!isRepeated && cells.some((cell) => this.sections.namesWitness(cell))) {
      this.sections.addHeading(text);
    }
    this.layout = createTableLayout(headers);
    this.headerRowNumber = this.rowNumber;
    this.labelTexts = [];
  }

  private *readText(text: string, skipsFirstColumn = false): Generator<ListEntry> {
    // A bare date among ranges is either the next day's heading or a cell that became a date.
    if (NUMERIC_DATE.test(text) && findDates(text).length > 0 && this.sections.hasOpenSection()) {
      yield this.addEntry({ problem: 'spreadsheetValue', text, suggestions: [] }, null);
    }
    const { label, entries } = parseEntries(text);
    if (label !== '') this.sections.addHeading(label);
    for (const entry of entries) {
      if (entry.problem === null && entry.remark) this.readTrailingLabel(label, entry.remark);
      this.readUnreadableLabel(entry);
      this.hasLaterColumns ||= entry.problem === 'followsText';
      const isInLaterColumn = skipsFirstColumn && this.hasLaterColumns;
      yield this.addEntry(
        isInLaterColumn ? requireConfirmation(entry, 'followsText', entry.text) : entry,
        null,
      );
    }
  }

  /** `Maria Alvarez (pp. 1-200)` is reported, but its ranges must not go to the previous witness. */
  private readUnreadableLabel({ problem, text }: ParsedEntry): void {
    if (problem === 'unreadable' && this.sections.mayNameWitness(text))
      this.sections.addHeading(text);
  }

  /** The witness can follow the range, and the date does in `Doe Dep. 12:4–9, Mar. 3, 2026`. */
  private readTrailingLabel(label: string, remark: string): void {
    if (label !== '') {
      if (findDates(remark).length > 0) this.sections.addHeading(`${label}, ${remark}`);
      return;
    }
    this.hasTrailingLabels ||= this.sections.namesWitness(remark);
    if (this.hasTrailingLabels) this.sections.addHeading(remark.split('\t')[0] ?? remark);
  }

  private isHeadingInTable(layout: TableLayout, cells: readonly string[], text: string): boolean {
    const filledIndexes = cells.flatMap((cell, index) => (cell === '' ? [] : [index]));
    const [firstIndex = 0] = filledIndexes;
    const isLabelCell = (index: number): boolean =>
      layout.labelCells.some(({ cellIndex }) => cellIndex === index);
    if (filledIndexes.some(isLabelCell) || /\d:\d/.test(cells[firstIndex] ?? '')) {
      return filledIndexes.length === 1 && parseEntries(text).label === text;
    }
    if (!/\p{L}/u.test(cells[firstIndex] ?? '') || parseEntries(text).label !== text) return false;
    const firstRangeIndex = Object.values(layout.rangeColumns[0]?.cellIndexBySlot ?? {})[0] ?? 0;
    if (filledIndexes.length === 1) {
      return firstIndex <= firstRangeIndex || this.sections.mayNameWitness(text);
    }
    const hasDate = firstIndex <= firstRangeIndex && findDates(text).length > 0;
    return hasDate || this.sections.namesWitness(cells[firstIndex] ?? '');
  }

  /** An empty label cell repeats the one above, unless a cell to its left has changed. */
  private readLabelCells({ labelCells }: TableLayout, cells: readonly string[]): void {
    let hasChanged = false;
    this.labelTexts = labelCells.map(({ cellIndex, prefix }, index) => {
      const cell = cells[cellIndex] ?? '';
      const previousText = this.labelTexts[index] ?? '';
      if (DITTO.test(cell)) return hasChanged ? '' : previousText;
      const text = /^vol/i.test(cell) ? cell : prefix + cell;
      hasChanged ||= text !== previousText;
      return text;
    });
    if (!hasChanged) return;
    this.sections.addHeading(this.labelTexts.filter(Boolean).join(', '), { isWitnessColumn: true });
  }

  private *readTableRow(layout: TableLayout, cells: readonly string[]): Generator<ListEntry> {
    this.readLabelCells(layout, cells);
    const unreadIndexes = new Set(cells.keys());
    let answeredRange: LineRange | null = null;

    // The primary column comes first, since the others depend on its range and its label.
    for (const column of partition(layout.rangeColumns, ({ kind }) => kind === 'primary').flat()) {
      Object.values(column.cellIndexBySlot).forEach((index) => unreadIndexes.delete(index));
      const parsedText = readRangeColumn(cells, column);
      if (!parsedText) continue;
      const entries = [...parsedText.entries];
      if (column.kind === 'primary') {
        if (parsedText.label !== '') this.sections.addHeading(parsedText.label);
        entries.forEach((entry) => this.readUnreadableLabel(entry));
        answeredRange = entries[0]?.problem === null ? entries[0].range : null;
      }
      for (const entry of entries) {
        yield this.addEntry(entry, column, column.kind === 'counter' ? answeredRange : null);
      }
    }
    // Ranges that an objection or an unknown column cites are offered, but not selected.
    for (const cellIndex of unreadIndexes) {
      const cell = cells[cellIndex] ?? '';
      if (!/\d:\d/.test(cell)) continue;
      const column = getOtherColumn(layout.headers, cellIndex);
      for (const entry of parseEntries(cell).entries) yield this.addEntry(entry, column);
    }
  }

  private addEntry(
    parsedEntry: ParsedEntry,
    column: ListColumn | null,
    answeredRange: LineRange | null = null,
  ): ListEntry {
    if (column) {
      const { key, label, kind } = column;
      const entryCount = (this.columnByKey.get(key)?.entryCount ?? 0) + 1;
      this.columnByKey.set(key, { key, label, kind, entryCount });
    }
    const entry = {
      ...parsedEntry,
      id: this.entryCount,
      rowNumber: this.rowNumber,
      columnKey: column?.key ?? null,
      answeredRange,
    };
    this.entryCount += 1;
    this.sections.addEntry(entry);
    return entry;
  }
}
