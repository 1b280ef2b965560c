import type { ProgressOptions } from '@/data/core/progress';
import type { TranscriptCaption, TranscriptLine, TranscriptPage } from '@/data/core/transcriptText';
import { TranscriptRejectionError } from './TranscriptRejectionError';

/** The user's answers about one file. After each answer, the file is parsed again with all of them. */
export interface ParseChoices {
  /** Decode as Windows-1252 or UTF-16. Offer it after the rejection reason `notUtf8`. */
  convert?: boolean;
  /** The `id` of one of an AmbiguousReadingError's readings. */
  readingId?: string;
  /** The number of the first page of an uncited stretch, by the stretch's `id`. */
  typedPageNumbers?: Readonly<Record<number, number>>;
}

export type ParseOptions = ParseChoices & ProgressOptions;

/** Consecutive pages of numbered lines whose page numbers the file does not establish. */
export interface UncitedStretch {
  /** The row number of its first line, which is the same in every parse with one `readingId`. */
  id: number;
  /** What is printed in place of the first page's number, such as `ii` or `45A`. */
  printedLabel: string | null;
  pageCount: number;
  /** The non-empty lines on pages where someone speaks. It is 0 for a cover sheet or certificate. */
  testimonyLineCount: number;
  /** The first few non-empty lines. */
  sampleLines: TranscriptLine[];
  /** The cited pages on either side. */
  previousPage: number | null;
  nextPage: number | null;
  /** The numbers that can be typed for the first page, or null if the neighbors leave none. */
  possiblePages: { min: number; max: number } | null;
}

export interface ParseResult {
  caption: TranscriptCaption;
  pages: TranscriptPage[];
  /** In file order, without those that have a typed number. `textBefore` and `textAfter` show them. */
  uncitedStretches: UncitedStretch[];
}

/** One way to number the pages, and the citation that it gives the sample line. */
export interface PageNumberReading {
  id: string;
  page: number;
  line: number;
}

/** Several readings fit the whole file. Parse it again with the `readingId` that the user chooses. */
export class AmbiguousReadingError extends TranscriptRejectionError {
  constructor(
    readonly sampleText: string,
    readonly readings: readonly PageNumberReading[],
  ) {
    const citations = readings.map(({ page, line }) => `${page}:${line}`);
    super('ambiguousReading', `The sample line can be cited as ${citations.join(' or ')}`, {
      sampleText,
      firstCitation: citations[0] ?? '',
      secondCitation: citations[1] ?? '',
    });
  }
}

/** Stamps are the file's only numbers. Parse it again with a typed page number for `stretch`. */
export class UnknownPagesError extends TranscriptRejectionError {
  constructor(readonly stretch: UncitedStretch) {
    super('onlyStamps', `No page has a page number, and none is typed for stretch ${stretch.id}`);
  }
}
