import type { Scope, StoredTranscript, Transcript } from '@/data/core/entities';
import { compareNames } from '@/data/core/names';
import { isInScope } from '@/data/core/scope';
import type { SqlReader, SqlTransaction } from '@/data/database/Database';
import { insertRows } from '@/data/database/insertRows';
import { updateRow } from '@/data/database/updateRow';
import type { SqlValue } from '@/platform/sqlDatabase';
import { RowNotFoundError } from '@/data/core/errors';

type TranscriptRow = Omit<Transcript, 'lastPosition'> & {
  lastPage: number | null;
  lastLine: number | null;
};

// duplicateNumber counts the rows that pass the WHERE clause, so that clause must keep whole dates.
const SELECT_TRANSCRIPTS = `
  SELECT id, case_id AS caseId, deponent, date, volume, proceeding,
    source_file_name AS sourceFileName, file_path AS filePath, page_count AS pageCount,
    line_count AS lineCount, imported_at AS importedAt, last_page AS lastPage,
    last_line AS lastLine, last_read_at AS lastReadAt, text_version AS textVersion,
    CASE WHEN count(*) OVER (PARTITION BY date, deponent, volume) > 1
      THEN row_number() OVER (PARTITION BY date, deponent, volume ORDER BY key)
    END AS duplicateNumber
  FROM transcripts`;

function toTranscript({ lastPage, lastLine, ...fields }: TranscriptRow): Transcript {
  const hasPosition = lastPage !== null && lastLine !== null;
  return { ...fields, lastPosition: hasPosition ? { page: lastPage, line: lastLine } : null };
}

function compareTranscripts(first: Transcript, second: Transcript): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  return (
    compareNames(first.deponent, second.deponent) || (first.volume ?? 0) - (second.volume ?? 0)
  );
}

/** Lists by date, deponent, volume and import order: the order of search results and reports. */
export async function listTranscripts(
  sql: SqlReader,
  caseId: string,
  scope: Scope = { kind: 'case' },
): Promise<Transcript[]> {
  const rows = await sql.getAll<TranscriptRow>(
    `${SELECT_TRANSCRIPTS}
    WHERE case_id = ? AND date = coalesce((SELECT date FROM transcripts WHERE id = ?), date)
    ORDER BY date, key`,
    [caseId, scope.kind === 'transcript' ? scope.transcriptId : null],
  );
  return rows
    .filter((row) => isInScope(row, scope))
    .map(toTranscript)
    .sort(compareTranscripts);
}

/** Lists each spelling of a deponent once, in import order. */
export async function listDeponents(sql: SqlReader, caseId: string): Promise<string[]> {
  const rows = await sql.getAll<{ deponent: string }>(
    'SELECT deponent FROM transcripts WHERE case_id = ? GROUP BY deponent ORDER BY min(key)',
    [caseId],
  );
  return rows.map(({ deponent }) => deponent);
}

export async function getTranscript(sql: SqlReader, transcriptId: string): Promise<Transcript> {
  const row = await sql.getFirst<TranscriptRow>(
    `SELECT * FROM (
      ${SELECT_TRANSCRIPTS}
      WHERE (case_id, date) = (SELECT case_id, date FROM transcripts WHERE id = ?)
    ) WHERE id = ?`,
    [transcriptId, transcriptId],
  );
  if (!row) throw new RowNotFoundError(`Transcript not found: transcriptId ${transcriptId}`);
  return toTranscript(row);
}

export async function getTextVersion(sql: SqlReader, transcriptId: string): Promise<number> {
  const row = await sql.getFirst<{ text_version: number }>(
    'SELECT text_version FROM transcripts WHERE id = ?',
    [transcriptId],
  );
  if (!row) throw new RowNotFoundError(`Transcript not found: transcriptId ${transcriptId}`);
  return row.text_version;
}

type TranscriptChanges = Partial<Omit<StoredTranscript, 'id' | 'caseId'>>;

function toColumns(fields: TranscriptChanges): Record<string, SqlValue | undefined> {
  return {
    deponent: fields.deponent,
    date: fields.date,
    volume: fields.volume,
    proceeding: fields.proceeding,
    source_file_name: fields.sourceFileName,
    file_path: fields.filePath,
    page_count: fields.pageCount,
    line_count: fields.lineCount,
    imported_at: fields.importedAt,
    last_page: fields.lastPosition && fields.lastPosition.page,
    last_line: fields.lastPosition && fields.lastPosition.line,
    last_read_at: fields.lastReadAt,
  };
}

/** Inserts the row only; `insertTranscriptText` adds the pages. */
export function insertTranscript(
  transaction: SqlTransaction,
  transcript: StoredTranscript,
): Promise<void> {
  return insertRows(transaction, 'transcripts', [transcript], ({ id, caseId, ...fields }) => ({
    id,
    case_id: caseId,
    ...toColumns(fields),
  }));
}

export function updateTranscript(
  transaction: SqlTransaction,
  transcriptId: string,
  changes: TranscriptChanges,
): Promise<void> {
  return updateRow(transaction, 'transcripts', transcriptId, toColumns(changes));
}

export async function deleteTranscriptRow(
  transaction: SqlTransaction,
  transcriptId: string,
): Promise<void> {
  await transaction.run('DELETE FROM transcripts WHERE id = ?', [transcriptId]);
}
