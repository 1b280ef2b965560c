import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import type { AdmittedTestimony } from '@/features/trial-designations/admittedTestimony';
import { computeRunTimes } from '@/features/video/clips';
import { loadRecordings } from '@/features/video/recordings';
import { formatRunTime, type RunTimeTable } from '@/features/video/runTimes';
import { useQuery, type Query } from '@/hooks/useQuery';

/** The recordings load separately from `testimony`, so that a changed designation reads no text again. */
export function useRunTimes(
  testimony: readonly AdmittedTestimony[] | undefined,
): Query<RunTimeTable> {
  const query = useQuery(
    loadRecordings,
    (testimony ?? []).map(({ transcriptId }) => transcriptId),
  );
  const value = useMemo(
    () => testimony && query.value && computeRunTimes(testimony, query.value),
    [query.value, testimony],
  );
  return { ...query, value };
}

/** The run time of each witness and then of all witnesses, each divided by party. */
export function RunTimeList({ table }: { table: RunTimeTable }): ReactNode {
  const styles = useStyles();
  const { partyNames, witnessRows, totalRow } = table;
  return (
    <View>
      {[...witnessRows, totalRow].map(({ witnessName, total, partyTimes }, rowIndex) => (
        <View key={rowIndex} accessible style={styles.group}>
          <View style={styles.line}>
            <AppText isSemibold style={styles.name}>
              {witnessName}
            </AppText>
            <AppText isSemibold style={styles.time}>
              {formatRunTime(total)}
            </AppText>
          </View>
          {partyTimes.map(
            (runTime, partyIndex) =>
              runTime.durationMs > 0 && (
                <View key={partyIndex} style={styles.line}>
                  <AppText variant="secondary" color="textSecondary" style={styles.name}>
                    {partyNames[partyIndex]}
                  </AppText>
                  <AppText variant="secondary" color="textSecondary" style={styles.time}>
                    {formatRunTime(runTime)}
                  </AppText>
                </View>
              ),
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { paddingVertical: SPACING.sm, borderBottomWidth: 1, borderBottomColor: colors.border },
  line: { flexDirection: 'row', gap: SPACING.md },
  name: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
}));
