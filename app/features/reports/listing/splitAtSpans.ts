import type { ListingLine } from './listing';

/** Splits a line into the parts that a search matched and those between. Spans may overlap. */
export function splitAtSpans({ text, spans }: ListingLine): { text: string; isMatch: boolean }[] {
  const parts = [];
  let offset = 0;
  for (const { startOffset, endOffset } of spans) {
    const matchOffset = Math.max(offset, startOffset);
    if (endOffset <= matchOffset) continue;
    parts.push(
      { text: text.slice(offset, matchOffset), isMatch: false },
      { text: text.slice(matchOffset, endOffset), isMatch: true },
    );
    offset = endOffset;
  }
  return [...parts, { text: text.slice(offset), isMatch: false }];
}
