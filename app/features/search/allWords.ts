import { uniq, uniqBy } from 'es-toolkit';
import { stemmer } from 'stemmer';
import { foldText, removePossessive } from '@/data/core/searchText';
import { IRREGULAR_FORMS } from './irregularForms';
import {
  listTerms,
  parseQuery,
  type Clause,
  type ParsedQuery,
  type SearchRequest,
} from './parseQuery';
import { STOP_WORDS } from './stopWords';

/** With more hits than fill a few screens, the user has found the wording and needs no passages. */
export const MAX_HIT_COUNT_FOR_ALL_WORDS = 10;
/** About two remembered sentences. Each word costs a lookup in the vocabulary. */
const MAX_WORD_COUNT = 40;

/** From a word's first letter or digit to its last, so that `don't` and `5/22/96` stay whole. */
const WORD = /[a-z0-9\u0080-\uffff](?:[^ ]*[a-z0-9\u0080-\uffff])?/g;

/** Reporters and lawyers disagree about a hyphen after these: `e-mail`, `co-worker`. */
const HYPHENATED_PREFIX = /^(e|co|non|pre|anti|multi)([a-z]{4,})$/;

const REGULAR_ENDINGS = ['e', 'es', 'ed', 'ing'];
const REGULAR_ENDING = new RegExp(`(?<=[a-z]{3})(?:${REGULAR_ENDINGS.join('|')})$`);
/** A base form that takes the endings unchanged. Another, such as `car`, would match `cared`. */
const UNCHANGED_BASE_FORM = /(?:us|ias|ceed|([^aeiou])\1)$/;

const FORMS_BY_WORD = new Map(
  IRREGULAR_FORMS.flatMap((forms) => forms.map((form) => [form, forms] as const)),
);

/** Returns the known tokens that start with `prefix`. */
type TokenSource = (prefix: string) => Promise<readonly string[]>;

/** Returns the distinct words of `query`, or none if it has too few or too many for `allWords`. */
function listQueryWords(query: string): string[] {
  const foldedText = foldText(query.replaceAll('\0', ' ')).replaceAll('--', ' ');
  const words = uniq((foldedText.match(WORD) ?? []).map(removePossessive));
  return words.length > 1 && words.length <= MAX_WORD_COUNT ? words : [];
}

/** Returns whether `request` is one phrase of several words, with or without quotation marks. */
export function acceptsAllWords(request: SearchRequest): boolean {
  const terms = listTerms(parseQuery(request)?.clauses ?? []);
  return terms.flat().length === 1 && listQueryWords(request.query).length > 0;
}

/** Returns null for a word that has no regular inflections. `does` would share a stem with `Doe`. */
function getStem(word: string): string | null {
  return /^[a-z]{2,}$/.test(word) && !STOP_WORDS.has(word) ? stemmer(word) : null;
}

/** The stemmer changes at most the last letter that it keeps: `hoping`, `deny`, `possibility`. */
function listPrefixes(stem: string): string[] {
  const originalLetter = { e: 'i', i: 'y', l: 'i' }[stem.slice(-1)];
  return originalLetter ? [stem, stem.slice(0, -1) + originalLetter] : [stem];
}

/**
 * Lists spellings of `word` with other regular endings, which need not be words. The stemmer gives
 * some of them different stems: `focus` and `focused`, `add` and `added`, `reference` and `referenced`.
 */
function listRegularForms(word: string): string[] {
  const root = UNCHANGED_BASE_FORM.test(word) ? word : word.replace(REGULAR_ENDING, '');
  const isBaseForm = UNCHANGED_BASE_FORM.test(root);
  if (root === word && !isBaseForm) return [];
  const forms = REGULAR_ENDINGS.map((ending) => root + ending);
  return isBaseForm ? [root, ...forms] : forms;
}

/** Returns `word` and its inflections, sorted. */
async function findInflections(word: string, findTokens: TokenSource): Promise<string[]> {
  const stem = getStem(word);
  const ownForms = FORMS_BY_WORD.get(word) ?? [word];
  const stems = uniq([stem, getStem(ownForms[0] as string)]).filter((item) => item !== null);
  const regularForms = listRegularForms(word);
  const inflections = [...ownForms];
  for (const candidate of stems) {
    for (const prefix of listPrefixes(candidate)) {
      const tokens = await findTokens(prefix);
      inflections.push(
        ...tokens.filter((token) => regularForms.includes(token) || getStem(token) === candidate),
      );
      // `telling` finds `told` through `tell`, whether or not the case has that word.
      for (const forms of IRREGULAR_FORMS) {
        const baseForm = forms[0] as string;
        if (baseForm.startsWith(prefix) && getStem(baseForm) === candidate) {
          inflections.push(...forms);
        }
      }
    }
  }
  return uniq(inflections).sort();
}

/** Returns the folded `word` without its hyphens, or with one after its prefix, or else null. */
export function toggleHyphen(word: string): string | null {
  if (/^[a-z]+(?:-[a-z]+)+$/.test(word)) return word.replaceAll('-', '');
  return HYPHENATED_PREFIX.test(word) ? word.replace(HYPHENATED_PREFIX, '$1-$2') : null;
}

/** Returns the inflections of `word` with and without a hyphen, sorted. */
async function findForms(word: string, findTokens: TokenSource): Promise<string[]> {
  const otherSpelling = toggleHyphen(word);
  if (!otherSpelling) return findInflections(word, findTokens);
  const forms = [word];
  for (const spelling of [word, otherSpelling]) {
    // Only the part after the last hyphen is inflected.
    const offset = spelling.lastIndexOf('-') + 1;
    const ending = spelling.slice(offset);
    const inflections = await findInflections(ending, findTokens);
    // `findInflections` returns `ending` even if the case lacks it, and each form slows the search.
    const isUnknown = inflections.length === 1 && !(await findTokens(ending)).includes(ending);
    if (!isUnknown) forms.push(...inflections.map((form) => spelling.slice(0, offset) + form));
  }
  return uniq(forms).sort();
}

/** Returns a query with one clause for each word, or null if `request` has no such words. */
export async function buildAllWordsQuery(
  { query, role }: SearchRequest,
  findTokens: TokenSource,
): Promise<ParsedQuery | null> {
  // A long word tends to be rare, and so rejects a passage before the other words are looked for.
  const words = listQueryWords(query).sort((first, second) => second.length - first.length);
  const inflectionsOfWords = await Promise.all(words.map((word) => findForms(word, findTokens)));
  const clauses = uniqBy(inflectionsOfWords, String).map((inflections): Clause => ({
    sides: [inflections.map((form) => [form])],
    maxDistance: 0,
  }));
  // Two forms of one word, as in `tell told`, leave nothing to look for in one passage.
  return clauses.length > 1 ? { clauses, isWholeWord: true, role } : null;
}
