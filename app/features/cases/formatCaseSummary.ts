import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import type { CaseSummary } from '@/data/repositories/caseRepository';
import { t } from '@/i18n';

function formatLastOpened(lastOpenedAt: string | null): string {
  if (lastOpenedAt === null) return t('caseList.neverOpened');
  if (isToday(lastOpenedAt)) return t('caseList.openedToday');
  if (isYesterday(lastOpenedAt)) return t('caseList.openedYesterday');
  const date = format(lastOpenedAt, isThisYear(lastOpenedAt) ? 'MMM d' : 'MMM d, yyyy');
  return t('caseList.openedOn', { date });
}

/** `6 transcripts · Opened today` */
export function formatCaseSummary({ transcriptCount, lastOpenedAt }: CaseSummary): string {
  const contents =
    transcriptCount === 0
      ? t('caseList.noTranscripts')
      : t('common.transcriptCount', { count: transcriptCount });
  return `${contents} · ${formatLastOpened(lastOpenedAt)}`;
}
