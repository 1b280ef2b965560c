/**
 * Version 1 did not record whether a report had notes, and printed flags and trial sets even with
 * notes off. So every report of a type that could contain them is labeled as work product.
 */
export const LABEL_REPORTS = `
ALTER TABLE reports ADD COLUMN has_work_product INTEGER NOT NULL DEFAULT 0
  CHECK (has_work_product IN (0, 1));
ALTER TABLE reports ADD COLUMN is_legend_missing INTEGER NOT NULL DEFAULT 0
  CHECK (is_legend_missing IN (0, 1));
UPDATE reports
SET has_work_product = 1, is_legend_missing = 1,
  subject = subject || iif(issue_code_ids = '[]', '', ' – filtered')
WHERE type IN ('summary', 'detailed', 'annotated');
`;

const COPIED_COLUMNS = `id, case_id, type, format, scope, issue_code_ids, include_markup, case_name,
  title, subject, page_count, file_path, created_at, has_work_product, is_legend_missing,
  quoted_testimony, sheets`;

/** Allows the format `docx`. SQLite cannot alter a CHECK, so the table is rebuilt. */
export const ALLOW_WORD_REPORTS = `
ALTER TABLE reports RENAME TO old_reports;
CREATE TABLE reports (
  id TEXT PRIMARY KEY,
  case_id TEXT NOT NULL REFERENCES cases (id) ON DELETE CASCADE,
  type TEXT NOT NULL,
  format TEXT NOT NULL CHECK (format IN ('pdf', 'txt', 'xlsx', 'docx')),
  scope TEXT NOT NULL,
  issue_code_ids TEXT NOT NULL,
  include_markup INTEGER NOT NULL CHECK (include_markup IN (0, 1)),
  case_name TEXT NOT NULL,
  title TEXT NOT NULL,
  subject TEXT NOT NULL,
  page_count INTEGER,
  file_path TEXT NOT NULL,
  created_at TEXT NOT NULL,
  has_work_product INTEGER NOT NULL DEFAULT 0 CHECK (has_work_product IN (0, 1)),
  is_legend_missing INTEGER NOT NULL DEFAULT 0 CHECK (is_legend_missing IN (0, 1)),
  quoted_testimony TEXT,
  -- The content of a spreadsheet or a Word file as JSON, for its preview and for printing: the app
  -- reads neither format. These columns are last, so that listing reports does not load them.
  sheets TEXT,
  word_content TEXT,
  CHECK ((format = 'xlsx') = (sheets IS NOT NULL)),
  CHECK ((format = 'docx') = (word_content IS NOT NULL))
) STRICT;
INSERT INTO reports (${COPIED_COLUMNS}) SELECT ${COPIED_COLUMNS} FROM old_reports ORDER BY rowid;
DROP TABLE old_reports;
CREATE INDEX reports_by_case ON reports (case_id);
`;
