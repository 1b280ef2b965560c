import { format } from 'date-fns/format';
import type { ReportDetails } from '@/data/core/report';
import { t } from '@/i18n';
import type { ReportFact } from './reportDocument';

/** Adds the date of preparation, with which every title block ends. */
export function appendDateFact(details: ReportDetails, facts: readonly ReportFact[]): ReportFact[] {
  const value = format(details.createdAt, 'MMMM d, yyyy');
  return [...facts, { label: t('reports.facts.date'), value }];
}
