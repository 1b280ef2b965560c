import type { TranscriptLine } from '@/data/core/transcriptText';
import { TranscriptRejectionError } from './TranscriptRejectionError';

/** No reporter's line is this long, so a longer one that holds the next line's number is several lines. */
const MAX_SINGLE_LINE_LENGTH = 100;
/** More than a whole page of lines. It bounds the cost of searching one line for line numbers. */
const MAX_MERGED_LENGTH = 4000;

/**
 * A word processor can run two rows together: `15  who attended the 16  meeting`. Where lines are
 * missing after a line, and its text holds all of their numbers in order, it is split at them.
 * `rowNumber` is the first row of the page, for the rejection's message.
 */
export function splitMergedLines(
  lines: TranscriptLine[],
  usualLineCount: number,
  rowNumber: number,
): TranscriptLine[] {
  const lastLine = lines.at(-1);
  if (lines.length === lastLine?.line && lastLine.line >= usualLineCount) return lines;
  return lines.flatMap((line, index) =>
    splitLine(line, lines[index + 1]?.line ?? usualLineCount + 1, rowNumber),
  );
}

function splitLine(
  line: TranscriptLine,
  nextLineNumber: number,
  rowNumber: number,
): TranscriptLine[] {
  if (line.text.length > MAX_MERGED_LENGTH) return [line];
  const parts: TranscriptLine[] = [];
  let current = line;
  for (let lineNumber = line.line + 1; lineNumber < nextLineNumber; lineNumber += 1) {
    const offsets = findLineNumberOffsets(current.text, lineNumber);
    const [offset] = offsets;
    if (offset === undefined || offsets.length > 1) {
      const isMerged =
        (parts.length > 0 || offsets.length > 0) && line.text.length > MAX_SINGLE_LINE_LENGTH;
      if (!isMerged) return [line];
      throw new TranscriptRejectionError(
        'linesMerged',
        `Line ${line.line} of the page at row ${rowNumber} holds several lines, and the start of line ${lineNumber} is uncertain`,
        { rowNumber },
      );
    }
    parts.push({ ...current, text: current.text.slice(0, offset).trimEnd() });
    const text = current.text.slice(offset + String(lineNumber).length).trimStart();
    current = { line: lineNumber, text, timestamp: null };
  }
  return [...parts, current];
}

/** Returns the offsets of `lineNumber` in `text`. Those followed by 2 spaces are preferred. */
function findLineNumberOffsets(text: string, lineNumber: number): number[] {
  const findOffsets = (number: number): number[] =>
    [...text.matchAll(new RegExp(`(?<=^-?|\\s-?|--)${number}(?=\\s|$)`, 'g'))].map(
      ({ index }) => index,
    );
  const offsets = findOffsets(lineNumber);
  const endOffset =
    findOffsets(lineNumber + 1).find((offset) => offset > (offsets[0] ?? 0)) ?? text.length;
  const nearOffsets = offsets.filter((offset) => offset < endOffset);
  const wideGapOffsets = nearOffsets.filter((offset) => text.startsWith(`${lineNumber}  `, offset));
  return wideGapOffsets.length > 0 ? wideGapOffsets : nearOffsets;
}
