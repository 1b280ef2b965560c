import { useMemo, useState } from 'react';
import type { CaseContents } from '@/features/case-package/caseContents';
import { selectContents, type Disclosure } from '@/features/case-package/selectContents';
import { summarizeContents, type ContentsSummary } from '@/features/case-package/summarizeContents';

interface ExportOptions {
  /** Null for the whole case. */
  transcriptId: string | null;
  setTranscriptId: (transcriptId: string | null) => void;
  /** Null until the user chooses. */
  disclosure: Disclosure | null;
  setDisclosure: (disclosure: Disclosure) => void;
  excludedExhibitIds: ReadonlySet<string>;
  setExcludedExhibitIds: (exhibitIds: ReadonlySet<string>) => void;
  availableExhibits: CaseContents['exhibits'];
  /** What the package will hold. Until the user chooses, that is without notes. */
  selectedContents: CaseContents;
  selectedSummary: ContentsSummary;
  /** The counts before notes are removed. */
  completeSummary: ContentsSummary;
}

export function useExportOptions(
  contents: CaseContents,
  initialTranscriptId: string | null,
): ExportOptions {
  const [transcriptId, setTranscriptId] = useState(initialTranscriptId);
  const [disclosure, setDisclosure] = useState<Disclosure | null>(null);
  const [excludedExhibitIds, setExcludedExhibitIds] = useState<ReadonlySet<string>>(new Set());

  const completeSummary = useMemo(
    () => summarizeContents(selectContents(contents, transcriptId, 'everything')),
    [contents, transcriptId],
  );
  const availableContents = useMemo(
    () => selectContents(contents, transcriptId, disclosure ?? 'withoutNotes'),
    [contents, transcriptId, disclosure],
  );
  const selectedContents = useMemo(
    () => ({
      ...availableContents,
      exhibits: availableContents.exhibits.filter(({ id }) => !excludedExhibitIds.has(id)),
    }),
    [availableContents, excludedExhibitIds],
  );
  const selectedSummary = useMemo(() => summarizeContents(selectedContents), [selectedContents]);

  return {
    transcriptId,
    setTranscriptId,
    disclosure,
    setDisclosure,
    excludedExhibitIds,
    setExcludedExhibitIds,
    availableExhibits: availableContents.exhibits,
    selectedContents,
    selectedSummary,
    completeSummary,
  };
}
