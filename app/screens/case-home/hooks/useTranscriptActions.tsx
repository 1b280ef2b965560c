import type { GestureResponderEvent } from 'react-native';
import { useFileQuestions } from '@/components/file-questions/useFileQuestions';
import { getAnchor } from '@/components/overlays/Sheet';
import { useDialogs } from '@/components/overlays/useDialogs';
import { RestrictionsSheet } from '@/components/testimony/RestrictionsSheet';
import { useEditTranscriptDetails } from '@/components/transcript-details/useEditTranscriptDetails';
import { EarlierVersionsSheet } from '@/components/transcript-replace/EarlierVersionsSheet';
import { useReplaceTranscript } from '@/components/transcript-replace/useReplaceTranscript';
import type { Transcript } from '@/data/core/entities';
import type { ReplacedVersion } from '@/data/repositories/replacedVersionRepository';
import type { CaseOverview } from '@/features/cases/loadCaseOverview';
import type { TranscriptNode } from '@/features/folders/caseTree';
import { setTranscriptFolders } from '@/features/folders/folderActions';
import { deleteTranscript } from '@/features/transcripts/deleteTranscript';
import {
  formatCalendarDate,
  formatTranscriptLabel,
  formatTranscriptTitle,
} from '@/features/transcripts/transcriptLabels';
import { useData, useServices } from '@/hooks/appContext';
import { useOverlay } from '@/hooks/useOverlay';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { FolderMembershipSheet } from '@/screens/case-home/components/FolderMembershipSheet';

/** Returns the function that shows a transcript's action list. */
export function useTranscriptActions({
  folderItems,
  replacedTranscriptIds,
}: CaseOverview): (node: TranscriptNode, event: GestureResponderEvent) => Promise<void> {
  const data = useData();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const openOverlay = useOverlay();
  const { showToast } = useToast();
  const services = useServices();
  const { replaceTranscript, restoreVersion } = useReplaceTranscript();
  const { reviewTranscriptFile } = useFileQuestions();
  const editTranscriptDetails = useEditTranscriptDetails();

  function listFolderIds({ id }: Transcript): string[] {
    return folderItems.filter((item) => item.transcriptId === id).map((item) => item.folderId);
  }

  function showFolders(transcript: Transcript): Promise<void> {
    return openOverlay((close) => (
      <FolderMembershipSheet
        transcript={transcript}
        initialFolderIds={listFolderIds(transcript)}
        onClose={close}
      />
    ));
  }

  async function removeFromFolder(transcript: Transcript, folderId: string): Promise<void> {
    const folderIds = listFolderIds(transcript);
    await setTranscriptFolders(
      data,
      transcript.id,
      folderIds.filter((id) => id !== folderId),
    );
    showToast(t('folders.removed'), {
      undo: () => setTranscriptFolders(data, transcript.id, folderIds),
    });
  }

  async function pickNewVersion(transcript: Transcript): Promise<void> {
    const file = await services.pickFile();
    if (!file) return;
    try {
      const reviewedFile = await reviewTranscriptFile(file);
      if (reviewedFile) await replaceTranscript(transcript, reviewedFile);
    } finally {
      await data.files.discardFile(file.uri);
    }
  }

  async function showEarlierVersions(transcript: Transcript): Promise<void> {
    const version = await openOverlay<ReplacedVersion>((close) => (
      <EarlierVersionsSheet transcript={transcript} onClose={close} />
    ));
    if (version) await restoreVersion(version);
  }

  async function confirmAndDelete(transcript: Transcript): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('caseHome.transcript.deleteTitle', { title: formatTranscriptLabel(transcript) }),
      message: t('caseHome.transcript.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dialogs.runWithProgress(
      { title: t('caseHome.transcript.deleting'), isCancellable: false },
      () => deleteTranscript(data, transcript.id),
    );
    showToast(t('caseHome.transcript.deleted'));
  }

  return ({ transcript, folderId }, event) => {
    const { id: transcriptId, caseId } = transcript;
    return dialogs.showActions({
      title: formatTranscriptTitle(transcript),
      subtitle: `${formatCalendarDate(transcript.date)} · ${transcript.sourceFileName}`,
      anchor: getAnchor(event),
      actions: [
        {
          label: t('caseHome.transcript.editDetails'),
          icon: 'pencil-outline',
          run: () => editTranscriptDetails(transcript),
        },
        {
          label: t('folders.addToFolders'),
          icon: 'folder-outline',
          run: () => showFolders(transcript),
        },
        folderId !== null && {
          label: t('folders.removeFromFolder'),
          icon: 'remove-circle-outline',
          run: () => removeFromFolder(transcript, folderId),
        },
        {
          label: t('caseHome.transcript.search'),
          icon: 'search-outline',
          run: () =>
            navigation.navigate('Search', { caseId, scope: { kind: 'transcript', transcriptId } }),
        },
        {
          label: t('caseHome.transcript.wordIndex'),
          icon: 'text-outline',
          run: () => navigation.navigate('WordIndex', { transcriptId }),
        },
        {
          label: t('testimony.restriction.title'),
          icon: 'lock-closed-outline',
          run: () =>
            openOverlay((close) => <RestrictionsSheet transcript={transcript} onClose={close} />),
        },
        {
          label: t('caseHome.transcript.importExhibits'),
          icon: 'documents-outline',
          run: () => navigation.navigate('Import', { caseId, kind: 'exhibit', transcriptId }),
        },
        {
          label: t('caseHome.transcript.report'),
          icon: 'reader-outline',
          run: () => navigation.navigate('Reports', { caseId, transcriptId }),
        },
        {
          label: t('caseHome.transcript.export'),
          icon: 'share-outline',
          run: () => navigation.navigate('ExportCase', { caseId, transcriptId }),
        },
        {
          label: t('replace.file.title'),
          icon: 'swap-horizontal-outline',
          run: () => pickNewVersion(transcript),
        },
        replacedTranscriptIds.includes(transcriptId) && {
          label: t('replace.versions.title'),
          icon: 'time-outline',
          run: () => showEarlierVersions(transcript),
        },
        {
          label: t('caseHome.transcript.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          run: () => confirmAndDelete(transcript),
        },
      ],
    });
  };
}
