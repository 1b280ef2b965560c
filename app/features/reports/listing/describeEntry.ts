import { memoize } from 'es-toolkit';
import type { Transcript } from '@/data/core/entities';
import { formatCitation, type LineRange } from '@/data/ranges/lineRange';
import { t } from '@/i18n';
import {
  formatCalendarDate,
  formatDeponentAndVolume,
} from '@/features/transcripts/transcriptLabels';
import { formatWitnessesOfRange } from '@/features/witnesses/witnessLabels';
import type { ListingEntry, ListingRemark } from './listing';

/** Returns a function that gives `Jordan Doe, Vol. 1 · Mar 3, 2026`, formatted once a transcript. */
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
