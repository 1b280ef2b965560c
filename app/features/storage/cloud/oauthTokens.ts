import { z } from 'zod';
import {
  ApiClient,
  parseReply,
  tryParseReply,
  type Authorizer,
} from '@/features/storage/http/ApiClient';
import type { HttpEnvironment, HttpResponse } from '@/features/storage/http/httpTypes';
import type { StorageFailureReason } from '@/features/storage/StorageError';
import type { Credential } from '@/platform/storageServices';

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

type TokenReply = z.infer<typeof tokenReplySchema>;

/** Returns the specific reason for an OAuth `errorCode` and `description`, or undefined if none. */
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

// A token is refreshed this long before its expiry, so that it cannot expire during a request.
const EXPIRY_MARGIN_MS = 60_000;

/**
 * Supplies bearer tokens. The stored secret is the refresh token alone: access tokens stay in
 * memory, and Microsoft's are too large for the secret store.
 */
export class TokenAuthorizer implements Authorizer {
  private current: { authorization: string; expiryTime: number } | null = null;
  private pendingRefresh: Promise<string> | null = null;

  constructor(
    private readonly credential: Credential,
    private readonly refreshTokens: (refreshToken: string) => Promise<TokenReply>,
  ) {}

  async getAuthorization(): Promise<string> {
    if (this.current && Date.now() < this.current.expiryTime) return this.current.authorization;
    this.pendingRefresh ??= this.refreshAuthorization().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  /** Ignores a value that was already replaced, so that concurrent refusals cause one refresh. */
  invalidateAuthorization(authorization: string): void {
    if (this.current?.authorization === authorization) this.current = null;
  }

  private async refreshAuthorization(): Promise<string> {
    const reply = await this.refreshTokens(await this.credential.readSecret());
    if (reply.refresh_token) await this.credential.replaceSecret(reply.refresh_token);
    this.current = {
      authorization: `Bearer ${reply.access_token}`,
      expiryTime: Date.now() + (reply.expires_in ?? Infinity) * 1000 - EXPIRY_MARGIN_MS,
    };
    return this.current.authorization;
  }
}
