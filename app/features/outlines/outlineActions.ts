import { compact, groupBy, isEqual, uniq, uniqWith } from 'es-toolkit';
import { UserFacingError } from '@/data/core/errors';
import { requireName } from '@/data/core/names';
import {
  MAX_OUTLINE_TITLE_LENGTH,
  type Outline,
  type OutlineCitation,
  type OutlineItem,
} from '@/data/core/outline';
import { createYieldPoint } from '@/data/core/progress';
import type { SqlReader, SqlTransaction } from '@/data/database/Database';
import type { DataContext } from '@/data/dataContext';
import { formatCitation, type LineRange } from '@/data/ranges/lineRange';
import { listDesignationsOfCode } from '@/data/repositories/designationRepository';
import { listExhibitLabels } from '@/data/repositories/exhibitRepository';
import {
  deleteOutlineRows,
  insertOutlineCitations,
  insertOutlineItems,
  insertOutlines,
  listOutlineCitations,
  listOutlineItems,
  uncheckOutlineItems,
  updateCitationSortKey,
  updateOutline,
  updateOutlineItem,
  type OutlineItemChanges,
} from '@/data/repositories/outlineRepository';
import { getTextVersion, listTranscripts } from '@/data/repositories/transcriptRepository';
import { t } from '@/i18n';
import { createSortKeys } from './sortKeys';

export interface Passage {
  transcriptId: string;
  range: LineRange;
}

export type CitationTarget = Passage | { exhibitId: string };

export type ItemDraft = Pick<OutlineItem, 'kind' | 'text'> & {
  date?: string | null;
  targets?: readonly CitationTarget[];
};

type TargetFields = Pick<OutlineCitation, 'transcriptId' | 'range' | 'exhibitId'>;
type OutlineFields = Pick<Outline, 'title' | 'kind'>;
export type OutlineTable = Parameters<typeof deleteOutlineRows>[1];

export async function createOutline(
  { database, generateId }: DataContext,
  caseId: string,
  { title, kind }: OutlineFields,
): Promise<Outline> {
  const outline = {
    id: generateId(),
    caseId,
    title: requireName(title, MAX_OUTLINE_TITLE_LENGTH),
    kind,
    createdAt: new Date().toISOString(),
  };
  await database.write((transaction) => insertOutlines(transaction, [outline]));
  return outline;
}

export async function editOutline(
  { database }: DataContext,
  outlineId: string,
  { title, kind }: OutlineFields,
): Promise<void> {
  const changes = { title: requireName(title, MAX_OUTLINE_TITLE_LENGTH), kind };
  await database.write((transaction) => updateOutline(transaction, outlineId, changes));
}

function getTargetFields(target: Partial<TargetFields>): TargetFields {
  const { transcriptId = null, range = null, exhibitId = null } = target;
  return { transcriptId, range, exhibitId };
}

/** Returns a citation of each of `targets` that `siblings`, the item's citations, do not have. */
function createCitations(
  { generateId }: DataContext,
  itemId: string,
  siblings: readonly OutlineCitation[],
  targets: readonly CitationTarget[],
): OutlineCitation[] {
  const newTargets = uniqWith(targets.map(getTargetFields), isEqual).filter(
    (target) => !siblings.some((sibling) => isEqual(getTargetFields(sibling), target)),
  );
  const sortKeys = createSortKeys(siblings, siblings.length, newTargets.length, generateId());
  const createdAt = new Date().toISOString();
  return newTargets.map((target, index) => ({
    ...target,
    id: generateId(),
    itemId,
    deletedSourceName: null,
    sortKey: sortKeys[index] as string,
    createdAt,
  }));
}

