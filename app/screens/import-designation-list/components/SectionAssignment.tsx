import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { DetailLine } from '@/components/ui/DetailLine';
import { OptionPicker } from '@/components/ui/OptionPicker';
import { useTextSizeClass } from '@/components/ui/useTextSizeClass';
import type { Transcript } from '@/data/core/entities';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import { formatTranscriptLabel } from '@/features/transcripts/transcriptLabels';
import { groupByWitness } from '@/features/transcripts/witnesses';
import type { PreviewSection } from '@/features/trial-designations/list-import/buildImportPreview';
import { t } from '@/i18n';
import type { ImportPreviewState } from '@/screens/import-designation-list/hooks/useImportPreview';

const UNASSIGNED = 'unassigned';
const LEFT_OUT = 'leftOut';

interface SectionAssignmentProps {
  previewSection: PreviewSection;
  transcripts: readonly Transcript[];
  onAssign: ImportPreviewState['assignSection'];
}

export function SectionAssignment({
  previewSection,
  transcripts,
  onAssign,
}: SectionAssignmentProps): ReactNode {
  const styles = useStyles();
  const { isCompact } = useTextSizeClass();
  const { section, transcriptId, entries } = previewSection;
  const title = section.title ?? t('trial.import.untitledSection');
  const options = [
    ...(transcriptId === undefined
      ? [{ value: UNASSIGNED, label: t('trial.import.chooseTranscript') }]
      : []),
    ...groupByWitness(transcripts)
      .flatMap((witness) => witness.transcripts)
      .map((transcript) => ({ value: transcript.id, label: formatTranscriptLabel(transcript) })),
    { value: LEFT_OUT, label: t('trial.import.leaveSectionOut') },
  ];
  return (
    <View style={[styles.section, !isCompact && styles.columns]}>
      <View style={!isCompact && styles.fill}>
        <AppText isSemibold role="heading" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {t('trial.import.sectionDetail', {
            count: entries.length,
            rowNumber: entries[0]?.rowNumber,
          })}
        </AppText>
        {transcriptId === undefined && (
          <DetailLine icon="warning-outline" color="warning" text={t('trial.import.unassigned')} />
        )}
      </View>
      <View style={!isCompact && styles.picker}>
        <OptionPicker
          label={t('trial.import.transcriptFor', { title })}
          options={options}
          value={transcriptId === null ? LEFT_OUT : (transcriptId ?? UNASSIGNED)}
          onChange={(value) => {
            if (value !== UNASSIGNED) onAssign(section.id, value === LEFT_OUT ? null : value);
          }}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  section: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  columns: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  fill: { flex: 1 },
  picker: { width: 340 },
}));
