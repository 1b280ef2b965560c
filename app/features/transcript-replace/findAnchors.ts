import { findFirstIndex } from '@/data/core/findFirstIndex';
import { forEachInBatches, ROW_BATCH_SIZE } from '@/data/core/forEachInBatches';
import type { YieldPoint } from '@/data/core/progress';
import type { Span } from './WordSequence';

/** The indexes of one word in the old and the new version. */
export interface Anchor {
  oldIndex: number;
  newIndex: number;
}

export interface WordRegion extends Span {
  wordIds: readonly number[];
}

export interface AnchorOptions {
  phraseLength: number;
  /** One phrase in this many is indexed. It is selected by its hash, and so in both versions. */
  samplingInterval: number;
}

// The FNV-1 prime, and the golden-ratio multiplier that spreads a hash over its high bits.
const HASH_BASE = 0x01000193;
const HASH_MIXER = 0x9e3779b1;
/** Stored in place of the index of a phrase that occurs more than once. */
const REPEATED = -1;
/** Each await allocates, and hashing this many words takes well under one time slice. */
const YIELD_INTERVAL = 8192;

/** Returns the starts of phrases that occur exactly once in each region, and in the same order in both. */
export async function findAnchors(
  oldRegion: WordRegion,
  newRegion: WordRegion,
  options: AnchorOptions,
  yieldIfDue: YieldPoint,
): Promise<Anchor[]> {
  const oldIndexByHash = await indexPhrases(oldRegion, options, yieldIfDue);
  const newIndexByHash = await indexPhrases(newRegion, options, yieldIfDue);
  const anchors: Anchor[] = [];
  // A Map iterates in insertion order, so the anchors come in the old version's order.
  await forEachInBatches([...oldIndexByHash.keys()], ROW_BATCH_SIZE, yieldIfDue, (hash) => {
    const oldIndex = oldIndexByHash.get(hash) ?? REPEATED;
    const newIndex = newIndexByHash.get(hash) ?? REPEATED;
    if (oldIndex === REPEATED || newIndex === REPEATED) return;
    for (let offset = 0; offset < options.phraseLength; offset += 1) {
      if (oldRegion.wordIds[oldIndex + offset] !== newRegion.wordIds[newIndex + offset]) return;
    }
    anchors.push({ oldIndex, newIndex });
  });
  return findLongestIncreasingSubsequence(anchors, yieldIfDue);
}

async function indexPhrases(
  { wordIds, start, end }: WordRegion,
  { phraseLength, samplingInterval }: AnchorOptions,
  yieldIfDue: YieldPoint,
): Promise<Map<number, number>> {
  const indexByHash = new Map<number, number>();
  let outgoingWeight = 1;
  for (let power = 0; power < phraseLength; power += 1)
    outgoingWeight = Math.imul(outgoingWeight, HASH_BASE);

  let rollingHash = 0;
  for (let index = start; index < end; index += 1) {
    const phraseStart = index + 1 - phraseLength;
    const outgoingId = phraseStart > start ? (wordIds[phraseStart - 1] as number) : 0;
    rollingHash =
      (Math.imul(rollingHash, HASH_BASE) +
        (wordIds[index] as number) -
        Math.imul(outgoingId, outgoingWeight)) |
      0;
    // A 30-bit key is a small integer in every engine. Sampling uses its better mixed high bits.
    const hash = Math.imul(rollingHash, HASH_MIXER) >>> 2;
    if (phraseStart >= start && (hash >>> 12) % samplingInterval === 0) {
      indexByHash.set(hash, indexByHash.has(hash) ? REPEATED : phraseStart);
    }
    if (index % YIELD_INTERVAL === 0) await yieldIfDue();
  }
  return indexByHash;
}

interface Chain {
  anchor: Anchor;
  previous: Chain | undefined;
}

async function findLongestIncreasingSubsequence(
  anchors: readonly Anchor[],
  yieldIfDue: YieldPoint,
): Promise<Anchor[]> {
  // chains[n] is the chain of n + 1 anchors that ends earliest in the new version.
  const chains: Chain[] = [];
  await forEachInBatches(anchors, ROW_BATCH_SIZE, yieldIfDue, (anchor) => {
    const endsLater = (index: number): boolean =>
      (chains[index]?.anchor.newIndex ?? -1) > anchor.newIndex;
    const length = endsLater(chains.length - 1)
      ? findFirstIndex(chains.length, endsLater)
      : chains.length;
    chains[length] = { anchor, previous: chains[length - 1] };
  });
  const longest: Anchor[] = [];
  for (let chain = chains.at(-1); chain; chain = chain.previous) longest.push(chain.anchor);
  return longest.reverse();
}
