import type { LineRange } from '@/data/ranges/lineRange';

export const MAX_OUTLINE_TITLE_LENGTH = 100;

/** Every kind has the same structure. The kind sets the wording, the first view and the export. */
export const OUTLINE_KINDS = ['facts', 'cross', 'chronology'] as const;
export type OutlineKind = (typeof OUTLINE_KINDS)[number];

export interface Outline {
  id: string;
  caseId: string;
  title: string;
  kind: OutlineKind;
  createdAt: string;
}

export interface OutlineItem {
  id: string;
  outlineId: string;
  kind: 'heading' | 'item';
  text: string;
  /** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. */
  date: string | null;
  isChecked: boolean;
  /** A fractional index, compared by code unit. A move changes only the moved item's key. */
  sortKey: string;
  createdAt: string;
}

/**
 * A range of testimony or, if `range` is null, an exhibit. Once its transcript or exhibit is
 * deleted, both ids are null and `deletedSourceName` names it.
 */
export interface OutlineCitation {
  id: string;
  itemId: string;
  transcriptId: string | null;
  range: LineRange | null;
  exhibitId: string | null;
  deletedSourceName: string | null;
  /** A fractional index among the citations of the item. */
  sortKey: string;
  createdAt: string;
}
