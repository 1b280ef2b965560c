import { RowNotFoundError } from '@/data/core/errors';
import type { Outline, OutlineCitation, OutlineItem } from '@/data/core/outline';
import type { SqlReader, SqlTransaction } from '@/data/database/Database';
import { insertRows } from '@/data/database/insertRows';
import { updateRow } from '@/data/database/updateRow';
import type { LineRange } from '@/data/ranges/lineRange';
import {
  RANGE_ORDER,
  toLineRange,
  toRangeColumns,
  type NullableRangeColumns,
  type RangeColumns,
} from './rangeColumns';

export interface OutlineSummary extends Outline {
  /** Headings are not counted. */
  itemCount: number;
  citationCount: number;
}

/** A citation of testimony, with the item and the outline that contain it. */
export interface TranscriptCitation {
  id: string;
  range: LineRange;
  itemId: string;
  itemText: string;
  outlineId: string;
  outlineTitle: string;
}

export type OutlineItemChanges = Partial<
  Pick<OutlineItem, 'text' | 'date' | 'isChecked' | 'sortKey'>
>;

/** Selects the items, or the citations of the items, of one case, outline or item. */
type ItemFilter = { caseId: string } | { outlineId: string } | { itemId: string };

const OUTLINE_COLUMNS = 'id, case_id AS caseId, title, kind, created_at AS createdAt';
const JOIN_ITEMS = 'outline_citations citations JOIN outline_items items ON items.id = item_id';

function toCondition(filter: ItemFilter): [condition: string, id: string] {
  if ('itemId' in filter) return ['items.id = ?', filter.itemId];
  if ('outlineId' in filter) return ['outline_id = ?', filter.outlineId];
  return ['outline_id IN (SELECT id FROM outlines WHERE case_id = ?)', filter.caseId];
}

/** Lists the newest outline first. */
export function listOutlines(sql: SqlReader, caseId: string): Promise<Outline[]> {
  return sql.getAll<Outline>(
    `SELECT ${OUTLINE_COLUMNS} FROM outlines WHERE case_id = ? ORDER BY created_at DESC, title`,
    [caseId],
  );
}

export function listOutlineSummaries(sql: SqlReader, caseId: string): Promise<OutlineSummary[]> {
  return sql.getAll<OutlineSummary>(
    `SELECT ${OUTLINE_COLUMNS},
       (SELECT count(*) FROM outline_items items
        WHERE outline_id = outlines.id AND items.kind = 'item') AS itemCount,
       (SELECT count(*) FROM ${JOIN_ITEMS} WHERE outline_id = outlines.id) AS citationCount
     FROM outlines WHERE case_id = ? ORDER BY created_at DESC, title`,
    [caseId],
  );
}

export async function getOutline(sql: SqlReader, outlineId: string): Promise<Outline> {
  const outline = await sql.getFirst<Outline>(
    `SELECT ${OUTLINE_COLUMNS} FROM outlines WHERE id = ?`,
    [outlineId],
  );
  if (!outline) throw new RowNotFoundError(`Outline not found: outlineId ${outlineId}`);
  return outline;
}

/** Lists the items of each outline in the user's order. */
export async function listOutlineItems(sql: SqlReader, filter: ItemFilter): Promise<OutlineItem[]> {
  const [condition, id] = toCondition(filter);
  const rows = await sql.getAll<Omit<OutlineItem, 'isChecked'> & { isChecked: number }>(
    `SELECT id, outline_id AS outlineId, kind, text, date, is_checked AS isChecked,
       sort_key AS sortKey, created_at AS createdAt
     FROM outline_items items WHERE ${condition} ORDER BY sort_key, created_at`,
    [id],
  );
  return rows.map((row) => ({ ...row, isChecked: row.isChecked === 1 }));
}

