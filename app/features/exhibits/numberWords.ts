import { NUMBER_WORDS } from '@/data/core/parseNumeral';

const WORDS_TO_NINETEEN = [
  ...NUMBER_WORDS,
  ...'eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' '),
];
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const VALUE_BY_WORD = new Map([
  ...WORDS_TO_NINETEEN.map((word, index) => [word, index + 1] as const),
  ...TENS_WORDS.map((word, index) => [word, 10 * (index + 2)] as const),
]);

const WORD = [...VALUE_BY_WORD.keys()].join('|');
const COMPOUND = String.raw`(?:${TENS_WORDS.join('|')})-\s{0,160}(?:${NUMBER_WORDS.slice(0, 9).join('|')})`;
// What makes the words part of a longer number: `Seven-A`, `Seven A`, `One hundred`, `One oh five`.
const CONTINUATION = String.raw`-(?!-)|\s{1,160}(?:${WORD}|hundred|thousand|zero|oh|point|dash|[a-z])\b`;

/** The source of a case-insensitive pattern for `one` to `ninety-nine`. */
export const NUMBER_IN_WORDS = String.raw`(?:${COMPOUND}|${WORD})\b(?!${CONTINUATION})`;

/** Returns the value of text that NUMBER_IN_WORDS matched, and null for a numeral or a letter. */
export function parseNumberInWords(text: string): number | null {
  const [firstValue, unitValue = 0] = text
    .toLowerCase()
    .split(/-\s*/)
    .map((word) => VALUE_BY_WORD.get(word));
  return firstValue === undefined ? null : firstValue + unitValue;
}
