import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Ruling, TrialRecord } from '@/data/core/entities';
import type { ColorName } from '@/design/tokens';
import { describeTrialRecord, hasTrialRecord } from '@/features/trial-designations/trialRecord';
import { DetailLine } from '@/components/ui/DetailLine';
import type { IconName } from '@/components/ui/Icon';

const RULING_ICONS: Record<Ruling, { icon: IconName; color: ColorName }> = {
  sustained: { icon: 'close-circle', color: 'danger' },
  overruled: { icon: 'checkmark-circle', color: 'success' },
  reserved: { icon: 'time', color: 'textSecondary' },
};

/** A designation's objections, response and ruling. It renders nothing if there are none. */
export function TrialRecordSummary({ designation }: { designation: TrialRecord }): ReactNode {
  if (!hasTrialRecord(designation)) return null;
  const { objection, response, ruling } = describeTrialRecord(designation);
  return (
    <View style={styles.summary}>
      {objection !== null && <DetailLine icon="hand-left" color="warning" text={objection} />}
      {response !== null && (
        <DetailLine icon="return-down-forward" color="textSecondary" text={response} />
      )}
      {designation.ruling !== null && ruling !== null && (
        <DetailLine {...RULING_ICONS[designation.ruling]} text={ruling} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: 2 } });
