import { getLineTag } from '@/data/exchanges/lineTags';
import type { TaggedPage } from '@/data/exchanges/tagLines';
import type { LinePosition } from '@/data/ranges/lineRange';
import { createYieldPoint } from './progress';
import { foldLines } from './searchText';
import type { SpeakerRole } from '@/data/exchanges/speakers';
import type { TextSpan, TranscriptLine } from './transcriptText';
import { createPairTokenizer } from './wordPairs';

/** Every chunk but a transcript's last has at least this many words of its own. */
export const CHUNK_WORD_COUNT = 128;
/** A chunk repeats at least this many of the words that follow it, unless the transcript ends. */
export const OVERLAP_WORD_COUNT = 12;

/** About 20 pages. A longer passage counts as several, which bounds the size of a chunk. */
const MAX_PASSAGE_LINE_COUNT = 500;

/** Consecutive whole passages as one folded string. Chunks take no account of page breaks. */
export interface SearchChunk {
  text: string;
  /** Length of `text` without the overlap. */
  ownLength: number;
  /**
   * A JSON array with the negated number of each page, followed by one bit field for each of the
   * page's lines: its length in `text`, whether it starts a turn and a passage, its role and its number.
   */
  lineMap: string;
}

export interface IndexedChunk extends SearchChunk {
  /** What the index holds besides the tokens of `text`: role and pair tokens, separated by spaces. */
  extraTokens: string;
}

export interface ChunkLine extends LinePosition {
  /** A reporter's note has the role `other`. */
  role: SpeakerRole;
  /** True on the first line of an exchange, or of a paragraph outside exchanges. */
  startsPassage: boolean;
  /** Only such a line can begin with a speaker's mark. */
  startsTurn: boolean;
  startOffset: number;
  endOffset: number;
}

interface FoldedLine extends LinePosition {
  bitField: number;
  /** Offset in the folded text of the whole transcript. */
  endOffset: number;
}

const ROLES: readonly SpeakerRole[] = ['other', 'question', 'answer'];
const LINE_NUMBER_MASK = 0b11111;
const ROLE_SHIFT = 5;
const ROLE_MASK = 0b11;
const STARTS_PASSAGE = 1 << 7;
const STARTS_TURN = 1 << 8;
const LENGTH_SHIFT = 9;

const OWN_WORDS = new RegExp(`(?:[^ ]* ){${CHUNK_WORD_COUNT}}`, 'y');
const OVERLAP_WORDS = new RegExp(`(?:[^ ]* ){${OVERLAP_WORD_COUNT}}`, 'y');

// The loops over lines in this file use an index: without a JIT, an iterator doubles their time.

function encodeLineMap(lines: readonly FoldedLine[]): string {
  const entries: number[] = [];
  for (let index = 0, currentPage = -1; index < lines.length; index += 1) {
    const { page, bitField } = lines[index] as FoldedLine;
    if (page !== currentPage) entries.push(-page);
    currentPage = page;
    entries.push(bitField);
  }
  return JSON.stringify(entries);
}

export function decodeLineMap(lineMap: string): ChunkLine[] {
  const entries = JSON.parse(lineMap) as number[];
  const lines: ChunkLine[] = [];
  let page = 0;
  let endOffset = 0;
  for (let index = 0; index < entries.length; index += 1) {
    const entry = entries[index] as number;
    if (entry <= 0) {
      page = Math.abs(entry);
      continue;
    }
    const startOffset = endOffset;
    endOffset += entry >> LENGTH_SHIFT;
    const role = ROLES[(entry >> ROLE_SHIFT) & ROLE_MASK] as SpeakerRole;
    const startsPassage = (entry & STARTS_PASSAGE) !== 0;
    const startsTurn = (entry & STARTS_TURN) !== 0;
    const line = entry & LINE_NUMBER_MASK;
    lines.push({ page, line, role, startsPassage, startsTurn, startOffset, endOffset });
  }
  return lines;
}

/** Returns the passages of a chunk's text, without the cost of decoding its lines. */
export function decodePassages(lineMap: string): TextSpan[] {
  const entries = JSON.parse(lineMap) as number[];
  const passages: TextSpan[] = [];
  let startOffset = 0;
  let endOffset = 0;
  for (let index = 0, count = entries.length; index < count; index += 1) {
    const entry = entries[index] as number;
    if (entry <= 0) continue;
    if (entry & STARTS_PASSAGE && endOffset > 0) {
      passages.push({ startOffset, endOffset });
      startOffset = endOffset;
    }
    endOffset += entry >> LENGTH_SHIFT;
  }
  passages.push({ startOffset, endOffset });
  return passages;
}

