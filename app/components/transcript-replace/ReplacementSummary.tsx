import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { compareLineRanges, formatLinePosition } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { RADIUS, SPACING } from '@/design/tokens';
import type { CaptionConflict } from '@/features/transcript-replace/findCaptionConflicts';
import type { ReplacementPlan } from '@/features/transcript-replace/planReplacement';
import { countMatches } from '@/features/transcript-replace/resolutions';
import { formatCalendarDate } from '@/features/transcripts/transcriptLabels';
import { t } from '@/i18n';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { useTextSizeClass } from '@/components/ui/useTextSizeClass';

/** About three lines of text on a phone. Further positions are only counted. */
const MAX_LISTED_POSITION_COUNT = 20;

interface ReplacementSummaryProps {
  plan: ReplacementPlan;
  isRelated: boolean;
}

function describeConflict(conflict: CaptionConflict): string {
  const formatValue = (value: string | number): string =>
    conflict.field === 'date' ? formatCalendarDate(String(value)) : String(value);
  return t(`replace.summary.conflicts.${conflict.field}`, {
    currentValue: formatValue(conflict.currentValue),
    newValue: formatValue(conflict.newValue),
  });
}

/** The two files, how many ranges move, and the warnings about the new file. */
export function ReplacementSummary({ plan, isRelated }: ReplacementSummaryProps): ReactNode {
  const styles = useStyles();
  const { isCompact } = useTextSizeClass();
  const { transcript, source, matches, conflicts } = plan;
  const { movedCount, unmovedCount, changedCount, reviewCount } = countMatches(matches);
  const movesTrialSet = matches.some(
    ({ record, match }) =>
      record.isTrialDesignation &&
      match.range &&
      compareLineRanges(record.range, match.range) !== 0,
  );

  return (
    <View style={styles.summary}>
      <View style={[styles.versions, !isCompact && styles.sideBySide]}>
        <Version
          label={t('replace.currentVersion')}
          fileName={transcript.sourceFileName}
          pageCount={transcript.pageCount}
        />
        {!isCompact && <Icon name="arrow-forward" size={20} color="textSecondary" />}
        <Version
          label={t(`replace.${source.kind}.versionLabel`)}
          fileName={source.fileName}
          pageCount={plan.newText.pages.length}
        />
      </View>
      {conflicts.map((conflict) => (
        <Notice key={conflict.field} tone="warning" message={describeConflict(conflict)} />
      ))}
      {!isRelated && <Notice tone="warning" message={t('replace.summary.unrelated')} />}
      {matches.length === 0 ? (
        <Notice message={t('replace.summary.noAnnotations')} />
      ) : (
        <View style={styles.counts}>
          <Count label={t('replace.summary.moved')} count={movedCount} />
          <Count label={t('replace.summary.unmoved')} count={unmovedCount} />
          <Count label={t('replace.summary.changed')} count={changedCount} isWarning />
          <Count label={t('replace.summary.toReview')} count={reviewCount} isWarning />
        </View>
      )}
      {matches.length > 0 && changedCount + reviewCount + conflicts.length === 0 && (
        <Notice tone="success" message={t('replace.summary.allMatched')} />
      )}
      <LineTimeNotice plan={plan} />
      {movesTrialSet && isRelated && <Notice message={t('replace.summary.servedSets')} />}
    </View>
  );
}

/** Says what becomes of the video's line times, and lists the lines that lose theirs. */
function LineTimeNotice({ plan }: { plan: ReplacementPlan }): ReactNode {
  const { lineTimes, estimatedCount, lostPositions } = plan.lineTimes;
  const keptCount = lineTimes.length - estimatedCount;
  const listedText = lostPositions
    .slice(0, MAX_LISTED_POSITION_COUNT)
    .map(formatLinePosition)
    .join(', ');
  const total = lostPositions.length - MAX_LISTED_POSITION_COUNT;
  const citations = total > 0 ? t('trial.export.andMore', { text: listedText, total }) : listedText;
  const message = compact([
    keptCount > 0 && t('video.replace.kept', { count: keptCount }),
    estimatedCount > 0 && t('video.replace.estimated', { count: estimatedCount }),
    lostPositions.length > 0 && t('video.replace.lost', { count: lostPositions.length, citations }),
  ]).join(' ');
  const tone = estimatedCount + lostPositions.length > 0 ? 'warning' : 'info';
  return message !== '' && <Notice tone={tone} icon="videocam-outline" message={message} />;
}

interface VersionProps {
  label: string;
  fileName: string;
  pageCount: number;
}

function Version({ label, fileName, pageCount }: VersionProps): ReactNode {
  const styles = useStyles();
  const { isCompact } = useTextSizeClass();
  return (
    <View style={!isCompact && styles.column} accessible>
      <AppText variant="caption" color="textSecondary">
        {label} · {t('common.pageCount', { count: pageCount })}
      </AppText>
      <AppText isSemibold numberOfLines={3}>
        {fileName}
      </AppText>
    </View>
  );
}

interface CountProps {
  label: string;
  count: number;
  /** A `count` above 0 then has the warning color. */
  isWarning?: boolean;
}

function Count({ label, count, isWarning }: CountProps): ReactNode {
  const styles = useStyles();
  const { isCompact } = useTextSizeClass();
  const countText = count.toLocaleString('en-US');
  return (
    <View
      style={[styles.count, isCompact && styles.compactCount]}
      accessible
      aria-label={`${label}: ${countText}`}
    >
      <AppText variant="heading" color={isWarning && count > 0 ? 'warning' : 'text'}>
        {countText}
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  summary: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  versions: {
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
  },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1, alignSelf: 'flex-start' },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // This flexBasis wraps the counts two to a row.
  compactCount: { flexBasis: '40%' },
  count: {
    flexGrow: 1,
    flexBasis: 0,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
}));
