// What a row between two pages can print: a page number, a stamp or a page label.
import { maxBy } from 'es-toolkit';
import type { PageNumberForm, PrintedNumber, Row } from './parserTypes';

/**
 * More than twice the width of a page. It bounds the cost of the patterns for a header or footer.
 */
export const MAX_MARGIN_ROW_LENGTH = 200;

// `12`, `1,201`, `3-1201` or `III - 1201`. The groups are the volume prefix and the digits.
const NUMBER = String.raw`((?:[IVX]{1,5}|\d\d?)(?: ?[-–] ?|[:/.](?=\d{4})))?(\d\d?[,.]\d{3}|\d{1,6})`;
const BARE_NUMBER = new RegExp(String.raw`^(?:[-–—[(] ?)?${NUMBER}(?: ?[-–—\]).])?$`);
const SPACED_THOUSANDS = /^(\d\d?) (\d{3})$/;
const LABELED_NUMBER = new RegExp(
  String.raw`(?:^|[\s[(-])(?:page|pg\.?|p\.)(?: no\.)?[ :#]{0,6}${NUMBER}(?![\w:,(-]|\.\d)`,
  'i',
);
const NUMBER_AT_START = new RegExp(String.raw`^${NUMBER}\s`);
const NUMBER_AT_END = new RegExp(String.raw`\s${NUMBER}$`);
const NUMBER_IN_MIDDLE = new RegExp(String.raw`\s\s${NUMBER}\s\s`);
export const NUMBER_AT_LINE_END = new RegExp(String.raw`\s{4}(?:[Pp]age |PAGE )?${NUMBER}$`);
/** Holds a wide gap, `Page ` and the longest NUMBER. */
const MAX_LINE_END_LENGTH = 24;
/** A number at the left margin can be right-aligned in a field of 4 columns. */
const MAX_MARGIN_INDENT = 3;
/** Rows are 60 to 80 columns wide, so a centered number ends near column 40. */
const MAX_CENTERED_ROW_LENGTH = 50;

// `Page 1 of 3`, `Exhibit 4, Page 1`, `Ex. 4 at 1` and `Ex. A - 12` count the sheets of a filing.
const SHEET_STAMP =
  /(?:\b(?:page|pg\.?):? {0,3})?\b\d+ {1,3}of {1,3}\d+\b|\bpage \d+ ?\/ ?\d+|^(?:exhibit|exh?\.?|attachment|appendix) \w{1,3} +\d+$|\b(?:exhibit|exh?\.?|attachment|appendix) [\w-]{1,6}(?:[ ,:–-]{1,4}(?:page|pg\.?|p\.|at) ?| ?[-–] ?)\d+/gi;
