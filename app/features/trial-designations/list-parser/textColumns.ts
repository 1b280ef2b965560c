import { maskOtherNumbers } from '@/features/citations/maskOtherNumbers';
import type { ListColumn, RowDetails } from './designationList';
import { isQualifying } from './parseEntries';
import { getCell } from './readRangeColumn';
import { getHeaderWords, type RangeColumn, type TableLayout } from './tableLayout';

type TextRole =
  'party' | 'objection' | 'argument' | 'status' | 'testimony' | 'number' | 'topic' | 'remark';

/** A column that holds neither ranges nor the witness, volume or date. */
export interface TextColumn extends ListColumn {
  cellIndex: number;
  role: TextRole;
  /** False if the header says whose name the column holds, as `Designated by` does. */
  mayHoldWitness: boolean;
  /** The range column that it describes; undefined if it describes the whole row. */
  subject: RangeColumn | undefined;
}

/** The first match applies, so `Objecting party` and `Response to objection` hold no objections. */
const ROLE_PATTERNS: [TextRole, RegExp][] = [
  ['argument', /\b(?:objecting|objected by|respon|repl(?:y|ies)|ruling|decision)/],
  ['party', /\b(?:party|side|proponent|designator|(?:designated|offered|countered) by)\b/],
  ['objection', /\b(?:obj(?:ection)?s?|grounds?|basis)\b/],
  ['status', /\b(?:status|disposition)\b/],
  ['testimony', /\b(?:text|testimony|quote|question|answer)\b/],
  ['number', /^$|\b(?:no|number|id|item|row|duration|time|length|count|total)\b/],
  ['topic', /\b(?:topic|issue|subject|categor|exhibit)/],
];
// Does not match `Objections and counter-designations`, both of which concern the designation.
const ABOUT_COUNTER = /\b(?:to|on|re) (?:\w+ ){0,2}counter|^counter(?:ing|ed| obj| party| resp)/;
// A party is often a witness too. Under `Party` alone, a name can also be the party who testified.
const ACTING_PARTY =
  /\b(?:proponent|designator|(?:designat|offer|counter|object|respond)(?:ing (?:party|side)|ed by))\b/;
const WITHDRAWAL = /(?<!objections? (?:is |are )?)\b(?:withdr[ae]w|stricken)/i;
const ACTIVE_STATUS = /^(?:active|added|agreed|designated|final|included?|new|ok|served|yes)$/i;
const NEGATIVE_VALUE = /^(?:no?|false)$/i;

/** Returns `plaintiff` for `Plaintiff's Objections`. */
function getOwner(header: string): string | undefined {
  return /^(?:(.+?)'s?\s|(plaintiff|defendant))/.exec(header.toLowerCase())?.slice(1).join('');
}

export function listTextColumns({ headers, rangeColumns, labelCells }: TableLayout): TextColumn[] {
  const otherIndexes = new Set([
    ...rangeColumns.flatMap(({ cellIndexes }) => cellIndexes),
    ...labelCells.map(({ cellIndex }) => cellIndex),
  ]);
  const primary = rangeColumns.find(({ kind }) => kind === 'primary') ?? rangeColumns[0];
  const counters = rangeColumns.filter(({ kind }) => kind === 'counter');
  const columns: TextColumn[] = [];
  headers.forEach((label, cellIndex) => {
    if (otherIndexes.has(cellIndex)) return;
    const name = getHeaderWords(label).join(' ');
    const role = ROLE_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0] ?? 'remark';
    const counterToLeft = counters
      .filter((item) => Math.min(...item.cellIndexes) < cellIndex)
      .at(-1);
    let subject = ['party', 'objection', 'argument'].includes(role) ? primary : undefined;
    let isCertain = true;
    if (subject && ABOUT_COUNTER.test(name)) {
      subject = counterToLeft ?? counters[0] ?? primary;
    } else if (role === 'objection' && counterToLeft && counterToLeft !== primary) {
      // The party that owns the primary column objects to the counters. If the headers name no
      // owners, only a second objection column concerns the counters.
      const [owner, primaryOwner] = [getOwner(label), getOwner(primary?.label ?? '')];
      const hasOwners = owner !== undefined && primaryOwner !== undefined;
      const isSecond = columns.some((column) => column.role === role && column.subject === primary);
      if (hasOwners ? owner === primaryOwner : isSecond) subject = counterToLeft;
      isCertain = hasOwners || isSecond || /\bto (?:\w+ ){0,2}designation/.test(name);
    }
    const kind = isCertain ? 'objection' : 'unclearObjection';
    const key = `text ${cellIndex} ${label}`;
    const mayHoldWitness = !ACTING_PARTY.test(name);
    columns.push({ key, label, kind, cellIndex, role, subject, mayHoldWitness });
  });
  return columns;
}

/** True if `cell` may limit or cancel the ranges of its row. */
function isQualifyingCell(cell: string, { role, label }: TextColumn): boolean {
  if (role === 'testimony' || role === 'party') return false;
  if (role === 'objection' || role === 'argument') return WITHDRAWAL.test(cell);
  if (role === 'status') return !ACTIVE_STATUS.test(cell);
  // `Withdrawn: yes` and `Include: no` cancel a range, and a number under `Except lines` limits it.
  if (isQualifying(label.replace(/\d/g, '')) && (role === 'remark' || role === 'topic')) {
    return !NEGATIVE_VALUE.test(cell);
  }
  if (NEGATIVE_VALUE.test(cell)) return true;
  if (role === 'number') return /\p{L}{3}/u.test(cell) && isQualifying(cell.replace(/\d/g, ''));
  return !/^[\d.]+$/.test(cell) && isQualifying(maskOtherNumbers(cell));
}

type QualifiedDetails = RowDetails & { isQualified: boolean };

/** Reads what the text cells of a row say about the ranges in `rangeColumn`. */
export function readRowDetails(
  cells: readonly string[],
  textColumns: readonly TextColumn[],
  rangeColumn: RangeColumn,
): QualifiedDetails {
  const details: QualifiedDetails = {
    party: null,
    remarks: [],
    objectionsByColumn: {},
    isQualified: false,
  };
  for (const column of textColumns) {
    const { role, label, subject } = column;
    if (subject && subject !== rangeColumn) continue;
    const cell = getCell(cells, column.cellIndex);
    if (role === 'party') details.party ||= cell;
    if (cell === '' || role === 'party' || role === 'testimony') continue;
    const isCellQualifying = isQualifyingCell(cell, column);
    details.isQualified ||= isCellQualifying;
    if (role === 'objection') {
      const objections = cell.split(/[;\n]/).map((objection) => objection.trim());
      details.objectionsByColumn[column.key] = objections.filter(
        (objection) => !/^(?:no objections?\.?)?$/i.test(objection),
      );
    } else if (role !== 'number' || isCellQualifying || /\p{L}{3}/u.test(cell)) {
      details.remarks.push(label ? `${label}: ${cell}` : cell);
    }
  }
  return details;
}
