import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dialog } from '@/components/overlays/Dialog';
import { TextField } from '@/components/ui/TextField';
import { MAX_CASE_NUMBER_LENGTH, type Case } from '@/data/core/entities';
import { SPACING } from '@/design/tokens';
import { createCase, renameCase } from '@/features/cases/caseActions';
import { useData } from '@/hooks/appContext';
import { useSubmit } from '@/hooks/useSubmit';
import { t } from '@/i18n';

interface CaseDialogProps {
  /** Absent for a new case. */
  existingCase?: Case;
  /** Receives the case if it is new. */
  onClose: (newCase?: Case) => void;
}

/** Asks for a case's name and number, and saves them. */
export function CaseDialog({ existingCase, onClose }: CaseDialogProps): ReactNode {
  const data = useData();
  const [name, setName] = useState(existingCase?.name ?? '');
  const [caseNumber, setCaseNumber] = useState(existingCase?.caseNumber ?? '');
  const { submit, isPending, errorMessage, clearError } = useSubmit(async () => {
    if (existingCase) await renameCase(data, existingCase.id, name, caseNumber);
    onClose(existingCase ? undefined : await createCase(data, name, caseNumber));
  });
  const inputProps = {
    autoCorrect: false,
    returnKeyType: 'done',
    submitBehavior: 'submit',
    onSubmitEditing: submit,
  } as const;
  return (
    <Dialog
      title={t(existingCase ? 'caseList.renameCase' : 'caseList.newCase')}
      onDismiss={onClose}
      buttons={[
        { label: t('common.cancel'), variant: 'secondary', onPress: () => onClose() },
        { label: t(existingCase ? 'common.save' : 'common.create'), isPending, onPress: submit },
      ]}
    >
      <View style={styles.fields}>
        <TextField
          {...inputProps}
          label={t('caseList.caseName')}
          placeholder={t('caseList.caseNameExample')}
          autoFocus
          selectTextOnFocus
          value={name}
          errorMessage={errorMessage}
          onChangeText={(text) => {
            setName(text);
            clearError();
          }}
        />
        <TextField
          {...inputProps}
          label={t('caseList.caseNumber')}
          placeholder={t('caseList.caseNumberExample')}
          autoCapitalize="none"
          maxLength={MAX_CASE_NUMBER_LENGTH}
          value={caseNumber}
          onChangeText={setCaseNumber}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.md } });
