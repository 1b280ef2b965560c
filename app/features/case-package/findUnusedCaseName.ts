import { MAX_CASE_NAME_LENGTH } from '@/data/core/entities';
import { getNameKey } from '@/data/core/names';
import type { SqlReader } from '@/data/database/Database';
import { listCases } from '@/data/repositories/caseRepository';

/** Returns `name` or, if a case has it, the first free one of `name (2)`, `name (3)` and so on. */
export async function findUnusedCaseName(sql: SqlReader, name: string): Promise<string> {
  const usedKeys = new Set((await listCases(sql)).map((summary) => getNameKey(summary.name)));
  let candidate = name;
  for (let number = 2; usedKeys.has(getNameKey(candidate)); number += 1) {
    const suffix = ` (${number})`;
    const prefix = [...name].slice(0, MAX_CASE_NAME_LENGTH - suffix.length).join('');
    candidate = prefix.trimEnd() + suffix;
  }
  return candidate;
}