async function insertDrafts(
  data: DataContext,
  transaction: SqlTransaction,
  outlineId: string,
  drafts: readonly ItemDraft[],
  previousItemId?: string | null,
): Promise<OutlineItem[]> {
  const siblings = await listOutlineItems(transaction, { outlineId });
  const previousIndex = siblings.findIndex(({ id }) => id === previousItemId);
  const index = previousItemId === null ? 0 : previousIndex + 1 || siblings.length;
  const sortKeys = createSortKeys(siblings, index, drafts.length, data.generateId());
  const createdAt = new Date().toISOString();
  const yieldIfDue = createYieldPoint();
  const items: OutlineItem[] = [];
  const citations: OutlineCitation[] = [];
  for (const { kind, text, date = null, targets = [] } of drafts) {
    const id = data.generateId();
    const sortKey = sortKeys[items.length] as string;
    items.push({ id, outlineId, kind, text, date, isChecked: false, sortKey, createdAt });
    citations.push(...createCitations(data, id, [], targets));
    await yieldIfDue();
  }
  await insertOutlineItems(transaction, items);
  await insertOutlineCitations(transaction, citations);
  return items;
}

/** Adds `drafts` after `previousItemId`: first if it is null, and last if it is undefined. */
export function addItems(
  data: DataContext,
  outlineId: string,
  drafts: readonly ItemDraft[],
  previousItemId?: string | null,
): Promise<OutlineItem[]> {
  return data.database.write((transaction) =>
    insertDrafts(data, transaction, outlineId, drafts, previousItemId),
  );
}

/**
 * Appends an item for each designation of a code whose lines the outline does not cite yet.
 * Designations with the same note become one item with several citations.
 */
export function addItemsFromIssueCode(
  data: DataContext,
  { id: outlineId, caseId }: Outline,
  issueCodeId: string,
): Promise<OutlineItem[]> {
  const getKey = ({ transcriptId, range }: Partial<TargetFields>): string =>
    `${transcriptId} ${range && formatCitation(range)}`;
  return data.database.write(async (transaction) => {
    const citedKeys = new Set((await listOutlineCitations(transaction, { outlineId })).map(getKey));
    const designationsByTranscriptId = groupBy(
      await listDesignationsOfCode(transaction, issueCodeId),
      ({ transcriptId }) => transcriptId,
    );
    const draftByText = new Map<string, ItemDraft & { targets: Passage[] }>();
    for (const transcript of await listTranscripts(transaction, caseId)) {
      for (const designation of designationsByTranscriptId[transcript.id] ?? []) {
        if (citedKeys.has(getKey(designation))) continue;
        const text = designation.note?.trim() ?? '';
        const groupKey = text || designation.id;
        const draft = draftByText.get(groupKey) ?? { kind: 'item', text, targets: [] };
        draft.targets.push(designation);
        draftByText.set(groupKey, draft);
      }
    }
    return insertDrafts(data, transaction, outlineId, [...draftByText.values()]);
  });
}

export function editItem(
  { database }: DataContext,
  itemId: string,
  changes: OutlineItemChanges,
): Promise<void> {
  return database.write((transaction) => updateOutlineItem(transaction, itemId, changes));
}

/** Moves `itemIds`, in that order, before `nextItemId` or, if it is null, to the end. */
export function moveItems(
  { database, generateId }: DataContext,
  outlineId: string,
  itemIds: readonly string[],
  nextItemId: string | null,
): Promise<void> {
  return database.write(async (transaction) => {
    const movedIds = new Set(itemIds);
    const siblings = (await listOutlineItems(transaction, { outlineId })).filter(
      ({ id }) => !movedIds.has(id),
    );
    const index =
      nextItemId === null ? siblings.length : siblings.findIndex(({ id }) => id === nextItemId);
    if (index < 0) throw new Error(`nextItemId ${nextItemId} is not in outlineId ${outlineId}`);
    const sortKeys = createSortKeys(siblings, index, itemIds.length, generateId());
    const yieldIfDue = createYieldPoint();
    for (const [keyIndex, itemId] of itemIds.entries()) {
      await updateOutlineItem(transaction, itemId, { sortKey: sortKeys[keyIndex] });
      await yieldIfDue();
    }
  });
}

