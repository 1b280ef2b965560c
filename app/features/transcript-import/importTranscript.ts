import { sumBy } from 'es-toolkit';
import type { Transcript, TranscriptDetails } from '@/data/core/entities';
import { throwIfCancelled } from '@/data/core/errors';
import {
  countLines,
  type TranscriptCaption,
  type TranscriptPage,
} from '@/data/core/transcriptText';
import type { DataContext } from '@/data/dataContext';
import { findSpeakerMark } from '@/data/exchanges/speakers';
import type { PositionedLine } from '@/data/repositories/transcriptTextRepository';
import { previewConversion, type ConversionPreview } from '@/features/transcript-parser/decodeText';
import {
  AmbiguousReadingError,
  UnknownPagesError,
  type PageNumberReading,
  type UncitedStretch,
} from '@/features/transcript-parser/parseResult';
import { TranscriptRejectionError } from '@/features/transcript-parser/TranscriptRejectionError';
import { saveTranscript } from '@/features/transcripts/saveTranscript';
import { readTranscriptFile, type CacheOptions, type TranscriptFile } from './readTranscriptFile';

/** Two lines before a page break and three after it. */
const SAMPLE_LINE_COUNT = 5;
/** Longer than any reporter's line. It bounds the size of a summary. */
const MAX_SAMPLE_LINE_LENGTH = 200;
/** The caption, appearances and indexes end within this many pages. */
const MAX_SEARCHED_PAGE_COUNT = 30;

/** What the confirm step shows of a file. Its size is independent of the file's. */
export interface TranscriptSummary {
  caption: TranscriptCaption;
  firstPage: number;
  lastPage: number;
  pageCount: number;
  lineCount: number;
  sampleLines: PositionedLine[];
  /** Only the stretches that hold testimony. */
  uncitedStretches: UncitedStretch[];
}

/** What the user has to decide before a file can be read. */
export type FileQuestion =
  | ({ kind: 'convert' } & ConversionPreview)
  | { kind: 'reading'; sampleText: string; readings: readonly PageNumberReading[] }
  | { kind: 'firstPage'; stretch: UncitedStretch };

export function countUncitedLines({ uncitedStretches }: TranscriptSummary): number {
  return sumBy(uncitedStretches, ({ testimonyLineCount }) => testimonyLineCount);
}

/** Returns the file's summary, or the next question about it. Throws if the file is refused. */
export async function checkTranscriptFile(
  data: DataContext,
  file: TranscriptFile,
  options: CacheOptions = {},
): Promise<{ summary: TranscriptSummary } | { question: FileQuestion }> {
  try {
    return { summary: await summarizeTranscriptFile(data, file, options) };
  } catch (error) {
    if (error instanceof AmbiguousReadingError) {
      const { sampleText, readings } = error;
      return { question: structuredClone({ kind: 'reading', sampleText, readings }) };
    }
    if (error instanceof UnknownPagesError) {
      return { question: structuredClone({ kind: 'firstPage', stretch: error.stretch }) };
    }
    if (!(error instanceof TranscriptRejectionError && error.reason === 'notUtf8')) throw error;
    const bytes = await data.files.fileSystem.readBytes(file.uri);
    const preview = await previewConversion(bytes, options.signal);
    return { question: structuredClone({ kind: 'convert', ...preview }) };
  }
}

/** Validates a file. The summary keeps none of its pages, so that a batch's memory is bounded. */
export async function summarizeTranscriptFile(
  data: DataContext,
  file: TranscriptFile,
  { cache, ...options }: CacheOptions = {},
): Promise<TranscriptSummary> {
  const parsedFile = await readTranscriptFile(data, file, options);
  cache?.add(file, parsedFile);
  const { caption, pages, uncitedStretches } = parsedFile;
  // A substring can keep its whole source string in memory; a clone does not.
  return structuredClone({
    caption,
    firstPage: pages[0]?.page ?? 0,
    lastPage: pages.at(-1)?.page ?? 0,
    pageCount: pages.length,
    lineCount: countLines(pages),
    sampleLines: selectSampleLines(pages),
    uncitedStretches: uncitedStretches.filter(({ testimonyLineCount }) => testimonyLineCount > 0),
  });
}

/** Takes the lines around the first page break in testimony, where a numbering error would show. */
function selectSampleLines(pages: readonly TranscriptPage[]): PositionedLine[] {
  const testimonyIndex = pages
    .slice(0, Math.min(MAX_SEARCHED_PAGE_COUNT, pages.length - 1))
    .findIndex(({ lines }) => lines.some(({ text }) => findSpeakerMark(text)?.role === 'answer'));
  const pageIndex = testimonyIndex >= 0 ? testimonyIndex : Math.floor((pages.length - 1) / 2);
  const [earlierLines = [], laterLines = []] = pages
    .slice(pageIndex, pageIndex + 2)
    .map(({ page, lines }) =>
      lines
        .filter(({ text }) => text.trim() !== '')
        .map((line) => ({ page, ...line, text: line.text.slice(0, MAX_SAMPLE_LINE_LENGTH) })),
    );
  const earlierLineCount = laterLines.length > 0 ? 2 : SAMPLE_LINE_COUNT;
  return [...earlierLines.slice(-earlierLineCount), ...laterLines].slice(0, SAMPLE_LINE_COUNT);
}

interface TranscriptImport {
  caseId: string;
  file: TranscriptFile;
  details: TranscriptDetails;
}

/** Parses and stores a transcript, then deletes `file`. After a failure `file` remains. */
export async function importTranscript(
  data: DataContext,
  { caseId, file, details }: TranscriptImport,
  { cache, ...options }: CacheOptions = {},
): Promise<Transcript> {
  const { bytes, pages } = cache?.take(file) ?? (await readTranscriptFile(data, file, options));
  throwIfCancelled(options.signal);
  const transcript = await saveTranscript(data, {
    caseId,
    details,
    sourceFileName: file.name,
    sourceBytes: bytes,
    pages,
  });
  await data.files.discardFile(file.uri);
  return transcript;
}
