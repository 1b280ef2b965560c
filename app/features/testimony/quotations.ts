import { collapseWhitespace } from '@/data/core/names';
import { createYieldPoint } from '@/data/core/progress';
import { findSpeakerMark } from '@/data/exchanges/speakers';
import type { TranscriptPage } from '@/data/core/transcriptText';
import type { SqlReader } from '@/data/database/Database';
import { getLineTag, isContentRole, type LineTag } from '@/data/exchanges/lineTags';
import type { LinePosition, LineRange } from '@/data/ranges/lineRange';
import {
  getLinesOfRanges,
  getPages,
  type TaggedLine,
} from '@/data/repositories/transcriptTextRepository';
import { loadQuoter, type QuotedLine, type QuotedLines } from './quoteLines';
import { createPageRange } from './TestimonyStatus';

/** Everything that a quotation of a range shows. */
export interface Quotation extends QuotedLines<TaggedLine> {
  range: LineRange;
  /** `lines` without blank lines and running headers, for running text. */
  contentLines: QuotedLine<TaggedLine>[];
}

export interface QuotedPage
  extends
    QuotedLines<LinePosition & { text: string; tag: LineTag }>,
    Pick<TranscriptPage, 'page' | 'textBefore' | 'textAfter'> {}

/** One turn as running text. */
export interface Paragraph {
  /** The speaker's mark as the reporter wrote it (`Q.`, `MR. REYES:`), or empty. */
  mark: string;
  /** The words after the mark. */
  text: string;
}

/** In running text, one redaction mark stands for a run of redacted lines. */
function selectContentLines(lines: readonly QuotedLine<TaggedLine>[]): QuotedLine<TaggedLine>[] {
  return lines
    .filter(({ tag }) => isContentRole(tag.role))
    .filter(
      (line, index, contentLines) => !(line.isRedacted && contentLines[index - 1]?.isRedacted),
    );
}

/**
 * Returns a quotation of each of `ranges`, in their order. `selectLines` shortens each to an
 * excerpt, so that its legend and errata are those of the lines that it shows.
 */
export async function loadQuotations(
  sql: SqlReader,
  transcriptId: string,
  ranges: readonly LineRange[],
  selectLines: (lines: TaggedLine[], index: number) => TaggedLine[] = (lines) => lines,
): Promise<Quotation[]> {
  const linesOfRanges = await getLinesOfRanges(sql, transcriptId, ranges);
  const { quoteLines } = await loadQuoter(sql, transcriptId);
  const yieldIfDue = createYieldPoint();
  const quotations: Quotation[] = [];
  for (const [index, range] of ranges.entries()) {
    const quotedLines = quoteLines(selectLines(linesOfRanges[index] ?? [], index));
    quotations.push({ ...quotedLines, range, contentLines: selectContentLines(quotedLines.lines) });
    await yieldIfDue();
  }
  return quotations;
}

export async function loadQuotation(
  sql: SqlReader,
  transcriptId: string,
  range: LineRange,
): Promise<Quotation> {
  const [quotation] = await loadQuotations(sql, transcriptId, [range]);
  return quotation as Quotation;
}

/** Returns whole pages, by default all, for an output that reproduces the reporter's layout. */
export async function loadQuotedPages(
  sql: SqlReader,
  transcriptId: string,
  pageNumbers?: ReadonlySet<number>,
): Promise<QuotedPage[]> {
  const { status, quoteLines, redactComment } = await loadQuoter(sql, transcriptId);
  const yieldIfDue = createYieldPoint();
  const quotedPages: QuotedPage[] = [];
  const pages = await getPages(sql, transcriptId);
  for (const { page, lines, lineTags, textBefore, textAfter } of pages) {
    if (pageNumbers && !pageNumbers.has(page)) continue;
    // The reporter's errata sheet or index can repeat restricted words from any page.
    const redactUnnumbered = (text: string | null): string | null =>
      text && status.legend ? redactComment(text, createPageRange(page)) : text;
    quotedPages.push({
      ...quoteLines(
        lines.map(({ line, text }, index) => ({
          page,
          line,
          text,
          tag: getLineTag(lineTags, index),
        })),
      ),
      page,
      textBefore: redactUnnumbered(textBefore),
      textAfter: redactUnnumbered(textAfter),
    });
    await yieldIfDue();
  }
  return quotedPages;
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
export function splitIntoParagraphs({
  contentLines,
}: {
  contentLines: readonly TaggedLine[];
}): Paragraph[] {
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
