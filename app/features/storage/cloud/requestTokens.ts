import { z } from 'zod';
import type { HttpEnvironment } from '../http/httpTypes';
import { parseReply, tryParseReply } from '../http/parseReply';
import { sendRequest } from '../http/sendRequest';
import { StorageError } from '../StorageError';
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
  ...['invalid_grant', 'interaction_required', 'consent_required'],
  ...['invalid_client', 'unauthorized_client', 'deleted_client'],
];

export type TokenReply = z.infer<typeof tokenReplySchema>;

/** Calls an OAuth token endpoint. Only a refused grant has the reason `authExpired`. */
export async function requestTokens(
  environment: HttpEnvironment,
  tokenUrl: string,
  fields: Record<string, string>,
): Promise<TokenReply> {
  const response = await sendRequest(environment, buildFormRequest(tokenUrl, fields));
  if (response.status === 200) return parseReply(response, tokenReplySchema);

  const errorCode = tryParseReply(response, errorReplySchema)?.error ?? '';
  const detail = `token endpoint returned status ${response.status}`;
  if (REFUSAL_CODES.includes(errorCode)) throw new StorageError('authExpired', detail);
  throw new StorageError(response.status === 429 ? 'rateLimited' : 'serverError', detail);
}
