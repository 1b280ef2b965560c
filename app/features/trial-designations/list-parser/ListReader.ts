import { isEqual, partition } from 'es-toolkit';
import type { Transcript } from '@/data/core/entities';
import type { LineRange } from '@/data/ranges/lineRange';
import { findDates } from '@/features/citations/findDates';
import type {
  DesignationList,
  ListColumn,
  ListEntry,
  ParsedEntry,
  RowDetails,
  TitleRow,
} from './designationList';
import { parseEntries, requireConfirmation } from './parseEntries';
import { removeDurations, type ListRow } from './prepareRows';
import { readRangeColumn } from './readRangeColumn';
import { SectionBuilder } from './SectionBuilder';
import { splitByWitness } from './splitByWitness';
import {
  combineHeaderRows,
  countKnownHeaders,
  createTableLayout,
  getOtherColumn,
  hasOtherWords,
  isHeaderRow,
  type TableLayout,
} from './tableLayout';
import { listTextColumns, readRowDetails, type TextColumn } from './textColumns';

const NUMERIC_DATE = /^\d+([-/.])\d+\1\d+$/;
const TOTAL_LABEL = /^(?:grand |sub-? ?)?totals?:?$/i;
const DITTO = /^(?:"*|''|id\.?|same|ditto)$/i;
const TOPIC_HEADER = /\b(?:topic|issue|subject|categor|exhibit)/i;
const OPEN_RANGE = /\d\s?(?:-+|to|thru|through)(?:\t|$)/i;
// `[Transcript=…]`, `[ID=…]` and `[hl=…]`; `!(transcript)`, `C(clip name)` and `D(description)`
const ON_CUE_DIRECTIVE = /^\[ ?(transcript|id|hl) ?= ?(.*?)\]?$/i;
const CLIP_SCRIPT_DIRECTIVE = /^([!CD]) ?\((.*)\)$/;

/** Turns rows into entries. It keeps the header and the heading that earlier rows established. */
export class ListReader {
  private readonly sections: SectionBuilder;
  private readonly columnByKey = new Map<string, DesignationList['columns'][number]>();
  private readonly titleRows: TitleRow[] = [];
  private layout: TableLayout | null = null;
  private textColumns: TextColumn[] = [];
  private labelTexts: string[] = [];
  /** The `textColumns` in which a cell has named a witness, by cell index. */
  private readonly witnessCellIndexes = new Set<number>();
  private highlighter: string | null = null;
  private followsHeader = false;
  private followsTranscriptDirective = false;
  private hasLaterColumns = false;
  private lastEntry: ListEntry | null = null;
  private rowNumbers = { rowNumber: 0, lastRowNumber: 0 };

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
  *readRow(row: ListRow): Generator<ListEntry> {
    const { cells, rowNumber, lastRowNumber } = row;
    const text = cells.filter((cell) => cell !== '').join(this.delimiter === '\t' ? ' ' : ', ');
    if (!/[\p{L}\d#]/u.test(text)) return;
    this.rowNumbers = { rowNumber, lastRowNumber };
    // The sums of page and line columns have the shape of a range.
    const isTotal = TOTAL_LABEL.test(cells.find((cell) => cell !== '') ?? '');
    const isContent = !row.isIgnored && !isTotal && !this.readDirective(text);
    const isHeader = isContent && isHeaderRow(cells) && !this.isDataRow(cells);

    if (isHeader) {
      this.readHeader(cells);
    } else if (isContent && this.layout && cells.length > 1) {
      yield* this.isHeadingInTable(this.layout, cells, text)
        ? this.readText(text, row)
        : this.readTableRow(this.layout, cells);
    } else if (isContent) {
      yield* this.readText(row.text, row);
    }
    this.followsHeader = isHeader;
    if (this.lastEntry?.rowNumber !== rowNumber) this.titleRows.push({ rowNumber, text });
  }

  /** Reads a row of an OnCue list or a TrialDirector clip script. Returns false for other text. */
  private readDirective(text: string): boolean {
    const [, name, value = ''] =
      ON_CUE_DIRECTIVE.exec(text) ?? CLIP_SCRIPT_DIRECTIVE.exec(text) ?? [];
    if (name === undefined) return false;
    if (/^(?:transcript|!)$/i.test(name)) {
      this.sections.addHeading(value, { isWitness: true });
      this.followsTranscriptDirective = true;
    } else if (/^id$/i.test(name) && !this.followsTranscriptDirective) {
      // It starts another list, whose name follows the media id and need not be the witness's.
      this.sections.addHeading(value.replace(/^\S+ /, ''), { isUncertain: true });
      this.highlighter = null;
    } else if (/^hl$/i.test(name)) {
      this.highlighter = value;
    }
    return true;
  }

  /** In a table, `Doe | see counter-designation` is a row without a range, not another header. */
  private isDataRow(cells: readonly string[]): boolean {
    if (!this.layout || this.followsHeader) return false;
    const hasKnownHeader = cells.some(
      (cell, index) => cell && cell === this.layout?.headers[index],
    );
    return !hasKnownHeader && countKnownHeaders(cells) < 2;
  }

  private readHeader(cells: string[]): void {
    const upperHeaders = this.followsHeader && this.layout?.headers;
    const headers = upperHeaders ? combineHeaderRows(upperHeaders, cells) : cells;
    const isNewTable = this.layout !== null && !isEqual(headers, this.layout.headers);
    this.layout = createTableLayout(headers);
    this.textColumns = listTextColumns(this.layout);
    this.labelTexts = [];
    if (isNewTable) this.witnessCellIndexes.clear();

    // A name in the header of a counter or an objection column is that of a party.
    const rangeIndexes = this.layout.rangeColumns
      .filter(({ kind }) => kind !== 'counter')
      .flatMap((column) => Object.values(column.cellIndexBySlot));
    const names = cells.filter((cell, cellIndex) =>
      rangeIndexes.includes(cellIndex)
        ? hasOtherWords(cell) && this.sections.hasName(cell) && this.sections.mayNameWitness(cell)
        : !/object|counter|respon/i.test(cell) && this.sections.namesWitness(cell),
    );
    if (names.length > 0) this.sections.addHeading(names.join(', '));
    else if (isNewTable && this.sections.hasOpenSection()) this.sections.endSection();
  }

  private *readText(rowText: string, row: ListRow): Generator<ListEntry> {
    // A bare date among ranges is either the next day's heading or a cell that became a date.
    if (NUMERIC_DATE.test(rowText) && findDates(rowText)[0] && this.sections.hasOpenSection()) {
      yield this.addEntry({ problem: 'spreadsheetValue', text: rowText, suggestions: [] }, null);
    }
    // A sentence after printed testimony may be more of it, and its names are then no witness's.
    const isUncertain = row.followsTestimony && /[.,?]$/.test(rowText);
    for (const { text, trailingLabel } of splitByWitness(removeDurations(rowText), this.sections)) {
      const { label, entries } = parseEntries(text);
      this.readLabels(label, trailingLabel, isUncertain);
      for (const entry of entries) {
        this.hasLaterColumns ||= entry.problem === 'followsText';
        const isInLaterColumn = row.skipsFirstColumn && this.hasLaterColumns;
        this.readUnreadableLabel(entry);
        yield this.addEntry(
          isInLaterColumn ? requireConfirmation(entry, 'followsText', entry.text) : entry,
          null,
        );
      }
      this.sections.endRow();
    }
  }

  private readLabels(label: string, trailingLabel: string | null, isUncertain = false): void {
    const { sections } = this;
    if (trailingLabel !== null && sections.hasName(label) && !sections.hasName(trailingLabel)) {
      // The date follows the range in `Doe Dep. 12:4–9, Mar. 3, 2026`.
      sections.addHeading(`${label}, ${trailingLabel}`);
      return;
    }
    if (label !== '') sections.addHeading(label, { isUncertain });
    if (trailingLabel === null) return;
    if (!sections.namesWitness(label) || sections.namesWitness(trailingLabel)) {
      sections.addRowLabel(trailingLabel);
    }
  }

  /** `Maria Alvarez (pp. 1-200)` is reported, but its ranges must not go to the previous witness. */
  private readUnreadableLabel({ problem, text }: ParsedEntry): void {
    if (problem === 'unreadable' && this.sections.hasName(text)) {
      this.sections.addHeading(text, { isUncertain: true });
    }
  }

  private isHeadingInTable(layout: TableLayout, cells: readonly string[], text: string): boolean {
    // Most rows hold a range, and this test spares them the others.
    if (/\d[:.]\d/.test(text) && cells.filter(Boolean).length > 1) return false;
    const filledIndexes = cells.flatMap((cell, index) => (cell === '' ? [] : [index]));
    const firstIndex = filledIndexes.find((index) => /\p{L}/u.test(cells[index] ?? '')) ?? 0;
    const firstCell = cells[firstIndex] ?? '';
    if (filledIndexes.some((index) => layout.labelCells.some((cell) => cell.cellIndex === index))) {
      return filledIndexes.length === 1 && parseEntries(text).label === text;
    }
    if (!/\p{L}/u.test(firstCell) || /\d[:.]\d/.test(text)) return false;
    const rangeIndexes = layout.rangeColumns.flatMap((column) =>
      Object.values(column.cellIndexBySlot),
    );
    if (rangeIndexes.some((index) => /^\W*\d+[-\d. ]*$/.test(cells[index] ?? ''))) return false;
    // Text to the right of the ranges usually continues the cell above it.
    if (firstIndex > (rangeIndexes[0] ?? 0)) return this.sections.mayNameTranscript(firstCell);
    const hasDate = findDates(text).length > 0;
    return filledIndexes.length === 1 || hasDate || this.sections.hasName(firstCell);
  }

  /** An empty label cell repeats the one above, unless a cell to its left has changed. */
  private readLabelCells(layout: TableLayout, cells: readonly string[]): void {
    let hasChanged = false;
    this.labelTexts = layout.labelCells.map(({ cellIndex, kind }, index) => {
      const cell = cells[cellIndex] ?? '';
      const previousText = this.labelTexts[index] ?? '';
      if (DITTO.test(cell)) return hasChanged ? '' : previousText;
      const text = kind === 'volume' && !/^vol/i.test(cell) ? `Vol. ${cell}` : cell;
      hasChanged ||= text !== previousText;
      return text;
    });
    if (!hasChanged) return;
    const isWitness = this.hasWitnessLabel(layout);
    this.sections.addHeading(this.labelTexts.filter(Boolean).join(', '), { isWitness });
  }

  private hasWitnessLabel({ labelCells }: TableLayout): boolean {
    return labelCells.some(({ kind }, index) => kind === 'witness' && this.labelTexts[index]);
  }

  /** Applies a witness in a column whose header does not announce one. */
  private readRowLabel(layout: TableLayout, cells: readonly string[]): void {
    const { sections } = this;
    const hasWitnessCell = this.hasWitnessLabel(layout);
    let hasUnknownName = false;
    for (const { cellIndex, role, label } of this.textColumns) {
      const cell = cells[cellIndex] ?? '';
      if ((role !== 'remark' && role !== 'number') || !/\p{L}/u.test(cell)) continue;
      if (sections.namesWitness(cell)) this.witnessCellIndexes.add(cellIndex);
      const isLabel =
        role === 'number' || this.witnessCellIndexes.has(cellIndex) || /\bvol/i.test(cell);
      if (isLabel && sections.mayNameTranscript(cell)) {
        sections.addRowLabel(cell);
        return;
      }
      hasUnknownName ||=
        !hasWitnessCell && !TOPIC_HEADER.test(label) && sections.mayNameWitness(cell);
    }
    // It may be a remark, and a section for each remark would each need a transcript.
    if (hasUnknownName) sections.endSection();
  }

  private *readTableRow(layout: TableLayout, cells: readonly string[]): Generator<ListEntry> {
    this.readLabelCells(layout, cells);
    // Cells beyond the header row are in columns without a name.
    if (cells.length > layout.headers.length && cells.slice(layout.headers.length).some(Boolean)) {
      const headers = cells.map((_, index) => layout.headers[index] ?? '');
      this.textColumns = listTextColumns({ ...layout, headers });
    }
    this.readRowLabel(layout, cells);
    const unreadIndexes = new Set(cells.keys());
    let answeredRanges: LineRange[] = [];

    // The primary column comes first, since the others depend on its ranges and its label.
    for (const column of partition(layout.rangeColumns, ({ kind }) => kind === 'primary').flat()) {
      Object.values(column.cellIndexBySlot).forEach((index) => unreadIndexes.delete(index));
      const details = readRowDetails(cells, this.textColumns, column);
      for (const parts of readRangeColumn(cells, column, this.sections)) {
        const { label, trailingLabel, entries } = parts;
        if (column.kind === 'primary' || this.sections.hasName(label) || trailingLabel !== null) {
          this.readLabels(label, trailingLabel);
        }
        if (column.kind === 'primary') {
          entries.forEach((entry) => this.readUnreadableLabel(entry));
          answeredRanges = answeredRanges.concat(
            entries.flatMap((entry) => (entry.problem === null ? [entry.range] : [])),
          );
        }
        for (const entry of entries) {
          yield this.addEntry(
            details.isQualified
              ? requireConfirmation(entry, 'qualifyingRemark', entry.text)
              : entry,
            column,
            details,
            column.kind === 'counter' ? answeredRanges : [],
          );
        }
      }
    }
    // Ranges that an objection or an unknown column cites are offered, but not selected.
    for (const cellIndex of unreadIndexes) {
      const cell = cells[cellIndex] ?? '';
      if (!/\d:\d/.test(cell) || /^0\d?:\d\d/.test(cell)) continue;
      const column = getOtherColumn(layout.headers, cellIndex);
      const { label, entries } = parseEntries(cell);
      for (const entry of entries) {
        const needsCheck = this.sections.mayNameWitness(label);
        yield this.addEntry(
          needsCheck ? requireConfirmation(entry, 'followsText', `${label} ${entry.text}`) : entry,
          column,
        );
      }
    }
    this.sections.endRow();
  }

  private countEntryInColumn({ key, label, kind }: ListColumn): void {
    const column = this.columnByKey.get(key);
    if (column) column.entryCount += 1;
    else this.columnByKey.set(key, { key, label, kind, entryCount: 1 });
  }

  private addEntry(
    parsedEntry: ParsedEntry,
    column: ListColumn | null,
    details: RowDetails = { party: this.highlighter, remarks: [], objectionsByColumn: {} },
    answeredRanges: LineRange[] = [],
  ): ListEntry {
    if (column) this.countEntryInColumn(column);
    for (const textColumn of this.textColumns) {
      if (details.objectionsByColumn[textColumn.key]?.length) this.countEntryInColumn(textColumn);
    }
    // One position after a range without an end, or after a pair of positions, may belong to it.
    const { lastEntry } = this;
    const mayContinue =
      parsedEntry.problem === null &&
      (lastEntry?.problem === 'twoPositions' ||
        (lastEntry?.problem === 'unreadable' && OPEN_RANGE.test(lastEntry.text))) &&
      isEqual(parsedEntry.range.start, parsedEntry.range.end) &&
      this.sections.hasOpenSection();
    // Fields are listed, since each further spread is slow without a JIT.
    const entry = {
      id: (lastEntry?.id ?? -1) + 1,
      rowNumber: this.rowNumbers.rowNumber,
      lastRowNumber: this.rowNumbers.lastRowNumber,
      party: details.party,
      remarks: details.remarks,
      objectionsByColumn: details.objectionsByColumn,
      columnKey: column?.key ?? null,
      answeredRanges,
      ...(mayContinue
        ? requireConfirmation(parsedEntry, 'partialRange', parsedEntry.text)
        : parsedEntry),
    };
    this.lastEntry = entry;
    this.followsTranscriptDirective = false;
    this.sections.addEntry(entry);
    return entry;
  }
}
