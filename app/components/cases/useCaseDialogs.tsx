import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dialog } from '@/components/overlays/Dialog';
import { useDialogs } from '@/components/overlays/useDialogs';
import { TextField } from '@/components/ui/TextField';
import { MAX_CASE_NUMBER_LENGTH, type Case } from '@/data/core/entities';
import { SPACING } from '@/design/tokens';
import { createCase, deleteCase, renameCase } from '@/features/cases/caseActions';
import { useData } from '@/hooks/appContext';
import { useOverlay } from '@/hooks/useOverlay';
import { useSubmit } from '@/hooks/useSubmit';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';

interface CaseDialogProps {
  /** Absent for a new case. */
  existingCase?: Case;
  /** Receives the case if it is new. */
  onClose: (newCase?: Case) => void;
}

/** Asks for a case's name and number, and saves them. */
function CaseDialog({ existingCase, onClose }: CaseDialogProps): ReactNode {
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

interface CaseDialogs {
  promptToCreateCase: () => Promise<Case | undefined>;
  promptToRenameCase: (existingCase: Case) => Promise<void>;
  confirmAndDeleteCase: (existingCase: Case) => Promise<void>;
}

export function useCaseDialogs(): CaseDialogs {
  const data = useData();
  const dialogs = useDialogs();
  const openOverlay = useOverlay();
  const { showToast } = useToast();
  return {
    promptToCreateCase: () => openOverlay<Case>((close) => <CaseDialog onClose={close} />),
    promptToRenameCase: (existingCase) =>
      openOverlay((close) => <CaseDialog existingCase={existingCase} onClose={() => close()} />),
    async confirmAndDeleteCase({ id, name }) {
      const isConfirmed = await dialogs.confirm({
        title: t('caseList.deleteTitle', { name }),
        message: t('caseList.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await dialogs.runWithProgress({ title: t('caseList.deleting'), isCancellable: false }, () =>
        deleteCase(data, id),
      );
      showToast(t('caseList.deleted'));
    },
  };
}

const styles = StyleSheet.create({ fields: { gap: SPACING.md } });
