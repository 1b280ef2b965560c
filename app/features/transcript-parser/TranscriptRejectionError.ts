import { UserFacingError } from '@/data/core/errors';
import { t } from '@/i18n';
import type messages from '@/i18n/locales/en/parser.json';

type RejectionReason = keyof typeof messages.rejections;

/** The file cannot be imported as a transcript. `values` fill in the user's message. */
export class TranscriptRejectionError extends UserFacingError {
  constructor(
    readonly reason: RejectionReason,
    message: string,
    values: Record<string, number | string> = {},
  ) {
    super(message, t(`parser.rejections.${reason}`, values));
  }
}