/** Returns a function that checks the same items again. */
export async function uncheckItems(
  { database }: DataContext,
  outlineId: string,
): Promise<() => Promise<void>> {
  const checkedItems = await database.write(async (transaction) => {
    const items = await listOutlineItems(transaction, { outlineId });
    await uncheckOutlineItems(transaction, outlineId);
    return items.filter(({ isChecked }) => isChecked);
  });
  return () =>
    database.write(async (transaction) => {
      for (const { id } of checkedItems) {
        await updateOutlineItem(transaction, id, { isChecked: true });
      }
    });
}

/** Appends the `targets` that the item does not cite yet, and returns the new citations. */
export function addCitations(
  data: DataContext,
  itemId: string,
  targets: readonly CitationTarget[],
): Promise<OutlineCitation[]> {
  return data.database.write(async (transaction) => {
    const siblings = await listOutlineCitations(transaction, { itemId });
    const citations = createCitations(data, itemId, siblings, targets);
    await insertOutlineCitations(transaction, citations);
    return citations;
  });
}

export function moveCitationToStart(
  { database, generateId }: DataContext,
  itemId: string,
  citationId: string,
): Promise<void> {
  return database.write(async (transaction) => {
    const siblings = await listOutlineCitations(transaction, { itemId });
    const [sortKey] = createSortKeys(siblings, 0, 1, generateId());
    await updateCitationSortKey(transaction, citationId, sortKey as string);
  });
}

/**
 * Returns the `citations` whose transcript or exhibit still exists. Throws if the text of a cited
 * transcript differs from its entry in `textVersions`, since the range would cite different words.
 */
async function listRestorableCitations(
  sql: SqlReader,
  caseId: string,
  citations: readonly OutlineCitation[],
  textVersions: ReadonlyMap<string, number>,
): Promise<OutlineCitation[]> {
  const transcripts = await listTranscripts(sql, caseId);
  for (const { id, textVersion } of transcripts) {
    const expectedVersion = textVersions.get(id) ?? textVersion;
    if (textVersion === expectedVersion) continue;
    const message = `Transcript ${id} no longer has textVersion ${expectedVersion}`;
    throw new UserFacingError(message, t('outlines.errors.undoOutdated'));
  }
  const sources = [...transcripts, ...(await listExhibitLabels(sql, caseId))];
  const sourceIds = new Set(sources.map(({ id }) => id));
  return citations.filter(({ transcriptId, exhibitId }) => {
    const sourceId = transcriptId ?? exhibitId;
    return sourceId === null || sourceIds.has(sourceId);
  });
}

/**
 * Deletes rows of `outline` with their dependents, and returns a function that restores them. That
 * function omits, and counts, the citations of each transcript or exhibit that was deleted since.
 */
export async function deleteFromOutline(
  { database }: DataContext,
  outline: Outline,
  table: OutlineTable,
  ids: readonly string[],
): Promise<() => Promise<{ omittedCount: number }>> {
  const filter = { outlineId: outline.id };
  const { items, citations, textVersions } = await database.write(async (transaction) => {
    const idSet = new Set(ids);
    const items = (await listOutlineItems(transaction, filter)).filter(
      ({ id, outlineId }) => idSet.has(id) || idSet.has(outlineId),
    );
    items.forEach(({ id }) => idSet.add(id));
    const citations = (await listOutlineCitations(transaction, filter)).filter(
      ({ id, itemId }) => idSet.has(id) || idSet.has(itemId),
    );
    const textVersions = new Map<string, number>();
    for (const id of uniq(compact(citations.map(({ transcriptId }) => transcriptId)))) {
      textVersions.set(id, await getTextVersion(transaction, id));
    }
    await deleteOutlineRows(transaction, table, ids);
    return { items, citations, textVersions };
  });
  return () =>
    database.write(async (transaction) => {
      const restorableCitations = await listRestorableCitations(
        transaction,
        outline.caseId,
        citations,
        textVersions,
      );
      if (table === 'outlines') await insertOutlines(transaction, [outline]);
      await insertOutlineItems(transaction, items);
      await insertOutlineCitations(transaction, restorableCitations);
      return { omittedCount: citations.length - restorableCitations.length };
    });
}
