import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { loadExportSources } from '@/features/trial-designations/exports/loadExportSources';
import { useQuery } from '@/hooks/useQuery';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { ExportWorkspace } from './components/ExportWorkspace';

export function TrialExportScreen({ navigation, route }: ScreenProps<'TrialExport'>): ReactNode {
  const { caseId, issueCodeId } = route.params;
  const sourcesQuery = useQuery(loadExportSources, caseId);
  return (
    <Screen>
      <Header title={t('trial.export.title')} subtitle={sourcesQuery.value?.caseName} />
      <QueryView query={sourcesQuery}>
        {(sources) =>
          sources.transcripts.length > 0 ? (
            <ExportWorkspace caseId={caseId} initialSetId={issueCodeId} sources={sources} />
          ) : (
            <EmptyState
              icon="swap-horizontal-outline"
              title={t('trial.export.emptyTitle')}
              message={t('trial.export.emptyMessage')}
            >
              <Button
                label={t('trial.export.openIssueCodes')}
                onPress={() => navigation.navigate('IssueCodes', { caseId })}
              />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
