import { maxBy } from 'es-toolkit';
import { getNameKey } from '@/data/core/names';
import { VOLUME_WORD } from '@/features/citations/findVolumes';
import { parseExhibitLabel, suggestExhibitLabel } from '@/features/exhibits/exhibitLabels';
import { findNamedTranscripts } from '@/features/exhibits/exhibitLinks';
import type { NamedProceeding } from '@/features/transcripts/detailsDraft';
import { splitPath } from './classifyEntries';

export interface DeliveredTranscript extends NamedProceeding {
  id: string;
  path: string;
}

// `Exhibits`, `Scanned Exhibits 1-20` or `PDF`: a name that belongs to no witness.
const GENERIC_DIRECTORY_PATTERN =
  /^(?:[\d\W_]|exhibits?|exh?s?|pdfs?|files?|scanned|linked|marked|original|depo(?:sition)?|trial)*$/i;
const PARTY_PATTERN = new RegExp(
  `^(?:plaintiff|defendant|defense|petitioner|respondent|claimant|joint|${VOLUME_WORD})s?$`,
);
// Shorter words are initials and abbreviations.
const NAME_WORD_PATTERN = /\p{L}{3,}/gu;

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

/** True if `prefix`, as in `Roe Exhibit 3`, has a name and none that belongs to `transcript`. */
function namesOtherWitness(prefix: string, transcript: DeliveredTranscript): boolean {
  if (transcript.proceeding !== 'deposition') return false;
  const names = (getNameKey(prefix).match(NAME_WORD_PATTERN) ?? []).filter(
    (word) => !GENERIC_DIRECTORY_PATTERN.test(word) && !PARTY_PATTERN.test(word),
  );
  const ownText = getNameKey(`${transcript.deponent} ${transcript.path}`);
  return names.length > 0 && !names.some((name) => ownText.includes(name));
}

/** Returns no match if a transcript without a `deponent` has the same surname in its path. */
function findByWitness(
  text: string,
  transcripts: readonly DeliveredTranscript[],
): DeliveredTranscript[] {
  const depositions = transcripts.filter(
    (item): item is DeliveredTranscript & { proceeding: 'deposition' } =>
      item.proceeding === 'deposition',
  );
  const namedTranscripts = findNamedTranscripts(text, depositions);
  const isAmbiguous = transcripts.some(
    ({ deponent, path }) =>
      deponent === '' && findNamedTranscripts(splitPath(path).stem, namedTranscripts).length > 0,
  );
  return isAmbiguous ? [] : namedTranscripts;
}

/**
 * Returns the id of the transcript to which `exhibitPath` belongs, if the zip's directories or names
 * match exactly one. Exhibit numbers restart with each witness, so otherwise it returns undefined.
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
      ? [findByWitness(witnessDirectories.join(' '), candidates)]
      : [candidates, findByFileName(stem, candidates), findByWitness(prefix, candidates)];
  const owner = candidateLists.find((list) => list.length === 1)?.[0];
  // A delivery can include an exhibit that was marked at another witness's deposition.
  return owner && !namesOtherWitness(prefix, owner) ? owner.id : undefined;
}
