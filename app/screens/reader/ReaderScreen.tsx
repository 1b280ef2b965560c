import { memo, useDeferredValue, type ReactNode } from 'react';
import { Header } from '@/components/ui/Header';
import { LoadingState, QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';
import type { RouteParams, ScreenProps } from '@/navigation/routes';
import { ReaderLayout } from './components/ReaderLayout';
import { useReaderQuery } from './hooks/useReaderQuery';
import { ReaderContext } from './stores/readerStores';

/** Memoized, because its parent renders again as each query resolves. */
const PlaceholderHeader = memo(function PlaceholderHeader(): ReactNode {
  return <Header title={t('reader.title')} />;
});

function ReaderQueryView({ params }: { params: RouteParams['Reader'] }): ReactNode {
  const query = useReaderQuery(params);
  return (
    <>
      {!query.value && <PlaceholderHeader />}
      <QueryView query={query}>
        {(stores) => (
          <ReaderContext value={stores}>
            <ReaderLayout />
          </ReaderContext>
        )}
      </QueryView>
    </>
  );
}

export function ReaderScreen({ route }: ScreenProps<'Reader'>): ReactNode {
  // False in the first render, so that the screen slides in before its queries and modules load.
  const isMounted = useDeferredValue(true, false);
  return (
    <Screen>
      {isMounted ? (
        <ReaderQueryView params={route.params} />
      ) : (
        <>
          <PlaceholderHeader />
          <LoadingState />
        </>
      )}
    </Screen>
  );
}
