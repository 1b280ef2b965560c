import { format } from 'date-fns/format';
import { isExists } from 'date-fns/isExists';

export interface DateMatch {
  /** `YYYY-MM-DD` */
  date: string;
  startOffset: number;
  /** Exclusive. */
  endOffset: number;
  /** True for `3/3/26`, a shape that docket and Bates numbers also have. */
  isYearAbbreviated: boolean;
  /** True for `March 3, 4 and 5, 2026`, where `date` is the first day. */
  hasFurtherDays: boolean;
}

export const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const MONTH_NAME = String.raw`(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t(?:ember)?)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])`;
const MONTH = String.raw`(?<month>${MONTH_NAME})\.?`;
const ORDINAL_SUFFIX = '(?:st|nd|rd|th)?';
const DAY = String.raw`(?<day>\d\d?)${ORDINAL_SUFFIX}`;
const CONJUNCTION = String.raw`,?\s*(?:and|&|-|–|through)\s*`;
const FURTHER_DAYS = String.raw`(?<furtherDays>(?:(?:${CONJUNCTION}|,\s*)\d\d?${ORDINAL_SUFFIX}\b){0,6})`;
const FULL_YEAR = String.raw`(?:19|20)\d\d`;
const YEAR = String.raw`(?: ?,\s*|\s+)(?:A\.? ?D\.?,?\s+)?(?<year>${FULL_YEAR})(?!\w|:\d)`;
// These keep a date from starting or ending inside a longer number, such as a page:line range.
const NUMBER_START = String.raw`(?<![a-z\d]|\d[:./–-])`;
const NUMBER_END = String.raw`(?![a-z\d]|[:./-]\d)`;

const DATE_PATTERNS = [
  // March 3, 2026
  String.raw`\b${MONTH}\s*(?:the\s+)?${DAY}${FURTHER_DAYS}${YEAR}`,
  // The first date of `March 31 and April 1, 2026`
  String.raw`\b${MONTH}\s+${DAY}(?=${CONJUNCTION}(?:[a-z]{3,6}day,\s+)?${MONTH_NAME}\.?\s+\d\d?${ORDINAL_SUFFIX}${YEAR})`,
  // 3rd day of March, 2026
  String.raw`${NUMBER_START}${DAY}${FURTHER_DAYS}\s+(?:days?\s+)?(?:of\s+)?${MONTH}${YEAR}`,
  // 3-Mar-26
  String.raw`${NUMBER_START}${DAY}-${MONTH}-(?<year>${FULL_YEAR}|\d\d)${NUMBER_END}`,
  // 3/3/2026, 3.3.26
  String.raw`${NUMBER_START}(?<month>\d\d?)([/.-])(?<day>\d\d?)\2(?<year>${FULL_YEAR}|\d\d)${NUMBER_END}`,
  // 2026-03-03
  String.raw`${NUMBER_START}(?<year>${FULL_YEAR})([/.-])(?<month>\d\d?)\2(?<day>\d\d?)${NUMBER_END}`,
].map((source) => new RegExp(source, 'gi'));

// `March 4`, `March 2026` and `4 March`. In `Theresa May 30(b)(6)`, the number is a rule.
const PARTIAL_DATE_PATTERN = new RegExp(
  String.raw`\b${MONTH_NAME}\.? (?:\d\d?${ORDINAL_SUFFIX}|${FULL_YEAR})${NUMBER_END}(?! ?\(b\))|${NUMBER_START}\d\d?${ORDINAL_SUFFIX} ${MONTH_NAME}`,
  'i',
);

/** Returns null for a day that does not exist. */
function formatDate(groups: Record<string, string | undefined>): string | null {
  const { year: yearText = '', month: monthText = '', day: dayText = '' } = groups;
  const first =
    Number(monthText) || MONTH_PREFIXES.indexOf(monthText.slice(0, 3).toLowerCase()) + 1;
  // Numeric dates are month first, as in US courts, unless the first number cannot be a month.
  const [month, day] = first > 12 ? [Number(dayText), first] : [first, Number(dayText)];
  let year = Number(yearText);
  if (yearText.length === 2) {
    // Testimony has already been given, so a two-digit year never makes a future date.
    year += new Date(2000 + year, month - 1, day) > new Date() ? 1900 : 2000;
  }
  if (!isExists(year, month - 1, day)) return null;
  return format(new Date(year, month - 1, day), 'yyyy-MM-dd');
}

/** Finds the dates in `text`, in order. A date can wrap over lines. */
export function findDates(text: string): DateMatch[] {
  const matches: DateMatch[] = [];
  for (const pattern of DATE_PATTERNS) {
    // Not matchAll, whose matches have no `groups` in Hermes.
    for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
      const groups = match.groups ?? {};
      const date = formatDate(groups);
      if (date === null) continue;
      matches.push({
        date,
        startOffset: match.index,
        endOffset: match.index + match[0].length,
        isYearAbbreviated: groups.year?.length === 2,
        hasFurtherDays: Boolean(groups.furtherDays),
      });
    }
  }
  return matches.sort((first, second) => first.startOffset - second.startOffset);
}

/** Returns the offset of the first date in `text`, else of one that lacks its year or day, else -1. */
export function findDateOffset(text: string): number {
  return findDates(text)[0]?.startOffset ?? text.search(PARTIAL_DATE_PATTERN);
}
