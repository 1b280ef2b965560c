import { CancellationError } from '@/data/core/errors';
import { ApiClient, type ApiDescription } from '@/features/storage/http/ApiClient';
import type { HttpEnvironment, HttpRequest } from '@/features/storage/http/httpTypes';
import { hasFailureReason, probeAuthState, StorageError } from '@/features/storage/StorageError';
import type {
  CloudConnector,
  Credential,
  RequestAuthorizationCode,
  SignInResult,
} from '@/platform/storageServices';
import type { RemoteEntry, StorageSource } from '@/platform/storageSource';
import { createTokenRequester, getOAuthFailureReason, TokenAuthorizer } from './oauthTokens';

interface OAuthDescription {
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

interface OAuthRegistration {
  clientId: string;
  redirectUri: string;
}

interface CloudEnvironment extends HttpEnvironment {
  requestAuthorizationCode: RequestAuthorizationCode;
}

export function createCloudConnector(
  environment: CloudEnvironment,
  api: CloudApi,
  registration: OAuthRegistration,
): CloudConnector {
  const { oauth, buildRevocationRequest } = api;
  const requestTokens = createTokenRequester(environment, oauth.tokenUrl, registration.clientId);

  function createClient(credential: Credential): ApiClient {
    const authorizer = new TokenAuthorizer(credential, (refreshToken) =>
      requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken }),
    );
    return new ApiClient(environment, api, authorizer);
  }

  async function exchangeCode(code: string, codeVerifier: string): Promise<SignInResult> {
    const reply = await requestTokens({
      grant_type: 'authorization_code',
      code,
      code_verifier: codeVerifier,
      redirect_uri: registration.redirectUri,
    });
    if (!reply.refresh_token)
      throw new StorageError(
        'signInFailed',
        `reply of tokenUrl ${oauth.tokenUrl} has no refresh_token`,
      );
    if (oauth.declinableScope && !reply.scope?.split(' ').includes(oauth.declinableScope)) {
      throw new StorageError('scopeDenied', `scope ${oauth.declinableScope} was not granted`);
    }
    const client = new ApiClient(environment, api, {
      getAuthorization: async () => `Bearer ${reply.access_token}`,
    });
    const displayName = await api.getAccountName(client);
    return { displayName, baseUrl: null, secret: reply.refresh_token };
  }

  async function signIn(): Promise<SignInResult> {
    const grant = await environment.requestAuthorizationCode({ ...oauth, ...registration });
    if (grant.status === 'dismissed') throw new CancellationError();
    if (grant.status === 'failed') {
      const reason = getOAuthFailureReason(grant.errorCode, grant.description) ?? 'signInFailed';
      throw new StorageError(reason, `authorization ended with errorCode ${grant.errorCode}`);
    }
    try {
      return await exchangeCode(grant.code, grant.codeVerifier);
    } catch (error) {
      if (!hasFailureReason(error, 'authExpired')) throw error;
      throw new StorageError(
        'signInFailed',
        `tokenUrl ${oauth.tokenUrl} refused the authorization code`,
      );
    }
  }

  function createSource(credential: Credential): StorageSource {
    const client = createClient(credential);
    return {
      listDirectory: (directoryId, signal) => api.listDirectory(client, directoryId, signal),
      downloadFile: async (file, targetUri, { signal, onProgress } = {}) => {
        const downloadTarget = { uri: targetUri, file, onProgress };
        await client.send({ ...api.buildDownloadRequest(file.id), signal, downloadTarget });
      },
      getAuthState: (onFailure) => probeAuthState(() => api.getAccountName(client), onFailure),
    };
  }

  return {
    signIn,
    createSource,
    revokeSecret: buildRevocationRequest
      ? async (secret) => {
          const client = createClient({
            readSecret: async () => secret,
            replaceSecret: async () => undefined,
          });
          await client.send(buildRevocationRequest());
        }
      : null,
  };
}
