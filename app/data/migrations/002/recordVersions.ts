/** The edit history that merging needs. docs/merging.md describes it. */
export const RECORD_VERSION_SCHEMA = `
CREATE TABLE case_origins (
  case_id TEXT NOT NULL REFERENCES cases (id) ON DELETE CASCADE,
  origin TEXT NOT NULL,
  PRIMARY KEY (case_id, origin)
) STRICT, WITHOUT ROWID;

CREATE TABLE revisions (
  case_id TEXT NOT NULL REFERENCES cases (id) ON DELETE CASCADE,
  id TEXT NOT NULL,
  author TEXT,
  is_local INTEGER NOT NULL CHECK (is_local IN (0, 1)),
  PRIMARY KEY (case_id, id)
) STRICT, WITHOUT ROWID;

CREATE TABLE record_versions (
  -- Not a foreign key: the row outlives its record, as a tombstone.
  record_id TEXT PRIMARY KEY,
  case_id TEXT NOT NULL REFERENCES cases (id) ON DELETE CASCADE,
  transcript_id TEXT,
  -- A RecordVersion as JSON.
  content TEXT NOT NULL
) STRICT;
CREATE INDEX record_versions_by_case ON record_versions (case_id, transcript_id);
`;
