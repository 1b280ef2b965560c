import { compact } from 'es-toolkit';
import { Dialog } from '@/components/overlays/Dialog';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useChooseSource } from '@/components/storage/useChooseSource';
import { UserFacingError } from '@/data/core/errors';
import type { SourceFile } from '@/features/storage/sourceFile';
import { attachFiles, type AttachResult } from '@/features/video/attachFiles';
import { useBrowseConnection } from '@/components/storage/useBrowseConnection';
import { useData, useServices } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useOverlay } from '@/hooks/useOverlay';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';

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
