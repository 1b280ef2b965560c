import { forEachInBatches, PAGE_BATCH_SIZE, type YieldPoint } from '@/data/core/progress';
import type { TranscriptLine } from '@/data/core/transcriptText';
import { detectTimestamps, extractTimestamp, type TimestampLayout } from './detectTimestamps';
import type { PageStructure } from './findPageStructure';
import { TIME_PATTERN } from './parseLinePrefix';
import type { LineRows, PageFragment, PageRows, Row } from './parserTypes';
import { getStampSteps, NUMBER_AT_LINE_END } from './readMarginRow';
import { splitMergedLines } from './splitMergedLines';
import { ValueCounter } from './ValueCounter';

/** Fewer unnumbered rows are an isolated header or the overflow of a line, and not a page. */
const MIN_SHEET_ROW_COUNT = 3;
// An unnumbered row that stands for omitted pages. On the last page, asterisks end the proceeding.
const OMISSION_NOTE = /\n\s*[[(].*\b(?:omitted|omission)\b/i;
const OMISSION_MARK = new RegExp(`${OMISSION_NOTE.source}|\\n\\s*(?:[*.] *){3,}$`, 'i');
const TAB_SPACES = '    ';
const STAMP_AT_ROW_START = new RegExp(String.raw`^ {0,2}${TIME_PATTERN}(?=\s\s|\t|$)`);
/** The text margin is the indentation at this percentile, which excludes a few outdented lines. */
const MIN_MARGIN_SHARE = 0.03;
/**
 * About 400 lines: MIN_MARGIN_SHARE of them is 12, and the cost is independent of the file size.
 */
const MARGIN_SAMPLE_PAGE_COUNT = 16;

interface TextLayout {
  timestamps: TimestampLayout;
  /** True if `9` starts in the same column as `10`, so that one more space follows it. */
  isNumberLeftAligned: boolean;
  /** Spaces between a line number of two digits and the text margin. */
  marginWidth: number;
}

/**
 * Builds each line's text without its number, time stamp and margin, and splits each page at the
 * gaps in its line numbers and at marks of omission. `sheetsByGap` holds the sheets without line
 * numbers.
 */
export async function buildFragments(
  { pages, gaps, printed, usualLineCount }: PageStructure,
  sheetsByGap: readonly (readonly Row[][])[],
  yieldIfDue: YieldPoint,
): Promise<PageFragment[]> {
  for (const number of printed?.form === 'firstLineEnd' ? printed.numbers : []) {
    if (number) number.row.text = number.row.text.replace(NUMBER_AT_LINE_END, '').trimEnd();
  }
  const textLayout = await detectTextLayout(pages, yieldIfDue);
  const isStampJump = printed ? [] : getStampSteps(gaps).map((step) => step < 0 || step > 1);
  const fragments: PageFragment[] = [];
  await forEachInBatches(pages, PAGE_BATCH_SIZE, yieldIfDue, (page, pageIndex) => {
    const pageLines = page.map((line) => buildLine(line, textLayout));
    const omissionMark = pageIndex < pages.length - 1 ? OMISSION_MARK : OMISSION_NOTE;
    const runs = splitAtOmissions(
      splitMergedLines(pageLines, usualLineCount, page[0].row.rowNumber),
      omissionMark,
    );
    const numberedRunIndex = printed?.side === 'below' ? runs.length - 1 : 0;
    runs.forEach((lines, runIndex) => {
      const hasNumber = runIndex === numberedRunIndex;
      const sheets = (runIndex === 0 && sheetsByGap[pageIndex]) || [];
      const [firstLine, lastLine] = [lines[0]?.line, lines.at(-1)?.line ?? 0];
      fragments.push({
        lines,
        printedPage: (hasNumber && printed?.numbers[pageIndex]?.value) || null,
        printedLabel: (hasNumber && printed?.labels.get(pageIndex)) || null,
        // A stamp can stand above or below its page, so a jump has two possible positions.
        followsStampJump: Boolean(isStampJump[pageIndex] || isStampJump[pageIndex + 1]),
        extraLineCount: lastLine - usualLineCount,
        textBefore: joinSheets(sheets),
        precedingSheetCount: sheets.filter(({ length }) => length >= MIN_SHEET_ROW_COUNT).length,
        firstRowNumber: page.find(({ row }) => row.prefix.line === firstLine)?.row.rowNumber ?? 0,
        lastRowNumber: page.findLast(({ row }) => row.prefix.line <= lastLine)?.row.rowNumber ?? 0,
      });
    });
  });
  return fragments;
}

function splitAtOmissions(lines: TranscriptLine[], omissionMark: RegExp): TranscriptLine[][] {
  const runs: TranscriptLine[][] = [];
  let startIndex = 0;
  for (let index = 0; index < lines.length; index += 1) {
    const { line, text } = lines[index] as TranscriptLine;
    const hasMark = text.includes('\n') && omissionMark.test(text);
    if (lines[index + 1]?.line === line + 1 && !hasMark) continue;
    runs.push(lines.slice(startIndex, index + 1));
    startIndex = index + 1;
  }
  return runs;
}

async function detectTextLayout(
  pages: readonly PageRows[],
  yieldIfDue: YieldPoint,
): Promise<TextLayout> {
  const timestamps = await detectTimestamps(pages, yieldIfDue);
  const step = Math.ceil(pages.length / MARGIN_SAMPLE_PAGE_COUNT);
  const samplePages = pages.filter((_, index) => index % step === 0);

  const alignments = new ValueCounter<boolean>();
  for (const page of samplePages) {
    const [nine, ten] = [9, 10].map(
      (line) => page.find(({ row }) => row.prefix.line === line)?.row.prefix,
    );
    if (nine && ten) alignments.add(ten.endOffset === nine.endOffset + 1);
  }
  const layout = { timestamps, isNumberLeftAligned: alignments.getMode() ?? false, marginWidth: 0 };

  const indents = samplePages
    .flatMap((page) =>
      page.map(({ row }) => buildLine({ row, continuationRows: [] }, layout).text.search(/\S/)),
    )
    .filter((indent) => indent >= 0)
    .sort((first, second) => first - second);
  return { ...layout, marginWidth: indents[Math.floor(indents.length * MIN_MARGIN_SHARE)] ?? 0 };
}

function buildLine({ row, continuationRows }: LineRows, layout: TextLayout): TranscriptLine {
  const { line, endOffset } = row.prefix;
  const marginWidth =
    layout.marginWidth +
    (layout.isNumberLeftAligned && line < 10 && row.text[endOffset] === ' ' ? 1 : 0);
  const { afterNumber, rightMargin } = layout.timestamps;
  const content =
    (afterNumber ?? rightMargin) && extractTimestamp(row.text, endOffset, layout.timestamps);
  let text = removeMargin(content ? content.text : row.text.slice(endOffset), marginWidth);
  for (let index = 0; index < continuationRows.length; index += 1) {
    const continuationRow = continuationRows[index] as Row;
    const rowText =
      row.prefix.timestamp === null ? continuationRow.text : blankStamp(continuationRow.text);
    const continuationText = extractTimestamp(rowText, 0, layout.timestamps).text.trimEnd();
    if (continuationText !== '')
      text += `\n${removeMargin(continuationText, endOffset + marginWidth)}`;
  }
  return { line, text, timestamp: row.prefix.timestamp ?? content?.timestamp ?? null };
}

function blankStamp(rowText: string): string {
  return rowText.replace(STAMP_AT_ROW_START, (stamp) => ' '.repeat(stamp.length));
}

function removeMargin(text: string, marginWidth: number): string {
  const spacedText = text.includes('\t') ? text.replaceAll('\t', TAB_SPACES) : text;
  const words = spacedText.trimStart();
  return spacedText.length - words.length > marginWidth ? spacedText.slice(marginWidth) : words;
}

export function joinSheets(sheets: readonly (readonly Row[])[] = []): string | null {
  if (sheets.length === 0) return null;
  return sheets.map(joinRows).join('\n\n');
}

function joinRows(rows: readonly Row[]): string {
  const marginWidth = Math.min(...rows.map(({ text }) => removeMargin(text, 0).search(/\S/)));
  const spacing = Math.min(...rows.slice(1).map(({ blankRowsBefore }) => blankRowsBefore));
  return rows
    .map(
      ({ text, blankRowsBefore }, index) =>
        `${index > 0 && blankRowsBefore > spacing ? '\n' : ''}${removeMargin(text, marginWidth)}`,
    )
    .join('\n');
}
