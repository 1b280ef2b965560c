import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Sheet } from '@/components/overlays/Sheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { QueryView } from '@/components/ui/QueryView';
import { Touchable } from '@/components/ui/Touchable';
import { RunTimeList, useRunTimes } from '@/components/video/RunTimes';
import { useCodeTestimony } from '@/components/video/useCodeTestimony';
import type { IssueCode } from '@/data/core/entities';
import { createStyles } from '@/design/theme';
import { SPACING, TOUCH_TARGET } from '@/design/tokens';
import { listTrialSets } from '@/features/trial-designations/trialSets';
import { formatRunTime } from '@/features/video/runTimes';
import { useOverlay } from '@/hooks/useOverlay';
import { useQuery, useQueryValue } from '@/hooks/useQuery';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';

function RunTimeSheet({
  issueCode,
  onClose,
}: {
  issueCode: IssueCode;
  onClose: () => void;
}): ReactNode {
  const styles = useStyles();
  const sets = useQueryValue(useQuery(listTrialSets, issueCode.caseId)) ?? [];
  const { query, counterChips } = useCodeTestimony(issueCode, sets);
  const runTimesQuery = useRunTimes(query.value);
  return (
    <Sheet
      title={t('video.runTime.title')}
      subtitle={issueCode.name}
      width={440}
      onDismiss={onClose}
    >
      {counterChips}
      <View style={styles.sheetContent}>
        <QueryView
          query={query.error === undefined ? runTimesQuery : { ...query, value: undefined }}
        >
          {(table) => <RunTimeList table={table} />}
        </QueryView>
        <AppText variant="secondary" color="textSecondary">
          {t('video.runTime.explanation')}
        </AppText>
      </View>
    </Sheet>
  );
}

/** The set's run time, which opens the totals by witness and party, and a button that plays the set. */
export function RunTimeBar({ issueCode }: { issueCode: IssueCode }): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const openOverlay = useOverlay();
  const testimony = useQueryValue(useCodeTestimony(issueCode, []).query);
  const total = useQueryValue(useRunTimes(testimony))?.totalRow.total;
  return (
    <View style={styles.bar}>
      <Touchable
        accessibilityHint={t('video.runTime.details')}
        onPress={() =>
          openOverlay((close) => <RunTimeSheet issueCode={issueCode} onClose={close} />)
        }
        style={styles.summary}
      >
        <Icon name="time-outline" size={18} color="textSecondary" />
        <AppText isSemibold style={styles.summaryText}>
          {total
            ? t('video.runTime.summary', { time: formatRunTime(total) })
            : t('video.runTime.title')}
        </AppText>
        <Icon name="chevron-forward" size={16} color="textSecondary" />
      </Touchable>
      <Button
        variant="plain"
        icon="play"
        label={t('video.playClips')}
        onPress={() =>
          navigation.navigate('Clips', { caseId: issueCode.caseId, issueCodeId: issueCode.id })
        }
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  summaryText: { flexShrink: 1 },
  sheetContent: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
}));
