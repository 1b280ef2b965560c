import type { ListingLine } from './listing';

/** Splits a line into the parts that a search matched and those between. */
export function splitAtMatches({
  text,
  matches,
}: ListingLine): { text: string; isMatch: boolean }[] {
  const offsets = [0, ...matches.flatMap(({ startOffset, endOffset }) => [startOffset, endOffset])];
  return offsets.map((offset, index) => ({
    text: text.slice(offset, offsets[index + 1]),
    isMatch: index % 2 === 1,
  }));
}
