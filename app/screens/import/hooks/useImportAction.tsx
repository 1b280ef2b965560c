import { useReplaceTranscript } from '@/components/transcript-replace/useReplaceTranscript';
import { getSharedKind, isExcluded, listReadyItems } from '@/features/file-import/importItem';
import type { ImportQueue } from '@/features/file-import/ImportQueue';
import { importReadyFiles, type DuplicateAnswer } from '@/features/file-import/importReadyFiles';
import { useData } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useOverlay } from '@/hooks/useOverlay';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { DuplicateDialog } from '@/screens/import/components/DuplicateDialog';

/** Returns the handler that imports every ready file and, if none is left over, closes the screen. */
export function useImportAction(queue: ImportQueue, caseId: string): () => Promise<void> {
  const data = useData();
  const navigation = useAppNavigation();
  const openOverlay = useOverlay();
  const { replaceTranscript } = useReplaceTranscript();
  const { showToast } = useToast();

  return useAction(async () => {
    const kind = getSharedKind(listReadyItems(queue.store.getState().items), queue.kind);
    const count = await importReadyFiles(data, queue, caseId, {
      replaceTranscript,
      askAboutDuplicate: (question) =>
        openOverlay<DuplicateAnswer>((close) => (
          <DuplicateDialog question={question} onClose={close} />
        )),
    });
    if (count === 0) return;
    showToast(t(`fileImport.imported.${kind}`, { count }));
    const isFinished = queue.store
      .getState()
      .items.every((item) => item.status === 'imported' || isExcluded(item));
    if (isFinished && navigation.isFocused()) navigation.goBack();
  });
}
