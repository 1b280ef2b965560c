import type { ProgressOptions } from '@/data/core/progress';
import type { DataContext } from '@/data/dataContext';
import { isPdfHeader, toFileHeader } from '@/features/exhibits/validateExhibitFile';
import type { ParseChoices, ParseResult } from '@/features/transcript-parser/parseResult';
import {
  assertImportableFile,
  parseTranscriptFile,
} from '@/features/transcript-parser/parseTranscriptFile';
import type { PickedFile } from '@/platform/fileSystem';
import { findUnsupportedFormat, UnsupportedFormatError } from './unsupportedFormats';

/** A file with the user's answers about it, so that every read of it gives the same citations. */
export interface TranscriptFile extends PickedFile {
  choices?: ParseChoices;
}

export function addChoices(file: TranscriptFile, choices: ParseChoices): TranscriptFile {
  return { ...file, choices: { ...file.choices, ...choices } };
}

/** Throws if the name or size alone rules the file out. */
export function assertTranscriptCandidate(file: { name: string; size: number | null }): void {
  const format = findUnsupportedFormat(file.name);
  if (format) throw new UnsupportedFormatError(format);
  assertImportableFile(file);
}

export async function readTranscriptFile(
  data: DataContext,
  { name, uri, choices }: TranscriptFile,
  options: ProgressOptions,
): Promise<ParseResult & { bytes: Uint8Array }> {
  // The size that a picker or a server reports can be missing or wrong.
  assertTranscriptCandidate({ name, size: await data.files.fileSystem.getSize(uri) });
  const bytes = await data.files.fileSystem.readBytes(uri);
  if (isPdfHeader(toFileHeader(bytes))) throw new UnsupportedFormatError('pdf');
  return { ...(await parseTranscriptFile(name, bytes, { ...choices, ...options })), bytes };
}
