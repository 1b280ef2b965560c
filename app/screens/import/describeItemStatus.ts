import type { IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/design/tokens';
import type { ImportItem, TranscriptDraft, ValidItem } from '@/features/file-import/importItem';
import { validateDetailsDraft } from '@/features/transcripts/detailsDraft';
import { t } from '@/i18n';

export interface ItemStatus {
  text: string;
  color: ColorName;
  /** Null while work on the item is running. */
  icon: IconName | null;
}

function describeMissingDetails({ details }: TranscriptDraft): string {
  const { deponent, date } = validateDetailsDraft(details).errors;
  if (deponent)
    return t(date ? 'fileImport.status.needsNameAndDate' : 'fileImport.status.needsName');
  return t(date ? 'fileImport.status.needsDate' : 'fileImport.status.needsVolume');
}

function describeValidItem(item: ValidItem, isDuplicate: boolean): ItemStatus {
  if (item.errorMessage !== null) {
    return { text: item.errorMessage, color: 'danger', icon: 'alert-circle-outline' };
  }
  if (item.draft.kind === 'transcript' && !item.isComplete) {
    return { text: describeMissingDetails(item.draft), color: 'warning', icon: 'create-outline' };
  }
  if (isDuplicate) {
    return { text: t('fileImport.status.duplicate'), color: 'warning', icon: 'copy-outline' };
  }
  const icon = item.draft.kind === 'transcript' ? 'document-text-outline' : 'document-outline';
  return { text: t('fileImport.status.ready'), color: 'primary', icon };
}

export function describeItemStatus(item: ImportItem, isDuplicate = false): ItemStatus {
  switch (item.status) {
    case 'valid':
      return describeValidItem(item, isDuplicate);
    case 'queued':
      return { text: t('fileImport.status.queued'), color: 'textSecondary', icon: 'time-outline' };
    case 'downloading': {
      const text = t('fileImport.status.downloading', { percentage: item.percentage });
      return { text, color: 'textSecondary', icon: null };
    }
    case 'checking':
    case 'importing':
      return { text: t(`fileImport.status.${item.status}`), color: 'textSecondary', icon: null };
    case 'cancelled':
      return {
        text: t('fileImport.status.cancelled'),
        color: 'textSecondary',
        icon: 'ban-outline',
      };
    case 'imported':
      return { text: t('fileImport.status.imported'), color: 'success', icon: 'checkmark' };
    case 'failed':
    case 'rejected':
      return { text: item.errorMessage, color: 'danger', icon: 'alert-circle-outline' };
  }
}
