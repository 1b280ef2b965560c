import type { OutlineSummary } from '@/data/repositories/outlineRepository';
import {
  formatCompactCitation,
  formatCitationForBrief,
  formatPinpoint,
} from '@/features/citations/formatBriefCitation';
import { t } from '@/i18n';
import { getExhibitName, type CitedSource } from './loadOutline';

/** For a screen: `Doe 22:1–8`, `Exhibit 7`, `Jordan Doe 22:1–8 (transcript deleted)`. */
export function formatSourceLabel(source: CitedSource): string {
  if (source.kind === 'testimony') return formatCompactCitation(source.transcript, source.range);
  if (source.kind === 'exhibit') return source.name;
  const { name, range } = source;
  return range
    ? t('outlines.deletedTranscript', { name, pinpoint: formatPinpoint(range) })
    : t('outlines.deletedExhibit', { name: getExhibitName(name) });
}

/** For a document. Brackets mark a citation that can no longer be checked. */
export function formatSourceForBrief(source: CitedSource): string {
  if (source.kind === 'testimony') return formatCitationForBrief(source.transcript, source.range);
  return source.kind === 'exhibit' ? formatSourceLabel(source) : `[${formatSourceLabel(source)}]`;
}

/** `18 facts · 31 citations` */
export function formatOutlineCounts({
  kind,
  itemCount,
  citationCount,
}: Pick<OutlineSummary, 'kind' | 'itemCount' | 'citationCount'>): string {
  const itemsText = t(`outlines.counts.${kind}`, { count: itemCount });
  return `${itemsText} · ${t('outlines.counts.citations', { count: citationCount })}`;
}
