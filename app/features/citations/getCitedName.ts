import { collapseWhitespace } from '@/data/core/names';
import { findDateOffset } from './findDates';
import { findVolumes } from './findVolumes';

const ORGANIZATION_PATTERN =
  /30\s*\(b\)|\b(?:Inc|LLC|LLP|Ltd|Corp|Corporation|Company)\b|\bCo\.|&|\bof\b/i;
// A suffix such as MD must be in capitals or dotted, since Do and Ma are also surnames.
const SUFFIX_PATTERN =
  /^(?:Jr|JR|Sr|SR|II|III|IV|2nd|3rd|4th|Esq|ESQ|Esquire|ESQUIRE|Ph\.?D|PH\.?D|Psy\.?D|Pharm\.?D|MD|RN|CPA|DDS|DMD|MBA|MPH|JD|CFA|CFE|DPM|DVM|NP|LCSW|PA-C|FACS|[A-Z](?:\.[A-Z])+)\.?$/;
// These are surnames in a name that is all capitals, or after an initial or a single given name.
const AMBIGUOUS_SUFFIX_PATTERN = /(?<=\S \p{Lu}\S*\p{Ll}) (?:PE|DO|PA|DC|PT)$/u;
const PARTICLE_PATTERN = /^(?:van|von|de|del|della|der|den|di|da|dos|du|la|le|st\.)$/i;
// The officers are listed because `C?O` also matches the surnames Cho and Cao.
const ROLE = String.raw`C(?:[EFOTIMR]|IS)O|[SE]?VP|PM[KQ]|(?:Vice )?President|Director|Manager|Expert|Designee|General Counsel|Corporate Rep\w*`;
const SESSION = String.raw`(?:Day|Part|Session)\.? ?(?:\d|[IVX]+\b|One\b|Two\b|Three\b)|V\.? ?\d|[AP]M$`;
const VERSION = String.raw`Rough|Final|Draft|Continued|Depo?|Deposition|Transcript|Errata|Confidential`;
// What users type after a name to distinguish its files. It is removed with all that follows it.
const DESCRIPTION_PATTERN = new RegExp(
  String.raw`(?<=\S),? (?:[-–—] |\(?(?:${SESSION}|(?:${ROLE}|${VERSION})\b|#?\d+(?:$|[/.-]\d))).*`,
  'i',
);

/**
 * Splits `text` before its first volume or date: `Doe Vol. 2` gives `['Doe ', 'Vol. 2']`. The second
 * part is empty if `text` has neither.
 */
export function splitAtVolumeOrDate(text: string): [name: string, volumeOrDate: string] {
  const volumeOffset = findVolumes(text)[0]?.startOffset ?? text.length;
  const dateOffset = findDateOffset(text.slice(0, volumeOffset));
  const offset = dateOffset === -1 ? volumeOffset : dateOffset;
  return [text.slice(0, offset), text.slice(offset)];
}

/** `Jordan Doe Vol. 2`, `Jordan Doe March 4` and `Jordan Doe, CFO` give `Jordan Doe`. */
export function removeDescription(filedName: string): string {
  const text = collapseWhitespace(filedName).replace(/^Deposition of /i, '');
  const name = splitAtVolumeOrDate(text)[0].replace(/[-–—,( ]+$/, '') || text;
  return name.replace(DESCRIPTION_PATTERN, '');
}

/** `Jordan Doe Jr. MD` gives `Jordan Doe`. */
export function removeSuffixes(name: string): string {
  const words = name.replace(AMBIGUOUS_SUFFIX_PATTERN, '').split(' ');
  while (words.length > 1 && SUFFIX_PATTERN.test(words.at(-1) ?? '')) words.pop();
  return words.join(' ');
}

/** Returns the surname of a person, or the whole name of an organization. */
export function getCitedName(deponent: string): string {
  const name = removeDescription(deponent);
  if (ORGANIZATION_PATTERN.test(name)) return name;

  // A comma precedes a degree (`Jordan Doe, M.D.`) or the given name (`Doe, Jordan`).
  const fullName = name.replace(/ ["“(][^"”)]*["”)](?= \p{Lu})/u, '');
  const words = removeSuffixes((fullName.split(/,| \(/)[0] ?? name).trim()).split(' ');

  // The first word is a given name, unless it is a particle in lower case (`van Dyke`).
  const firstSurnameIndex = /^\p{Ll}/u.test(name) ? 0 : 1;
  let startIndex = words.length - 1;
  while (startIndex > firstSurnameIndex && PARTICLE_PATTERN.test(words[startIndex - 1] ?? '')) {
    startIndex -= 1;
  }
  return words.slice(startIndex).join(' ') || name;
}
