import type { Case } from '@/data/core/entities';
import { createCase, deleteCase, renameCase } from '@/features/cases/caseActions';
import { useData } from '@/hooks/appContext';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { useDialogs } from '@/components/overlays/useDialogs';

interface CaseDialogs {
  promptToCreateCase: () => Promise<Case | undefined>;
  promptToRenameCase: (existingCase: Case) => Promise<void>;
  confirmAndDeleteCase: (existingCase: Case) => Promise<void>;
}

export function useCaseDialogs(): CaseDialogs {
  const data = useData();
  const dialogs = useDialogs();
  const { showToast } = useToast();
  return {
    promptToCreateCase: () =>
      dialogs.promptForText({
        title: t('caseList.newCase'),
        label: t('caseList.caseName'),
        confirmLabel: t('common.create'),
        inputProps: { placeholder: t('caseList.caseNameExample'), autoCorrect: false },
        onSubmit: (name) => createCase(data, name),
      }),
    promptToRenameCase: ({ id, name }) =>
      dialogs.promptForText({
        title: t('caseList.renameCase'),
        label: t('caseList.caseName'),
        initialText: name,
        confirmLabel: t('common.save'),
        inputProps: { autoCorrect: false },
        onSubmit: (newName) => renameCase(data, id, newName),
      }),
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
