import type { ReactNode } from 'react';
import { Header } from '@/components/ui/Header';
import { IssueCodesPanel } from '@/components/issue-codes/IssueCodesPanel';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { getCase } from '@/data/repositories/caseRepository';
import { useQuery } from '@/hooks/useQuery';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

export function IssueCodesScreen({ route }: ScreenProps<'IssueCodes'>): ReactNode {
  const { caseId } = route.params;
  const caseQuery = useQuery(getCase, caseId);
  return (
    <Screen>
      <Header title={t('issueCodes.title')} subtitle={caseQuery.value?.name} />
      <QueryView query={caseQuery}>{() => <IssueCodesPanel caseId={caseId} />}</QueryView>
    </Screen>
  );
}
