import type { Erratum, IssueCode, Transcript } from '@/data/core/entities';
import type { ReportDetails } from '@/data/core/report';
import type { PageLegend, TextSpan } from '@/data/core/transcriptText';
import type { LineTag } from '@/data/exchanges/lineTags';
import type { LinePosition, LineRange } from '@/data/ranges/lineRange';
import type { ReportHeaderField } from '@/features/reports/reportDocument';

export interface ListingLine extends LinePosition {
  text: string;
  tag: LineTag;
  isHighlighted?: boolean;
  isUnderlined?: boolean;
  /** The characters that a search matched, in order. */
  matches?: readonly TextSpan[];
  /** True for the lines around a search hit. */
  isContext?: boolean;
  /** Printed below the line, or below the excerpt that has it. */
  errata: readonly Erratum[];
}

/** A note, or a statement such as `Highlighted: 5:4`, below an entry's citation. */
export interface ListingRemark {
  label: string;
  text: string;
}

export interface ListingEntry {
  transcript: Transcript;
  range: LineRange;
  /** Null for a search hit, and for markup outside the designations. */
  issueCode: Pick<IssueCode, 'id' | 'name' | 'color' | 'trialSet'> | null;
  /** Who made the designation, in a team's report on a case with several authors. */
  authorName?: string | null;
  isFlagged: boolean;
  /** `range` is null for a note on exactly the entry's lines. */
  notes: { range: LineRange | null; text: string }[];
  /** What a cite check found. They precede the notes. */
  remarks?: ListingRemark[];
  /** Flags on some of the entry's lines only. */
  flagRanges: LineRange[];
  /** Summary only, where the excerpt may end before them. */
  highlightRanges: LineRange[];
  underlineRanges: LineRange[];
  lines: ListingLine[];
  legend: PageLegend | null;
  /** True if `lines` stops before the end of `range`. */
  isTruncated: boolean;
}

/** The fields of a ListingEntry that has no annotation: a search hit or a checked citation. */
export const UNANNOTATED_ENTRY_FIELDS = {
  issueCode: null,
  isFlagged: false,
  notes: [],
  flagRanges: [],
  highlightRanges: [],
  underlineRanges: [],
} satisfies Partial<ListingEntry>;

export interface ListingSection {
  title: string;
  color: string | null;
  entries: ListingEntry[];
}

/** The model of a Summary, Detailed or search report, from which each format is rendered. */
export interface Listing {
  details: ReportDetails;
  headerFields: ReportHeaderField[];
  /** `excerpt` gives the opening words as running text; `lines` quotes each numbered line. */
  testimonyStyle: 'excerpt' | 'lines';
  /** Spreadsheet columns whose data was not read. An empty cell or `No` there would be false. */
  omittedColumns: readonly ('issueCode' | 'note' | 'flagged')[];
  /** What emphasis in the testimony means, if it can have any. */
  emphasis: 'markup' | 'matches' | null;
  sections: ListingSection[];
}
