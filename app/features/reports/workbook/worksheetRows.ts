import { escape, sumBy } from 'es-toolkit';
import { utils } from 'xlsx';
import type { YieldPoint } from '@/data/core/progress';
import type { Worksheet, WorksheetCell } from '@/data/core/report';
import { t } from '@/i18n';
import { CELL_STYLE_INDEXES } from './cellStyles';

const MILLISECONDS_PER_DAY = 86_400_000;
const SERIAL_DATE_EPOCH = Date.UTC(1899, 11, 30);
// A cell holds 32,767 UTF-16 code units. This leaves room for the continuation mark.
const MAX_PART_LENGTH = 32_000;
// In UTF-16 code units: the XML that is collected before it is encoded.
const BATCH_LENGTH = 65_536;

function findSplitOffset(text: string): number {
  const lineEndOffset = text.lastIndexOf('\n', MAX_PART_LENGTH - 1) + 1;
  if (lineEndOffset > 0) return lineEndOffset;
  const isWithinSurrogatePair = (text.codePointAt(MAX_PART_LENGTH - 1) ?? 0) > 0xffff;
  return MAX_PART_LENGTH - Number(isWithinSurrogatePair);
}

function splitText(text: string): string[] {
  const parts: string[] = [];
  let remainder = text;
  while (remainder.length > MAX_PART_LENGTH) {
    const offset = findSplitOffset(remainder);
    parts.push(remainder.slice(0, offset));
    remainder = remainder.slice(offset);
  }
  return [...parts, remainder].map((part, index) =>
    index === 0 ? part : `${t('reports.document.cellContinued')}\n${part}`,
  );
}

function isTooLong(cell: WorksheetCell): cell is string {
  return typeof cell === 'string' && cell.length > MAX_PART_LENGTH;
}

/**
 * Continues text past the cell limit in further rows. They repeat the other cells, so that sorting
 * and filtering keep the rows together.
 */
function splitLongCells(row: WorksheetCell[]): WorksheetCell[][] {
  if (!row.some(isTooLong)) return [row];
  const partsByColumn = row.map((cell) => (isTooLong(cell) ? splitText(cell) : null));
  const rowCount = Math.max(...partsByColumn.map((parts) => parts?.length ?? 1));
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    row.map((cell, columnIndex) => {
      const parts = partsByColumn[columnIndex];
      return parts ? (parts[rowIndex] ?? '') : cell;
    }),
  );
}

export function concatenateBytes(parts: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(parts, (part) => part.length));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Collects XML as UTF-8, in batches, since a string of a whole worksheet would be several times larger. */
export class XmlBuffer {
  private readonly encoder = new TextEncoder();
  private readonly batches: Uint8Array[] = [];
  private pendingXml = '';

  append(xml: string): void {
    this.pendingXml += xml;
    if (this.pendingXml.length < BATCH_LENGTH) return;
    this.batches.push(this.encoder.encode(this.pendingXml));
    this.pendingXml = '';
  }

  /** Returns the collected XML between `prefix` and `suffix`, and empties the buffer. */
  takeBytes(prefix: string, suffix: string): Uint8Array {
    const parts = [
      this.encoder.encode(prefix),
      ...this.batches.splice(0),
      this.encoder.encode(this.pendingXml + suffix),
    ];
    this.pendingXml = '';
    return concatenateBytes(parts);
  }
}

// XML cannot hold control characters. Spreadsheet programs read `_x0041_` as the character with that
// code, so text that looks like this is itself escaped.
function escapeCharacters(text: string): string {
  return text.replace(
    /[\0-\x08\x0b-\x1f\ufffe\uffff]|_(?=x[0-9a-f]{4}_)/gi,
    (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
}

/** The workbook's table of strings. Numbers and Quick Look on iOS do not read inline strings. */
export class SharedStrings {
  readonly xml = new XmlBuffer();
  private readonly indexByText = new Map<string, number>();

  getIndex(text: string): number {
    let index = this.indexByText.get(text);
    if (index === undefined) {
      index = this.indexByText.size;
      this.indexByText.set(text, index);
      this.xml.append(`<si><t xml:space="preserve">${escape(text)}</t></si>`);
    }
    return index;
  }
}

function escapeCell(cell: WorksheetCell): WorksheetCell {
  return typeof cell === 'string' ? escapeCharacters(cell) : cell;
}

/** Returns the `<row>` elements of a worksheet: its titles, its header and its rows. */
export async function writeRows(
  { titleRows, columns, rows }: Worksheet,
  sharedStrings: SharedStrings,
  yieldIfDue: YieldPoint,
): Promise<{ xml: XmlBuffer; rowCount: number }> {
  const xml = new XmlBuffer();
  const columnNames = columns.map((_, index) => utils.encode_col(index));
  let rowCount = 0;

  function appendRow(cells: readonly WorksheetCell[], textStyleIndex: number): void {
    rowCount += 1;
    const cellsXml = cells.map((cell, index) => {
      const start = `<c r="${columnNames[index]}${rowCount}"`;
      if (typeof cell === 'string') {
        return `${start} s="${textStyleIndex}" t="s"><v>${sharedStrings.getIndex(cell)}</v></c>`;
      }
      // Date.parse reads `YYYY-MM-DD` as UTC, so the serial number is whole in every time zone.
      const serialDate = (Date.parse(cell.date) - SERIAL_DATE_EPOCH) / MILLISECONDS_PER_DAY;
      return `${start} s="${CELL_STYLE_INDEXES.date}"><v>${serialDate}</v></c>`;
    });
    xml.append(`<row r="${rowCount}">${cellsXml.join('')}</row>`);
  }

  for (const title of titleRows) appendRow([escapeCell(title)], CELL_STYLE_INDEXES.title);
  appendRow(
    columns.map(({ header }) => escapeCell(header)),
    CELL_STYLE_INDEXES.header,
  );
  for (const row of rows) {
    for (const part of splitLongCells(row))
      appendRow(part.map(escapeCell), CELL_STYLE_INDEXES.text);
    await yieldIfDue();
  }
  return { xml, rowCount };
}
