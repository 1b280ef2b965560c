export const NUMBER_WORDS = [
  'one',
  'two',
  'three',
  'four',
  'five',
  'six',
  'seven',
  'eight',
  'nine',
  'ten',
];
const ROMAN_DIGIT_VALUES: Record<string, number> = { i: 1, v: 5, x: 10, l: 50 };

/** Parses `2`, `II` or `Two`, in any letter case. */
function parseNumeral(numeral: string): number {
  if (/\d/.test(numeral)) return Number(numeral);
  const letters = numeral.toLowerCase();
  return NUMBER_WORDS.indexOf(letters) + 1 || parseRomanNumeral(letters);
}

function parseRomanNumeral(numeral: string): number {
  const values = [...numeral].map((digit) => ROMAN_DIGIT_VALUES[digit] ?? 0);
  return values.reduce(
    (sum, value, index) => sum + (value < (values[index + 1] ?? 0) ? -value : value),
    0,
  );
}

export interface VolumeMatch {
  volume: number;
  startOffset: number;
  /** Exclusive. */
  endOffset: number;
}

/** A pattern source for other grammars, which must treat the word as no part of a name. */
export const VOLUME_WORD = 'vol(?:ume)?';

// A spreadsheet writes volume 2 as 2.0. In `Vol. 12:4`, the number is a page.
const VOLUME_PATTERN = new RegExp(
  String.raw`\b${VOLUME_WORD}\.?\s{0,3}(?:no\.|number|#)?[ :-]{0,20}(?:(\d{1,3})(?:\.0)?(?![a-z]|[:.]?\d)|\b([ivxl]{1,7}|${NUMBER_WORDS.join('|')})\b)`,
  'gi',
);

/** Finds `VOLUME II`, `Vol. 2` and `Volume Two` in `text`, in order. */
export function findVolumes(text: string): VolumeMatch[] {
  return [...text.matchAll(VOLUME_PATTERN)]
    .map((match) => ({
      volume: parseNumeral(match[1] ?? match[2] ?? ''),
      startOffset: match.index,
      endOffset: match.index + match[0].length,
    }))
    .filter(({ volume }) => volume > 0);
}
