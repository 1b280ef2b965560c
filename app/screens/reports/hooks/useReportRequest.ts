import { useMemo, useState } from 'react';
import type { ReportRequest } from '@/features/reports/reportRequest';
import { useSettings } from '@/hooks/appContext';
import type { RouteParams } from '@/navigation/routes';

export interface ReportRequestState {
  request: ReportRequest;
  updateRequest: (changes: Partial<ReportRequest>) => void;
}

export function useReportRequest({
  caseId,
  transcriptId,
  type = 'summary',
}: RouteParams['Reports']): ReportRequestState {
  const defaultFormat = useSettings((settings) => settings.defaultReportFormat);
  const [choices, setChoices] = useState<ReportRequest>({
    caseId,
    type,
    format: defaultFormat,
    scope: transcriptId ? { kind: 'transcript', transcriptId } : { kind: 'case' },
    issueCodeIds: [],
    includeMarkup: true,
    includeNotes: true,
    groupBy: 'transcript',
    isCondensed: false,
  });
  // An annotated transcript usually leaves the firm, so its notes have their own switch, initially off.
  const [includeAnnotatedNotes, setIncludeAnnotatedNotes] = useState(false);
  const isAnnotated = choices.type === 'annotated';

  const request = useMemo(
    () => (isAnnotated ? { ...choices, includeNotes: includeAnnotatedNotes } : choices),
    [choices, isAnnotated, includeAnnotatedNotes],
  );

  function updateRequest(changes: Partial<ReportRequest>): void {
    if (isAnnotated && changes.includeNotes !== undefined) {
      setIncludeAnnotatedNotes(changes.includeNotes);
    } else {
      setChoices((lastChoices) => ({ ...lastChoices, ...changes }));
    }
  }

  return { request, updateRequest };
}
