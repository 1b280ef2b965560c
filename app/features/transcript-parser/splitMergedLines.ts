import type { TranscriptLine } from '../../data/core/transcriptText';

/**
 * A word processor can run two rows together: `15  who attended the 16  meeting`. Where lines are
 * missing after a line, and its text holds all of their numbers in order, it is split at them.
 */
export function splitMergedLines(
  lines: TranscriptLine[],
  usualLineCount: number,
): TranscriptLine[] {
  const lastLine = lines.at(-1);
  if (lines.length === lastLine?.line && lastLine.line >= usualLineCount) return lines;
  return lines.flatMap((line, index) => {
    const nextLineNumber = lines[index + 1]?.line ?? usualLineCount + 1;
    return splitLine(line, nextLineNumber) ?? [line];
  });
}

function splitLine(line: TranscriptLine, nextLineNumber: number): TranscriptLine[] | null {
  const parts: TranscriptLine[] = [];
  let current = line;
  for (let lineNumber = line.line + 1; lineNumber < nextLineNumber; lineNumber += 1) {
    const match = new RegExp(`(?:^|\\s)${lineNumber}(?:\\s|$)`).exec(current.text);
    if (!match) return null;
    parts.push({ ...current, text: current.text.slice(0, match.index).trimEnd() });
    const text = current.text.slice(match.index + match[0].length).trimStart();
    current = { line: lineNumber, text, timestamp: null };
  }
  return [...parts, current];
}
