export const TRANSCRIPT_TEXT_SCHEMA = `
CREATE TABLE transcript_pages (
  transcript_key INTEGER NOT NULL REFERENCES transcripts (key) ON DELETE CASCADE,
  page INTEGER NOT NULL,
  line_mask INTEGER NOT NULL,
  content TEXT NOT NULL,
  UNIQUE (transcript_key, page)
) STRICT;
`;
