import { isEqual } from 'es-toolkit';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { FormSheet } from '@/components/overlays/FormSheet';
import { TranscriptPicker } from '@/components/scope/ScopeSelector';
import { ButtonGroup } from '@/components/ui/ButtonGroup';
import { FormSection } from '@/components/ui/FormSection';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { FieldError, TextField } from '@/components/ui/TextField';
import type { IssueCode, Transcript } from '@/data/core/entities';
import { getUserMessage } from '@/data/core/errors';
import type { IssueCodeFields } from '@/data/repositories/issueCodeRepository';
import {
  IssueCodeFieldError,
  type IssueCodeFieldName,
} from '@/features/issue-codes/issueCodeActions';
import {
  suggestScopeTranscriptId,
  type ScopeConstraints,
} from '@/features/issue-codes/issueCodeScopes';
import { useSubmit } from '@/hooks/useSubmit';
import { t } from '@/i18n';
import { ColorPalette } from './ColorPalette';

const SET_KINDS = ['affirmative', 'counter'] as const;
const MAX_PARTY_NAME_LENGTH = 100;

interface IssueCodeFormSheetProps {
  isNew: boolean;
  initialFields: IssueCodeFields;
  /** The transcripts to which the code can be limited. */
  transcripts: readonly Transcript[];
  scopeConstraints: ScopeConstraints;
  onSave: (fields: IssueCodeFields) => Promise<IssueCode>;
  onClose: (issueCode?: IssueCode) => void;
}

export function IssueCodeFormSheet({
  isNew,
  initialFields,
  transcripts,
  scopeConstraints,
  onSave,
  onClose,
}: IssueCodeFormSheetProps): ReactNode {
  const [fields, setFields] = useState(initialFields);
  const [fieldError, setFieldError] = useState<IssueCodeFieldError | null>(null);
  const nameRef = useRef<TextInput>(null);
  const partyNameRef = useRef<TextInput>(null);

  const submission = useSubmit(async () => {
    try {
      onClose(await onSave(fields));
    } catch (error) {
      if (!(error instanceof IssueCodeFieldError)) throw error;
      setFieldError(error);
      // Focus scrolls the field and its error into view.
      if (error.fieldName === 'name') nameRef.current?.focus();
      if (error.fieldName === 'partyName') partyNameRef.current?.focus();
    }
  });

  function changeFields(changes: Partial<IssueCodeFields>): void {
    setFields({ ...fields, ...changes });
    setFieldError(null);
  }

  function limitToTranscript(): void {
    const transcriptIds = transcripts.map(({ id }) => id);
    const transcriptId =
      fields.transcriptId ?? suggestScopeTranscriptId(fields.name, transcriptIds, scopeConstraints);
    if (transcriptId !== null) return changeFields({ transcriptId });
    const count = scopeConstraints.usedTranscriptIds.length;
    setFieldError(
      new IssueCodeFieldError(
        'scope',
        `Invalid scope: usedTranscriptIds has ${count} entries`,
        t('issueCodes.errors.usedInSeveral', { count }),
      ),
    );
  }

  const getFieldMessage = (fieldName: IssueCodeFieldName): string | null =>
    fieldError?.fieldName === fieldName ? getUserMessage(fieldError) : null;
  const { trialSet } = fields;
  const transcriptScopeLabel = t(
    transcripts.length > 1 ? 'issueCodes.form.oneTranscript' : 'issueCodes.form.thisTranscript',
  );

  return (
    <FormSheet
      title={t(isNew ? 'issueCodes.newCode' : 'issueCodes.editCode')}
      submitLabel={t(isNew ? 'common.create' : 'common.save')}
      submission={submission}
      hasChanges={!isEqual(fields, initialFields)}
      onClose={onClose}
    >
      <TextField
        ref={nameRef}
        label={t('common.name')}
        placeholder={t('issueCodes.form.nameExample')}
        autoFocus={isNew}
        returnKeyType="done"
        value={fields.name}
        errorMessage={getFieldMessage('name')}
        onChangeText={(name) => changeFields({ name })}
      />
      <FormSection title={t('issueCodes.form.color')}>
        <ColorPalette value={fields.color} onChange={(color) => changeFields({ color })} />
      </FormSection>
      {transcripts.length > 0 && (
        <FormSection title={t('issueCodes.form.scope')}>
          <ButtonGroup
            label={t('issueCodes.form.scope')}
            options={[
              { value: 'case', label: t('issueCodes.caseWide') },
              { value: 'transcript', label: transcriptScopeLabel },
            ]}
            value={fields.transcriptId === null ? 'case' : 'transcript'}
            onChange={(kind) =>
              kind === 'case' ? changeFields({ transcriptId: null }) : limitToTranscript()
            }
          />
          {transcripts.length > 1 && fields.transcriptId !== null && (
            <TranscriptPicker
              transcripts={transcripts}
              transcriptId={fields.transcriptId}
              onChange={(transcriptId) => changeFields({ transcriptId })}
            />
          )}
          <FieldError message={getFieldMessage('scope')} />
        </FormSection>
      )}
      <TextField
        label={t('issueCodes.form.description')}
        multiline
        style={styles.description}
        value={fields.description ?? ''}
        onChangeText={(description) => changeFields({ description })}
      />
      <SwitchRow
        label={t('issueCodes.form.isTrialSet')}
        hint={t('issueCodes.form.isTrialSetHint')}
        value={trialSet !== null}
        onChange={(isSet) =>
          changeFields({ trialSet: isSet ? { partyName: '', kind: 'affirmative' } : null })
        }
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
            errorMessage={getFieldMessage('partyName')}
            onChangeText={(partyName) => changeFields({ trialSet: { ...trialSet, partyName } })}
          />
          <ButtonGroup
            label={t('issueCodes.form.kind')}
            options={SET_KINDS.map((kind) => ({
              value: kind,
              label: t(`issueCodes.form.${kind}`),
            }))}
            value={trialSet.kind}
            onChange={(kind) => changeFields({ trialSet: { ...trialSet, kind } })}
          />
        </>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ description: { minHeight: 64 } });
