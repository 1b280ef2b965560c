import { str as computeCrc32 } from 'crc-32';
import { generateKeyBetween, generateNKeysBetween } from 'fractional-indexing';

// Two copies of a case that insert at the same index choose the same interval once in 65,536 times.
const BISECTION_COUNT = 16;

/**
 * Returns `count` ascending keys that sort before `siblings[index]` and after the siblings before
 * it. They lie in a narrow interval that `seed`, a new id, selects. So keys made on two devices
 * differ, and two groups of items do not interleave when the copies are merged.
 */
export function createSortKeys(
  siblings: readonly { sortKey: string }[],
  index: number,
  count: number,
  seed: string,
): string[] {
  const previousKey = siblings[index - 1]?.sortKey ?? null;
  const nextKey =
    siblings.slice(index).find(({ sortKey }) => sortKey !== previousKey)?.sortKey ?? null;
  let lowerKey = generateKeyBetween(previousKey, nextKey);
  let upperKey = generateKeyBetween(lowerKey, nextKey);
  const bits = computeCrc32(seed);
  for (let bitIndex = 0; bitIndex < BISECTION_COUNT; bitIndex += 1) {
    const middleKey = generateKeyBetween(lowerKey, upperKey);
    if ((bits >>> bitIndex) & 1) lowerKey = middleKey;
    else upperKey = middleKey;
  }
  return generateNKeysBetween(lowerKey, upperKey, count);
}

/** fractional-indexing exports no validator, but generateKeyBetween throws on a malformed key. */
export function isSortKey(key: string): boolean {
  try {
    generateKeyBetween(key, null);
    return /^[0-9A-Za-z]+$/.test(key);
  } catch {
    return false;
  }
}
