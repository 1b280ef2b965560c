import type { Transcript, TranscriptDetails } from '@/data/core/entities';
import { getNameKey, getWitnessKey } from '@/data/core/names';

/** Files with the same name and the same line count have the same key. */
export function getDuplicateKey(fileName: string, lineCount: number): string {
  return `${lineCount}/${getNameKey(fileName)}`;
}

export function listDuplicates(
  transcripts: readonly Transcript[],
  fileName: string,
  lineCount: number,
): Transcript[] {
  const duplicateKey = getDuplicateKey(fileName, lineCount);
  return transcripts.filter(
    (transcript) =>
      getDuplicateKey(transcript.sourceFileName, transcript.lineCount) === duplicateKey,
  );
}

/**
 * Returns the only duplicate that agrees with `details` in every field in which any of them does.
 * Returns null if there is no such duplicate, and the user has to choose.
 */
export function findReplacementTarget(
  duplicates: readonly Transcript[],
  details: TranscriptDetails,
): Transcript | null {
  const predicates: ((transcript: Transcript) => boolean)[] = [
    ({ deponent }) => getWitnessKey(deponent) === getWitnessKey(details.deponent),
    ({ date }) => date === details.date,
    ({ volume }) => volume === details.volume,
  ];
  const satisfiablePredicates = predicates.filter((predicate) => duplicates.some(predicate));
  const [target, otherTarget] = duplicates.filter((duplicate) =>
    satisfiablePredicates.every((predicate) => predicate(duplicate)),
  );
  return target && !otherTarget ? target : null;
}
