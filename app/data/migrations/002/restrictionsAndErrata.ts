/** A restriction whose range columns are null covers its whole transcript. */
export const RESTRICTIONS_AND_ERRATA_SCHEMA = `
CREATE TABLE restrictions (
  id TEXT PRIMARY KEY,
  transcript_id TEXT NOT NULL REFERENCES transcripts (id) ON DELETE CASCADE,
  level TEXT NOT NULL CHECK (level IN ('confidential', 'attorneysEyesOnly')),
  created_at TEXT NOT NULL,
  start_page INTEGER,
  start_line INTEGER,
  end_page INTEGER,
  end_line INTEGER,
  CHECK ((start_page, start_line) <= (end_page, end_line))
) STRICT;
CREATE INDEX restrictions_by_transcript ON restrictions (transcript_id);

CREATE TABLE errata (
  id TEXT PRIMARY KEY,
  transcript_id TEXT NOT NULL REFERENCES transcripts (id) ON DELETE CASCADE,
  original_text TEXT NOT NULL,
  corrected_text TEXT NOT NULL,
  reason TEXT,
  created_at TEXT NOT NULL,
  start_page INTEGER NOT NULL,
  start_line INTEGER NOT NULL,
  end_page INTEGER NOT NULL,
  end_line INTEGER NOT NULL,
  CHECK ((start_page, start_line) <= (end_page, end_line))
) STRICT;
CREATE INDEX errata_by_transcript ON errata (transcript_id);

CREATE INDEX page_legends ON transcript_pages (transcript_key, page, legend_level, legend_text)
  WHERE legend_level IS NOT NULL;

ALTER TABLE reports ADD COLUMN quoted_testimony TEXT;
`;
