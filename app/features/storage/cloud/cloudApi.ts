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

/** What differs between the cloud providers. createCloudConnector does the rest. */
export interface CloudApi extends ApiDescription {
  oauth: OAuthDescription;
  getAccountName(client: ApiClient): Promise<string>;
  listDirectory(
    client: ApiClient,
    directoryId: string | null,
    signal: AbortSignal | undefined,
  ): Promise<RemoteEntry[]>;
  buildDownloadRequest(fileId: string): HttpRequest;
  /** Absent when the provider has no revocation endpoint. */
  buildRevocationRequest?(refreshToken: string): HttpRequest;
}

/** Builds the form-encoded POST that OAuth endpoints take. */
export function buildFormRequest(url: string, fields: Record<string, string>): HttpRequest {
  return {
    method: 'POST',
    url,
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams(fields).toString(),
  };
}
