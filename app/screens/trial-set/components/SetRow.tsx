import type { ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { DetailLine } from '@/components/ui/DetailLine';
import { IconButton } from '@/components/ui/IconButton';
import { getAnchor } from '@/components/overlays/Sheet';
import { useDialogs } from '@/components/overlays/useDialogs';
import { Touchable } from '@/components/ui/Touchable';
import { CompletenessNotice } from '@/components/trial/CompletenessNotice';
import { RangeExcerpt } from '@/components/trial/RangeExcerpt';
import { TrialRecordSummary } from '@/components/trial/TrialRecordSummary';
import { useDeleteDesignation } from '@/components/trial/useDeleteDesignation';
import { useEditTrialRecord } from '@/components/trial/useEditTrialRecord';
import { useTextSizeClass } from '@/components/ui/useTextSizeClass';
import { formatCitation } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import type { CompletenessFinding } from '@/features/trial-designations/checkCompleteness';
import type { SetItem } from '@/features/trial-designations/loadTrialSet';
import { hasStoredMedia, type Recording } from '@/features/video/recordings';
import { formatRunTimeInWords, getRunTime } from '@/features/video/runTimes';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';

const CITATION_COLUMN_WIDTH = 124;

interface SetRowProps {
  item: SetItem;
  /** Undefined while it loads. */
  recording: Recording | undefined;
  finding: CompletenessFinding | undefined;
  onReview: (designationId: string) => void;
  onFix: (findings: CompletenessFinding[]) => void;
}

/** Stacked at compact width; otherwise in columns, like the chart. */
export function SetRow({ item, recording, finding, onReview, onFix }: SetRowProps): ReactNode {
  const styles = useStyles();
  const { isCompact } = useTextSizeClass();
  const navigation = useAppNavigation();
  const { showActions } = useDialogs();
  const editTrialRecord = useEditTrialRecord();
  const deleteDesignation = useDeleteDesignation();
  const { designation, counters, answered } = item;
  const { id: designationId, transcriptId, range } = designation;
  const citation = formatCitation(range);

  const showRowActions = (event: GestureResponderEvent): Promise<void> =>
    showActions({
      title: citation,
      anchor: getAnchor(event),
      actions: [
        {
          label: t('trial.set.editRecord'),
          icon: 'hand-left-outline',
          run: () => editTrialRecord(designation),
        },
        {
          label: t('trial.set.openInTranscript'),
          icon: 'book-outline',
          run: () => navigation.navigate('Reader', { transcriptId, range }),
        },
        hasStoredMedia(recording?.files ?? []) && {
          label: t('video.playClips'),
          icon: 'play-outline',
          run: () =>
            navigation.navigate('Clips', {
              caseId: item.transcript.caseId,
              issueCodeId: designation.issueCodeId,
              designationId,
            }),
        },
        {
          label: t('trial.set.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          run: () => deleteDesignation(designation),
        },
      ],
    });

  return (
    <View style={styles.row}>
      <View style={styles.main}>
        <Touchable
          onPress={() => onReview(designationId)}
          onLongPress={showRowActions}
          style={[styles.content, !isCompact && styles.columns]}
        >
          <View style={isCompact ? styles.citationLine : styles.citationColumn}>
            <AppText isSemibold>{citation}</AppText>
            <AppText variant="secondary" color="textSecondary">
              {recording ? formatRunTimeInWords(getRunTime(recording.timeline, range)) : ' '}
            </AppText>
          </View>
          <View style={!isCompact && styles.excerptColumn}>
            <RangeExcerpt transcriptId={transcriptId} range={range} />
          </View>
          <View style={[styles.details, !isCompact && styles.detailsColumn]}>
            {answered.map((link) => (
              <DetailLine
                key={link.id}
                dotColor={link.set.color}
                text={t('trial.record.counterTo', { citation: formatCitation(link.range) })}
              />
            ))}
            <TrialRecordSummary designation={designation} />
            {counters.map((counter) => (
              <DetailLine
                key={counter.id}
                dotColor={counter.set.color}
                text={t('trial.record.counteredBy', { citation: formatCitation(counter.range) })}
              />
            ))}
          </View>
        </Touchable>
        <IconButton
          icon="ellipsis-horizontal"
          size={20}
          color="textSecondary"
          label={t('common.actionsFor', { name: citation })}
          onPress={showRowActions}
        />
      </View>
      {finding && (
        <CompletenessNotice
          finding={finding}
          onFix={() => onFix([finding])}
          style={[styles.notice, !isCompact && styles.indentedNotice]}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { borderBottomWidth: 1, borderBottomColor: colors.border },
  main: { flexDirection: 'row', paddingRight: SPACING.xs },
  content: { flex: 1, gap: 2, paddingVertical: SPACING.md, paddingLeft: SPACING.lg },
  columns: { flexDirection: 'row', gap: SPACING.lg },
  citationLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  citationColumn: { minWidth: CITATION_COLUMN_WIDTH },
  excerptColumn: { flex: 3 },
  details: { gap: 2 },
  detailsColumn: { flex: 2 },
  notice: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
  indentedNotice: { marginLeft: CITATION_COLUMN_WIDTH + 2 * SPACING.lg, maxWidth: 560 },
}));
