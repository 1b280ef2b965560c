import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { loadCaseForExport } from '@/features/merging/packageHistory';
import { useData } from '@/hooks/appContext';
import { useTask } from '@/hooks/useTask';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { ExportForm } from './components/ExportForm';

export function ExportCaseScreen({ route, navigation }: ScreenProps<'ExportCase'>): ReactNode {
  const { caseId, transcriptId = null } = route.params;
  const data = useData();
  const query = useTask(caseId, () => loadCaseForExport(data, caseId));
  return (
    <Screen>
      <Header title={t('casePackage.export.title')} subtitle={query.value?.caseName} />
      <QueryView query={query}>
        {(contents) =>
          contents.transcripts.length + contents.exhibits.length > 0 ? (
            <ExportForm caseId={caseId} contents={contents} initialTranscriptId={transcriptId} />
          ) : (
            <EmptyState
              icon="share-outline"
              title={t('casePackage.export.empty.title')}
              message={t('casePackage.export.empty.message')}
            >
              <Button
                label={t('casePackage.export.empty.action')}
                onPress={() => navigation.replace('Import', { caseId, kind: 'transcript' })}
              />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
