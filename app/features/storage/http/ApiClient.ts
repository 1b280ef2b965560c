import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { attempt, delay } from 'es-toolkit';
import type { z } from 'zod';
import { rejectOnCancellation, throwIfCancelled } from '@/data/core/errors';
import { StorageError, type StorageFailureReason } from '@/features/storage/StorageError';
import { t } from '@/i18n';
import type { HttpEnvironment, HttpRequest, HttpResponse } from './httpTypes';
import { describeRequest } from './openResponse';
import { sendRequest } from './sendRequest';

// Three retries after 1, 2 and 4 seconds keep the total wait below the idle timeout.
const MAX_RETRY_COUNT = 3;
const INITIAL_BACKOFF_MS = 1000;
// Long enough for the rest of a batch to fail without a request, and short enough for the user to
// continue soon after an administrator lifts the lockout.
const LOCKOUT_PAUSE_MS = 60_000;

export interface Authorizer {
  /** Resolves with the value of the Authorization header. */
  getAuthorization(): Promise<string>;
  /** Discards a value that was refused. Absent when there is no way to obtain another. */
  invalidateAuthorization?(authorization: string): void;
}

export interface ApiDescription {
  /** Credentials go only to the origins of these URLs. */
  baseUrls: string[];
  /** Classifies the failures that are specific to this API, and returns null for the others. */
  getFailureReason(response: HttpResponse): StorageFailureReason | null;
}

const REASON_BY_STATUS: Record<number, StorageFailureReason> = {
  401: 'authExpired',
  403: 'forbidden',
  404: 'notFound',
  410: 'notFound',
  429: 'rateLimited',
};

/** Sends the requests of one account: adds credentials, renews them and honors rate limits. */
export class ApiClient {
  /** After a rate limit, no request of this account is sent before this time. */
  private earliestRequestTime = 0;
  /** After a lockout, each request before this time fails without being sent. */
  private lockoutPauseEndTime = 0;

  constructor(
    private readonly environment: HttpEnvironment,
    private readonly api: ApiDescription,
    private readonly authorizer?: Authorizer,
  ) {}

  /** Resolves with a 200 or 207 reply, and throws StorageError for any other. */
  async send(request: HttpRequest): Promise<HttpResponse> {
    this.assertKnownOrigin(request.url);
    const pauseMs = this.lockoutPauseEndTime - Date.now();
    if (pauseMs > 0) {
      throw new StorageError(
        'lockedOut',
        `${describeRequest(request)} is blocked for ${pauseMs} ms`,
      );
    }
    for (let retryCount = 0; ; retryCount++) {
      await this.waitForRateLimit(request.signal);
      const response = await this.sendWithAuthorization(request);
      if (response.status === 200 || response.status === 207) return response;

      const reason = this.getFailureReason(response);
      if (reason === 'lockedOut') this.lockoutPauseEndTime = Date.now() + LOCKOUT_PAUSE_MS;
      if (reason === 'rateLimited' || reason === 'temporarilyUnavailable') {
        const retryDelayMs = getRetryAfterMs(response) ?? INITIAL_BACKOFF_MS * 2 ** retryCount;
        this.earliestRequestTime = Math.max(this.earliestRequestTime, Date.now() + retryDelayMs);
        if (retryCount < MAX_RETRY_COUNT) continue;
      }
      throw new StorageError(
        reason,
        `${describeRequest(request)} returned status ${response.status}`,
      );
    }
  }

  private assertKnownOrigin(url: string): void {
    const { origin } = new URL(url);
    if (this.api.baseUrls.some((baseUrl) => new URL(baseUrl).origin === origin)) return;
    throw new StorageError('redirected', `origin ${origin} is not in baseUrls`);
  }

  private async waitForRateLimit(signal: AbortSignal | undefined): Promise<void> {
    const waitMs = this.earliestRequestTime - Date.now();
    if (waitMs > this.environment.idleTimeoutMs) {
      const duration = formatDistanceStrict(waitMs, 0, { roundingMethod: 'ceil' });
      const userMessage = t('storage.errors.rateLimitedFor', { duration });
      throw new StorageError('rateLimited', `waitMs ${waitMs} exceeds idleTimeoutMs`, userMessage);
    }
    if (waitMs > 0) await rejectOnCancellation(delay(waitMs, { signal }), signal);
  }

  private async sendWithAuthorization(
    request: HttpRequest,
    isRetry = false,
  ): Promise<HttpResponse> {
    if (!this.authorizer) return sendRequest(this.environment, request);
    throwIfCancelled(request.signal);
    // After a cancellation, a token refresh continues for the other requests.
    const authorization = await rejectOnCancellation(
      this.authorizer.getAuthorization(),
      request.signal,
    );
    const response = await sendRequest(this.environment, {
      ...request,
      headers: { ...request.headers, Authorization: authorization },
    });
    const isTokenRefused =
      response.status === 401 && this.getFailureReason(response) === 'authExpired';
    if (!isTokenRefused || isRetry || !this.authorizer.invalidateAuthorization) return response;
    this.authorizer.invalidateAuthorization(authorization);
    return this.sendWithAuthorization(request, true);
  }

  private getFailureReason(response: HttpResponse): StorageFailureReason {
    const isThrottled = response.status === 503 && getRetryAfterMs(response) !== null;
    if (isThrottled) return 'rateLimited';
    return (
      this.api.getFailureReason(response) ?? REASON_BY_STATUS[response.status] ?? 'serverError'
    );
  }
}

/** Retry-After holds seconds, which Microsoft may write with a fraction, or an HTTP date. */
function getRetryAfterMs({ headers }: HttpResponse): number | null {
  const value = headers['retry-after'];
  if (!value) return null;
  const delayMs = /^[\d.]+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now();
  return Number.isFinite(delayMs) ? delayMs : null;
}

/** Returns undefined if the body is not JSON that matches `schema`. */
export function tryParseReply<Reply>(
  response: HttpResponse,
  schema: z.ZodType<Reply>,
): Reply | undefined {
  const [, json] = attempt((): unknown => JSON.parse(response.text));
  return schema.safeParse(json).data;
}

export function parseReply<Reply>(response: HttpResponse, schema: z.ZodType<Reply>): Reply {
  const reply = tryParseReply(response, schema);
  if (reply !== undefined) return reply;
  const { origin } = new URL(response.url);
  throw new StorageError(
    'serverError',
    `body of ${response.text.length} characters from ${origin} does not match its schema`,
  );
}

/** Converts an ISO 8601 or RFC 1123 date to `RemoteEntry.modifiedTime`. */
export function parseModifiedTime(date: string | undefined): number | null {
  return (date && Date.parse(date)) || null;
}
