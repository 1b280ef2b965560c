import type { ReactNode, Ref } from 'react';
import type { TextInput } from 'react-native';
import type { TrialSet } from '@/data/core/entities';
import { t } from '@/i18n';
import { ButtonGroup } from '@/components/ui/ButtonGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';

const KINDS = ['affirmative', 'counter'] as const;
const MAX_PARTY_NAME_LENGTH = 100;

interface TrialSetFieldsProps {
  trialSet: TrialSet | null;
  partyNameRef: Ref<TextInput>;
  errorMessage: string | null;
  onChange: (trialSet: TrialSet | null) => void;
}

export function TrialSetFields({
  trialSet,
  partyNameRef,
  errorMessage,
  onChange,
}: TrialSetFieldsProps): ReactNode {
  return (
    <>
      <SwitchRow
        label={t('issueCodes.form.isTrialSet')}
        hint={t('issueCodes.form.isTrialSetHint')}
        value={trialSet !== null}
        onChange={(isSet) => onChange(isSet ? { partyName: '', kind: 'affirmative' } : null)}
      />
      {trialSet && (
        <>
          <TextField
            ref={partyNameRef}
            label={t('issueCodes.form.partyName')}
            placeholder={t('issueCodes.form.partyExample')}
            autoCapitalize="words"
            maxLength={MAX_PARTY_NAME_LENGTH}
            value={trialSet.partyName}
            errorMessage={errorMessage}
            onChangeText={(partyName) => onChange({ ...trialSet, partyName })}
          />
          <ButtonGroup
            label={t('issueCodes.form.kind')}
            options={KINDS.map((kind) => ({ value: kind, label: t(`issueCodes.form.${kind}`) }))}
            value={trialSet.kind}
            onChange={(kind) => onChange({ ...trialSet, kind })}
          />
        </>
      )}
    </>
  );
}
