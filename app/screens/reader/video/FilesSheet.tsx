import { compact, range } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { Dialog } from '@/components/overlays/Dialog';
import { getAnchor, Sheet } from '@/components/overlays/Sheet';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useBrowseConnection } from '@/components/storage/useBrowseConnection';
import { useChooseSource } from '@/components/storage/useChooseSource';
import { FooterBar, FooterButton } from '@/components/ui/FooterBar';
import { Icon } from '@/components/ui/Icon';
import { ListMessage } from '@/components/ui/ListMessage';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { UserFacingError } from '@/data/core/errors';
import type { MediaFile } from '@/data/core/recording';
import { formatFileSize } from '@/data/files/formatFileSize';
import type { SourceFile } from '@/features/storage/sourceFile';
import { attachFiles, type AttachResult } from '@/features/video/attachFiles';
import { clearLineTimes } from '@/features/video/lineTimeActions';
import { arrangeMediaFiles, removeMediaFile } from '@/features/video/mediaFiles';
import { loadRecording, type Recording } from '@/features/video/recordings';
import { formatTime } from '@/features/video/runTimes';
import { useData, useServices } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useOverlay } from '@/hooks/useOverlay';
import { useTextQuery } from '@/hooks/useQuery';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';

function FileRow({ file, fileCount }: { file: MediaFile; fileCount: number }): ReactNode {
  const data = useData();
  const { confirm, showActions } = useDialogs();
  const { transcriptId, fileIndex, name, durationMs, filePath } = file;
  const size = formatFileSize(file.size ?? 0);
  const otherIndexes = range(fileCount).filter((index) => index !== fileIndex);

  function moveFileUp(): Promise<void> {
    const fileIndexes = [...otherIndexes];
    fileIndexes.splice(fileIndex - 1, 0, fileIndex);
    return arrangeMediaFiles(data, transcriptId, fileIndexes);
  }

  async function removeFile(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('video.files.removeTitle', { name }),
      message: t('video.files.removeMessage', { size }),
      confirmLabel: t('video.files.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await removeMediaFile(data, file);
  }

  async function deleteFile(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('video.files.deleteTitle', { name }),
      message: t('video.files.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await arrangeMediaFiles(data, transcriptId, otherIndexes);
  }

  const showFileActions = (event: GestureResponderEvent): Promise<void> =>
    showActions({
      title: name,
      anchor: getAnchor(event),
      actions: [
        fileIndex > 0 && {
          label: t('video.files.moveUp'),
          icon: 'arrow-up-outline',
          run: moveFileUp,
        },
        filePath !== null && {
          label: t('video.files.remove'),
          icon: 'remove-circle-outline',
          run: removeFile,
        },
        {
          label: t('video.files.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          run: deleteFile,
        },
      ],
    });

  const details = [
    durationMs && formatTime(durationMs),
    filePath ? size : t('video.files.missing'),
  ];
  const icon = file.hasVideo ? 'videocam-outline' : 'volume-high-outline';
  return (
    <ListRow
      title={name}
      titleLineCount={2}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<Icon name={filePath ? icon : 'videocam-off-outline'} color="textSecondary" />}
      onPress={showFileActions}
      onShowActions={showFileActions}
    />
  );
}

function describeSync({ timeline: { source, stretches } }: Recording): string {
  const alignedCount = stretches.filter(({ isAligned }) => isAligned).length;
  return t(`video.source.${source}`, { alignedCount, total: stretches.length });
}

function describeResult({ mediaFileCount, sync }: AttachResult): string {
  return compact([
    mediaFileCount > 0 && t('video.attach.added', { count: mediaFileCount }),
    sync && t('video.attach.synced', { count: sync.timedLineCount }),
    sync?.skippedLineCount && t('video.attach.skipped', { count: sync.skippedLineCount }),
  ]).join(' ');
}

/** Returns a press handler that adds media files and a sync file from any import source. */
export function useAttachFiles(transcriptId: string): () => Promise<void> {
  const data = useData();
  const { media, pickFiles } = useServices();
  const { runWithProgress } = useDialogs();
  const { showToast } = useToast();
  const openOverlay = useOverlay();
  const chooseSource = useChooseSource();
  const browseConnection = useBrowseConnection();

  async function attachSources(sources: readonly SourceFile[]): Promise<void> {
    if (sources.length === 0) return;
    try {
      const result = await runWithProgress({ title: t('video.attach.progress') }, (options) =>
        attachFiles(data, media, transcriptId, sources, options),
      );
      showToast(describeResult(result));
    } catch (error) {
      if (!(error instanceof UserFacingError)) throw error;
      // A refusal says what to ask the reporting firm for, which is too long for a toast.
      await openOverlay((close) => (
        <Dialog
          title={t('video.attach.failed')}
          message={error.userMessage}
          buttons={[{ label: t('common.close'), onPress: () => close() }]}
          onDismiss={close}
        />
      ));
    }
  }

  return useAction(() =>
    chooseSource({
      title: t('video.attach.sourceTitle'),
      pickFromDevice: async () => attachSources(await pickFiles()),
      pickFromAccount: async (connection) => attachSources(await browseConnection(connection)),
    }),
  );
}

/** Lists a transcript's media files, and says where its times come from. */
export function FilesSheet({
  transcriptId,
  onClose,
}: {
  transcriptId: string;
  onClose: () => void;
}): ReactNode {
  const data = useData();
  const { confirm } = useDialogs();
  const query = useTextQuery(loadRecording, transcriptId);
  const attachFiles = useAttachFiles(transcriptId);
  const clearSync = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('video.files.clearTitle'),
      message: t('video.files.clearMessage'),
      confirmLabel: t('video.files.clearConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await clearLineTimes(data, transcriptId);
  });

  return (
    <Sheet
      title={t('video.files.title')}
      onDismiss={onClose}
      footer={
        <FooterBar>
          <FooterButton icon="add" label={t('video.attach.add')} onPress={attachFiles} />
        </FooterBar>
      }
    >
      <QueryView query={query}>
        {(recording) => (
          <>
            <SectionHeader title={t('video.files.filesHeader')} count={recording.files.length} />
            {recording.files.map((file) => (
              <FileRow key={file.fileIndex} file={file} fileCount={recording.files.length} />
            ))}
            <SectionHeader title={t('video.files.syncHeader')} />
            <ListMessage text={describeSync(recording)} />
            {recording.timeline.source !== 'none' && (
              <ListRow
                title={t('video.files.clear')}
                titleColor="danger"
                leading={<Icon name="close-circle-outline" color="danger" />}
                hasSeparator={false}
                onPress={clearSync}
              />
            )}
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
