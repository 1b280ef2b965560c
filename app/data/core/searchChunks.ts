import type { LinePosition } from './lineRange';
import { createYieldPoint } from './progress';
import { foldLine, splitIntoTokens } from './searchText';
import { findSpeakerMark, type SpeakerRole } from './speakers';
import type { TranscriptPage } from './transcriptText';

/** Every chunk but a transcript's last has at least this many words of its own. */
export const CHUNK_WORD_COUNT = 128;
/** A chunk repeats at least this many of the words that follow it, unless the transcript ends. */
export const OVERLAP_WORD_COUNT = 12;

/** Consecutive whole lines as one folded string. Chunks take no account of page breaks. */
export interface SearchChunk {
  text: string;
  /** Length of `text` without the overlap. */
  ownLength: number;
  /** The position, role and length of each line of `text`: see `encodeLineMap`. */
  lineMap: string;
}

export interface ChunkLine extends LinePosition {
  role: SpeakerRole;
  startOffset: number;
  endOffset: number;
}

interface FoldedLine extends LinePosition {
  role: SpeakerRole;
  text: string;
  wordCount: number;
}

const ROLES: readonly SpeakerRole[] = ['other', 'question', 'answer'];
const LINE_NUMBER_MASK = 0b11111;
const ROLE_SHIFT = 5;
const ROLE_MASK = 0b11;
const LENGTH_SHIFT = 7;

/** A JSON array with the negated number of each page, then one bit field for each of its lines. */
function encodeLineMap(lines: readonly FoldedLine[]): string {
  const entries: number[] = [];
  let currentPage: number | undefined;
  for (const { page, line, role, text } of lines) {
    if (page !== currentPage) entries.push(-page);
    currentPage = page;
    entries.push((text.length << LENGTH_SHIFT) | (ROLES.indexOf(role) << ROLE_SHIFT) | line);
  }
  return JSON.stringify(entries);
}

/** Returns the lines of a chunk whose text starts at `baseOffset`. */
export function decodeLineMap(lineMap: string, baseOffset: number): ChunkLine[] {
  const lines: ChunkLine[] = [];
  let page = 0;
  let endOffset = baseOffset;
  for (const entry of JSON.parse(lineMap) as number[]) {
    if (entry <= 0) {
      page = Math.abs(entry);
      continue;
    }
    const startOffset = endOffset;
    endOffset += entry >> LENGTH_SHIFT;
    const role = ROLES[(entry >> ROLE_SHIFT) & ROLE_MASK] ?? 'other';
    lines.push({ page, line: entry & LINE_NUMBER_MASK, role, startOffset, endOffset });
  }
  return lines;
}

/** Returns the index after the fewest lines from `startIndex` that hold `wordCount` words. */
function skipWords(lines: readonly FoldedLine[], startIndex: number, wordCount: number): number {
  let index = startIndex;
  for (let skippedCount = 0; index < lines.length && skippedCount < wordCount; index += 1) {
    skippedCount += lines[index]?.wordCount ?? 0;
  }
  return index;
}

function joinLines(lines: readonly FoldedLine[]): string {
  return lines.map((line) => line.text).join('');
}

/** Divides a transcript into chunks, and collects the distinct tokens that they hold. */
export async function splitIntoChunks(
  pages: readonly TranscriptPage[],
): Promise<{ chunks: SearchChunk[]; tokens: string[] }> {
  const yieldIfDue = createYieldPoint();
  const lines: FoldedLine[] = [];
  let role: SpeakerRole = 'other';
  for (const { page, lines: pageLines } of pages) {
    for (const { line, text } of pageLines) {
      role = findSpeakerMark(text)?.role ?? role;
      const foldedText = foldLine(text);
      if (foldedText === '') continue;
      const wordCount = foldedText.split(' ').length - 1;
      lines.push({ page, line, role, text: foldedText, wordCount });
    }
    await yieldIfDue();
  }

  const chunks: SearchChunk[] = [];
  const tokens = new Set<string>();
  for (let startIndex = 0; startIndex < lines.length;) {
    const overlapIndex = skipWords(lines, startIndex, CHUNK_WORD_COUNT);
    const endIndex = skipWords(lines, overlapIndex, OVERLAP_WORD_COUNT);
    const ownText = joinLines(lines.slice(startIndex, overlapIndex));
    chunks.push({
      text: ownText + joinLines(lines.slice(overlapIndex, endIndex)),
      ownLength: ownText.length,
      lineMap: encodeLineMap(lines.slice(startIndex, endIndex)),
    });
    for (const token of splitIntoTokens(ownText)) tokens.add(token);
    startIndex = overlapIndex;
    await yieldIfDue();
  }
  return { chunks, tokens: [...tokens] };
}
