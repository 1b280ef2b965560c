import { format } from 'date-fns/format';
import { compact, sumBy, uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { IssueShareBar } from '@/components/cases/IssueShareBar';
import { LegendBadge, useTestimonyStatus } from '@/components/testimony/TestimonyNotices';
import { AppText, preventLineBreaks } from '@/components/ui/AppText';
import { ActionsButton } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { useTextSizeClass } from '@/components/ui/useTextSizeClass';
import type { Transcript } from '@/data/core/entities';
import { createLineRange, formatCitation } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { ROW, SPACING, TOUCH_TARGET } from '@/design/tokens';
import type { IssueShare } from '@/features/cases/loadCaseOverview';
import type { TranscriptNode } from '@/features/folders/caseTree';
import { formatCalendarDate, formatTranscriptTitle } from '@/features/transcripts/transcriptLabels';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';

/** Aligns a date with the witness's name above it. */
const WITNESS_INDENT = 58;
/** Aligns a title with that of its section. */
const SECTION_INDENT = 40;

interface TranscriptRowProps {
  node: TranscriptNode;
  issueShares: readonly IssueShare[];
  hasVideo: boolean;
  indent: number;
  hasSeparator: boolean;
  onShowActions: (event: GestureResponderEvent) => void;
}

/** `title` is the date for a node with a `witnessId`, and otherwise the transcript's title. */
function describeNode({ transcript, witnessId, ranges }: TranscriptNode): {
  title: string;
  details: string[];
} {
  const { deponent, volume, duplicateNumber, pageCount } = transcript;
  const date = formatCalendarDate(transcript.date);
  const pages = t('common.pageCount', { count: pageCount });
  if (witnessId === null)
    return { title: formatTranscriptTitle(transcript), details: [date, pages] };
  return {
    title: date,
    details: compact([
      ranges && deponent,
      volume !== null && t('common.volume', { volume }),
      duplicateNumber !== null && t('common.fileNumber', { number: duplicateNumber }),
      ranges ? ranges.map(formatCitation).join(', ') : pages,
    ]),
  };
}

function Badges(props: { transcript: Transcript; hasVideo: boolean }): ReactNode {
  const { transcript, hasVideo } = props;
  const styles = useStyles();
  const status = useTestimonyStatus(transcript.id);
  const erratumCount = status?.errata.length ?? 0;
  const labels = compact([
    hasVideo && t('witnesses.badges.video'),
    erratumCount > 0 && t('witnesses.badges.errata', { count: erratumCount }),
  ]);
  if (!status?.legend && labels.length === 0) return null;
  return (
    <View style={styles.badges}>
      {labels.map((label) => (
        <View key={label} style={styles.badge}>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
      {status?.legend && (
        <LegendBadge
          legend={status.legend}
          isPartial={!status.isWhollyRestricted(transcript.pageCount)}
        />
      )}
    </View>
  );
}

export function TranscriptRow({
  node,
  issueShares,
  hasVideo,
  indent,
  hasSeparator,
  onShowActions,
}: TranscriptRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { isCompact } = useTextSizeClass();
  const { transcript, witnessId, ranges } = node;
  const { title, details } = describeNode(node);
  const name = formatTranscriptTitle(transcript);
  const designationCount = sumBy(issueShares, (share) => share.designationCount);
  const countText = t('common.designationCount', { count: designationCount });
  const range = ranges?.[0] && createLineRange(ranges[0].start);

  const designationSummary = designationCount > 0 && (
    <View style={styles.summary}>
      <IssueShareBar shares={issueShares} width={isCompact ? 72 : 110} />
      <AppText variant="secondary" color="textSecondary" style={!isCompact && styles.count}>
        {countText}
      </AppText>
    </View>
  );

  return (
    <View style={[styles.row, hasSeparator && styles.separator]}>
      <Touchable
        aria-label={uniq([name, title, ...details, countText]).join(', ')}
        onPress={() => navigation.navigate('Reader', { transcriptId: transcript.id, range })}
        onLongPress={onShowActions}
        style={[
          styles.content,
          { paddingLeft: witnessId === null ? SECTION_INDENT + indent : WITNESS_INDENT },
        ]}
      >
        <View style={styles.texts}>
          <View style={styles.line}>
            <AppText numberOfLines={3} style={[styles.text, !isCompact && styles.titleColumn]}>
              {title}
            </AppText>
            <AppText variant="secondary" color="textSecondary" style={styles.text}>
              {details.map((detail) => (ranges ? detail : preventLineBreaks(detail))).join(' · ')}
            </AppText>
            <Badges transcript={transcript} hasVideo={hasVideo} />
          </View>
          {transcript.duplicateNumber !== null && (
            <AppText variant="secondary" color="textSecondary">
              {t('caseHome.transcript.source', {
                fileName: transcript.sourceFileName,
                time: format(transcript.importedAt, 'MMM d, h:mm\u00a0a'),
              })}
            </AppText>
          )}
          {isCompact && designationSummary}
        </View>
        {!isCompact && designationSummary}
      </Touchable>
      <ActionsButton name={ranges ? `${name}, ${details.at(-1)}` : name} onPress={onShowActions} />
    </View>
  );
}

const useStyles = createStyles(({ borders, colors }) => ({
  row: { ...ROW, paddingRight: SPACING.xs },
  separator: borders.bottom,
  content: {
    ...ROW,
    flex: 1,
    minHeight: TOUCH_TARGET,
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
  line: { ...ROW, flexWrap: 'wrap', columnGap: SPACING.md },
  text: { flexShrink: 1 },
  badges: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingVertical: 2 },
  badge: { paddingHorizontal: 6, borderRadius: 6, backgroundColor: colors.fill },
  titleColumn: { minWidth: 104 },
  summary: { ...ROW, flexWrap: 'wrap', columnGap: SPACING.sm },
  count: { minWidth: 112, textAlign: 'right' },
}));
