import { deburr } from 'es-toolkit';
import type { Transcript } from '@/data/core/entities';
import { getCitedName } from '@/features/citations/getCitedName';
import { findDates } from '@/features/citations/findDates';
import { findVolumes } from '@/features/citations/findVolumes';
import { maskOtherNumbers } from '@/features/citations/maskOtherNumbers';

/** What a heading says about the transcript that the following ranges cite. */
export interface Heading {
  /** Lower-case words that may be a name. */
  nameWords: string[];
  volume: number | null;
  date: string | null;
  /** True for `Deposition of …`, `Witness: …` and the like. */
  namesWitness: boolean;
  /** True if it introduces another party's ranges, or ranges that are not designations. */
  changesSubject: boolean;
  /** True for `Doe 2` or `Day 3`, whose number may tell two transcripts apart. */
  hasOtherNumber: boolean;
}

const WITNESS_INTRODUCTION =
  /\b(?:(?:deposition|depo\.?|testimony|transcript|designations?) (?:of|for|from)\b|(?:witness|deponent|transcript) ?[:=-])/i;
const SUBJECT_WORD = /\b(?:counter|objection|rebuttal|withdrawn|plaintiff|defendant|defense)/i;
const CASE_NAME = /\s(?:v|vs)\.?\s/i;
// Page furniture: footers, court filing stamps, totals and Excel's delimiter hint.
const PAGE_FURNITURE = /^\W*(?:page \d+ of \d+|case \d:\d\d\b.*|sep=.?|(?:sub)?total\b.*)\W*$/i;
const GENERIC_WORDS = new Set(
  `affirmative and at begin by cite cites citation citations cont continued counter counters date
  dated defendant defendants defense dep depo deponent deposition depositions designation
  designations dr end esq for from held id initial jr line lines list ln md miss mr mrs ms name no
  none objection objections of on page pages pg plaintiff plaintiffs range ranges rebuttal see sr
  start taken testimony the to tr transcript video videotaped withdrawn witness`.split(/\s+/),
);

function getNameWords(text: string): string[] {
  // A possessive names the party that serves the list: "Tomas Smith's Designations".
  const words = deburr(text.toLowerCase())
    .replace(/\p{L}'s?(?!\p{L})(?! dep)/gu, (possessive) => possessive.replace("'", 'ʼ'))
    .replace(/'s\b|\bcont'd/g, '')
    .match(/\p{L}+/gu);
  return (words ?? []).filter((word) => !GENERIC_WORDS.has(word.replace(/ʼs?$/, '')));
}

/** Returns null for text that says nothing about a witness, a volume or a party. */
export function parseHeading(rowText: string): Heading | null {
  if (PAGE_FURNITURE.test(rowText)) return null;
  // OnCue's media id is not part of the name.
  const text = rowText.replace(/^\[?ID=\S+/i, '');
  const maskedText = maskOtherNumbers(text);
  const introduction = WITNESS_INTRODUCTION.exec(maskedText);
  const nameText = introduction
    ? maskedText.slice(introduction.index + introduction[0].length)
    : maskedText;
  // The parties of a case name are often witnesses too, so it must match none of them.
  const isCaseName = CASE_NAME.test(nameText);
  const nameWords = isCaseName ? [] : getNameWords(nameText);
  const heading = {
    nameWords,
    volume: findVolumes(text)[0]?.volume ?? null,
    date: findDates(text)[0]?.date ?? null,
    namesWitness: introduction !== null && nameWords.length > 0,
    changesSubject: isCaseName || SUBJECT_WORD.test(text),
    hasOtherNumber: !isCaseName && /\d/.test(nameText.replace(/^\d+[.)]\s/, '')),
  };
  const hasContent = nameWords.length > 0 || heading.volume !== null || heading.date !== null;
  return hasContent || heading.changesSubject ? heading : null;
}

function isSameGivenName(first: string, second: string): boolean {
  return first.length === 1 || second.length === 1 ? first[0] === second[0] : first === second;
}

export interface WitnessIndexEntry {
  transcript: Transcript;
  surnameWords: string[];
  givenName: string | undefined;
}

export function createWitnessIndex(transcripts: readonly Transcript[]): WitnessIndexEntry[] {
  return transcripts.map((transcript) => {
    const deponent = transcript.deponent.replaceAll('’', "'");
    const surnameWords = getNameWords(getCitedName(deponent));
    const givenName = getNameWords(maskOtherNumbers(deponent)).find(
      (word) => !surnameWords.includes(word),
    );
    return { transcript, surnameWords, givenName };
  });
}

/** Lists the transcripts whose deponent `nameWords` names. `Jane Doe` does not name Jordan Doe. */
export function findTranscriptsByName(
  nameWords: readonly string[],
  witnessIndex: readonly WitnessIndexEntry[],
): Transcript[] {
  return witnessIndex
    .filter(({ surnameWords, givenName }) => {
      if (surnameWords.length === 0) return false;
      if (!surnameWords.every((word) => nameWords.includes(word))) return false;
      const otherWords = nameWords.filter((word) => !surnameWords.includes(word));
      if (otherWords.length === 0 || givenName === undefined) return true;
      return otherWords.some((word) => isSameGivenName(word, givenName));
    })
    .map(({ transcript }) => transcript);
}

/** Returns the one transcript that agrees with everything that `heading` states, or null. */
export function matchTranscript(
  { nameWords, volume, date, hasOtherNumber }: Heading,
  witnessIndex: readonly WitnessIndexEntry[],
): Transcript | null {
  if (hasOtherNumber) return null;
  // 3/4/2026 is read month first, but it is unclear if the witness also testified on April 3.
  const possibleDates = date && [date, date.replace(/-(\d\d)-(\d\d)$/, '-$2-$1')];
  const [transcript, otherTranscript] = findTranscriptsByName(nameWords, witnessIndex).filter(
    (candidate) =>
      (volume === null || volume === (candidate.volume ?? 1)) &&
      (!possibleDates || possibleDates.includes(candidate.date)),
  );
  const isCertain = transcript && !otherTranscript && (date === null || date === transcript.date);
  return isCertain ? transcript : null;
}
