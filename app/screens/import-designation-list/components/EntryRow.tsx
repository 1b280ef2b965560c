import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RangeExcerpt } from '@/components/trial/RangeExcerpt';
import { useTextSizeClass } from '@/components/ui/useTextSizeClass';
import { formatCitation } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { SPACING, TOUCH_TARGET, type ColorName } from '@/design/tokens';
import type { PreviewRow } from '@/features/trial-designations/list-import/buildImportPreview';
import { t } from '@/i18n';

const STATUS_ICONS: Record<PreviewRow['status'], { name: IconName; color: ColorName }> = {
  new: { name: 'checkmark-circle', color: 'success' },
  repeated: { name: 'copy-outline', color: 'textSecondary' },
  existing: { name: 'copy-outline', color: 'textSecondary' },
  problem: { name: 'warning', color: 'warning' },
  leftOut: { name: 'remove-circle-outline', color: 'textSecondary' },
};

function getNote(row: PreviewRow): string | null {
  if (row.status === 'problem') return row.message;
  if (row.status !== 'new') return t(`trial.import.statuses.${row.status}`);
  const remark = row.entry.problem === null ? row.entry.remark : null;
  return remark ? t('trial.import.remark', { remark }) : null;
}

interface EntryRowProps {
  row: PreviewRow;
  onPress: (row: PreviewRow) => void;
}

export function EntryRow({ row, onPress }: EntryRowProps): ReactNode {
  const styles = useStyles();
  const { isCompact } = useTextSizeClass();
  const note = getNote(row);
  const isSkipped = row.status !== 'new' && row.status !== 'problem';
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
          {row.status === 'new' && (
            <RangeExcerpt transcriptId={row.transcriptId} range={row.range} />
          )}
          {note !== null && (
            <AppText
              variant="secondary"
              color={row.status === 'problem' ? 'warning' : 'textSecondary'}
              numberOfLines={3}
            >
              {note}
            </AppText>
          )}
        </View>
      </View>
      <AppText variant="caption" color="textSecondary" style={styles.rowNumber}>
        {t('trial.import.row', { rowNumber: row.entry.rowNumber })}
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
