import { t } from '@/i18n';

/** A failure that the user can act on. `message` is technical; `userMessage` is shown on screen. */
export class UserFacingError extends Error {
  constructor(
    message: string,
    readonly userMessage: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Thrown when a row that is requested by id does not exist. */
export class RowNotFoundError extends Error {}

/** Thrown when the user cancels an operation. It is never shown as a failure. */
export class CancellationError extends Error {
  constructor() {
    super('The operation was cancelled');
  }
}

// React Native's AbortSignal has no throwIfAborted.
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancellationError();
}

/** Rejects with CancellationError when `signal` aborts. The operation of `promise` keeps running. */
export function rejectOnCancellation<Result>(
  promise: Promise<Result>,
  signal: AbortSignal | undefined,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectAsCancelled = (): void => reject(new CancellationError());
    if (signal?.aborted) rejectAsCancelled();
    signal?.addEventListener('abort', rejectAsCancelled);
    promise
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', rejectAsCancelled));
  });
}

// Native modules report a full disk only in the message text: SQLite, POSIX and Foundation wording.
const DISK_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space|out of space/i;

export function isDiskFullError(error: unknown): boolean {
  if (typeof error !== 'object' || error === null) return false;
  const { message = '', cause } = error as Partial<Error>;
  return DISK_FULL_PATTERN.test(message) || isDiskFullError(cause);
}

export function getUserMessage(
  error: unknown,
  defaultMessage: string = t('common.errors.unexpected'),
): string {
  if (isDiskFullError(error)) return t('common.errors.diskFull');
  if (error instanceof UserFacingError) return error.userMessage;
  return defaultMessage;
}
