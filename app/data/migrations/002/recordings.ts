export const RECORDING_SCHEMA = `
CREATE TABLE media_files (
  transcript_id TEXT NOT NULL REFERENCES transcripts (id) ON DELETE CASCADE,
  file_index INTEGER NOT NULL CHECK (file_index >= 0),
  name TEXT NOT NULL,
  size INTEGER,
  duration_ms INTEGER CHECK (duration_ms > 0),
  has_video INTEGER NOT NULL,
  file_path TEXT,
  UNIQUE (transcript_id, file_index)
) STRICT;

CREATE TABLE line_times (
  transcript_id TEXT NOT NULL REFERENCES transcripts (id) ON DELETE CASCADE,
  page INTEGER NOT NULL,
  -- PageTimes.times as JSON. It is only ever read whole.
  times TEXT NOT NULL CHECK (json_valid(times)),
  UNIQUE (transcript_id, page)
) STRICT;
`;
