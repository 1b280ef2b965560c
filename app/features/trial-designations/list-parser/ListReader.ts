import { isEqual } from 'es-toolkit';
import type { Transcript } from '@/data/core/entities';
import { findDates } from '@/features/citations/findDates';
import type { DesignationList, ListColumn, ListEntry, TitleRow } from './designationList';
import { parseEntries, requireConfirmation } from './parseEntries';
import { removeDurations, type ListRow } from './prepareRows';
import { SectionBuilder } from './SectionBuilder';
import { combineHeaderRows, isHeaderRow } from './tableLayout';
import { TableReader, type RowEntry } from './TableReader';
import { applyLabels, applyUnreadableLabel, splitByWitness } from './witnessLabels';

const NUMERIC_DATE = /^\d+([-/.])\d+\1\d+$/;
const TOTAL_LABEL = /^(?:grand |sub-? ?)?totals?:?$/i;
const OPEN_RANGE = /\d\s?(?:-+|to|thru|through)(?:\t|$)/i;
// `[Transcript=…]`, `[ID=…]` and `[hl=…]`; `!(transcript)`, `C(clip name)` and `D(description)`
const ON_CUE_DIRECTIVE = /^\[ ?(transcript|id|hl) ?= ?(.*?)\]?$/i;
const CLIP_SCRIPT_DIRECTIVE = /^([!CD]) ?\((.*)\)$/;

/** Classifies each row as a directive, a header, a table row or text, and collects the entries. */
export class ListReader {
  private readonly sections: SectionBuilder;
  private readonly columnByKey = new Map<string, DesignationList['columns'][number]>();
  private readonly titleRows: TitleRow[] = [];
  private table: TableReader | null = null;
  private highlighter: string | null = null;
  private followsHeader = false;
  private followsTranscriptDirective = false;
  private hasLaterColumns = false;
  private lastEntry: ListEntry | null = null;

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
    const { cells, rowNumber } = row;
    const { table } = this;
    const filledCells = cells.filter(Boolean);
    const text = filledCells.join(this.delimiter === '\t' ? ' ' : ', ');
    if (!/[\p{L}\d#]/u.test(text)) return;
    // The sums of page and line columns have the form of a range.
    const isTotal = TOTAL_LABEL.test(filledCells[0] ?? '');
    const isContent = !row.isIgnored && !isTotal && !this.readDirective(text);
    const isHeader =
      isContent && isHeaderRow(cells) && (this.followsHeader || !table?.isDataRow(cells));

    if (isHeader) {
      this.readHeader(cells);
    } else if (isContent) {
      const isInTable = table !== null && cells.length > 1;
      const rowEntries =
        isInTable && !table.isHeadingRow(cells, text)
          ? table.readRow(cells)
          : this.readText(isInTable ? text : row.text, row);
      for (const rowEntry of rowEntries) yield this.addEntry(row, rowEntry);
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
      // `[ID=<media id> <name>]` starts another list, whose name need not be the witness's.
      this.sections.addHeading(value.replace(/^\S+ /, ''), { isUncertain: true });
      this.highlighter = null;
    } else if (/^hl$/i.test(name)) {
      this.highlighter = value;
    }
    return true;
  }

  private readHeader(cells: string[]): void {
    const { sections, table } = this;
    const headers = table && this.followsHeader ? combineHeaderRows(table.headers, cells) : cells;
    const isRepeated = isEqual(headers, table?.headers);
    this.table = new TableReader(
      headers,
      sections,
      isRepeated ? table?.witnessCellIndexes : undefined,
    );
    const names = this.table.listHeaderNames(cells);
    if (names.length > 0) sections.addHeading(names.join(', '));
    else if (table && !isRepeated && sections.hasOpenSection()) sections.endSection();
  }

  private *readText(rowText: string, row: ListRow): Generator<RowEntry> {
    const { sections } = this;
    // A bare date among ranges is either the next day's heading or a cell that became a date.
    if (NUMERIC_DATE.test(rowText) && findDates(rowText)[0] && sections.hasOpenSection()) {
      yield { entry: { problem: 'spreadsheetValue', text: rowText, suggestions: [] } };
    }
    // A sentence after printed testimony may continue it, so a name in it need not be a heading.
    const isUncertain = row.followsTestimony && /[.,?]$/.test(rowText);
    for (const part of splitByWitness(removeDurations(rowText), sections)) {
      const { label, entries } = parseEntries(part.text, part.maskedText);
      applyLabels(sections, label, part.trailingLabel, isUncertain);
      for (const entry of entries) {
        this.hasLaterColumns ||= entry.problem === 'followsText';
        const isInLaterColumn = row.skipsFirstColumn && this.hasLaterColumns;
        applyUnreadableLabel(sections, entry);
        yield { entry: isInLaterColumn ? requireConfirmation(entry, 'followsText') : entry };
      }
      sections.endRow();
    }
  }

  private countEntryInColumn({ key, label, kind }: ListColumn): void {
    const column = this.columnByKey.get(key);
    if (column) column.entryCount += 1;
    else this.columnByKey.set(key, { key, label, kind, entryCount: 1 });
  }

  private addEntry(
    { rowNumber, lastRowNumber }: ListRow,
    { entry: parsedEntry, column, details, answeredRanges = [] }: RowEntry,
  ): ListEntry {
    if (column) this.countEntryInColumn(column);
    for (const textColumn of this.table?.textColumns ?? []) {
      if (details?.objectionsByColumn[textColumn.key]?.length) this.countEntryInColumn(textColumn);
    }
    // One position after a range without an end, or after a pair of positions, may belong to it.
    const { lastEntry } = this;
    const mayContinue =
      parsedEntry.problem === null &&
      (lastEntry?.problem === 'twoPositions' ||
        (lastEntry?.problem === 'unreadable' && OPEN_RANGE.test(lastEntry.text))) &&
      isEqual(parsedEntry.range.start, parsedEntry.range.end) &&
      this.sections.hasOpenSection();
    // `details` is copied by field, since an object spread is slow without a JIT.
    const entry = {
      id: (lastEntry?.id ?? -1) + 1,
      rowNumber,
      lastRowNumber,
      party: details ? details.party : this.highlighter,
      remarks: details?.remarks ?? [],
      objectionsByColumn: details?.objectionsByColumn ?? {},
      columnKey: column?.key ?? null,
      answeredRanges,
      ...(mayContinue ? requireConfirmation(parsedEntry, 'partialRange') : parsedEntry),
    };
    this.lastEntry = entry;
    this.followsTranscriptDirective = false;
    this.sections.addEntry(entry);
    return entry;
  }
}
