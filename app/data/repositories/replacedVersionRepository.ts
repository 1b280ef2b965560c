import type { Transcript, TranscriptDetails } from '@/data/core/entities';
import { RowNotFoundError } from '@/data/core/errors';
import { createYieldPoint, forEachInBatches, PAGE_BATCH_SIZE } from '@/data/core/progress';
import type { LineTimeLog } from '@/data/core/recording';
import type { TranscriptPage } from '@/data/core/transcriptText';
import type { SqlReader, SqlTransaction } from '@/data/database/Database';
import { insertRows } from '@/data/database/insertRows';
import type { LineRange } from '@/data/ranges/lineRange';
import type { RangeTable } from './rangeTables';

/** A version of a transcript that Replace has superseded. It stays on this device. */
export interface ReplacedVersion extends Pick<
  Transcript,
  'sourceFileName' | 'filePath' | 'pageCount' | 'importedAt'
> {
  id: string;
  transcriptId: string;
  /** See computeTextHash. */
  textHash: string;
  replacedAt: string;
}

/** What one Replace changed besides the text. */
export interface UndoLog {
  /** The hash of the text that replaced this version, to which each `after` range refers. */
  successorHash: string;
  details: Record<'before' | 'after', TranscriptDetails>;
  ranges: { id: string; before: LineRange; after: LineRange }[];
  lineTimes: LineTimeLog;
  /** For each table, what is needed to restore the rows that were deleted or combined. */
  removedData: Partial<Record<RangeTable, unknown>>;
}

/** Lists the most recently replaced first. */
export function listReplacedVersions(
  sql: SqlReader,
  transcriptId: string,
): Promise<ReplacedVersion[]> {
  return sql.getAll(
    `SELECT id, transcript_id AS transcriptId, text_hash AS textHash,
       source_file_name AS sourceFileName, file_path AS filePath, page_count AS pageCount,
       imported_at AS importedAt, replaced_at AS replacedAt
     FROM replaced_versions WHERE transcript_id = ? ORDER BY rowid DESC`,
    [transcriptId],
  );
}

export async function listReplacedTranscriptIds(sql: SqlReader, caseId: string): Promise<string[]> {
  const rows = await sql.getAll<{ id: string }>(
    'SELECT id FROM transcripts WHERE case_id = ? AND id IN (SELECT transcript_id FROM replaced_versions)',
    [caseId],
  );
  return rows.map(({ id }) => id);
}

export async function getUndoLog(sql: SqlReader, versionId: string): Promise<UndoLog> {
  const row = await sql.getFirst<{ undo_log: string }>(
    'SELECT undo_log FROM replaced_versions WHERE id = ?',
    [versionId],
  );
  if (!row) throw new RowNotFoundError(`Replaced version not found: versionId ${versionId}`);
  return JSON.parse(row.undo_log) as UndoLog;
}

export async function getReplacedPages(
  sql: SqlReader,
  versionId: string,
): Promise<TranscriptPage[]> {
  const rows = await sql.getAll<{ content: string }>(
    'SELECT content FROM replaced_pages WHERE version_id = ? ORDER BY page',
    [versionId],
  );
  const pages: TranscriptPage[] = [];
  await forEachInBatches(rows, PAGE_BATCH_SIZE, createYieldPoint(), ({ content }) =>
    pages.push(JSON.parse(content) as TranscriptPage),
  );
  return pages;
}

export async function insertReplacedVersion(
  transaction: SqlTransaction,
  version: ReplacedVersion,
  pages: readonly TranscriptPage[],
  undoLog: UndoLog,
): Promise<void> {
  await insertRows(transaction, 'replaced_versions', [version], () => ({
    id: version.id,
    transcript_id: version.transcriptId,
    text_hash: version.textHash,
    source_file_name: version.sourceFileName,
    file_path: version.filePath,
    page_count: version.pageCount,
    imported_at: version.importedAt,
    replaced_at: version.replacedAt,
    undo_log: JSON.stringify(undoLog),
  }));
  await insertRows(transaction, 'replaced_pages', pages, (page) => ({
    version_id: version.id,
    page: page.page,
    content: JSON.stringify(page),
  }));
}

/** Returns false if no version has `versionId`. */
export async function deleteReplacedVersionRow(
  transaction: SqlTransaction,
  versionId: string,
): Promise<boolean> {
  const { changes } = await transaction.run('DELETE FROM replaced_versions WHERE id = ?', [
    versionId,
  ]);
  return changes > 0;
}
