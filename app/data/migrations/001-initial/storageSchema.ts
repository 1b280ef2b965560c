export const STORAGE_SCHEMA = `
CREATE TABLE storage_connections (
  id TEXT PRIMARY KEY,
  provider TEXT NOT NULL CHECK (provider IN ('dropbox', 'googleDrive', 'oneDrive', 'webdav')),
  display_name TEXT NOT NULL,
  base_url TEXT,
  credential_ref TEXT NOT NULL,
  state TEXT NOT NULL CHECK (state IN ('connected', 'expired', 'error'))
) STRICT;
`;
