import { TranscriptRejectionError } from './TranscriptRejectionError';

const SIGNATURE_LENGTH = 1024;
// PDF allows bytes before its signature. The others are ZIP (DOCX), OLE (DOC) and RTF.
const DOCUMENT_SIGNATURE = /%PDF-\d|^PK\x03\x04|^\xd0\xcf\x11\xe0|^(?:\xef\xbb\xbf)?\{\\rtf/;

/** Decodes ASCII or UTF-8. Documents and other encodings are rejected, each with its own message. */
export function decodeText(bytes: Uint8Array): string {
  if (DOCUMENT_SIGNATURE.test(String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH)))) {
    throw new TranscriptRejectionError(
      'notTranscript',
      'The content is a PDF or word-processor document',
    );
  }
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new TranscriptRejectionError('notUtf8', 'The bytes are not valid UTF-8');
  }
}
