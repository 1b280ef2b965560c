import { useMemo } from 'react';
import { createLineRange, type LinePosition, type LineRange } from '@/data/ranges/lineRange';
import { useSizeClass } from '@/design/useSizeClass';
import { countLinesInRange } from '@/features/reader/pageNavigation';
import { useToast } from '@/hooks/useToast';
import { useReaderStores } from '@/screens/reader/stores/readerStores';

/** The lines that stay in view above the pane on the smallest phone, when each of them wraps. */
const UNCOVERED_LINE_COUNT = 3;

interface ExhibitPaneActions {
  /** Opens an exhibit from its link on the line at `mentionPosition`, and keeps that line in view. */
  openFromMention(exhibitId: string, mentionPosition: LinePosition): void;
  jumpToMention(range: LineRange): void;
  /** Also undoes the pane's jumps, unless the user has resumed reading after one. */
  closePane(): void;
}

export function useExhibitPane(): ExhibitPaneActions {
  const { numbering, panels, viewport } = useReaderStores();
  const { showError } = useToast();
  const { isCompact } = useSizeClass();

  return useMemo(() => {
    function jumpToMention(range: LineRange, isCovered = false): void {
      const state = viewport.getState();
      if (!panels.getState().exhibitOrigin || !state.isTemporaryJump) {
        panels.setState({ exhibitOrigin: state });
      }
      state.jumpToRange(range, { isCovered }).catch(showError);
    }

    return {
      jumpToMention,
      openFromMention(exhibitId, mentionPosition) {
        const linesFromTop = createLineRange(viewport.getState().topRow.position, mentionPosition);
        const willBeCovered =
          isCompact &&
          panels.getState().exhibitPane === null &&
          countLinesInRange(numbering, linesFromTop) > UNCOVERED_LINE_COUNT;
        panels.setState({ exhibitPane: { exhibitId, mentionPosition } });
        if (willBeCovered) jumpToMention(createLineRange(mentionPosition), true);
      },
      closePane() {
        const { exhibitOrigin } = panels.getState();
        const { isTemporaryJump, restoreSnapshot } = viewport.getState();
        panels.setState({ exhibitPane: null, exhibitOrigin: null });
        if (exhibitOrigin && isTemporaryJump) restoreSnapshot(exhibitOrigin).catch(showError);
      },
    };
  }, [isCompact, numbering, panels, showError, viewport]);
}
