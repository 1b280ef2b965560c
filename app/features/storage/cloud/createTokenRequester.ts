import { z } from 'zod';
import { ApiClient } from '@/features/storage/http/ApiClient';
import type { HttpEnvironment, HttpResponse } from '@/features/storage/http/httpTypes';
import { parseReply, tryParseReply } from '@/features/storage/http/parseReply';
import type { StorageFailureReason } from '@/features/storage/StorageError';

const tokenReplySchema = z.object({
  access_token: z.string(),
  expires_in: z.coerce.number().optional(),
  refresh_token: z.string().optional(),
  scope: z.string().optional(),
});
const errorReplySchema = z.object({ error: z.string(), error_description: z.string().optional() });

// Errors that only a new sign-in resolves. The last three arise when the client id has changed.
const REFUSAL_CODES = [
  'invalid_grant',
  'interaction_required',
  'consent_required',
  'invalid_client',
  'unauthorized_client',
  'deleted_client',
];

const REASON_BY_OAUTH_ERROR: Partial<Record<string, StorageFailureReason>> = {
  access_denied: 'accessDenied',
  admin_policy_enforced: 'adminPolicy',
  temporarily_unavailable: 'temporarilyUnavailable',
};

// Microsoft names a conditional-access refusal only in the description, under several error codes.
const CONDITIONAL_ACCESS_PATTERN = /\bAADSTS5300[0-3]\b/;

export type TokenReply = z.infer<typeof tokenReplySchema>;

/** Classifies an `error` of the sign-in page or the token endpoint that has a cause of its own. */
export function getOAuthFailureReason(
  errorCode: string,
  description = '',
): StorageFailureReason | undefined {
  if (CONDITIONAL_ACCESS_PATTERN.test(description)) return 'conditionalAccess';
  return REASON_BY_OAUTH_ERROR[errorCode];
}

function getFailureReason(response: HttpResponse): StorageFailureReason | null {
  if (response.status === 429) return null;
  const { error = '', error_description } = tryParseReply(response, errorReplySchema) ?? {};
  return (
    getOAuthFailureReason(error, error_description) ??
    (REFUSAL_CODES.includes(error) ? 'authExpired' : 'serverError')
  );
}

/** Returns a function that calls a token endpoint. Only a refused grant counts as `authExpired`. */
export function createTokenRequester(
  environment: HttpEnvironment,
  tokenUrl: string,
  clientId: string,
): (grantFields: Record<string, string>) => Promise<TokenReply> {
  const client = new ApiClient(environment, { baseUrls: [tokenUrl], getFailureReason });
  return async (grantFields) => {
    const response = await client.send({
      method: 'POST',
      url: tokenUrl,
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams({ client_id: clientId, ...grantFields }).toString(),
    });
    return parseReply(response, tokenReplySchema);
  };
}
