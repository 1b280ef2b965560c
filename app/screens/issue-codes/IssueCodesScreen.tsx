import type { ReactNode } from 'react';
import { Header } from '@/components/ui/Header';
import { IssueCodesPanel } from '@/components/issue-codes/IssueCodesPanel';
import { Screen } from '@/components/ui/Screen';
import { getCase } from '@/data/repositories/caseRepository';
import { useQuery, useQueryValue } from '@/hooks/useQuery';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

export function IssueCodesScreen({ route }: ScreenProps<'IssueCodes'>): ReactNode {
  const { caseId } = route.params;
  const caseName = useQueryValue(useQuery(getCase, caseId))?.name;
  return (
    <Screen>
      <Header title={t('issueCodes.title')} subtitle={caseName} />
      <IssueCodesPanel caseId={caseId} />
    </Screen>
  );
}
