import { isEqual, omit, uniqBy } from 'es-toolkit';
import type { Designation, Transcript } from '@/data/core/entities';
import { createYieldPoint, forEachInBatches, ROW_BATCH_SIZE } from '@/data/core/progress';
import type { SqlReader, SqlTransaction } from '@/data/database/Database';
import { compareLineRanges, type LineRange } from '@/data/ranges/lineRange';
import {
  deleteDesignationRows,
  listCounterDesignations,
  listDesignations,
  listDesignationsById,
} from '@/data/repositories/designationRepository';
import { listErrata } from '@/data/repositories/erratumRepository';
import { listIssueCodes } from '@/data/repositories/issueCodeRepository';
import { listOutlineItems, listTranscriptCitations } from '@/data/repositories/outlineRepository';
import {
  changeRangeRows,
  RANGE_TABLES,
  type RangeChanges,
  type RangeTable,
  type RawRow,
} from '@/data/repositories/rangeTables';
import { listRestrictions } from '@/data/repositories/restrictionRepository';
import {
  getAnnotationName,
  isDesignation,
  listAnnotations,
  type Annotation,
} from '@/features/annotations/annotations';
import { revertDesignations, type DesignationDiff } from '@/features/annotations/designationWrites';
import { formatCorrection } from '@/features/testimony/errata';
import { t } from '@/i18n';
import type { Alignment } from './Alignment';

/** A stored range, with what the preview shows of it. */
export interface RangeRecord {
  table: RangeTable;
  id: string;
  range: LineRange;
  name: string;
  note: string | null;
  color: string | null;
  /** Its citation may have been served on another party. */
  isTrialDesignation: boolean;
  /** Words that must occur exactly once in the range's new lines, or the user decides. */
  requiredText?: string;
}

/** How Replace reads and moves the ranges of one table. */
interface RangeHandler<RemovedData = unknown> {
  listRecords(sql: SqlReader, transcript: Transcript): Promise<Omit<RangeRecord, 'table'>[]>;
  /**
   * Applies `changes`, and returns JSON data about the rows that it removed. When the replaced
   * version is restored, that data is passed as `removedData`, and the rows are inserted again.
   */
  applyChanges(
    transaction: SqlTransaction,
    transcript: Transcript,
    changes: RangeChanges,
    removedData: RemovedData | undefined,
    alignment: Alignment | null,
  ): Promise<RemovedData>;
}

const RECORD_DEFAULTS = { note: null, color: null, isTrialDesignation: false };

function toRecord(annotation: Annotation): Omit<RangeRecord, 'table'> {
  const issueCode = isDesignation(annotation) ? annotation.issueCode : null;
  return {
    id: annotation.id,
    range: annotation.range,
    name: getAnnotationName(annotation),
    note: annotation.note,
    color: issueCode?.color ?? null,
    isTrialDesignation: Boolean(issueCode?.trialSet),
  };
}

const getId = ({ id }: { id: string }): string => id;

/** Leaves out the designations that only moved, so that the log holds no copies of their notes. */
async function diffContents(before: Designation[], after: Designation[]): Promise<DesignationDiff> {
  const afterById = new Map(after.map((designation) => [designation.id, designation]));
  const diff: DesignationDiff = { before: [], after: [] };
  await forEachInBatches(before, ROW_BATCH_SIZE, createYieldPoint(), (designation) => {
    const written = afterById.get(designation.id);
    if (written && isEqual(omit(written, ['range']), omit(designation, ['range']))) return;
    diff.before.push(designation);
    if (written) diff.after.push(written);
  });
  return diff;
}

/** Designations that get equal ranges are combined, and a deleted one loses its counter links. */
const designationHandler: RangeHandler<DesignationDiff> = {
  listRecords: async (sql, transcript) =>
    (await listAnnotations(sql, transcript)).filter(isDesignation).map(toRecord),

  async applyChanges(transaction, { id, caseId }, { moves, deletedIds }, removedData) {
    const designations = await listDesignations(transaction, id);
    const counters = await listCounterDesignations(transaction, designations.map(getId));
    const before = uniqBy([...designations, ...counters], getId);

    // A designation is not restored if its issue code was deleted since, or no longer applies here.
    const issueCodeIds = new Set((await listIssueCodes(transaction, caseId, id)).map(getId));
    const { before: removed = [], after = [] } = removedData ?? {};
    const restorableRecords = removed.filter(
      (designation) =>
        issueCodeIds.has(designation.issueCodeId) || after.some(({ id }) => id === designation.id),
    );
    await deleteDesignationRows(transaction, deletedIds);
    await revertDesignations(transaction, { before: restorableRecords, after }, moves);
    return diffContents(before, await listDesignationsById(transaction, before.map(getId)));
  },
};

