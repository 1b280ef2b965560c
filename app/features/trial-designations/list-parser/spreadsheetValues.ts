import { MONTH_PREFIXES } from '@/features/citations/findDates';

// A spreadsheet takes 12:4 for a time and saves it as 12:04:00, 12:04 PM or a fraction of a day.
const TIME_PATTERN = /\b(\d{1,4}):(\d\d)(?::00(?: ?([ap])m)?| ?([ap])m)\b/gi;
const DAY_FRACTION_PATTERN = /\b\d{1,3}\.\d{4,}\b/g;
const UNRECOVERABLE_PATTERN = /#(?:VALUE!|REF!|NAME\?|NUM!|#{2,})|\b1900\b[-/ ]|[-/]1900\b/i;
const MONTH = MONTH_PREFIXES.join('|');
const DAY_AND_MONTH_PATTERN = new RegExp(
  String.raw`\b(?:\d\d?-(?:${MONTH})|(?:${MONTH})-\d\d?)\b`,
  'gi',
);
const MINUTES_PER_DAY = 24 * 60;

function restorePositions(text: string): string {
  return text
    .replace(TIME_PATTERN, (_, hours: string, minutes: string, ...meridiems: unknown[]) => {
      const meridiem = meridiems[0] ?? meridiems[1];
      if (typeof meridiem !== 'string') return `${hours}:${minutes}`;
      return `${(Number(hours) % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0)}:${minutes}`;
    })
    .replace(DAY_FRACTION_PATTERN, (fraction) => {
      const minuteCount = Math.round(Number(fraction) * MINUTES_PER_DAY);
      return `${Math.floor(minuteCount / 60)}:${minuteCount % 60}`;
    });
}

/**
 * Detects page and line numbers that a spreadsheet converted to a time, a date or an error.
 * Returns null for other text. `restoredText` is the likely original, or empty if there is none.
 */
export function detectSpreadsheetValue(text: string): { restoredText: string } | null {
  if (UNRECOVERABLE_PATTERN.test(text)) return { restoredText: '' };
  if (!/[a-z]|:00|\.\d{4}/i.test(text)) return null;
  const restoredText = restorePositions(text);
  const remainingText = restoredText.replace(DAY_AND_MONTH_PATTERN, '');
  if (remainingText === text || /\p{L}|\d{4}(?!:)/u.test(remainingText)) return null;
  return { restoredText: remainingText === restoredText ? restoredText : '' };
}

/** A spreadsheet saves 42.10 as 42.1 and 42.20 as 42.2. */
export function mayHaveLostTrailingZero(positionText: string): boolean {
  return /^\d+\.[12]$/.test(positionText);
}
