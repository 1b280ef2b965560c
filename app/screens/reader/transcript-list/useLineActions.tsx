import { useMemo, useRef } from 'react';
import { Keyboard } from 'react-native';
import { createLineRange, type LinePosition } from '@/data/ranges/lineRange';
import type { ExhibitMention } from '@/features/exhibits/findExhibitMentions';
import { expandToQuestionAndAnswer } from '@/features/testimony/expandToQuestionAndAnswer';
import { useData } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { LinePopover } from '@/screens/reader/components/LinePopover';
import { useDesignateSelection } from '@/screens/reader/hooks/useDesignateSelection';
import { useExhibitPane } from '@/screens/reader/hooks/useExhibitPane';
import { useReaderOverlay } from '@/screens/reader/hooks/useReaderOverlay';
import { pauseHandsFree } from '@/screens/reader/stores/panelStore';
import { useReaderStores } from '@/screens/reader/stores/readerStores';
import type { Anchor } from '@/components/overlays/Sheet';
import type { LineActions } from './rowContext';

export function useLineActions(
  chooseExhibit: (mention: ExhibitMention) => Promise<string | null>,
): LineActions {
  const data = useData();
  const { transcriptId, content, selection, viewport, panels } = useReaderStores();
  const openOverlay = useReaderOverlay();
  const designateSelection = useDesignateSelection();
  const { openFromMention } = useExhibitPane();
  const hasTouchPausedRef = useRef(false);

  const openPopover = useAction((position: LinePosition, anchor?: Anchor) =>
    openOverlay((close) => <LinePopover position={position} anchor={anchor} onClose={close} />),
  );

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
    /** Runs `action` for a press, unless that press only paused hands-free reading. */
    function handlePress(action: () => unknown): void {
      const hasPaused = hasTouchPausedRef.current || pauseHandsFree(panels);
      hasTouchPausedRef.current = false;
      if (hasPaused) return;
      Keyboard.dismiss();
      viewport.getState().clearFocus();
      action();
    }

    return {
      handleTouchStart() {
        hasTouchPausedRef.current = pauseHandsFree(panels);
      },
      pressText: (position, anchor) =>
        handlePress(() => {
          const { range, selectLine } = selection.getState();
          if (!range && panels.getState().handleVideoLinePress?.(position)) return;
          const { annotationIndex, status, findOutlineCitations } = content.getState();
          const isMarked =
            annotationIndex.getDecoration(position).annotations.length > 0 ||
            findOutlineCitations(createLineRange(position)).length > 0 ||
            status.findErrata(createLineRange(position)).length > 0;
          return !range && isMarked ? openPopover(position, anchor) : selectLine(position);
        }),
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
