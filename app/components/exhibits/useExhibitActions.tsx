import type { GestureResponderEvent } from 'react-native';
import type { Exhibit } from '@/data/core/entities';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { formatExhibitOwner } from '@/features/exhibits/caseExhibits';
import {
  copyExhibitForSharing,
  deleteExhibit,
  relinkExhibit,
  renameExhibit,
} from '@/features/exhibits/exhibitActions';
import { useData, useServices } from '@/hooks/appContext';
import { useOverlay } from '@/hooks/useOverlay';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { getAnchor } from '@/components/overlays/Sheet';
import { useDialogs } from '@/components/overlays/useDialogs';
import { ExhibitOwnerSheet } from './ExhibitOwnerSheet';
import { useExhibitLabelPrompt } from './useExhibitLabelPrompt';

/** Returns the function that shows an exhibit's action list. */
export function useExhibitActions(
  onDeleted?: () => void,
): (exhibit: Exhibit, event: GestureResponderEvent) => Promise<void> {
  const data = useData();
  const services = useServices();
  const dialogs = useDialogs();
  const openOverlay = useOverlay();
  const promptForLabel = useExhibitLabelPrompt();
  const { showToast } = useToast();

  async function chooseOwner(exhibit: Exhibit): Promise<void> {
    const transcripts = await listTranscripts(data.database, exhibit.caseId);
    const transcriptId = await openOverlay<string | null>((close) => (
      <ExhibitOwnerSheet
        subtitle={exhibit.label}
        transcripts={transcripts}
        transcriptId={exhibit.transcriptId}
        onClose={close}
      />
    ));
    if (transcriptId === undefined || transcriptId === exhibit.transcriptId) return;
    await relinkExhibit(data, exhibit.id, transcriptId);
    showToast(t('exhibits.relinked', { owner: formatExhibitOwner(transcriptId, transcripts) }), {
      undo: () => relinkExhibit(data, exhibit.id, exhibit.transcriptId),
    });
  }

  async function shareExhibit(exhibit: Exhibit): Promise<void> {
    const uri = await dialogs.runWithProgress(
      { title: t('exhibits.preparing'), isCancellable: false },
      () => copyExhibitForSharing(data, exhibit),
    );
    await services.shareFile(uri, 'application/pdf');
  }

  async function confirmAndDelete(exhibit: Exhibit): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('exhibits.deleteTitle', { label: exhibit.label }),
      message: t('exhibits.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteExhibit(data, exhibit);
    onDeleted?.();
    showToast(t('exhibits.deleted'));
  }

  return (exhibit, event) =>
    dialogs.showActions({
      title: exhibit.label,
      anchor: getAnchor(event),
      actions: [
        {
          label: t('common.rename'),
          icon: 'pencil-outline',
          run: () =>
            promptForLabel(exhibit.label, (label) => renameExhibit(data, exhibit.id, label)),
        },
        { label: t('exhibits.relink'), icon: 'link-outline', run: () => chooseOwner(exhibit) },
        { label: t('exhibits.share'), icon: 'share-outline', run: () => shareExhibit(exhibit) },
        {
          label: t('exhibits.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          run: () => confirmAndDelete(exhibit),
        },
      ],
    });
}