/** Returns `chunk` with the whole of the chunks that follow it as its overlap. */
export function joinChunks(
  chunk: SearchChunk,
  followingChunks: readonly SearchChunk[],
): SearchChunk {
  if (!followingChunks[0]) return chunk;
  const nextChunk = joinChunks(followingChunks[0], followingChunks.slice(1));
  const ownEntries = JSON.parse(chunk.lineMap) as number[];
  let entryCount = 0;
  for (let offset = 0; offset < chunk.ownLength; entryCount += 1) {
    offset += Math.max(0, ownEntries[entryCount] as number) >> LENGTH_SHIFT;
  }
  return {
    text: chunk.text.slice(0, chunk.ownLength) + nextChunk.text,
    ownLength: chunk.ownLength,
    lineMap: `[${ownEntries.slice(0, entryCount).join()},${nextChunk.lineMap.slice(1)}`,
  };
}

/** Folds a transcript into one string. Blank lines and running headers are left out. */
export async function foldPages(
  pages: readonly TaggedPage[],
): Promise<{ text: string; lines: FoldedLine[] }> {
  const yieldIfDue = createYieldPoint();
  const texts: string[] = [];
  const lines: FoldedLine[] = [];
  let endOffset = 0;
  let passageIndex = 0;
  for (const { page, lines: pageLines, lineTags } of pages) {
    const foldedTexts = foldLines(pageLines.map(({ text }) => text));
    for (let index = 0; index < pageLines.length; index += 1) {
      const { line } = pageLines[index] as TranscriptLine;
      const { role, startsPassage, startsTurn } = getLineTag(lineTags, index);
      const foldedText = role === 'header' ? '' : (foldedTexts[index] as string);
      if (startsPassage || lines.length - passageIndex >= MAX_PASSAGE_LINE_COUNT) {
        passageIndex = lines.length;
      }
      if (foldedText === '') continue;
      endOffset += foldedText.length;
      texts.push(foldedText);
      const roleBits = (role === 'question' ? 1 : role === 'answer' ? 2 : 0) << ROLE_SHIFT;
      const passageBit = passageIndex === lines.length ? STARTS_PASSAGE : 0;
      const turnBit = startsTurn ? STARTS_TURN : 0;
      lines.push({
        page,
        line,
        bitField: (foldedText.length << LENGTH_SHIFT) | turnBit | passageBit | roleBits | line,
        endOffset,
      });
    }
    await yieldIfDue();
  }
  return { text: texts.join(''), lines };
}

/** Returns the token of every chunk that has a question, or an answer. See `joinPair` for the `§`. */
export function getRoleToken(role: SpeakerRole): string {
  return `§${role}`;
}

function listRoleTokens(lines: readonly FoldedLine[]): string {
  // The roles of a question and of an answer have one bit each.
  let bitField = 0;
  for (let index = 0; index < lines.length; index += 1) {
    bitField |= (lines[index] as FoldedLine).bitField;
  }
  return ROLES.filter((_, roleBit) => (bitField >> ROLE_SHIFT) & roleBit)
    .map(getRoleToken)
    .join(' ');
}

export async function splitIntoChunks(pages: readonly TaggedPage[]): Promise<IndexedChunk[]> {
  const { text, lines } = await foldPages(pages);
  const getStartOffset = (lineIndex: number): number => lines[lineIndex - 1]?.endOffset ?? 0;

  /** Returns the index after the fewest lines from `startIndex` that hold a match of `words`. */
  function skipWords(startIndex: number, words: RegExp): number {
    words.lastIndex = getStartOffset(startIndex);
    if (!words.test(text)) return lines.length;
    const endOffset = words.lastIndex;
    let lastIndex = startIndex;
    while ((lines[lastIndex] as FoldedLine).endOffset < endOffset) lastIndex += 1;
    return lastIndex + 1;
  }

  const yieldIfDue = createYieldPoint();
  const listPairTokens = createPairTokenizer();
  const chunks: IndexedChunk[] = [];
  let startIndex = 0;
  while (startIndex < lines.length) {
    let overlapIndex = skipWords(startIndex, OWN_WORDS);
    while (!((lines[overlapIndex]?.bitField ?? STARTS_PASSAGE) & STARTS_PASSAGE)) overlapIndex += 1;
    const endIndex = skipWords(overlapIndex, OVERLAP_WORDS);
    const chunkLines = lines.slice(startIndex, endIndex);
    const chunkText = text.slice(getStartOffset(startIndex), getStartOffset(endIndex));
    chunks.push({
      text: chunkText,
      ownLength: getStartOffset(overlapIndex) - getStartOffset(startIndex),
      lineMap: encodeLineMap(chunkLines),
      extraTokens: `${listRoleTokens(chunkLines)} ${listPairTokens(chunkText)}`,
    });
    startIndex = overlapIndex;
    await yieldIfDue();
  }
  return chunks;
}
