import { NUMBER_WORDS } from '@/features/citations/findVolumes';
import { parsePartyName, PARTY_NAME, type Party } from './parties';

/** What a label or a mention in testimony says about an exhibit's identity. */
export interface ExhibitReference {
  /** Canonical form: `007` and `Seven` are `7`; `7-a` and `7(a)` are `7A`. */
  number: string;
  party: Party | null;
}

export interface ReferenceMatch extends ExhibitReference {
  startOffset: number;
  endOffset: number;
  /** `Exhibit`, `Ex.` or the like, as written. Empty in `PX-7` and `People's 7`. */
  keyword: string;
  writtenNumber: string;
}

const WORDS_TO_NINETEEN = [
  ...NUMBER_WORDS,
  ...'eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' '),
];
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const VALUE_BY_WORD = new Map([
  ...WORDS_TO_NINETEEN.map((word, index) => [word, index + 1] as const),
  ...TENS_WORDS.map((word, index) => [word, 10 * (index + 2)] as const),
]);

const NUMBER_WORD = [...VALUE_BY_WORD.keys()].join('|');
const COMPOUND_NUMBER = String.raw`(?:${TENS_WORDS.join('|')})-\s{0,160}(?:${NUMBER_WORDS.slice(0, 9).join('|')})`;
// What makes the words part of a longer number: `Seven-A`, `Seven A`, `One hundred`, `One oh five`.
const NUMBER_CONTINUATION = String.raw`-(?!-)|\s{1,160}(?:${NUMBER_WORD}|hundred|thousand|zero|oh|point|dash|[a-z])\b`;

/** The source of a case-insensitive pattern for `one` to `ninety-nine`. */
const NUMBER_IN_WORDS = String.raw`(?:${COMPOUND_NUMBER}|${NUMBER_WORD})\b(?!${NUMBER_CONTINUATION})`;

/** Returns the value of text that NUMBER_IN_WORDS matched, and null for a numeral or a letter. */
function parseNumberInWords(text: string): number | null {
  const [firstValue, unitValue = 0] = text
    .toLowerCase()
    .split(/-\s*/)
    .map((word) => VALUE_BY_WORD.get(word));
  return firstValue === undefined ? null : firstValue + unitValue;
}

const LETTER_OR_DIGIT = 'A-Za-z0-9À-ÿ';
const KEYWORD = String.raw`exhibits?(?![A-Z])|exh?s?(?![A-Z])\.?`;
const KEYWORD_GAP = String.raw`\s{0,160}(?:(?:nos?\.?|numbers?|#)\s{0,160})?`;
const PARTY_CODE = '[PDJG]T?X';
// The lookahead keeps the pattern from matching the `7` of `7.1`, `7A` or a hyphenated `7-⏎A`.
const NUMERIC_NUMBER = String.raw`(?:[A-Z]{1,3}-|[A-Z])?(?:\d{1,3},\d{3}|\d{1,6})(?:[.-]\d{1,4}){0,3}(?:-?[A-Z]{1,2}|\([A-Z]\))?(?![${LETTER_OR_DIGIT}]|[.-]\d|,\d{3}|-\n|\([A-Z]\))`;
const DOUBLED_LETTER = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].map((letter) => letter + letter).join('|');
const LETTER_NUMBER = String.raw`(?<=[\s.#])(?:${DOUBLED_LETTER}|[A-Z])(?![${LETTER_OR_DIGIT}'’]|-[${LETTER_OR_DIGIT}])`;

