import { findFirstIndex } from './findFirstIndex';
import type { TextSpan } from './transcriptText';

// Transcripts and queries are compared in a folded form. The stored index holds folded text, so a
// change to these rules needs a higher ANALYSIS_VERSION.

const PRINTABLE_ASCII = /^[ -~]*$/;
const RARE_WHITESPACE = ['\t', '\v', '\r'];
const SOFT_HYPHEN_INSIDE_WORD = /(?<=\p{L})\u00ad(?=\p{L})/gu;
const INVISIBLE_OR_ACCENT = /[\u0300-\u036f]|[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
const NON_ASCII_SYMBOL = /[^\s\p{ASCII}\p{L}\p{Nd}\p{M}]/gu;

const REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/[‘’‚‛′ʼ´]/g, "'"],
  [/[“”„‟″]/g, '"'],
  [/…/g, '...'],
  // A phone keyboard turns the reporter's "--" into an em dash.
  [/[—―]/g, '--'],
  // Reporting software also writes a printed hyphen as a soft one.
  [/[\u00ad‐‑‒–−]/g, '-'],
];

/**
 * SQLite's ascii tokenizer counts every non-ASCII character as part of a word. This control
 * character on both sides of a symbol makes `12` in `§12` a word of its own.
 */
const SYMBOL_DELIMITER = '\u0001';

function foldCharacters(text: string): string {
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.replace(INVISIBLE_OR_ACCENT, '').replace(SOFT_HYPHEN_INSIDE_WORD, ''),
  )
    .replace(NON_ASCII_SYMBOL, `${SYMBOL_DELIMITER}$&${SYMBOL_DELIMITER}`)
    .normalize('NFKD')
    .toLowerCase()
    .replace(INVISIBLE_OR_ACCENT, '')
    .replaceAll('⁄', '/')
    .replaceAll('ς', 'σ')
    .replaceAll('ß', 'ss')
    .replace(/\s/g, ' ');
}

/**
 * Removes differences of letter case, accents, quotation marks, dashes and whitespace. Whitespace
 * after a hyphen is dropped, so that `cross-` and `examination` on two lines match as typed.
 */
export function foldText(text: string): string {
  return foldSpaces(
    (PRINTABLE_ASCII.test(text) ? text.toLowerCase() : foldCharacters(text)).trim(),
  );
}

function foldSpaces(text: string): string {
  return text.replace(/ {2,}/g, ' ').replaceAll('- ', '-');
}

/** Folds a line and appends what separates it from the next. A blank line gives an empty string. */
export function foldLine(text: string): string {
  const foldedText = foldText(text);
  return foldedText === '' || foldedText.endsWith('-') ? foldedText : `${foldedText} `;
}

/** Returns `texts.map(foldLine)`. ASCII lines are folded as one string, which is faster without a JIT. */
export function foldLines(texts: readonly string[]): string[] {
  const text = `\f${texts.map((lineText) => lineText.trim()).join(' \f')} `;
  const isAscii = new TextEncoder().encode(text).length === text.length;
  if (!isAscii || RARE_WHITESPACE.some((character) => text.includes(character)))
    return texts.map(foldLine);
  const foldedTexts = foldSpaces(text.toLowerCase().replaceAll('\n', ' '))
    .replaceAll('\f ', '\f')
    .slice(1)
    .split('\f');
  return foldedTexts.length === texts.length ? foldedTexts : texts.map(foldLine);
}

/** Splits folded text as the index does: into runs of letters and digits. */
export function splitIntoTokens(foldedText: string): string[] {
  return foldedText.match(/[a-z0-9\u0080-\uffff]+/g) ?? [];
}

/** Returns whether the character at `index` of folded text is part of a token. */
export function isTokenCharacter(foldedText: string, index: number): boolean {
  const code = foldedText.charCodeAt(index);
  return (code >= 0x61 && code <= 0x7a) || (code >= 0x30 && code <= 0x39) || code >= 0x80;
}

/** With these words, `'s` stands for "is", "has" or "us", and is not a possessive. */
const CONTRACTED_WORD = /\b(?:it|s?he|that|t?here|what|who|where|when|why|how|let)$/;
const MAX_CONTRACTED_WORD_LENGTH = 5;

function isPossessive(foldedText: string, apostropheIndex: number): boolean {
  const startIndex = Math.max(0, apostropheIndex - MAX_CONTRACTED_WORD_LENGTH - 1);
  return (
    foldedText[apostropheIndex + 1] === 's' &&
    !isTokenCharacter(foldedText, apostropheIndex + 2) &&
    !CONTRACTED_WORD.test(foldedText.slice(startIndex, apostropheIndex))
  );
}

function isInnerApostrophe(foldedText: string, index: number): boolean {
  return (
    foldedText[index] === "'" &&
    isTokenCharacter(foldedText, index - 1) &&
    isTokenCharacter(foldedText, index + 1) &&
    // In 5'10, the apostrophe stands for feet.
    (foldedText[index + 1] as string) > '9'
  );
}

/**
 * Returns whether `offset` of folded text lies inside a word, where a whole-word match can neither
 * start nor end. An apostrophe is part of its word (`can't`), but a noun ends before a possessive.
 */
export function isInsideWord(foldedText: string, offset: number): boolean {
  if (isTokenCharacter(foldedText, offset)) {
    return isTokenCharacter(foldedText, offset - 1) || isInnerApostrophe(foldedText, offset - 1);
  }
  return isInnerApostrophe(foldedText, offset) && !isPossessive(foldedText, offset);
}

/** A whole-word search finds `Smith` in `Smith's`, so the two are one word. `It's` stays. */
export function removePossessive(word: string): string {
  if (!/['’]s$/i.test(word)) return word;
  const foldedWord = foldText(word);
  return isInsideWord(foldedWord, foldedWord.length - 2) ? word : word.slice(0, -2);
}

/** Returns the length of the shortest start of `text` that folds to `foldedLength` or more. */
function getUnfoldedLength(text: string, foldedLength: number): number {
  return findFirstIndex(
    text.length,
    (length) => foldText(text.slice(0, length)).length >= foldedLength,
  );
}

/** Maps `spans`, which have offsets into `foldText(text)`, to offsets into `text`. */
export function unfoldSpans(text: string, spans: readonly TextSpan[]): TextSpan[] {
  if (spans.length === 0) return [];
  const trimmedText = text.trimEnd();
  const indentLength = trimmedText.length - trimmedText.trimStart().length;
  // In most lines, folding only removes the indentation and changes letter case.
  const isAligned = foldText(text) === trimmedText.slice(indentLength).toLowerCase();
  const unfoldLength = (foldedLength: number): number =>
    isAligned
      ? Math.min(indentLength + foldedLength, trimmedText.length)
      : getUnfoldedLength(trimmedText, foldedLength);
  return spans.map(({ startOffset, endOffset }) => ({
    startOffset: unfoldLength(startOffset + 1) - 1,
    endOffset: unfoldLength(endOffset),
  }));
}
