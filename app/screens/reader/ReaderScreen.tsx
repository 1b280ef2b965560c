import type { ReactNode } from 'react';
import { Header } from '@/components/ui/Header';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { ReaderLayout } from './components/ReaderLayout';
import { useReaderQuery } from './hooks/useReaderQuery';
import { ReaderContext } from './stores/readerStores';

export function ReaderScreen({ route }: ScreenProps<'Reader'>): ReactNode {
  const query = useReaderQuery(route.params);
  return (
    <Screen>
      {!query.value && <Header title={t('reader.title')} />}
      <QueryView query={query}>
        {(stores) => (
          <ReaderContext value={stores}>
            <ReaderLayout />
          </ReaderContext>
        )}
      </QueryView>
    </Screen>
  );
}
