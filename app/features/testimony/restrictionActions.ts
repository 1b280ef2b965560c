import { uniqBy } from 'es-toolkit';
import type { Restriction } from '@/data/core/entities';
import type { RestrictionLevel } from '@/data/core/transcriptText';
import type { DataContext } from '@/data/dataContext';
import { formatCitation, type LineRange } from '@/data/ranges/lineRange';
import { changeRangeRows } from '@/data/repositories/rangeTables';
import { insertRestrictions, listRestrictions } from '@/data/repositories/restrictionRepository';

/**
 * Restricts `ranges`, or the whole transcript if it is null, and returns the new restrictions. A
 * range that already has a restriction at `level` is skipped.
 */
export function restrictTestimony(
  { database, generateId }: DataContext,
  transcriptId: string,
  level: RestrictionLevel,
  ranges: readonly LineRange[] | null,
): Promise<Restriction[]> {
  const getKey = (range: LineRange | null): string | null => range && formatCitation(range);
  return database.write(async (transaction) => {
    const storedKeys = new Set(
      (await listRestrictions(transaction, transcriptId))
        .filter((restriction) => restriction.level === level)
        .map(({ range }) => getKey(range)),
    );
    const createdAt = new Date().toISOString();
    const restrictions = uniqBy<LineRange | null, string | null>(ranges ?? [null], getKey)
      .filter((range) => !storedKeys.has(getKey(range)))
      .map((range) => ({ id: generateId(), transcriptId, level, range, createdAt }));
    await insertRestrictions(transaction, restrictions);
    return restrictions;
  });
}

export async function deleteRestrictions(
  { database }: DataContext,
  restrictions: readonly Restriction[],
): Promise<void> {
  const deletedIds = restrictions.map(({ id }) => id);
  await database.write((transaction) =>
    changeRangeRows(transaction, 'restrictions', { moves: [], deletedIds }),
  );
}

export function restoreRestriction(
  { database }: DataContext,
  restriction: Restriction,
): Promise<void> {
  return database.write((transaction) => insertRestrictions(transaction, [restriction]));
}
