import type { GestureResponderEvent } from 'react-native';
import type { IssueCodeWithUsage } from '@/data/repositories/issueCodeRepository';
import { listReassignmentTargets } from '@/features/issue-codes/issueCodeActions';
import { useData } from '@/hooks/appContext';
import { useOverlay } from '@/hooks/useOverlay';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { getAnchor } from '@/components/overlays/Sheet';
import { useDialogs } from '@/components/overlays/useDialogs';
import { DeleteIssueCodeDialog } from './DeleteIssueCodeDialog';
import { useIssueCodeForm } from './useIssueCodeForm';
import { useOpenExcerpts } from './useOpenExcerpts';

/** Returns the function that shows an issue code's action list. */
export function useIssueCodeActions(
  onDeleted?: () => void,
): (issueCode: IssueCodeWithUsage, event: GestureResponderEvent) => Promise<void> {
  const { database } = useData();
  const navigation = useAppNavigation();
  const openOverlay = useOverlay();
  const { showActions } = useDialogs();
  const { showToast } = useToast();
  const { showEditCodeForm } = useIssueCodeForm();
  const openExcerpts = useOpenExcerpts();

  async function confirmAndDelete(issueCode: IssueCodeWithUsage): Promise<void> {
    const targets = await listReassignmentTargets(database, issueCode.id);
    const undo = await openOverlay<() => Promise<void>>((close) => (
      <DeleteIssueCodeDialog issueCode={issueCode} targets={targets} onClose={close} />
    ));
    if (!undo) return;
    showToast(t('issueCodes.deletion.deleted'), { undo });
    onDeleted?.();
  }

  return (issueCode, event) => {
    const params = { issueCodeId: issueCode.id };
    return showActions({
      title: issueCode.name,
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
