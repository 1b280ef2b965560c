import { UserFacingError } from '../../data/core/errors';

export type RejectionReason = 'notTranscript' | 'notUtf8' | 'tooLarge';

/** The file cannot be imported as a transcript. */
export class TranscriptRejectionError extends UserFacingError {
  constructor(
    readonly reason: RejectionReason,
    message: string,
    userMessage: string,
  ) {
    super(message, userMessage);
  }
}
