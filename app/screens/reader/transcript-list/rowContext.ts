import { createContext } from 'react';
import type { GestureResponderEvent } from 'react-native';
import type { LinePosition } from '@/data/ranges/lineRange';
import type { ExhibitMention } from '@/features/exhibits/findExhibitMentions';
import { useRequiredContext } from '@/hooks/appContext';
import type { ReaderMetrics } from '@/components/testimony/lineMetrics';

/** What a touch on a line does. Each function keeps its identity. */
export interface LineActions {
  /** Call at the start of every touch on the transcript. */
  handleTouchStart(event: GestureResponderEvent): void;
  /** Opens the popover of marked text, or else selects. */
  pressText(position: LinePosition): void;
  openPopover(position: LinePosition): void;
  selectLine(position: LinePosition): void;
  selectQuestionAndAnswer(position: LinePosition): void;
  designateSelection(): void;
  openMention(mention: ExhibitMention): void;
}

/** A change of this value renders every row again, so it holds nothing that changes often. */
export interface RowEnvironment {
  metrics: ReaderMetrics;
  actions: LineActions;
}

export const RowContext = createContext<RowEnvironment | null>(null);

/** Tells whether the case has an exhibit that `mention` can refer to. */
export const ExhibitLinkContext = createContext<(mention: ExhibitMention) => boolean>(() => false);

export function useRowEnvironment(): RowEnvironment {
  return useRequiredContext(RowContext);
}
