import { UserFacingError } from '@/data/core/errors';
import { t } from '@/i18n';
import type { AuthState } from '@/platform/storageSource';

export type StorageFailureReason =
  | 'accessDenied'
  | 'accountBlocked'
  | 'accountSuspended'
  | 'addressRefused'
  | 'addressUnreachable'
  | 'adminPolicy'
  | 'authExpired'
  | 'conditionalAccess'
  | 'cursorReset'
  | 'digestOnly'
  | 'forbidden'
  | 'incompleteDownload'
  | 'lockedOut'
  | 'notFound'
  | 'notWebDav'
  | 'rateLimited'
  | 'redirected'
  | 'scopeDenied'
  | 'scopeMissing'
  | 'serverError'
  | 'signInFailed'
  | 'sizeMismatch'
  | 'temporarilyUnavailable'
  | 'timeout'
  | 'unreachable'
  | 'unsupportedAuthScheme'
  | 'untrustedCertificate'
  | 'webPageReceived'
  | 'wrongPassword';

/**
 * A failure of remote storage. It never has a `cause`, because HTTP errors carry the request
 * headers, and `detail` must not contain a header, a body or a download URL, which can be signed.
 */
export class StorageError extends UserFacingError {
  constructor(
    readonly reason: StorageFailureReason,
    detail: string,
    userMessage: string = t(`storage.errors.${reason}`),
  ) {
    super(`Storage request failed with reason ${reason}: ${detail}`, userMessage);
  }
}

export function hasFailureReason(error: unknown, ...reasons: StorageFailureReason[]): boolean {
  return error instanceof StorageError && reasons.includes(error.reason);
}

/** Returns null for a failure that concerns one file or is transient, and not the connection. */
export function getAuthStateOfFailure(error: unknown): AuthState | null {
  if (hasFailureReason(error, 'authExpired')) return 'expired';
  const isUnusable = hasFailureReason(
    error,
    'accountBlocked',
    'accountSuspended',
    'adminPolicy',
    'conditionalAccess',
    'digestOnly',
    'lockedOut',
    'notWebDav',
    'unreachable',
    'unsupportedAuthScheme',
    'untrustedCertificate',
  );
  return isUnusable ? 'error' : null;
}

/** Implements `StorageSource.getAuthState` with a request that any valid sign-in may make. */
export async function probeAuthState(
  sendProbe: () => Promise<unknown>,
  onFailure?: (error: unknown) => void,
): Promise<AuthState> {
  try {
    await sendProbe();
    return 'connected';
  } catch (error) {
    if (hasFailureReason(error, 'rateLimited')) return 'connected';
    onFailure?.(error);
    return getAuthStateOfFailure(error) ?? 'error';
  }
}
