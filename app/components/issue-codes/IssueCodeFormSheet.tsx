import { isEqual } from 'es-toolkit';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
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
import { FormSection } from '@/components/ui/FormSection';
import { FormSheet } from '@/components/overlays/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { ColorPalette } from './ColorPalette';
import { IssueCodeScopeField } from './IssueCodeScopeField';
import { TrialSetFields } from './TrialSetFields';

interface IssueCodeFormSheetProps {
  isNew: boolean;
  initialFields: IssueCodeFields;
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
      <IssueCodeScopeField
        transcripts={transcripts}
        transcriptId={fields.transcriptId}
        errorMessage={getFieldMessage('scope')}
        onLimit={limitToTranscript}
        onChange={(transcriptId) => changeFields({ transcriptId })}
      />
      <TextField
        label={t('issueCodes.form.description')}
        multiline
        style={styles.description}
        value={fields.description ?? ''}
        onChangeText={(description) => changeFields({ description })}
      />
      <TrialSetFields
        partyNameRef={partyNameRef}
        trialSet={fields.trialSet}
        errorMessage={getFieldMessage('partyName')}
        onChange={(trialSet) => changeFields({ trialSet })}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ description: { minHeight: 64 } });
