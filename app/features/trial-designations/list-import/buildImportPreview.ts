import { getDuplicateKey } from '@/data/core/combineDesignations';
import type { Designation } from '@/data/core/entities';
import { createYieldPoint } from '@/data/core/progress';
import type { SqlReader } from '@/data/database/Database';
import type { LineRange } from '@/data/ranges/lineRange';
import { hasRange, type PageNumbering } from '@/data/ranges/pageNumbering';
import { listDesignationsOfCode } from '@/data/repositories/designationRepository';
import { getIssueCode } from '@/data/repositories/issueCodeRepository';
import { getNumbering } from '@/data/repositories/transcriptTextRepository';
import type {
  DesignationList,
  ListEntry,
  ListSection,
  ParseProblem,
} from '@/features/trial-designations/list-parser/designationList';
import { t } from '@/i18n';
import { checkRange, type RangeProblem } from './checkRange';
import { createAnsweredFinder } from './createAnsweredFinder';
import {
  isInColumns,
  listParties,
  listSelectableColumns,
  type ImportChoices,
  type ListParty,
} from './importChoices';

type ProblemCause = ParseProblem | RangeProblem['cause'];

/** `updated` is an `existing` designation to which the row adds objections or links. */
type RangeStatus = 'new' | 'updated' | 'repeated' | 'existing';

type RowState =
  | { status: RangeStatus; transcriptId: string; range: LineRange }
  | {
      status: 'problem';
      transcriptId: string;
      cause: ProblemCause;
      message: string;
      suggestions: LineRange[][];
    }
  | { status: 'leftOut' | 'needsTranscript' | 'needsParty'; transcriptId: string | undefined };

export type PreviewRow = RowState & {
  key: string;
  entry: ListEntry;
  /** True if the row cites another transcript than its section. */
  isMoved: boolean;
  objections: string[];
  /** The designations that the row's counter is linked to. */
  answered: Designation[];
  /** The ranges that the list says it answers, and that no designation of the case matches. */
  unlinkedRanges: LineRange[];
};
export type ProblemRow = Extract<PreviewRow, { status: 'problem' }>;

export interface PreviewSection {
  section: ListSection;
  /** Null if the section is left out, undefined if it is not assigned yet. */
  transcriptId: string | null | undefined;
  /** The entries of the selected columns and parties. */
  entries: ListEntry[];
  rows: PreviewRow[];
}

export interface ImportPreview {
  sections: PreviewSection[];
  columns: DesignationList['columns'];
  parties: ListParty[];
  rowCountByStatus: Record<PreviewRow['status'], number>;
  /** The number of rows for which `isUnresolved` is true. */
  unresolvedCount: number;
}

/** True if the row needs a correction, a transcript or a party before it can be imported. */
export function isUnresolved({ status }: PreviewRow): boolean {
  return status === 'problem' || status === 'needsTranscript' || status === 'needsParty';
}

function checkEntry(
  entry: ListEntry,
  correctedRanges: LineRange[] | undefined,
  transcriptId: string,
  numbering: readonly PageNumbering[],
): RowState[] {
  if (!correctedRanges && entry.problem !== null) {
    const suggestions = entry.suggestions.filter((ranges) =>
      ranges.every((range) => hasRange(numbering, range)),
    );
    const message = t(`trial.import.problems.${entry.problem}`);
    return [{ status: 'problem', transcriptId, cause: entry.problem, message, suggestions }];
  }
  // A correction is checked too, since its section can be assigned to another transcript later.
  const ranges = correctedRanges ?? (entry.problem === null ? [entry.range] : []);
  const problem = ranges.map((range) => checkRange(range, numbering)).find(Boolean);
  if (problem) return [{ status: 'problem', transcriptId, ...problem }];
  return ranges.map((range) => ({ status: 'new', transcriptId, range }));
}

function addsToDesignation({ objections, answered }: PreviewRow, stored: Designation): boolean {
  return (
    objections.some((objection) => !stored.objections.includes(objection)) ||
    answered.some(({ id }) => !stored.answeredIds.includes(id))
  );
}

