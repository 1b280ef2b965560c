import type { RemoteEntry } from '@/platform/storageSource';
import type { ApiClient, ApiDescription } from '@/features/storage/http/ApiClient';
import type { HttpRequest } from '@/features/storage/http/httpTypes';

export interface OAuthDescription {
  authorizationUrl: string;
  tokenUrl: string;
  scopes: string[];
  /** Further query parameters of the sign-in page. */
  extraParams: Record<string, string>;
  /** Set where the user can finish the sign-in without granting this scope. */
  declinableScope?: string;
}

/** The provider-specific requests and replies, on which createCloudConnector builds a connector. */
export interface CloudApi extends ApiDescription {
  oauth: OAuthDescription;
  getAccountName(client: ApiClient): Promise<string>;
  listDirectory(
    client: ApiClient,
    directoryId: string | null,
    signal: AbortSignal | undefined,
  ): Promise<RemoteEntry[]>;
  buildDownloadRequest(fileId: string): HttpRequest;
  /**
   * Revokes the token that authorizes the request. Absent when the provider cannot revoke the token
   * of one device: Google would end the account's sign-ins on every device.
   */
  buildRevocationRequest?(): HttpRequest;
}
