import { useMemo, useState } from 'react';
import type { IssueCode, Transcript } from '@/data/core/entities';
import type { Report } from '@/data/core/report';
import type { SqlReader } from '@/data/database/Database';
import { getCase } from '@/data/repositories/caseRepository';
import { listIssueCodes } from '@/data/repositories/issueCodeRepository';
import { listReports } from '@/data/repositories/reportRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { listAuthors, type Author } from '@/features/merging/authors';
import type { ReportRequest } from '@/features/reports/reportDocument';
import { useSettings } from '@/hooks/appContext';
import type { RouteParams } from '@/navigation/routes';

/** The options of the Reports form, and the saved reports. */
export interface ReportsOverview {
  caseName: string;
  transcripts: Transcript[];
  issueCodes: IssueCode[];
  authors: Author[];
  savedReports: Report[];
}

export async function loadReportsOverview(
  sql: SqlReader,
  caseId: string,
  ownName: string | null,
): Promise<ReportsOverview> {
  return {
    caseName: (await getCase(sql, caseId)).name,
    transcripts: await listTranscripts(sql, caseId),
    issueCodes: await listIssueCodes(sql, caseId),
    authors: await listAuthors(sql, caseId, ownName),
    savedReports: await listReports(sql, caseId),
  };
}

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
