import { countBy, uniq } from 'es-toolkit';
import { getWitnessKey } from '@/data/core/names';
import type { ProgressOptions } from '@/data/core/progress';
import type { ReportDetails } from '@/data/core/report';
import type { WordContent } from '@/data/core/wordContent';
import { layOutMarkedTranscripts } from '@/features/reports/marked-transcript/layOutMarkedTranscripts';
import type { LegendEntry } from '@/features/reports/marked-transcript/markedTranscript';
import { layOutTables } from '@/features/reports/pdf/layOutTables';
import {
  formatCell,
  type ReportContent,
  type ReportDocument,
  type ReportHeaderField,
} from '@/features/reports/reportDocument';
import type { OutputContext } from '@/features/testimony/quoteLines';
import { formatDeponentAndVolume } from '@/features/transcripts/transcriptLabels';
import { formatTrialSetLabel } from '@/features/trial-designations/trialSets';
import { t } from '@/i18n';
import { buildChart, OPTIONAL_COLUMNS, type OptionalColumn } from './buildChart';
import { buildMarkedTranscripts } from './buildMarkedTranscripts';
import { buildRangeList, formatRangeList, type OnCueIds, type RangeListFormat } from './rangeList';
import {
  loadServedCase,
  type ServedCase,
  type ServedSelection,
  type ServedTranscript,
} from './servedCase';
import { loadChartRunTimes } from './servedRunTimes';

export const TRIAL_EXPORT_TYPES = ['designationChart', 'markedTranscript', 'rangeList'] as const;

export interface TrialExportRequest extends ServedSelection {
  type: (typeof TRIAL_EXPORT_TYPES)[number];
  /** For the chart and the marked transcript. */
  columns: readonly OptionalColumn[];
  /** For the chart. */
  format: 'xlsx' | 'docx' | 'pdf';
  /** For the chart. */
  showsRunTimes: boolean;
  hasDesignatedPagesOnly: boolean;
  listFormat: RangeListFormat;
  onCueIds: OnCueIds;
  keepsSharedLines: boolean;
}

/** Returns the request with which the export form opens: the whole case as a spreadsheet chart. */
export function createDefaultRequest(caseId: string, setIds: string[]): TrialExportRequest {
  return {
    caseId,
    type: 'designationChart',
    setIds,
    scope: { kind: 'case' },
    columns: OPTIONAL_COLUMNS,
    format: 'xlsx',
    showsRunTimes: false,
    hasDesignatedPagesOnly: true,
    listFormat: 'plain',
    onCueIds: {},
    keepsSharedLines: false,
  };
}

interface ExportContext {
  data: OutputContext;
  request: TrialExportRequest;
  servedCase: ServedCase;
  details: ReportDetails;
  signal: AbortSignal | undefined;
}

function listPartyFields(sets: ServedCase['sets']): ReportHeaderField[] {
  return (['affirmative', 'counter'] as const).flatMap((kind) => {
    const partyNames = uniq(sets.filter((set) => set.kind === kind).map((set) => set.partyName));
    if (partyNames.length === 0) return [];
    return { label: t(`trial.export.partyFact.${kind}`), value: partyNames.join('; ') };
  });
}

async function buildChartContent(context: ExportContext): Promise<ReportContent | null> {
  const { data, request, servedCase, details, signal } = context;
  const showsCounters = request.columns.includes('counter');
  const runTimes = request.showsRunTimes
    ? await loadChartRunTimes(data.database, servedCase.transcripts, showsCounters)
    : null;
  const worksheets = await buildChart(servedCase, request.columns, signal, runTimes?.runTimeById);
  if (worksheets.length === 0) return null;
  if (runTimes) worksheets.push(runTimes.worksheet);
  const sets = servedCase.sets.filter(({ kind }) => kind === 'affirmative' || showsCounters);
  if (request.format === 'pdf') {
    return layOutTables(details, listPartyFields(sets), worksheets, signal);
  }
  const captionRows = [servedCase.caseName, uniq(sets.map(formatTrialSetLabel)).join('; ')];
  if (request.format === 'docx') {
    const wordContent: WordContent = {
      title: details.title,
      subtitles: captionRows,
      isLandscape: true,
      repeatsHeadings: true,
      columns: worksheets[0]?.columns ?? null,
      sections: worksheets.map(({ titleRows, rows }) => ({
        heading: titleRows.join(' '),
        rows: rows.map((row) => row.map((cell) => [{ style: 'body', text: formatCell(cell) }])),
      })),
    };
    return { format: 'docx', wordContent };
  }
  return {
    format: 'xlsx',
    worksheets: worksheets.map((worksheet) => ({
      ...worksheet,
      titleRows: [...captionRows, ...worksheet.titleRows],
    })),
  };
}

