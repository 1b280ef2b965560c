import { collapseWhitespace } from '@/data/core/names';
import type { TranscriptPage } from '@/data/core/transcriptText';
import { createLineRange, type LinePosition, type LineRange } from '@/data/ranges/lineRange';

/** Returns the lines of a quotation: `words`, or `first words … last words`. */
export function findQuotedRange(pages: readonly TranscriptPage[], quotation: string): LineRange {
  let text = '';
  const lineEnds: (LinePosition & { offset: number })[] = [];
  for (const { page, lines } of pages) {
    for (const line of lines) {
      text += `${collapseWhitespace(line.text)} `;
      lineEnds.push({ page, line: line.line, offset: text.length });
    }
  }
  const [firstWords = '', lastWords = firstWords] = quotation.split(' … ');
  const startOffset = text.indexOf(firstWords);
  const lastWordsOffset = text.indexOf(lastWords, startOffset);
  const start = lineEnds.find(({ offset }) => offset > startOffset);
  const end = lineEnds.find(({ offset }) => offset > lastWordsOffset + lastWords.length);
  if (startOffset < 0 || lastWordsOffset < 0 || !start || !end) {
    throw new Error(`Quotation not found in pages: quotation "${quotation}"`);
  }
  return createLineRange(start, end);
}
