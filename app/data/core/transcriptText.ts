/** One numbered line, as the court reporter printed it. */
export interface TranscriptLine {
  line: number;
  /**
   * Text without the line number and time stamp. Leading spaces are the reporter's indentation
   * relative to the text margin. Unnumbered rows below the line follow it, each after a `\n`.
   */
  text: string;
  timestamp: string | null;
}

/** In rising order of restriction. */
export const RESTRICTION_LEVELS = ['confidential', 'attorneysEyesOnly'] as const;
export type RestrictionLevel = (typeof RESTRICTION_LEVELS)[number];

/** A confidentiality legend that the reporter printed. */
export interface PageLegend {
  /** The printed words, such as `HIGHLY CONFIDENTIAL - ATTORNEYS' EYES ONLY`. */
  text: string;
  level: RestrictionLevel;
}

/** A page that holds at least one numbered line. Line numbers rise, lie in 1..30 and can have gaps. */
export interface TranscriptPage {
  /** Printed page number. It rises through a transcript, can start anywhere and can have gaps. */
  page: number;
  lines: TranscriptLine[];
  /**
   * Text without a citation that precedes this page: pages without line numbers (cover, errata), and
   * lines whose page number is unknown, each of which starts with its line number.
   */
  textBefore: string | null;
  /** The same for such pages after this page (certificate). Only the last page can have it. */
  textAfter: string | null;
  /** Absent if none applies. It also covers `textBefore` and `textAfter`. */
  legend?: PageLegend;
}

/** Offsets into a line's printed text, with `endOffset` exclusive. */
export interface TextSpan {
  startOffset: number;
  endOffset: number;
}

/** Above the 28 lines of pleading paper, and low enough for a page's lines to fit a 32-bit mask. */
export const MAX_LINE_NUMBER = 30;

export const PROCEEDING_KINDS = ['deposition', 'trial', 'hearing'] as const;
export type ProceedingKind = (typeof PROCEEDING_KINDS)[number];

/** The facts of a caption. Null means that the caption does not state the value with certainty. */
export interface TranscriptCaption {
  deponent: string | null;
  /** Calendar date, `YYYY-MM-DD`. */
  date: string | null;
  volume: number | null;
  proceeding: ProceedingKind | null;
}

export function countLines(pages: readonly TranscriptPage[]): number {
  return pages.reduce((lineCount, page) => lineCount + page.lines.length, 0);
}
