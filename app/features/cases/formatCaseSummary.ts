import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import type { Case } from '@/data/core/entities';
import { t } from '@/i18n';
import type { ListedCase } from './loadCaseList';

export function formatLastOpened(lastOpenedAt: string | null): string {
  if (lastOpenedAt === null) return t('caseList.neverOpened');
  if (isToday(lastOpenedAt)) return t('caseList.openedToday');
  if (isYesterday(lastOpenedAt)) return t('caseList.openedYesterday');
  const date = format(lastOpenedAt, isThisYear(lastOpenedAt) ? 'MMM d' : 'MMM d, yyyy');
  return t('caseList.openedOn', { date });
}

export function formatCaseNumber({ caseNumber }: Case): string | undefined {
  return caseNumber === null ? undefined : t('caseList.numberLabel', { caseNumber });
}

/** Returns text such as `6 transcripts · 71 designations`. */
export function formatCaseSummary({ transcriptCount, designationCount }: ListedCase): string {
  if (transcriptCount === 0) return t('caseList.noTranscripts');
  const transcripts = t('common.transcriptCount', { count: transcriptCount });
  if (designationCount === 0) return transcripts;
  return `${transcripts} · ${t('common.designationCount', { count: designationCount })}`;
}
