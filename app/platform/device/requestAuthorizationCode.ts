import { AuthRequest } from 'expo-auth-session';
import { CancellationError } from '@/data/core/errors';
import type { RequestAuthorizationCode } from '@/features/storage/cloud/createCloudConnector';
import { StorageError } from '@/features/storage/StorageError';

/** AuthRequest generates the state and the S256 challenge, and checks the returned state. */
export const requestAuthorizationCode: RequestAuthorizationCode = async (options) => {
  const { authorizationUrl, clientId, redirectUri, scopes, extraParams } = options;
  const request = new AuthRequest({ clientId, redirectUri, scopes, extraParams, usePKCE: true });
  const result = await request.promptAsync({ authorizationEndpoint: authorizationUrl });

  if (!('params' in result) || result.params.error === 'access_denied') {
    throw new CancellationError();
  }
  const { code } = result.params;
  if (result.type === 'success' && code && request.codeVerifier) {
    return { code, codeVerifier: request.codeVerifier };
  }
  throw new StorageError('signInFailed', `authorization ended with error ${result.error?.code}`);
};
