import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatCitation, type LineRange } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import type { Alignment } from '@/features/transcript-replace/Alignment';
import { compareExcerpts } from '@/features/transcript-replace/compareExcerpts';
import type { RecordMatch } from '@/features/transcript-replace/planReplacement';
import { needsReview, type Resolution } from '@/features/transcript-replace/resolutions';
import { useAction } from '@/hooks/useAction';
import { useOverlay } from '@/hooks/useOverlay';
import { t } from '@/i18n';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ColorDot } from '@/components/ui/ColorDot';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useChangeAnnouncement } from '@/components/ui/useAnnouncement';
import { useTextSizeClass } from '@/components/ui/useTextSizeClass';
import { Excerpt } from './Excerpt';
import { LineChooserSheet } from './LineChooserSheet';

interface MatchRowProps {
  item: RecordMatch;
  alignment: Alignment;
  /** Given where the rows of one list can be in different transcripts. */
  transcriptLabel?: string;
  oldVersionLabel?: string;
  newVersionLabel: string;
  /** The range is not stored yet, so it is left out instead of deleted. */
  isIncoming?: boolean;
  /** The user's decision, or null if there is none. */
  resolution: Resolution | null;
  onResolve: (resolution: Resolution | null) => void;
}

function getNewVersionLabel(label: string, range: LineRange | null, isSuggestion: boolean): string {
  if (!range) return label;
  const citation = formatCitation(range);
  return isSuggestion
    ? t('replace.item.suggested', { citation })
    : t('replace.item.labeledCitation', { label, citation });
}

/** A range's old text beside the text to which it is mapped. */
export function MatchRow({
  item,
  alignment,
  transcriptLabel,
  oldVersionLabel = t('replace.currentVersion'),
  newVersionLabel,
  isIncoming = false,
  resolution,
  onResolve,
}: MatchRowProps): ReactNode {
  const styles = useStyles();
  const { isCompact } = useTextSizeClass();
  const openOverlay = useOverlay();
  const { record, match } = item;
  const newRange = resolution !== null && resolution !== 'delete' ? resolution : match.range;
  const { oldParts, newParts, omittedEditCount } = useMemo(
    () => compareExcerpts(alignment, record.range, newRange),
    [alignment, record, newRange],
  );
  const oldCitation = formatCitation(record.range);
  const name = `${record.name} ${oldCitation}`;
  const isUndecided = resolution === null && needsReview(item);
  const citation = newRange ? formatCitation(newRange) : '';
  const outcomeText =
    resolution === 'delete'
      ? t(isIncoming ? 'merging.moved.leftOut' : 'replace.item.willBeDeleted')
      : t(citation === oldCitation ? 'replace.item.staysAt' : 'replace.item.movesTo', { citation });
  useChangeAnnouncement(isUndecided ? null : outcomeText, record.id);
  const chooseLines = useAction(async () => {
    const range = await openOverlay<LineRange>((close) => (
      <LineChooserSheet item={item} alignment={alignment} onClose={close} />
    ));
    if (range) onResolve(range);
  });

  const chooseButton = (
    <Button
      variant={match.range ? 'plain' : 'secondary'}
      label={t('replace.item.choose')}
      aria-label={t('replace.item.chooseFor', { name })}
      onPress={() => chooseLines()}
    />
  );
  const excerptStyle = !isCompact && styles.fill;

  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        {record.color !== null && <ColorDot color={record.color} />}
        <View style={styles.fill}>
          <AppText isSemibold numberOfLines={2}>
            {record.name}
          </AppText>
          {transcriptLabel !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {transcriptLabel}
            </AppText>
          )}
        </View>
        {isUndecided && (
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t(isIncoming ? 'merging.moved.leaveOutFor' : 'replace.item.deleteFor', { name })}
            onPress={() => onResolve('delete')}
            style={styles.delete}
          />
        )}
      </View>
      {record.note !== null && (
        <AppText variant="secondary" color="textSecondary" numberOfLines={3}>
          {record.note}
        </AppText>
      )}
      <View style={[styles.excerpts, !isCompact && styles.sideBySide]}>
        <Excerpt
          label={t('replace.item.labeledCitation', {
            label: oldVersionLabel,
            citation: oldCitation,
          })}
          parts={oldParts}
          change="removed"
          style={excerptStyle}
        />
        <Excerpt
          label={getNewVersionLabel(newVersionLabel, newRange, isUndecided)}
          parts={newRange && newParts}
          change="added"
          style={excerptStyle}
        />
      </View>
      {omittedEditCount > 0 && (
        <AppText variant="secondary" color="textSecondary">
          {t('replace.item.moreDifferences', { count: omittedEditCount })}
        </AppText>
      )}
      {isUndecided ? (
        <View style={styles.actions}>
          {match.range && (
            <Button
              variant="secondary"
              label={t('replace.item.use', { citation })}
              onPress={() => onResolve(match.range)}
            />
          )}
          {chooseButton}
        </View>
      ) : (
        <View style={styles.outcome}>
          <Icon
            name={resolution === 'delete' ? 'trash-outline' : 'checkmark-circle'}
            size={20}
            color={resolution === 'delete' ? 'danger' : 'success'}
          />
          <AppText variant="secondary" isSemibold style={styles.fill}>
            {outcomeText}
          </AppText>
          {resolution === null ? (
            chooseButton
          ) : (
            <Button
              variant="plain"
              label={t('common.undo')}
              aria-label={t('replace.item.undoFor', { name })}
              onPress={() => onResolve(null)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  excerpts: { gap: SPACING.sm },
  sideBySide: { flexDirection: 'row' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  // Negative margins keep the button's touch target without making the heading taller.
  delete: { marginVertical: -SPACING.md, marginRight: -SPACING.sm },
  outcome: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
}));
