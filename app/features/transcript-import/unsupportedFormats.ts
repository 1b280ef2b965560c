import { TranscriptRejectionError } from '@/features/transcript-parser/TranscriptRejectionError';

/** The extensions of the formats in which reporters deliver a transcript besides plain text. */
const UNSUPPORTED_FORMATS = ['ptx', 'ptz', 'lef', 'mdb', 'cms', 'xmef', 'sbf', 'pdf'] as const;

export type UnsupportedFormat = (typeof UNSUPPORTED_FORMATS)[number];

/** Has the specification's message. The screen adds the format's name and a request to copy. */
export class UnsupportedFormatError extends TranscriptRejectionError {
  constructor(readonly format: UnsupportedFormat) {
    super('notTranscript', `Unsupported transcript format: ${format}`);
  }
}

export function findUnsupportedFormat(fileName: string): UnsupportedFormat | undefined {
  const name = fileName.trimEnd().toLowerCase();
  return UNSUPPORTED_FORMATS.find((format) => name.endsWith(`.${format}`));
}
