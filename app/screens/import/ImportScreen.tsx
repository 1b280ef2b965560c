import { once } from 'es-toolkit';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Sheet } from '@/components/overlays/Sheet';
import { useDialogs } from '@/components/overlays/useDialogs';
import { SourceList } from '@/components/storage/SourceList';
import { useReplaceTranscript } from '@/components/transcript-replace/useReplaceTranscript';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { getCase } from '@/data/repositories/caseRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { suggestExhibitOwner } from '@/features/exhibits/exhibitLinks';
import {
  getSharedKind,
  hasUnsavedFiles,
  isExcluded,
  listReadyItems,
} from '@/features/file-import/importItem';
import { ImportQueue } from '@/features/file-import/ImportQueue';
import { importReadyFiles, type DuplicateAnswer } from '@/features/file-import/importReadyFiles';
import { toSourceFile, type SourceFile } from '@/features/storage/sourceFile';
import { useData } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useOverlay } from '@/hooks/useOverlay';
import { useQuery, useQueryValue } from '@/hooks/useQuery';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { useAppNavigation, type RouteParams, type ScreenProps } from '@/navigation/routes';
import { DuplicateDialog } from './components/DuplicateDialog';
import { ImportFooter } from './components/ImportFooter';
import { ImportItems } from './components/ImportItems';
import { SourceChooser } from './components/SourceChooser';

/** Creates the screen's queue, and confirms leaving the screen while it has unsaved files. */
function useImportQueue({ caseId, kind, transcriptId, files }: RouteParams['Import']): ImportQueue {
  const data = useData();
  const { confirm } = useDialogs();
  const [queue] = useState(() => {
    const loadTranscripts = once(() => listTranscripts(data.database, caseId));
    return new ImportQueue(
      data,
      kind,
      async (label) => transcriptId ?? suggestExhibitOwner(label, await loadTranscripts()),
    );
  });

  useEffect(() => {
    if (files) void queue.addFiles(files.map(toSourceFile));
  }, [queue, files]);
  useEffect(() => () => void queue.clear(), [queue]);

  useLeaveGuard(
    useStore(queue.store, ({ items }) => hasUnsavedFiles(items)),
    async () =>
      // A finished import leaves the screen before the guard has rendered again.
      !hasUnsavedFiles(queue.store.getState().items) ||
      confirm({
        title: t('fileImport.leave.title'),
        message: t('fileImport.leave.message'),
        confirmLabel: t('fileImport.leave.confirm'),
        cancelLabel: t('fileImport.leave.cancel'),
        isDestructive: true,
      }),
  );
  return queue;
}

/** Returns the handler that imports every ready file and, if no file remains, closes the screen. */
function useImportAction(queue: ImportQueue, caseId: string): () => Promise<void> {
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

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactNode {
  const { caseId, kind } = route.params;
  const openOverlay = useOverlay();
  const caseName = useQueryValue(useQuery(getCase, caseId))?.name;
  const transcriptsQuery = useQuery(listTranscripts, caseId);
  const queue = useImportQueue(route.params);
  const hasItems = useStore(queue.store, ({ items }) => items.length > 0);
  const isImporting = useStore(queue.store, ({ activity }) => activity?.phase === 'importing');
  const importFiles = useImportAction(queue, caseId);

  const showSources = useAction(async () => {
    const files = await openOverlay<SourceFile[]>((close) => (
      <Sheet title={t('fileImport.addFiles')} onDismiss={close}>
        <SourceList onFilesSelected={close} />
      </Sheet>
    ));
    if (files) void queue.addFiles(files);
  });

  return (
    <Screen>
      <Header title={t(`fileImport.title.${kind}`)} subtitle={caseName}>
        {hasItems && (
          <IconButton
            icon="add-circle-outline"
            label={t('fileImport.addFiles')}
            disabled={isImporting}
            onPress={showSources}
          />
        )}
      </Header>
      {hasItems ? (
        <>
          <QueryView query={transcriptsQuery}>
            {(transcripts) => <ImportItems queue={queue} transcripts={transcripts} />}
          </QueryView>
          <ImportFooter queue={queue} onImport={importFiles} />
        </>
      ) : (
        <SourceChooser kind={kind} onFilesSelected={(files) => void queue.addFiles(files)} />
      )}
    </Screen>
  );
}
