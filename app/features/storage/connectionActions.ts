import { noop } from 'es-toolkit';
import type { StorageConnection, StorageProvider } from '@/data/core/entities';
import { throwIfCancelled } from '@/data/core/errors';
import {
  deleteStorageConnectionRow,
  findStorageConnection,
  listStorageConnections,
  updateStorageConnectionState,
  upsertStorageConnection,
} from '@/data/repositories/storageConnectionRepository';
import type { CloudProvider, SignInResult, WebDavLogin } from '@/platform/storageServices';
import type { AuthState } from '@/platform/storageSource';
import {
  discardConnectionSource,
  findSecret,
  getConnectionSource,
  type StorageContext,
} from './connectionSources';
import { hasFailureReason } from './StorageError';

/** Stores a sign-in. A sign-in to an account that is already listed keeps that connection's id. */
async function saveConnection(
  { data, storage: { secretStore } }: StorageContext,
  provider: StorageProvider,
  { displayName, baseUrl, secret }: SignInResult,
  replacedConnectionId?: string,
): Promise<StorageConnection> {
  const credentialRef = `storage.${data.generateId()}`;
  const isReplaced = (other: StorageConnection): boolean =>
    other.id === replacedConnectionId ||
    (provider === 'webdav'
      ? other.baseUrl === baseUrl && other.displayName === displayName
      : other.provider === provider);

  try {
    return await data.database.write(async (transaction) => {
      const replacedConnections = (await listStorageConnections(transaction)).filter(isReplaced);
      const id = replacedConnectionId ?? replacedConnections[0]?.id ?? data.generateId();
      const state = 'connected';
      const connection = { id, provider, displayName, baseUrl, credentialRef, state } as const;
      for (const other of replacedConnections) {
        if (other.id !== id) await deleteStorageConnectionRow(transaction, other.id);
      }
      await upsertStorageConnection(transaction, connection);
      // Inside the transaction, so that a failure of the secret store leaves the rows unchanged.
      await secretStore.setSecret(credentialRef, secret);
      for (const other of replacedConnections) {
        await secretStore.deleteSecret(other.credentialRef);
        discardConnectionSource(data, other.credentialRef);
      }
      return connection;
    });
  } catch (error) {
    await secretStore.deleteSecret(credentialRef).catch(noop);
    throw error;
  }
}

/** Connects or reconnects the provider's account. Throws CancellationError if the user declines. */
export async function connectCloudAccount(
  context: StorageContext,
  provider: CloudProvider,
): Promise<StorageConnection> {
  const connector = context.storage.cloudConnectors[provider];
  if (!connector) throw new Error(`This build has no connector for provider ${provider}`);
  return saveConnection(context, provider, await connector.signIn());
}

/** Tests `login`, which has passed webDavLoginSchema, and stores it if the server accepts it. */
export async function connectWebDavServer(
  context: StorageContext,
  login: WebDavLogin,
  options: { replacedConnectionId?: string; signal?: AbortSignal } = {},
): Promise<StorageConnection> {
  const result = await context.storage.webDavConnector.signIn(login, options.signal);
  throwIfCancelled(options.signal);
  return saveConnection(context, 'webdav', result, options.replacedConnectionId);
}

/**
 * Deletes a connection and its secret, then revokes the token where the provider allows it.
 * The deletion does not depend on the network.
 */
export async function disconnectAccount(
  { data, storage }: StorageContext,
  connectionId: string,
): Promise<{ hasRevocationFailed: boolean }> {
  const revokeSecret = await data.database.write(async (transaction) => {
    const connection = await findStorageConnection(transaction, connectionId);
    if (!connection) return null;
    const { provider, credentialRef } = connection;
    const secret = await findSecret(storage.secretStore, credentialRef);
    await deleteStorageConnectionRow(transaction, connectionId);
    await storage.secretStore.deleteSecret(credentialRef);
    discardConnectionSource(data, credentialRef);
    const connector = provider === 'webdav' ? null : storage.cloudConnectors[provider];
    return secret === null ? null : () => connector?.revokeSecret?.(secret);
  });
  try {
    await revokeSecret?.();
    return { hasRevocationFailed: false };
  } catch (error) {
    // A token that the provider refuses needs no revocation.
    return { hasRevocationFailed: !hasFailureReason(error, 'authExpired') };
  }
}

/** Never throws: the state only labels the connection, and the next request detects it again. */
export async function recordConnectionState(
  { data }: StorageContext,
  connection: StorageConnection,
  state: AuthState,
): Promise<void> {
  if (state === connection.state) return;
  await data.database
    .write((transaction) =>
      updateStorageConnectionState(transaction, connection.credentialRef, state),
    )
    .catch(noop);
}

/** Asks the account for its state and records it. Throws the cause unless it is `connected`. */
export async function checkConnection(
  context: StorageContext,
  connection: StorageConnection,
): Promise<void> {
  let failure: unknown;
  const state = await getConnectionSource(context, connection).getAuthState((error) => {
    failure = error;
  });
  await recordConnectionState(context, connection, state);
  if (state !== 'connected') throw failure;
}

/** Asks each account for its state. Expired ones are skipped: servers lock after failed logins. */
export async function refreshConnectionStates(context: StorageContext): Promise<void> {
  const connections = await listStorageConnections(context.data.database);
  await Promise.allSettled(
    connections
      .filter(({ state }) => state !== 'expired')
      .map((connection) => checkConnection(context, connection)),
  );
}
