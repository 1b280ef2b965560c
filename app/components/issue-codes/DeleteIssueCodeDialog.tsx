import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IssueCodeWithUsage } from '@/data/repositories/issueCodeRepository';
import { SPACING } from '@/design/tokens';
import { deleteIssueCode } from '@/features/issue-codes/issueCodeActions';
import { useData } from '@/hooks/appContext';
import { useSubmit } from '@/hooks/useSubmit';
import { t } from '@/i18n';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { OptionPicker } from '@/components/ui/OptionPicker';
import { Dialog } from '@/components/overlays/Dialog';
import { FieldError } from '@/components/ui/TextField';

interface DeleteIssueCodeDialogProps {
  issueCode: IssueCodeWithUsage;
  targets: readonly IssueCodeWithUsage[];
  /** Receives the function that undoes the deletion, or nothing on Cancel. */
  onClose: (undo?: () => Promise<void>) => void;
}

export function DeleteIssueCodeDialog({
  issueCode,
  targets,
  onClose,
}: DeleteIssueCodeDialogProps): ReactNode {
  const data = useData();
  const isInUse = issueCode.usageCount > 0;
  // Nothing is preselected: either choice changes many designations.
  const [choice, setChoice] = useState<'reassign' | 'remove' | null>(isInUse ? null : 'remove');
  // A trial set is served on the other side, so it is the default only if no other code exists.
  const defaultTarget = targets.find(({ trialSet }) => !trialSet) ?? targets[0];
  const [targetId, setTargetId] = useState(defaultTarget?.id ?? null);
  const { submit, isPending, errorMessage } = useSubmit(async () =>
    onClose(await deleteIssueCode(data, issueCode.id, choice === 'reassign' ? targetId : null)),
  );

  function cancelDeletion(): void {
    // A deletion that has started completes, and its Undo must reach the caller.
    if (!isPending) onClose();
  }

  return (
    <Dialog
      title={t('issueCodes.deletion.title', { name: issueCode.name })}
      message={
        isInUse
          ? t('issueCodes.deletion.inUse', { count: issueCode.usageCount })
          : t('issueCodes.deletion.unused')
      }
      onDismiss={cancelDeletion}
      buttons={[
        { label: t('common.cancel'), variant: 'secondary', onPress: cancelDeletion },
        {
          label: t('common.delete'),
          variant: 'danger',
          disabled: choice === null,
          isPending,
          onPress: submit,
        },
      ]}
    >
      {isInUse && (
        <View style={styles.choices}>
          <ChoiceRow
            kind="radio"
            title={t('issueCodes.deletion.reassign')}
            subtitle={targetId === null ? t('issueCodes.deletion.noTargets') : undefined}
            isSemibold={false}
            isChecked={choice === 'reassign'}
            disabled={targetId === null}
            hasSeparator={false}
            onPress={() => setChoice('reassign')}
          />
          {choice === 'reassign' && targetId !== null && (
            <View style={styles.picker}>
              <OptionPicker
                label={t('issueCodes.deletion.target')}
                options={targets.map(({ id, name }) => ({ value: id, label: name }))}
                value={targetId}
                onChange={setTargetId}
              />
            </View>
          )}
          <ChoiceRow
            kind="radio"
            title={t('issueCodes.deletion.remove')}
            subtitle={t('issueCodes.deletion.removeHint')}
            isSemibold={false}
            isChecked={choice === 'remove'}
            hasSeparator={false}
            onPress={() => setChoice('remove')}
          />
        </View>
      )}
      <FieldError message={errorMessage} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  choices: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.sm },
  picker: { paddingLeft: 50, paddingRight: SPACING.lg, paddingBottom: SPACING.xs },
});
