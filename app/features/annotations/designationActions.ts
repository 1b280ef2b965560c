import type { Designation } from '@/data/core/entities';
import { UserFacingError } from '@/data/core/errors';
import { formatCitation } from '@/data/ranges/lineRange';
import { createYieldPoint } from '@/data/core/progress';
import type { DataContext } from '@/data/dataContext';
import type { SqlReader } from '@/data/database/Database';
import {
  deleteDesignationRows,
  insertDesignations,
  listDesignations,
  listDesignationsById,
  updateDesignation,
  type DesignationChanges,
} from '@/data/repositories/designationRepository';
import { getIssueCode } from '@/data/repositories/issueCodeRepository';
import { t } from '@/i18n';
import { captureDesignations, restoreDesignations } from './designationSnapshot';

export type DesignationDraft = Pick<Designation, 'transcriptId' | 'issueCodeId' | 'range'> &
  DesignationChanges;

const EMPTY_FIELDS = {
  note: null,
  flagged: false,
  response: null,
  ruling: null,
  counterToId: null,
};

function getDuplicateKey({ transcriptId, issueCodeId, range }: DesignationDraft): string {
  return `${transcriptId} ${issueCodeId} ${formatCitation(range)}`;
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
      designations.push({
        ...EMPTY_FIELDS,
        objections: [],
        ...draft,
        id: data.generateId(),
        createdAt,
      });
      await yieldIfDue();
    }
    await insertDesignations(transaction, designations);
    return designations;
  });
}

async function assertNoDuplicate(
  sql: SqlReader,
  designationId: string,
  changes: DesignationChanges,
): Promise<void> {
  const [designation] = await listDesignationsById(sql, [designationId]);
  if (!designation) return;
  const draft = { ...designation, ...changes };
  const key = getDuplicateKey(draft);
  if (key === getDuplicateKey(designation) || !(await loadDuplicateKeys(sql, [draft])).has(key))
    return;

  const citation = formatCitation(draft.range);
  const { name } = await getIssueCode(sql, draft.issueCodeId);
  throw new UserFacingError(
    `Duplicate designation: range ${citation} already has issueCodeId ${draft.issueCodeId}`,
    t('reader.selection.alreadyDesignated', { citation, name }),
  );
}

/** Rejects `changes` that would give the designation the code and range of another. */
export function editDesignation(
  data: DataContext,
  designationId: string,
  changes: DesignationChanges,
): Promise<void> {
  return data.database.write(async (transaction) => {
    await assertNoDuplicate(transaction, designationId, changes);
    await updateDesignation(transaction, designationId, changes);
  });
}

/** Deletes designations and returns the function that restores them with their counter links. */
export async function deleteDesignations(
  data: DataContext,
  ids: readonly string[],
): Promise<() => Promise<void>> {
  const snapshot = await data.database.write(async (transaction) => {
    const deletedState = await captureDesignations(
      transaction,
      await listDesignationsById(transaction, ids),
    );
    await deleteDesignationRows(transaction, ids);
    return deletedState;
  });
  return () => data.database.write((transaction) => restoreDesignations(transaction, snapshot));
}
