import { deburr } from 'es-toolkit';
import type { Transcript } from '@/data/core/entities';
import { findDates } from '@/features/citations/findDates';
import { findVolumes } from '@/features/citations/findVolumes';
import { getCitedName } from '@/features/citations/getCitedName';
import { maskOtherNumbers } from '@/features/citations/maskOtherNumbers';
import {
  GENERIC_WORDS,
  HONORIFICS,
  NAME_AFFIXES,
  NEUTRAL_WORDS,
  REMARK_WORDS,
} from './headingWords';

/** What a heading says about the transcript that the following ranges cite. */
export interface Heading {
  /** In lower case. A possessive ends in `POSSESSIVE_MARK`, so that it matches no witness. */
  words: string[];
  /** The `words` that may be part of a name. */
  nameWords: string[];
  /** The `words` in parentheses. */
  parentheticalWords: string[];
  volume: number | null;
  date: string | null;
  /** True for `Deposition of …`, `Witness: …`, `Doe Dep.` and the like. */
  introducesWitness: boolean;
  /** True if it introduces another party's ranges, or ranges that are not designations. */
  changesSubject: boolean;
  /** True if no transcript may be assigned from it: `Doe 2`, `Vol. 1 and Vol. 2`, `By Mr. Doe`. */
  isUncertain: boolean;
}

/** Longer text is cut, which bounds the cost of each row. */
export const MAX_HEADING_LENGTH = 200;
/** A title, a given name, a middle name and a surname. */
const MAX_NAME_WORD_COUNT = 4;
/** U+02BC is a letter, so it stays inside its word. */
const POSSESSIVE_MARK = 'ʼ';

const WITNESS_INTRODUCTION =
  /\b(?:(?:deposition|depo\.?|testimony|transcript|designations?) (?:of|for|from)\b|(?:witness|deponent|transcript) ?[:=-])/i;
// `N.L.`, `(Lindqvist's)`, `王`, and `Lindqvist transcript` within a sentence
const NAME_FORM =
  /^\W*(?:\p{Lu}\. ?\p{Lu}\.?|(?![Pp]laintiff|[Dd]efendant)\p{L}{3,}'s|\p{Lo})\W*$|\p{Ll} \p{Lu}\p{Ll}+(?:'s)? (?:transcript|deposition|testimony)/u;
