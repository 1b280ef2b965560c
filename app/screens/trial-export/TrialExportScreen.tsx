import { xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReportWorkspace } from '@/components/reports/ReportWorkspace';
import { ScopeKindSelector, ScopeTargetPicker } from '@/components/scope/ScopeSelector';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ColorDot } from '@/components/ui/ColorDot';
import { EmptyState } from '@/components/ui/EmptyState';
import { ChoiceSection, FormSection } from '@/components/ui/FormSection';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { CountLabel } from '@/components/ui/SectionHeader';
import type { Scope } from '@/data/core/entities';
import { SPACING } from '@/design/tokens';
import {
  createDefaultRequest,
  TRIAL_EXPORT_TYPES,
  type TrialExportRequest,
} from '@/features/trial-designations/exports/buildTrialExport';
import {
  loadExportSources,
  type ExportSources,
  formatTrialSetLabel,
} from '@/features/trial-designations/trialSets';
import { useQuery } from '@/hooks/useQuery';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { DocumentOptions } from './components/DocumentOptions';
import { RangeListOptions } from './components/RangeListOptions';

interface ExportWorkspaceProps {
  caseId: string;
  /** The only set that starts checked, since the others can be unserved drafts. */
  initialSetId: string | undefined;
  sources: ExportSources;
}

function ExportWorkspace({ caseId, initialSetId, sources }: ExportWorkspaceProps): ReactNode {
  const [request, setRequest] = useState(
    createDefaultRequest(caseId, initialSetId ? [initialSetId] : []),
  );
  const updateRequest = (changes: Partial<TrialExportRequest>): void =>
    setRequest((current) => ({ ...current, ...changes }));

  const scopeProps = {
    transcripts: sources.transcripts,
    scope: request.scope,
    onChange: (scope: Scope) => updateRequest({ scope }),
  };
  const Options = request.type === 'rangeList' ? RangeListOptions : DocumentOptions;
  return (
    <ReportWorkspace request={request.setIds.length > 0 ? request : null}>
      <ChoiceSection
        title={t('trial.export.type')}
        hint={t(`trial.export.typeHints.${request.type}`)}
        values={TRIAL_EXPORT_TYPES}
        getLabel={(value) => t(`trial.export.types.${value}`)}
        value={request.type}
        onChange={(type) => updateRequest({ type })}
      />
      <FormSection
        title={t('trial.export.sets')}
        hint={request.setIds.length === 0 ? t('trial.export.setsHint') : undefined}
      >
        <View style={styles.sets}>
          {sources.sets.map(({ id, name, color, trialSet, usageCount }) => (
            <ChoiceRow
              key={id}
              title={name}
              subtitle={formatTrialSetLabel(trialSet)}
              leading={<ColorDot color={color} />}
              trailing={<CountLabel count={usageCount} />}
              hasSeparator={false}
              isChecked={request.setIds.includes(id)}
              onPress={() => updateRequest({ setIds: xor(request.setIds, [id]) })}
            />
          ))}
        </View>
      </FormSection>
      <FormSection title={t('common.scope.label')}>
        <ScopeKindSelector {...scopeProps} />
        <ScopeTargetPicker {...scopeProps} />
      </FormSection>
      <Options request={request} onChange={updateRequest} />
      <Notice icon="lock-closed-outline" message={t('trial.export.privacy')} />
    </ReportWorkspace>
  );
}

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
                label={t('trial.export.openSets')}
                onPress={() => navigation.navigate('TrialSets', { caseId })}
              />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sets: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.sm },
});
