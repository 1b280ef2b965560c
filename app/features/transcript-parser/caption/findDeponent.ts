import { escapeRegExp } from 'es-toolkit';
import { VOLUME_WORD } from '@/features/citations/findVolumes';
import { splitAtVolumeOrDate } from '@/features/citations/getCitedName';

const DEPOSITION_MANNER =
  'upon|oral|examination|transcript|testimony|under|oath|via|by|taken|held|conducted|remote(?:ly)?|' +
  'video(?:taped?)?|(?:video-?|tele|web-?)?conference|zoom|webex|telephone|written|questions|de|bene|esse';
// In order of certainty. The name follows on the same row or on a later one.
const NAME_INTRODUCTIONS = [
  /^\s*(?:the |name of )?deponent(?:'s name)? ?:/gim,
  new RegExp(
    String.raw`\b(?:deposition|examination before trial|examination under oath|sworn statement)(?:\s+\(?(?:${DEPOSITION_MANNER})\b\)?){0,7}\s+of\b ?:?`,
    'gi',
  ),
  /^\s*(?:name of )?witness ?:/gim,
  /\b(?:oral examination|testimony) of\b ?:?/gi,
];
// `ON BEHALF OF THE` / `DEPONENT:` introduces a lawyer, and `Notice of` a document's title.
const OTHER_INTRODUCTION = /\b(?:for|behalf of|representing|notice of)(?:\s+the)?\s*$/i;
/** Holds any match of OTHER_INTRODUCTION with the indentation of the next row. */
const CONTEXT_LENGTH = 40;
const LEADING_WORDS =
  /^[\s:*_-]*(?:(?:the |a )?(?:non-?party |expert )?(?:witness|plaintiff|defendant|claimant|respondent|petitioner|expert)\b,?\s+)?(?:(?:mr|mrs|ms|dr|prof|officer|detective|det|deputy|sergeant|sgt|lieutenant|lt|captain|capt|trooper|(?:special )?agent)\b\.? )?/i;
const COLUMN_DIVIDER = /(?:^|[\s,.])(?:\)\(?|[:|§*])(?=\s|$)/;
const NAME_WORD = /^\p{Lu}[\p{L}'’.-]*$|^["“(]\p{Lu}[\p{L}.]*["”)]$/u;
const PARTICLE = /^(?:de|del|della|di|da|van|von|der|den|la|le|bin|al)$/;
const SUFFIX = /^(?:jr|sr|ii|iii|iv)\.?$/i;

// A name ends before one of these.
const STOP_WORD = new RegExp(
  String.raw`^(?:taken|held|was|is|on|at|in|by|through|via|called|produced|conducted|pursuant|${VOLUME_WORD}|appearing|having|being|individually|as|before|for|and|m\.?d|ph\.?d|d\.o|esq|date|(?:mon|tues|wednes|thurs|fri|satur|sun)day)\.?$`,
  'i',
);
// One of these shows that the words are an organization, a role or a heading.
const NON_NAME_WORD =
  /^(?:the|of|inc|llc|llp|ltd|l\.l\.c|l\.p|co|corp|corporation|corporate|company|bank|county|city|state|department|hospital|university|group|services|representative|designee|custodian|person|witness|witnesses|plaintiffs?|defendants?|examination|exhibits?|deposition|direct|index|name|confidential|taken)\.?$/i;
const ORGANIZATION_SUFFIX = /^, ?(?:inc|llc|llp|ltd|l\.l\.c|l\.p|n\.a|p\.c|corp)\b/i;
const STATE_NAME =
  'alabama|alaska|arizona|arkansas|california|colorado|connecticut|delaware|florida|georgia|hawaii|' +
  'idaho|illinois|indiana|iowa|kansas|kentucky|louisiana|maine|maryland|massachusetts|michigan|' +
  'minnesota|mississippi|missouri|montana|nebraska|nevada|new (?:hampshire|jersey|mexico|york)|' +
  '(?:north|south) (?:carolina|dakota)|ohio|oklahoma|oregon|pennsylvania|puerto rico|rhode island|' +
  'tennessee|texas|utah|vermont|(?:west )?virginia|washington|wisconsin|wyoming';
// Without DC, MA, MD, MS, ND and PA, which are also degrees. Those count only before a ZIP code.
const STATE_CODE =
  'A[KLRZ]|C[AOT]|DE|FL|GA|HI|I[ADLN]|K[SY]|LA|M[EINOT]|N[CEHJMVY]|O[HKR]|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY]';
// Words that a state follows are a city. In `JORDAN DOE, New York, New York` they are not.
const STATE_SUFFIX = new RegExp(
  String.raw`^, ?(?:(?:${STATE_NAME}|${STATE_CODE})(?=\.?$|\s\s| \d|[,;])(?!, (?:${STATE_NAME}|${STATE_CODE}|D\.?C)\b)|[a-z]{2} \d{5})`,
  'i',
);
const STATE_ROW = new RegExp(String.raw`^\s*(?:${STATE_NAME})(?: \d{5})?\s*$`, 'i');
// `ANN ARBOR MICHIGAN`. Two words, such as `DANA WASHINGTON`, are more often a person.
const STATE_AT_END = new RegExp(String.raw`\S+ \S{3,} (?:${STATE_NAME})$`, 'i');
// The words with which most city names of several words start or end.
const CITY_FORM =
  /^(?:san|santa|los|las|el|new|fort|ft|saint|st|mount|mt|port|palm|palo|grand|north|south|east|west)\.? | (?:beach|springs|falls|rapids|heights|hills|plains|creek|river|valley|village|island|township)$/i;
// `DEPOSITION OF ________`, on the same row. A row of its own can be the cover's ruled line.
const BLANK_NAME = /^[ :]*_{3,}[ ,.]*(?:\n|$)/;
// A name that `BY JORDAN DOE` or `THROUGH ITS DESIGNEE` follows is an organization's.
const DESIGNEE_INTRODUCTION = new RegExp(
  String.raw`^,?\s*(?:by and through|through|by)\s+(?!(?:and|the|an?|mr|mrs|ms|his|her|counsel|agreement|notice|stipulation|subpoena|means|plaintiffs?|defendants?|interpreter|${DEPOSITION_MANNER})\b)\w`,
  'i',
);
const SECOND_DEPONENT = /^ ?(?:&|(?:and|AND) \p{Lu}\S* \p{Lu})/u;
// The end of a name that wraps in running text: `DOE, a witness` or `VAN DER BERG was taken`.
const WRAPPED_NAME_END = /^\s*(?:[\p{Lu}'’.-]+ ){0,2}[\p{Lu}'’-]+(?:, [a-z]| was | taken )/u;
/**
 * Two given names and a surname with particles. More capitalized words are a title or a company.
 */
const MAX_NAME_WORD_COUNT = 6;

/**
 * Returns the deponent, as `Jordan Doe`, from the first of `captionPages` that names one. Returns null
 * if none names a person, or if that page names two.
 */
export function findDeponent(captionPages: readonly string[]): string | null {
  for (const text of captionPages) {
    for (const introduction of NAME_INTRODUCTIONS) {
      const names = [...text.matchAll(introduction)]
        .filter(
          ({ index }) =>
            !OTHER_INTRODUCTION.test(text.slice(Math.max(0, index - CONTEXT_LENGTH), index)),
        )
        .flatMap((match) => readIntroducedName(getTextAfter(text, match), captionPages) ?? []);
      if (names.length > 0)
        return new Set(names.map(getSurname)).size === 1 ? (names[0] ?? null) : null;
    }
  }
  return null;
}

/** A name on a later row than its introduction can be the city below a line that was left blank. */
function readIntroducedName(textAfter: string, captionPages: readonly string[]): string | null {
  if (BLANK_NAME.test(textAfter)) return null;
  const nameText = textAfter.replace(LEADING_WORDS, '');
  const name = readName(nameText);
  if (name === null || !/^[ :]*\n/.test(textAfter)) return name;
  const escapedName = escapeRegExp(name);
  const cityMention = new RegExp(
    String.raw`\b(?:in|at|(?:city|county|town) of)\s+${escapedName}(?!['’\w])|${escapedName},? (?:${STATE_NAME})\b(?!, (?:${STATE_NAME}))|${escapedName},? [a-z]{2} \d{5}`,
    'i',
  );
  const canBeCity =
    CITY_FORM.test(name) ||
    STATE_AT_END.test(name) ||
    STATE_ROW.test(nameText.split('\n', 2)[1] ?? '') ||
    captionPages.some((text) => cityMention.test(text));
  return canBeCity ? null : name;
}

function getSurname(name: string): string | undefined {
  return name.split(',')[0]?.split(' ').at(-1)?.toLowerCase();
}

/** Returns the text after `match`, without the parties' column on the left of a caption's brackets. */
function getTextAfter(text: string, match: RegExpExecArray): string {
  const textBefore = text.slice(text.lastIndexOf('\n', match.index) + 1, match.index);
  const textAfter = text.slice(match.index + match[0].length);
  if (!COLUMN_DIVIDER.test(textBefore)) return textAfter;
  const [restOfRow, ...laterRows] = textAfter.split('\n');
  return [restOfRow, ...laterRows.map((row) => row.split(COLUMN_DIVIDER)[1] ?? '')].join('\n');
}

function readName(text: string): string | null {
  const [firstRow = '', secondRow = ''] = text.split('\n', 2);
  let name = readNameWords(firstRow);
  // In running text the name can wrap: `deposition of JORDAN` / `DOE, a witness`.
  const isIncomplete = name.words.length === 1 || /^\p{Lu}\.$/u.test(name.words.at(-1) ?? '');
  if (name.rest === '' && (isIncomplete || WRAPPED_NAME_END.test(secondRow))) {
    name = readNameWords(`${firstRow.trim()} ${secondRow.trim()}`);
  }
  const { words, rest } = name;
  if (words.length < 2 || words.length > MAX_NAME_WORD_COUNT) return null;
  if (
    words.some((word) => NON_NAME_WORD.test(word)) ||
    ORGANIZATION_SUFFIX.test(rest) ||
    STATE_SUFFIX.test(rest) ||
    SECOND_DEPONENT.test(rest) ||
    DESIGNEE_INTRODUCTION.test(`${rest} ${secondRow}`)
  )
    return null;

  const suffix = /^, ?([a-z]{2,3}\b\.?)/i.exec(rest)?.[1] ?? '';
  const fullName = words
    .map(capitalizeWord)
    .join(' ')
    .replace(/(?<=\p{L}{3})\.$/u, '');
  return SUFFIX.test(suffix) ? `${fullName}, ${capitalizeWord(suffix)}` : fullName;
}

/** Reads capitalized words up to a comma, a caption's next column or a word that no name holds. */
function readNameWords(row: string): { words: string[]; rest: string } {
  const [nameText, volumeOrDate] = splitAtVolumeOrDate(row.trim());
  // The comma marks the name as complete, so that it is not joined with the next row.
  const text = volumeOrDate === '' ? nameText : `${nameText},`;
  const phrase = text.split(/[,;:]| {3}| [-–—]+ |\s\(?\d/, 1)[0] ?? '';
  const words: string[] = [];
  for (const word of phrase.split(/ +/)) {
    if (STOP_WORD.test(word) && words.length > 0) break;
    if (!NAME_WORD.test(word) && !PARTICLE.test(word)) break;
    words.push(word);
  }
  const lastWord = words.at(-1) ?? '';
  return { words, rest: text.slice(phrase.lastIndexOf(lastWord) + lastWord.length) };
}

/** `O'BRIEN-MCCOY` gives `O'Brien-McCoy`. A word that has lower-case letters is kept as printed. */
function capitalizeWord(word: string): string {
  if (word !== word.toUpperCase() || /^(?:II|III|IV)$/.test(word)) return word;
  return word
    .toLowerCase()
    .replace(/(?:^|[^\p{L}])\p{L}/gu, (initial) => initial.toUpperCase())
    .replace(/(?<=\bMc)\p{L}/gu, (letter) => letter.toUpperCase());
}