// A capitalized word inside a sentence, or one before a verb of speech: `Lindqvist explains`
const NAME_IN_SENTENCE =
  /(?<=[\p{L},] \(?|\b[DM]r?s?\. )\p{Lu}\p{L}+|\p{Lu}\p{L}+(?=(?:'s)? (?:admit|agree|confirm|den[iy]|describ|discuss|explain|recall|sa(?:id|ys)|state[ds]|talk|testi))/gu;
const SOURCE_ABBREVIATION = /\b(?:depo?|tr)\b/i;
const SUBJECT_WORD = /\b(?:counter|objection|rebuttal|withdrawn|plaintiff|defendant|defense)/i;
const CASE_NAME = /\s(?:v|vs)\.?\s/i;
const CANCELLATION = /\b(?:withdr[ae]w|stricken|exclud|omit|not\b|none\b)/i;
// The name after "by" is that of counsel or a party, which a witness can also have.
const AGENT_INTRODUCTION = /^[^(]*\bby (?!video|depo)/i;
const ITEM_NUMBER = /^\W*\d+[.)]\s|\b(?:clip|segment|scene|designation|no)\.? ?#?\d+/gi;
// Page footers, court filing stamps, totals (but not `Total Logistics`) and Excel's delimiter hint.
const HEADER_FOOTER_PATTERN =
  /^\W*(?:page \d+ of \d+|case \d:\d\d\b.*|sep=.?|(?:sub)?total(?: (?:time|run|number|design|clip|page|line|length|duration|of\b|for\b).*|\W*(?:\d.*)?))\W*$/i;

export function getWords(text: string): string[] {
  // A possessive names the party that serves the list, except in "Doe's deposition".
  const markedText = deburr(text.toLowerCase())
    .replace(/(\p{L})['’]s?(?!\p{L})(?! (?:dep|testimony))/gu, `$1${POSSESSIVE_MARK}`)
    .replace(
      /['’]s\b|\bcont['’]d|\bet seq\b|\b(?:m|ph)\.d\b|\blay (?=opinion|witness|testimony)/g,
      '',
    );
  return markedText.match(/\p{L}+/gu) ?? [];
}

function getNameWords(words: readonly string[]): string[] {
  return words.filter(
    (word, index) =>
      !GENERIC_WORDS.has(word.replace(POSSESSIVE_MARK, '')) ||
      HONORIFICS.has(words[index - 1] ?? ''),
  );
}

export function parseHeading(fullText: string): Heading {
  const text = fullText.slice(0, MAX_HEADING_LENGTH);
  const maskedText = maskOtherNumbers(text).replace(ITEM_NUMBER, '');
  const introduction = WITNESS_INTRODUCTION.exec(maskedText);
  const introducedText = introduction
    ? maskedText.slice(introduction.index + introduction[0].length)
    : '';
  // In `Doe deposition of March 3, 2026`, the name precedes the introduction.
  const isIntroduced = getNameWords(getWords(introducedText)).length > 0;
  const nameText = isIntroduced ? introducedText : maskedText;
  // The parties of a case name are often witnesses too, so it must match none of them.
  const isCaseName = CASE_NAME.test(nameText);
  const words = isCaseName ? [] : getWords(nameText);
  const nameWords = getNameWords(words);
  const dates = findDates(text);
  const volumes = findVolumes(text);
  return {
    words,
    nameWords,
    parentheticalWords: getWords((nameText.match(/\([^()]*\)/g) ?? []).join(' ')),
    volume: volumes[0]?.volume ?? null,
    date: dates[0]?.date ?? null,
    introducesWitness: nameWords.length > 0 && (isIntroduced || SOURCE_ABBREVIATION.test(text)),
    changesSubject: isCaseName || SUBJECT_WORD.test(text),
    isUncertain:
      (!isCaseName && /\d/.test(nameText)) ||
      volumes.length > 1 ||
      dates.length > 1 ||
      dates.some(({ hasFurtherDays }) => hasFurtherDays) ||
      CANCELLATION.test(text) ||
      (nameWords.length > 0 && AGENT_INTRODUCTION.test(nameText)),
  };
}

/** True for a page footer, or for only such words as `Page/Line`, `(continued)` and `Hearsay`. */
export function isNeutralText(text: string, heading: Heading): boolean {
  if (HEADER_FOOTER_PATTERN.test(text)) return true;
  const { words, volume, date, changesSubject, isUncertain } = heading;
  const hasNoDetails = volume === null && date === null && !changesSubject && !isUncertain;
  return hasNoDetails && words.every((word) => NEUTRAL_WORDS.has(word));
}

/** True if `heading` has a name that is not a possessive or a single letter. */
export function hasName({ nameWords }: Pick<Heading, 'nameWords'>): boolean {
  return nameWords.some((word) => word.length > 1 && !word.endsWith(POSSESSIVE_MARK));
}

/**
 * True if `heading` has few words that may be a name, unlike a sentence. Letter case is no evidence:
 * `lindqvist` and `NL` can be a witness, and only a dictionary could tell them from `gate log`.
 */
export function resemblesName(text: string, heading: Heading): boolean {
  if (NAME_FORM.test(text)) return true;
  const nameWords = heading.nameWords.filter((word) => !REMARK_WORDS.has(word));
  return nameWords.length <= MAX_NAME_WORD_COUNT && hasName({ nameWords });
}

/** Lists the words that a sentence capitalizes as names, in lower case. */
export function listProperNouns(text: string): string[] {
  const nouns = maskOtherNumbers(text).match(NAME_IN_SENTENCE) ?? [];
  return getNameWords(getWords(nouns.join(' '))).filter((word) => !REMARK_WORDS.has(word));
}

/** True for `Doe` and `Dr. Doe Dep.`, and false for `See Doe` and `Doe Dep. 5:1`. */
export function hasOnlyName(text: string, { nameWords }: Heading): boolean {
  const maskedText = maskOtherNumbers(text);
  return (
    !/\d/.test(maskedText) &&
    getWords(maskedText).every((word) => nameWords.includes(word) || NAME_AFFIXES.has(word))
  );
}

interface IndexedWitness {
  transcript: Transcript;
  surnameWords: string[];
  /** The given name, then any middle names and suffixes. */
  otherWords: string[];
  /** Of the given name and the surname. */
  initials: string;
}

function isSameName(first: string, second: string): boolean {
  return first.length === 1 || second.length === 1 ? first[0] === second[0] : first === second;
}

/** Matches headings to the transcripts of a case. */
export class WitnessIndex {
  private readonly witnesses: IndexedWitness[];

  constructor(transcripts: readonly Transcript[]) {
    this.witnesses = transcripts.map((transcript) => {
      const citedWords = getWords(maskOtherNumbers(getCitedName(transcript.deponent)));
      const citedNameWords = getNameWords(citedWords);
      const surnameWords = citedNameWords.length > 0 ? citedNameWords : citedWords;
      const otherWords = getNameWords(getWords(maskOtherNumbers(transcript.deponent))).filter(
        (word) => !surnameWords.includes(word),
      );
      const initials = `${otherWords[0]?.[0] ?? ''}${surnameWords.at(-1)?.[0] ?? ''}`;
      return { transcript, surnameWords, otherWords, initials };
    });
  }

  /** True if `words` include the surname of any witness. */
  hasSurname(words: readonly string[]): boolean {
    return this.witnesses.some((witness) => this.hasSurnameOf(witness, words));
  }

  /** True if one of `words` is the initials of a witness, even if it is also an objection code. */
  hasInitials(words: readonly string[]): boolean {
    return this.witnesses.some(({ initials }) => words.includes(initials));
  }

  /** Lists the transcripts of the witness that `heading` names, whatever their volume and date. */
  findByName(heading: Heading): Transcript[] {
    if (heading.nameWords.length === 0) return [];
    return this.witnesses
      .filter((witness) => this.namesOnly(witness, heading))
      .map(({ transcript }) => transcript);
  }

  /** Lists the transcripts that agree with the name, volume and date of `heading`. */
  findAgreeing(heading: Heading): Transcript[] {
    const { volume, date } = heading;
    // 3/4/2026 is read month first, but it is unclear if the witness also testified on April 3.
    const possibleDates = date && [date, date.replace(/-(\d\d)-(\d\d)$/, '-$2-$1')];
    const transcripts = this.findByName(heading).filter(
      (transcript) =>
        (volume === null || volume === (transcript.volume ?? 1)) &&
        (!possibleDates || possibleDates.includes(transcript.date)),
    );
    return date === null || transcripts.some((match) => match.date === date) ? transcripts : [];
  }

  /** Returns the one transcript that agrees with everything that `heading` states, or null. */
  findCertain(heading: Heading): Transcript | null {
    const [transcript, otherTranscript] = heading.isUncertain ? [] : this.findAgreeing(heading);
    return transcript && !otherTranscript ? transcript : null;
  }

  private hasSurnameOf({ surnameWords }: IndexedWitness, words: readonly string[]): boolean {
    return surnameWords.length > 0 && surnameWords.every((word) => words.includes(word));
  }

  /** False if a word of `heading` may name another person: `Jane Doe`, `Jordan Doe and Roe`. */
  private namesOnly(witness: IndexedWitness, heading: Heading): boolean {
    const { words, nameWords, parentheticalWords } = heading;
    if (!this.hasSurnameOf(witness, words)) return false;
    const { surnameWords, otherWords } = witness;
    const extraWords = nameWords.filter(
      (word) =>
        !surnameWords.includes(word) && !otherWords.some((other) => isSameName(word, other)),
    );
    if (extraWords.length === 0) return true;

    // A transcript that is filed under a surname alone accepts one given name.
    const [givenName, middleName] = otherWords;
    if (givenName === undefined) return extraWords.length === 1 && !this.hasSurname(extraWords);
    if (!words.includes(givenName) || this.hasSurname(extraWords)) return false;
    const wordAfterGivenName = words[words.indexOf(givenName) + 1];
    return extraWords.every(
      (word) =>
        parentheticalWords.includes(word) ||
        (word === wordAfterGivenName && middleName === undefined && !/^[js]r$/.test(word)) ||
        // The letter or numeral of an outline: `B. Jordan Doe`
        (word === words[0] && /^(?:[a-z]|[ivx]+)$/.test(word)),
    );
  }
}
