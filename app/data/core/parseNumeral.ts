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
export function parseNumeral(numeral: string): number {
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
