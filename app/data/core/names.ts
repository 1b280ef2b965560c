import { t } from '@/i18n';
import { UserFacingError } from './errors';

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Names that differ only in letter case or spacing have the same key. */
export function getNameKey(name: string): string {
  return collapseWhitespace(name).normalize('NFC').toLowerCase();
}

/** As getNameKey, and `J.Doe` also equals `J. Doe`. */
export function getWitnessKey(deponent: string): string {
  return getNameKey(deponent).replaceAll(' ', '');
}

const collator = new Intl.Collator('en', { sensitivity: 'base' });

/** Orders alphabetically, with numbers by value: 1, 2, 10. */
export function compareNames(first: string, second: string): number {
  return collator.compare(padNumbers(first), padNumbers(second));
}

/**
 * Pads each number to 12 digits, more than any in a name, so that text order is numeric order. Under
 * Hermes, the collator's `numeric` option depends on the operating system.
 */
export function padNumbers(name: string): string {
  return name.replace(/\d+/g, (digits) => digits.padStart(12, '0'));
}

export function findNameError(name: string, maxLength: number): UserFacingError | null {
  const length = [...name].length;
  if (length >= 1 && length <= maxLength) return null;
  return new UserFacingError(
    `Invalid name: length ${length} is outside 1..${maxLength}`,
    length === 0 ? t('common.errors.nameRequired') : t('common.errors.nameTooLong', { maxLength }),
  );
}

/** Returns a typed name with its whitespace collapsed, or throws if it is empty or too long. */
export function requireName(typedName: string, maxLength: number): string {
  const name = collapseWhitespace(typedName);
  const error = findNameError(name, maxLength);
  if (error) throw error;
  return name;
}
