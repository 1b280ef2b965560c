import { formatCitation, type LineRange } from '@/data/ranges/lineRange';
import { hasRange, type PageNumbering } from '@/data/ranges/pageNumbering';
import { createYieldPoint } from '@/data/core/progress';
import type { SqlReader } from '@/data/database/Database';
import { listDesignationsOfCode } from '@/data/repositories/designationRepository';
import { getNumbering } from '@/data/repositories/transcriptTextRepository';
import { t } from '@/i18n';
import type {
  DesignationList,
  ListEntry,
  ListSection,
  ParseProblem,
} from '@/features/trial-designations/list-parser/designationList';
import { checkRange, type RangeProblem } from './checkRange';
import type { ImportChoices } from './importChoices';

export type ProblemCause = ParseProblem | RangeProblem['cause'];

type RowState =
  | { status: 'new' | 'repeated' | 'existing'; range: LineRange }
  | { status: 'problem'; cause: ProblemCause; message: string; suggestions: LineRange[][] }
  | { status: 'leftOut' };

export type PreviewRow = RowState & { key: string; entry: ListEntry; transcriptId: string };
export type ProblemRow = Extract<PreviewRow, { status: 'problem' }>;

export interface PreviewSection {
  section: ListSection;
  /** Null if the section is left out, undefined if it is not assigned yet. Neither has rows. */
  transcriptId: string | null | undefined;
  /** The entries in the selected columns. */
  entries: ListEntry[];
  rows: PreviewRow[];
}

export interface ImportPreview {
  sections: PreviewSection[];
  rowCountByStatus: Record<PreviewRow['status'], number>;
  /** Entries with a problem, or in a section without a transcript. */
  unsettledCount: number;
}

export function getRangeKey(transcriptId: string, range: LineRange): string {
  return `${transcriptId} ${formatCitation(range)}`;
}

function checkEntry(
  entry: ListEntry,
  correctedRanges: LineRange[] | undefined,
  numbering: readonly PageNumbering[],
): RowState[] {
  if (correctedRanges?.length === 0) return [{ status: 'leftOut' }];
  if (!correctedRanges && entry.problem !== null) {
    const suggestions = entry.suggestions.filter((ranges) =>
      ranges.every((range) => hasRange(numbering, range)),
    );
    const message = t(`trial.import.problems.${entry.problem}`);
    return [{ status: 'problem', cause: entry.problem, message, suggestions }];
  }
  // A correction is checked too, since its section can be assigned to another transcript later.
  const ranges = correctedRanges ?? (entry.problem === null ? [entry.range] : []);
  const problem = ranges.map((range) => checkRange(range, numbering)).find(Boolean);
  if (problem) return [{ status: 'problem', ...problem }];
  return ranges.map((range) => ({ status: 'new', range }));
}

/** Applies the user's choices to a parsed list, and checks each range against its transcript. */
export async function buildImportPreview(
  sql: SqlReader,
  issueCodeId: string,
  list: DesignationList,
  choices: ImportChoices,
): Promise<ImportPreview> {
  const yieldIfDue = createYieldPoint();
  const statusByRangeKey = new Map<string, 'existing' | 'repeated'>();
  for (const { transcriptId, range } of await listDesignationsOfCode(sql, issueCodeId)) {
    statusByRangeKey.set(getRangeKey(transcriptId, range), 'existing');
  }
  const numberingByTranscript = new Map<string, PageNumbering[]>();
  const preview: ImportPreview = {
    sections: [],
    rowCountByStatus: { new: 0, repeated: 0, existing: 0, problem: 0, leftOut: 0 },
    unsettledCount: 0,
  };

  for (const section of list.sections) {
    const entries = section.entries.filter(
      ({ columnKey }) => columnKey === null || choices.columnKeys.includes(columnKey),
    );
    if (entries.length === 0) continue;
    const transcriptId = choices.transcriptIdBySection[section.id];
    const rows: PreviewRow[] = [];
    preview.sections.push({ section, transcriptId, entries, rows });
    if (transcriptId === undefined) preview.unsettledCount += entries.length;
    if (transcriptId === null) preview.rowCountByStatus.leftOut += entries.length;
    if (!transcriptId) continue;

    const numbering =
      numberingByTranscript.get(transcriptId) ?? (await getNumbering(sql, transcriptId));
    numberingByTranscript.set(transcriptId, numbering);
    for (const entry of entries) {
      checkEntry(entry, choices.rangesByEntry[entry.id], numbering).forEach((state, index) => {
        const row = { ...state, key: `${entry.id} ${index}`, entry, transcriptId };
        if (row.status === 'new') {
          const rangeKey = getRangeKey(transcriptId, row.range);
          row.status = statusByRangeKey.get(rangeKey) ?? 'new';
          if (row.status === 'new') statusByRangeKey.set(rangeKey, 'repeated');
        }
        rows.push(row);
        preview.rowCountByStatus[row.status] += 1;
      });
      await yieldIfDue();
    }
  }
  preview.unsettledCount += preview.rowCountByStatus.problem;
  return preview;
}
