import { uniq } from 'es-toolkit';
import { getDuplicateKey } from '@/data/core/combineDesignations';
import type { Designation } from '@/data/core/entities';
import type { DataContext } from '@/data/dataContext';
import type { SqlReader } from '@/data/database/Database';
import {
  listDesignationsById,
  listDesignationsOfCode,
} from '@/data/repositories/designationRepository';
import {
  writeDesignations,
  type DesignationWrite,
} from '@/features/annotations/designationActions';
import { moveDesignations } from '@/features/annotations/designationWrites';
import type { CompletenessFinding } from './checkCompleteness';

type Extension = Pick<CompletenessFinding, 'designationId' | 'fixedRange'>;

/**
 * Maps the id of each extension that needs the user's consent to the designation with a ruling that
 * it would widen or be combined with. The court ruled on that designation's present lines.
 */
export async function findAffectedRulings(
  sql: SqlReader,
  extensions: readonly Extension[],
): Promise<Map<string, Designation>> {
  const fixedRangeById = new Map(extensions.map((item) => [item.designationId, item.fixedRange]));
  const designations = await listDesignationsById(sql, [...fixedRangeById.keys()]);
  const ruledByKey = new Map<string, Designation>();
  for (const issueCodeId of uniq(designations.map((item) => item.issueCodeId))) {
    for (const other of await listDesignationsOfCode(sql, issueCodeId)) {
      if (other.ruling !== null) ruledByKey.set(getDuplicateKey(other), other);
    }
  }
  const ruledById = new Map<string, Designation>();
  for (const designation of designations) {
    const range = fixedRangeById.get(designation.id) ?? designation.range;
    const ruledDesignation =
      designation.ruling === null
        ? ruledByKey.get(getDuplicateKey({ ...designation, range }))
        : designation;
    if (ruledDesignation) ruledById.set(designation.id, ruledDesignation);
  }
  return ruledById;
}

/** Widens designations in one transaction, and combines those that then coincide. */
export function extendDesignations(
  data: DataContext,
  extensions: readonly Extension[],
): Promise<DesignationWrite> {
  const moves = extensions.map((item) => ({ id: item.designationId, range: item.fixedRange }));
  return writeDesignations(data, (transaction) => moveDesignations(transaction, moves));
}
