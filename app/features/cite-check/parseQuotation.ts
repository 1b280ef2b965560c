import { escapeRegExp } from 'es-toolkit';
import { foldText } from '@/data/core/searchText';
import { getPause, LETTER, WORD_SOURCE, type Pause, type Word } from './words';
import { ROW_END_HYPHEN } from './wrappedRows';

interface TermFields {
  text: string;
  pause: Pause;
}

/** One word or bracket of a quotation. A `pattern` is a word with brackets in it: `fail[ed]`. */
export type Term = TermFields &
  (
    | { kind: 'word'; key: string; canBeMark: boolean }
    | { kind: 'pattern'; key: string; pattern: RegExp }
    | { kind: 'bracket'; keys: string[] }
  );

/** The terms between two ellipses. */
export type Segment = Term[];

const ELLIPSIS = /\[?(?:(?:\.\s?){2,3}\.|…|\*\s?\*\s?\*)\]?/;
const EDITORIAL_NOTE =
  /\[(?:sic|(?:objections?|colloquy|emphasis|citations?)(?:\s(?:and|by|of|to|in|the|form|counsel|colloquy|original|omitted|added|supplied))*)\.?\]/gi;
const TERM_PATTERN = new RegExp(
  String.raw`((?:[${LETTER}\d'’]{0,40}\[[${LETTER}\d'’]*\][${LETTER}\d'’]*)+)|\[([^\]]*)\]|${WORD_SOURCE}`,
  'g',
);

// `Q.`, `A Yes`, `MR. REYES:` and `(By Mr. Reyes)`, as opposed to `A week` and `The witness`.
const MARK_START = /^(?:Q\b|A(?:[.:\t]|\s\s|\s[A-Z])|[A-Z][^:),?!]{0,40}[:)])/;
/** Most words, which need neither folding nor the test for a label. */
const LOWER_CASE_WORD = /^[a-z]+$/;

function createTerm(match: RegExpExecArray, gapAfter: string): Term {
  const text = match[0];
  const pause = getPause(gapAfter);
  if (LOWER_CASE_WORD.test(text)) return { kind: 'word', text, key: text, pause, canBeMark: false };
  const [, bracketedWord, bracketText] = match;
  if (bracketedWord && !/^\[[^\]]*\]$/.test(text)) {
    const key = foldText(text.replace(/[[\]]/g, ''));
    const literals = foldText(text).split(/(?:\[[^\]]*\])+/);
    const pattern = new RegExp(`^${literals.map(escapeRegExp).join('(.*)')}$`);
    return { text, pause, kind: 'pattern', key, pattern };
  }
  if (bracketedWord ?? bracketText !== undefined) {
    const keys = foldText(text).match(new RegExp(WORD_SOURCE, 'g')) ?? [];
    return { text, pause, kind: 'bracket', keys };
  }
  const canBeMark = MARK_START.test(match.input.slice(match.index, match.index + 42));
  return { text, pause, kind: 'word', key: foldText(text), canBeMark };
}

function parseTerms(text: string): Term[] {
  const matches = [...text.matchAll(TERM_PATTERN)];
  return matches.map((match, index) =>
    createTerm(match, text.slice(match.index + match[0].length, matches[index + 1]?.index)),
  );
}

const HYPHENATED_WORD = new RegExp(
  `([${LETTER}[\\]]{1,40})${ROW_END_HYPHEN}(?=([${LETTER}[\\]'’]+))`,
  'g',
);

/** Keeps a ROW_END_HYPHEN if `words` has its two parts as consecutive words, and otherwise joins them. */
function resolveHyphens(text: string, words: readonly Word[]): string {
  if (!text.includes(ROW_END_HYPHEN)) return text;
  const wordPairs = new Set(words.map(({ key }, index) => `${key} ${words[index + 1]?.key}`));
  return text.replace(HYPHENATED_WORD, (_, firstPart: string, secondPart: string) => {
    const pair = foldText(`${firstPart} ${secondPart}`.replace(/[[\]]/g, ''));
    return wordPairs.has(pair) ? `${firstPart}-` : firstPart;
  });
}

/**
 * Splits a quotation at its ellipses, for comparison with `words`. A part that has only brackets
 * joins an adjacent part.
 */
export function parseQuotation(text: string, words: readonly Word[]): Segment[] {
  const parts = resolveHyphens(text, words)
    .replace(EDITORIAL_NOTE, ' ')
    .replace(/(^|[\n.?] *)(?:(Q)uestion|(A)nswer):/g, '$1$2$3.')
    .replaceAll('\uE001', '')
    .split(ELLIPSIS);
  const segments: Segment[] = [];
  let terms: Term[] = [];
  for (const part of parts) {
    terms.push(...parseTerms(part));
    if (terms.every(({ kind }) => kind === 'bracket')) continue;
    segments.push(terms);
    terms = [];
  }
  segments.at(-1)?.push(...terms);
  return segments;
}
