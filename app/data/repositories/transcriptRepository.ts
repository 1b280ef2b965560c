import type { NamedExamination, Scope, StoredTranscript, Transcript } from '@/data/core/entities';
import { RowNotFoundError } from '@/data/core/errors';
import { compareNames } from '@/data/core/names';
import { isInScope } from '@/data/core/scope';
import type { SqlReader, SqlTransaction } from '@/data/database/Database';
import { insertRows } from '@/data/database/insertRows';
import { updateRow } from '@/data/database/updateRow';
import type { SqlValue } from '@/platform/sqlDatabase';

type TranscriptRow = Omit<Transcript, 'lastPosition' | 'examinations'> & {
  examinations: string;
  lastPage: number | null;
  lastLine: number | null;
};

const EXAMINATIONS_AS_JSON = `
  SELECT json_group_array(json_object(
    'id', examinations.id, 'transcriptId', transcript_id, 'witnessId', examinations.witness_id,
    'kind', kind, 'examiner', examiner, 'printedName', printed_name,
    'isCorrected', json(iif(is_corrected, 'true', 'false')),
    'range', json_object('start', json_object('page', start_page, 'line', start_line),
      'end', json_object('page', end_page, 'line', end_line)),
    'witnessName', examined.name, 'citedName', examined.cited_name
  ) ORDER BY start_page, start_line)
  FROM examinations LEFT JOIN witnesses examined ON examined.id = examinations.witness_id
  WHERE transcript_id = transcripts.id`;

// duplicateNumber counts the rows that pass the WHERE clause, so that clause must select either all
// transcripts of a date or none.
const SELECT_TRANSCRIPTS = `
  SELECT id, case_id AS caseId, coalesce(witness_name, deponent) AS deponent,
    deponent AS filedName, witness_id AS witnessId, cited_name AS citedName, date, volume,
    proceeding, source_file_name AS sourceFileName, file_path AS filePath, page_count AS pageCount,
    line_count AS lineCount, imported_at AS importedAt, last_page AS lastPage,
    last_line AS lastLine, last_read_at AS lastReadAt, text_version AS textVersion,
    brief_exhibit AS briefExhibit,
    CASE WHEN count(*) OVER (PARTITION BY date, coalesce(witness_name, deponent), volume) > 1
      THEN row_number() OVER (PARTITION BY date, coalesce(witness_name, deponent), volume ORDER BY key)
    END AS duplicateNumber,
    (${EXAMINATIONS_AS_JSON}) AS examinations
  FROM transcripts
  LEFT JOIN (SELECT id AS witness_id, name AS witness_name, cited_name FROM witnesses)
    USING (witness_id)`;

function toTranscript({ lastPage, lastLine, ...fields }: TranscriptRow): Transcript {
  const hasPosition = lastPage !== null && lastLine !== null;
  return {
    ...fields,
    lastPosition: hasPosition ? { page: lastPage, line: lastLine } : null,
    examinations: JSON.parse(fields.examinations) as NamedExamination[],
  };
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
    .map(toTranscript)
    .filter((transcript) => isInScope(transcript, scope))
    .sort(compareTranscripts);
}

/** Lists, across all cases, the `count` transcripts that were read last. */
export async function listRecentlyReadIds(sql: SqlReader, count: number): Promise<string[]> {
  const rows = await sql.getAll<{ id: string }>(
    `SELECT id FROM transcripts WHERE last_read_at IS NOT NULL
     ORDER BY last_read_at DESC LIMIT ${count}`,
  );
  return rows.map(({ id }) => id);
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
    deponent: fields.filedName,
    witness_id: fields.witnessId,
    date: fields.date,
    volume: fields.volume,
    proceeding: fields.proceeding,
    brief_exhibit: fields.briefExhibit,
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
