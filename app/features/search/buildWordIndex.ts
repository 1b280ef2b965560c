import type { LinePosition } from '@/data/ranges/lineRange';
import { createYieldPoint } from '@/data/core/progress';
import { foldText } from '@/data/core/searchText';
import type { SqlReader } from '@/data/database/Database';
import { getPages } from '@/data/repositories/transcriptTextRepository';

const MAX_LISTED_POSITION_COUNT = 20;

// An apostrophe stays inside a word, and a separator inside a number: `don't`, `1,250.00`.
const WORD_PATTERN = /[\p{L}\p{N}](?:[\p{L}\p{N}\p{M}]|['’\u00ad]\p{L}|(?<=\d)[.,:/]\d)*/gu;
// Whole-word search finds `Smith` in `Smith's`, so the index counts it there.
const POSSESSIVE_SUFFIX = /['’]s$/i;

export interface WordIndexEntry {
  /** The folded word, by which entries are sorted. */
  key: string;
  word: string;
  occurrenceCount: number;
  /** The number of lines that hold the word. */
  lineCount: number;
  /** The first of those lines. A search for the word lists them all. */
  positions: LinePosition[];
}

/** Lists the words of a transcript alphabetically. */
export async function buildWordIndex(
  sql: SqlReader,
  transcriptId: string,
): Promise<WordIndexEntry[]> {
  const entryByKey = new Map<string, WordIndexEntry>();
  const entryBySpelling = new Map<string, WordIndexEntry>();

  function addSpelling(spelling: string): WordIndexEntry {
    const word = spelling.replace(POSSESSIVE_SUFFIX, '');
    const key = foldText(word);
    const entry = entryByKey.get(key) ?? {
      key,
      word,
      occurrenceCount: 0,
      lineCount: 0,
      positions: [],
    };
    // Lower case sorts after capitals, so only a word that is always capitalised is shown so.
    if (word > entry.word) entry.word = word;
    entryByKey.set(key, entry);
    entryBySpelling.set(spelling, entry);
    return entry;
  }

  const yieldIfDue = createYieldPoint();
  for (const { page, lines } of await getPages(sql, transcriptId)) {
    for (const { line, text } of lines) {
      const lineEntries = new Set<WordIndexEntry>();
      for (const spelling of text.match(WORD_PATTERN) ?? []) {
        const entry = entryBySpelling.get(spelling) ?? addSpelling(spelling);
        entry.occurrenceCount += 1;
        if (lineEntries.has(entry)) continue;
        lineEntries.add(entry);
        entry.lineCount += 1;
        if (entry.lineCount <= MAX_LISTED_POSITION_COUNT) entry.positions.push({ page, line });
      }
    }
    await yieldIfDue();
  }
  return [...entryByKey.keys()].sort().map((key) => entryByKey.get(key) as WordIndexEntry);
}
