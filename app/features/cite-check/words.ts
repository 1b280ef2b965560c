import { foldText } from '@/data/core/searchText';
import type { TextSpan } from '@/data/core/transcriptText';
import { isContentRole } from '@/data/exchanges/lineTags';
import { EXAMINER_LABEL, findSpeakerMark } from '@/data/exchanges/speakers';
import type { TaggedLine } from '@/data/repositories/transcriptTextRepository';

/** The strongest punctuation between a word and the next. */
export type Pause = 'none' | 'clause' | 'sentence';

/** A word of testimony, with its offsets in `line.text`. */
export interface Word extends TextSpan {
  /** What is compared: the word in lower case, without accents. */
  key: string;
  pause: Pause;
  line: TaggedLine;
  /** Part of a speaker's label: `Q.`, `THE WITNESS:`, `(By Mr. Reyes)`. */
  isMark: boolean;
  startsTurn: boolean;
  /** False for the words around the cited lines. */
  isCited: boolean;
}

// A figure keeps its sign, currency, separators and percent sign, since each changes its value.
const FIGURE = String.raw`(?:(?<![\w.,)–—−-])[-−](?=[$\d.]\d|\d))?[$€£]?(?:(?<![\w.])\.)?\d+(?:[.,:/]\d+)*(?:%|[A-Za-z]+)?`;
export const LETTER = 'A-Za-zÀ-ÖØ-öø-ÿĀ-ӿ\\u0300-\\u036f\\u3040-\\ud7a3';
export const WORD_SOURCE = String.raw`[${LETTER}][${LETTER}\d]*(?:['’‘][${LETTER}]+)*|${FIGURE}|[%&¼-¾⅐-⅞]|[<>≤≥±](?=\s?[$\d])`;
const WORD_PATTERN = new RegExp(WORD_SOURCE, 'g');
const EXAMINER_PREFIX = new RegExp(`^\\s*${EXAMINER_LABEL}`);

const NEGATION =
  /^(?:not?|never|nope|non|un|none|nor|neither|nobody|nothing|nowhere|cannot|without|unable|unaware|unlikely|impossible|hardly|barely|scarcely|rarely|seldom|den(?:y|ie[sd])|nay|nuh|huh|incorrect|untrue|false|.+n't|(?:did|do|does|is|was|were|are|ca|[cw]ould|should|ha(?:s|d|ve))nt)$/;
const NEGATING_VERB = /^(?:fail|refus|declin|neglect|forg[eo]t)/;
const NUMBER_WORD =
  /[\d¼-¾⅐-⅞]|^(?:%|percent|zero|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|[a-z]+teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|thousand|[mb]illion|trillion|dozen|half|minus|negative)$/;

export const isNegation = (key: string): boolean => NEGATION.test(key);
/** Also counts `failed to` and the like, whose verb negates only with its `to`. */
export const countNegations = (keys: readonly string[]): number =>
  keys.filter(
    (key, index) => isNegation(key) || (keys[index + 1] === 'to' && NEGATING_VERB.test(key)),
  ).length;
export const isFigure = (key: string): boolean => NUMBER_WORD.test(key);

export function getPause(gap: string): Pause {
  if (gap === ' ') return 'none';
  if (/[.?!]/.test(gap)) return 'sentence';
  return /[,;:()—–]|--/.test(gap) ? 'clause' : 'none';
}

function getMarkLength({ text, tag }: TaggedLine): number {
  const speakerLength = tag.startsTurn ? (findSpeakerMark(text)?.endOffset ?? 0) : 0;
  // EXAMINER_PREFIX needs `BY`, and this test is much faster than the pattern.
  if (!text.includes('B')) return speakerLength;
  return speakerLength + (EXAMINER_PREFIX.exec(text.slice(speakerLength))?.[0].length ?? 0);
}

/** Splits consecutive lines into words, and skips running headers. */
export function splitIntoWords(
  lines: readonly TaggedLine[],
  isCitedLine: (line: TaggedLine) => boolean,
): Word[] {
  const words: Word[] = [];
  for (const line of lines) {
    if (!isContentRole(line.tag.role)) continue;
    const { text } = line;
    const isAscii = /^[ -~\n]*$/.test(text);
    const markLength = getMarkLength(line);
    const isCited = isCitedLine(line);
    const keyText = isAscii ? text.toLowerCase() : text;
    let previous: Word | undefined;
    WORD_PATTERN.lastIndex = 0;
    for (let match; (match = WORD_PATTERN.exec(keyText));) {
      const wordText = match[0];
      const startOffset = match.index;
      // Most words follow one space, which is no pause.
      if (
        previous &&
        !(startOffset === previous.endOffset + 1 && text[previous.endOffset] === ' ')
      ) {
        previous.pause = getPause(text.slice(previous.endOffset, startOffset));
      }
      previous = {
        key: isAscii ? wordText : foldText(wordText),
        pause: 'none',
        line,
        startOffset,
        endOffset: startOffset + wordText.length,
        isMark: startOffset < markLength,
        startsTurn: previous === undefined && line.tag.startsTurn,
        isCited,
      };
      words.push(previous);
    }
    if (previous) previous.pause = getPause(text.slice(previous.endOffset));
  }
  return words;
}

/** Returns consecutive words as printed, with the punctuation between them. */
export function joinWords(words: readonly Word[]): string {
  const parts = words.map(({ line, startOffset, endOffset }, index) => {
    const next = words[index + 1];
    if (!next) return line.text.slice(startOffset, endOffset);
    if (next.line === line) return line.text.slice(startOffset, next.startOffset);
    const remainingText = line.text.slice(startOffset).trimEnd();
    return /\w-$/.test(remainingText) ? remainingText : `${remainingText} `;
  });
  return parts.join('').replace(/\s+/g, ' ');
}
