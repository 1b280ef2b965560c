import { format } from 'date-fns/format';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LegendBadge, useTestimonyStatus } from '@/components/testimony/TestimonyNotices';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { preventLineBreaks } from '@/components/ui/preventLineBreaks';
import { useTextSizeClass } from '@/components/ui/useTextSizeClass';
import type { Transcript } from '@/data/core/entities';
import { SPACING } from '@/design/tokens';
import type { IssueShare } from '@/features/cases/loadCaseOverview';
import { formatCalendarDate, formatTranscriptTitle } from '@/features/transcripts/transcriptLabels';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';

const MAX_SEGMENT_COUNT = 12;

interface TranscriptRowProps extends Pick<ListRowProps, 'onShowActions'> {
  transcript: Transcript;
  issueShares: readonly IssueShare[];
  indent: number;
}

export function TranscriptRow({
  transcript,
  issueShares,
  indent,
  onShowActions,
}: TranscriptRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { isCompact } = useTextSizeClass();
  const status = useTestimonyStatus(transcript.id);
  const details = [
    transcript.deponent,
    formatCalendarDate(transcript.date),
    preventLineBreaks(t('common.pageCount', { count: transcript.pageCount })),
  ];
  const designationCount = sumBy(issueShares, (share) => share.designationCount);

  const designationSummary = (
    <View style={styles.summary}>
      {designationCount > 0 && (
        <View style={[styles.bar, isCompact && styles.compactBar]}>
          {issueShares.slice(0, MAX_SEGMENT_COUNT).map((share) => (
            <View
              key={share.issueCode.id}
              style={{ flex: share.designationCount, backgroundColor: share.issueCode.color }}
            />
          ))}
        </View>
      )}
      <AppText variant="secondary" color="textSecondary" style={!isCompact && styles.count}>
        {t('common.designationCount', { count: designationCount })}
      </AppText>
    </View>
  );

  return (
    <ListRow
      title={formatTranscriptTitle(transcript)}
      subtitle={details.join(' · ')}
      indent={indent}
      leading={<Icon name="document-text-outline" size={20} color="primary" />}
      trailing={!isCompact && designationSummary}
      onPress={() => navigation.navigate('Reader', { transcriptId: transcript.id })}
      onShowActions={onShowActions}
    >
      {status?.legend && (
        <LegendBadge
          legend={status.legend}
          isPartial={!status.isWhollyRestricted(transcript.pageCount)}
        />
      )}
      {transcript.duplicateNumber !== null && (
        <AppText variant="secondary" color="textSecondary">
          {t('caseHome.transcript.source', {
            fileName: transcript.sourceFileName,
            time: format(transcript.importedAt, 'MMM d, h:mm\u00a0a'),
          })}
        </AppText>
      )}
      {isCompact && designationSummary}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  bar: { width: 110, height: 6, flexDirection: 'row', gap: 1, overflow: 'hidden', borderRadius: 3 },
  compactBar: { width: 72 },
  count: { minWidth: 112, textAlign: 'right' },
});
