import type { ReactNode } from 'react';
import { ExhibitDocument } from '@/components/exhibits/ExhibitDocument';
import { useExhibitActions } from '@/components/exhibits/useExhibitActions';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { getExhibit } from '@/data/repositories/exhibitRepository';
import { useQuery } from '@/hooks/useQuery';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

export function ExhibitViewerScreen({
  navigation,
  route,
}: ScreenProps<'ExhibitViewer'>): ReactNode {
  const exhibitQuery = useQuery(getExhibit, route.params.exhibitId);
  const showExhibitActions = useExhibitActions(() => navigation.goBack());
  return (
    <Screen>
      {!exhibitQuery.value && <Header title={t('exhibits.viewerTitle')} />}
      <QueryView query={exhibitQuery}>
        {(exhibit) => (
          <ExhibitDocument
            key={exhibit.id}
            exhibit={exhibit}
            renderHeader={(pageText) => (
              <Header title={exhibit.label} subtitle={pageText ?? undefined}>
                <IconButton
                  icon="ellipsis-horizontal"
                  label={t('common.moreActions')}
                  onPress={(event) => showExhibitActions(exhibit, event)}
                />
              </Header>
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
