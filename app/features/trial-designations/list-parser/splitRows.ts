import Papa from 'papaparse';
import { countKnownHeaders, isHeaderRow } from './tableLayout';

const DELIMITERS = ['\t', ',', ';', '|'];
/** Several pages of caption can precede the header row. The limit bounds the time spent searching. */
const HEADER_SEARCH_LENGTH = 20_000;

/** Reduces the dashes, quotes and spaces that word processors substitute to their ASCII forms. */
export function normalizeListText(text: string): string {
  const asciiText = /[^\t -~]/.test(text)
    ? text
        .normalize('NFKC')
        .replace(/[\u200B-\u200F\u2060\uFEFF]/g, '')
        // U+FFFD between digits is an en dash that another program decoded wrongly.
        .replace(/[\u00AD\u001E\u2010-\u2015\u2212]|(?<=\d ?)\uFFFD(?= ?\d)/g, '-')
        .replace(/[“”]/g, '"')
        .replace(/[‘’]/g, "'")
        .replace(/[^\S\t\n]/g, ' ')
    : text;
  if (!asciiText.includes('  ')) return asciiText.trim();
  // A wide gap between numbers separates the columns of a table that is laid out with spaces.
  return asciiText
    .replace(/(?<=\d) {3,}(?=\d)/g, '\t')
    .replace(/ {2,}/g, ' ')
    .trim();
}

function parseRows(text: string, delimiter: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  // An unbalanced quote is a typed character. As a CSV quote it would make the following rows one cell.
  return errors.length === 0 ? data : text.split('\n').map((line) => line.split(delimiter));
}

function isDelimitedHeader(line: string, delimiter: string): boolean {
  if (!line.includes(delimiter)) return false;
  const cells = (parseRows(line, delimiter)[0] ?? []).map(normalizeListText);
  // "Plaintiff's Designations, Jordan Doe" is a sentence; "Start Page, Start Line" is a header.
  const isProse =
    /[,;]/.test(delimiter) &&
    line.includes(`${delimiter} `) &&
    countKnownHeaders(cells) < 2 &&
    !cells
      .slice(1)
      .every((cell) => /^(?:objections?|responses?|rulings?|notes?|status)$/i.test(cell));
  return !isProse && isHeaderRow(cells);
}

function detectDelimiter(text: string): string | null {
  for (const line of text.slice(0, HEADER_SEARCH_LENGTH).split('\n')) {
    if (!/\p{L}{2}/u.test(line)) continue;
    const delimiter = DELIMITERS.find((candidate) => isDelimitedHeader(line, candidate));
    if (delimiter) return delimiter;
  }
  return text.includes('\t') ? '\t' : null;
}

/**
 * Splits a list into rows of cells. Commas and semicolons also separate ranges, so they delimit
 * cells only if a header row uses them. Otherwise a row without tabs is one cell.
 */
export function splitRows(listText: string): { rows: string[][]; delimiter: string } {
  const text = listText.replace(/^\uFEFF/, '').replace(/\r\n?|[\u2028\u2029]/g, '\n');
  const delimiter = detectDelimiter(text);
  if (delimiter) return { rows: parseRows(text, delimiter), delimiter };
  return { rows: text.split('\n').map((line) => [line]), delimiter: '\t' };
}
