import { useReplaceTranscript } from '@/components/transcript-replace/useReplaceTranscript';
import type { ImportQueue } from '@/features/file-import/ImportQueue';
import { importReadyExhibits } from '@/features/file-import/importReadyExhibits';
import {
  importReadyTranscripts,
  type DuplicateAnswer,
} from '@/features/file-import/importReadyTranscripts';
import { useData } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useOverlay } from '@/hooks/useOverlay';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { DuplicateDialog } from '@/screens/import/components/DuplicateDialog';

/** Returns the handler that imports every ready file and, if none is left over, closes the screen. */
export function useImportAction(
  queue: ImportQueue,
  caseId: string,
  exhibitOwnerId: string | null,
): () => Promise<void> {
  const data = useData();
  const navigation = useAppNavigation();
  const openOverlay = useOverlay();
  const replaceTranscript = useReplaceTranscript();
  const { showToast } = useToast();

  function importReadyFiles(): Promise<number> {
    if (queue.kind === 'exhibit') {
      return importReadyExhibits(data, queue, { caseId, transcriptId: exhibitOwnerId });
    }
    return importReadyTranscripts(data, queue, caseId, {
      replaceTranscript,
      askAboutDuplicate: (question) =>
        openOverlay<DuplicateAnswer>((close) => (
          <DuplicateDialog question={question} onClose={close} />
        )),
    });
  }

  return useAction(async () => {
    const count = await importReadyFiles();
    if (count === 0) return;
    showToast(t(`fileImport.imported.${queue.kind}`, { count }));
    const isFinished = queue.store.getState().items.every(({ status }) => status === 'imported');
    if (isFinished && navigation.isFocused()) navigation.goBack();
  });
}
