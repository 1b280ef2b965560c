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
  scope = transcriptId ? { kind: 'transcript', transcriptId } : { kind: 'case' },
  type = 'summary',
  issueCodeIds = [],
}: RouteParams['Reports']): ReportRequestState {
  const defaultFormat = useSettings((settings) => settings.defaultReportFormat);
  const ownName = useSettings((settings) => settings.authorName);
  const [choices, setChoices] = useState<ReportRequest>({
    caseId,
    type,
    audience: 'team',
    format: defaultFormat,
    scope,
    issueCodeIds,
    authorKey: null,
    ownName,
    includeMarkup: true,
    includeNotes: true,
    groupBy: 'transcript',
    isCondensed: false,
  });
  // An annotated transcript usually leaves the firm, so it has an audience setting of its own.
  const [annotatedAudience, setAnnotatedAudience] = useState<ReportRequest['audience']>('expert');
  const isAnnotated = choices.type === 'annotated';

  const request = useMemo(
    () => (isAnnotated ? { ...choices, audience: annotatedAudience } : choices),
    [choices, isAnnotated, annotatedAudience],
  );

  function updateRequest(changes: Partial<ReportRequest>): void {
    if (isAnnotated && changes.audience) setAnnotatedAudience(changes.audience);
    else setChoices((lastChoices) => ({ ...lastChoices, ...changes }));
  }

  return { request, updateRequest };
}
