import { collapseWhitespace } from '../../data/core/names';
import type { TranscriptLine } from '../../data/core/transcriptText';

/** Joins lines into running text, for a row or a preview. */
export function formatExcerpt(lines: readonly TranscriptLine[], maxLineCount = 8): string {
  const textLines = lines.filter((line) => line.text.trim() !== '').slice(0, maxLineCount);
  return collapseWhitespace(textLines.map((line) => line.text).join(' '));
}
