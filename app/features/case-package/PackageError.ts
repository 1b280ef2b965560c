import { UserFacingError } from '@/data/core/errors';
import { t } from '@/i18n';
import type { en } from '@/i18n/locales/en';

type PackageErrorReason = keyof (typeof en)['casePackage']['errors'];

/** A package that cannot be read or written. Each reason has a message in `casePackage.errors`. */
export class PackageError extends UserFacingError {
  constructor(
    readonly reason: PackageErrorReason,
    message: string,
    { cause, ...values }: ErrorOptions & Record<string, unknown> = {},
  ) {
    super(message, t(`casePackage.errors.${reason}`, { replace: values }), { cause });
  }
}
