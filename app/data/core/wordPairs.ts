import { groupBy, memoize, uniq } from 'es-toolkit';

/**
 * The most frequent words of spoken English. Each is in nearly every chunk, so its own token narrows
 * nothing. A change to the list needs a higher ANALYSIS_VERSION.
 */
const COMMON_WORDS = 'the to and of that you a i in is it we'.split(' ');

// `t(?:he|o|hat)` rejects another word in one step, which takes 40% off the time of the pattern.
const ALTERNATIVES = Object.entries(groupBy(COMMON_WORDS, (word) => word.charAt(0))).map(
  ([initial, words]) => `${initial}(?:${words.map((word) => word.slice(1)).join('|')})`,
);
const COMMON_WORD = String.raw`\b(?:${ALTERNATIVES.join('|')})\b`;
const COMMON_WORD_PATTERN = new RegExp(COMMON_WORD, 'g');
/** Text without a space that holds a common word. It runs to the space, so none is read twice. */
const PART = `[^ ]*?${COMMON_WORD}[^ ]*`;
/** Two or more common words, each at most one space after the one before. */
const COMMON_WORD_RUN = new RegExp(`${COMMON_WORD}(?:[^ ]*(?: ${PART})+|${PART})`, 'g');

/** Folding puts a delimiter on each side of `§`, so no token of the text has this form. */
function joinPair(first: string, second: string): string {
  return first < second ? `${first}§${second}` : `${second}§${first}`;
}

/**
 * Returns the token of every chunk in which the whole words `first` and `second` are adjacent, in
 * either order, or null unless both are common.
 */
export function getPairToken(first: string, second: string): string | null {
  const isCommonPair = COMMON_WORDS.includes(first) && COMMON_WORDS.includes(second);
  return isCommonPair ? joinPair(first, second) : null;
}

/** Pairs each word of `run` with every earlier one, since one space can precede several: `of to-the`. */
function listPairsOfRun(run: string): string {
  const earlierWords = new Set<string>();
  const tokens: string[] = [];
  for (const word of run.match(COMMON_WORD_PATTERN) ?? []) {
    for (const earlierWord of earlierWords) tokens.push(joinPair(earlierWord, word));
    earlierWords.add(word);
  }
  return uniq(tokens).join(' ');
}

/** Returns a function that lists the pair tokens of a chunk's text, separated by spaces. */
export function createPairTokenizer(): (foldedText: string) => string {
  // A few runs, such as `of the`, make up most.
  const getPairsOfRun = memoize(listPairsOfRun);
  // `\b` takes an underscore for a letter, but a whole word ends at one.
  return (foldedText) =>
    (foldedText.replaceAll('_', '-').match(COMMON_WORD_RUN) ?? []).map(getPairsOfRun).join(' ');
}
