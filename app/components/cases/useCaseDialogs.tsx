import type { Case } from '@/data/core/entities';
import { deleteCase } from '@/features/cases/caseActions';
import { useData } from '@/hooks/appContext';
import { useOverlay } from '@/hooks/useOverlay';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { useDialogs } from '@/components/overlays/useDialogs';
import { CaseDialog } from './CaseDialog';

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
