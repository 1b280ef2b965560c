import { UserFacingError } from '@/data/core/errors';
import { formatCitation, type LineRange } from '@/data/ranges/lineRange';
import type { PageNumbering } from '@/data/ranges/pageNumbering';
import { t } from '@/i18n';
import { parseEntries } from '@/features/trial-designations/list-parser/parseEntries';
import { normalizeListText } from '@/features/trial-designations/list-parser/splitRows';
import { checkRange } from './checkRange';

/** Parses the ranges typed into a field, or throws if any is unclear or not in the transcript. */
export function parseTypedRanges(text: string, numbering: readonly PageNumbering[]): LineRange[] {
  const entries = [...parseEntries(normalizeListText(text)).entries];
  const ranges = entries.flatMap((entry) => (entry.problem === null ? [entry.range] : []));
  if (ranges.length === 0 || ranges.length < entries.length) {
    throw new UserFacingError(
      `Expected only ranges in text, found ${ranges.length} in ${entries.length} entries`,
      t('trial.rangeFormatHint'),
    );
  }
  for (const range of ranges) {
    const problem = checkRange(range, numbering);
    if (problem)
      throw new UserFacingError(
        `Invalid range ${formatCitation(range)}: ${problem.cause}`,
        problem.message,
      );
  }
  return ranges;
}
