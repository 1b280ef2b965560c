import { getDuplicateKey } from '@/data/core/combineDesignations';
import type { Designation } from '@/data/core/entities';
import { createYieldPoint } from '@/data/core/progress';
import type { DataContext } from '@/data/dataContext';
import type { SqlReader, SqlTransaction } from '@/data/database/Database';
import {
  insertDesignations,
  listDesignations,
  updateDesignation,
  type DesignationChanges,
} from '@/data/repositories/designationRepository';
import {
  moveDesignations,
  putDesignations,
  removeDesignations,
  revertDesignations,
  type DesignationDiff,
  type DesignationMove,
} from './designationWrites';

export type DesignationDraft = Pick<Designation, 'transcriptId' | 'issueCodeId' | 'range'> &
  Partial<Omit<Designation, 'id' | 'createdAt'>>;

/** The result of a write that can be undone. */
export interface DesignationWrite extends DesignationDiff {
  undo: () => Promise<void>;
}

function buildDesignation(
  data: DataContext,
  draft: DesignationDraft,
  createdAt: string,
): Designation {
  return {
    note: null,
    flagged: false,
    objections: [],
    response: null,
    ruling: null,
    answeredIds: [],
    ...draft,
    id: data.generateId(),
    createdAt,
  };
}

/** Runs a function of `designationWrites` as one transaction. */
export async function writeDesignations(
  { database }: DataContext,
  write: (transaction: SqlTransaction) => Promise<DesignationDiff>,
): Promise<DesignationWrite> {
  const diff = await database.write(write);
  return {
    ...diff,
    undo: () => database.write((transaction) => revertDesignations(transaction, diff)),
  };
}

/** Creates designations. A draft that is identical to a stored one adds its fields to that one. */
export function mergeDesignationDrafts(
  data: DataContext,
  drafts: readonly DesignationDraft[],
): Promise<DesignationWrite> {
  const createdAt = new Date().toISOString();
  const designations = drafts.map((draft) => buildDesignation(data, draft, createdAt));
  return writeDesignations(data, (transaction) => putDesignations(transaction, designations));
}

async function loadDuplicateKeys(
  sql: SqlReader,
  drafts: readonly DesignationDraft[],
): Promise<Set<string>> {
  const yieldIfDue = createYieldPoint();
  const keys = new Set<string>();
  for (const transcriptId of new Set(drafts.map((draft) => draft.transcriptId))) {
    for (const designation of await listDesignations(sql, transcriptId))
      keys.add(getDuplicateKey(designation));
    await yieldIfDue();
  }
  return keys;
}

/**
 * Creates designations in one transaction and returns the new ones. A draft with the same
 * transcript, code and range as an existing designation adds nothing.
 */
export function createDesignations(
  data: DataContext,
  drafts: readonly DesignationDraft[],
): Promise<Designation[]> {
  return data.database.write(async (transaction) => {
    const knownKeys = await loadDuplicateKeys(transaction, drafts);
    const yieldIfDue = createYieldPoint();
    const createdAt = new Date().toISOString();
    const designations: Designation[] = [];
    for (const draft of drafts) {
      const key = getDuplicateKey(draft);
      if (knownKeys.has(key)) continue;
      knownKeys.add(key);
      designations.push(buildDesignation(data, draft, createdAt));
      await yieldIfDue();
    }
    await insertDesignations(transaction, designations);
    return designations;
  });
}

/** Changes the fields that cannot make the designation identical to another. */
export function editDesignation(
  data: DataContext,
  designationId: string,
  changes: Omit<DesignationChanges, keyof DesignationMove>,
): Promise<void> {
  return data.database.write((transaction) =>
    updateDesignation(transaction, designationId, changes),
  );
}

/** Changes a designation's range or code. `isCombined` is true if it absorbed an identical one. */
export async function moveDesignation(
  data: DataContext,
  move: DesignationMove,
): Promise<DesignationWrite & { isCombined: boolean }> {
  const write = await writeDesignations(data, (transaction) =>
    moveDesignations(transaction, [move]),
  );
  return { ...write, isCombined: write.after.length < write.before.length };
}

/** Deletes designations and returns the function that restores them with their counter links. */
export async function deleteDesignations(
  data: DataContext,
  ids: readonly string[],
): Promise<() => Promise<void>> {
  const { undo } = await writeDesignations(data, (transaction) =>
    removeDesignations(transaction, ids),
  );
  return undo;
}
