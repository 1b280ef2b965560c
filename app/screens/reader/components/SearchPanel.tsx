import { groupBy } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';
import type { LineRange } from '@/data/ranges/lineRange';
import { getLineKey } from '@/features/reader/readerRows';
import { useToast } from '@/hooks/useToast';
import { closeSearch, type MatchSpan } from '@/screens/reader/stores/panelStore';
import { useContent, usePanels, useReaderStores } from '@/screens/reader/stores/readerStores';
import { getCurrentPosition } from '@/screens/reader/stores/viewportStore';
import { SearchBar } from './SearchBar';

/** Connects the search bar to the transcript, while the search is open. */
export function SearchPanel(): ReactNode {
  const { viewport, panels } = useReaderStores();
  const { showError } = useToast();
  const transcript = useContent((content) => content.transcript);
  const search = usePanels((state) => state.search);

  const callbacks = useMemo(
    () => ({
      getPosition: () => getCurrentPosition(viewport.getState()),
      onMatchesChange: (spans: readonly MatchSpan[]) =>
        panels.setState({ searchMatchesByLineKey: groupBy(spans, getLineKey) }),
      onJump: (range: LineRange) => void viewport.getState().jumpToRange(range).catch(showError),
      onClose: () => closeSearch(panels),
    }),
    [panels, showError, viewport],
  );

  return (
    search && (
      <SearchBar
        transcript={transcript}
        initialQuery={search.query}
        isWholeWord={search.isWholeWord}
        role={search.role}
        mode={search.mode}
        {...callbacks}
      />
    )
  );
}
