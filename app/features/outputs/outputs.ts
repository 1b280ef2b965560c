import type { ReportFormat } from '@/data/core/entities';
import type { ProgressOptions } from '@/data/core/progress';
import type { DataContext } from '@/data/dataContext';
import { getTranscript } from '@/data/repositories/transcriptRepository';
import { exportCasePackage, type PackageRequest } from '@/features/case-package/exportCasePackage';
import {
  buildCiteCheckReport,
  type CiteCheckReportRequest,
} from '@/features/cite-check/buildCiteCheckReport';
import { buildExcerpts, type ExcerptsRequest } from '@/features/excerpts/buildExcerpts';
import {
  buildOutlineDocument,
  type OutlineRequest,
} from '@/features/outlines/buildOutlineDocument';
import { buildSearchReport, type SearchReportRequest } from '@/features/reports/buildSearchReport';
import { buildSlide, type SlideRequest } from '@/features/reports/buildSlide';
import { buildDesignationReport } from '@/features/reports/listing/buildDesignationReport';
import { buildAnnotatedTranscript } from '@/features/reports/marked-transcript/buildAnnotatedTranscript';
import type { ReportDocument, ReportRequest } from '@/features/reports/reportDocument';
import { buildDigest } from '@/features/reports/word/buildDigest';
import { OutputReader, type OutputContext } from '@/features/testimony/quoteLines';
import { TextRedactor } from '@/features/testimony/TextRedactor';
import {
  buildChartExport,
  buildMarkedTranscriptExport,
  buildRangeListExport,
  type TrialExportRequest,
} from '@/features/trial-designations/exports/buildTrialExport';
import { t } from '@/i18n';
import type { PickedFile } from '@/platform/fileSystem';
import type { Audience } from './audiences';

/** A request for an output that generateReport writes, and that can be previewed and saved. */
export type DocumentRequest = (
  | ReportRequest
  | OutlineRequest
  | SlideRequest
  | ExcerptsRequest
  | SearchReportRequest
  | CiteCheckReportRequest
  | TrialExportRequest
) & {
  /** Removes restricted testimony, and any other text that repeats its words. */
  isRedacted?: boolean;
};

export type OutputRequest = DocumentRequest | PackageRequest;

type OutputType = OutputRequest['type'];

/** A package is streamed to its file. A document is null if there is nothing to report. */
type BuiltOutput<Type extends OutputType> = Type extends PackageRequest['type']
  ? PickedFile
  : ReportDocument | null;

interface OutputDefinition<Type extends OutputType> {
  /** If there are several, the request has a `format`. */
  formats: readonly (ReportFormat | 'zip')[];
  /** If there are several, the request has an `audience`. */
  audiences: readonly Audience[];
  build: (
    data: OutputContext,
    request: OutputRequest & { type: Type },
    options: ProgressOptions,
  ) => Promise<BuiltOutput<Type>>;
}

export const LISTING_FORMATS = ['pdf', 'txt', 'xlsx'] as const;

/** Every file that the app makes from a case. outputs.test.ts checks each entry for leaks. */
export const OUTPUTS: { [Type in OutputType]: OutputDefinition<Type> } = {
  summary: {
    formats: LISTING_FORMATS,
    audiences: ['team', 'expert'],
    build: buildDesignationReport,
  },
  detailed: {
    formats: LISTING_FORMATS,
    audiences: ['team', 'expert'],
    build: buildDesignationReport,
  },
  annotated: { formats: ['pdf'], audiences: ['team', 'expert'], build: buildAnnotatedTranscript },
  digest: { formats: ['docx'], audiences: ['team', 'expert'], build: buildDigest },
  outline: { formats: ['docx'], audiences: ['team'], build: buildOutlineDocument },
  searchResults: { formats: LISTING_FORMATS, audiences: ['team'], build: buildSearchReport },
  citeCheck: { formats: LISTING_FORMATS, audiences: ['team'], build: buildCiteCheckReport },
  slide: { formats: ['pdf'], audiences: ['court'], build: buildSlide },
  excerpts: { formats: ['pdf'], audiences: ['court'], build: buildExcerpts },
  designationChart: {
    formats: ['xlsx', 'docx', 'pdf'],
    audiences: ['court'],
    build: buildChartExport,
  },
  markedTranscript: { formats: ['pdf'], audiences: ['court'], build: buildMarkedTranscriptExport },
  rangeList: { formats: ['txt'], audiences: ['court'], build: buildRangeListExport },
  casePackage: { formats: ['zip'], audiences: ['team', 'expert'], build: exportCasePackage },
  reviewFile: { formats: ['zip'], audiences: ['team', 'expert'], build: exportCasePackage },
};

async function loadRedactor(
  { database }: DataContext,
  request: DocumentRequest,
  signal?: AbortSignal,
): Promise<TextRedactor> {
  const { caseId } =
    'caseId' in request ? request : await getTranscript(database, request.transcriptId);
  return TextRedactor.load(database, caseId, signal);
}

/** Builds an output, and records in a document's details which testimony it quotes. */
export async function buildOutput<Type extends OutputType>(
  data: DataContext,
  request: OutputRequest & { type: Type },
  options: ProgressOptions = {},
): Promise<BuiltOutput<Type>> {
  const definition: OutputDefinition<Type> = OUTPUTS[request.type as Type];
  const anyRequest: OutputRequest = request;
  const redactor =
    'isRedacted' in anyRequest && anyRequest.isRedacted
      ? await loadRedactor(data, anyRequest, options.signal)
      : null;
  const reader = new OutputReader(data.database, redactor);
  const output = await definition.build({ ...data, database: reader }, request, options);
  const anyOutput: BuiltOutput<OutputType> = output;
  if (anyOutput && 'details' in anyOutput) {
    const { details } = anyOutput;
    details.quotedTestimony = await reader.summarizeQuotations();
    if (redactor) details.subject = t('testimony.redactedSubject', { subject: details.subject });
  }
  return output;
}
