import { uniqBy } from 'es-toolkit';
import { compareNames, getNameKey, getWitnessKey } from '@/data/core/names';
import { isSimilarName } from '@/features/witnesses/findSimilarWitnesses';
import { t } from '@/i18n';
import type { DetailsDraft } from './detailsDraft';

const MAX_SUGGESTION_COUNT = 4;

export type NamedProceeding = Pick<DetailsDraft, 'deponent' | 'proceeding'>;

function getNameWords(name: string): string[] {
  return getNameKey(name)
    .split(/[\s.,]+/)
    .filter(Boolean);
}

/**
 * Suggests known names that contain `typedName`, end in the same word or resemble it, so that `J. Doe` offers
 * `Jordan Doe`. Suggests nothing once the typed name is a known one.
 */
function suggestWitnessNames(knownNames: readonly string[], typedName: string): string[] {
  const typedKey = getWitnessKey(typedName);
  if (knownNames.some((name) => getWitnessKey(name) === typedKey)) return [];
  const lastTypedWord = getNameWords(typedName).at(-1);
  return uniqBy(knownNames, getWitnessKey)
    .filter(
      (name) =>
        getWitnessKey(name).includes(typedKey) ||
        getNameWords(name).at(-1) === lastTypedWord ||
        isSimilarName(name, typedName),
    )
    .sort(compareNames)
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Suggests the case's witnesses for a deposition, and the next day's name for an unnamed trial day. */
export function suggestNames(
  otherTranscripts: readonly NamedProceeding[],
  { deponent, proceeding }: NamedProceeding,
): string[] {
  const knownNames = otherTranscripts
    .filter((other) => other.proceeding === proceeding && other.deponent.trim() !== '')
    .map((other) => other.deponent);
  if (proceeding !== 'trial') return suggestWitnessNames(knownNames, deponent);
  if (deponent.trim() !== '') return [];
  const dayNumbers = knownNames.map((name) => Number(/\bday (\d+)/i.exec(name)?.[1] ?? 0));
  return [t('fileImport.details.trialDay', { dayNumber: Math.max(0, ...dayNumbers) + 1 })];
}
