const RANGE_COLUMNS = `
  start_page INTEGER NOT NULL,
  start_line INTEGER NOT NULL,
  end_page INTEGER NOT NULL,
  end_line INTEGER NOT NULL,
  CHECK ((start_page, start_line) <= (end_page, end_line))`;

export const CASE_SCHEMA = `
CREATE TABLE cases (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 100),
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  last_opened_at TEXT
) STRICT;

-- A row here means that the file can still hold fragments of a deleted case.
CREATE TABLE pending_erasures (deleted_at TEXT NOT NULL) STRICT;

CREATE TRIGGER case_deleted AFTER DELETE ON cases BEGIN
  INSERT INTO pending_erasures VALUES (datetime());
END;

CREATE TABLE transcripts (
  -- A compact key for the tables that hold the text.
  key INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  case_id TEXT NOT NULL REFERENCES cases (id) ON DELETE CASCADE,
  deponent TEXT NOT NULL CHECK (deponent <> ''),
  date TEXT NOT NULL CHECK (date IS date(date)),
  volume INTEGER CHECK (volume > 0),
  proceeding TEXT NOT NULL CHECK (proceeding IN ('deposition', 'trial', 'hearing')),
  source_file_name TEXT NOT NULL,
  file_path TEXT NOT NULL,
  page_count INTEGER NOT NULL,
  line_count INTEGER NOT NULL,
  imported_at TEXT NOT NULL,
  last_page INTEGER,
  last_line INTEGER,
  last_read_at TEXT
) STRICT;
CREATE INDEX transcripts_by_case ON transcripts (case_id);

CREATE TABLE folders (
  id TEXT PRIMARY KEY,
  case_id TEXT NOT NULL REFERENCES cases (id) ON DELETE CASCADE,
  parent_id TEXT REFERENCES folders (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  name TEXT NOT NULL CHECK (name <> ''),
  sort_order INTEGER NOT NULL
) STRICT;
CREATE INDEX folders_by_case ON folders (case_id);
CREATE INDEX folders_by_parent ON folders (parent_id);

CREATE TABLE folder_items (
  folder_id TEXT NOT NULL REFERENCES folders (id) ON DELETE CASCADE,
  transcript_id TEXT NOT NULL REFERENCES transcripts (id) ON DELETE CASCADE,
  PRIMARY KEY (folder_id, transcript_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX folder_items_by_transcript ON folder_items (transcript_id);

CREATE TABLE exhibits (
  id TEXT PRIMARY KEY,
  case_id TEXT NOT NULL REFERENCES cases (id) ON DELETE CASCADE,
  transcript_id TEXT REFERENCES transcripts (id) ON DELETE SET NULL,
  label TEXT NOT NULL CHECK (label <> ''),
  file_path TEXT NOT NULL,
  page_count INTEGER,
  added_at TEXT NOT NULL
) STRICT;
CREATE INDEX exhibits_by_case ON exhibits (case_id);
CREATE INDEX exhibits_by_transcript ON exhibits (transcript_id);

CREATE TABLE issue_codes (
  id TEXT PRIMARY KEY,
  case_id TEXT NOT NULL REFERENCES cases (id) ON DELETE CASCADE,
  transcript_id TEXT REFERENCES transcripts (id) ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  color TEXT NOT NULL CHECK (length(color) = 7 AND color GLOB '#*' AND color NOT GLOB '?*[^0-9A-Fa-f]*'),
  description TEXT,
  party_name TEXT,
  set_kind TEXT CHECK (set_kind IN ('affirmative', 'counter')),
  -- Triggers keep these two, so that the picker costs the same in a case of any size.
  usage_count INTEGER NOT NULL DEFAULT 0,
  last_used_at TEXT,
  CHECK ((party_name IS NULL) = (set_kind IS NULL))
) STRICT;
CREATE INDEX issue_codes_by_case ON issue_codes (case_id);
CREATE INDEX issue_codes_by_transcript ON issue_codes (transcript_id);

CREATE TABLE designations (
  id TEXT PRIMARY KEY,
  transcript_id TEXT NOT NULL REFERENCES transcripts (id) ON DELETE CASCADE,
  issue_code_id TEXT NOT NULL REFERENCES issue_codes (id) ON DELETE CASCADE,
  note TEXT,
  flagged INTEGER NOT NULL CHECK (flagged IN (0, 1)),
  objections TEXT NOT NULL CHECK (json_type(objections) = 'array'),
  response TEXT,
  ruling TEXT CHECK (ruling IN ('sustained', 'overruled', 'reserved')),
  counter_to_id TEXT REFERENCES designations (id) ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
  created_at TEXT NOT NULL,
  ${RANGE_COLUMNS}
) STRICT;
CREATE INDEX designations_by_transcript ON designations (transcript_id, issue_code_id);
CREATE INDEX designations_by_issue_code ON designations (issue_code_id);
CREATE INDEX designations_by_counter ON designations (counter_to_id) WHERE counter_to_id IS NOT NULL;

CREATE TRIGGER designation_inserted AFTER INSERT ON designations BEGIN
  SELECT RAISE(ABORT, 'Invalid designation: issue_code_id is out of scope for transcript_id')
  FROM issue_codes WHERE id = NEW.issue_code_id AND transcript_id <> NEW.transcript_id;
  UPDATE issue_codes
  SET usage_count = usage_count + 1, last_used_at = max(coalesce(last_used_at, ''), NEW.created_at)
  WHERE id = NEW.issue_code_id;
END;

CREATE TRIGGER designation_recoded AFTER UPDATE OF issue_code_id ON designations BEGIN
  SELECT RAISE(ABORT, 'Invalid designation: issue_code_id is out of scope for transcript_id')
  FROM issue_codes WHERE id = NEW.issue_code_id AND transcript_id <> NEW.transcript_id;
  UPDATE issue_codes SET usage_count = usage_count - 1 WHERE id = OLD.issue_code_id;
  UPDATE issue_codes SET usage_count = usage_count + 1 WHERE id = NEW.issue_code_id;
END;

CREATE TRIGGER designation_deleted AFTER DELETE ON designations BEGIN
  UPDATE issue_codes SET usage_count = usage_count - 1 WHERE id = OLD.issue_code_id;
END;

CREATE TABLE markups (
  id TEXT PRIMARY KEY,
  transcript_id TEXT NOT NULL REFERENCES transcripts (id) ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('highlight', 'underline', 'flag', 'note')),
  text TEXT,
  created_at TEXT NOT NULL,
  ${RANGE_COLUMNS}
) STRICT;
CREATE INDEX markups_by_transcript ON markups (transcript_id);
`;
