import { z } from 'zod';
import { ApiClient } from '@/features/storage/http/ApiClient';
import type { HttpEnvironment, HttpResponse } from '@/features/storage/http/httpTypes';
import { parseReply, tryParseReply } from '@/features/storage/http/parseReply';
import type { StorageFailureReason } from '@/features/storage/StorageError';
import { buildFormRequest } from './cloudApi';

const tokenReplySchema = z.object({
  access_token: z.string(),
  expires_in: z.coerce.number().optional(),
  refresh_token: z.string().optional(),
  scope: z.string().optional(),
});
const errorReplySchema = z.object({ error: z.string() });

// Errors that only a new sign-in resolves. The last three arise when the client id has changed.
const REFUSAL_CODES = [
  'invalid_grant',
  'interaction_required',
  'consent_required',
  'invalid_client',
  'unauthorized_client',
  'deleted_client',
];

export type TokenReply = z.infer<typeof tokenReplySchema>;

function getFailureReason(response: HttpResponse): StorageFailureReason | null {
  if (response.status === 429) return null;
  const errorCode = tryParseReply(response, errorReplySchema)?.error ?? '';
  return REFUSAL_CODES.includes(errorCode) ? 'authExpired' : 'serverError';
}

/** Returns a function that calls a token endpoint. Only a refused grant counts as `authExpired`. */
export function createTokenRequester(
  environment: HttpEnvironment,
  tokenUrl: string,
  clientId: string,
): (grantFields: Record<string, string>) => Promise<TokenReply> {
  const client = new ApiClient(environment, { baseUrls: [tokenUrl], getFailureReason });
  return async (grantFields) => {
    const request = buildFormRequest(tokenUrl, { client_id: clientId, ...grantFields });
    return parseReply(await client.send(request), tokenReplySchema);
  };
}
