import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { CancellationError } from '@/data/core/errors';
import { createYieldPoint, type YieldPoint } from '@/data/core/progress';
import { TranscriptRejectionError } from './TranscriptRejectionError';

// A device's TextDecoder is JavaScript, and takes up to 75 ms for this many bytes.
const CHUNK_SIZE = 1024 * 1024;
const SIGNATURE_LENGTH = 1024;
// PDF allows bytes before its signature. The others are ZIP (DOCX), OLE (DOC) and RTF.
const DOCUMENT_SIGNATURE = /%PDF-\d|^PK\x03\x04|^\xd0\xcf\x11\xe0|^(?:\xef\xbb\xbf)?\{\\rtf/;
const NON_ASCII_CHARACTER = /[^\0-\x7f]/;
const MAX_PREVIEW_ROW_COUNT = 20;
const MAX_PREVIEW_ROW_LENGTH = 200;

/**
 * Decodes a transcript or a designation list as UTF-8, or, with `convert`, as Windows-1252, where a
 * byte-order mark selects UTF-16. Throws a TranscriptRejectionError: `notUtf8` if `convert` can
 * help, `unknownEncoding` if it did not, and `notTranscript` for a PDF or word-processor document.
 */
export async function decodeText(
  bytes: Uint8Array,
  { convert = false, signal }: { convert?: boolean; signal?: AbortSignal } = {},
): Promise<string> {
  if (convert) return convertText(bytes);
  assertNotDocument(bytes);
  return requireNoNul(await decodeUtf8(bytes, createYieldPoint(signal)));
}

function convertText(bytes: Uint8Array): string {
  assertNotDocument(bytes);
  return requireNoNul(legacyHookDecode(bytes, 'windows-1252'));
}

function assertNotDocument(bytes: Uint8Array): void {
  if (!DOCUMENT_SIGNATURE.test(String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH)))) return;
  throw new TranscriptRejectionError(
    'notTranscript',
    'The content is a PDF or word-processor document',
  );
}

/** UTF-16 without a byte-order mark decodes without an error, with NUL as every other character. */
function requireNoNul(text: string): string {
  if (!text.includes('\0')) return text;
  throw new TranscriptRejectionError('unknownEncoding', 'The decoded text contains NUL');
}

async function decodeUtf8(bytes: Uint8Array, yieldIfDue: YieldPoint): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE) {
    const endOffset = offset + CHUNK_SIZE;
    try {
      text += decoder.decode(bytes.subarray(offset, endOffset), {
        stream: endOffset < bytes.length,
      });
    } catch {
      throw new TranscriptRejectionError('notUtf8', 'The bytes are not valid UTF-8');
    }
    await yieldIfDue();
  }
  return text;
}

export interface ConversionPreview {
  /** The number of rows that hold a character outside ASCII. It can be 0 for UTF-16. */
  affectedRowCount: number;
  /** The first of these rows, as they read after conversion, with runs of whitespace collapsed. */
  sampleRows: string[];
}

/** Returns the rows that `decodeText` with `convert` changes. */
export function previewConversion(bytes: Uint8Array): ConversionPreview {
  const rows = convertText(bytes)
    .split(/[\r\n]+/)
    .filter((row) => NON_ASCII_CHARACTER.test(row));
  return {
    affectedRowCount: rows.length,
    sampleRows: rows
      .slice(0, MAX_PREVIEW_ROW_COUNT)
      .map((row) => row.slice(0, MAX_PREVIEW_ROW_LENGTH).replace(/\s+/g, ' ').trim()),
  };
}

/** Resolves with false if the user declines. */
export type ConfirmConversion = (preview: ConversionPreview) => Promise<boolean>;

/** Decodes a list or a brief, and converts it if it is not UTF-8 and the user agrees. */
export async function decodeWithConsent(
  bytes: Uint8Array,
  confirmConversion: ConfirmConversion,
): Promise<string> {
  try {
    return await decodeText(bytes);
  } catch (error) {
    if (!(error instanceof TranscriptRejectionError && error.reason === 'notUtf8')) throw error;
    if (!(await confirmConversion(previewConversion(bytes)))) throw new CancellationError();
    return convertText(bytes);
  }
}
