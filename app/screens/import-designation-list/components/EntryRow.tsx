import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RangeExcerpt } from '@/components/trial/RangeExcerpt';
import { useTextSizeClass } from '@/components/ui/useTextSizeClass';
import type { Transcript } from '@/data/core/entities';
import { formatCitation } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { SPACING, TOUCH_TARGET, type ColorName } from '@/design/tokens';
import {
  isUnsettled,
  type PreviewRow,
} from '@/features/trial-designations/list-import/buildImportPreview';
import { t } from '@/i18n';
import { EntryDetails, formatRowNumbers } from './EntryDetails';

const STATUS_ICONS: Record<PreviewRow['status'], { name: IconName; color: ColorName }> = {
  new: { name: 'checkmark-circle', color: 'success' },
  updated: { name: 'add-circle', color: 'success' },
  needsTranscript: { name: 'help-circle-outline', color: 'warning' },
  needsParty: { name: 'help-circle-outline', color: 'warning' },
  repeated: { name: 'copy-outline', color: 'textSecondary' },
  existing: { name: 'copy-outline', color: 'textSecondary' },
  problem: { name: 'warning', color: 'warning' },
  leftOut: { name: 'remove-circle-outline', color: 'textSecondary' },
};

function getStatusText(row: PreviewRow): string | null {
  if (row.status === 'problem') return row.message;
  // The header of the row's section already asks for the transcript.
  if (row.status === 'new' || row.status === 'needsTranscript') return null;
  return t(`trial.import.statuses.${row.status}`);
}

interface EntryRowProps {
  row: PreviewRow;
  transcripts: readonly Transcript[];
  onPress: (row: PreviewRow) => void;
}

export function EntryRow({ row, transcripts, onPress }: EntryRowProps): ReactNode {
  const styles = useStyles();
  const { isCompact } = useTextSizeClass();
  const statusText = getStatusText(row);
  const isImported = row.status === 'new' || row.status === 'updated';
  const isSkipped = !isImported && !isUnsettled(row);
  return (
    <Touchable
      accessibilityHint={t('trial.import.correctHint')}
      onPress={() => onPress(row)}
      style={styles.row}
    >
      <Icon {...STATUS_ICONS[row.status]} size={20} />
      <View style={[styles.texts, !isCompact && styles.columns]}>
        <AppText
          isSemibold
          color={isSkipped ? 'textSecondary' : 'text'}
          numberOfLines={2}
          style={!isCompact && styles.citationColumn}
        >
          {'range' in row ? formatCitation(row.range) : row.entry.text}
        </AppText>
        <View style={!isCompact && styles.texts}>
          {isImported && <RangeExcerpt transcriptId={row.transcriptId} range={row.range} />}
          {statusText !== null && (
            <AppText variant="secondary" color={isUnsettled(row) ? 'warning' : 'textSecondary'}>
              {statusText}
            </AppText>
          )}
          <EntryDetails row={row} transcripts={transcripts} />
        </View>
      </View>
      <AppText variant="caption" color="textSecondary" style={styles.rowNumber}>
        {formatRowNumbers(row.entry)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 11,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  texts: { flex: 1 },
  columns: { flexDirection: 'row', gap: SPACING.lg },
  citationColumn: { width: '28%', maxWidth: 220 },
  rowNumber: { minWidth: 48, paddingTop: 2, textAlign: 'right' },
}));
