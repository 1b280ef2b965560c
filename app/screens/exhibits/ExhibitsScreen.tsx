import type { ReactNode } from 'react';
import { ExhibitsPanel } from '@/components/exhibits/ExhibitsPanel';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { getCase } from '@/data/repositories/caseRepository';
import { useQuery } from '@/hooks/useQuery';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

export function ExhibitsScreen({ navigation, route }: ScreenProps<'Exhibits'>): ReactNode {
  const { caseId } = route.params;
  const caseQuery = useQuery(getCase, caseId);
  return (
    <Screen>
      <Header title={t('exhibits.title')} subtitle={caseQuery.value?.name}>
        <IconButton
          icon="download-outline"
          color="primary"
          label={t('exhibits.add')}
          onPress={() => navigation.navigate('Import', { caseId, kind: 'exhibit' })}
        />
      </Header>
      <QueryView query={caseQuery}>{() => <ExhibitsPanel caseId={caseId} />}</QueryView>
    </Screen>
  );
}
