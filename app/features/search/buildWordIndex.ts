import { createYieldPoint, forEachInBatches } from '@/data/core/progress';
import { isRangeInScope, type ScopeRanges } from '@/data/core/scope';
import { foldPages } from '@/data/core/searchChunks';
import { foldText, isInsideWord, removePossessive } from '@/data/core/searchText';
import type { SqlReader } from '@/data/database/Database';
import { getLineTag } from '@/data/exchanges/lineTags';
import type { TaggedPage } from '@/data/exchanges/tagLines';
import type { LinePosition } from '@/data/ranges/lineRange';
import { getPages } from '@/data/repositories/transcriptTextRepository';

const MAX_LISTED_POSITION_COUNT = 20;
/** Longer than any real word. It bounds the substrings that `findEntries` looks up. */
const MAX_WORD_LENGTH = 100;
const WORDS_PER_YIELD = 1000;

// An apostrophe stays inside a word, and a separator inside a number: `don't`, `1,250.00`.
const SIMPLE_WORD = String.raw`[\p{L}\p{N}](?:[\p{L}\p{N}\p{M}]|['’\u00ad]\p{L}|(?<=\d)[.,:/]\d)*`;
const SIMPLE_WORD_PATTERN = new RegExp(SIMPLE_WORD, 'gu');
/** Matches `e-mail`, `AT&T`, `a.m`, `$49` and `5%`. Their parts are listed too. */
const COMPOUND_PATTERN = new RegExp(`[$€£¥§]?${SIMPLE_WORD}(?:[-‐‑.&@/]${SIMPLE_WORD})*%?`, 'gu');
const WRAPPED_HYPHEN = /[-\u00ad‐‑](?<=[\p{L}\p{N}].)\s+(?=[\p{L}\p{N}])/gu;
/** Matches most words, which then need neither the patterns above nor a test of each boundary. */
const PLAIN_WORD = /^[A-Za-z0-9]+(?=[.,?]?$)/;

export interface WordIndexEntry {
  /** The folded word, by which entries are sorted. */
  key: string;
  word: string;
  /** The number of hits of a whole-word search for `word`: the lines on which it starts. */
  hitCount: number;
  /** The first MAX_LISTED_POSITION_COUNT of those lines. */
  positions: LinePosition[];
}

interface EntryOccurrence {
  entry: WordIndexEntry;
  offset: number;
}

/** Returns the text that the key of an entry must contain to match what the user typed. */
export function getFilterKey(filterText: string): string {
  // An entry's key has no final period, so a typed `U.S.` must lose its own.
  return foldText(removePossessive(filterText.trim().replace(/(?<=.)\.$/, '')));
}

/** Returns the words in `spelling`, which is the text between two spaces. */
function listWords(spelling: string): string[] {
  const plainWord = PLAIN_WORD.exec(spelling)?.[0];
  if (plainWord) return [plainWord];
  return [COMPOUND_PATTERN, SIMPLE_WORD_PATTERN]
    .flatMap((pattern) => spelling.match(pattern) ?? [])
    .map(removePossessive);
}

/** Returns an entry without hits for each word of `pages`, by key. */
async function createEntries(pages: readonly TaggedPage[]): Promise<Map<string, WordIndexEntry>> {
  const yieldIfDue = createYieldPoint();
  const spellings = new Set<string>();
  // The last line of each page is read again with the next, for a word that wraps between them.
  let previousLineText = '';
  for (const { lines, lineTags } of pages) {
    const texts = lines
      .filter(({ text }, index) => text !== '' && getLineTag(lineTags, index).role !== 'header')
      .map(({ text }) => text);
    const pageText = `${previousLineText} ${texts.join(' ')}`.replace(WRAPPED_HYPHEN, '-');
    for (const spelling of pageText.split(' ')) spellings.add(spelling);
    previousLineText = texts.at(-1) ?? previousLineText;
    await yieldIfDue();
  }

  const entryByKey = new Map<string, WordIndexEntry>();
  await forEachInBatches([...spellings], WORDS_PER_YIELD, yieldIfDue, (spelling) => {
    for (const word of listWords(spelling)) {
      const key = foldText(word);
      const entry = entryByKey.get(key) ?? { key, word, hitCount: 0, positions: [] };
      // Lower case sorts after capitals, so only a word that is always capitalized is shown so.
      if (word > entry.word) entry.word = word;
      entryByKey.set(key, entry);
    }
  });
  return entryByKey;
}

