import { range } from 'es-toolkit';
import type { YieldPoint } from '@/data/core/progress';
import type { Span, WordSequence } from './WordSequence';

/** Shorter phrases, such as "I don't recall that", recur throughout any testimony. */
const PHRASE_LENGTH = 8;
/** A correction in either copy breaks the phrases around it, so those nearby count too. */
const MARGIN_LENGTH = 6;
const HASH_BASE = 0x01000193;
const YIELD_INTERVAL = 1024;
/** A set rehashes all its entries at once when it grows, and one large set would block the thread. */
const SHARD_COUNT = 16;

// A collision only lists one more range for review.
function hashPhrase(wordIds: readonly number[], start: number): number {
  let hash = 0;
  for (let index = start; index < start + PHRASE_LENGTH; index += 1) {
    hash = Math.imul(hash ^ (wordIds[index] ?? -1), HASH_BASE);
    hash ^= hash >>> 15;
  }
  return hash;
}

const getShardIndex = (hash: number): number => (hash >>> 0) % SHARD_COUNT;

/** The phrases in some spans of one version, for finding copies of them in the other. */
export class PhraseSet {
  private constructor(private readonly shards: readonly ReadonlySet<number>[]) {}

  static async create(
    { wordIds }: WordSequence,
    spans: readonly Span[],
    yieldIfDue: YieldPoint,
  ): Promise<PhraseSet> {
    const shards = range(SHARD_COUNT).map(() => new Set<number>());
    for (const { start, end } of spans) {
      for (let index = start; index + PHRASE_LENGTH <= end; index += 1) {
        const hash = hashPhrase(wordIds, index);
        shards[getShardIndex(hash)]?.add(hash);
        if ((index - start) % YIELD_INTERVAL === 0) await yieldIfDue();
      }
    }
    return new PhraseSet(shards);
  }

  /** True if one of the phrases is at the first or last word of a span, which decide its citation. */
  occursAtEnds({ wordIds }: WordSequence, { start, end }: Span): boolean {
    if (this.shards.every(({ size }) => size === 0)) return false;
    return [start, end - 1].some((wordIndex) =>
      range(wordIndex + 1 - PHRASE_LENGTH - MARGIN_LENGTH, wordIndex + 1 + MARGIN_LENGTH).some(
        (phraseStart) => this.hasHash(hashPhrase(wordIds, phraseStart)),
      ),
    );
  }

  private hasHash(hash: number): boolean {
    return this.shards[getShardIndex(hash)]?.has(hash) ?? false;
  }
}
