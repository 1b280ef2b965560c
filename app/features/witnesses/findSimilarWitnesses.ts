import { deburr, difference, uniq } from 'es-toolkit';
import type { Witness } from '@/data/core/entities';
import { getCitedName, removeDescription, removeSuffixes } from '@/features/citations/getCitedName';

interface NameParts {
  /** In lower case without accents, titles or suffixes. */
  words: string[];
  surname: string | undefined;
  /** Such as `jr` or `iii`. */
  generation: string | undefined;
}

const TITLE =
  /^(?:mr|mrs|ms|mx|miss|dr|prof|professor|hon|judge|rev|sgt|sergeant|officer|det|detective|capt|captain|lt|lieutenant|doctor|deputy|agent|special|trooper|col|colonel|chief|sheriff|inspector|investigator|corporal|cpl|nurse|senator|sen|reverend|pastor|father|rabbi|honorable|the|sir)$/;
const GENERATION = /^(?:jr|sr|ii|iii|iv|2nd|3rd|4th)$/;
const NUMERAL_BY_ORDINAL: Record<string, string> = { '2nd': 'ii', '3rd': 'iii', '4th': 'iv' };
// The pattern is case-sensitive, so that the surnames `Do` and `Pe` do not match `D.O.` and `PE`.
const DEGREE =
  /\b(?:[A-Z]\.){2,}$|\b(?:P[hH]\.? ?D|M\.?D|Esq|CPA|RN|DDS|MBA|MPH)\b\.?|(?<=[a-z]{2} [^,]*[a-z]{2})(?:, [A-Z][A-Z.-]+)+$/g;
const RULE_30_B_6 = /[, (]*30 ?\(b\) ?\(6\)\)?/i;
const TRANSLITERATIONS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };
// The `O ` of `O Neil`. With a period, the letter is an initial.
const SPACED_PREFIX = /(?<=(?:^| )(?:[OD]['’]?|Ma?c|D[aeiu]|L[ae]|V[ao]n)) (?=\p{L}{2})/giu;

function listWords(text: string): string[] {
  return (
    deburr(text.normalize('NFC'))
      .toLowerCase()
      .replace(/['’]/g, '')
      .match(/[\p{L}\d]+/gu) ?? []
  );
}

function parseName(filedName: string): NameParts {
  const name = filedName.replace(RULE_30_B_6, '');
  const fullName = removeDescription(name).replace(DEGREE, ' ').trim();
  const generation = listWords(fullName).find((word) => GENERATION.test(word));
  return {
    words: listWords(removeSuffixes(fullName)).filter(
      (word) => !TITLE.test(word) && !GENERATION.test(word),
    ),
    surname: listWords(getCitedName(name)).at(-1),
    generation: generation && (NUMERAL_BY_ORDINAL[generation] ?? generation),
  };
}

/** Parses `name` as written, with transliterated vowels (`Mueller`) and with joined prefixes (`ONeil`). */
function parseSpellings(name: string): NameParts[] {
  const transliteratedName = name
    .normalize('NFC')
    .replace(/[äöüøå]/gi, (letter) => TRANSLITERATIONS[letter.toLowerCase()] as string);
  return uniq(
    [name, transliteratedName].flatMap((text) => [text, text.replace(SPACED_PREFIX, '')]),
  ).map(parseName);
}

function isInitialOf(initial: string, word: string): boolean {
  return initial.length === 1 && word.startsWith(initial);
}

function isSimilar(first: NameParts, second: NameParts): boolean {
  if (first.generation && second.generation && first.generation !== second.generation) return false;
  const [shorter, longer] =
    first.words.length <= second.words.length ? [first, second] : [second, first];
  // The surnames differ if one name is in the other order: `Doe Jordan`, `Jordan Doe`.
  const isSurnameShared =
    first.surname === second.surname ||
    (shorter.words.length > 1 &&
      first.words.includes(second.surname ?? '') &&
      second.words.includes(first.surname ?? ''));
  if (!isSurnameShared || shorter.words.length === 0) return false;
  const unmatchedWords = difference(longer.words, shorter.words);
  return difference(shorter.words, longer.words).every((word) => {
    const index = unmatchedWords.findIndex(
      (other) => isInitialOf(word, other) || isInitialOf(other, word),
    );
    return index >= 0 && unmatchedWords.splice(index, 1).length > 0;
  });
}

function hasSimilarSpelling(first: readonly NameParts[], second: readonly NameParts[]): boolean {
  return first.some((firstParts) =>
    second.some((secondParts) => isSimilar(firstParts, secondParts)),
  );
}

/**
 * True if the names differ only by an initial, a middle name, a title, a suffix, order, an accent or
 * its transliteration, or the apostrophe or space after a prefix.
 */
export function isSimilarName(first: string, second: string): boolean {
  return hasSimilarSpelling(parseSpellings(first), parseSpellings(second));
}

/** Lists the pairs with similar names that the user does not keep apart. */
export function findSimilarWitnesses(witnesses: readonly Witness[]): [Witness, Witness][] {
  const entries = witnesses.map((witness) => ({
    witness,
    spellings: parseSpellings(witness.name),
  }));
  const isKeptApart = (first: Witness, second: Witness): boolean =>
    first.distinctIds.includes(second.id) || second.distinctIds.includes(first.id);
  return entries.flatMap((first, index) =>
    entries
      .slice(index + 1)
      .filter((second) => hasSimilarSpelling(first.spellings, second.spellings))
      .filter((second) => !isKeptApart(first.witness, second.witness))
      .map((second): [Witness, Witness] => [first.witness, second.witness]),
  );
}
