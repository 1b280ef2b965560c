import { parseNumeral } from '@/data/core/parseNumeral';

const MONTHS = 'jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec';
const MONTH_NAMES = MONTHS.split('|');
const MONTH = String.raw`(?:${MONTHS})[a-z]{0,6}\.?`;
const DAY = String.raw`\d{1,2}(?:st|nd|rd|th)?`;

const DATE = [
  String.raw`\b${MONTH} ?${DAY}(?: ?(?:-|&|and) ?${DAY})?,? \d{4}(?![\d:])`,
  String.raw`(?<![\d:.-])${DAY}[ -]${MONTH},?[ -](?:\d{4}|\d\d)(?![\d:])`,
  String.raw`(?<![\d:./-])(?:${['/', '-', '\\.']
    .map(
      (mark) =>
        String.raw`\d{4}${mark}\d\d?${mark}\d\d?|[0-3]?\d${mark}[0-3]?\d${mark}(?:\d{4}|\d\d)`,
    )
    .join('|')})(?!\d|[:./-]\d)`,
].join('|');
const TIME_OF_DAY = String.raw`\d\d?:\d\d(?::\d\d)? ?[ap]\.?m\b\.?`;
const VOLUME = String.raw`\b(?:vol(?:ume)?\.? ?(\d{1,3})(?:\.0)?(?![:.]?\d)|vol(?:ume |\. ?| )([ivx]{1,6}|one|two|three|four|five)\b)`;

const DATE_PATTERN = new RegExp(DATE, 'i');
const VOLUME_PATTERN = new RegExp(VOLUME, 'i');

/** Numbers in captions, headers and footers that are not page and line numbers. */
const CAPTION_NUMBER_PATTERN = new RegExp(
  [
    String.raw`(?:${DATE})(?:,? (?:at )?${TIME_OF_DAY})?`,
    String.raw`\bat ${TIME_OF_DAY}`,
    VOLUME,
    // Case numbers: 2:24-cv-01234-ABC, 24CV1234
    String.raw`\b(?:\d\d?:)?\d{2,4}[- ]?(?:cv|cr|md|mc|bk|ap|civ)[- ]?\d[\w-]{0,20}`,
    // Rules: Rule 26(a)(3), L.R. 16-2.7, § 2025.620
    String.raw`(?:\b(?:rules?|l\.? ?r\.?|fre|frcp|civ\. p\.|evid\.)|§) ?\d{1,4}(?:-\d\d?)?(?:\.\d{1,3})?(?![\d:])(?:\(\w{1,3}\)){0,4}`,
    String.raw`\b30 ?\(b\) ?\(6\)`,
    String.raw`\bpage \d{1,4} of \d{1,4}\b`,
    String.raw`\b(?:exhibit|exh?\.?|document|doc\.|dkt\.|page ?id ?#?:?) ?(?:no\. ?)?\d{1,6}(?![:.]?\d)`,
  ].join('|'),
  'gi',
);

const MASK_CHARACTER = '~';

/** Overwrites dates, volumes, case numbers and rule numbers. Offsets stay valid for `text`. */
export function maskCaptionNumbers(text: string): string {
  // Most rows hold only digits and punctuation, and the full pattern is slow without a JIT.
  if (!/[a-z§/]|\d([-.])\d+\1\d/i.test(text)) return text;
  return text.replace(CAPTION_NUMBER_PATTERN, (match) => MASK_CHARACTER.repeat(match.length));
}

function formatDate(year: number, month: number, day: number): string {
  const fullYear = year < 100 ? 2000 + year : year;
  return `${fullYear}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

/** Returns the first date as `YYYY-MM-DD`. Numeric dates are read month first, as US courts do. */
export function findDate(text: string): string | null {
  const dateText = DATE_PATTERN.exec(text)?.[0].toLowerCase();
  if (!dateText) return null;
  const numbers = (dateText.match(/\d+/g) ?? []).map(Number);
  const [first = 0, second = 0, third = 0] = numbers;
  const monthIndex = MONTH_NAMES.findIndex((name) => dateText.includes(name));
  if (monthIndex >= 0) return formatDate(numbers.at(-1) ?? 0, monthIndex + 1, first);
  if (first > 31) return formatDate(first, second, third);
  return first > 12 ? formatDate(third, second, first) : formatDate(third, first, second);
}

export function findVolume(text: string): number | null {
  const match = VOLUME_PATTERN.exec(text);
  return match && parseNumeral(match[1] ?? match[2] ?? '');
}

export const DAY_AND_MONTH_PATTERN = new RegExp(
  String.raw`\b(?:\d\d?-(?:${MONTHS})|(?:${MONTHS})-\d\d?)\b`,
  'gi',
);
