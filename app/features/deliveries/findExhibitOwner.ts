import { maxBy } from 'es-toolkit';
import type { TranscriptDetails } from '@/data/core/entities';
import { parseExhibitLabel, suggestExhibitLabel } from '@/features/exhibits/exhibitLabels';
import { findNamedTranscripts } from '@/features/exhibits/exhibitLinks';
import { splitPath } from './classifyEntries';

export interface DeliveredTranscript extends Pick<TranscriptDetails, 'deponent' | 'proceeding'> {
  id: string;
  path: string;
}

// `Exhibits`, `Scanned Exhibits 1-20` or `PDF`: a name that belongs to no witness.
const GENERIC_DIRECTORY_PATTERN =
  /^(?:[\d\W_]|exhibits?|exh?s?|pdfs?|files?|scanned|linked|marked|original|depo(?:sition)?|trial)*$/i;

/** Returns the transcripts below the closest ancestor of `directories` that has any. */
function findClosestTranscripts(
  directories: readonly string[],
  transcripts: readonly DeliveredTranscript[],
): { candidates: DeliveredTranscript[]; innerDirectories: string[] } {
  for (let depth = directories.length; ; depth -= 1) {
    const ancestorPath = [...directories.slice(0, depth), ''].join('/');
    const candidates = transcripts.filter(({ path }) => path.startsWith(ancestorPath));
    if (candidates.length > 0 || depth === 0) {
      return { candidates, innerDirectories: directories.slice(depth) };
    }
  }
}

/** Returns the transcripts with the longest file name that begins the exhibit's file name. */
function findByFileName(
  exhibitStem: string,
  transcripts: readonly DeliveredTranscript[],
): DeliveredTranscript[] {
  const getStem = ({ path }: DeliveredTranscript): string => splitPath(path).stem;
  const longestStem = maxBy(
    transcripts
      .map(getStem)
      .filter(
        (stem) =>
          exhibitStem.startsWith(stem) && /^[\s._-]*ex/.test(exhibitStem.slice(stem.length)),
      ),
    (stem) => stem.length,
  );
  return transcripts.filter((transcript) => getStem(transcript) === longestStem);
}

/**
 * Returns the id of the transcript to which a delivered exhibit belongs, if the zip's directories or
 * names leave exactly one. Exhibit numbers restart with each witness, so anything less is undefined.
 */
export function findExhibitOwner(
  exhibitPath: string,
  transcripts: readonly DeliveredTranscript[],
): string | undefined {
  const { directories, name, stem } = splitPath(exhibitPath);
  const { candidates, innerDirectories } = findClosestTranscripts(directories, transcripts);
  const witnessDirectories = innerDirectories.filter(
    (directory) => !GENERIC_DIRECTORY_PATTERN.test(directory),
  );
  const prefix = parseExhibitLabel(suggestExhibitLabel(name))?.prefix ?? '';
  const candidateLists =
    witnessDirectories.length > 0
      ? [findNamedTranscripts(witnessDirectories.join(' '), candidates)]
      : [candidates, findByFileName(stem, candidates), findNamedTranscripts(prefix, candidates)];
  return candidateLists.find((list) => list.length === 1)?.[0]?.id;
}
