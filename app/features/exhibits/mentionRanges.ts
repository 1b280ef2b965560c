import type { Transcript } from '@/data/core/entities';
import { createLineRange, type LineRange } from '@/data/ranges/lineRange';
import type { CaseExhibits } from './caseExhibits';
import { createLinkResolver, getLinkedExhibits } from './exhibitLinks';
import type { ExhibitMention } from './findExhibitMentions';

/** Returns the lines on which each exhibit is mentioned, in reading order, by exhibit id. */
export function groupMentionRanges(
  transcript: Transcript,
  mentions: readonly ExhibitMention[],
  { exhibits, transcripts }: CaseExhibits,
): Map<string, LineRange[]> {
  const resolveLink = createLinkResolver(transcript, exhibits, transcripts);
  const rangesByExhibitId = new Map<string, LineRange[]>();
  for (const mention of mentions) {
    const range = createLineRange(mention.spans[0], mention.spans.at(-1));
    for (const { id } of getLinkedExhibits(resolveLink(mention))) {
      const ranges = rangesByExhibitId.get(id) ?? [];
      ranges.push(range);
      rangesByExhibitId.set(id, ranges);
    }
  }
  return rangesByExhibitId;
}
