import { useMemo, useState } from 'react';
import type { CaseContents } from '@/features/case-package/caseContents';
import type { PackageRequest } from '@/features/case-package/exportCasePackage';
import { selectContents, type PackageAudience } from '@/features/case-package/selectContents';
import { summarizeContents, type ContentsSummary } from '@/features/case-package/summarizeContents';
import type { ExportableCase } from '@/features/merging/packageHistory';

interface ExportChoices {
  type: PackageRequest['type'];
  /** Null until the user chooses. */
  audience: PackageAudience | null;
  /** Null for the whole case. */
  transcriptId: string | null;
  addedExhibitIds: readonly string[];
  excludedExhibitIds: ReadonlySet<string>;
  excludedIssueCodeIds: ReadonlySet<string>;
}

interface ExportOptions {
  choices: ExportChoices;
  updateChoices: (changes: Partial<ExportChoices>) => void;
  /** Until the user chooses an audience, this and the contents are those for an expert. */
  request: Omit<PackageRequest, 'author'>;
  /** The contents before the user unchecks any code or exhibit. */
  availableContents: CaseContents;
  selectedContents: CaseContents;
  selectedSummary: ContentsSummary;
  /** The counts of a package for the team. */
  completeSummary: ContentsSummary;
}

export function useExportOptions(
  caseContents: ExportableCase,
  initialTranscriptId: string | null,
): ExportOptions {
  const [choices, setChoices] = useState<ExportChoices>({
    type: 'casePackage',
    audience: null,
    transcriptId: initialTranscriptId,
    addedExhibitIds: [],
    excludedExhibitIds: new Set(),
    excludedIssueCodeIds: new Set(),
  });
  const { transcriptId, addedExhibitIds } = choices;
  const audience = choices.audience ?? 'expert';

  const completeSummary = useMemo(
    () => summarizeContents(selectContents(caseContents, { audience: 'team', transcriptId })),
    [caseContents, transcriptId],
  );
  const availableContents = useMemo(
    () => selectContents(caseContents, { audience, transcriptId, addedExhibitIds }),
    [caseContents, audience, transcriptId, addedExhibitIds],
  );
  const selection = useMemo(() => {
    const request: ExportOptions['request'] = {
      ...choices,
      caseContents,
      audience,
      // The team's package has no checkboxes for codes, and holds all of them.
      excludedIssueCodeIds: audience === 'expert' ? choices.excludedIssueCodeIds : undefined,
    };
    const selectedContents = selectContents(caseContents, request);
    return { request, selectedContents, selectedSummary: summarizeContents(selectedContents) };
  }, [caseContents, choices, audience]);

  return {
    ...selection,
    choices,
    updateChoices: (changes) => setChoices((lastChoices) => ({ ...lastChoices, ...changes })),
    availableContents,
    completeSummary,
  };
}
