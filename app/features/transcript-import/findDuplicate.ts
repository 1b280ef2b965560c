import { maxBy } from 'es-toolkit';
import type { Transcript, TranscriptDetails } from '@/data/core/entities';
import { getNameKey, getWitnessKey } from '@/data/core/names';

/** Files with the same name and the same line count have the same key. */
export function getDuplicateKey(fileName: string, lineCount: number): string {
  return `${lineCount}/${getNameKey(fileName)}`;
}

/** Returns the transcript that a file duplicates: of several, the one with the closest details. */
export function findDuplicate(
  transcripts: readonly Transcript[],
  file: { name: string; lineCount: number; details: TranscriptDetails },
): Transcript | null {
  const duplicateKey = getDuplicateKey(file.name, file.lineCount);
  const duplicates = transcripts.filter(
    ({ sourceFileName, lineCount }) => getDuplicateKey(sourceFileName, lineCount) === duplicateKey,
  );
  const getSimilarity = ({ deponent, date }: Transcript): number =>
    (getWitnessKey(deponent) === getWitnessKey(file.details.deponent) ? 2 : 0) +
    (date === file.details.date ? 1 : 0);
  return maxBy(duplicates, getSimilarity) ?? null;
}
