import { deburr } from 'es-toolkit';
import type { TranscriptDetails } from '@/data/core/entities';
import type { TranscriptCaption } from '@/data/core/transcriptText';

/** A fact of the new file's caption that contradicts the transcript that it would replace. */
export type CaptionConflict =
  | { field: 'deponent' | 'date'; currentValue: string; newValue: string }
  | { field: 'volume'; currentValue: number; newValue: number };

const TITLE_OR_DEGREE_PATTERN = /\b(?:mr|mrs|ms|mx|dr|prof|esq|m\.?d|ph\.?d|r\.?n|p\.e|cpa)\b\.?/g;
const GENERATION_PATTERN = /\b(?:jr|sr|ii|iii|iv)\b/;

/** Reads `Jordan A. Doe, Jr.` or `Doe, Jordan`. */
function parseName(name: string): {
  surname: string | undefined;
  givenNames: string[];
  generation: string | undefined;
} {
  const text = deburr(name).toLowerCase().replace(/['’]/g, '').replace(TITLE_OR_DEGREE_PATTERN, '');
  const words = text
    .replace(GENERATION_PATTERN, '')
    .split(',')
    .reverse()
    .flatMap((part) => part.match(/[^\s.]+/g) ?? []);
  return {
    surname: words.at(-1),
    givenNames: words.slice(0, -1),
    generation: GENERATION_PATTERN.exec(text)?.[0],
  };
}

/** An initial fits any name that starts with it, and a given or middle name may be left out. */
function canBeSamePerson(firstName: string, secondName: string): boolean {
  const [first, second] = [parseName(firstName), parseName(secondName)];
  const hasTitle = (pattern: RegExp): boolean =>
    pattern.test(firstName) || pattern.test(secondName);
  if (hasTitle(/^mr\b/i) && hasTitle(/^mr?s\b/i)) return false;
  return (
    first.surname === second.surname &&
    first.generation === second.generation &&
    first.givenNames.every((name, index) => {
      const other = second.givenNames[index] ?? name;
      return name === other || name === other[0] || name[0] === other;
    })
  );
}

/**
 * Compares `newCaption` with the transcript's details. The name is also compared with
 * `captionDeponent`, from the current file, which can be fuller than the name that the user typed.
 */
export function findCaptionConflicts(
  details: TranscriptDetails,
  captionDeponent: string | null,
  { deponent, date, volume }: Omit<TranscriptCaption, 'proceeding'>,
): CaptionConflict[] {
  const conflicts: CaptionConflict[] = [];
  const otherName = [details.deponent, captionDeponent].find(
    (name) => name !== null && deponent !== null && !canBeSamePerson(name, deponent),
  );
  if (otherName && deponent)
    conflicts.push({ field: 'deponent', currentValue: otherName, newValue: deponent });
  if (date !== null && date !== details.date) {
    conflicts.push({ field: 'date', currentValue: details.date, newValue: date });
  }
  // A transcript without a volume number is the first volume.
  const currentVolume = details.volume ?? 1;
  if (volume !== null && volume !== currentVolume) {
    conflicts.push({ field: 'volume', currentValue: currentVolume, newValue: volume });
  }
  return conflicts;
}
