import { UserFacingError } from '../../../data/core/errors';
import type { LineRange } from '../../../data/core/lineRange';
import type { PageOutline } from '../../../data/core/outline';
import { t } from '../../../i18n';
import { normalizeListText } from '../list-parser/normalizeListText';
import { parseEntries } from '../list-parser/parseEntries';
import { checkRange } from './checkRange';

/** Parses the ranges typed into a field, or throws if any is unclear or not in the transcript. */
export function parseTypedRanges(text: string, outline: readonly PageOutline[]): LineRange[] {
  const entries = [...parseEntries(normalizeListText(text)).entries];
  const ranges = entries.flatMap((entry) => (entry.problem === null ? [entry.range] : []));
  if (ranges.length === 0 || ranges.length < entries.length) {
    throw new UserFacingError('Typed text is not a list of ranges', t('trial.rangeFormatHint'));
  }
  for (const range of ranges) {
    const problem = checkRange(range, outline);
    if (problem) throw new UserFacingError(`Invalid range: ${problem.cause}`, problem.message);
  }
  return ranges;
}
