import { findFirstIndex } from '@/data/core/findFirstIndex';
import {
  createLineRange,
  findPositionIndex,
  findLineSpan,
  type LinePosition,
  type LineRange,
} from '@/data/ranges/lineRange';
import { forEachInBatches, PAGE_BATCH_SIZE, type YieldPoint } from '@/data/core/progress';
import { findSpeakerMark } from '@/data/exchanges/speakers';
import type { TranscriptPage } from '@/data/core/transcriptText';
import { getLineTag, isContentRole, type LineRole, type LineTag } from '@/data/exchanges/lineTags';
import { tagLines } from '@/data/exchanges/tagLines';
import type { PositionedLine } from '@/data/repositories/transcriptTextRepository';

/** The indexes from `start` up to, and not including, `end`. */
export interface Span {
  start: number;
  end: number;
}

const LETTER = 'a-z\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u1fff';
const TOKEN_PATTERN = new RegExp(
  [
    `[${LETTER}][${LETTER}\\d]*(?:'[a-z]+)*`,
    // A figure in parentheses, which is negative in accounts: (20)
    '\\(\\$?\\d[\\d.,]*\\)',
    // A figure with its separators and unit: .5, 1,500, 9:30, 5', 3rd
    `(?:(?<![a-z\\d.])\\.)?\\d+(?:[.,:/-]\\d+)*['"]?[a-z]*`,
    // A minus sign, as opposed to a hyphen or the dash "--"
    '(?<![a-z\\d-])-(?= ?[$€£]?\\.?\\d)',
    // A minus sign after a grade or an amount: A-, 20-
    '(?<=[a-z\\d])-(?=[.,;?)])',
    // An operator between figures: 3 * 4, 3 / 4
    '(?<=\\d ?)[*/](?= ?\\d)',
    // A question mark. `??` is one token.
    '\\?(?!\\?)',
    // Any other symbol that is not sentence punctuation: $, %, °, §
    `[^\\s.,;:!?'"()[\\]/*_…—·-]`,
  ].join('|'),
  'g',
);
const PLAIN_CHARACTERS: Record<string, string> = {
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '−': '-',
};
const TYPOGRAPHIC_CHARACTER_PATTERN = /[‘’“”–−]/g;
const LETTER_MARK_PATTERN = /^\s*[QA][.:]?$/;

/** Each turn starts with one more word, the marker of its role. Its id is the index in this list. */
const MARKER_ROLES: readonly LineRole[] = ['question', 'answer', 'other', 'note'];

export function isTurnMarker(wordId: number | undefined): boolean {
  return wordId !== undefined && wordId < MARKER_ROLES.length;
}

/**
 * Returns the words, figures and symbols that are compared. Letter case, spacing and punctuation are
 * left out, because they differ between drafts, except `?`, which makes a statement a question.
 */
export function splitTokens(text: string): string[] {
  const plainText = text
    .toLowerCase()
    .replace(TYPOGRAPHIC_CHARACTER_PATTERN, (character) => PLAIN_CHARACTERS[character] as string);
  return plainText.match(TOKEN_PATTERN) ?? [];
}

/** As splitTokens, without the question marks. */
export function splitWords(text: string): string[] {
  return splitTokens(text).filter((token) => token !== '?');
}

/** Removes `Q.` or `A.`, whose spelling varies and which the turn's marker replaces. */
function removeLetterMark(text: string): string {
  const markLength = findSpeakerMark(text)?.endOffset ?? 0;
  return LETTER_MARK_PATTERN.test(text.slice(0, markLength)) ? text.slice(markLength) : text;
}

/** A transcript as one sequence of words, without line breaks, page breaks and running headers. */
export class WordSequence {
  readonly lines: PositionedLine[] = [];
  readonly wordIds: number[] = [];
  /** The index of each line's first word. A line without words has the index of the next word. */
  private readonly lineOffsets: number[] = [];
  /** The index of each turn's marker. */
  private readonly turnOffsets: number[] = [];

  /** Sequences that are to be compared share `idByWord`. */
  private constructor(private readonly idByWord: Map<string, number>) {}