/** Returns the entries that a whole-word search finds in `foldedWord`, which has no spaces. */
function findEntries(
  foldedWord: string,
  entryByKey: ReadonlyMap<string, WordIndexEntry>,
): EntryOccurrence[] {
  const plainWord = PLAIN_WORD.exec(foldedWord)?.[0];
  const plainEntry = plainWord && entryByKey.get(plainWord);
  if (plainEntry) return [{ entry: plainEntry, offset: 0 }];

  const boundaries: number[] = [];
  for (let offset = 0; offset <= foldedWord.length; offset += 1) {
    if (!isInsideWord(foldedWord, offset)) boundaries.push(offset);
  }
  return boundaries.flatMap((offset, index) =>
    boundaries.slice(index + 1, index + 1 + MAX_WORD_LENGTH).flatMap((endOffset) => {
      const isTooLong = endOffset - offset > MAX_WORD_LENGTH;
      const entry = isTooLong ? undefined : entryByKey.get(foldedWord.slice(offset, endOffset));
      return entry ? { entry, offset } : [];
    }),
  );
}

/**
 * Lists the words of a transcript alphabetically. They are counted in the text that search reads,
 * with its word boundaries, so that each count equals that of a whole-word search.
 */
export async function buildWordIndex(
  sql: SqlReader,
  transcriptId: string,
  scopeRanges: ScopeRanges = null,
): Promise<WordIndexEntry[]> {
  const pages = await getPages(sql, transcriptId);
  const entryByKey = await createEntries(pages);
  const { text, lines } = await foldPages(pages);
  const occurrencesByWord = new Map<string, EntryOccurrence[]>();
  const lastLineIndexByEntry = new Map<WordIndexEntry, number>();
  const yieldIfDue = createYieldPoint();
  let lineIndex = 0;

  function addOccurrence(entry: WordIndexEntry, offset: number): void {
    while ((lines[lineIndex]?.endOffset ?? Infinity) <= offset) lineIndex += 1;
    if (lastLineIndexByEntry.get(entry) === lineIndex) return;
    lastLineIndexByEntry.set(entry, lineIndex);
    const position = lines[lineIndex] as LinePosition;
    if (scopeRanges && !isRangeInScope(scopeRanges, { start: position, end: position })) return;
    entry.hitCount += 1;
    if (entry.hitCount > MAX_LISTED_POSITION_COUNT) return;
    entry.positions.push({ page: position.page, line: position.line });
  }

  for (let wordOffset = 0, wordCount = 1; wordOffset < text.length; wordCount += 1) {
    const spaceOffset = text.indexOf(' ', wordOffset);
    const foldedWord = text.slice(wordOffset, spaceOffset < 0 ? text.length : spaceOffset);
    let occurrences = occurrencesByWord.get(foldedWord);
    if (!occurrences) {
      occurrences = findEntries(foldedWord, entryByKey);
      occurrencesByWord.set(foldedWord, occurrences);
    }
    for (let index = 0; index < occurrences.length; index += 1) {
      const { entry, offset } = occurrences[index] as EntryOccurrence;
      addOccurrence(entry, wordOffset + offset);
    }
    wordOffset += foldedWord.length + 1;
    if (wordCount % WORDS_PER_YIELD === 0) await yieldIfDue();
  }
  const keys = [...entryByKey.keys()].sort();
  return keys
    .map((key) => entryByKey.get(key) as WordIndexEntry)
    .filter(({ hitCount }) => hitCount > 0);
}
