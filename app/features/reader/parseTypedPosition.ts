import { UserFacingError } from '@/data/core/errors';
import { formatLinePosition, type LinePosition } from '@/data/ranges/lineRange';
import { findPageIndex, getLineNumbers, type PageNumbering } from '@/data/ranges/pageNumbering';
import { t } from '@/i18n';
import { parseLineReference } from '@/features/citations/findRanges';

/**
 * Returns the line that the user typed, or the first line of the page if `lineText` is empty.
 * `pageText` can also hold both numbers, as `22:10`.
 */
export function parseTypedPosition(
  numbering: readonly PageNumbering[],
  pageText: string,
  lineText: string,
): LinePosition {
  const reference = pageText.trim() === '' ? null : parseLineReference(`${pageText} ${lineText}`);
  if (!reference) {
    throw new UserFacingError(
      `Invalid position: pageText "${pageText}", lineText "${lineText}"`,
      t('reader.goTo.unreadable'),
    );
  }
  const { page } = reference;
  const pageNumbering = numbering[findPageIndex(numbering, page)];
  if (pageNumbering?.page !== page) {
    throw new UserFacingError(
      `Page not found: page ${page}`,
      t('reader.goTo.missingPage', { page }),
    );
  }
  const lineNumbers = getLineNumbers(pageNumbering);
  const position = { page, line: reference.line ?? lineNumbers[0] ?? 1 };
  if (!lineNumbers.includes(position.line)) {
    throw new UserFacingError(
      `Line not found: position ${formatLinePosition(position)}`,
      t('reader.goTo.missingLine', { ...position, lastLine: lineNumbers.at(-1) }),
    );
  }
  return position;
}
