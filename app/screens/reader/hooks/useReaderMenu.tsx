import type { Anchor } from '@/components/overlays/Sheet';
import { useDialogs } from '@/components/overlays/useDialogs';
import { RestrictionsSheet } from '@/components/testimony/RestrictionsSheet';
import { useEditTranscriptDetails } from '@/components/transcript-details/useEditTranscriptDetails';
import { useSizeClass } from '@/design/useSizeClass';
import { formatDateAndVolume } from '@/features/transcripts/transcriptLabels';
import { useAction } from '@/hooks/useAction';
import { useOverlay } from '@/hooks/useOverlay';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { pauseHandsFree } from '@/screens/reader/stores/panelStore';
import { useReaderStores } from '@/screens/reader/stores/readerStores';
import { useReaderSheets } from './useReaderSheets';

/** Returns the function that opens the overflow menu. At compact width it also holds two header buttons. */
export function useReaderMenu(
  toggleVideo: (() => void) | null,
): (anchor?: Anchor) => Promise<void> {
  const navigation = useAppNavigation();
  const { isCompact } = useSizeClass();
  const { showActions } = useDialogs();
  const { transcriptId, content, panels } = useReaderStores();
  const { openContents, openSidebarSheet, openTextSettings, openGoTo } = useReaderSheets();
  const openOverlay = useOverlay();
  const editTranscriptDetails = useEditTranscriptDetails();

  return useAction((anchor?: Anchor) => {
    const { transcript } = content.getState();
    const { caseId } = transcript;
    pauseHandsFree(panels);
    return showActions({
      title: transcript.deponent,
      subtitle: formatDateAndVolume(transcript),
      anchor,
      actions: [
        { label: t('witnesses.contents.title'), icon: 'people-outline', run: openContents },
        isCompact && {
          label: t('reader.sidebar.title'),
          icon: 'list-outline',
          run: openSidebarSheet,
        },
        toggleVideo !== null && {
          label: t('video.title'),
          icon: 'videocam-outline',
          run: toggleVideo,
        },
        isCompact && { label: t('reader.text.title'), icon: 'text-outline', run: openTextSettings },
        { label: t('reader.goTo.title'), icon: 'return-down-forward-outline', run: openGoTo },
        {
          label: t('reader.menu.wordIndex'),
          icon: 'book-outline',
          run: () => navigation.navigate('WordIndex', { transcriptId }),
        },
        {
          label: t('reader.menu.issueCodes'),
          icon: 'pricetags-outline',
          run: () => navigation.navigate('IssueCodes', { caseId }),
        },
        {
          label: t('testimony.restriction.title'),
          icon: 'lock-closed-outline',
          run: () =>
            openOverlay((close) => <RestrictionsSheet transcript={transcript} onClose={close} />),
        },
        {
          label: t('reader.menu.reports'),
          icon: 'document-text-outline',
          run: () => navigation.navigate('Reports', { caseId, transcriptId }),
        },
        {
          label: t('reader.menu.export'),
          icon: 'share-outline',
          run: () => navigation.navigate('ExportCase', { caseId, transcriptId }),
        },
        {
          label: t('reader.menu.editDetails'),
          icon: 'create-outline',
          run: () => editTranscriptDetails(transcript),
        },
      ],
    });
  });
}
