import type { Designation } from '@/data/core/entities';
import type { SqlReader, SqlTransaction } from '@/data/database/Database';
import {
  deleteDesignationRows,
  insertDesignations,
  listCounterDesignations,
  updateDesignation,
} from '@/data/repositories/designationRepository';

/** What Undo needs: the designations, and the counters whose link a deletion clears. */
interface DesignationSnapshot {
  designations: readonly Designation[];
  counters: readonly Designation[];
}

export async function captureDesignations(
  sql: SqlReader,
  designations: readonly Designation[],
): Promise<DesignationSnapshot> {
  const ids = designations.map(({ id }) => id);
  return { designations, counters: await listCounterDesignations(sql, ids) };
}

/** Puts the designations back as they were captured, whether they were deleted or changed. */
export async function restoreDesignations(
  transaction: SqlTransaction,
  { designations, counters }: DesignationSnapshot,
): Promise<void> {
  await deleteDesignationRows(
    transaction,
    designations.map(({ id }) => id),
  );
  await insertDesignations(transaction, designations);
  for (const { id, counterToId } of counters)
    await updateDesignation(transaction, id, { counterToId });
}
