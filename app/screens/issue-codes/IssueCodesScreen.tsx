import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { IssueCodesPanel } from '../../components/issue-codes/IssueCodesPanel';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';

export function IssueCodesScreen({ route }: ScreenProps<'IssueCodes'>): ReactNode {
  return (
    <Screen>
      <Header title={t('issueCodes.title')} />
      <IssueCodesPanel caseId={route.params.caseId} />
    </Screen>
  );
}