function createLegend({ sets, transcripts }: ServedCase): LegendEntry[] {
  const designations = transcripts.flatMap((transcript) => transcript.designations);
  const countBySetIndex = countBy(designations, ({ set }) => sets.indexOf(set));
  return sets.map((set, setIndex) => ({
    color: set.color,
    label: formatTrialSetLabel(set),
    detail: t('common.designationCount', { count: countBySetIndex[setIndex] ?? 0 }),
  }));
}

async function buildMarkedContent(context: ExportContext): Promise<ReportContent> {
  const { data, request, servedCase, details, signal } = context;
  const transcripts = await buildMarkedTranscripts(data.database, servedCase, request, signal);
  const headerFields = [
    {
      label: t('trial.export.transcriptsFact'),
      value: transcripts.map(({ title }) => title).join('; '),
    },
    {
      label: t('trial.export.pages'),
      value: t(
        request.hasDesignatedPagesOnly ? 'trial.export.designatedPages' : 'trial.export.allPages',
      ),
    },
  ];
  const legend = createLegend(servedCase);
  return layOutMarkedTranscripts({
    details,
    headerFields,
    legend,
    transcripts,
    isCondensed: false,
  });
}

async function buildListContent(context: ExportContext): Promise<ReportContent | null> {
  const { data, request, servedCase } = context;
  const rangeList = await buildRangeList(data.database, servedCase, request);
  if (rangeList.sections.every(({ ranges }) => ranges.length === 0)) return null;
  return { format: 'txt', lines: formatRangeList(rangeList, request.listFormat, request.onCueIds) };
}

function formatSubject(transcripts: readonly ServedTranscript[]): string {
  const [first] = transcripts;
  const witnessCount = new Set(transcripts.map(({ deponent }) => getWitnessKey(deponent))).size;
  if (!first || witnessCount > 1) return t('trial.export.witnessCount', { count: witnessCount });
  return transcripts.length === 1 ? formatDeponentAndVolume(first) : first.deponent;
}

function createDetails(
  request: TrialExportRequest,
  { caseName, transcripts }: ServedCase,
): ReportDetails {
  const { caseId, type, scope } = request;
  return {
    caseId,
    caseName,
    type,
    scope,
    issueCodeIds: [...request.setIds],
    includeMarkup: false,
    hasWorkProduct: false,
    title: t(`trial.export.titles.${type === 'rangeList' ? request.listFormat : type}`),
    subject: formatSubject(transcripts),
    createdAt: new Date().toISOString(),
  };
}

/** Resolves to null if the export would be empty. */
type ExportBuilder = (
  data: OutputContext,
  request: TrialExportRequest,
  options: ProgressOptions,
) => Promise<ReportDocument | null>;

/** `buildContent` receives only the served case, which the court's allowlist has filtered. */
function createExportBuilder(
  buildContent: (context: ExportContext) => Promise<ReportContent | null>,
): ExportBuilder {
  return async (data, request, { signal }) => {
    const servedCase = await loadServedCase(data.database, request);
    if (servedCase.transcripts.length === 0) return null;
    const details = createDetails(request, servedCase);
    const content = await buildContent({ data, request, servedCase, details, signal });
    return content && { details, content };
  };
}

export const buildChartExport = createExportBuilder(buildChartContent);
export const buildMarkedTranscriptExport = createExportBuilder(buildMarkedContent);
export const buildRangeListExport = createExportBuilder(buildListContent);
