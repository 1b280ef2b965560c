import { throwIfCancelled } from '../../data/core/errors';
import type { ProgressOptions } from '../../data/core/progress';
import type { ParsedTranscript, TranscriptPage } from '../../data/core/transcriptText';
import { t } from '../../i18n';
import { TranscriptRejectionError } from './TranscriptRejectionError';

const MAX_FILE_MEGABYTES = 25;

/** Throws if the name or size alone rules the file out. Call it before reading the file. */
export function assertImportableFile({ name, size }: { name: string; size: number | null }): void {
  if (/\.(?:pdf|docx)$/i.test(name)) {
    throw new TranscriptRejectionError(
      'notTranscript',
      `Unsupported extension: ${name}`,
      t('parser.errors.notTranscript'),
    );
  }
  if (size !== null && size > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new TranscriptRejectionError(
      'tooLarge',
      `File size ${size} exceeds the limit`,
      t('parser.errors.tooLarge', { maxMegabytes: MAX_FILE_MEGABYTES }),
    );
  }
}

export async function parseTranscriptFile(
  fileName: string,
  bytes: Uint8Array,
  options: ProgressOptions = {},
): Promise<ParsedTranscript> {
  assertImportableFile({ name: fileName, size: bytes.length });
  throwIfCancelled(options.signal);
  const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  const pages: TranscriptPage[] = [];
  for (const row of text.split(/\r\n?|\n/)) {
    const lineMatch = /^ *(\d{1,2})(?: {1,2}(.*))?$/.exec(row);
    if (/^\d{4,5}\s*$/.test(row)) {
      pages.push({ page: Number(row), lines: [], textBefore: null, textAfter: null });
    } else if (lineMatch) {
      pages
        .at(-1)
        ?.lines.push({ line: Number(lineMatch[1]), text: lineMatch[2] ?? '', timestamp: null });
    }
  }
  if (pages.length === 0) {
    throw new TranscriptRejectionError(
      'notTranscript',
      'No numbered pages',
      t('parser.errors.notTranscript'),
    );
  }
  return { caption: { deponent: null, date: null, volume: null, proceeding: 'deposition' }, pages };
}
