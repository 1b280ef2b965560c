import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { PackageContents } from '@/components/case-package/PackageContents';
import { FormSection } from '@/components/ui/FormSection';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useTextSizeClass } from '@/components/ui/useTextSizeClass';
import { SPACING } from '@/design/tokens';
import type { CaseContents } from '@/features/case-package/caseContents';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useExportOptions } from '@/screens/export-case/hooks/useExportOptions';
import { DisclosureChoice } from './DisclosureChoice';
import { ExhibitChoice } from './ExhibitChoice';
import { ExportFooter } from './ExportFooter';
import { ScopeChoice } from './ScopeChoice';

const MAX_CONTENT_WIDTH = 980;
const WORK_PRODUCT_STATES = { everything: 'included', withoutNotes: 'excluded' } as const;

interface ExportFormProps {
  caseId: string;
  contents: CaseContents;
  initialTranscriptId: string | null;
}

export function ExportForm({ caseId, contents, initialTranscriptId }: ExportFormProps): ReactNode {
  const { isCompact } = useTextSizeClass();
  const navigation = useAppNavigation();
  const options = useExportOptions(contents, initialTranscriptId);
  const { transcriptId, disclosure } = options;
  const { transcripts } = contents;
  const columnStyle = [styles.column, !isCompact && styles.regularColumn];

  function openAnnotatedReport(): void {
    navigation.navigate('Reports', {
      caseId,
      transcriptId: transcriptId ?? undefined,
      type: 'annotated',
    });
  }

  return (
    <>
      <ScrollView contentContainerStyle={[styles.content, !isCompact && styles.regularContent]}>
        <View style={columnStyle}>
          <ScopeChoice
            transcripts={transcripts}
            transcriptId={transcriptId}
            onChange={options.setTranscriptId}
          />
          <DisclosureChoice value={disclosure} onChange={options.setDisclosure} />
          <ExhibitChoice
            exhibits={options.availableExhibits}
            transcripts={transcripts}
            excludedIds={options.excludedExhibitIds}
            onChange={options.setExcludedExhibitIds}
          />
        </View>
        <View style={columnStyle}>
          <PackageContents
            summary={options.selectedSummary}
            workProduct={options.completeSummary}
            workProductState={disclosure ? WORK_PRODUCT_STATES[disclosure] : 'undecided'}
          />
          {transcripts.length > 0 && (
            <FormSection
              title={t('casePackage.export.annotated.title')}
              hint={t('casePackage.export.annotated.hint')}
            >
              <Card>
                <ListRow
                  title={t('casePackage.export.annotated.action')}
                  subtitle={t('casePackage.export.annotated.description')}
                  leading={<IconTile icon="document-outline" />}
                  trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
                  hasSeparator={false}
                  onPress={openAnnotatedReport}
                />
              </Card>
            </FormSection>
          )}
        </View>
      </ScrollView>
      <ExportFooter contents={options.selectedContents} disclosure={disclosure} />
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
