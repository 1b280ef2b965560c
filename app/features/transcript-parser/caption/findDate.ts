import { isExists } from 'date-fns/isExists';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MONTH = String.raw`(?<month>jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t(?:ember)?)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\b\.?`;
const ORDINAL_SUFFIX = '(?:st|nd|rd|th)?';
const DAY = String.raw`(?<day>\d\d?)${ORDINAL_SUFFIX}`;
// `MARCH 3, 4 AND 5, 2026` gives the first day.
const FURTHER_DAYS = String.raw`(?:(?:,? ?(?:and|&|-|–|through) ?|, ?)\d\d?${ORDINAL_SUFFIX}\b){0,6}`;
const YEAR = String.raw`(?:, ?| )(?:A\.? ?D\.?,? )?(?<year>(?:19|20)\d\d)\b`;

// These apply to text whose whitespace is collapsed, so a date can wrap over two rows.
const DATE_PATTERNS = [
  String.raw`\b${MONTH} (?:the )?${DAY}${FURTHER_DAYS} ?${YEAR}`,
  // `March 31 and April 1, 2026`: with the later date found too, the result is a doubt and not that date.
  String.raw`\b${MONTH} ${DAY},? (?:and|&|-|–|through) (?:[a-z]+day, )?[a-z]{3,9}\.? \d\d?${ORDINAL_SUFFIX}${YEAR}`,
  String.raw`\b${DAY}${FURTHER_DAYS} (?:days? )?(?:of )?${MONTH}${YEAR}`,
  String.raw`(?<![\w/:-])(?<month>\d\d?)[/-](?<day>\d\d?)[/-](?<year>(?:19|20)\d\d)(?![\w/-])`,
  String.raw`(?<![\w/:-])(?<year>(?:19|20)\d\d)-(?<month>\d\d)-(?<day>\d\d)(?![\w/-])`,
].map((pattern) => new RegExp(pattern, 'gi'));

const CONTEXT_LENGTH = 45;
// The dates of a party's trust, of an accident, of an order, and of the transcript's own preparation.
const OTHER_EVENT =
  /\b(?:dated(?: as of)?|filed(?: on)?|filing date|expires?|expiration|born|birth|d\.?o\.?b|u\/[adt/]+|dtd|entered(?: on)?|issued(?: on)?|served(?: on)?|signed(?: on)?|transcribed(?: on)?|prepared(?: on)?|printed(?: on)?|(?:trial|hearing|return) date|(?:injury|accident|loss|incident|death|order|notice)(?: of| on)?|d\/[aoil/]+)\W{0,3}(?:the |this )?$/i;
const TESTIMONY_EVENT =
  /\b(?:date(?: taken| of deposition)?|taken(?: on)?|held(?: on)?|commencing(?: on)?|(?:mon|tues|wednes|thurs|fri|satur|sun)day)\W{0,3}(?:the )?$/i;

interface DateMention {
  date: string;
  isIntroduced: boolean;
}

/** Returns the date of testimony from the first page that has one, or null if that page leaves a doubt. */
export function findDate(captionPages: readonly string[]): string | null {
  for (const [pageIndex, pageText] of captionPages.entries()) {
    const mentions = findDateMentions(pageText.replace(/\s+/g, ' '));
    const introduced = mentions.filter(({ isIntroduced }) => isIntroduced);
    // After the cover, a date on its own is more likely an exhibit's.
    const isIndex = pageIndex > 0 && /exhibit|e x h i b i t|index|i n d e x/i.test(pageText);
    const dates = new Set(
      (introduced.length > 0 || isIndex ? introduced : mentions).map(({ date }) => date),
    );
    if (dates.size > 0) return dates.size === 1 ? ([...dates][0] ?? null) : null;
  }
  return null;
}

function findDateMentions(text: string): DateMention[] {
  return DATE_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)]).flatMap((match) => {
    const date = formatDate(match.groups ?? {});
    const context = text.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index);
    if (date === null || OTHER_EVENT.test(context)) return [];
    return [{ date, isIntroduced: TESTIMONY_EVENT.test(context) }];
  });
}

function formatDate({ year = '', month = '', day = '' }: Record<string, string>): string | null {
  const monthNumber = Number(month) || MONTHS.indexOf(month.slice(0, 3).toLowerCase()) + 1;
  if (!isExists(Number(year), monthNumber - 1, Number(day))) return null;
  return `${year}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
}
