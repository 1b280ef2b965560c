import type { IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/design/tokens';
import { getLinkReference } from '@/features/exhibits/exhibitLinks';
import type {
  ExhibitDraft,
  ImportItem,
  TranscriptDraft,
  ValidItem,
} from '@/features/file-import/importItem';
import { countUncitedLines } from '@/features/transcript-import/importTranscript';
import { validateDetailsDraft } from '@/features/transcripts/detailsDraft';
import { t } from '@/i18n';

export interface ItemStatus {
  text: string;
  color: ColorName;
  /** By default `color`. */
  textColor?: ColorName;
  /** Null while work on the item is running. */
  icon: IconName | null;
}

function describeMissingDetails({ details }: TranscriptDraft): string {
  const { proceeding, deponent, date } = validateDetailsDraft(details).errors;
  if (proceeding) return t('fileImport.status.needsProceeding');
  if (deponent)
    return t(date ? 'fileImport.status.needsNameAndDate' : 'fileImport.status.needsName');
  return t(date ? 'fileImport.status.needsDate' : 'fileImport.status.needsVolume');
}

function describeExcludedItem({ delivery }: ImportItem): ItemStatus {
  const role = delivery?.role ?? 'exhibit';
  const key = role === 'exhibit' || role === 'transcript' ? 'unchecked' : role;
  return { text: t(`fileImport.status.${key}`), color: 'textSecondary', icon: 'remove-outline' };
}

/** Describes whether testimony will link to the exhibit. */
function describeExhibit({ label, ownerId }: ExhibitDraft): ItemStatus {
  if (ownerId === undefined) {
    return { text: t('fileImport.status.needsOwner'), color: 'warning', icon: 'help-outline' };
  }
  const reference = getLinkReference({ label, transcriptId: ownerId });
  const text = reference
    ? t('fileImport.exhibit.linksFrom', { number: reference.number })
    : t('fileImport.exhibit.noLink');
  return { text, color: 'primary', textColor: 'textSecondary', icon: 'document-outline' };
}

function describeValidItem(item: ValidItem, isDuplicate: boolean): ItemStatus {
  if (item.errorMessage !== null) {
    return { text: item.errorMessage, color: 'danger', icon: 'alert-circle-outline' };
  }
  if (item.draft.kind === 'exhibit') {
    return item.draft.isChecked ? describeExhibit(item.draft) : describeExcludedItem(item);
  }
  if (!item.isComplete) {
    return { text: describeMissingDetails(item.draft), color: 'warning', icon: 'create-outline' };
  }
  const uncitedCount = countUncitedLines(item.draft.summary);
  if (uncitedCount > 0) {
    const text = t('fileImport.status.uncited', { count: uncitedCount });
    return { text, color: 'warning', icon: 'warning-outline' };
  }
  if (isDuplicate) {
    return { text: t('fileImport.status.duplicate'), color: 'warning', icon: 'copy-outline' };
  }
  return { text: t('fileImport.status.ready'), color: 'primary', icon: 'document-text-outline' };
}

export function describeItemStatus(item: ImportItem, isDuplicate = false): ItemStatus {
  switch (item.status) {
    case 'valid':
      return describeValidItem(item, isDuplicate);
    case 'queued':
      return { text: t('fileImport.status.queued'), color: 'textSecondary', icon: 'time-outline' };
    case 'skipped':
      return describeExcludedItem(item);
    case 'question': {
      const { kind } = item.question;
      const icon = kind === 'convert' ? 'text-outline' : 'help-outline';
      return { text: t(`fileImport.status.${kind}`), color: 'warning', icon };
    }
    case 'downloading':
    case 'unpacking': {
      const text = t(`fileImport.status.${item.status}`, { percentage: item.percentage });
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
