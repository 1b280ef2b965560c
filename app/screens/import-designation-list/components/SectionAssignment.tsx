import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { DetailLine } from '@/components/ui/DetailLine';
import { useTextSizeClass } from '@/components/ui/useTextSizeClass';
import type { Transcript } from '@/data/core/entities';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import type { PreviewSection } from '@/features/trial-designations/list-import/buildImportPreview';
import { t } from '@/i18n';
import type { ImportPreviewState } from '@/screens/import-designation-list/hooks/useImportPreview';
import { TranscriptField } from './TranscriptField';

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
        <TranscriptField
          label={t('trial.import.transcriptFor', { title })}
          transcripts={transcripts}
          transcriptId={transcriptId}
          onChange={(newId) => onAssign(section.id, newId)}
          onLeaveOut={() => onAssign(section.id, null)}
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
