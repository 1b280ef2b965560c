import { useState } from 'react';
import {
  buildImportPreview,
  type ImportPreview,
} from '@/features/trial-designations/list-import/buildImportPreview';
import {
  createDefaultChoices,
  type ImportChoices,
} from '@/features/trial-designations/list-import/importChoices';
import type { ImportTarget } from '@/features/trial-designations/list-import/importDesignationList';
import type { DesignationList } from '@/features/trial-designations/list-parser/designationList';
import { useQuery, type Query } from '@/hooks/useQuery';

export type Corrections = Partial<Pick<ImportChoices, 'rangesByEntry' | 'transcriptIdByEntry'>>;

export interface ImportPreviewState {
  /** Keeps the previous preview while the next is built, so that the list keeps its position. */
  query: Query<ImportPreview>;
  /** False while `query` shows a preview of earlier choices. */
  isCurrent: boolean;
  choices: ImportChoices;
  assignSection: (sectionId: number, transcriptId: string | null) => void;
  updateChoices: (changes: Partial<ImportChoices>) => void;
  correctEntries: (corrections: Corrections) => void;
}

export function useImportPreview(
  { issueCode, eligibleTranscripts }: ImportTarget,
  list: DesignationList,
): ImportPreviewState {
  const [choices, setChoices] = useState(() =>
    createDefaultChoices(list, issueCode, eligibleTranscripts),
  );
  const query = useQuery(
    (sql, currentChoices: ImportChoices) =>
      buildImportPreview(sql, issueCode.id, list, currentChoices),
    choices,
  );
  const [lastPreview, setLastPreview] = useState(query.value);
  if (query.value && query.value !== lastPreview) setLastPreview(query.value);

  return {
    query: {
      ...query,
      value: query.error === undefined ? (query.value ?? lastPreview) : undefined,
    },
    isCurrent: query.value !== undefined,
    choices,
    assignSection: (sectionId, transcriptId) =>
      setChoices((current) => ({
        ...current,
        transcriptIdBySection: { ...current.transcriptIdBySection, [sectionId]: transcriptId },
      })),
    updateChoices: (changes) => setChoices((current) => ({ ...current, ...changes })),
    correctEntries: ({ rangesByEntry, transcriptIdByEntry }) =>
      setChoices((current) => ({
        ...current,
        rangesByEntry: { ...current.rangesByEntry, ...rangesByEntry },
        transcriptIdByEntry: { ...current.transcriptIdByEntry, ...transcriptIdByEntry },
      })),
  };
}
