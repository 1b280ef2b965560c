import { findDates } from './findDates';
import { findVolumes } from './findVolumes';

const MASK_CHARACTER = '~';
const TIME_OF_DAY = String.raw`\d\d?:\d\d(?::\d\d)? ?[ap]\.?m\b\.?`;

const OTHER_NUMBER_PATTERN = new RegExp(
  [
    // A time after "at" or after a masked date
    String.raw`(?:\bat |(?<=${MASK_CHARACTER},? ))${TIME_OF_DAY}`,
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

function maskSpans(
  text: string,
  spans: readonly { startOffset: number; endOffset: number }[],
): string {
  let maskedText = '';
  for (const { startOffset, endOffset } of spans) {
    maskedText += text.slice(maskedText.length, startOffset);
    maskedText = maskedText.padEnd(endOffset, MASK_CHARACTER);
  }
  return maskedText + text.slice(maskedText.length);
}

/**
 * Overwrites the numbers that are not pages and lines with `~`: dates, volumes, and the numbers of
 * cases, rules and exhibits. Offsets in the result are valid for `text`.
 */
export function maskOtherNumbers(text: string): string {
  // Fast path: most rows of a list hold only ranges, and the patterns are slow without a JIT.
  if (!/\d|vol/i.test(text) || !/[a-z§/]|\d([-.])\d+\1\d/i.test(text)) return text;
  // Volumes come first, so that the 2 of `Vol. 2 March 2026` is not a day.
  const textWithoutVolumes = maskSpans(text, findVolumes(text));
  return maskSpans(textWithoutVolumes, findDates(textWithoutVolumes)).replace(
    OTHER_NUMBER_PATTERN,
    (match) => MASK_CHARACTER.repeat(match.length),
  );
}