/** Creates the handler of a table whose deleted rows can always be inserted again unchanged. */
function createRowHandler(
  table: RangeTable,
  listRecords: RangeHandler['listRecords'],
): RangeHandler<RawRow[]> {
  return {
    listRecords,
    applyChanges: (transaction, _transcript, changes, removedRows) =>
      changeRangeRows(transaction, table, changes, removedRows),
  };
}

const markupHandler = createRowHandler('markups', async (sql, transcript) =>
  (await listAnnotations(sql, transcript)).filter((item) => !isDesignation(item)).map(toRecord),
);

// A restriction of the whole transcript has no range, and also covers the new version.
const restrictionHandler = createRowHandler('restrictions', async (sql, transcript) =>
  (await listRestrictions(sql, transcript.id)).flatMap(({ id, range, level }) =>
    range ? { ...RECORD_DEFAULTS, id, range, name: t(`testimony.levels.${level}`) } : [],
  ),
);

const erratumHandler = createRowHandler('errata', async (sql, transcript) =>
  (await listErrata(sql, transcript.id)).map((erratum) => ({
    ...RECORD_DEFAULTS,
    id: erratum.id,
    range: erratum.range,
    name: t('testimony.erratum.name'),
    note: formatCorrection(erratum),
    requiredText: erratum.originalText,
  })),
);

/**
 * Examinations need no review: a corrected one follows its words as closely as it can, and
 * applyReplacement reads the others from the new text. The log holds each move, to reverse it exactly.
 */
const examinationHandler: RangeHandler<{ id: string; before: LineRange; after: LineRange }[]> = {
  listRecords: () => Promise.resolve([]),

  async applyChanges(transaction, { examinations }, _changes, loggedMoves, alignment) {
    const log = examinations.map(({ id, range }) => {
      const move = loggedMoves?.find((logged) => logged.id === id && isEqual(logged.after, range));
      return { id, before: range, after: move?.before ?? alignment?.mapRange(range) ?? range };
    });
    const moves = log.map(({ id, after }) => ({ id, range: after }));
    await changeRangeRows(transaction, 'examinations', { moves, deletedIds: [] });
    return log;
  },
};

const outlineCitationHandler: RangeHandler<RawRow[]> = {
  listRecords: async (sql, transcript) =>
    (await listTranscriptCitations(sql, transcript.id)).map((citation) => ({
      ...RECORD_DEFAULTS,
      id: citation.id,
      range: citation.range,
      name: t('replace.item.outlineCitation', { outlineTitle: citation.outlineTitle }),
      note: citation.itemText || null,
    })),
  async applyChanges(transaction, { caseId }, changes, removedRows = []) {
    // A citation is not restored if its item was deleted since.
    const itemIds = new Set((await listOutlineItems(transaction, { caseId })).map(getId));
    const restorableRows = removedRows.filter((row) => itemIds.has(row.item_id as string));
    return changeRangeRows(transaction, 'outline_citations', changes, restorableRows);
  },
};

export const RANGE_HANDLERS: Record<RangeTable, RangeHandler> = {
  designations: designationHandler,
  markups: markupHandler,
  restrictions: restrictionHandler,
  errata: erratumHandler,
  outline_citations: outlineCitationHandler,
  examinations: examinationHandler,
};

/** Lists the ranges of every table in page order. */
export async function listRangeRecords(
  sql: SqlReader,
  transcript: Transcript,
): Promise<RangeRecord[]> {
  const lists: RangeRecord[][] = [];
  for (const table of RANGE_TABLES) {
    const records = await RANGE_HANDLERS[table].listRecords(sql, transcript);
    lists.push(records.map((record) => ({ ...record, table })));
  }
  return lists.flat().sort((first, second) => compareLineRanges(first.range, second.range));
}
