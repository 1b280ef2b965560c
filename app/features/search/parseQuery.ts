import { UserFacingError } from '@/data/core/errors';
import { foldText } from '@/data/core/searchText';
import type { SpeakerRole } from '@/data/exchanges/speakers';
import { t } from '@/i18n';

const MAX_QUERY_LENGTH = 1000;
/** Under CHUNK_WORD_COUNT, so that two short terms lie in one chunk or in two consecutive ones. */
const MAX_WORD_DISTANCE = 100;
/** Each term costs a lookup, and a pass over every candidate chunk. */
const MAX_TERM_COUNT = 20;

// A mark after a letter or digit, as in `6" pipe`, opens no phrase. A phrase that is still being
// typed has no closing mark.
const QUOTED_PHRASE = /(?<=^|[\s(]|\/\d{1,3})["“”„]([^"“”„]*)(?:["“”„]|$)/g;
// `/10` as in Westlaw, or `w/10`, `near/10` and `pre/10` as in Lexis. A slash between digits is part
// of a date or fraction.
const DISTANCE = String.raw`(?:(?<=^|\s)[wW]|(?<=\s)(?:[nN]|near|NEAR|pre|PRE)|(?<!\d))/(\d+)`;
/** `/s` and `/p` ask for one sentence or paragraph. They are read as AND, whose passage holds both. */
const SAME_PASSAGE = String.raw`(?<=\s)[wW]?/[spSP]`;
const OPERATOR = new RegExp(
  String.raw`(?:(?<=^|[\s)])((?:AND|BUT) NOT|AND|OR)|${DISTANCE}|${SAME_PASSAGE})(?=[\s(]|$)`,
  'g',
);
const WILDCARD = /(?<=[a-z0-9\u0080-\uffff])[!*](?= |$)/;

export interface SearchRequest {
  query: string;
  isWholeWord: boolean;
  /** Restricts the search to questions or to answers; null searches all text. */
  role: Exclude<SpeakerRole, 'other'> | null;
  /**
   * `literal` reads no operators. `allWords` finds the passages that hold every word in any order
   * and inflection. Without a mode, operators are read.
   */
  mode?: 'literal' | 'allWords';
}

/** Folded text, split at each wildcard: `compet! advantage` is `['compet', ' advantage']`. */
export type Term = readonly string[];

export interface Clause {
  /** One side, or the two sides of a distance. Any one of its terms satisfies a side. */
  sides: [Term[]] | [Term[], Term[]];
  /** The later side starts at most this many words after the earlier one ends. 0 for one side. */
  maxDistance: number;
}

export interface ParsedQuery extends Pick<SearchRequest, 'isWholeWord' | 'role'> {
  /** Several clauses must all match within one passage. */
  clauses: Clause[];
}

type QueryToken =
  | { kind: 'text' | 'phrase'; text: string }
  | { kind: 'AND' | 'OR' | 'NOT' | 'distance'; text: string; distance?: number };

function isOperand(token: QueryToken | undefined): boolean {
  return token?.kind === 'text' || token?.kind === 'phrase';
}

/** Splits `text` at the matches of `pattern`. Blank text between two matches is dropped. */
function splitAtMatches(
  text: string,
  pattern: RegExp,
  createToken: (match: RegExpExecArray) => QueryToken,
): QueryToken[] {
  const tokens: QueryToken[] = [];
  let offset = 0;
  for (const match of text.matchAll(pattern)) {
    tokens.push({ kind: 'text', text: text.slice(offset, match.index) }, createToken(match));
    offset = match.index + match[0].length;
  }
  tokens.push({ kind: 'text', text: text.slice(offset) });
  return tokens.filter((token) => foldText(token.text) !== '');
}

function createOperator([text, word, distance]: RegExpExecArray): QueryToken {
  if (distance) return { kind: 'distance', text, distance: Number(distance) };
  if (word?.endsWith('NOT')) return { kind: 'NOT', text };
  return { kind: word === 'OR' ? 'OR' : 'AND', text };
}

/** An operator counts only between two operands. Any other, as in `Portland, OR`, stays text. */
function tokenizeQuery(query: string): QueryToken[] {
  const rawTokens = splitAtMatches(query, QUOTED_PHRASE, (match) => ({
    kind: 'phrase',
    text: match[1] ?? '',
  })).flatMap((token) =>
    token.kind === 'text' ? splitAtMatches(token.text, OPERATOR, createOperator) : [token],
  );
  const tokens: QueryToken[] = [];
  for (const [index, token] of rawTokens.entries()) {
    const previous = tokens.at(-1);
    const isOperator = !isOperand(token) && isOperand(previous) && index < rawTokens.length - 1;
    if (isOperator || token.kind === 'phrase') tokens.push({ ...token });
    else if (previous?.kind === 'text') previous.text += token.text;
    // After a quoted phrase, a final operator is one whose second operand is still to be typed.
    else if (isOperand(token) || previous?.kind !== 'phrase') {
      tokens.push({ kind: 'text', text: token.text });
    }
  }
  return tokens;
}

function createQueryError(
  reason: 'severalOperators' | 'distanceOutOfRange' | 'tooManyTerms' | 'parentheses' | 'exclusion',
  detail: string,
): UserFacingError {
  const limits = { maxDistance: MAX_WORD_DISTANCE, maxTermCount: MAX_TERM_COUNT };
  return new UserFacingError(`Invalid query: ${detail}`, t(`search.errors.${reason}`, limits));
}

/**
 * Removes the parentheses of `(a OR b) AND c` and `(a /5 b) AND c`, which agree with the precedence.
 * It refuses those that would change it. Balanced ones, as in `12(b)`, are text.
 */
function removeParentheses(tokens: readonly QueryToken[]): QueryToken[] {
  const getPrecedence = (index: number): number =>
    ['AND', 'distance', 'OR'].indexOf(tokens[index]?.kind ?? '');
  const openIndexes: number[] = [];
  return tokens.flatMap((token, index) => {
    if (token.kind !== 'text') return [token];
    let text = token.text.trim();
    let depth = text.split('(').length - text.split(')').length;
    for (; depth > 0 && text.startsWith('('); depth -= 1) {
      openIndexes.push(index);
      text = text.slice(1).trim();
    }
    for (; depth < 0 && text.endsWith(')') && openIndexes.length > 0; depth += 1) {
      const openIndex = openIndexes.pop() as number;
      const outerPrecedence = Math.max(getPrecedence(openIndex - 1), getPrecedence(index + 1));
      const isRegrouped = tokens
        .slice(openIndex, index)
        .some(
          (inner, step) => !isOperand(inner) && getPrecedence(openIndex + step) < outerPrecedence,
        );
      if (isRegrouped)
        throw createQueryError(
          'parentheses',
          `the parenthesis in ${token.text} changes the precedence`,
        );
      text = text.slice(0, -1).trim();
    }
    return text === '' ? [] : [{ kind: 'text', text }];
  });
}

/** OR binds most tightly, then a distance, then AND, as in Westlaw and Lexis. */
function buildClauses(tokens: readonly QueryToken[]): Clause[] {
  const clauses: Clause[] = [];
  let operator: QueryToken | null = null;
  for (const [index, token] of tokens.entries()) {
    if (token.kind === 'NOT') throw createQueryError('exclusion', `${token.text} is not supported`);
    if (!isOperand(token)) {
      operator = token;
      continue;
    }
    const followsPhrase = token.kind === 'text' && tokens[index - 1]?.kind === 'phrase';
    const text = followsPhrase ? token.text.replace(/^[,.;:?!*]+/, '') : token.text;
    const term = foldText(text).split(WILDCARD);
    // Punctuation next to a quoted phrase, as in `"final".`, is not a further requirement.
    const adjoinsPhrase = [index - 1, index + 1].some((other) => tokens[other]?.kind === 'phrase');
    if (token.kind === 'text' && adjoinsPhrase && !/[\p{L}\p{N}]/u.test(token.text)) continue;
    const clause = clauses.at(-1);
    if (clause && operator?.kind === 'OR') {
      clause.sides.at(-1)?.push(term);
    } else if (clause && operator?.kind === 'distance') {
      const { distance = 0 } = operator;
      if (clause.sides.length > 1)
        throw createQueryError(
          'severalOperators',
          `second distance ${operator.text} in one clause`,
        );
      if (distance < 1 || distance > MAX_WORD_DISTANCE) {
        const detail = `distance ${distance} is outside 1..${MAX_WORD_DISTANCE}`;
        throw createQueryError('distanceOutOfRange', detail);
      }
      clause.sides = [clause.sides[0], [term]];
      clause.maxDistance = distance;
    } else {
      clauses.push({ sides: [[term]], maxDistance: 0 });
    }
    operator = null;
  }
  return clauses;
}

export function listTerms(clauses: readonly Clause[]): Term[] {
  return clauses.flatMap(({ sides }) => sides.flat());
}

/** Returns null if the query holds nothing to search for. */
export function parseQuery({ query, isWholeWord, role, mode }: SearchRequest): ParsedQuery | null {
  if (query.length > MAX_QUERY_LENGTH) {
    throw new UserFacingError(
      `Invalid query: length ${query.length} is above ${MAX_QUERY_LENGTH}`,
      t('search.errors.queryTooLong', { maxLength: MAX_QUERY_LENGTH }),
    );
  }
  // iOS cuts a bound string at NUL.
  const text = query.replaceAll('\0', ' ').trim();
  const foldedText = foldText(text);
  if (foldedText === '') return null;

  const tokens = mode === undefined ? tokenizeQuery(text) : [];
  const clauses = buildClauses(tokens.length > 1 ? removeParentheses(tokens) : tokens);
  const termCount = listTerms(clauses).length;
  if (termCount > MAX_TERM_COUNT) {
    throw createQueryError('tooManyTerms', `${termCount} terms, above ${MAX_TERM_COUNT}`);
  }
  if (termCount === 0) clauses.push({ sides: [[[foldedText]]], maxDistance: 0 });
  return { clauses, isWholeWord, role };
}

/** Returns whether `query` differs from a search for exactly the text of `request`. */
export function hasOperators(request: SearchRequest, query: ParsedQuery): boolean {
  const [term, ...otherTerms] = listTerms(query.clauses);
  return otherTerms.length > 0 || term?.[0] !== foldText(request.query.replaceAll('\0', ' '));
}

/** Says in the user's words how a query was read. */
export function describeQuery({ clauses }: ParsedQuery): string {
  const describeTerm = (term: Term): string => {
    const text = term.join('…').replaceAll('\u0001', '');
    const isStem = term.length === 2 && term[1] === '' && !text.includes(' ');
    return isStem
      ? t('search.reading.stem', { text: term[0] })
      : t('search.reading.term', { text });
  };
  const descriptions = clauses.map(({ sides, maxDistance }) => {
    const [first, second] = sides.map((terms) => {
      const text = terms.map(describeTerm).join(t('search.reading.or'));
      const isAmbiguous = terms.length > 1 && (sides.length > 1 || clauses.length > 1);
      return isAmbiguous ? `(${text})` : text;
    });
    return second ? t('search.reading.distance', { first, second, count: maxDistance }) : first;
  });
  const text = descriptions.join(t('search.reading.and'));
  return clauses.length > 1 ? t('search.reading.inPassage', { text }) : text;
}
