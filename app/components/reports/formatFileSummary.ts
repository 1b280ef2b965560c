import type { Report } from '@/data/core/report';
import { t } from '@/i18n';

/** `PDF · 12 pages`, or `Spreadsheet`. */
export function formatFileSummary({
  format,
  pageCount,
}: Pick<Report, 'format' | 'pageCount'>): string {
  const formatName = t(`reports.formats.${format}`);
  if (pageCount === null) return formatName;
  return `${formatName} · ${t('common.pageCount', { count: pageCount })}`;
}
