import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { loadExcerptSources } from '@/features/excerpts/excerptSources';
import { useQuery } from '@/hooks/useQuery';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { ExcerptsWorkspace } from './components/ExcerptsWorkspace';

export function ExcerptsScreen({ navigation, route }: ScreenProps<'Excerpts'>): ReactNode {
  const { caseId, title, citations } = route.params;
  const sourcesQuery = useQuery(loadExcerptSources, caseId, citations);
  return (
    <Screen>
      <Header title={t('excerpts.title')} subtitle={title} />
      <QueryView query={sourcesQuery}>
        {({ sources, missingCount }) =>
          sources.length > 0 ? (
            <ExcerptsWorkspace caseId={caseId} sources={sources} missingCount={missingCount} />
          ) : (
            <EmptyState
              icon="documents-outline"
              title={t('excerpts.emptyTitle')}
              message={
                missingCount > 0
                  ? t('excerpts.missing', { count: missingCount })
                  : t('excerpts.emptyMessage')
              }
            >
              <Button label={t('excerpts.goBack')} onPress={() => navigation.goBack()} />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
