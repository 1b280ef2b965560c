import { UserFacingError } from '@/data/core/errors';
import { t } from '@/i18n';
import type { AuthState } from '@/platform/storageSource';

export type StorageFailureReason =
  | 'accountBlocked'
  | 'addressRefused'
  | 'addressUnreachable'
  | 'authExpired'
  | 'digestOnly'
  | 'forbidden'
  | 'incompleteDownload'
  | 'notFound'
  | 'notWebDav'
  | 'rateLimited'
  | 'redirected'
  | 'scopeDenied'
  | 'serverError'
  | 'signInFailed'
  | 'timeout'
  | 'unreachable'
  | 'unsupportedAuthScheme'
  | 'untrustedCertificate'
  | 'wrongPassword';

/**
 * A failure of remote storage. It never has a `cause`, because HTTP errors carry the request
 * headers, and `detail` must not hold a header, a body or a URL, which can be signed.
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

/** Returns null for a failure that concerns one file or one moment, not the connection. */
export function getAuthStateOfFailure(error: unknown): AuthState | null {
  if (hasFailureReason(error, 'authExpired')) return 'expired';
  const isUnusable = hasFailureReason(
    error,
    'accountBlocked',
    'digestOnly',
    'notWebDav',
    'unreachable',
    'unsupportedAuthScheme',
    'untrustedCertificate',
  );
  return isUnusable ? 'error' : null;
}

/** Implements `StorageSource.getAuthState` with a request that any valid sign-in may make. */
export async function probeAuthState(sendProbe: () => Promise<unknown>): Promise<AuthState> {
  try {
    await sendProbe();
    return 'connected';
  } catch (error) {
    if (hasFailureReason(error, 'rateLimited')) return 'connected';
    return getAuthStateOfFailure(error) ?? 'error';
  }
}
