import { chunk, compact } from 'es-toolkit';
import type { Transcript } from '@/data/core/entities';
import type { YieldPoint } from '@/data/core/progress';
import type { SqlReader } from '@/data/database/Database';
import { isContentRole } from '@/data/exchanges/lineTags';
import { compareLineRanges, containsPosition, type LineRange } from '@/data/ranges/lineRange';
import { createRangeIndex, mergeOverlaps } from '@/data/ranges/rangeAlgebra';
import type { TaggedLine } from '@/data/repositories/transcriptTextRepository';
import type { CodedDesignation, MarkupAnnotation } from '@/features/annotations/annotations';
import type { Annotations, WithAuthor } from '@/features/reports/loadAnnotations';
import { limitToOpeningPages } from '@/features/testimony/loadExcerpt';
import { loadQuotations, type Quotation } from '@/features/testimony/quotations';
import type { Listing, ListingEntry } from './listing';

/** A designation, or markup outside the designations. */
interface EntrySource {
  range: LineRange;
  designation: WithAuthor<CodedDesignation> | null;
  notesAndFlags: MarkupAnnotation[];
}

interface EntryOptions {
  testimonyStyle: Listing['testimonyStyle'];
  /** Gives an entry to each note or flag that overlaps no other entry. */
  includeStandaloneNotes: boolean;
  /** Gives an entry to each highlight or underline that no designation contains. */
  includeStandaloneEmphasis: boolean;
  yieldIfDue: YieldPoint;
}

// In characters: about two rows of a Summary PDF.
const MIN_EXCERPT_LENGTH = 130;
// Limits the transcript pages that are in memory at once.
const RANGES_PER_READ = 200;
// One array for all lines without errata, since a large report has hundreds of thousands of them.
const NO_ERRATA: never[] = [];

/** Returns the merged ranges of the highlights and underlines that no one designation contains. */
function listUndesignatedEmphasis({
  designations,
  highlights,
  underlines,
}: Annotations): LineRange[] {
  const findDesignations = createRangeIndex(designations);
  const isDesignated = (emphasisRange: LineRange): boolean =>
    findDesignations(emphasisRange).some(
      ({ range }) =>
        containsPosition(range, emphasisRange.start) && containsPosition(range, emphasisRange.end),
    );
  const ranges = [...highlights, ...underlines].map(({ range }) => range);
  return mergeOverlaps(ranges.filter((range) => !isDesignated(range)));
}

/** Adds each note or flag to every source that it overlaps, or else to a source of its own. */
async function collectSources(
  annotations: Annotations,
  { includeStandaloneNotes, includeStandaloneEmphasis, yieldIfDue }: EntryOptions,
): Promise<EntrySource[]> {
  const { designations, notesAndFlags } = annotations;
  const findNotesAndFlags = createRangeIndex(notesAndFlags);
  const standaloneMarkups = new Set(includeStandaloneNotes ? notesAndFlags : []);
  const sources: EntrySource[] = [];
  async function addSource(
    range: LineRange,
    designation: WithAuthor<CodedDesignation> | null,
  ): Promise<void> {
    const overlappingMarkups = findNotesAndFlags(range);
    overlappingMarkups.forEach((markup) => standaloneMarkups.delete(markup));
    sources.push({ range, designation, notesAndFlags: overlappingMarkups });
    await yieldIfDue();
  }
  for (const designation of designations) await addSource(designation.range, designation);
  const emphasisRanges = includeStandaloneEmphasis ? listUndesignatedEmphasis(annotations) : [];
  for (const range of emphasisRanges) await addSource(range, null);

  let previousSource: EntrySource | null = null;
  for (const markup of standaloneMarkups) {
    if (previousSource && compareLineRanges(previousSource.range, markup.range) === 0) {
      previousSource.notesAndFlags.push(markup);
    } else {
      previousSource = { range: markup.range, designation: null, notesAndFlags: [markup] };
      sources.push(previousSource);
    }
  }
  return sources.sort((first, second) => compareLineRanges(first.range, second.range));
}

function takeExcerptLines(contentLines: TaggedLine[]): TaggedLine[] {
  let length = 0;
  const lastIndex = contentLines.findIndex(
    ({ text }) => (length += text.trim().length) >= MIN_EXCERPT_LENGTH,
  );
  return lastIndex < 0 ? contentLines : contentLines.slice(0, lastIndex + 1);
}

function getNotesAndFlags({
  range,
  designation,
  notesAndFlags,
}: EntrySource): Pick<ListingEntry, 'isFlagged' | 'flagRanges' | 'notes'> {
  const annotations = compact([designation, ...notesAndFlags]);
  const hasOwnRange = (item: { range: LineRange }): boolean =>
    compareLineRanges(item.range, range) !== 0;
  const flags = annotations.filter(({ flagged }) => flagged);
  return {
    isFlagged: flags.some((flag) => !hasOwnRange(flag)),
    flagRanges: flags.filter(hasOwnRange).map((flag) => flag.range),
    notes: annotations.flatMap((item) =>
      item.note ? { range: hasOwnRange(item) ? item.range : null, text: item.note } : [],
    ),
  };
}

/** Returns the entries of one transcript in page order. */
export async function createEntries(
  sql: SqlReader,
  transcript: Transcript,
  annotations: Annotations,
  options: EntryOptions,
): Promise<ListingEntry[]> {
  const isExcerpt = options.testimonyStyle === 'excerpt';
  const findHighlights = createRangeIndex(annotations.highlights);
  const findUnderlines = createRangeIndex(annotations.underlines);

  function createEntry(
    source: EntrySource,
    quotation: Quotation,
    isTruncated: boolean,
  ): ListingEntry {
    const { range, designation } = source;
    const highlightRanges = findHighlights(range).map((markup) => markup.range);
    const underlineRanges = findUnderlines(range).map((markup) => markup.range);
    const lines = isExcerpt ? quotation.contentLines : quotation.lines;
    return {
      ...getNotesAndFlags(source),
      transcript,
      range,
      issueCode: designation?.issueCode ?? null,
      authorName: designation?.authorName,
      highlightRanges: isExcerpt ? highlightRanges : [],
      underlineRanges: isExcerpt ? underlineRanges : [],
      lines: lines.map((line) => ({
        page: line.page,
        line: line.line,
        text: line.text,
        tag: line.tag,
        isHighlighted: highlightRanges.some((markupRange) => containsPosition(markupRange, line)),
        isUnderlined: underlineRanges.some((markupRange) => containsPosition(markupRange, line)),
        errata: line.errata.length > 0 ? line.errata : NO_ERRATA,
      })),
      legend: quotation.legend,
      isTruncated: isExcerpt && (isTruncated || range.end.page > range.start.page + 1),
    };
  }

  const entries: ListingEntry[] = [];
  for (const sources of chunk(await collectSources(annotations, options), RANGES_PER_READ)) {
    const ranges = sources.map(({ range }) => (isExcerpt ? limitToOpeningPages(range) : range));
    const truncatedIndexes = new Set<number>();
    const quotations = await loadQuotations(sql, transcript.id, ranges, (lines, index) => {
      if (!isExcerpt) return lines;
      const contentLines = lines.filter(({ tag }) => isContentRole(tag.role));
      const excerptLines = takeExcerptLines(contentLines);
      if (excerptLines.length < contentLines.length) truncatedIndexes.add(index);
      return excerptLines;
    });
    for (const [index, source] of sources.entries()) {
      entries.push(
        createEntry(source, quotations[index] as Quotation, truncatedIndexes.has(index)),
      );
      await options.yieldIfDue();
    }
  }
  return entries;
}
