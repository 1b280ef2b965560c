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
  /** Null when the provider cannot revoke the token of one device. */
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

/** The part of `fetch` that Expo's and Node's implementations share. */
export type Fetch = (
  url: string,
  init: {
    method: string;
    headers: Record<string, string>;
    body: string | undefined;
    signal: AbortSignal;
    redirect: 'manual';
    credentials: 'omit';
  },
) => Promise<Pick<Response, 'status' | 'statusText' | 'headers' | 'body'>>;

/** Runs the browser step of the OAuth code flow with PKCE. */
export type RequestAuthorizationCode = (request: {
  authorizationUrl: string;
  clientId: string;
  redirectUri: string;
  scopes: string[];
  extraParams: Record<string, string>;
}) => Promise<
  | { status: 'granted'; code: string; codeVerifier: string }
  | { status: 'dismissed' }
  | { status: 'failed'; errorCode: string; description?: string }
>;

/** The native parts from which an entry point builds `StorageServices`. */
export interface StorageAdapters extends Pick<StorageServices, 'networkMonitor' | 'secretStore'> {
  fetch: Fetch;
  requestAuthorizationCode: RequestAuthorizationCode;
  /** A provider without a client id is reached through the system picker. */
  clientIds: Partial<Record<CloudProvider, string>>;
}
