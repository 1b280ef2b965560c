import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IssueCode, Transcript } from '../../data/core/entities';
import { getUserMessage } from '../../data/core/errors';
import type { IssueCodeFields } from '../../data/repositories/issueCodeRepository';
import { SPACING } from '../../design/tokens';
import {
  IssueCodeFieldError,
  type IssueCodeFieldName,
} from '../../features/issue-codes/issueCodeActions';
import { useSubmit } from '../../hooks/useSubmit';
import { t } from '../../i18n';
import { Button } from '../Button';
import { FooterBar } from '../FooterBar';
import { FormSection } from '../FormSection';
import { Notice } from '../Notice';
import { Sheet } from '../overlays/Sheet';
import { useDialogs } from '../overlays/useDialogs';
import { TextField } from '../TextField';
import { ColorPalette } from './ColorPalette';
import { IssueCodeScopeField } from './IssueCodeScopeField';
import { TrialSetFields } from './TrialSetFields';

interface IssueCodeFormSheetProps {
  isNew: boolean;
  initialFields: IssueCodeFields;
  transcripts: readonly Transcript[];
  onSave: (fields: IssueCodeFields) => Promise<IssueCode>;
  onClose: (issueCode?: IssueCode) => void;
}

export function IssueCodeFormSheet({
  isNew,
  initialFields,
  transcripts,
  onSave,
  onClose,
}: IssueCodeFormSheetProps): ReactNode {
  const { confirmDiscard } = useDialogs();
  const [fields, setFields] = useState(initialFields);
  const [fieldError, setFieldError] = useState<IssueCodeFieldError | null>(null);
  const { submit, isPending, errorMessage } = useSubmit(async () => {
    try {
      onClose(await onSave(fields));
    } catch (error) {
      if (!(error instanceof IssueCodeFieldError)) throw error;
      setFieldError(error);
    }
  });

  function changeFields(changes: Partial<IssueCodeFields>): void {
    setFields({ ...fields, ...changes });
    setFieldError(null);
  }

  async function dismiss(): Promise<void> {
    if (isEqual(fields, initialFields) || (await confirmDiscard())) onClose();
  }

  const getFieldMessage = (fieldName: IssueCodeFieldName): string | null =>
    fieldError?.fieldName === fieldName ? getUserMessage(fieldError) : null;

  return (
    <Sheet
      title={t(isNew ? 'issueCodes.newCode' : 'issueCodes.editCode')}
      onDismiss={dismiss}
      footer={
        <>
          {errorMessage !== null && (
            <Notice tone="error" message={errorMessage} style={styles.notice} />
          )}
          <FooterBar>
            <Button
              label={t(isNew ? 'common.create' : 'common.save')}
              isPending={isPending}
              onPress={submit}
              style={styles.saveButton}
            />
          </FooterBar>
        </>
      }
    >
      <View style={styles.form}>
        <TextField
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
          trialSet={fields.trialSet}
          errorMessage={getFieldMessage('partyName')}
          onChange={(trialSet) => changeFields({ trialSet })}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  description: { minHeight: 64 },
  notice: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
  saveButton: { flexGrow: 1, minWidth: 120 },
});
