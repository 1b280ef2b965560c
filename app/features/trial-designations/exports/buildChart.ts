import { formatCitation } from '@/data/ranges/lineRange';
import { createYieldPoint } from '@/data/core/progress';
import type { Worksheet } from '@/data/core/report';
import { formatRunTimeInWords, type RunTime } from '@/features/video/runTimes';
import { t } from '@/i18n';
import { formatDeponentAndVolume } from '@/features/transcripts/transcriptLabels';
import { groupByAnsweredId } from '@/features/trial-designations/counterDesignations';
import { formatObjections, formatRuling } from '@/features/trial-designations/trialRecord';
import { formatTrialSetLabel } from '@/features/trial-designations/trialSets';
import {
  formatDatedTitle,
  type AnsweredDesignation,
  type ServedCase,
  type ServedDesignation,
} from './servedCase';

/** The columns that the user can check. The designation column is always present. */
export const OPTIONAL_COLUMNS = [
  'objection',
  'response',
  'counter',
  'counterObjection',
  'ruling',
] as const;
export type OptionalColumn = (typeof OPTIONAL_COLUMNS)[number];

/** A designation with its first counter, a further counter, or a counter that answers none. */
interface ChartRow {
  designation?: ServedDesignation;
  counter?: ServedDesignation;
  /** What the counter answers, if that has no row of its own. */
  answered?: AnsweredDesignation;
  /** Repeats the designation on its further rows, so that each row can be read and sorted alone. */
  isContinuation?: boolean;
}

type ColumnKey =
  | OptionalColumn
  | 'designation'
  | 'party'
  | 'counterParty'
  | 'counterResponse'
  | 'counterRuling'
  | 'runTime'
  | 'counterRunTime';

interface ColumnDefinition {
  key: ColumnKey;
  /** In characters. */
  width: number;
  isShown: boolean;
  formatCell: (row: ChartRow) => string;
}

function createChartRows(
  designations: readonly ServedDesignation[],
  otherDesignationById: ReadonlyMap<string, AnsweredDesignation>,
  showsCounters: boolean,
): ChartRow[] {
  const isAffirmative = ({ set }: ServedDesignation): boolean => set.kind === 'affirmative';
  const affirmativeIds = new Set(designations.filter(isAffirmative).map(({ id }) => id));
  const counters = showsCounters ? designations.filter((item) => !isAffirmative(item)) : [];
  const countersByAnsweredId = groupByAnsweredId(counters);
  return designations.flatMap((item): ChartRow[] => {
    if (!isAffirmative(item)) {
      if (!showsCounters) return [];
      const rows = item.answeredIds.flatMap((id) => {
        const answeredDesignation = otherDesignationById.get(id);
        return answeredDesignation ? [{ counter: item, answered: answeredDesignation }] : [];
      });
      const isListed = rows.length > 0 || item.answeredIds.some((id) => affirmativeIds.has(id));
      return isListed ? rows : [{ counter: item }];
    }
    const linkedCounters = countersByAnsweredId.get(item.id) ?? [undefined];
    return linkedCounters.map((counter, index) => ({
      designation: item,
      counter,
      isContinuation: index > 0,
    }));
  });
}

type CellFormatter = (designation: ServedDesignation) => string;

const formatRange: CellFormatter = ({ range }) => formatCitation(range);
const formatParty: CellFormatter = ({ set }) => set.partyName;
const formatObjectionCell: CellFormatter = ({ objections }) => formatObjections(objections);
const formatResponse: CellFormatter = ({ response }) => response ?? '';
const formatRulingCell: CellFormatter = ({ ruling }) => (ruling ? formatRuling(ruling) : '');

/** The row names the set, since the chart's caption lists only the exported ones. */
function formatAnswered({ range, set }: AnsweredDesignation, key: ColumnKey): string {
  return key === 'party' ? set.partyName : `${formatCitation(range)} (${formatTrialSetLabel(set)})`;
}

function listCounters({ transcripts }: ServedCase): ServedDesignation[] {
  return transcripts
    .flatMap(({ designations }) => designations)
    .filter(({ set }) => set.kind === 'counter');
}

