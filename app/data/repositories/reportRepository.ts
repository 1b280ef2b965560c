import type { Scope } from '@/data/core/entities';
import type { QuotedTestimony, Report, Worksheet } from '@/data/core/report';
import type { WordContent } from '@/data/core/wordContent';
import type { SqlReader, SqlTransaction } from '@/data/database/Database';
import { insertRows } from '@/data/database/insertRows';

type JsonField = 'scope' | 'issueCodeIds';
type BooleanField = 'includeMarkup' | 'hasWorkProduct' | 'isLegendMissing';
type ReportRow = Omit<Report, JsonField | BooleanField | 'quotedTestimony'> &
  Record<JsonField, string> &
  Record<BooleanField, number> & { quotedTestimony: string | null };

const SELECT_REPORTS = `
  SELECT id, case_id AS caseId, case_name AS caseName, type, format, scope,
    issue_code_ids AS issueCodeIds, include_markup AS includeMarkup, title, subject,
    has_work_product AS hasWorkProduct, is_legend_missing AS isLegendMissing,
    quoted_testimony AS quotedTestimony, page_count AS pageCount,
    file_path AS filePath, created_at AS createdAt
  FROM reports`;

function toReport(row: ReportRow): Report {
  return {
    ...row,
    scope: JSON.parse(row.scope) as Scope,
    issueCodeIds: JSON.parse(row.issueCodeIds) as string[],
    includeMarkup: row.includeMarkup === 1,
    hasWorkProduct: row.hasWorkProduct === 1,
    quotedTestimony:
      row.quotedTestimony === null
        ? undefined
        : (JSON.parse(row.quotedTestimony) as QuotedTestimony),
    isLegendMissing: row.isLegendMissing === 1,
  };
}

/** Lists the newest report first. */
export async function listReports(sql: SqlReader, caseId: string): Promise<Report[]> {
  const rows = await sql.getAll<ReportRow>(
    `${SELECT_REPORTS} WHERE case_id = ? ORDER BY created_at DESC, rowid DESC`,
    [caseId],
  );
  return rows.map(toReport);
}

export async function findReport(sql: SqlReader, reportId: string): Promise<Report | null> {
  const row = await sql.getFirst<ReportRow>(`${SELECT_REPORTS} WHERE id = ?`, [reportId]);
  return row && toReport(row);
}

/** Returns null unless the report is a spreadsheet. */
export async function getReportWorksheets(
  sql: SqlReader,
  reportId: string,
): Promise<Worksheet[] | null> {
  const row = await sql.getFirst<{ sheets: string | null }>(
    'SELECT sheets FROM reports WHERE id = ?',
    [reportId],
  );
  return row?.sheets ? (JSON.parse(row.sheets) as Worksheet[]) : null;
}

/** Returns undefined unless the report is a Word file. */
export async function getReportWordContent(
  sql: SqlReader,
  reportId: string,
): Promise<WordContent | undefined> {
  const row = await sql.getFirst<{ json: string | null }>(
    'SELECT word_content AS json FROM reports WHERE id = ?',
    [reportId],
  );
  return row?.json ? (JSON.parse(row.json) as WordContent) : undefined;
}

export function insertReport(
  transaction: SqlTransaction,
  report: Report,
  worksheets: readonly Worksheet[] | null,
  wordContent?: WordContent,
): Promise<void> {
  return insertRows(transaction, 'reports', [report], () => ({
    id: report.id,
    case_id: report.caseId,
    case_name: report.caseName,
    type: report.type,
    format: report.format,
    scope: JSON.stringify(report.scope),
    issue_code_ids: JSON.stringify(report.issueCodeIds),
    include_markup: Number(report.includeMarkup),
    has_work_product: Number(report.hasWorkProduct),
    is_legend_missing: Number(report.isLegendMissing),
    title: report.title,
    subject: report.subject,
    quoted_testimony: report.quotedTestimony ? JSON.stringify(report.quotedTestimony) : null,
    page_count: report.pageCount,
    file_path: report.filePath,
    created_at: report.createdAt,
    sheets: worksheets && JSON.stringify(worksheets),
    word_content: wordContent && JSON.stringify(wordContent),
  }));
}

export async function updateReportTitle(
  transaction: SqlTransaction,
  reportId: string,
  title: string,
): Promise<void> {
  await transaction.run('UPDATE reports SET title = ? WHERE id = ?', [title, reportId]);
}

export async function deleteReportRow(
  transaction: SqlTransaction,
  reportId: string,
): Promise<void> {
  await transaction.run('DELETE FROM reports WHERE id = ?', [reportId]);
}
