import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ButtonGroup } from '@/components/ui/ButtonGroup';
import { Header } from '@/components/ui/Header';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/design/tokens';
import { useSizeClass } from '@/design/useSizeClass';
import { useQuery } from '@/hooks/useQuery';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { NewReportPanel } from './components/NewReportPanel';
import { SavedReportsPanel } from './components/SavedReportsPanel';
import { loadReportsOverview, useReportRequest } from './hooks/useReportRequest';

export function ReportsScreen({ route }: ScreenProps<'Reports'>): ReactNode {
  const { isCompact } = useSizeClass();
  const requestState = useReportRequest(route.params);
  const { caseId, ownName = null } = requestState.request;
  const overviewQuery = useQuery(loadReportsOverview, caseId, ownName);
  const [panel, setPanel] = useState<'new' | 'saved'>('new');
  const savedCount = overviewQuery.value?.savedReports.length ?? 0;

  return (
    <Screen>
      <Header title={t('reports.title')} subtitle={overviewQuery.value?.caseName}>
        <ButtonGroup
          label={t('reports.title')}
          options={[
            { value: 'new', label: t('reports.newReport') },
            { value: 'saved', label: t('reports.savedReports', { count: savedCount }) },
          ]}
          value={panel}
          onChange={setPanel}
          style={isCompact ? styles.compactSelector : styles.regularSelector}
        />
      </Header>
      <QueryView query={overviewQuery}>
        {(overview) => (
          <>
            {/* It stays mounted, since unmounting deletes the generated report. */}
            <View style={panel === 'new' ? styles.panel : styles.hiddenPanel}>
              <NewReportPanel overview={overview} {...requestState} />
            </View>
            {panel === 'saved' && (
              <SavedReportsPanel
                reports={overview.savedReports}
                onCreateReport={() => setPanel('new')}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  hiddenPanel: { display: 'none' },
  compactSelector: { minWidth: 156, marginRight: SPACING.sm },
  regularSelector: { minWidth: 240, marginRight: SPACING.sm },
});
