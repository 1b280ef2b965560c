// Restores the paragraphs of text that was copied from a PDF or saved with line breaks.

/**
 * Replaces a hyphen at the end of a row, which either divides one word (`investi-gating`) or joins
 * two (`non-return`). It is U+2010, which displays as a hyphen. parseQuotation resolves it.
 */
export const ROW_END_HYPHEN = '\u2010';

/** Text that was wrapped to a page has shorter rows, so a longer row is a whole paragraph. */
const MAX_WRAPPED_ROW_LENGTH = 110;
/** Fewer consecutive numbers at the start of rows can be figures of the text. */
const MIN_LINE_NUMBER_COUNT = 3;
/** Pleading paper has at least this many numbers on a page. */
const MIN_FULL_PAGE_NUMBER_COUNT = 20;
/** A single-spaced quotation or heading has up to this many rows for each line number. */
const MAX_ROWS_PER_LINE_NUMBER = 3;

const LINE_NUMBER = /^\s*([1-9]\d?)(?:\s+|$)/;
/** Some viewers copy a page's column of line numbers as one row. */
const LINE_NUMBER_COLUMN = /^\s*1 2 3 4 5 6 7 8 9(?: [1-3]\d)+\s*$/;

interface NumberedRow {
  rowIndex: number;
  /** The index among the rows that are not blank. */
  textIndex: number;
  /** False if the row has only its number. */
  hasText: boolean;
  /** True if a nearby row starts with the same number, so that either can be a figure of the text. */
  isAmbiguous: boolean;
}

/** Finds the sequences of nearby rows that start with consecutive numbers. */
function findNumberSequences(rows: readonly string[]): NumberedRow[][] {
  const sequences: NumberedRow[][] = [];
  const sequenceByLastNumber = new Map<number, NumberedRow[]>();
  let textIndex = 0;
  function findNearbyRow(number: number): NumberedRow | undefined {
    const row = sequenceByLastNumber.get(number)?.at(-1);
    return row && textIndex - row.textIndex <= MAX_ROWS_PER_LINE_NUMBER ? row : undefined;
  }
  rows.forEach((row, rowIndex) => {
    if (row.trim() !== '') textIndex += 1;
    const [prefix, digits] = LINE_NUMBER.exec(row) ?? [];
    if (digits === undefined) return;
    const number = Number(digits);
    const duplicate = findNearbyRow(number);
    if (duplicate) {
      Object.assign(duplicate, { textIndex, isAmbiguous: true });
      return;
    }
    const sequence = (findNearbyRow(number - 1) && sequenceByLastNumber.get(number - 1)) ?? [];
    if (sequence.length === 0) sequences.push(sequence);
    else sequenceByLastNumber.delete(number - 1);
    sequence.push({ rowIndex, textIndex, hasText: prefix !== row, isAmbiguous: false });
    sequenceByLastNumber.set(number, sequence);
  });
  return sequences;
}

/**
 * Drops the rows at the ends of `sequence` that can start with a figure of the text: one with text
 * after a column of numbers and, in a short sequence, those that are not adjacent to the rest.
 */
function trimSequence(sequence: readonly NumberedRow[]): readonly NumberedRow[] {
  if (sequence.slice(0, -1).every(({ hasText }) => !hasText))
    return sequence.filter(({ hasText }) => !hasText);
  if (sequence.length >= MIN_FULL_PAGE_NUMBER_COUNT) return sequence;
  const precedesNumberedRow = ({ textIndex }: NumberedRow, index: number): boolean =>
    sequence[index + 1]?.textIndex === textIndex + 1;
  const startIndex = sequence.findIndex(precedesNumberedRow);
  if (startIndex === -1) return [];
  return sequence.slice(startIndex, sequence.findLastIndex(precedesNumberedRow) + 2);
}

/** Removes the line numbers of pleading paper, and the blank rows between the numbered ones. */
export function removeLineNumbers(rows: readonly string[]): string[] {
  const result = rows.map((row) => (LINE_NUMBER_COLUMN.test(row) ? null : row));
  for (const sequence of findNumberSequences(rows).map(trimSequence)) {
    const [first, last] = [sequence[0], sequence.at(-1)];
    if (!first || !last || sequence.length < MIN_LINE_NUMBER_COUNT) continue;
    for (const { rowIndex, isAmbiguous } of sequence) {
      if (!isAmbiguous) result[rowIndex] = (rows[rowIndex] as string).replace(LINE_NUMBER, '');
    }
    for (let rowIndex = first.rowIndex; rowIndex <= last.rowIndex; rowIndex += 1) {
      if (result[rowIndex]?.trim() === '') result[rowIndex] = null;
    }
  }
  return result.filter((row) => row !== null);
}

const SENTENCE_END = /(?:[.?!:]["”’')\]]*|\[\d+\])$/;
const CITATION_ABBREVIATION = /\b(?:Dep|Depo|Tr|Exh?|[Vv]ol|Mrs?|Ms|Dr|v|[A-Z])\.$/;
const PARAGRAPH_OPENING = /^(?:\s|[QA][.:]\s|Answer:|\[\d+\]\s)/;
const HEADING = /^[^a-z]*[A-Z]{2}["”]?$/;
const PAGE_NUMBER = /^(?:[-–] ?)?\d{1,3}(?: ?[-–])?$/;

function getRowSeparator(previousEnding: string, row: string): string {
  if (!previousEnding.endsWith('-')) return ' ';
  // A speaker who is interrupted in mid-word also ends on a hyphen, and `A.` follows.
  const isHyphenated = /[\p{L}\]]-$/u.test(previousEnding) && /^(?![QA][.:])[\p{L}[]/u.test(row);
  return isHyphenated ? ROW_END_HYPHEN : ' ';
}

/** Returns the paragraphs of `rows`. */
export function joinWrappedRows(rows: readonly string[]): string[] {
  const isWrapped = rows.every((row) => row.length <= MAX_WRAPPED_ROW_LENGTH);
  const paragraphs: string[] = [];
  let previousRow = '';
  let [followsBlankRow, followsIndentedRow] = [false, false];
  for (const row of rows) {
    const trimmedRow = row.trim();
    if (followsBlankRow && PAGE_NUMBER.test(trimmedRow)) continue;
    if (trimmedRow !== '') {
      // The two patterns match at most 12 characters, and would scan all of a long row.
      const ending = previousRow.slice(-12);
      const endsInAbbreviation =
        CITATION_ABBREVIATION.test(ending) || (ending.endsWith('No.') && /^\d/.test(trimmedRow));
      const endsSentence = SENTENCE_END.test(ending) && !endsInAbbreviation;
      const startsParagraph =
        previousRow === '' ||
        previousRow.length > MAX_WRAPPED_ROW_LENGTH ||
        (followsBlankRow && HEADING.test(previousRow)) ||
        /^(?:Q[.:]|Question:|\[\d+\])\s/.test(trimmedRow) ||
        (endsSentence &&
          (!isWrapped || followsBlankRow || followsIndentedRow || PARAGRAPH_OPENING.test(row)));
      const separator = getRowSeparator(ending, trimmedRow);
      paragraphs.push(startsParagraph ? trimmedRow : paragraphs.pop() + separator + trimmedRow);
      previousRow = trimmedRow;
      followsIndentedRow = /^\s/.test(row);
    }
    followsBlankRow = trimmedRow === '';
  }
  return paragraphs.map((paragraph) => paragraph.replaceAll(`-${ROW_END_HYPHEN}`, ROW_END_HYPHEN));
}
