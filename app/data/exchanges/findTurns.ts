import type { YieldPoint } from '@/data/core/progress';
import { findSpeakerMark, type SpeakerMark, type SpeakerRole } from './speakers';

/** A turn, as indexes into the texts of a transcript's lines. */
export interface TextTurn {
  role: SpeakerRole | 'note';
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  /** Length of the speaker's mark on the first line; 0 if the turn has none. */
  markLength: number;
}

/** Reporters indent a new paragraph or speaker by at least this many columns. */
const MIN_INDENT_STEP = 3;
/** A read-back quotes up to two pages. Any other note is a sentence. */
const MAX_READ_BACK_LINE_COUNT = 50;
const MAX_NOTE_LINE_COUNT = 6;
/** Each await allocates, and this many lines take well under one time slice. */
const LINES_PER_YIELD = 500;

/** Also matches the dash of an interruption and the end of a note. */
const SENTENCE_END = /(?:[.?!]["”'’]{0,2}|[-_–]{2}|[-–]\u00ad|[—)\]])\s*$/;
const INTRODUCTION_END = /[:,]\s*$/;
const NOTE_START = /^\s*[([](?:[A-Z\d]|whereupon|witness|recess|discussion|off.the|exhibit)/;
const AFTER_NOTE = /^[.\s]*$/;

/** Matches a note that is followed by, or holds, testimony that the reporter reads back. */
export const READ_BACK_NOTE = /(?:record|question|answer|portion|testimony).*\b(?:re)?read\b/i;
/** Matches a note after which nobody continues to speak without a new mark. */
export const BREAK_NOTE =
  /recess|break|adjourn|conclu|excused|sworn|steps? down|stood down|jury (?:out|in\b|exit|enter)/i;

/** Returns whether the text read back comes after the note: `(Question read as follows:)` */
export function introducesReadBack(noteText: string): boolean {
  return /(?::|follows\.?)\s*[)\]]\s*$/.test(noteText) && READ_BACK_NOTE.test(noteText);
}

export function endsSentence(text: string): boolean {
  return SENTENCE_END.test(text);
}

/** Returns whether the line at `index` starts further right than a line next to it. */
export function isIndented(texts: readonly string[], index: number): boolean {
  const getIndent = (offset: number): number => texts[index + offset]?.search(/\S/) ?? Infinity;
  return getIndent(0) - Math.min(getIndent(-1), getIndent(1)) >= MIN_INDENT_STEP;
}

/** Returns the mark on the line at `index`, unless the line continues a sentence of `openRole`. */
function findMark(
  texts: readonly string[],
  index: number,
  openRole: TextTurn['role'],
): SpeakerMark | null {
  const mark = findSpeakerMark(texts[index] as string);
  if (!mark?.ambiguity || index === 0) return mark;
  const previousText = texts[index - 1] as string;
  const followsSentence = endsSentence(previousText);
  const hasIndent = isIndented(texts, index) && !INTRODUCTION_END.test(previousText);
  // Questions and answers quote documents, whose labels have the form of an untitled name.
  const needsBoth = mark.ambiguity === 'untitled' && ['question', 'answer'].includes(openRole);
  return (needsBoth ? followsSentence && hasIndent : followsSentence || hasIndent) ? mark : null;
}

/** Returns the index after the reporter's note that starts at `startIndex`, or null if none does. */
function findNoteEnd(texts: readonly string[], startIndex: number): number | null {
  const firstText = texts[startIndex] as string;
  const hasBracket = firstText.includes('(') || firstText.includes('[');
  if (!hasBracket || !NOTE_START.test(firstText)) return null;
  const followsSentence = startIndex === 0 || endsSentence(texts[startIndex - 1] as string);
  const isReadBack = READ_BACK_NOTE.test(`${firstText} ${texts[startIndex + 1]}`);
  const maxLineCount = isReadBack ? MAX_READ_BACK_LINE_COUNT : MAX_NOTE_LINE_COUNT;
  const limitIndex = Math.min(texts.length, startIndex + maxLineCount);
  let firstMarkIndex: number | null = null;
  let depth = 0;
  for (let index = startIndex; index < limitIndex; index += 1) {
    const text = texts[index] as string;
    if (findSpeakerMark(text)) firstMarkIndex ??= index;
    // Only a read-back has marks inside it.
    if (firstMarkIndex !== null && !isReadBack) break;
    for (const { 0: bracket, index: offset } of text.matchAll(/[()[\]]/g)) {
      depth += '(['.includes(bracket) ? 1 : -1;
      if (depth > 0) continue;
      // A parenthesis inside a sentence has words after it, or the sentence's own full stop.
      if (!AFTER_NOTE.test(text.slice(offset + 1))) return firstMarkIndex;
      const isWholeSentence = text[offset - 1] === '.' && !/^\s*[a-z]/.test(texts[index + 1] ?? '');
      return followsSentence || isWholeSentence ? index + 1 : null;
    }
  }
  // The reporter left out the closing parenthesis.
  return followsSentence ? firstMarkIndex : null;
}

/** Splits the texts of a transcript's lines, none of them blank, into turns that cover them all. */
export async function findTurns(
  texts: readonly string[],
  yieldIfDue: YieldPoint,
): Promise<TextTurn[]> {
  const turns: TextTurn[] = [];
  let openTurn: TextTurn | null = null;
  // The role of a line without a mark after a note: that of the turn before the note.
  let resumedRole: TextTurn['role'] = 'other';
  for (let index = 0; index < texts.length; index += 1) {
    if (index % LINES_PER_YIELD === 0) await yieldIfDue();
    const text = texts[index] as string;
    // Fast path: a line that starts in lower case and has no colon is neither a note nor a mark.
    if (openTurn && text.trimStart() >= 'a' && !text.includes(':')) {
      openTurn.endIndex = index + 1;
      continue;
    }
    const noteEndIndex = findNoteEnd(texts, index);
    if (noteEndIndex !== null) {
      turns.push({ role: 'note', startIndex: index, endIndex: noteEndIndex, markLength: 0 });
      const noteText = texts.slice(index, noteEndIndex).join(' ');
      if (introducesReadBack(noteText)) resumedRole = 'note';
      else if (BREAK_NOTE.test(noteText) && !READ_BACK_NOTE.test(noteText)) resumedRole = 'other';
      openTurn = null;
      index = noteEndIndex - 1;
      continue;
    }
    const mark = findMark(texts, index, resumedRole);
    if (mark || !openTurn) {
      resumedRole = mark?.role ?? resumedRole;
      const markLength = mark?.endOffset ?? 0;
      openTurn = { role: resumedRole, startIndex: index, endIndex: index, markLength };
      turns.push(openTurn);
    }
    openTurn.endIndex = index + 1;
  }
  return turns;
}
