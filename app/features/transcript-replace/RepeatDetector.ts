import { range } from 'es-toolkit';
import type { YieldPoint } from '@/data/core/progress';
import type { Span, WordSequence } from './WordSequence';

/** Shorter phrases, such as "I don't recall that", recur throughout any testimony. */
const PHRASE_LENGTH = 8;
/** A correction in either copy changes the phrases around it, so those nearby count too. */
const MARGIN_LENGTH = 6;
/** Of the 7 word pairs in a phrase, one correction leaves at least 5, and two often leave 4. */
const MIN_SHARED_PAIR_COUNT = 4;
/** The FNV-1 prime. */
const HASH_BASE = 0x01000193;
/** Each await allocates, and hashing this many phrases takes well under one time slice. */
const YIELD_INTERVAL = 1024;
/**
 * A Set rehashes all its entries at once when it grows, so one large Set would block the thread.
 */
const SHARD_COUNT = 16;

/** A hash collision is safe: it only makes a certain match uncertain. */
function hashWords(wordIds: readonly number[], start: number, length: number): number {
  let hash = 0;
  for (let index = start; index < start + length; index += 1) {
    hash = Math.imul(hash ^ (wordIds[index] ?? -1), HASH_BASE);
    hash ^= hash >>> 15;
  }
  return hash;
}

const getShardIndex = (hash: number): number => (hash >>> 0) % SHARD_COUNT;

/**
 * Finds copies of the other version's words in the text that only one version has. The diff could
 * as well have paired the words with such a copy. Only the first and last word of a span are
 * examined, because they decide its citation.
 */
export class RepeatDetector {
  private constructor(
    private readonly wordIds: readonly number[],
    private readonly shards: readonly ReadonlySet<number>[],
  ) {}

  /** `unmatchedSpans` are the parts of `words` that the other version lacks. */
  static async create(
    { wordIds }: WordSequence,
    unmatchedSpans: readonly Span[],
    yieldIfDue: YieldPoint,
  ): Promise<RepeatDetector> {
    const shards = range(SHARD_COUNT).map(() => new Set<number>());
    for (const { start, end } of unmatchedSpans) {
      for (let index = start; index + PHRASE_LENGTH <= end; index += 1) {
        const hash = hashWords(wordIds, index, PHRASE_LENGTH);
        shards[getShardIndex(hash)]?.add(hash);
        if ((index - start) % YIELD_INTERVAL === 0) await yieldIfDue();
      }
    }
    return new RepeatDetector(wordIds, shards);
  }

  /** True if a phrase at an end of `span` in `otherWords` occurs in any of the unmatched text. */
  hasExactCopy(otherWords: WordSequence, { start, end }: Span): boolean {
    if (this.shards.every(({ size }) => size === 0)) return false;
    return [start, end - 1].some((wordIndex) =>
      range(wordIndex + 1 - PHRASE_LENGTH - MARGIN_LENGTH, wordIndex + 1 + MARGIN_LENGTH).some(
        (phraseStart) => {
          const hash = hashWords(otherWords.wordIds, phraseStart, PHRASE_LENGTH);
          return this.shards[getShardIndex(hash)]?.has(hash);
        },
      ),
    );
  }

  /** Like `hasExactCopy`, but only in `nearbySpans`, and the copy may have corrections. */
  hasSimilarCopy(
    otherWords: WordSequence,
    { start, end }: Span,
    nearbySpans: readonly Span[],
  ): boolean {
    const hashPairs = (wordIds: readonly number[], span: Span): number[] =>
      range(span.start, Math.max(span.start, span.end - 1)).map((index) =>
        hashWords(wordIds, index, 2),
      );
    const nearbyPairs = new Set(nearbySpans.flatMap((span) => hashPairs(this.wordIds, span)));
    if (nearbyPairs.size < MIN_SHARED_PAIR_COUNT) return false;
    return [start, end - 1].some((wordIndex) =>
      range(wordIndex + 1 - PHRASE_LENGTH, wordIndex + 1).some((phraseStart) => {
        const pairs = hashPairs(otherWords.wordIds, {
          start: phraseStart,
          end: phraseStart + PHRASE_LENGTH,
        });
        return pairs.filter((pair) => nearbyPairs.has(pair)).length >= MIN_SHARED_PAIR_COUNT;
      }),
    );
  }
}
