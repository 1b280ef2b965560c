import { useMemo, useRef } from 'react';
import { Keyboard } from 'react-native';
import { isStraySecondTouch } from '@/components/ui/useDoubleTapGuard';
import { createLineRange, type LinePosition } from '@/data/ranges/lineRange';
import type { ExhibitMention } from '@/features/exhibits/findExhibitMentions';
import { findLineItems } from '@/features/reader/loadReaderContent';
import { expandToQuestionAndAnswer } from '@/features/testimony/expandToQuestionAndAnswer';
import { useData } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useToast } from '@/hooks/useToast';
import { LinePopover } from '@/screens/reader/components/LinePopover';
import { useDesignateSelection } from '@/screens/reader/hooks/designationHooks';
import { useExhibitPane } from '@/screens/reader/hooks/useExhibitPane';
import { pauseHandsFree } from '@/screens/reader/stores/panelStore';
import { useReaderOverlay, useReaderStores } from '@/screens/reader/stores/readerStores';
import type { LineActions } from './rowContext';

export function useLineActions(
  chooseExhibit: (mention: ExhibitMention) => Promise<string | null>,
): LineActions {
  const data = useData();
  const { transcriptId, content, selection, viewport, panels } = useReaderStores();
  const openOverlay = useReaderOverlay();
  const designateSelection = useDesignateSelection();
  const { openFromMention } = useExhibitPane();
  const { dismissToast } = useToast();
  const isTouchIgnoredRef = useRef(false);

  const openPopover = useAction(async (position: LinePosition) => {
    // On a phone, the toast of a new designation would cover the popover's tools.
    dismissToast({ keepsUndo: true });
    panels.setState({ popoverRequest: { position }, uncoveredArea: null });
    await openOverlay((close) => <LinePopover position={position} onClose={close} />);
    panels.setState({ popoverRequest: null });
  });

  const selectQuestionAndAnswer = useAction(async (position: LinePosition) => {
    const [range] = await expandToQuestionAndAnswer(data.database, transcriptId, [
      createLineRange(position),
    ]);
    if (range) selection.getState().selectRange(range, position);
  });

  const openMention = useAction(async (mention: ExhibitMention) => {
    const exhibitId = await chooseExhibit(mention);
    const [mentionPosition] = mention.spans;
    if (exhibitId !== null && mentionPosition) openFromMention(exhibitId, mentionPosition);
  });

  return useMemo(() => {
    /** Runs `action`, unless the press paused hands-free reading or is a double tap's second. */
    function handlePress(action: () => unknown): void {
      const isIgnored = isTouchIgnoredRef.current || pauseHandsFree(panels);
      isTouchIgnoredRef.current = false;
      if (isIgnored) return;
      Keyboard.dismiss();
      viewport.getState().clearFocus();
      action();
    }

    return {
      handleTouchStart(event) {
        isTouchIgnoredRef.current = pauseHandsFree(panels) || isStraySecondTouch(event);
      },
      pressText: (position) =>
        handlePress(() => {
          const { range, selectLine } = selection.getState();
          if (!range && panels.getState().handleVideoLinePress?.(position)) return;
          const isMarked =
            Object.values(findLineItems(content.getState(), position)).flat().length > 0;
          return !range && isMarked ? openPopover(position) : selectLine(position);
        }),
      openPopover: (position) => handlePress(() => openPopover(position)),
      selectLine: (position) => handlePress(() => selection.getState().selectLine(position)),
      selectQuestionAndAnswer: (position) => handlePress(() => selectQuestionAndAnswer(position)),
      openMention: (mention) => handlePress(() => openMention(mention)),
      designateSelection,
    };
  }, [
    content,
    designateSelection,
    openMention,
    openPopover,
    panels,
    selectQuestionAndAnswer,
    selection,
    viewport,
  ]);
}
