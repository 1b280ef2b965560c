import { diffArrays } from 'diff';
import { findFirstIndex } from '@/data/core/findFirstIndex';
import { forEachInBatches, ROW_BATCH_SIZE, type YieldPoint } from '@/data/core/progress';
import { isTurnMarker, type Span } from './WordSequence';

/** The old words from `oldStart` up to `oldEnd` became the new ones from `newStart` up to `newEnd`. */
export interface Edit {
  oldStart: number;
  oldEnd: number;
  newStart: number;
  newEnd: number;
}

export const getOldSpan = (edit: Edit): Span => ({ start: edit.oldStart, end: edit.oldEnd });
export const getNewSpan = (edit: Edit): Span => ({ start: edit.newStart, end: edit.newEnd });

/** The indexes of one word in the old and the new version. */
interface Anchor {
  oldIndex: number;
  newIndex: number;
}

interface WordRegion extends Span {
  wordIds: readonly number[];
}

interface AnchorOptions {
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
async function findAnchors(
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

// A diff takes time in proportion to length times edits. The text is therefore first cut at phrases
// that both versions hold once, coarsely and then finely, and only the pieces are diffed. A phrase
// of 6 words is usually unique in a transcript, and one of 4 words within a piece.
const ANCHOR_LEVELS: readonly AnchorOptions[] = [
  { phraseLength: 6, samplingInterval: 16 },
  { phraseLength: 4, samplingInterval: 1 },
];
/** Bounds the size of the hash maps, which block the thread when they grow. */
const MAX_SAMPLED_PHRASE_COUNT = 100_000;
// One diff cannot yield. These two limits keep it within a few milliseconds.
const MAX_DIFF_WORD_COUNT = 2000;
const MAX_DIFF_EDIT_LENGTH = 80;

/** Returns the edits within `region`, or null if it is too long or too different to diff. */
export function diffRegion(
  oldIds: readonly number[],
  newIds: readonly number[],
  { oldStart, oldEnd, newStart, newEnd }: Edit,
): Edit[] | null {
  if (oldEnd - oldStart + newEnd - newStart > MAX_DIFF_WORD_COUNT) return null;
  const changes = diffArrays(oldIds.slice(oldStart, oldEnd), newIds.slice(newStart, newEnd), {
    maxEditLength: MAX_DIFF_EDIT_LENGTH,
  });
  if (!changes) return null;
  const edits: Edit[] = [];
  let [oldIndex, newIndex] = [oldStart, newStart];
  for (const { added, removed, count } of changes) {
    const edit = {
      oldStart: oldIndex,
      oldEnd: oldIndex + (added ? 0 : count),
      newStart: newIndex,
      newEnd: newIndex + (removed ? 0 : count),
    };
    [oldIndex, newIndex] = [edit.oldEnd, edit.newEnd];
    if (added || removed) edits.push(edit);
  }
  return edits;
}

/** Returns the differences between two versions in order. Everything between two edits is equal. */
export async function findEdits(
  oldIds: readonly number[],
  newIds: readonly number[],
  yieldIfDue: YieldPoint,
): Promise<Edit[]> {
  const edits: Edit[] = [];

  function addEdit(edit: Edit): void {
    const previous = edits.at(-1);
    const gapLength = previous ? edit.oldStart - previous.oldEnd : Infinity;
    // One equal word between two edits, such as "the" in a rewritten phrase, matches by chance.
    const isChanceMatch = gapLength === 1 && !isTurnMarker(oldIds[edit.oldStart - 1]);
    if (previous && (gapLength === 0 || isChanceMatch)) {
      Object.assign(previous, { oldEnd: edit.oldEnd, newEnd: edit.newEnd });
    } else {
      edits.push(edit);
    }
  }

  async function trimEqualEnds(region: Edit): Promise<Edit> {
    let { oldStart, oldEnd, newStart, newEnd } = region;
    while (oldStart < oldEnd && newStart < newEnd && oldIds[oldStart] === newIds[newStart]) {
      oldStart += 1;
      newStart += 1;
      if (oldStart % YIELD_INTERVAL === 0) await yieldIfDue();
    }
    while (oldStart < oldEnd && newStart < newEnd && oldIds[oldEnd - 1] === newIds[newEnd - 1]) {
      oldEnd -= 1;
      newEnd -= 1;
      if (oldEnd % YIELD_INTERVAL === 0) await yieldIfDue();
    }
    return { oldStart, oldEnd, newStart, newEnd };
  }

  async function alignRegion(untrimmedRegion: Edit, levelIndex: number): Promise<void> {
    const region = await trimEqualEnds(untrimmedRegion);
    const oldLength = region.oldEnd - region.oldStart;
    const newLength = region.newEnd - region.newStart;
    if (oldLength === 0 && newLength === 0) return;
    const isSimpleEdit = Math.min(oldLength, newLength) === 0 || oldLength + newLength === 2;
    const diffEdits = isSimpleEdit ? null : diffRegion(oldIds, newIds, region);
    if (diffEdits) return diffEdits.forEach(addEdit);
    const level = ANCHOR_LEVELS[levelIndex];
    if (isSimpleEdit || !level) return addEdit(region);

    const minInterval = Math.ceil(Math.max(oldLength, newLength) / MAX_SAMPLED_PHRASE_COUNT);
    const anchors = await findAnchors(
      { wordIds: oldIds, start: region.oldStart, end: region.oldEnd },
      { wordIds: newIds, start: region.newStart, end: region.newEnd },
      { ...level, samplingInterval: Math.max(level.samplingInterval, minInterval) },
      yieldIfDue,
    );
    let { oldStart, newStart } = region;
    anchors.push({ oldIndex: region.oldEnd, newIndex: region.newEnd });
    for (const { oldIndex, newIndex } of anchors) {
      await alignRegion({ oldStart, oldEnd: oldIndex, newStart, newEnd: newIndex }, levelIndex + 1);
      await yieldIfDue();
      [oldStart, newStart] = [oldIndex + 1, newIndex + 1];
    }
  }

  await alignRegion({ oldStart: 0, oldEnd: oldIds.length, newStart: 0, newEnd: newIds.length }, 0);
  return edits;
}
