import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';
import { collapseWhitespace } from '@/data/core/names';
import { findDates } from '@/features/citations/findDates';

// A partial date is `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. As text, these sort in time order, with a
// year or a month before its days.

const PARTIAL_DATE_PATTERN = /^[12]\d{3}(?:-\d\d){0,2}$/;
const MONTH_FORMATS = ['MMM yyyy', 'MMMM yyyy', 'M/yyyy'];
// findDates reads `6/1/30` as 1930, but an outline can date a future event, such as a lease's end.
const MIN_ABBREVIATED_YEAR = '1950';

export function isPartialDate(text: string): boolean {
  return PARTIAL_DATE_PATTERN.test(text) && isValid(parseISO(text));
}

/** Reads a typed day, month or year: `March 4, 2025`, `3/4/25`, `Sept. 2025`, `2025`. */
export function parsePartialDate(typedText: string): string | null {
  const text = collapseWhitespace(typedText);
  if (isPartialDate(text)) return text;
  const [day] = findDates(text);
  if (day) {
    const isWholeText = day.startOffset === 0 && day.endOffset === text.length;
    const isYearAmbiguous = day.isYearAbbreviated && day.date < MIN_ABBREVIATED_YEAR;
    return isWholeText && !day.hasFurtherDays && !isYearAmbiguous && isPartialDate(day.date)
      ? day.date
      : null;
  }
  const monthText = text.replace(/[.,]/g, '').replace(/^sept /i, 'Sep ');
  // date-fns accepts a month's initial, and reads `J` as January.
  if (/^[a-z] /i.test(monthText)) return null;
  const month = MONTH_FORMATS.map((pattern) => parse(monthText, pattern, 0)).find(isValid);
  const partialDate = month && format(month, 'yyyy-MM');
  return partialDate && isPartialDate(partialDate) ? partialDate : null;
}

/** `Mar 4, 2025`, `Sep 2025` or `2025`, which parsePartialDate reads back. */
export function formatPartialDate(date: string): string {
  const partCount = date.split('-').length;
  if (partCount === 1) return date;
  return format(parseISO(date), partCount === 2 ? 'MMM yyyy' : 'MMM d, yyyy');
}
