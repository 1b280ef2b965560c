import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RangeExcerpt } from '@/components/trial/RangeExcerpt';
import { AppText } from '@/components/ui/AppText';
import { DetailLine } from '@/components/ui/DetailLine';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useTextSizeClass } from '@/components/ui/useTextSizeClass';
import type { Transcript } from '@/data/core/entities';
import { formatCitation, type LineRange } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { SPACING, TOUCH_TARGET, type ColorName } from '@/design/tokens';
import { formatTranscriptLabel } from '@/features/transcripts/transcriptLabels';
import {
  isUnresolved,
  type PreviewRow,
} from '@/features/trial-designations/list-import/buildImportPreview';
import type { ListEntry } from '@/features/trial-designations/list-parser/designationList';
import { formatObjections } from '@/features/trial-designations/trialRecord';
import { t } from '@/i18n';

export function formatRowNumbers({ rowNumber, lastRowNumber }: ListEntry): string {
  return rowNumber === lastRowNumber
    ? t('trial.import.row', { rowNumber })
    : t('trial.import.rows', { rowNumber, lastRowNumber });
}

export function formatRanges(ranges: readonly LineRange[]): string {
  return uniq(ranges.map(formatCitation)).join('; ');
}

interface EntryDetailsProps {
  row: PreviewRow;
  transcripts: readonly Transcript[];
}

/** What the list says beside a range, and what the import adds to the designation. */
export function EntryDetails({ row, transcripts }: EntryDetailsProps): ReactNode {
  const { entry, objections, answered, unlinkedRanges } = row;
  const transcript = row.isMoved
    ? transcripts.find(({ id }) => id === row.transcriptId)
    : undefined;
  const remark = [entry.party, entry.problem === null && entry.remark, ...entry.remarks]
    .filter(Boolean)
    .join(' · ');
  return (
    <>
      {transcript && (
        <DetailLine
          icon="arrow-forward"
          color="textSecondary"
          text={t('trial.import.movedTo', { transcript: formatTranscriptLabel(transcript) })}
        />
      )}
      {remark !== '' && <DetailLine icon="list-outline" color="textSecondary" text={remark} />}
      {objections.length > 0 && (
        <DetailLine
          icon="hand-left-outline"
          color="textSecondary"
          text={t('trial.record.objectionText', { text: formatObjections(objections) })}
        />
      )}
      {answered.length > 0 && (
        <DetailLine
          icon="link-outline"
          color="textSecondary"
          text={t('trial.record.counterTo', {
            citation: formatRanges(answered.map(({ range }) => range)),
          })}
        />
      )}
      {unlinkedRanges.length > 0 && (
        <DetailLine
          icon="unlink-outline"
          color="warning"
          text={t('trial.import.unlinked', { citation: formatRanges(unlinkedRanges) })}
        />
      )}
    </>
  );
}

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
  const isSkipped = !isImported && !isUnresolved(row);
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
            <AppText variant="secondary" color={isUnresolved(row) ? 'warning' : 'textSecondary'}>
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
