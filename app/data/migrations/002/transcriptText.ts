/** A page's confidentiality legend: its printed words and its RestrictionLevel, or both null. */
export const ADD_PAGE_LEGENDS = `
ALTER TABLE transcript_pages ADD COLUMN legend_text TEXT;
ALTER TABLE transcript_pages ADD COLUMN legend_level TEXT;
`;

export const TEXT_VERSION_SCHEMA = `
ALTER TABLE transcripts ADD COLUMN text_version INTEGER NOT NULL DEFAULT 1;
`;

/**
 * Replaces the role at the start of each page with a tag for each line. Existing transcripts get
 * analysis_version 0, so that start-up derives their tags and rebuilds their search index.
 */
export const ADD_LINE_TAGS = `
ALTER TABLE transcript_pages DROP COLUMN opening_role;
ALTER TABLE transcript_pages ADD COLUMN line_tags TEXT NOT NULL DEFAULT '';
ALTER TABLE transcripts ADD COLUMN analysis_version INTEGER NOT NULL DEFAULT 0;
`;