/** Applies the user's choices to a parsed list, and checks each range against its transcript. */
export async function buildImportPreview(
  sql: SqlReader,
  issueCodeId: string,
  list: DesignationList,
  choices: ImportChoices,
): Promise<ImportPreview> {
  const yieldIfDue = createYieldPoint();
  const issueCode = await getIssueCode(sql, issueCodeId);
  const storedDesignations = await listDesignationsOfCode(sql, issueCodeId);
  const storedByKey = new Map(storedDesignations.map((item) => [getDuplicateKey(item), item]));
  const findAnswered =
    issueCode.trialSet?.kind === 'counter' ? await createAnsweredFinder(sql, issueCode) : null;
  const numberingByTranscript = new Map<string, PageNumbering[]>();
  const listedKeys = new Set<string>();
  const parties = listParties(list, choices.columnKeys);
  const hasChosenParty = parties.some(({ name }) => choices.parties.includes(name));

  async function listRowStates(
    entry: ListEntry,
    transcriptId: string | null | undefined,
  ): Promise<RowState[]> {
    const correctedRanges = choices.rangesByEntry[entry.id];
    if (transcriptId === null || correctedRanges?.length === 0) {
      return [{ status: 'leftOut', transcriptId: transcriptId ?? undefined }];
    }
    if (transcriptId === undefined) return [{ status: 'needsTranscript', transcriptId }];
    const numbering =
      numberingByTranscript.get(transcriptId) ?? (await getNumbering(sql, transcriptId));
    numberingByTranscript.set(transcriptId, numbering);
    const states = checkEntry(entry, correctedRanges, transcriptId, numbering);
    const needsParty = parties.length > 0 && !hasChosenParty && entry.party !== null;
    return needsParty && states[0]?.status === 'new'
      ? [{ status: 'needsParty', transcriptId }]
      : states;
  }

  function createRow(
    entry: ListEntry,
    state: RowState,
    index: number,
    isMoved: boolean,
  ): PreviewRow {
    const objections = choices.columnKeys.flatMap((key) => entry.objectionsByColumn[key] ?? []);
    const key = `${entry.id} ${index}`;
    const row: PreviewRow = {
      ...state,
      key,
      entry,
      isMoved,
      objections,
      answered: [],
      unlinkedRanges: [],
    };
    if (row.status !== 'new') return row;

    for (const listedRange of findAnswered ? entry.answeredRanges : []) {
      const designations = findAnswered?.(row.transcriptId, listedRange) ?? [];
      row.answered.push(...designations);
      if (designations.length === 0) row.unlinkedRanges.push(listedRange);
    }
    const rangeKey = getDuplicateKey({ ...row, issueCodeId });
    const storedDesignation = storedByKey.get(rangeKey);
    if (listedKeys.has(rangeKey)) return { ...row, status: 'repeated' };
    if (storedDesignation && !addsToDesignation(row, storedDesignation))
      return { ...row, status: 'existing' };
    listedKeys.add(rangeKey);
    return storedDesignation ? { ...row, status: 'updated' } : row;
  }

  const preview: ImportPreview = {
    sections: [],
    columns: listSelectableColumns(list, choices.columnKeys),
    parties,
    rowCountByStatus: {
      new: 0,
      updated: 0,
      repeated: 0,
      existing: 0,
      problem: 0,
      leftOut: 0,
      needsTranscript: 0,
      needsParty: 0,
    },
    unresolvedCount: 0,
  };
  for (const section of list.sections) {
    const entries = section.entries.filter(
      (entry) =>
        isInColumns(entry, choices.columnKeys) &&
        (!hasChosenParty || entry.party === null || choices.parties.includes(entry.party)),
    );
    if (entries.length === 0) continue;
    const sectionTranscriptId = choices.transcriptIdBySection[section.id];
    const rows: PreviewRow[] = [];
    preview.sections.push({ section, transcriptId: sectionTranscriptId, entries, rows });
    for (const entry of entries) {
      const transcriptId = choices.transcriptIdByEntry[entry.id] ?? sectionTranscriptId;
      for (const [index, state] of (await listRowStates(entry, transcriptId)).entries()) {
        const row = createRow(entry, state, index, transcriptId !== sectionTranscriptId);
        rows.push(row);
        preview.rowCountByStatus[row.status] += 1;
        if (isUnresolved(row)) preview.unresolvedCount += 1;
      }
      await yieldIfDue();
    }
  }
  return preview;
}
