import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { TranscriptDetails } from '@/data/core/entities';
import { formatCitation, type LineRange } from '@/data/ranges/lineRange';
import { t } from '@/i18n';
import { getCitedName } from './getCitedName';

/** Formats `2026-03-03` as `Mar. 3, 2026`, with the month abbreviations of legal citation. */
function formatLegalDate(date: string): string {
  const localDate = parseISO(date);
  const month = t('reader.citation.months', { returnObjects: true })[localDate.getMonth()];
  return `${month} ${format(localDate, 'd, yyyy')}`;
}

/** A range within one page names the page once: `5:3–9`. */
function formatPinpoint(range: LineRange): string {
  const { start, end } = range;
  const isWithinPage = start.page === end.page && start.line !== end.line;
  return isWithinPage ? `${start.page}:${start.line}–${end.line}` : formatCitation(range);
}

/** Formats a citation by Indigo Book R24: `Doe Dep. vol. 2, 12:4–13:2, Mar. 3, 2026`. */
export function formatBriefCitation(details: TranscriptDetails, range: LineRange): string {
  const { deponent, date, volume, proceeding } = details;
  const source = t(`reader.citation.${proceeding}`, { name: getCitedName(deponent) });
  const sourceWithVolume =
    volume === null ? source : t('reader.citation.withVolume', { source, volume });
  return `${sourceWithVolume} ${formatPinpoint(range)}, ${formatLegalDate(date)}`;
}
