import type { StorageConnection } from '@/data/core/entities';
import type { SqlReader, SqlTransaction } from '@/data/database/Database';
import type { AuthState } from '@/platform/storageSource';

const SELECT_CONNECTIONS = `
  SELECT id, provider, display_name AS displayName, base_url AS baseUrl,
    credential_ref AS credentialRef, state
  FROM storage_connections`;

export function listStorageConnections(sql: SqlReader): Promise<StorageConnection[]> {
  return sql.getAll(`${SELECT_CONNECTIONS} ORDER BY rowid`);
}

export function findStorageConnection(
  sql: SqlReader,
  connectionId: string,
): Promise<StorageConnection | null> {
  return sql.getFirst(`${SELECT_CONNECTIONS} WHERE id = ?`, [connectionId]);
}

export async function upsertStorageConnection(
  transaction: SqlTransaction,
  { id, provider, displayName, baseUrl, credentialRef, state }: StorageConnection,
): Promise<void> {
  await transaction.run(
    `INSERT INTO storage_connections (id, provider, display_name, base_url, credential_ref, state)
     VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET display_name = excluded.display_name,
       base_url = excluded.base_url, credential_ref = excluded.credential_ref,
       state = excluded.state`,
    [id, provider, displayName, baseUrl, credentialRef, state],
  );
}

/** Selects by `credentialRef`, so that a late response for a replaced sign-in updates no row. */
export async function updateStorageConnectionState(
  transaction: SqlTransaction,
  credentialRef: string,
  state: AuthState,
): Promise<void> {
  await transaction.run('UPDATE storage_connections SET state = ? WHERE credential_ref = ?', [
    state,
    credentialRef,
  ]);
}

export async function deleteStorageConnectionRow(
  transaction: SqlTransaction,
  connectionId: string,
): Promise<void> {
  await transaction.run('DELETE FROM storage_connections WHERE id = ?', [connectionId]);
}
