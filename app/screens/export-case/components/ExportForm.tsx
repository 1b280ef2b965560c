import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { PackageContents } from '@/components/case-package/PackageContents';
import { ChoiceSection, FormSection } from '@/components/ui/FormSection';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useTextSizeClass } from '@/components/ui/useTextSizeClass';
import { SPACING } from '@/design/tokens';
import type { ExportableCase } from '@/features/merging/packageHistory';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useExportOptions } from '@/screens/export-case/hooks/useExportOptions';
import { AudienceChoice } from './AudienceChoice';
import { ExhibitChoice } from './ExhibitChoice';
import { ExportFooter } from './ExportFooter';
import { IssueCodeChoice } from './IssueCodeChoice';
import { ScopeChoice } from './ScopeChoice';

const MAX_CONTENT_WIDTH = 980;
const FILE_TYPES = ['casePackage', 'reviewFile'] as const;
const WORK_PRODUCT_STATES = { team: 'included', expert: 'excluded' } as const;

interface ExportFormProps {
  caseId: string;
  contents: ExportableCase;
  initialTranscriptId: string | null;
}

export function ExportForm({ caseId, contents, initialTranscriptId }: ExportFormProps): ReactNode {
  const { isCompact } = useTextSizeClass();
  const navigation = useAppNavigation();
  const options = useExportOptions(contents, initialTranscriptId);
  const { choices, updateChoices, availableContents, selectedContents } = options;
  const { transcriptId, audience } = choices;
  const { transcripts } = contents;
  const checkedCodeIds = selectedContents.issueCodes.map(({ id }) => id);
  const hasUncheckedCodes = checkedCodeIds.length < availableContents.issueCodes.length;
  // Reports treats empty `issueCodeIds` as every code, so it cannot open with no code checked.
  const canOpenReport = !hasUncheckedCodes || checkedCodeIds.length > 0;
  const columnStyle = [styles.column, !isCompact && styles.regularColumn];

  function openAnnotatedReport(): void {
    navigation.navigate('Reports', {
      caseId,
      transcriptId: transcriptId ?? undefined,
      type: 'annotated',
      issueCodeIds: hasUncheckedCodes ? checkedCodeIds : [],
    });
  }

  return (
    <>
      <ScrollView contentContainerStyle={[styles.content, !isCompact && styles.regularContent]}>
        <View style={columnStyle}>
          <ChoiceSection
            title={t('merging.export.title')}
            hint={t(`merging.export.${choices.type}Hint`)}
            values={FILE_TYPES}
            getLabel={(value) => t(`merging.export.${value}`)}
            value={choices.type}
            onChange={(type) => updateChoices({ type })}
          />
          <ScopeChoice
            contents={contents}
            transcriptId={transcriptId}
            addedExhibitIds={choices.addedExhibitIds}
            onChange={updateChoices}
          />
          <AudienceChoice
            value={audience}
            onChange={(value) => updateChoices({ audience: value })}
          />
          {audience === 'expert' && (
            <IssueCodeChoice
              contents={availableContents}
              excludedIds={choices.excludedIssueCodeIds}
              onChange={(excludedIssueCodeIds) => updateChoices({ excludedIssueCodeIds })}
            />
          )}
          <ExhibitChoice
            isReview={choices.type === 'reviewFile'}
            exhibits={availableContents.exhibits}
            transcripts={transcripts}
            excludedIds={choices.excludedExhibitIds}
            omittedCitationCount={
              availableContents.outlineCitations.length - selectedContents.outlineCitations.length
            }
            onChange={(excludedExhibitIds) => updateChoices({ excludedExhibitIds })}
          />
        </View>
        <View style={columnStyle}>
          <PackageContents
            isReview={choices.type === 'reviewFile'}
            summary={options.selectedSummary}
            workProduct={options.completeSummary}
            workProductState={audience ? WORK_PRODUCT_STATES[audience] : 'undecided'}
          />
          {transcripts.length > 0 && (
            <FormSection
              title={t('casePackage.export.annotated.title')}
              hint={t(`casePackage.export.annotated.${canOpenReport ? 'hint' : 'noCodesHint'}`)}
            >
              <Card>
                <ListRow
                  title={t('casePackage.export.annotated.action')}
                  subtitle={t('casePackage.export.annotated.description')}
                  leading={<IconTile icon="document-outline" />}
                  trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
                  hasSeparator={false}
                  disabled={!canOpenReport}
                  onPress={openAnnotatedReport}
                />
              </Card>
            </FormSection>
          )}
        </View>
      </ScrollView>
      <ExportFooter
        request={options.request}
        contents={selectedContents}
        hasAudience={audience !== null}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.xl,
    padding: SPACING.lg,
  },
  regularContent: { flexDirection: 'row', columnGap: SPACING.xl + SPACING.sm, padding: SPACING.xl },
  column: { gap: SPACING.xl },
  regularColumn: { flex: 1 },
});
