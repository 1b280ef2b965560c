import { compact, maxBy, sumBy } from 'es-toolkit';
import type { Report, ReportDetails } from '@/data/core/report';
import type { RestrictionLevel } from '@/data/core/transcriptText';
import { MAX_BASE_NAME_BYTES, sanitizeFileName } from '@/data/files/sanitizeFileName';
import { t } from '@/i18n';

const NAME_SEPARATOR = ' - ';

/** `Summary Report (with notes)`. The suffix is derived, so renaming a report cannot remove it. */
export function formatOutputTitle({
  title,
  hasWorkProduct,
}: Pick<ReportDetails, 'title' | 'hasWorkProduct'>): string {
  return hasWorkProduct ? t('reports.workProduct.title', { title }) : title;
}

/** `Contains testimony designated CONFIDENTIAL` */
export function formatRestrictionLegend(level: RestrictionLevel): string {
  return t('testimony.documentLegend', { legend: t(`testimony.legends.${level}`) });
}

/** Lists what every page of an output states at its top. */
export function listOutputLegends({ hasWorkProduct, quotedTestimony }: ReportDetails): string[] {
  return compact([
    hasWorkProduct && t('reports.workProduct.legend'),
    quotedTestimony?.level && formatRestrictionLegend(quotedTestimony.level),
    quotedTestimony?.hasLaterErrata && t('testimony.laterErrata'),
  ]);
}

export function formatOutputLegend(details: ReportDetails): string | null {
  return listOutputLegends(details).join(' · ') || null;
}

/**
 * `Smith v. Acme - Summary Report - 2026-03-03 (with notes).pdf`. The longest of `names` is
 * shortened until the file name fits its length limit, so that the suffix is never cut off.
 */
export function formatOutputFileName(
  names: readonly string[],
  hasWorkProduct: boolean,
  extension: string,
): string {
  const encoder = new TextEncoder();
  const getByteCount = (text: string): number => encoder.encode(text).length;
  const fixedText = formatOutputTitle({
    title: NAME_SEPARATOR.repeat(names.length - 1),
    hasWorkProduct,
  });
  // No name can keep more characters than this, which bounds the loop below.
  const characterLists = names.map((name) => [...name].slice(0, MAX_BASE_NAME_BYTES));
  let byteCount =
    getByteCount(fixedText) +
    sumBy(characterLists, (characters) => getByteCount(characters.join('')));
  while (byteCount > MAX_BASE_NAME_BYTES) {
    const longestName = maxBy(characterLists, (characters) => characters.length);
    byteCount -= getByteCount(longestName?.pop() ?? '');
  }
  const title = characterLists.map((characters) => characters.join('')).join(NAME_SEPARATOR);
  return sanitizeFileName(`${formatOutputTitle({ title, hasWorkProduct })}.${extension}`);
}

/** `PDF · 12 pages`, or `Spreadsheet`. */
export function formatFileSummary({
  format,
  pageCount,
}: Pick<Report, 'format' | 'pageCount'>): string {
  const formatName = t(`reports.formats.${format}`);
  if (pageCount === null) return formatName;
  return `${formatName} · ${t('common.pageCount', { count: pageCount })}`;
}
