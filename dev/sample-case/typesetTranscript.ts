import { addSeconds } from 'date-fns/addSeconds';
import { format } from 'date-fns/format';
import { chunk } from 'es-toolkit';

/** In every field, a leading `^` centers the text. */
export interface Deposition {
  /** Caption, appearances and index, line by line. They are numbered from page 1. */
  frontPages: string[][];
  /** An excerpt continues at a later page than the one after `frontPages`. */
  firstTestimonyPage: number;
  paragraphs: string[];
  certificate: string[];
}

interface TypesetPage {
  page: number;
  lines: string[];
}

const LINES_PER_PAGE = 25;
const COLUMN_COUNT = 52;
const SENTENCE_END_PATTERN = /(?<!\b(?:M[RrSs]|No|[ap]\.m|J\.D))([.?:]"?) (?=[A-Z"])/g;
const SESSION_START_TIME = new Date(2026, 0, 1, 10, 2);
const SECONDS_PER_LINE = 4;

function alignLine(text: string): string {
  if (!text.startsWith('^')) return text;
  return text.slice(1).padStart(Math.floor((COLUMN_COUNT + text.length) / 2));
}

function getIndentation(paragraph: string): string {
  if (/^[QA]\. /.test(paragraph)) return ' '.repeat(4);
  return /^(?:\(|M[RS]\. |THE )/.test(paragraph) ? ' '.repeat(8) : '';
}

function wrapParagraph(paragraph: string): string[] {
  if (paragraph.startsWith('^')) return [alignLine(paragraph)];
  const text = getIndentation(paragraph) + paragraph.replace(SENTENCE_END_PATTERN, '$1  ');
  const linePattern = new RegExp(`(.{1,${COLUMN_COUNT}})(?: +|$)`, 'g');
  return [...text.matchAll(linePattern)].map(([line]) => line.trimEnd());
}

function numberPages(linesOfPages: string[][], firstPage: number): TypesetPage[] {
  return linesOfPages.map((lines, pageIndex) => ({
    page: firstPage + pageIndex,
    lines: Array.from({ length: LINES_PER_PAGE }, (_, index) => alignLine(lines[index] ?? '')),
  }));
}

function formatLine(text: string, lineIndex: number): string {
  return `${String(lineIndex + 1).padStart(2)}   ${text}`.trimEnd();
}

function formatTimestamp(page: number, lineIndex: number, firstTestimonyPage: number): string {
  const elapsedLineCount = (page - firstTestimonyPage) * LINES_PER_PAGE + lineIndex;
  if (elapsedLineCount < 0) return '';
  return format(addSeconds(SESSION_START_TIME, elapsedLineCount * SECONDS_PER_LINE), 'HH:mm:ss');
}

/** Each layout renders a page as the rows that one kind of reporting software writes. */
const LAYOUTS = {
  zeroPadded: ({ page, lines }) => [String(page).padStart(4, '0'), ...lines.map(formatLine)],
  doubleSpaced: ({ page, lines }) => [
    `\f${`Page ${page}`.padStart(COLUMN_COUNT + 10)}`,
    ...lines.flatMap((text, lineIndex) => ['', `     ${formatLine(text, lineIndex)}`]),
  ],
  timestamped: ({ page, lines }, { firstTestimonyPage }) => [
    String(page).padStart(COLUMN_COUNT + 15),
    ...lines.map(
      (text, lineIndex) =>
        formatTimestamp(page, lineIndex, firstTestimonyPage).padEnd(10) +
        formatLine(text, lineIndex),
    ),
  ],
} satisfies Record<string, (page: TypesetPage, deposition: Deposition) => string[]>;

export type LayoutName = keyof typeof LAYOUTS;

/** Returns the text of the file that a court reporter would deliver. */
export function typesetTranscript(deposition: Deposition, layoutName: LayoutName): string {
  const testimonyPages = chunk(deposition.paragraphs.flatMap(wrapParagraph), LINES_PER_PAGE);
  const pages = [
    ...numberPages(deposition.frontPages, 1),
    ...numberPages([...testimonyPages, deposition.certificate], deposition.firstTestimonyPage),
  ];
  return `${pages.flatMap((page) => LAYOUTS[layoutName](page, deposition)).join('\r\n')}\r\n`;
}
