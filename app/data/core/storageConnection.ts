import type { CloudProvider } from '@/platform/storageServices';
import type { AuthState } from '@/platform/storageSource';

export type StorageProvider = CloudProvider | 'webdav';

/** There is at most one for each cloud provider, and one for each WebDAV address and username. */
export interface StorageConnection {
  id: string;
  provider: StorageProvider;
  /** The cloud account's name, or the WebDAV username. */
  displayName: string;
  /** Set for WebDAV only. */
  baseUrl: string | null;
  /** The key of the secret in the secret store. Each sign-in gets a new one. */
  credentialRef: string;
  state: AuthState;
}
