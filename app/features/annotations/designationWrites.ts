import { difference, isEqual, mapValues, union, uniq, uniqBy } from 'es-toolkit';
import { combineDesignations } from '@/data/core/combineDesignations';
import type { Designation } from '@/data/core/entities';
import { createYieldPoint } from '@/data/core/progress';
import type { SqlReader, SqlTransaction } from '@/data/database/Database';
import {
  deleteDesignationRows,
  listCounterDesignations,
  listDesignations,
  listDesignationsById,
  upsertDesignations,
} from '@/data/repositories/designationRepository';

/**
 * The rows that a write touched, as plain JSON for `revertDesignations`. A deleted row is only in
 * `before`, and a new row only in `after`.
 */
export interface DesignationDiff {
  before: Designation[];
  after: Designation[];
}

export type DesignationMove = Pick<Designation, 'id'> &
  Partial<Pick<Designation, 'range' | 'issueCodeId'>>;

const getId = ({ id }: { id: string }): string => id;

function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Lists the stored designations that could coincide with `designations`, and their counters. */
async function listRelatedDesignations(
  sql: SqlReader,
  designations: readonly Designation[],
): Promise<Designation[]> {
  const yieldIfDue = createYieldPoint();
  const lists: Designation[][] = [];
  for (const transcriptId of uniq(designations.map((item) => item.transcriptId))) {
    const ownDesignations = await listDesignations(sql, transcriptId);
    lists.push(ownDesignations, await listCounterDesignations(sql, ownDesignations.map(getId)));
    await yieldIfDue();
  }
  return uniqBy(lists.flat(), getId);
}

/**
 * Stores new or changed designations, and combines any that would be identical. The result
 * keeps the id of a changed designation, or else of a stored one.
 */
export async function putDesignations(
  transaction: SqlTransaction,
  designations: readonly Designation[],
): Promise<DesignationDiff> {
  const storedDesignations = await listRelatedDesignations(transaction, designations);
  const storedById = indexById(storedDesignations);
  const changedDesignations = designations.filter(({ id }) => storedById.has(id));
  const combinedDesignations = combineDesignations(
    uniqBy([...changedDesignations, ...storedDesignations, ...designations], getId),
  );
  const combinedById = indexById(combinedDesignations);
  const diff = {
    before: storedDesignations.filter((item) => !isEqual(item, combinedById.get(item.id))),
    after: combinedDesignations.filter((item) => !isEqual(item, storedById.get(item.id))),
  };
  const absorbedIds = diff.before.map(getId).filter((id) => !combinedById.has(id));
  await deleteDesignationRows(transaction, absorbedIds);
  await upsertDesignations(transaction, diff.after);
  return diff;
}

/** Changes ranges or codes all at once, and combines the designations that then coincide. */
export async function moveDesignations(
  transaction: SqlTransaction,
  moves: readonly DesignationMove[],
): Promise<DesignationDiff> {
  const moveById = indexById(moves);
  const designations = await listDesignationsById(transaction, moves.map(getId));
  return putDesignations(
    transaction,
    designations.map((designation) => ({ ...designation, ...moveById.get(designation.id) })),
  );
}

/** Deletes designations, and with them the links of their counters. */
export async function removeDesignations(
  transaction: SqlTransaction,
  ids: readonly string[],
): Promise<DesignationDiff> {
  const designations = await listDesignationsById(transaction, ids);
  const counters = await listCounterDesignations(transaction, ids);
  await deleteDesignationRows(transaction, ids);
  return {
    before: uniqBy([...designations, ...counters], getId),
    after: await listDesignationsById(transaction, counters.map(getId)),
  };
}

/** Reverts each field that still has its value from `after`, so that later edits stay. */
function revertFields(current: Designation, before: Designation, after: Designation): Designation {
  const fields = mapValues(current, (value, key) =>
    isEqual(value, after[key]) ? before[key] : value,
  );
  const keptIds = difference(
    current.answeredIds,
    difference(after.answeredIds, before.answeredIds),
  );
  const answeredIds = union(difference(before.answeredIds, after.answeredIds), keptIds);
  return { ...(fields as unknown as Designation), answeredIds };
}

/**
 * Undoes a write, and applies `moves` at the same time. A restored designation is combined with an
 * identical one made since.
 */
export async function revertDesignations(
  transaction: SqlTransaction,
  { before, after }: DesignationDiff,
  moves: readonly DesignationMove[] = [],
): Promise<void> {
  await deleteDesignationRows(transaction, difference(after.map(getId), before.map(getId)));
  const afterById = indexById(after);
  const currentById = indexById(await listDesignationsById(transaction, before.map(getId)));
  const restoredDesignations = before.flatMap((designation) => {
    const written = afterById.get(designation.id);
    const current = currentById.get(designation.id);
    // A merge can have brought a deleted designation back, with later edits.
    if (!written) return [current ?? designation];
    return current ? [revertFields(current, designation, written)] : [];
  });
  const moveById = indexById(moves);
  const movedDesignations = await listDesignationsById(transaction, moves.map(getId));
  await putDesignations(
    transaction,
    uniqBy([...restoredDesignations, ...movedDesignations], getId).map((item) => ({
      ...item,
      ...moveById.get(item.id),
    })),
  );
}
