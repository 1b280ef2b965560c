import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useCaseDialogs } from '@/components/cases/useCaseDialogs';
import { usePickPackage } from '@/components/storage/usePickPackage';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { listCases } from '@/data/repositories/caseRepository';
import { useAction } from '@/hooks/useAction';
import { useQuery } from '@/hooks/useQuery';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { CaseRow } from './components/CaseRow';

export function CaseListScreen({ navigation }: ScreenProps<'CaseList'>): ReactNode {
  const casesQuery = useQuery(listCases);
  const createCase = useAction(useCaseDialogs().promptToCreateCase);
  const importPackage = usePickPackage((file) => navigation.navigate('ImportPackage', { file }));

  return (
    <Screen>
      <Header title={t('caseList.title')} hasBackButton={false}>
        <IconButton icon="add-circle-outline" label={t('caseList.newCase')} onPress={createCase} />
        <IconButton
          icon="download-outline"
          label={t('caseList.importPackage')}
          onPress={importPackage}
        />
        <IconButton
          icon="settings-outline"
          label={t('caseList.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Header>
      <QueryView query={casesQuery}>
        {(cases) =>
          cases.length === 0 ? (
            <EmptyState
              icon="briefcase-outline"
              title={t('caseList.emptyTitle')}
              message={t('caseList.emptyMessage')}
            >
              <Button label={t('caseList.createCase')} onPress={createCase} />
              <Button label={t('caseList.importPackage')} variant="plain" onPress={importPackage} />
            </EmptyState>
          ) : (
            <FlatList data={cases} renderItem={({ item }) => <CaseRow caseSummary={item} />} />
          )
        }
      </QueryView>
    </Screen>
  );
}
