import type { StorageConnection } from '@/data/core/entities';
import type { DataContext } from '@/data/dataContext';
import type { Credential, SecretStore, StorageServices } from '@/platform/storageServices';
import type { StorageSource } from '@/platform/storageSource';
import { StorageError } from './StorageError';

/** The first parameter of the feature functions that use remote storage. */
export interface StorageContext {
  data: DataContext;
  storage: StorageServices;
}

// A source holds an account's access token and rate limit, which all its requests must share.
const sourceCaches = new WeakMap<DataContext, Map<string, StorageSource>>();

/** Android throws for a value that it can no longer decrypt, which is treated as a missing one. */
export function findSecret(secretStore: SecretStore, key: string): Promise<string | null> {
  return secretStore.getSecret(key).catch(() => null);
}

function createCredential(secretStore: SecretStore, key: string): Credential {
  return {
    readSecret: async () => {
      const secret = await findSecret(secretStore, key);
      // Secrets are not backed up, so this is the state after a move to a new device.
      if (secret === null)
        throw new StorageError('authExpired', `secretStore has no value for key ${key}`);
      return secret;
    },
    replaceSecret: async (secret) => {
      // A refresh that ends after Disconnect must not store the secret again.
      if ((await findSecret(secretStore, key)) !== null) await secretStore.setSecret(key, secret);
    },
  };
}

function createSource({ storage }: StorageContext, connection: StorageConnection): StorageSource {
  const { provider, baseUrl, credentialRef } = connection;
  const credential = createCredential(storage.secretStore, credentialRef);
  const source =
    provider === 'webdav'
      ? baseUrl && storage.webDavConnector.createSource(baseUrl, credential)
      : storage.cloudConnectors[provider]?.createSource(credential);
  if (!source) throw new Error(`This build has no connector for provider ${provider}`);
  return source;
}

export function getConnectionSource(
  context: StorageContext,
  connection: StorageConnection,
): StorageSource {
  const sources = sourceCaches.get(context.data) ?? new Map<string, StorageSource>();
  const source = sources.get(connection.credentialRef) ?? createSource(context, connection);
  sourceCaches.set(context.data, sources.set(connection.credentialRef, source));
  return source;
}

export function discardConnectionSource(data: DataContext, credentialRef: string): void {
  sourceCaches.get(data)?.delete(credentialRef);
}
