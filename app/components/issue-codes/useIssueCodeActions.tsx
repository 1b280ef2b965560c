import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Dialog } from '@/components/overlays/Dialog';
import { getAnchor } from '@/components/overlays/Sheet';
import { useDialogs } from '@/components/overlays/useDialogs';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { OptionPicker } from '@/components/ui/OptionPicker';
import { FieldError } from '@/components/ui/TextField';
import type { IssueCodeWithUsage } from '@/data/repositories/issueCodeRepository';
import { SPACING } from '@/design/tokens';
import { deleteIssueCode, listReassignmentTargets } from '@/features/issue-codes/issueCodeActions';
import { listLabeledIssueCodes } from '@/features/issue-codes/issueCodeScopes';
import { useData } from '@/hooks/appContext';
import { useOverlay } from '@/hooks/useOverlay';
import { useSubmit } from '@/hooks/useSubmit';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useIssueCodeForm } from './useIssueCodeForm';
import { useOpenExcerpts } from './useOpenExcerpts';

/** Returns the function that shows an issue code's action list. */
export function useIssueCodeActions(
  onDeleted?: () => void,
): (
  issueCode: IssueCodeWithUsage,
  event: GestureResponderEvent,
  subtitle?: string,
) => Promise<void> {
  const { database } = useData();
  const navigation = useAppNavigation();
  const openOverlay = useOverlay();
  const { showActions } = useDialogs();
  const { showToast } = useToast();
  const { showEditCodeForm } = useIssueCodeForm();
  const openExcerpts = useOpenExcerpts();

  async function confirmAndDelete(issueCode: IssueCodeWithUsage): Promise<void> {
    const targets = await listReassignmentTargets(database, issueCode.id);
    const labeledCodes = await listLabeledIssueCodes(database, issueCode.caseId);
    const labeledCode = labeledCodes.find(({ id }) => id === issueCode.id) ?? issueCode;
    const undo = await openOverlay<() => Promise<void>>((close) => (
      <DeleteIssueCodeDialog issueCode={labeledCode} targets={targets} onClose={close} />
    ));
    if (!undo) return;
    showToast(t('issueCodes.deletion.deleted'), { undo });
    onDeleted?.();
  }

  return (issueCode, event, subtitle) => {
    const params = { issueCodeId: issueCode.id };
    return showActions({
      title: issueCode.name,
      subtitle,
      anchor: getAnchor(event),
      actions: [
        { label: t('common.edit'), icon: 'pencil-outline', run: () => showEditCodeForm(issueCode) },
        issueCode.trialSet !== null && {
          label: t('issueCodes.testimony.openTrialSet'),
          icon: 'swap-horizontal-outline',
          run: () => navigation.navigate('TrialSet', params),
        },
        issueCode.usageCount > 0 && {
          label: t('excerpts.open'),
          icon: 'documents-outline',
          run: () => openExcerpts(issueCode),
        },
        {
          label: t('issueCodes.testimony.importList'),
          icon: 'list-outline',
          run: () => navigation.navigate('ImportDesignationList', params),
        },
        {
          label: t('issueCodes.deleteCode'),
          icon: 'trash-outline',
          isDestructive: true,
          run: () => confirmAndDelete(issueCode),
        },
      ],
    });
  };
}

interface DeleteIssueCodeDialogProps {
  issueCode: IssueCodeWithUsage;
  targets: readonly IssueCodeWithUsage[];
  /** Receives the function that undoes the deletion, or nothing on Cancel. */
  onClose: (undo?: () => Promise<void>) => void;
}

function DeleteIssueCodeDialog({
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
