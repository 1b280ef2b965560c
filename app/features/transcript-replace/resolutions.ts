import { compareLineRanges, type LineRange } from '@/data/ranges/lineRange';
import type { RecordMatch } from './planReplacement';

/** The user's decision on a range: its lines in the new version, or to delete it. */
export type Resolution = LineRange | 'delete';
export type ResolutionsById = ReadonlyMap<string, Resolution>;

export function needsReview({ match }: RecordMatch): boolean {
  return match.kind === 'uncertain' || match.kind === 'missing';
}

/** Returns null while the range still needs a decision. A suggestion needs one too. */
export function getOutcome(item: RecordMatch, resolutions: ResolutionsById): Resolution | null {
  return resolutions.get(item.record.id) ?? (needsReview(item) ? null : item.match.range);
}

/** Returns `resolutions` with the decision on `item`. A null `resolution` removes the decision. */
export function withResolution(
  resolutions: ResolutionsById,
  { record }: RecordMatch,
  resolution: Resolution | null,
): ResolutionsById {
  const newResolutions = new Map(resolutions);
  if (resolution === null) newResolutions.delete(record.id);
  else newResolutions.set(record.id, resolution);
  return newResolutions;
}

/** Each range is in one count. Only those with the same words count as moved or unmoved. */
export function countMatches(
  matches: readonly RecordMatch[],
): Record<'movedCount' | 'unmovedCount' | 'changedCount' | 'reviewCount', number> {
  const equalMatches = matches.filter(({ match }) => match.kind === 'same');
  const unmovedCount = equalMatches.filter(
    ({ record, match }) => match.range && compareLineRanges(record.range, match.range) === 0,
  ).length;
  return {
    movedCount: equalMatches.length - unmovedCount,
    unmovedCount,
    changedCount: matches.filter(({ match }) => match.kind === 'reworded').length,
    reviewCount: matches.filter(needsReview).length,
  };
}
