import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ColorDot } from '@/components/ui/ColorDot';
import { DetailLine } from '@/components/ui/DetailLine';
import { FieldButton } from '@/components/ui/FieldButton';
import { FormSection } from '@/components/ui/FormSection';
import { IconButton } from '@/components/ui/IconButton';
import { CompletenessNotice } from '@/components/trial/CompletenessNotice';
import { GroundChips, useObjectionGrounds } from '@/components/trial/GroundChips';
import { TrialRecordSummary } from '@/components/trial/TrialRecordSummary';
import { useCompleteness } from '@/components/trial/useCompleteness';
import { useDeleteDesignation } from '@/components/trial/useDeleteDesignation';
import { useEditTrialRecord } from '@/components/trial/useEditTrialRecord';
import { formatCitation } from '@/data/ranges/lineRange';
import { SPACING } from '@/design/tokens';
import type { SetItem } from '@/features/trial-designations/loadTrialSet';
import { toggleObjection } from '@/features/trial-designations/trialRecord';
import { useData } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useOverlay } from '@/hooks/useOverlay';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import type { CounterDesignation } from '@/screens/trial-review/hooks/useCounterDesignation';
import { GroundsSheet } from './GroundsSheet';

interface PanelHeadingProps {
  title: string;
  actionLabel: string;
  onAction: () => void;
}

function PanelHeading({ title, actionLabel, onAction }: PanelHeadingProps): ReactNode {
  return (
    <View style={styles.line}>
      <AppText isSemibold role="heading" style={styles.fill}>
        {title}
      </AppText>
      <Button
        variant="plain"
        label={actionLabel}
        onPress={() => onAction()}
        style={styles.action}
      />
    </View>
  );
}

interface ReviewPanelProps {
  item: SetItem;
  counter: CounterDesignation;
}

export function ReviewPanel({ item, counter }: ReviewPanelProps): ReactNode {
  const data = useData();
  const { showError } = useToast();
  const editTrialRecord = useAction(useEditTrialRecord());
  const deleteDesignation = useDeleteDesignation();
  const { designation, counters, answered } = item;
  const { getFinding, applyFixes } = useCompleteness(
    designation.issueCodeId,
    designation.transcriptId,
  );
  const finding = getFinding(designation);
  const grounds = useObjectionGrounds();
  const openOverlay = useOverlay();
  const editGrounds = useAction(() => openOverlay((close) => <GroundsSheet onClose={close} />));
  const otherObjections = designation.objections.filter((text) => !grounds.includes(text));

  return (
    <View style={styles.panel}>
      {finding && (
        <CompletenessNotice
          finding={finding}
          onFix={() => applyFixes([finding])}
          style={styles.spaced}
        />
      )}
      {answered.length > 0 && (
        <View style={styles.spaced}>
          {answered.map((link) => (
            <DetailLine
              key={link.id}
              dotColor={link.set.color}
              text={t('trial.record.counterTo', { citation: formatCitation(link.range) })}
            />
          ))}
        </View>
      )}
      <PanelHeading
        title={t('trial.review.objections')}
        actionLabel={t('trial.review.editRecord')}
        onAction={() => editTrialRecord(designation)}
      />
      <GroundChips
        objections={designation.objections}
        onToggle={(ground) =>
          toggleObjection(data, designation.id, ground, grounds).catch(showError)
        }
      />
      <View style={styles.summary}>
        <TrialRecordSummary designation={{ ...designation, objections: otherObjections }} />
      </View>
      <Button
        variant="plain"
        label={t('trial.review.editGrounds')}
        onPress={() => editGrounds()}
        style={[styles.action, styles.leadingAction]}
      />

      <PanelHeading
        title={t('trial.review.counters')}
        actionLabel={t('trial.review.typeRange')}
        onAction={counter.addTypedCounter}
      />
      {counters.map(({ id, range, set }) => (
        <View key={id} style={styles.line}>
          <ColorDot color={set.color} />
          <AppText isSemibold>{formatCitation(range)}</AppText>
          <AppText variant="secondary" color="textSecondary" numberOfLines={1} style={styles.fill}>
            {set.name}
          </AppText>
          <IconButton
            icon="trash-outline"
            size={19}
            color="textSecondary"
            label={t('trial.review.deleteCounter', { citation: formatCitation(range) })}
            onPress={() => deleteDesignation({ id, range })}
          />
        </View>
      ))}
      {counters.length === 0 && (
        <AppText variant="secondary" color="textSecondary">
          {t('trial.review.noCounters')}
        </AppText>
      )}
      {counter.counterSet && (
        <View style={styles.spaced}>
          <FormSection title={t('trial.review.pickCounterSet')}>
            <FieldButton
              label={t('trial.review.pickCounterSet')}
              text={counter.counterSet.name}
              leading={<ColorDot color={counter.counterSet.color} />}
              onPress={() => counter.changeCounterSet()}
            />
          </FormSection>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  spaced: { marginTop: SPACING.md },
  summary: { marginVertical: SPACING.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  leadingAction: { alignSelf: 'flex-start' },
  action: { maxWidth: '60%', paddingHorizontal: 0 },
});
