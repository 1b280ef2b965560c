import { compareLineRanges, type LineRange } from '@/data/ranges/lineRange';
import type { AnnotationMatch } from './planReplacement';

/** The user's decision on an annotation: its lines in the new version, or to delete it. */
export type Resolution = LineRange | 'delete';
export type ResolutionsById = ReadonlyMap<string, Resolution>;

export function needsReview({ match }: AnnotationMatch): boolean {
  return match.kind === 'uncertain' || match.kind === 'missing';
}

/** Returns null while the annotation still needs a decision. A suggestion is never applied unasked. */
export function getOutcome(item: AnnotationMatch, resolutions: ResolutionsById): Resolution | null {
  return resolutions.get(item.annotation.id) ?? (needsReview(item) ? null : item.match.range);
}

export function countMatches(
  matches: readonly AnnotationMatch[],
): Record<'movedCount' | 'unmovedCount' | 'reviewCount', number> {
  const certainMatches = matches.filter((item) => !needsReview(item));
  const unmovedCount = certainMatches.filter(
    ({ annotation, match }) =>
      match.range && compareLineRanges(annotation.range, match.range) === 0,
  ).length;
  return {
    movedCount: certainMatches.length - unmovedCount,
    unmovedCount,
    reviewCount: matches.length - certainMatches.length,
  };
}
