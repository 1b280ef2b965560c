import type { Scope, Transcript } from '@/data/core/entities';
import type { ReportDetails, ReportType } from '@/data/core/report';
import { listScopeExaminations } from '@/data/core/scope';
import type { SqlReader } from '@/data/database/Database';
import { getCase } from '@/data/repositories/caseRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { discloseTranscripts, type Audience } from '@/features/outputs/audiences';
import {
  formatExamination,
  formatNamedExamination,
  listWitnessNames,
} from '@/features/witnesses/witnessLabels';
import { t } from '@/i18n';
import {
  formatCalendarDate,
  formatDeponentAndVolume,
  formatTranscriptTitle,
} from '@/features/transcripts/transcriptLabels';
import type { ReportHeaderField } from './reportDocument';

interface ScopedRequest {
  caseId: string;
  type: Exclude<ReportType, 'designationChart' | 'markedTranscript' | 'rangeList'>;
  audience: Audience;
  scope: Scope;
  issueCodeIds?: string[];
  includeMarkup?: boolean;
}

export interface ReportScope {
  /** A builder that adds annotations sets `hasWorkProduct`. */
  details: ReportDetails;
  scopeField: ReportHeaderField;
  /** In report order. */
  transcripts: Transcript[];
}

/** `Deposition of Jordan Doe, Vol. 1 · Mar 3, 2026` */
export function formatTranscriptHeading(transcript: Transcript): string {
  return `${formatTranscriptTitle(transcript)} · ${formatCalendarDate(transcript.date)}`;
}

function describeScope(
  scope: Scope,
  transcripts: readonly Transcript[],
): { subject: string; description: string } {
  const [firstTranscript] = transcripts;
  const witnessName =
    scope.kind === 'witness'
      ? listWitnessNames(transcripts).find(({ id }) => id === scope.witnessId)?.name
      : undefined;
  const [examination] =
    firstTranscript && scope.kind !== 'case' && scope.examinationId !== undefined
      ? listScopeExaminations(firstTranscript, scope)
      : [];
  if (firstTranscript && examination) {
    const name = examination.witnessName ?? formatDeponentAndVolume(firstTranscript);
    return {
      subject: `${name}, ${formatExamination(examination)}`,
      description: `${formatTranscriptHeading(firstTranscript)} · ${formatNamedExamination(examination)}`,
    };
  }
  if (scope.kind === 'transcript' && firstTranscript) {
    const subject = formatDeponentAndVolume(firstTranscript);
    return { subject, description: formatTranscriptHeading(firstTranscript) };
  }
  const subject = witnessName ?? t('reports.facts.wholeCase');
  const description = t('reports.facts.scopeWithCount', { subject, count: transcripts.length });
  return { subject, description };
}

/** Reads the transcripts that a report covers, and the names for its title block. */
export async function loadReportScope(
  sql: SqlReader,
  { caseId, type, audience, scope, issueCodeIds = [], includeMarkup = false }: ScopedRequest,
): Promise<ReportScope> {
  const { name: caseName } = await getCase(sql, caseId);
  const transcripts = discloseTranscripts(await listTranscripts(sql, caseId, scope), audience);
  const { subject, description } = describeScope(scope, transcripts);
  const title = t(`reports.titles.${type}`);
  const createdAt = new Date().toISOString();
  return {
    details: {
      caseId,
      caseName,
      type,
      scope,
      issueCodeIds,
      includeMarkup,
      hasWorkProduct: false,
      title,
      subject,
      createdAt,
    },
    scopeField: { label: t('reports.facts.scope'), value: description },
    transcripts,
  };
}
