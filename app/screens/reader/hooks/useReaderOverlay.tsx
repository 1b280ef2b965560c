import { useCallback } from 'react';
import { useOverlay, type OpenOverlay } from '@/hooks/useOverlay';
import { pauseHandsFree } from '@/screens/reader/stores/panelStore';
import { ReaderContext, useReaderStores } from '@/screens/reader/stores/readerStores';

/** As useOverlay, with the Reader's stores available inside. It pauses hands-free reading. */
export function useReaderOverlay(): OpenOverlay {
  const openOverlay = useOverlay();
  const stores = useReaderStores();
  return useCallback<OpenOverlay>(
    (render) => {
      pauseHandsFree(stores.panels);
      return openOverlay((close) => <ReaderContext value={stores}>{render(close)}</ReaderContext>);
    },
    [openOverlay, stores],
  );
}