const REFERENCE_PATTERN = new RegExp(
  `\\b(?=[EPDJG])(?:(${KEYWORD})${KEYWORD_GAP})?(?:(${PARTY_CODE})[-\\s]{0,80})?` +
    `(${NUMERIC_NUMBER}|${LETTER_NUMBER}|(?<=\\s)${NUMBER_IN_WORDS})`,
  'gi',
);
// Without a keyword, only the next word distinguishes `People's 12 is` from `People's 12 witnesses`.
const AFTER_PARTY_NUMBER = String.raw`\s*(?:$|[,;?!)·–—]|[.:](?!\d)|-(?![a-z]))|\s+(?:and|or|through|is|was|are|were|has|have|had|will|be|in|into|for|to|as|at|on|up|with|which|that|there|here|please|again|now|marked|admitted|received)\b`;
const PARTY_REFERENCE_PATTERN = new RegExp(
  String.raw`\b(${PARTY_NAME})\s{1,160}(?:(?:no\.?|number|#)\s{0,160})?(${NUMERIC_NUMBER}|${LETTER_NUMBER})(?=${AFTER_PARTY_NUMBER})`,
  'gi',
);
// A capitalized possessive, `Defense` or `Government`. It excludes `the people 12` and `Court 3`.
const PARTY_WITHOUT_KEYWORD_PATTERN =
  /^(?=[A-Z])(?:.*['’][sS]?|D(?:efense|EFENSE)|G(?:overnment|OVERNMENT))$/;
const LEADING_NUMBER_PATTERN = new RegExp(`^${NUMERIC_NUMBER}`, 'i');

const PARTY_BY_INITIAL: Record<string, Party> = {
  p: 'plaintiff',
  d: 'defendant',
  g: 'government',
  j: 'joint',
};
// In `show the defendant Exhibit 7`, the defendant is the viewer, not the owner.
const TRAILING_PARTY_PATTERN = new RegExp(
  String.raw`\b(?!(?<=\b(?:the|these|those)\s+)[a-z]+\s)(${PARTY_NAME})[\s-]+$`,
  'i',
);
const TRAILING_PROCEEDING_PATTERN = /\b(?:deposition|depo|dep|trial)\.?\s+$/i;
/** Long enough for a line's indentation and an owner's name. It bounds the patterns' work. */
const MAX_QUALIFIER_LENGTH = 200;

function normalizeNumber(writtenNumber: string): string {
  const value = parseNumberInWords(writtenNumber);
  if (value !== null) return String(value);
  return writtenNumber
    .toUpperCase()
    .replace(/[(),]|-(?=[A-Z])|(?<=[A-Z])-/g, '')
    .replace(/(?<![\d.])0+(?=\d)/g, '');
}

/** Returns the text that precedes `offset`, without a final `Deposition` or `Trial`. */
export function getQualifierText(text: string, offset: number): string {
  return text
    .slice(Math.max(0, offset - MAX_QUALIFIER_LENGTH), offset)
    .replace(TRAILING_PROCEEDING_PATTERN, '');
}

/** Removes a final `Plaintiff's` or the like from the result of getQualifierText. */
export function removeParty(qualifierText: string): string {
  return qualifierText.replace(TRAILING_PARTY_PATTERN, '');
}

function findKeywordReferences(text: string): ReferenceMatch[] {
  return [...text.matchAll(REFERENCE_PATTERN)].flatMap((match) => {
    const [matchedText, keyword = '', partyCode, writtenNumber = ''] = match;
    if (!keyword && !(partyCode && /\d/.test(writtenNumber))) return [];
    const party = partyCode
      ? PARTY_BY_INITIAL[partyCode.charAt(0).toLowerCase()]
      : parsePartyName(TRAILING_PARTY_PATTERN.exec(getQualifierText(text, match.index))?.[1] ?? '');
    return {
      number: normalizeNumber(writtenNumber),
      party: party ?? null,
      startOffset: match.index,
      endOffset: match.index + matchedText.length,
      keyword,
      writtenNumber,
    };
  });
}

function findPartyReferences(text: string): ReferenceMatch[] {
  return [...text.matchAll(PARTY_REFERENCE_PATTERN)].flatMap((match) => {
    const [matchedText, partyName = '', writtenNumber = ''] = match;
    // findKeywordReferences finds the `Ex-7` or `PX-7` after a party; a lowercase letter is a word.
    const isOtherNumber = /^(?:[a-z]+$|E[xX][hH]?-|[PDJG]T?X)/.test(writtenNumber);
    if (isOtherNumber || !PARTY_WITHOUT_KEYWORD_PATTERN.test(partyName)) return [];
    return {
      number: normalizeNumber(writtenNumber),
      party: parsePartyName(partyName),
      startOffset: match.index,
      endOffset: match.index + matchedText.length,
      keyword: '',
      writtenNumber,
    };
  });
}

/** Finds each `Exhibit 7`, `Exhibit No. 7`, `Ex. 7`, `Exhibit Seven`, `PX-7` and `People's 7`, in order. */
export function findReferences(text: string): ReferenceMatch[] {
  return [...findKeywordReferences(text), ...findPartyReferences(text)].sort(
    (first, second) => first.startOffset - second.startOffset,
  );
}

/** Reads an exhibit number without a keyword from the start of `text`. */
export function readLeadingNumber(text: string): { number: string; length: number } | null {
  const writtenNumber = LEADING_NUMBER_PATTERN.exec(text)?.[0];
  if (writtenNumber === undefined) return null;
  return { number: normalizeNumber(writtenNumber), length: writtenNumber.length };
}
