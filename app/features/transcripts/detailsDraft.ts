import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import { MAX_WITNESS_NAME_LENGTH, type TranscriptDetails } from '@/data/core/entities';
import { collapseWhitespace } from '@/data/core/names';
import type { ProceedingKind, TranscriptCaption } from '@/data/core/transcriptText';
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
  proceeding: z.enum(
    ['deposition', 'trial', 'hearing'],
    t('fileImport.details.proceedingRequired'),
  ),
});

export function createDetailsDraft(source: TranscriptCaption | TranscriptDetails): DetailsDraft {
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
