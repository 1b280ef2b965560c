import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FieldButton } from '@/components/ui/FieldButton';
import { FormSection } from '@/components/ui/FormSection';
import { ReportWorkspace } from '@/components/reports/ReportWorkspace';
import type { ReportsOverview } from '@/features/reports/loadReportsOverview';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import type { ReportRequestState } from '@/screens/reports/hooks/useReportRequest';
import { ReportForm } from './ReportForm';

type NewReportPanelProps = ReportRequestState & { overview: ReportsOverview };

export function NewReportPanel(props: NewReportPanelProps): ReactNode {
  const { overview, request } = props;
  const { caseId } = request;
  const navigation = useAppNavigation();

  if (overview.transcripts.length === 0) {
    return (
      <EmptyState
        icon="file-tray-outline"
        title={t('reports.preview.nothingToReport')}
        message={t('reports.form.noTranscripts')}
      >
        <Button
          label={t('reports.form.importTranscript')}
          icon="download-outline"
          onPress={() => navigation.navigate('Import', { caseId, kind: 'transcript' })}
        />
      </EmptyState>
    );
  }
  return (
    <ReportWorkspace request={request}>
      <ReportForm {...props} />
      {overview.issueCodes.some(({ trialSet }) => trialSet) && (
        <FormSection title={t('reports.form.trial')} hint={t('reports.form.trialHint')}>
          <FieldButton
            aria-label={t('reports.form.trialExport')}
            label={t('reports.form.trial')}
            text={t('reports.form.trialExport')}
            icon="chevron-forward"
            onPress={() => navigation.navigate('TrialExport', { caseId })}
          />
        </FormSection>
      )}
    </ReportWorkspace>
  );
}