  static async create(
    pages: readonly TranscriptPage[],
    idByWord: Map<string, number>,
    yieldIfDue: YieldPoint,
  ): Promise<WordSequence> {
    const sequence = new WordSequence(idByWord);
    const taggedPages = await tagLines(pages);
    await forEachInBatches(taggedPages, PAGE_BATCH_SIZE, yieldIfDue, ({ page, lines, lineTags }) =>
      lines.forEach(({ line, text, timestamp }, index) =>
        sequence.addLine({ page, line, text, timestamp }, getLineTag(lineTags, index)),
      ),
    );
    return sequence;
  }

  private addLine(line: PositionedLine, { role, startsTurn }: LineTag): void {
    const { idByWord, wordIds } = this;
    this.lines.push(line);
    this.lineOffsets.push(wordIds.length);
    if (!isContentRole(role)) return;
    if (startsTurn) {
      this.turnOffsets.push(wordIds.length);
      wordIds.push(MARKER_ROLES.indexOf(role));
    }
    for (const word of splitTokens(startsTurn ? removeLetterMark(line.text) : line.text)) {
      if (!idByWord.has(word)) idByWord.set(word, MARKER_ROLES.length + idByWord.size);
      wordIds.push(idByWord.get(word) as number);
    }
  }

  /** Widens a span that is not empty to the whole turns that it touches. */
  getTurnSpan({ start, end }: Span): Span {
    const { turnOffsets } = this;
    const findTurnIndex = (minOffset: number): number =>
      findFirstIndex(turnOffsets.length, (index) => (turnOffsets[index] as number) >= minOffset);
    return {
      start: turnOffsets[findTurnIndex(start + 1) - 1] ?? 0,
      end: turnOffsets[findTurnIndex(end)] ?? this.wordIds.length,
    };
  }

  startsQuestion(wordIndex: number): boolean {
    return this.wordIds[wordIndex] === MARKER_ROLES.indexOf('question');
  }

  /** True at a turn's marker, and at the end of the sequence. */
  isTurnBoundary(wordIndex: number): boolean {
    return wordIndex === this.wordIds.length || isTurnMarker(this.wordIds[wordIndex]);
  }

  /** Returns the index of the line at `position` or, if there is none, of the next line. */
  findLineIndex(position: LinePosition): number {
    return findPositionIndex(this.lines, position);
  }

  getLineSpan(range: LineRange): Span {
    return findLineSpan(this.lines, range);
  }

  getWordSpan(range: LineRange): Span {
    const { start, end } = this.getLineSpan(range);
    const getOffset = (lineIndex: number): number =>
      this.lineOffsets[lineIndex] ?? this.wordIds.length;
    return { start: getOffset(start), end: getOffset(end) };
  }

  /** Returns the lines that hold the words. An empty span gives the line of the next word. */
  getLineRange({ start, end }: Span): LineRange {
    return createLineRange(this.getLineOfWord(start), this.getLineOfWord(Math.max(start, end - 1)));
  }

  startsLine(wordIndex: number): boolean {
    return this.lineOffsets[this.findLineIndexOfWord(wordIndex)] === wordIndex;
  }

  private getLineOfWord(wordIndex: number): PositionedLine {
    return this.lines[this.findLineIndexOfWord(wordIndex)] as PositionedLine;
  }

  private findLineIndexOfWord(wordIndex: number): number {
    const startsLater = (index: number): boolean => (this.lineOffsets[index] as number) > wordIndex;
    return findFirstIndex(this.lines.length, startsLater) - 1;
  }

  /**
   * Returns the first occurrence of `phrase` after word `afterIndex`, wrapping around at the end.
   * It ignores question marks.
   */
  findPhrase(phrase: string, afterIndex: number): Span | null {
    const { wordIds, idByWord } = this;
    const phraseIds = splitWords(phrase).map((word) => idByWord.get(word) ?? -1);
    const [firstId = -1] = phraseIds;
    const questionMarkId = idByWord.get('?') ?? -1;
    const findFrom = (fromIndex: number): Span | null => {
      let start = wordIds.indexOf(firstId, fromIndex);
      for (; start !== -1; start = wordIds.indexOf(firstId, start + 1)) {
        let end = start;
        const isMatch = phraseIds.every((id) => {
          while (wordIds[end] === questionMarkId) end += 1;
          end += 1;
          return wordIds[end - 1] === id;
        });
        if (isMatch) return { start, end };
      }
      return null;
    };
    return findFrom(afterIndex + 1) ?? findFrom(0);
  }
}
