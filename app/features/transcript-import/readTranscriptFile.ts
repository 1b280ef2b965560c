import { sumBy } from 'es-toolkit';
import type { ProgressOptions } from '@/data/core/progress';
import type { DataContext } from '@/data/dataContext';
import { isPdfHeader, toFileHeader } from '@/features/exhibits/validateExhibitFile';
import type { ParseChoices, ParseResult } from '@/features/transcript-parser/parseResult';
import {
  assertImportableFile,
  parseTranscriptFile,
} from '@/features/transcript-parser/parseTranscriptFile';
import { TranscriptRejectionError } from '@/features/transcript-parser/TranscriptRejectionError';
import type { PickedFile } from '@/platform/fileSystem';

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

export type ParsedFile = ParseResult & { bytes: Uint8Array };

/** About 15 depositions. Parsed pages take several times the file's size in memory. */
const MAX_CACHED_SIZE = 5_000_000;

/** Keeps the first files of a batch from their check to their import, which saves parsing them twice. */
export class ParsedFileCache {
  // New choices make a new TranscriptFile object, so an entry never outlives its answers.
  private readonly parsedFiles = new Map<TranscriptFile, ParsedFile>();

  add(file: TranscriptFile, parsedFile: ParsedFile): void {
    const size = sumBy([...this.parsedFiles.values(), parsedFile], ({ bytes }) => bytes.length);
    if (size <= MAX_CACHED_SIZE) this.parsedFiles.set(file, parsedFile);
  }

  /** Returns and removes the entry of `file`. */
  take(file: TranscriptFile): ParsedFile | undefined {
    const parsedFile = this.parsedFiles.get(file);
    this.parsedFiles.delete(file);
    return parsedFile;
  }
}

export interface CacheOptions extends ProgressOptions {
  cache?: ParsedFileCache;
}

export async function readTranscriptFile(
  data: DataContext,
  { name, uri, choices }: TranscriptFile,
  options: ProgressOptions,
): Promise<ParsedFile> {
  // The size that a picker or a server reports can be missing or wrong.
  assertTranscriptCandidate({ name, size: await data.files.fileSystem.getSize(uri) });
  const bytes = await data.files.fileSystem.readBytes(uri);
  if (isPdfHeader(toFileHeader(bytes))) throw new UnsupportedFormatError('pdf');
  return { ...(await parseTranscriptFile(name, bytes, { ...choices, ...options })), bytes };
}
