export const STORAGE_SCHEMA = `
CREATE TABLE storage_connections (
  id TEXT PRIMARY KEY,
  provider TEXT NOT NULL CHECK (provider IN ('dropbox', 'googleDrive', 'oneDrive', 'webdav')),
  display_name TEXT NOT NULL,
  base_url TEXT,
  credential_ref TEXT NOT NULL UNIQUE,
  state TEXT NOT NULL CHECK (state IN ('connected', 'expired', 'error')),
  CHECK ((provider = 'webdav') = (base_url IS NOT NULL)),
  UNIQUE (base_url, display_name)
) STRICT;

CREATE UNIQUE INDEX storage_connections_by_cloud_provider
  ON storage_connections (provider) WHERE provider <> 'webdav';
`;
