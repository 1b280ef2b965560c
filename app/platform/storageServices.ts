import type { StorageSource } from './storageSource';

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

/** Keys hold only letters, digits, `.`, `-` and `_`. */
export interface SecretStore {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, secret: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

/** The stored secret of one connection. */
export interface Credential {
  /** Throws a StorageError with reason `authExpired` if the secret is missing or unreadable. */
  readSecret(): Promise<string>;
  replaceSecret(secret: string): Promise<void>;
}

export interface SignInResult {
  displayName: string;
  baseUrl: string | null;
  secret: string;
}

export interface WebDavLogin {
  url: string;
  username: string;
  password: string;
}

export interface CloudConnector {
  /** Opens the provider's sign-in page. Throws CancellationError if the user closes it. */
  signIn(): Promise<SignInResult>;
  createSource(credential: Credential): StorageSource;
  /** Null when the provider has no revocation endpoint. */
  revokeSecret: ((secret: string) => Promise<void>) | null;
}

export interface WebDavConnector {
  /** Tests `login` against the server. */
  signIn(login: WebDavLogin, signal?: AbortSignal): Promise<SignInResult>;
  createSource(baseUrl: string, credential: Credential): StorageSource;
}

export const CLOUD_PROVIDERS = ['dropbox', 'googleDrive', 'oneDrive'] as const;
export type CloudProvider = (typeof CLOUD_PROVIDERS)[number];

/** What importing from the user's remote storage needs from the platform. */
export interface StorageServices {
  networkMonitor: NetworkMonitor;
  secretStore: SecretStore;
  /** Null where the build has no client id for the provider, or the platform cannot sign in. */
  cloudConnectors: Record<CloudProvider, CloudConnector | null>;
  webDavConnector: WebDavConnector;
}