// A number with a label that no reporter uses for a page: `PageID #: 4501`, `Bates No. 301`,
// `Sheet 2`, a fax machine's `P.002`, and a record's or a party's abbreviation such as `CT 301`.
const LABELED_STAMP =
  /\b(?:Page ?ID|PAGE ?ID|Bates|BATES|Sheet|SHEET)(?: N[Oo]\.?)?[ #:]{1,4}\d+|\bP\. ?0\d+$|(?:^|(?<=\s\s))(?:R\.|CT|CP|CR|ROA|PLTF?|DEFT?|PLF|DEX|PEX)\.? \d+$/g;
// `ACME000123`, `Acme 000123`, `ACME 4410`, an appendix's `JA 123` or `A-123`, and an indented `000123`.
const BATES_NUMBER =
  /\b(?!Page|PAGE)[A-Z][\w.-]{0,20}?(?:[ _-]?0\d{3,}|[A-Z_]\d{3,})\b|(?<=^|\s\s)(?!PAGE|TR|RT)[A-Z][A-Z_-]{1,20} \d{4,}$|\b(?:J\.?A\.?|S?ER|AR|App(?:x|endix)?\.?|APPX?\.?)[ -]?\d+\b|(?<![\w-])[A-HJ-UWYZ]-\d+$|\s{4}0\d{5,}$/g;
// BATES_NUMBER is slow on a footer in capitals, whose phone number does not pass this test.
const POSSIBLE_BATES_NUMBER = /0\d{3}|[A-Za-z._][ _-]?\d|- \d/;
const BARE_BATES_NUMBER = /^0\d{5,}$/;
const PLAIN_PAGE_NUMBER = /^(?:page )?\d{1,5}$/i;
// `ii`, `45A`, `45.1` or `3-100`, alone or at the end of a header.
const PAGE_LABEL =
  /(?:^|\s\s|\b(?:Page|PAGE) )\s?[-([]? ?([ivx]{1,6}|[IVX]{1,6}|\d{1,5}(?:[ -]?[A-Za-z]|\([a-z]\)|\.\d\d?| ?[-–] ?\d{1,5}))(?: ?[-)\]])?$/;

/** Returns `text` with spaces in place of each stamp that a filing or a production added. */
export function blankStamps(text: string): string {
  // The patterns skip the indentation, where each would otherwise be tried at every column.
  const words = text.trimStart();
  const indentation = text.slice(0, text.length - words.length);
  if (PLAIN_PAGE_NUMBER.test(words) || !/\d/.test(words)) return text;
  const blankStamp = (stamp: string): string => ' '.repeat(stamp.length);
  if (BARE_BATES_NUMBER.test(words)) return indentation.length > MAX_MARGIN_INDENT ? '' : text;
  const unlabeledWords = words.replace(SHEET_STAMP, blankStamp).replace(LABELED_STAMP, blankStamp);
  const hasBatesNumber = POSSIBLE_BATES_NUMBER.test(unlabeledWords);
  return (
    indentation +
    (hasBatesNumber ? unlabeledWords.replace(BATES_NUMBER, blankStamp) : unlabeledWords)
  ).trimEnd();
}

/** Returns what `row` prints in place of a whole page number, or null. */
export function readPageLabel({ text }: Row): string | null {
  return text.length > MAX_MARGIN_ROW_LENGTH ? null : (PAGE_LABEL.exec(text)?.[1] ?? null);
}

/**
 * True if a number of this `form` is likely a page number even without an adjacent one in sequence.
 */
export function isExplicitForm(form: PageNumberForm): boolean {
  return !form.startsWith('row') && form !== 'firstLineEnd';
}

export function readPrintedNumbers(row: Row): readonly PrintedNumber[] {
  return (row.printedNumbers ??= parsePrintedNumbers(row));
}

function parsePrintedNumbers(row: Row): PrintedNumber[] {
  if (row.text.length > MAX_MARGIN_ROW_LENGTH) return [];
  const rowText = blankStamps(row.text);
  const text = rowText.trimStart();
  const bare = BARE_NUMBER.exec(text.replace(SPACED_THOUSANDS, '$1,$2'));
  if (bare) {
    if (rowText.length - text.length <= MAX_MARGIN_INDENT)
      return createNumbers(row, 'margin', bare);
    const isCentered = rowText.length <= MAX_CENTERED_ROW_LENGTH;
    return createNumbers(row, isCentered ? 'centered' : 'rightAligned', bare);
  }
  const labelMatch = LABELED_NUMBER.exec(text);
  if (labelMatch) return createNumbers(row, 'labelled', labelMatch);
  if (!/\d/.test(text)) return [];
  return [
    ...createNumbers(row, 'rowStart', NUMBER_AT_START.exec(text)),
    ...createNumbers(row, 'rowMiddle', NUMBER_IN_MIDDLE.exec(text)),
    ...createNumbers(row, 'rowEnd', NUMBER_AT_END.exec(text)),
  ];
}

/** Reads the page number that the first line of a page can carry. */
export function readFirstLineNumbers(row: Row): PrintedNumber[] {
  const value = row.prefix?.page;
  if (value) return [{ row, value, form: 'joined', volumePrefix: '', isZeroPadded: true }];
  if (!/\d$/.test(row.text.slice(-1))) return [];
  const text = row.text.slice(row.prefix?.endOffset);
  return createNumbers(
    row,
    'firstLineEnd',
    NUMBER_AT_LINE_END.exec(text.slice(-MAX_LINE_END_LENGTH)),
  );
}

function createNumbers(
  row: Row,
  form: PageNumberForm,
  match: RegExpExecArray | null,
): PrintedNumber[] {
  if (!match) return [];
  const digits = match[2] ?? '';
  const value = Number(digits.replace(/[,.]/, ''));
  if (value === 0) return [];
  return [{ row, value, form, volumePrefix: match[1] ?? '', isZeroPadded: digits[0] === '0' }];
}

/**
 * Returns for each gap by how much a number has changed since the previous gap, in a row that differs
 * only in its digits. The largest change counts, and 0 means that no number changed.
 */
export function getStampSteps(gaps: readonly (readonly Row[])[]): number[] {
  const getNumbers = (text = ''): number[] => (text.match(/\d+/g) ?? []).map(Number);
  let previousTexts = new Map<string, string>();
  return gaps.map((gap) => {
    const texts = new Map(gap.map(({ text }) => [text.replace(/[\d\s]+/g, ''), text]));
    const steps = [...texts].flatMap(([words, text]) => {
      const previousNumbers = getNumbers(previousTexts.get(words));
      return getNumbers(text).map((value, index) => value - (previousNumbers[index] ?? value));
    });
    previousTexts = texts;
    return maxBy(steps, Math.abs) ?? 0;
  });
}
