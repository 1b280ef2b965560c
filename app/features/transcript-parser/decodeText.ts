import { CancellationError } from '@/data/core/errors';
import { createYieldPoint, type YieldPoint } from '@/data/core/progress';
import { decodeInChunks, decodeLegacyText } from '@/data/files/decodeInChunks';
import { TranscriptRejectionError } from './TranscriptRejectionError';

/** PDF readers accept a signature within the first 1,024 bytes. */
const SIGNATURE_LENGTH = 1024;
// The signatures of PDF, ZIP (DOCX), OLE (DOC) and RTF.
const DOCUMENT_SIGNATURE = /%PDF-\d|^PK\x03\x04|^\xd0\xcf\x11\xe0|^(?:\xef\xbb\xbf)?\{\\rtf/;
const NON_ASCII_CHARACTER = /[^\0-\x7f]/;
// Hermes splits this many characters into rows in about 10 ms.
const PREVIEW_CHUNK_LENGTH = 64 * 1024;
// Enough text for the user to check the conversion, and little enough to keep for a whole batch.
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
  assertNotDocument(bytes);
  const yieldIfDue = createYieldPoint(signal);
  return requireNoNul(
    await (convert
      ? decodeLegacyText(bytes, 'windows-1252', yieldIfDue)
      : decodeUtf8(bytes, yieldIfDue)),
  );
}

function assertNotDocument(bytes: Uint8Array): void {
  if (!DOCUMENT_SIGNATURE.test(String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH)))) return;
  throw new TranscriptRejectionError(
    'notTranscript',
    `bytes (length ${bytes.length}) has the signature of a PDF or word-processor document`,
  );
}

/** UTF-16 without a byte-order mark decodes without an error, with NUL as every other character. */
function requireNoNul(text: string): string {
  if (!text.includes('\0')) return text;
  throw new TranscriptRejectionError(
    'unknownEncoding',
    `text contains NUL at offset ${text.indexOf('\0')}`,
  );
}

function decodeUtf8(bytes: Uint8Array, yieldIfDue: YieldPoint): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  function decodeChunk(chunk: Uint8Array, options: TextDecodeOptions): string {
    try {
      return decoder.decode(chunk, options);
    } catch {
      throw new TranscriptRejectionError(
        'notUtf8',
        `bytes (length ${bytes.length}) is not valid UTF-8`,
      );
    }
  }
  return decodeInChunks(bytes, decodeChunk, yieldIfDue);
}

export interface ConversionPreview {
  /** The number of rows that hold a character outside ASCII. It can be 0 for UTF-16. */
  affectedRowCount: number;
  /** The first of these rows, as they read after conversion, with runs of whitespace collapsed. */
  sampleRows: string[];
}

/** Returns the rows that `decodeText` with `convert` changes. */
export async function previewConversion(
  bytes: Uint8Array,
  signal?: AbortSignal,
): Promise<ConversionPreview> {
  const text = await decodeText(bytes, { convert: true, signal });
  const yieldIfDue = createYieldPoint(signal);
  const rowBreak = /[\r\n]/g;
  const rows: string[] = [];
  for (let offset = 0; offset < text.length;) {
    rowBreak.lastIndex = offset + PREVIEW_CHUNK_LENGTH;
    const endOffset = rowBreak.exec(text)?.index ?? text.length;
    for (const row of text.slice(offset, endOffset).split(/[\r\n]+/)) {
      if (NON_ASCII_CHARACTER.test(row)) rows.push(row);
    }
    offset = endOffset;
    await yieldIfDue();
  }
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
    if (!(await confirmConversion(await previewConversion(bytes)))) throw new CancellationError();
    return decodeText(bytes, { convert: true });
  }
}
