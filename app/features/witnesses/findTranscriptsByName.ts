import { compact, memoize } from 'es-toolkit';
import type { Transcript } from '@/data/core/entities';
import type { ProceedingKind } from '@/data/core/transcriptText';
import { hasOverlap, type LineRange } from '@/data/ranges/lineRange';
import { parseHeading, WitnessIndex } from '@/features/trial-designations/list-parser/headings';

const PROCEEDING_PATTERNS: [ProceedingKind, RegExp][] = [
  ['deposition', /\bdep(?:o|osition)?\b/i],
  ['trial', /\btrial\b/i],
  ['hearing', /\bh(?:earing|r['’]?g)\b/i],
];

/** Lists the names that identify `transcript`, or in a day in court, the lines of `range`. */
function listNames(transcript: Transcript, range: LineRange | undefined): string[] {
  if (transcript.proceeding === 'deposition') return [transcript.deponent, transcript.filedName];
  return transcript.examinations
    .filter((examination) => !range || hasOverlap(examination.range, range))
    .flatMap(({ witnessName }) => witnessName ?? []);
}

/**
 * Lists the transcripts that fit a typed name with its optional volume, date and proceeding: `Doe`,
 * `J. Doe Dep. vol. 2`, `Doe 3/4/26`, `Trial Tr. (Doe)`, `Trial Tr.` A day in court fits a witness
 * only if that witness testified in it, at `range` if one is given. The caller checks that `range`
 * exists, and asks the user if several transcripts fit.
 */
export function findTranscriptsByName(
  transcripts: readonly Transcript[],
  typedName: string,
  range?: LineRange,
): Transcript[] {
  const proceeding = PROCEEDING_PATTERNS.find(([, pattern]) => pattern.test(typedName))?.[0];
  const candidates = transcripts.filter((item) => !proceeding || item.proceeding === proceeding);
  const heading = parseHeading(typedName.replace(/\b(?:trial|hearing|hr['’]?g|tr)\b\.?/gi, ' '));
  const { nameWords, volume, date } = heading;
  const agreesWithNumbers = (transcript: Transcript): boolean =>
    (volume === null || volume === (transcript.volume ?? 1)) &&
    (date === null || date === transcript.date);

  if (nameWords.length === 0) {
    if (proceeding === 'deposition' || (!proceeding && !/\btr\b/i.test(typedName))) return [];
    const dayPattern = /\bday (\d+)/i;
    const dayNumber = dayPattern.exec(typedName)?.[1];
    return candidates.filter(
      (transcript) =>
        transcript.proceeding !== 'deposition' &&
        agreesWithNumbers(transcript) &&
        (!dayNumber || dayPattern.exec(transcript.deponent)?.[1] === dayNumber),
    );
  }

  const namedTranscripts = candidates.flatMap((transcript) =>
    listNames(transcript, range).map((deponent) => ({ ...transcript, deponent })),
  );
  const ids = new Set(new WitnessIndex(namedTranscripts).findAgreeing(heading).map(({ id }) => id));
  // A name for citations matches only whole: `Doe` for Jordan Doe must not accept `Jane Doe`.
  const isTypedName = (name: string | null): boolean =>
    name !== null && parseHeading(name).nameWords.join(' ') === nameWords.join(' ');
  const hasCitedName = ({ citedName, examinations }: Transcript): boolean =>
    isTypedName(citedName) ||
    examinations.some(
      (examination) =>
        (!range || hasOverlap(examination.range, range)) && isTypedName(examination.citedName),
    );
  return candidates.filter(
    (transcript) =>
      ids.has(transcript.id) || (agreesWithNumbers(transcript) && hasCitedName(transcript)),
  );
}

/** As findTranscriptsByName, for many names: each is compared only with names that share a word. */
export function createTranscriptFinder(
  transcripts: readonly Transcript[],
): (typedName: string) => Transcript[] {
  const listWords = memoize((name: string) => parseHeading(name).words);
  const entries = transcripts.map((transcript) => {
    const { deponent, filedName, citedName } = transcript;
    const words = compact([deponent, filedName, citedName]).flatMap((name) => listWords(name));
    return { transcript, words };
  });
  return memoize((typedName: string) => {
    const typedWords = new Set(listWords(typedName));
    const candidates = entries.flatMap(({ transcript, words }) => {
      const sharesWord = words.some((word) => typedWords.has(word));
      return transcript.proceeding !== 'deposition' || sharesWord ? transcript : [];
    });
    return findTranscriptsByName(candidates, typedName);
  });
}