/** Lists the citations of each item in the user's order. */
export async function listOutlineCitations(
  sql: SqlReader,
  filter: ItemFilter,
): Promise<OutlineCitation[]> {
  const [condition, id] = toCondition(filter);
  const rows = await sql.getAll<Omit<OutlineCitation, 'range'> & NullableRangeColumns>(
    `SELECT citations.id, item_id AS itemId, transcript_id AS transcriptId, exhibit_id AS exhibitId,
       deleted_source_name AS deletedSourceName, citations.sort_key AS sortKey,
       citations.created_at AS createdAt, ${RANGE_ORDER}
     FROM ${JOIN_ITEMS} WHERE ${condition} ORDER BY citations.sort_key, citations.created_at`,
    [id],
  );
  return rows.map((row) => ({
    id: row.id,
    itemId: row.itemId,
    transcriptId: row.transcriptId,
    range: row.start_page === null ? null : toLineRange(row),
    exhibitId: row.exhibitId,
    deletedSourceName: row.deletedSourceName,
    sortKey: row.sortKey,
    createdAt: row.createdAt,
  }));
}

/** Lists in page order. */
export async function listTranscriptCitations(
  sql: SqlReader,
  transcriptId: string,
): Promise<TranscriptCitation[]> {
  const rows = await sql.getAll<Omit<TranscriptCitation, 'range'> & RangeColumns>(
    `SELECT citations.id, item_id AS itemId, items.text AS itemText, outline_id AS outlineId,
       outlines.title AS outlineTitle, ${RANGE_ORDER}
     FROM ${JOIN_ITEMS} JOIN outlines ON outlines.id = outline_id
     WHERE transcript_id = ? ORDER BY ${RANGE_ORDER}, outlines.title`,
    [transcriptId],
  );
  return rows.map((row) => {
    const { id, itemId, itemText, outlineId, outlineTitle } = row;
    return { id, range: toLineRange(row), itemId, itemText, outlineId, outlineTitle };
  });
}

export function insertOutlines(
  transaction: SqlTransaction,
  outlines: readonly Outline[],
): Promise<void> {
  return insertRows(transaction, 'outlines', outlines, (outline) => ({
    id: outline.id,
    case_id: outline.caseId,
    title: outline.title,
    kind: outline.kind,
    created_at: outline.createdAt,
  }));
}

export function insertOutlineItems(
  transaction: SqlTransaction,
  items: readonly OutlineItem[],
): Promise<void> {
  return insertRows(transaction, 'outline_items', items, (item) => ({
    id: item.id,
    outline_id: item.outlineId,
    kind: item.kind,
    text: item.text,
    date: item.date,
    is_checked: Number(item.isChecked),
    sort_key: item.sortKey,
    created_at: item.createdAt,
  }));
}

export function insertOutlineCitations(
  transaction: SqlTransaction,
  citations: readonly OutlineCitation[],
): Promise<void> {
  return insertRows(transaction, 'outline_citations', citations, (citation) => ({
    id: citation.id,
    item_id: citation.itemId,
    transcript_id: citation.transcriptId,
    exhibit_id: citation.exhibitId,
    deleted_source_name: citation.deletedSourceName,
    sort_key: citation.sortKey,
    created_at: citation.createdAt,
    ...toRangeColumns(citation.range),
  }));
}

export function updateOutline(
  transaction: SqlTransaction,
  outlineId: string,
  { title, kind }: Partial<Pick<Outline, 'title' | 'kind'>>,
): Promise<void> {
  return updateRow(transaction, 'outlines', outlineId, { title, kind });
}

export function updateOutlineItem(
  transaction: SqlTransaction,
  itemId: string,
  { text, date, isChecked, sortKey }: OutlineItemChanges,
): Promise<void> {
  return updateRow(transaction, 'outline_items', itemId, {
    text,
    date,
    is_checked: isChecked === undefined ? undefined : Number(isChecked),
    sort_key: sortKey,
  });
}

export function updateCitationSortKey(
  transaction: SqlTransaction,
  citationId: string,
  sortKey: string,
): Promise<void> {
  return updateRow(transaction, 'outline_citations', citationId, { sort_key: sortKey });
}

export async function uncheckOutlineItems(
  transaction: SqlTransaction,
  outlineId: string,
): Promise<void> {
  await transaction.run(
    'UPDATE outline_items SET is_checked = 0 WHERE outline_id = ? AND is_checked',
    [outlineId],
  );
}

export async function deleteOutlineRows(
  transaction: SqlTransaction,
  table: 'outlines' | 'outline_items' | 'outline_citations',
  ids: readonly string[],
): Promise<void> {
  await transaction.run(`DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(ids),
  ]);
}
