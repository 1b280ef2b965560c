import { attempt } from 'es-toolkit';

/** Decodes percent escapes once. A `%` that starts no valid escape is taken literally. */
function decodePathSegment(segment: string): string {
  return segment.replace(
    /(%[\da-f]{2})+/gi,
    (escapes) => attempt(() => decodeURIComponent(escapes))[1] ?? escapes,
  );
}

/** Returns the decoded, non-empty segments of a URL path. */
export function splitUrlPath(path: string): string[] {
  return path.split('/').filter(Boolean).map(decodePathSegment);
}
