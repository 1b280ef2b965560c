import type { LineRange } from '@/data/ranges/lineRange';
import { createYieldPoint } from '@/data/core/progress';
import { findSpeakerMark, type SpeakerRole } from '@/data/core/speakers';
import type { TranscriptPage } from '@/data/core/transcriptText';

/** What one speaker says, from the line with the mark to the last line with text before the next. */
export interface Turn {
  role: SpeakerRole;
  range: LineRange;
}

/** Splits consecutive pages into turns. Lines before the first speaker mark belong to no turn. */
export async function splitIntoTurns(pages: readonly TranscriptPage[]): Promise<Turn[]> {
  const yieldIfDue = createYieldPoint();
  const turns: Turn[] = [];
  let openTurn: Turn | undefined;
  for (const { page, lines } of pages) {
    for (const { line, text } of lines) {
      const mark = findSpeakerMark(text);
      if (mark) {
        openTurn = { role: mark.role, range: { start: { page, line }, end: { page, line } } };
        turns.push(openTurn);
      } else if (openTurn && text.trim() !== '') {
        openTurn.range.end = { page, line };
      }
    }
    await yieldIfDue();
  }
  return turns;
}

// Counsel can argue at length over a pending question. Once the witness has spoken, a further
// statement continues the answer only across an objection and its ruling.
const MAX_TURNS_BEFORE_ANSWER = 30;
const MAX_TURNS_WITHIN_ANSWER = 2;

function findAnswerEndIndex(turns: readonly Turn[], startIndex: number): number {
  let endIndex = startIndex;
  for (let index = startIndex + 1; index < turns.length; index += 1) {
    const isAnswered = turns[endIndex]?.role === 'answer';
    const maxGap = isAnswered ? MAX_TURNS_WITHIN_ANSWER : MAX_TURNS_BEFORE_ANSWER;
    if (turns[index]?.role === 'question' || index - endIndex - 1 > maxGap) break;
    if (turns[index]?.role === 'answer') endIndex = index;
  }
  return endIndex;
}

/**
 * Joins each question with its answer and any objections between them. Every other turn is an
 * exchange by itself. The ranges are in order and do not overlap.
 */
export function groupIntoExchanges(turns: readonly Turn[]): LineRange[] {
  const exchanges: LineRange[] = [];
  let endIndex = -1;
  turns.forEach((turn, index) => {
    if (index <= endIndex) return;
    endIndex = turn.role === 'question' ? findAnswerEndIndex(turns, index) : index;
    exchanges.push({ start: turn.range.start, end: (turns[endIndex] ?? turn).range.end });
  });
  return exchanges;
}
