export const TRANSCRIPT_TEXT_SCHEMA = `
CREATE TABLE transcript_pages (
  transcript_key INTEGER NOT NULL REFERENCES transcripts (key) ON DELETE CASCADE,
  page INTEGER NOT NULL,
  line_mask INTEGER NOT NULL,
  opening_role TEXT NOT NULL CHECK (opening_role IN ('question', 'answer', 'other')),
  examiner TEXT,
  -- One entry for each bit of line_mask, separated by form feeds.
  line_texts TEXT NOT NULL,
  line_timestamps TEXT,
  text_before TEXT,
  text_after TEXT,
  UNIQUE (transcript_key, page)
) STRICT;
`;

export interface SearchTables {
  chunks: string;
  chunkIndex: string;
  tokens: string;
  tokenIndex: string;
}

/**
 * Each case has search tables of its own. FTS5 keeps the terms of deleted rows until it merges
 * them away, whereas dropping a table overwrites all of it.
 */
export function getSearchTables(caseId: string): SearchTables {
  const prefix = `case_${caseId.replace(/\W/g, '_')}`;
  return {
    chunks: `${prefix}_chunks`,
    chunkIndex: `${prefix}_chunk_index`,
    tokens: `${prefix}_tokens`,
    tokenIndex: `${prefix}_token_index`,
  };
}

export function getSearchSchema(tables: SearchTables): string {
  return `
CREATE TABLE IF NOT EXISTS ${tables.chunks} (
  id INTEGER PRIMARY KEY,
  own_length INTEGER NOT NULL,
  line_map TEXT NOT NULL,
  text TEXT NOT NULL
) STRICT;
CREATE VIRTUAL TABLE IF NOT EXISTS ${tables.chunkIndex}
  USING fts5 (text, content = '', contentless_delete = 1, detail = none, tokenize = 'ascii');

CREATE TABLE IF NOT EXISTS ${tables.tokens} (
  id INTEGER PRIMARY KEY,
  token TEXT NOT NULL UNIQUE
) STRICT;
CREATE VIRTUAL TABLE IF NOT EXISTS ${tables.tokenIndex}
  USING fts5 (token, content = '', columnsize = 0, detail = none, tokenize = 'trigram case_sensitive 1');
`;
}
