import { partition } from 'es-toolkit';
import type { LineRange } from '@/data/ranges/lineRange';
import { findDates } from '@/features/citations/findDates';
import type { ListColumn, ParsedEntry, RowDetails } from './designationList';
import { parseEntries, requireConfirmation } from './parseEntries';
import { readRangeColumn } from './readRangeColumn';
import type { SectionBuilder } from './SectionBuilder';
import {
  countKnownHeaders,
  createTableLayout,
  hasOtherWords,
  type RangeColumn,
  type TableLayout,
} from './tableLayout';
import { listTextColumns, readRowDetails, type TextColumn } from './textColumns';
import { applyLabels, applyUnreadableLabel } from './witnessLabels';

const DITTO = /^(?:"*|''|id\.?|same|ditto)$/i;
const DURATION = /^0\d?:\d\d/;

export interface RowEntry {
  entry: ParsedEntry;
  /** Absent outside a table. */
  column?: ListColumn;
  details?: RowDetails;
  answeredRanges?: LineRange[];
}

/** Reads the rows under one header row, and reports the witnesses that they name to `sections`. */
export class TableReader {
  textColumns: TextColumn[];
  private readonly layout: TableLayout;
  /** The primary column is first, since the others depend on its ranges and its label. */
  private readonly rangeColumns: RangeColumn[];
  private readonly rangeIndexes: number[];
  /** The current value of each of `layout.labelCells`. */
  private labelTexts: string[] = [];

  constructor(
    readonly headers: string[],
    private readonly sections: SectionBuilder,
    /** The cell indexes of the `textColumns` in which a cell has named a witness. */
    readonly witnessCellIndexes = new Set<number>(),
  ) {
    this.layout = createTableLayout(headers);
    const { rangeColumns } = this.layout;
    this.textColumns = listTextColumns(this.layout);
    this.rangeColumns = partition(rangeColumns, ({ kind }) => kind === 'primary').flat();
    this.rangeIndexes = rangeColumns.flatMap(({ cellIndexes }) => cellIndexes);
  }

  /** Lists the `headerCells` that may name a witness. A counter or objection column names a party. */
  listHeaderNames(headerCells: readonly string[]): string[] {
    const { sections } = this;
    const designationIndexes = this.rangeColumns
      .filter(({ kind }) => kind !== 'counter')
      .flatMap(({ cellIndexes }) => cellIndexes);
    return headerCells.filter((cell, cellIndex) =>
      designationIndexes.includes(cellIndex)
        ? hasOtherWords(cell) && sections.hasName(cell) && sections.mayNameWitness(cell)
        : !/object|counter|respon/i.test(cell) && sections.namesWitness(cell),
    );
  }

  /** True for a row such as `Doe | see counter-designation`, which only resembles a header row. */
  isDataRow(cells: readonly string[]): boolean {
    const repeatsHeader = cells.some((cell, index) => cell && cell === this.headers[index]);
    return !repeatsHeader && countKnownHeaders(cells) < 2;
  }

  /** True if `cells`, whose joined text is `text`, are a heading between the table's rows. */
  isHeadingRow(cells: readonly string[], text: string): boolean {
    const { layout, rangeIndexes, sections } = this;
    const hasPosition = /\d[:.]\d/.test(text);
    // Most rows hold a range, so this test comes before the slower ones.
    if (hasPosition && cells.filter(Boolean).length > 1) return false;
    const filledIndexes = cells.flatMap((cell, index) => (cell === '' ? [] : [index]));
    if (layout.labelCells.some(({ cellIndex }) => filledIndexes.includes(cellIndex))) {
      return filledIndexes.length === 1 && parseEntries(text).label === text;
    }
    const firstIndex = cells.findIndex((cell) => /\p{L}/u.test(cell));
    const firstCell = cells[firstIndex];
    if (firstCell === undefined || hasPosition) return false;
    if (rangeIndexes.some((index) => /^\W*\d+[-\d. ]*$/.test(cells[index] ?? ''))) return false;
    // Text to the right of the ranges usually continues the cell above it.
    if (firstIndex > (rangeIndexes[0] ?? 0)) return sections.mayNameTranscript(firstCell);
    return filledIndexes.length === 1 || findDates(text).length > 0 || sections.hasName(firstCell);
  }

  /** The caller adds each entry to `sections` before it requests the next, whose witness can differ. */
  *readRow(cells: readonly string[]): Generator<RowEntry> {
    const { headers, sections } = this;
    this.readLabelCells(cells);
    // Cells beyond the header row are in columns without a name.
    if (cells.length > headers.length && cells.slice(headers.length).some(Boolean)) {
      const paddedHeaders = cells.map((_, index) => headers[index] ?? '');
      this.textColumns = listTextColumns({ ...this.layout, headers: paddedHeaders });
    }
    this.readTextCells(cells);

    const primaryRanges: LineRange[] = [];
    for (const column of this.rangeColumns) {
      const parts = readRangeColumn(cells, column, sections);
      if (parts.length === 0) continue;
      const details = readRowDetails(cells, this.textColumns, column);
      const isPrimary = column.kind === 'primary';
      const answeredRanges = column.kind === 'counter' ? primaryRanges : [];
      for (const { label, trailingLabel, entries } of parts) {
        if (isPrimary || trailingLabel !== null || sections.hasName(label)) {
          applyLabels(sections, label, trailingLabel);
        }
        for (const entry of isPrimary ? entries : []) {
          if (entry.problem === null) primaryRanges.push(entry.range);
          else applyUnreadableLabel(sections, entry);
        }
        for (const parsedEntry of entries) {
          const entry = details.isQualified
            ? requireConfirmation(parsedEntry, 'qualifyingRemark')
            : parsedEntry;
          yield { entry, column, details, answeredRanges };
        }
      }
    }
    // Ranges that an objection or an unknown column cites are offered, but not selected.
    for (let cellIndex = 0; cellIndex < cells.length; cellIndex += 1) {
      const cell = cells[cellIndex] as string;
      if (this.rangeIndexes.includes(cellIndex) || !/\d:\d/.test(cell) || DURATION.test(cell))
        continue;
      const header = headers[cellIndex] ?? '';
      const column: ListColumn = { key: `${cellIndex} ${header}`, label: header, kind: 'other' };
      const { label, entries } = parseEntries(cell);
      for (const parsedEntry of entries) {
        const entry = sections.mayNameWitness(label)
          ? requireConfirmation(parsedEntry, 'followsText', `${label} ${parsedEntry.text}`)
          : parsedEntry;
        yield { entry, column };
      }
    }
    sections.endRow();
  }

  /** An empty label cell repeats the one above, unless a cell to its left has changed. */
  private readLabelCells(cells: readonly string[]): void {
    let hasChanged = false;
    this.labelTexts = this.layout.labelCells.map(({ cellIndex, kind }, index) => {
      const cell = cells[cellIndex] ?? '';
      const previousText = this.labelTexts[index] ?? '';
      if (DITTO.test(cell)) return hasChanged ? '' : previousText;
      const text = kind === 'volume' && !/^vol/i.test(cell) ? `Vol. ${cell}` : cell;
      hasChanged ||= text !== previousText;
      return text;
    });
    if (!hasChanged) return;
    const isWitness = this.hasWitnessLabel();
    this.sections.addHeading(this.labelTexts.filter(Boolean).join(', '), { isWitness });
  }

  private hasWitnessLabel(): boolean {
    return this.layout.labelCells.some(
      ({ kind }, index) => kind === 'witness' && this.labelTexts[index],
    );
  }

  /** Applies a witness's name in a column whose header does not identify it as the witness column. */
  private readTextCells(cells: readonly string[]): void {
    const { sections, witnessCellIndexes } = this;
    const hasWitnessCell = this.hasWitnessLabel();
    let hasUnknownName = false;
    let possibleWitness: string | undefined;
    for (const { cellIndex, role, mayHoldWitness } of this.textColumns) {
      const cell = cells[cellIndex] ?? '';
      if (!mayHoldWitness || !/\p{L}/u.test(cell)) continue;
      if (role === 'remark' || role === 'number') {
        if (sections.namesWitness(cell)) witnessCellIndexes.add(cellIndex);
        const isLabel =
          role === 'number' || witnessCellIndexes.has(cellIndex) || /\bvol/i.test(cell);
        if (isLabel && sections.mayNameTranscript(cell)) return sections.addRowLabel(cell);
        hasUnknownName ||= !hasWitnessCell && sections.mayNameWitness(cell);
      } else if (role === 'topic' && /\bvol/i.test(cell) && sections.mayNameTranscript(cell)) {
        return sections.addRowLabel(cell);
      } else if (!hasWitnessCell && sections.isWitnessName(cell)) {
        // An objection or a topic can cite a witness, but a name alone suggests a witness column.
        witnessCellIndexes.add(cellIndex);
        possibleWitness ??= cell;
      } else if (!hasWitnessCell && witnessCellIndexes.has(cellIndex)) {
        hasUnknownName ||= sections.mayNameWitness(cell);
      }
    }
    // The name may be a remark. With one section for each remark, the user would assign them all.
    if (hasUnknownName) sections.endSection();
    if (possibleWitness !== undefined) sections.addPossibleWitness(possibleWitness);
  }
}
