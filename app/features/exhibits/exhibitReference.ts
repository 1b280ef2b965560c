import { NUMBER_IN_WORDS, parseNumberInWords } from './numberWords';

type Party = 'plaintiff' | 'defendant' | 'government' | 'joint';

/** What a label or a mention in testimony says about an exhibit's identity. */
export interface ExhibitReference {
  /** Canonical form: `007` and `Seven` are `7`; `7-a` and `7(a)` are `7A`. */
  number: string;
  party: Party | null;
}

export interface ReferenceMatch extends ExhibitReference {
  startOffset: number;
  endOffset: number;
  /** `Exhibit`, `Ex.` or the like, as written. Empty for a party code on its own, as in `PX-7`. */
  keyword: string;
  writtenNumber: string;
}

const LETTER_OR_DIGIT = 'A-Za-z0-9À-ÿ';
const KEYWORD = String.raw`exhibits?(?![A-Z])|exh?s?(?![A-Z])\.?`;
const KEYWORD_GAP = String.raw`\s{0,160}(?:(?:nos?\.?|numbers?|#)\s{0,160})?`;
const PARTY_CODE = '[PDJG]T?X';
// The lookahead keeps the pattern from matching the `7` of `7.1`, `7A` or a hyphenated `7-⏎A`.
const NUMERIC_NUMBER = String.raw`(?:[A-Z]{1,3}-|[A-Z])?(?:\d{1,3},\d{3}|\d{1,6})(?:[.-]\d{1,4}){0,3}(?:-?[A-Z]{1,2}|\([A-Z]\))?(?![${LETTER_OR_DIGIT}]|[.-]\d|,\d{3}|-\n|\([A-Z]\))`;
const LETTER_NUMBER = String.raw`(?<=[\s.#])(?<letter>[A-Z])\k<letter>?(?![${LETTER_OR_DIGIT}'’]|-[${LETTER_OR_DIGIT}])`;

const REFERENCE_PATTERN = new RegExp(
  `\\b(?=[EPDJG])(?:(?<keyword>${KEYWORD})${KEYWORD_GAP})?(?:(?<partyCode>${PARTY_CODE})[-\\s]{0,80})?` +
    `(?<writtenNumber>${NUMERIC_NUMBER}|${LETTER_NUMBER}|(?<=\\s)${NUMBER_IN_WORDS})`,
  'gi',
);
const LEADING_NUMBER_PATTERN = new RegExp(`^${NUMERIC_NUMBER}`, 'i');

const PARTY_BY_INITIAL: Record<string, Party> = {
  p: 'plaintiff',
  d: 'defendant',
  g: 'government',
  j: 'joint',
};
const TRAILING_PARTY_PATTERN =
  /\b(plaintiff|defendant|defense|government|joint)(?:['’]?s|s['’])?\s+$/i;
const TRAILING_PROCEEDING_PATTERN = /\b(?:deposition|depo|dep|trial)\.?\s+$/i;
const MAX_QUALIFIER_LENGTH = 200;

function normalizeNumber(writtenNumber: string): string {
  const value = parseNumberInWords(writtenNumber);
  if (value !== null) return String(value);
  return writtenNumber
    .toUpperCase()
    .replace(/[(),]|-(?=[A-Z])|(?<=[A-Z])-/g, '')
    .replace(/(?<![\d.])0+(?=\d)/g, '');
}

function getParty(partyName: string | undefined): Party | null {
  return PARTY_BY_INITIAL[partyName?.charAt(0).toLowerCase() ?? ''] ?? null;
}

/** Returns the text that leads up to `offset`, without a final `Deposition` or `Trial`. */
export function getQualifierText(text: string, offset: number): string {
  return text
    .slice(Math.max(0, offset - MAX_QUALIFIER_LENGTH), offset)
    .replace(TRAILING_PROCEEDING_PATTERN, '');
}

/** Removes a final `Plaintiff's` or the like from the result of getQualifierText. */
export function removeParty(qualifierText: string): string {
  return qualifierText.replace(TRAILING_PARTY_PATTERN, '');
}

/** Finds each `Exhibit 7`, `Exhibit No. 7`, `Ex. 7`, `Exhibit Seven` and `PX-7`, in any letter case. */
export function findReferences(text: string): ReferenceMatch[] {
  return [...text.matchAll(REFERENCE_PATTERN)].flatMap((match) => {
    const { keyword = '', partyCode, writtenNumber = '' } = match.groups ?? {};
    if (!keyword && !(partyCode && /\d/.test(writtenNumber))) return [];
    const partyName = TRAILING_PARTY_PATTERN.exec(getQualifierText(text, match.index))?.[1];
    return {
      number: normalizeNumber(writtenNumber),
      party: getParty(partyCode ?? partyName),
      startOffset: match.index,
      endOffset: match.index + match[0].length,
      keyword,
      writtenNumber,
    };
  });
}

/** Reads an exhibit number without a keyword from the start of `text`. */
export function readLeadingNumber(text: string): { number: string; length: number } | null {
  const writtenNumber = LEADING_NUMBER_PATTERN.exec(text)?.[0];
  if (writtenNumber === undefined) return null;
  return { number: normalizeNumber(writtenNumber), length: writtenNumber.length };
}
