import { collapseWhitespace } from '@/data/core/names';
import { findSpeakerMark } from '@/data/core/speakers';
import type { SqlReader } from '@/data/database/Database';
import { isContentRole } from '@/data/exchanges/lineTags';
import type { LineRange } from '@/data/ranges/lineRange';
import { getLinesOfRanges, type TaggedLine } from '@/data/repositories/transcriptTextRepository';

/** Everything that a quotation of a range shows. */
export interface Quotation {
  range: LineRange;
  /** Every line as printed, for output that numbers its lines. */
  lines: TaggedLine[];
  /** `lines` without blank lines and running headers, for running text. */
  contentLines: TaggedLine[];
}

/** One turn as running text. */
export interface Paragraph {
  /** The speaker's mark as the reporter wrote it (`Q.`, `MR. REYES:`), or empty. */
  mark: string;
  /** The words after the mark. */
  text: string;
}

/** Returns a quotation of each of `ranges`, in their order. All quoted testimony is loaded here. */
export async function loadQuotations(
  sql: SqlReader,
  transcriptId: string,
  ranges: readonly LineRange[],
): Promise<Quotation[]> {
  const linesOfRanges = await getLinesOfRanges(sql, transcriptId, ranges);
  return ranges.map((range, index) => {
    const lines = linesOfRanges[index] ?? [];
    return { range, lines, contentLines: lines.filter(({ tag }) => isContentRole(tag.role)) };
  });
}

export async function loadQuotation(
  sql: SqlReader,
  transcriptId: string,
  range: LineRange,
): Promise<Quotation> {
  const [quotation] = await loadQuotations(sql, transcriptId, [range]);
  return quotation as Quotation;
}

// Reporting software also writes a printed hyphen as a soft one (U+00AD).
const HYPHEN_AT_END = /[\p{L}\p{N}.][-\u00ad‐‑]$/u;
// The hyphen in "pre- and post-trial" is followed by a space on any line.
const WORD_CONTINUATION = /^(?!(?:and|or|to) )[\p{L}\p{N}]/iu;

function wrapsAtHyphen(previousText: string, text: string): boolean {
  return HYPHEN_AT_END.test(previousText.slice(-2)) && WORD_CONTINUATION.test(text);
}

/** Returns the text of one line, and of the unnumbered rows below it, as running text. */
function joinRows(text: string): string {
  if (text.includes('\n')) return joinLines(text.split('\n').map((row) => ({ text: row })));
  return collapseWhitespace(text).replace(/\u00ad$/, '-');
}

/**
 * Joins lines into running text, in which a word that wraps at its hyphen is whole. `formatLine`
 * receives each line with its `text` reduced to single spaces, and can add emphasis to it.
 */
export function joinLines<Line extends { text: string; tag?: { startsTurn: boolean } }>(
  lines: readonly Line[],
  formatLine: (line: Line) => string = ({ text }) => text,
): string {
  let runningText = '';
  let previousText = '';
  for (const line of lines) {
    const text = joinRows(line.text);
    if (text === '') continue;
    // A speaker who is cut off in mid-word also ends on a hyphen.
    const isJoined =
      previousText === '' || (!line.tag?.startsTurn && wrapsAtHyphen(previousText, text));
    runningText += (isJoined ? '' : ' ') + formatLine({ ...line, text });
    previousText = text;
  }
  return runningText;
}

/** Returns a quotation as running text, with one paragraph for each turn. */
export function splitIntoParagraphs({ contentLines }: Quotation): Paragraph[] {
  const linesOfTurns: TaggedLine[][] = [];
  for (const line of contentLines) {
    if (line.tag.startsTurn || linesOfTurns.length === 0) linesOfTurns.push([]);
    linesOfTurns.at(-1)?.push(line);
  }
  return linesOfTurns.map((lines) => {
    const { text: firstText, tag } = lines[0] as TaggedLine;
    const markLength = tag.startsTurn ? (findSpeakerMark(firstText)?.endOffset ?? 0) : 0;
    const mark = collapseWhitespace(firstText.slice(0, markLength));
    return { mark, text: joinLines(lines).slice(mark.length).trimStart() };
  });
}

export function formatParagraph({ mark, text }: Paragraph): string {
  return `${mark} ${text}`.trim();
}
