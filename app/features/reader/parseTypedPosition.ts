import { UserFacingError } from '../../data/core/errors';
import { formatLinePosition, type LinePosition } from '../../data/core/lineRange';
import { findPageIndex, getLineNumbers, type PageOutline } from '../../data/core/outline';
import { t } from '../../i18n';
import { parseLineReference } from '../citations/parseLineReference';

/**
 * Returns the line that the user typed, or the first line of the page if `lineText` is empty.
 * `pageText` can also hold both numbers, as `22:10`.
 */
export function parseTypedPosition(
  outline: readonly PageOutline[],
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
  const pageOutline = outline[findPageIndex(outline, page)];
  if (pageOutline?.page !== page) {
    throw new UserFacingError(
      `Page not found: page ${page}`,
      t('reader.goTo.missingPage', { page }),
    );
  }
  const lineNumbers = getLineNumbers(pageOutline);
  const position = { page, line: reference.line ?? lineNumbers[0] ?? 1 };
  if (!lineNumbers.includes(position.line)) {
    throw new UserFacingError(
      `Line not found: position ${formatLinePosition(position)}`,
      t('reader.goTo.missingLine', { ...position, lastLine: lineNumbers.at(-1) }),
    );
  }
  return position;
}
