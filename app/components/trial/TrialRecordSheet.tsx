import { isEqual, xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Designation } from '../../data/core/entities';
import { formatCitation } from '../../data/core/lineRange';
import { SPACING } from '../../design/tokens';
import { editDesignation } from '../../features/annotations/designationActions';
import {
  formatRuling,
  RULINGS,
  toTrialRecord,
  toTrialRecordFields,
  type TrialRecordFields,
} from '../../features/trial-designations/trialRecord';
import { useData } from '../../hooks/appContext';
import { useAction } from '../../hooks/useAction';
import { useSubmit } from '../../hooks/useSubmit';
import { t } from '../../i18n';
import { Button } from '../Button';
import { ButtonGroup } from '../ButtonGroup';
import { FooterBar } from '../FooterBar';
import { FormSection } from '../FormSection';
import { Notice } from '../Notice';
import { Sheet } from '../overlays/Sheet';
import { useDialogs } from '../overlays/useDialogs';
import { TextField } from '../TextField';
import { GroundChips } from './GroundChips';

interface TrialRecordSheetProps {
  designation: Designation;
  onClose: () => void;
}

export function TrialRecordSheet({ designation, onClose }: TrialRecordSheetProps): ReactNode {
  const data = useData();
  const { confirmDiscard } = useDialogs();
  const initialFields = toTrialRecordFields(designation);
  const [fields, setFields] = useState(initialFields);
  const updateFields = (changes: Partial<TrialRecordFields>): void =>
    setFields((current) => ({ ...current, ...changes }));
  const hasChanges = !isEqual(toTrialRecord(fields), toTrialRecord(initialFields));

  const { submit, isPending, errorMessage } = useSubmit(async () => {
    await editDesignation(data, designation.id, toTrialRecord(fields));
    onClose();
  });
  const dismiss = useAction(async () => {
    if (!hasChanges || (await confirmDiscard())) onClose();
  });

  const rulingOptions = [
    { value: 'none' as const, label: t('trial.record.noRuling') },
    ...RULINGS.map((value) => ({ value, label: formatRuling(value) })),
  ];
  return (
    <Sheet
      title={t('trial.record.title', { citation: formatCitation(designation.range) })}
      subtitle={t('trial.record.subtitle')}
      width={520}
      onDismiss={dismiss}
      dismissesOnOutsideTap={!hasChanges}
      footer={
        <>
          {errorMessage && <Notice tone="error" message={errorMessage} style={styles.error} />}
          <FooterBar>
            <Button
              label={t('common.save')}
              isPending={isPending}
              onPress={() => submit()}
              style={styles.save}
            />
          </FooterBar>
        </>
      }
    >
      <View style={styles.form}>
        <FormSection title={t('trial.record.grounds')}>
          <GroundChips
            objections={fields.grounds}
            onToggle={(ground) => updateFields({ grounds: xor(fields.grounds, [ground]) })}
          />
        </FormSection>
        <TextField
          label={t('trial.record.otherObjections')}
          placeholder={t('trial.record.otherObjectionsPlaceholder')}
          multiline
          value={fields.otherObjections}
          onChangeText={(otherObjections) => updateFields({ otherObjections })}
        />
        <TextField
          label={t('trial.record.response')}
          multiline
          value={fields.response}
          onChangeText={(response) => updateFields({ response })}
        />
        <FormSection title={t('trial.record.ruling')}>
          <ButtonGroup
            label={t('trial.record.ruling')}
            options={rulingOptions}
            value={fields.ruling ?? 'none'}
            onChange={(value) => updateFields({ ruling: value === 'none' ? null : value })}
          />
        </FormSection>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xs },
  error: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  save: { flexGrow: 1, minWidth: 120 },
});
