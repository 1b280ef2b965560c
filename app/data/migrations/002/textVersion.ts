export const TEXT_VERSION_SCHEMA = `
ALTER TABLE transcripts ADD COLUMN text_version INTEGER NOT NULL DEFAULT 1;
`;
