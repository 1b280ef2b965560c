import { escapeRegExp } from 'es-toolkit';
import { foldText } from '@/data/core/searchText';
import { getPause, LETTER, WORD_SOURCE, type Pause } from './words';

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
const EDITORIAL_NOTE = /\[(?:sic|(?:objections?|colloquy|emphasis|citations?)\b[^\]]*)\]/gi;
const TERM_PATTERN = new RegExp(
  String.raw`((?:[${LETTER}\d'’]*\[[${LETTER}\d'’]*\][${LETTER}\d'’]*)+)|\[([^\]]*)\]|${WORD_SOURCE}`,
  'g',
);

// `Q.`, `A Yes`, `MR. REYES:` and `(By Mr. Reyes)`, as opposed to `A week` and `The witness`.
const MARK_START = /^(?:Q\b|A(?:[.:\t]|\s\s|\s[A-Z])|[A-Z][^:),?!]{0,40}[:)])/;

function createTerm(match: RegExpExecArray, gapAfter: string): Term {
  const [text, bracketedWord, bracketText] = match;
  const fields = { text, pause: getPause(gapAfter) };
  if (bracketedWord && !/^\[[^\]]*\]$/.test(text)) {
    const key = foldText(text.replace(/[[\]]/g, ''));
    const literals = foldText(text).split(/\[[^\]]*\]/);
    const pattern = new RegExp(`^${literals.map(escapeRegExp).join('(.*)')}$`);
    return { ...fields, kind: 'pattern', key, pattern };
  }
  if (bracketedWord ?? bracketText !== undefined) {
    const keys = foldText(text).match(new RegExp(WORD_SOURCE, 'g')) ?? [];
    return { ...fields, kind: 'bracket', keys };
  }
  const canBeMark = MARK_START.test(match.input.slice(match.index, match.index + 42));
  return { ...fields, kind: 'word', key: foldText(text), canBeMark };
}

/** Splits a quotation at its ellipses. A segment without a word of testimony is left out. */
export function parseQuotation(text: string): Segment[] {
  return text
    .replace(EDITORIAL_NOTE, ' ')
    .replaceAll('\uE001', '')
    .split(ELLIPSIS)
    .map((part) => {
      const matches = [...part.matchAll(TERM_PATTERN)];
      return matches.map((match, index) =>
        createTerm(match, part.slice(match.index + match[0].length, matches[index + 1]?.index)),
      );
    })
    .filter((terms) => terms.some(({ kind }) => kind !== 'bracket'));
}
