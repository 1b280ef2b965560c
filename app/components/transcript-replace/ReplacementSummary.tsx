import type { ReactNode } from 'react';
import { View } from 'react-native';
import { compareLineRanges } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { RADIUS, SPACING, type ColorName } from '@/design/tokens';
import { isDesignation } from '@/features/annotations/annotations';
import type { ReplacementPlan } from '@/features/transcript-replace/planReplacement';
import { countMatches } from '@/features/transcript-replace/resolutions';
import { splitWords } from '@/features/transcript-replace/WordSequence';
import { t } from '@/i18n';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { useTextSizeClass } from '@/components/ui/useTextSizeClass';

interface ReplacementSummaryProps {
  plan: ReplacementPlan;
  isRelated: boolean;
}

/** The two files, how many ranges move, and any reason to doubt the new file. */
export function ReplacementSummary({ plan, isRelated }: ReplacementSummaryProps): ReactNode {
  const styles = useStyles();
  const { isCompact } = useTextSizeClass();
  const { transcript, matches, captionDeponent } = plan;
  const { movedCount, unmovedCount, reviewCount } = countMatches(matches);
  // The user may have typed "J. Doe" for Jordan Doe, so one shared name is enough.
  const namesOtherWitness =
    captionDeponent !== null &&
    !splitWords(captionDeponent).some(
      (word) => word.length > 1 && splitWords(transcript.deponent).includes(word),
    );
  const movesTrialSet = matches.some(
    ({ annotation, match }) =>
      isDesignation(annotation) &&
      annotation.issueCode.trialSet &&
      match.range &&
      compareLineRanges(annotation.range, match.range) !== 0,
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
          label={t('replace.newVersion')}
          fileName={plan.sourceFileName}
          pageCount={plan.pages.length}
        />
      </View>
      {namesOtherWitness && (
        <Notice
          tone="warning"
          message={t('replace.summary.otherDeponent', { deponent: captionDeponent })}
        />
      )}
      {!isRelated && <Notice tone="warning" message={t('replace.summary.unrelated')} />}
      {matches.length === 0 ? (
        <Notice message={t('replace.summary.noAnnotations')} />
      ) : (
        <View style={styles.counts}>
          <Count label={t('replace.summary.moved')} count={movedCount} color="text" />
          <Count label={t('replace.summary.unmoved')} count={unmovedCount} color="text" />
          <Count
            label={t('replace.summary.toReview')}
            count={reviewCount}
            color={reviewCount > 0 ? 'warning' : 'text'}
          />
        </View>
      )}
      {matches.length > 0 && reviewCount === 0 && (
        <Notice tone="success" message={t('replace.summary.allMatched')} />
      )}
      {movesTrialSet && isRelated && <Notice message={t('replace.summary.servedSets')} />}
    </View>
  );
}

function Version({
  label,
  fileName,
  pageCount,
}: {
  label: string;
  fileName: string;
  pageCount: number;
}): ReactNode {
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

function Count({
  label,
  count,
  color,
}: {
  label: string;
  count: number;
  color: ColorName;
}): ReactNode {
  const styles = useStyles();
  const countText = count.toLocaleString('en-US');
  return (
    <View style={styles.count} accessible aria-label={`${label}: ${countText}`}>
      <AppText variant="heading" color={color}>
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
  counts: { flexDirection: 'row', gap: SPACING.sm },
  count: {
    flex: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
}));
