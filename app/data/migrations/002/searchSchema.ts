export const SEARCH_SCHEMA = `
-- Like the reading position, it stays on this device.
CREATE TABLE search_histories (
  case_id TEXT PRIMARY KEY REFERENCES cases (id) ON DELETE CASCADE,
  content TEXT NOT NULL CHECK (json_valid(content))
) STRICT;

-- The citations that notes held when a transcript was replaced. A note is identified by the creation
-- time of its annotation, which unlike its id survives a package.
CREATE TABLE outdated_citations (
  transcript_id TEXT NOT NULL REFERENCES transcripts (id) ON DELETE CASCADE,
  note_created_at TEXT NOT NULL,
  citation TEXT NOT NULL,
  -- The hash of the text to which the citation refers.
  text_hash TEXT NOT NULL,
  PRIMARY KEY (transcript_id, note_created_at, citation)
) STRICT;

CREATE INDEX pages_with_uncited_text ON transcript_pages (transcript_key, page)
  WHERE text_before IS NOT NULL OR text_after IS NOT NULL;
`;
