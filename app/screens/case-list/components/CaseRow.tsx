import type { ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { useCaseDialogs } from '@/components/cases/useCaseDialogs';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { getAnchor } from '@/components/overlays/Sheet';
import { useDialogs } from '@/components/overlays/useDialogs';
import type { CaseSummary } from '@/data/repositories/caseRepository';
import { formatCaseSummary } from '@/features/cases/formatCaseSummary';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';

export function CaseRow({ caseSummary }: { caseSummary: CaseSummary }): ReactNode {
  const navigation = useAppNavigation();
  const { showActions } = useDialogs();
  const { promptToRenameCase, confirmAndDeleteCase } = useCaseDialogs();
  const { id: caseId, name } = caseSummary;

  function showCaseActions(event: GestureResponderEvent): void {
    void showActions({
      title: name,
      anchor: getAnchor(event),
      actions: [
        {
          label: t('common.rename'),
          icon: 'pencil-outline',
          run: () => promptToRenameCase(caseSummary),
        },
        {
          label: t('caseList.export'),
          icon: 'share-outline',
          run: () => navigation.navigate('ExportCase', { caseId }),
        },
        {
          label: t('caseList.deleteCase'),
          icon: 'trash-outline',
          isDestructive: true,
          run: () => confirmAndDeleteCase(caseSummary),
        },
      ],
    });
  }

  return (
    <ListRow
      title={name}
      subtitle={formatCaseSummary(caseSummary)}
      leading={<IconTile icon="briefcase-outline" />}
      onPress={() => navigation.navigate('CaseHome', { caseId })}
      onShowActions={showCaseActions}
    />
  );
}
