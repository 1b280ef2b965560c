export const REPORT_SCHEMA = `
CREATE TABLE reports (
  id TEXT PRIMARY KEY,
  case_id TEXT NOT NULL REFERENCES cases (id) ON DELETE CASCADE,
  type TEXT NOT NULL,
  format TEXT NOT NULL CHECK (format IN ('pdf', 'txt', 'xlsx')),
  scope TEXT NOT NULL,
  issue_code_ids TEXT NOT NULL,
  include_markup INTEGER NOT NULL,
  file_path TEXT NOT NULL,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX reports_by_case ON reports (case_id);
`;
