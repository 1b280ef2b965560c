import { findFirstIndex } from '@/data/core/findFirstIndex';
import { forEachInBatches, PAGE_BATCH_SIZE } from '@/data/core/forEachInBatches';
import {
  compareLinePositions,
  createLineRange,
  type LinePosition,
  type LineRange,
} from '@/data/ranges/lineRange';
import type { YieldPoint } from '@/data/core/progress';
import type { TranscriptPage } from '@/data/core/transcriptText';
import type { PositionedLine } from '@/data/repositories/transcriptTextRepository';

/** The indexes from `start` up to, and not including, `end`. */
export interface Span {
  start: number;
  end: number;
}

// Every turn starts with one of these marks, so they would only blur where a turn was added or removed.
const QUESTION_OR_ANSWER_MARK = /^\s*[QA](?:[.:]|(?=\s\s|$))/;
const WORD = /[a-z\d\u00c0-\u1fff\u3040-\ud7ff]+(?:'[a-z]+)?/g;

/** Returns the words that are compared. Letter case, punctuation and spacing differ between drafts. */
export function splitWords(text: string): string[] {
  return (
    text.replace(QUESTION_OR_ANSWER_MARK, '').toLowerCase().replaceAll('’', "'").match(WORD) ?? []
  );
}

/** A transcript as one run of words, without its line and page breaks. */
export class WordSequence {
  readonly lines: PositionedLine[] = [];
  readonly wordIds: number[] = [];
  /** The index of each line's first word. A blank line has the index of the next word. */
  private readonly lineOffsets: number[] = [];

  /** Sequences that are to be compared share `idByWord`. */
  private constructor(private readonly idByWord: Map<string, number>) {}

  static async create(
    pages: readonly TranscriptPage[],
    idByWord: Map<string, number>,
    yieldIfDue: YieldPoint,
  ): Promise<WordSequence> {
    const sequence = new WordSequence(idByWord);
    await forEachInBatches(pages, PAGE_BATCH_SIZE, yieldIfDue, ({ page, lines }) => {
      for (const { line, text, timestamp } of lines)
        sequence.addLine({ page, line, text, timestamp });
    });
    return sequence;
  }

  private addLine(line: PositionedLine): void {
    const { idByWord, wordIds } = this;
    this.lines.push(line);
    this.lineOffsets.push(wordIds.length);
    for (const word of splitWords(line.text)) {
      if (!idByWord.has(word)) idByWord.set(word, idByWord.size);
      wordIds.push(idByWord.get(word) as number);
    }
  }

  /** Returns the index of the line at `position` or, if there is none, of the next line. */
  findLineIndex(position: LinePosition): number {
    return findFirstIndex(
      this.lines.length,
      (index) => compareLinePositions(this.lines[index] as PositionedLine, position) >= 0,
    );
  }

  getLineSpan({ start, end }: LineRange): Span {
    return {
      start: this.findLineIndex(start),
      end: this.findLineIndex({ page: end.page, line: end.line + 1 }),
    };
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
    return (
      findFirstIndex(
        this.lines.length,
        (index) => (this.lineOffsets[index] as number) > wordIndex,
      ) - 1
    );
  }

  /** Returns the first occurrence of a phrase after word `afterIndex`, wrapping around at the end. */
  findPhrase(phrase: string, afterIndex: number): Span | null {
    const phraseIds = splitWords(phrase).map((word) => this.idByWord.get(word) ?? -1);
    const findFrom = (fromIndex: number): Span | null => {
      const [firstId = -1] = phraseIds;
      for (
        let start = this.wordIds.indexOf(firstId, fromIndex);
        start !== -1;
        start = this.wordIds.indexOf(firstId, start + 1)
      ) {
        if (phraseIds.every((id, offset) => this.wordIds[start + offset] === id))
          return { start, end: start + phraseIds.length };
      }
      return null;
    };
    return findFrom(afterIndex + 1) ?? findFrom(0);
  }
}
