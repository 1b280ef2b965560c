/** The versions of a transcript that Replace has superseded, kept so that it can be undone. */
export const REPLACED_VERSION_SCHEMA = `
CREATE TABLE replaced_versions (
  id TEXT PRIMARY KEY,
  transcript_id TEXT NOT NULL REFERENCES transcripts (id) ON DELETE CASCADE,
  text_hash TEXT NOT NULL,
  source_file_name TEXT NOT NULL,
  file_path TEXT NOT NULL,
  page_count INTEGER NOT NULL,
  imported_at TEXT NOT NULL,
  replaced_at TEXT NOT NULL,
  undo_log TEXT NOT NULL CHECK (json_valid(undo_log))
) STRICT;
CREATE INDEX replaced_versions_by_transcript ON replaced_versions (transcript_id);

CREATE TABLE replaced_pages (
  version_id TEXT NOT NULL REFERENCES replaced_versions (id) ON DELETE CASCADE,
  page INTEGER NOT NULL,
  -- A TranscriptPage as JSON. It is only ever read whole.
  content TEXT NOT NULL,
  UNIQUE (version_id, page)
) STRICT;
`;
