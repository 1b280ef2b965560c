import { isEqual, xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import type { Designation } from '@/data/core/entities';
import { formatCitation } from '@/data/ranges/lineRange';
import { editDesignation } from '@/features/annotations/designationActions';
import {
  formatRuling,
  RULINGS,
  toTrialRecord,
  toTrialRecordFields,
  type TrialRecordFields,
} from '@/features/trial-designations/trialRecord';
import { useData } from '@/hooks/appContext';
import { useOverlay } from '@/hooks/useOverlay';
import { useSubmit } from '@/hooks/useSubmit';
import { t } from '@/i18n';
import { ButtonGroup } from '@/components/ui/ButtonGroup';
import { FormSection } from '@/components/ui/FormSection';
import { FormSheet } from '@/components/overlays/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { GroundChips, useObjectionGrounds } from './GroundChips';

interface TrialRecordSheetProps {
  designation: Designation;
  onClose: () => void;
}

function TrialRecordSheet({ designation, onClose }: TrialRecordSheetProps): ReactNode {
  const data = useData();
  const grounds = useObjectionGrounds();
  const initialFields = toTrialRecordFields(designation, grounds);
  const [fields, setFields] = useState(initialFields);
  const updateFields = (changes: Partial<TrialRecordFields>): void =>
    setFields((current) => ({ ...current, ...changes }));
  const hasChanges = !isEqual(
    toTrialRecord(fields, grounds),
    toTrialRecord(initialFields, grounds),
  );

  const submission = useSubmit(async () => {
    await editDesignation(data, designation.id, toTrialRecord(fields, grounds));
    onClose();
  });

  const rulingOptions = [
    { value: 'none' as const, label: t('trial.record.noRuling') },
    ...RULINGS.map((value) => ({ value, label: formatRuling(value) })),
  ];
  return (
    <FormSheet
      title={t('trial.record.title', { citation: formatCitation(designation.range) })}
      subtitle={t('trial.record.subtitle')}
      width={520}
      submitLabel={t('common.save')}
      submission={submission}
      hasChanges={hasChanges}
      onClose={onClose}
    >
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
    </FormSheet>
  );
}

/** Returns the function that opens the editor of a designation's objections, response and ruling. */
export function useEditTrialRecord(): (designation: Designation) => Promise<void> {
  const openOverlay = useOverlay();
  return (designation) =>
    openOverlay((close) => <TrialRecordSheet designation={designation} onClose={close} />);
}
