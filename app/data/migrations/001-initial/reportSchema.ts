export const REPORT_SCHEMA = `
CREATE TABLE reports (
  id TEXT PRIMARY KEY,
  case_id TEXT NOT NULL REFERENCES cases (id) ON DELETE CASCADE,
  type TEXT NOT NULL,
  format TEXT NOT NULL CHECK (format IN ('pdf', 'txt', 'xlsx')),
  scope TEXT NOT NULL,
  issue_code_ids TEXT NOT NULL,
  include_markup INTEGER NOT NULL CHECK (include_markup IN (0, 1)),
  case_name TEXT NOT NULL,
  title TEXT NOT NULL,
  subject TEXT NOT NULL,
  page_count INTEGER,
  file_path TEXT NOT NULL,
  created_at TEXT NOT NULL,
  -- The cells of a spreadsheet as JSON, for its preview and for printing: the app reads no
  -- workbooks. It is the last column, so that listing reports does not load it.
  sheets TEXT,
  CHECK ((format = 'xlsx') = (sheets IS NOT NULL))
) STRICT;
CREATE INDEX reports_by_case ON reports (case_id);
`;
