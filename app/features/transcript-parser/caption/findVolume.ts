const NUMBER_WORDS = [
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
const VOLUME = new RegExp(
  String.raw`\bvol(?:ume|\.)? {0,3}(?:no\.|number|#)?[ :-]{0,20}\b(\d{1,3}|[IVXL]{1,7}|${NUMBER_WORDS.join('|')})\b`,
  'i',
);
const ROMAN_DIGIT_VALUES: Record<string, number> = { i: 1, v: 5, x: 10, l: 50 };

/** Reads `VOLUME II`, `Vol. 2` or `Volume Two`. */
export function findVolume(text: string): number | null {
  const numeral = VOLUME.exec(text)?.[1]?.toLowerCase();
  if (numeral === undefined) return null;
  if (/\d/.test(numeral)) return Number(numeral) || null;
  return NUMBER_WORDS.indexOf(numeral) + 1 || parseRomanNumeral(numeral);
}

function parseRomanNumeral(numeral: string): number {
  const values = [...numeral].map((digit) => ROMAN_DIGIT_VALUES[digit] ?? 0);
  return values.reduce(
    (sum, value, index) => sum + (value < (values[index + 1] ?? 0) ? -value : value),
    0,
  );
}
