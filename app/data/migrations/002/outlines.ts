/** A citation outlives its transcript or exhibit, so that a fact never silently loses its support. */
export const OUTLINE_SCHEMA = `
ALTER TABLE transcripts ADD COLUMN brief_exhibit TEXT CHECK (brief_exhibit <> '');

CREATE TABLE outlines (
  id TEXT PRIMARY KEY,
  case_id TEXT NOT NULL REFERENCES cases (id) ON DELETE CASCADE,
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 100),
  kind TEXT NOT NULL CHECK (kind IN ('facts', 'cross', 'chronology')),
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX outlines_by_case ON outlines (case_id);

CREATE TABLE outline_items (
  id TEXT PRIMARY KEY,
  outline_id TEXT NOT NULL REFERENCES outlines (id) ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('heading', 'item')),
  text TEXT NOT NULL,
  date TEXT,
  is_checked INTEGER NOT NULL CHECK (is_checked IN (0, 1)),
  sort_key TEXT NOT NULL,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX outline_items_by_outline ON outline_items (outline_id, sort_key);

CREATE TABLE outline_citations (
  id TEXT PRIMARY KEY,
  item_id TEXT NOT NULL REFERENCES outline_items (id) ON DELETE CASCADE,
  transcript_id TEXT REFERENCES transcripts (id) ON DELETE SET NULL,
  exhibit_id TEXT REFERENCES exhibits (id) ON DELETE SET NULL,
  deleted_source_name TEXT,
  sort_key TEXT NOT NULL,
  created_at TEXT NOT NULL,
  start_page INTEGER,
  start_line INTEGER,
  end_page INTEGER,
  end_line INTEGER,
  CHECK ((start_page, start_line) <= (end_page, end_line)),
  CHECK (iif(start_page IS NULL, transcript_id, exhibit_id) IS NULL)
) STRICT;
CREATE INDEX outline_citations_by_item ON outline_citations (item_id);
CREATE INDEX outline_citations_by_transcript ON outline_citations (transcript_id);
CREATE INDEX outline_citations_by_exhibit ON outline_citations (exhibit_id);

CREATE TRIGGER cited_transcript_deleted BEFORE DELETE ON transcripts BEGIN
  UPDATE outline_citations
  SET deleted_source_name = coalesce((SELECT name FROM witnesses WHERE id = OLD.witness_id), OLD.deponent)
  WHERE transcript_id = OLD.id;
END;

CREATE TRIGGER cited_exhibit_deleted BEFORE DELETE ON exhibits BEGIN
  UPDATE outline_citations SET deleted_source_name = OLD.label WHERE exhibit_id = OLD.id;
END;
`;
