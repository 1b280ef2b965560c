import { memoize } from 'es-toolkit';
import type { Transcript } from '@/data/core/entities';
import type { LineTag } from '@/data/exchanges/lineTags';
import { formatCitation, type LineRange } from '@/data/ranges/lineRange';
import {
  formatCalendarDate,
  formatDeponentAndVolume,
} from '@/features/transcripts/transcriptLabels';
import { formatWitnessesOfRange } from '@/features/witnesses/witnessLabels';
import { t } from '@/i18n';
import type { ListingEntry, ListingLine, ListingRemark } from './listing';

/** Returns a memoized function that formats a transcript as `Jordan Doe, Vol. 1 · Mar 3, 2026`. */
export function createSourceFormatter(): (transcript: Transcript) => string {
  return memoize(
    (transcript: Transcript) =>
      `${formatDeponentAndVolume(transcript)} · ${formatCalendarDate(transcript.date)}`,
  );
}

export function formatCitations(ranges: readonly LineRange[]): string {
  return ranges.map(formatCitation).join(', ');
}

export function listNoteRemarks({ notes }: ListingEntry): ListingRemark[] {
  return notes.map(({ range, text }) => ({
    label: range
      ? t('reports.document.noteAt', { citation: formatCitation(range) })
      : t('reports.document.note'),
    text,
  }));
}

export function listEmphasisRemarks(entry: ListingEntry): ListingRemark[] {
  return [
    ...createRangeRemarks('highlighted', entry.highlightRanges),
    ...createRangeRemarks('underlined', entry.underlineRanges),
  ];
}

export function listRemarks(entry: ListingEntry): ListingRemark[] {
  const witnesses = formatWitnessesOfRange(entry.transcript, entry.range);
  return [
    ...(witnesses ? [{ label: t('common.scope.witness'), text: witnesses }] : []),
    ...(entry.remarks ?? []),
    ...(entry.authorName
      ? [{ label: t('merging.authors.designatedBy'), text: entry.authorName }]
      : []),
    ...listNoteRemarks(entry),
    ...createRangeRemarks('flagged', entry.flagRanges),
    ...listEmphasisRemarks(entry),
  ];
}

function createRangeRemarks(
  labelKey: 'flagged' | 'highlighted' | 'underlined',
  ranges: readonly LineRange[],
): ListingRemark[] {
  if (ranges.length === 0) return [];
  return [{ label: t(`reports.document.${labelKey}`), text: formatCitations(ranges) }];
}

/** How one file format writes testimony and its emphasis. */
export interface LineFormat {
  /** `tag` is given if `text` is a whole line. */
  formatText: (text: string, tag?: LineTag) => string;
  addHighlight: (formattedText: string) => string;
  addUnderline: (formattedText: string) => string;
}

/** Formats `line.text` with its search matches, or else with its highlight and underline. */
export function formatLineText(line: ListingLine, format: LineFormat): string {
  if (line.matches?.length) {
    // The parts between these offsets alternate between unmatched and matched text.
    const offsets = [0, ...line.matches.flatMap((span) => [span.startOffset, span.endOffset])];
    return offsets
      .map((offset, index) => format.formatText(line.text.slice(offset, offsets[index + 1])))
      .map((part, index) => (index % 2 === 1 ? format.addHighlight(part) : part))
      .join('');
  }
  const text = line.text.trimStart();
  if (text === '') return '';
  let formattedText = format.formatText(text, line.tag);
  if (line.isUnderlined) formattedText = format.addUnderline(formattedText);
  if (line.isHighlighted) formattedText = format.addHighlight(formattedText);
  return line.text.slice(0, -text.length) + formattedText;
}
