import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/overlays/Sheet';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SourceList } from '@/components/storage/SourceList';
import { getCase } from '@/data/repositories/caseRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import type { SourceFile } from '@/features/storage/sourceFile';
import { useAction } from '@/hooks/useAction';
import { useOverlay } from '@/hooks/useOverlay';
import { useQuery, useQueryValue } from '@/hooks/useQuery';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { ExhibitItems } from './components/ExhibitItems';
import { ImportFooter } from './components/ImportFooter';
import { SourceChooser } from './components/SourceChooser';
import { TranscriptItems } from './components/TranscriptItems';
import { useImportAction } from './hooks/useImportAction';
import { useImportQueue } from './hooks/useImportQueue';

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactNode {
  const { caseId, kind } = route.params;
  const openOverlay = useOverlay();
  const caseName = useQueryValue(useQuery(getCase, caseId))?.name;
  const transcriptsQuery = useQuery(listTranscripts, caseId);
  const queue = useImportQueue(route.params);
  const hasItems = useStore(queue.store, ({ items }) => items.length > 0);
  const hasTranscripts = useStore(queue.store, ({ items }) =>
    items.some((item) => item.kind === 'transcript'),
  );
  const isImporting = useStore(queue.store, ({ activity }) => activity?.phase === 'importing');
  const importReadyFiles = useImportAction(queue, caseId);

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
            {(transcripts) =>
              hasTranscripts ? (
                <TranscriptItems queue={queue} transcripts={transcripts} />
              ) : (
                <ExhibitItems queue={queue} transcripts={transcripts} />
              )
            }
          </QueryView>
          <ImportFooter queue={queue} onImport={importReadyFiles} />
        </>
      ) : (
        <SourceChooser kind={kind} onFilesSelected={(files) => void queue.addFiles(files)} />
      )}
    </Screen>
  );
}