function listColumns(
  servedCase: ServedCase,
  checkedColumns: readonly OptionalColumn[],
  runTimeById: ReadonlyMap<string, RunTime>,
): ColumnDefinition[] {
  const counters = listCounters(servedCase);
  const hasSeveralParties = (kind: string): boolean =>
    new Set(servedCase.sets.filter((set) => set.kind === kind).map((set) => set.partyName)).size >
    1;
  const isChecked = (column: OptionalColumn): boolean => checkedColumns.includes(column);

  const defineColumn = (
    key: ColumnKey,
    width: number,
    isShown: boolean,
    format: CellFormatter,
  ): ColumnDefinition => {
    if (key.startsWith('counter')) {
      const formatCell = ({ counter }: ChartRow): string => (counter ? format(counter) : '');
      return { key, width, isShown: isShown && isChecked('counter'), formatCell };
    }
    const isRepeated = key === 'designation' || key === 'party';
    const formatCell = ({ designation, answered, isContinuation }: ChartRow): string => {
      if (answered) return isRepeated ? formatAnswered(answered, key) : '';
      return designation && (isRepeated || !isContinuation) ? format(designation) : '';
    };
    return { key, width, isShown, formatCell };
  };
  const formatRunTime: CellFormatter = ({ id }) =>
    formatRunTimeInWords(runTimeById.get(id) as RunTime);
  // A counter's response and ruling columns appear only if one of their cells has a value.
  const hasResponse = counters.some(({ response }) => response !== null);
  const hasRuling = counters.some(({ ruling }) => ruling !== null);
  return [
    defineColumn('party', 16, hasSeveralParties('affirmative'), formatParty),
    defineColumn('designation', 18, true, formatRange),
    defineColumn('runTime', 16, runTimeById.size > 0, formatRunTime),
    defineColumn('objection', 32, isChecked('objection'), formatObjectionCell),
    defineColumn('response', 32, isChecked('response'), formatResponse),
    defineColumn('counterParty', 16, hasSeveralParties('counter'), formatParty),
    defineColumn('counter', 21, true, formatRange),
    defineColumn('counterRunTime', 16, runTimeById.size > 0, formatRunTime),
    defineColumn('counterObjection', 28, isChecked('counterObjection'), formatObjectionCell),
    defineColumn('counterResponse', 28, isChecked('response') && hasResponse, formatResponse),
    defineColumn('ruling', 14, isChecked('ruling'), formatRulingCell),
    defineColumn('counterRuling', 14, isChecked('ruling') && hasRuling, formatRulingCell),
  ].filter((column) => column.isShown);
}

/**
 * Builds one worksheet for each transcript, with each counter beside the designation that it
 * answers. `runTimeById` is empty, or has every designation.
 */
export async function buildChart(
  servedCase: ServedCase,
  checkedColumns: readonly OptionalColumn[],
  signal?: AbortSignal,
  runTimeById: ReadonlyMap<string, RunTime> = new Map(),
): Promise<Worksheet[]> {
  const yieldIfDue = createYieldPoint(signal);
  const columns = listColumns(servedCase, checkedColumns, runTimeById);
  const worksheetColumns = columns.map(({ key, width }) => ({
    header: t(`trial.chart.columns.${key}`),
    width,
  }));
  // A counter can answer another counter, which is in the counter column.
  const otherDesignationById = new Map(
    [...servedCase.answeredDesignations, ...listCounters(servedCase)].map((item) => [
      item.id,
      item,
    ]),
  );
  const showsCounters = checkedColumns.includes('counter');
  const worksheets: Worksheet[] = [];
  for (const transcript of servedCase.transcripts) {
    const rows: string[][] = [];
    for (const row of createChartRows(
      transcript.designations,
      otherDesignationById,
      showsCounters,
    )) {
      rows.push(columns.map((column) => column.formatCell(row)));
      await yieldIfDue();
    }
    if (rows.length === 0) continue;
    worksheets.push({
      name: formatDeponentAndVolume(transcript),
      titleRows: [formatDatedTitle(transcript)],
      columns: worksheetColumns,
      rows,
    });
  }
  return worksheets;
}
