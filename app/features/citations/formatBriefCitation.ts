import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { uniq } from 'es-toolkit';
import type { Transcript, TranscriptDetails } from '@/data/core/entities';
import { formatCitation, hasOverlap, type LineRange } from '@/data/ranges/lineRange';
import { t } from '@/i18n';
import { getCitedName } from './getCitedName';

/** Formats `2026-03-03` as `Mar. 3, 2026`, with the month abbreviations of legal citation. */
function formatLegalDate(date: string): string {
  const localDate = parseISO(date);
  const month = t('reader.citation.months', { returnObjects: true })[localDate.getMonth()];
  return `${month} ${format(localDate, 'd, yyyy')}`;
}

/** A range within one page names the page once: `5:3–9`. */
export function formatPinpoint(range: LineRange): string {
  const { start, end } = range;
  const isWithinPage = start.page === end.page && start.line !== end.line;
  return isWithinPage ? `${start.page}:${start.line}–${end.line}` : formatCitation(range);
}

type CitedTranscript = TranscriptDetails &
  Partial<Pick<Transcript, 'citedName' | 'examinations' | 'briefExhibit'>>;

/** Returns ` (Doe)` for testimony in court, and nothing unless every witness in `range` is known. */
function formatWitnesses({ examinations = [] }: CitedTranscript, range: LineRange): string {
  const names = examinations
    .filter((examination) => hasOverlap(examination.range, range))
    .map(({ witnessName, citedName }) => witnessName && (citedName ?? getCitedName(witnessName)));
  return names.length > 0 && !names.includes(null) ? ` (${uniq(names).join(', ')})` : '';
}

/** `Doe Dep.`, or with a volume `Doe Dep. vol. 2,` */
export function formatSource({ deponent, citedName, volume, proceeding }: CitedTranscript): string {
  const source = t(`reader.citation.${proceeding}`, { name: citedName ?? getCitedName(deponent) });
  return volume === null ? source : t('reader.citation.withVolume', { source, volume });
}

/** `Doe Dep. vol. 2, 12:4–13:2` */
export function formatUndatedCitation(transcript: CitedTranscript, range: LineRange): string {
  return `${formatSource(transcript)} ${formatPinpoint(range)}${formatWitnesses(transcript, range)}`;
}

/**
 * Formats a citation by Indigo Book R24: `Doe Dep. vol. 2, 12:4–13:2, Mar. 3, 2026`, or
 * `Trial Tr. 412:3–9 (Doe), Oct. 6, 2026`.
 */
export function formatBriefCitation(transcript: CitedTranscript, range: LineRange): string {
  return `${formatUndatedCitation(transcript, range)}, ${formatLegalDate(transcript.date)}`;
}

/** As formatBriefCitation, prefixed with `briefExhibit` if it is set. Slides for a jury omit it. */
export function formatCitationForBrief(transcript: CitedTranscript, range: LineRange): string {
  const citation = formatBriefCitation(transcript, range);
  const letter = transcript.briefExhibit;
  return letter ? t('reader.citation.withExhibit', { letter, citation }) : citation;
}

/** The form for a later reference: `Ex. B at 12:4–9`, or without a letter `Doe Dep. 12:4–9`. */
export function formatShortCitation(transcript: CitedTranscript, range: LineRange): string {
  const letter = transcript.briefExhibit;
  return letter
    ? t('reader.citation.exhibitAt', { letter, pinpoint: formatPinpoint(range) })
    : formatUndatedCitation(transcript, range);
}

/** For a label on screen: `Doe 12:4–9`. It names the volume only from the second on. */
export function formatCompactCitation(transcript: CitedTranscript, range: LineRange): string {
  const { deponent, citedName, volume, proceeding } = transcript;
  if (proceeding !== 'deposition') return formatUndatedCitation(transcript, range);
  const name = citedName ?? getCitedName(deponent);
  const source =
    (volume ?? 1) > 1 ? t('reader.citation.withVolume', { source: name, volume }) : name;
  return `${source} ${formatPinpoint(range)}`;
}
