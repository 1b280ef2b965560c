import { mapValues, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { MAX_WITNESS_NAME_LENGTH, type TranscriptDetails } from '@/data/core/entities';
import { collapseWhitespace, compareNames, getNameKey, getWitnessKey } from '@/data/core/names';
import {
  PROCEEDING_KINDS,
  type ProceedingKind,
  type TranscriptCaption,
} from '@/data/core/transcriptText';
import { isSimilarName } from '@/features/witnesses/findSimilarWitnesses';
import { t } from '@/i18n';

/** The form values of a transcript's details, before validation. */
export interface DetailsDraft {
  deponent: string;
  date: string | null;
  volume: string;
  proceeding: ProceedingKind | null;
}

export type DetailsErrors = Partial<Record<keyof DetailsDraft, string>>;

const detailsSchema = z.object({
  deponent: z
    .string()
    .overwrite(collapseWhitespace)
    .min(1, t('common.errors.nameRequired'))
    .max(
      MAX_WITNESS_NAME_LENGTH,
      t('common.errors.nameTooLong', { maxLength: MAX_WITNESS_NAME_LENGTH }),
    ),
  date: z.iso.date(t('fileImport.details.dateRequired')),
  volume: z
    .string()
    .trim()
    .regex(/^(?:0*[1-9]\d{0,2})?$/, t('fileImport.details.invalidVolume'))
    .transform((volume) => (volume === '' ? null : Number(volume))),
  proceeding: z.enum(PROCEEDING_KINDS, t('fileImport.details.proceedingRequired')),
});

/** About two rows of chips on a phone. */
const MAX_SUGGESTION_COUNT = 4;

export type NamedProceeding = Pick<DetailsDraft, 'deponent' | 'proceeding'>;

function getNameWords(name: string): string[] {
  return getNameKey(name)
    .split(/[\s.,]+/)
    .filter(Boolean);
}

/**
 * Suggests the `knownNames` that contain `typedName`, end in the same word or resemble it, so that
 * `J. Doe` offers `Jordan Doe`. Suggests nothing if `typedName` is a known name.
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

export function createDetailsDraft(source: TranscriptCaption): DetailsDraft {
  return {
    deponent: source.deponent ?? '',
    date: source.date,
    volume: source.volume?.toString() ?? '',
    proceeding: source.proceeding,
  };
}

/** `details` is null unless every field is valid. */
export function validateDetailsDraft(draft: DetailsDraft): {
  details: TranscriptDetails | null;
  errors: DetailsErrors;
} {
  const result = detailsSchema.safeParse(draft);
  if (result.success) return { details: result.data, errors: {} };
  const { fieldErrors } = z.flattenError(result.error);
  return { details: null, errors: mapValues(fieldErrors, (messages) => messages?.[0]) };
}
