import type { LineRange } from '@/data/ranges/lineRange';
import type { QuotedPage } from '@/features/testimony/quotations';

/** A range that is named, with its citation, beside the testimony. */
export interface TranscriptMark {
  range: LineRange;
  /** Colour of the bar and the tint. Null gives only the text in the margin. */
  color: string | null;
  label: string;
  /** Paragraphs below the label, printed where the range starts. */
  paragraphs: readonly string[];
}

export interface MarkedTranscript {
  /** Heads every page. */
  title: string;
  /** The pages to print. They need not be consecutive. */
  pages: readonly QuotedPage[];
  marks: readonly TranscriptMark[];
  highlights: readonly LineRange[];
  underlines: readonly LineRange[];
}

export interface LegendEntry {
  color: string;
  label: string;
  /** Secondary text, such as a count. */
  detail?: string;
}
