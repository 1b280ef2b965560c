import type { ReactNode } from 'react';
import { AuthorFilter } from '@/components/authors/AuthorFilter';
import { FormatSelector, ReportWorkspace } from '@/components/reports/ReportWorkspace';
import { ScopeKindSelector, ScopeTargetPicker } from '@/components/scope/ScopeSelector';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FieldButton } from '@/components/ui/FieldButton';
import { ChoiceSection, FormSection } from '@/components/ui/FormSection';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Scope } from '@/data/core/entities';
import { discloseIssueCodes } from '@/features/outputs/audiences';
import { includesNotes } from '@/features/reports/loadAnnotations';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import type { ReportRequestState, ReportsOverview } from '@/screens/reports/hooks/useReportRequest';
import { IssueCodeFilterField } from './IssueCodeFilterField';

const TYPES = ['summary', 'detailed', 'annotated', 'digest'] as const;
const AUDIENCES = ['team', 'expert'] as const;
const PAGE_LAYOUTS = ['fullSize', 'condensed'] as const;

type NewReportPanelProps = ReportRequestState & { overview: ReportsOverview };

function ReportForm({ overview, request, updateRequest }: NewReportPanelProps): ReactNode {
  const isAnnotated = request.type === 'annotated';
  const isListing = request.type === 'summary' || request.type === 'detailed';
  const scopeProps = {
    transcripts: overview.transcripts,
    scope: request.scope,
    onChange: (scope: Scope) => updateRequest({ scope }),
  };
  const issueCodes = discloseIssueCodes(overview.issueCodes, request.audience);
  const usesTags = isListing && request.format !== 'pdf';
  return (
    <>
      <ChoiceSection
        title={t('reports.form.type')}
        hint={t(`reports.form.typeHints.${request.type}`)}
        values={TYPES}
        getLabel={(value) => t(`reports.form.types.${value}`)}
        value={request.type}
        onChange={(type) => updateRequest({ type })}
      />

      <ChoiceSection
        title={t('reports.form.audience')}
        hint={t(`reports.form.audienceHints.${request.audience}`)}
        values={AUDIENCES}
        getLabel={(value) => t(`reports.form.audiences.${value}`)}
        value={request.audience}
        onChange={(audience) => updateRequest({ audience })}
      />

      <FormSection title={t('reports.form.scope')}>
        <ScopeKindSelector {...scopeProps} />
        <ScopeTargetPicker {...scopeProps} />
        {overview.issueCodes.length > 0 && (
          <IssueCodeFilterField
            issueCodes={issueCodes}
            transcripts={overview.transcripts}
            selectedIds={request.issueCodeIds}
            onChange={(issueCodeIds) => updateRequest({ issueCodeIds })}
          />
        )}
      </FormSection>

      {request.audience === 'team' && overview.authors.length > 1 && (
        <FormSection title={t('merging.authors.filter')}>
          <AuthorFilter
            authors={overview.authors}
            authorKey={request.authorKey ?? null}
            onChange={(authorKey) => updateRequest({ authorKey })}
          />
        </FormSection>
      )}

      {isAnnotated && (
        <ChoiceSection
          title={t('reports.form.pageLayout')}
          values={PAGE_LAYOUTS}
          getLabel={(value) => t(`reports.form.${value}`)}
          value={request.isCondensed ? 'condensed' : 'fullSize'}
          onChange={(layout) => updateRequest({ isCondensed: layout === 'condensed' })}
        />
      )}
      {isListing && (
        <FormSection title={t('reports.form.format')}>
          <FormatSelector value={request.format} onChange={(format) => updateRequest({ format })} />
        </FormSection>
      )}

      <FormSection title={t('reports.form.options')}>
        {request.type !== 'digest' && (
          <SwitchRow
            label={t('reports.form.includeMarkup')}
            hint={usesTags && request.includeMarkup ? t('reports.form.tagHint') : undefined}
            value={request.includeMarkup}
            onChange={(includeMarkup) => updateRequest({ includeMarkup })}
          />
        )}
        <SwitchRow
          label={t('reports.form.includeNotes')}
          value={includesNotes(request)}
          disabled={request.audience !== 'team'}
          onChange={(includeNotes) => updateRequest({ includeNotes })}
        />
        {isListing && (
          <SwitchRow
            label={t('reports.form.groupByIssueCode')}
            value={request.groupBy === 'issueCode'}
            onChange={(isOn) => updateRequest({ groupBy: isOn ? 'issueCode' : 'transcript' })}
          />
        )}
      </FormSection>
    </>
  );
}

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
