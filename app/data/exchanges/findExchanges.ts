import type { YieldPoint } from '@/data/core/progress';
import { EXAMINER_LABEL } from './speakers';
import { BREAK_NOTE, introducesReadBack, READ_BACK_NOTE, type TextTurn } from './findTurns';

/** Counsel can argue over a pending question for about three pages of 10 turns each. */
const MAX_TURNS_BEFORE_ANSWER = 30;
/** Enough for a motion to strike, a read-back, a reply and a ruling. */
const MAX_TURNS_WITHIN_ANSWER = 6;
/** A longer question asks something of its own, so it is not tested for being a prompt. */
const MAX_PROMPT_LINE_COUNT = 2;
/** Each await allocates, and this many exchanges take well under one time slice. */
const EXCHANGES_PER_YIELD = 200;

// Reporters write an interruption as two hyphens, two underscores or a dash.
const DASH = '(?:[-_]{2}|[—–])';
const INTERRUPTED_END = new RegExp(`${DASH}\\s*$`);
const RESUMED_START = new RegExp(`^\\s*${DASH}`);
const EXAMINER_PREFIX = new RegExp(`^\\s*${EXAMINER_LABEL}`);

const THE_QUESTION = '(?: (?:the|my|that|your) (?:last |pending )?(?:question|answer)| it| that)?';
const PROMPT_PHRASE =
  '(?:(?:you (?:can|may)(?: still)?|can you|could you|would you|will you) )?' +
  `(?:go on|go ahead|continue|proceed|(?:answer|finish)${THE_QUESTION})|` +
  "if you (?:can|know)|yes or no|or not|(?:i'm |i am )?sorry|excuse me|i didn't mean to interrupt|" +
  'do you (?:remember|recall|understand) (?:the|my) question';
const ACKNOWLEDGMENT = 'okay|all right|right|yes|yeah|sure|(?:uh|mm|um) h[um]+|i see|thank you';
const FILLER = "please|sir|ma'am|doctor|(?:mr|ms|mrs|dr) [a-z']+|and|so|well|now|just";
const ASKING_PROMPT_WORDS = ['answer', 'question', 'sorry'];
const PROMPT = new RegExp(`^(?:(?:${PROMPT_PHRASE}|${ACKNOWLEDGMENT}|${FILLER}) )+$`);

/** Matches colloquy after which the witness goes on with the same answer. */
const ANSWER_RESUMES =
  /object|overruled|strike|go (?:on|ahead)|continue|finish|(?:can|may) answer|read (?:\w+ ){0,3}back/i;
/** Matches colloquy and notes that end an examination, even with a question pending. */
const EXAMINATION_ENDS =
  /EXAMINATION\s*$|[Ss]worn|SWORN|solemnly|excused|steps? down|(?:[Pp]ass the witness|[Nn]o further questions)/;

/** An exchange, as indexes into the turns. */
export interface Exchange {
  firstIndex: number;
  lastIndex: number;
}

/** Returns the words of a turn without its mark. */
function getSpeech(texts: readonly string[], turn: TextTurn): string {
  const text = texts.slice(turn.startIndex, turn.endIndex).join(' ');
  return text.slice(turn.markLength).replace(EXAMINER_PREFIX, '');
}

/** True if `turn` is a question that asks nothing new: `Go on.`, `You can answer.` */
export function isPrompt(texts: readonly string[], turn: TextTurn): boolean {
  if (turn.role !== 'question' || turn.endIndex - turn.startIndex > MAX_PROMPT_LINE_COUNT) {
    return false;
  }
  const speech = getSpeech(texts, turn).toLowerCase();
  // "Right?" asks the witness to confirm something, unlike "Right."
  if (speech.includes('?') && !ASKING_PROMPT_WORDS.some((word) => speech.includes(word)))
    return false;
  return PROMPT.test(
    `${speech
      .replaceAll('’', "'")
      .replace(/[^a-z\d']+/g, ' ')
      .trim()} `,
  );
}

/** Returns whether the question at `index` belongs to the exchange before it. */
function continuesQuestion(
  texts: readonly string[],
  turns: readonly TextTurn[],
  index: number,
): boolean {
  const previous = turns[index - 1] as TextTurn;
  const turn = turns[index] as TextTurn;
  const next = turns[index + 1];
  const startsWithDash = (other: TextTurn): boolean =>
    RESUMED_START.test((texts[other.startIndex] as string).slice(other.markLength));
  // A question without a mark is the rest of one that a note interrupted.
  if (turn.markLength === 0 || startsWithDash(turn) || isPrompt(texts, turn)) return true;
  if (previous.role === 'note') return introducesReadBack(getSpeech(texts, previous));
  // The lawyer spoke over the witness, whose sentence goes on afterwards.
  return previous.role === 'answer' && next?.role === 'answer' && startsWithDash(next);
}

/** Returns whether the witness's turn at `index` continues the answer that ended at `answerIndex`. */
function continuesAnswer(
  texts: readonly string[],
  turns: readonly TextTurn[],
  answerIndex: number,
  index: number,
): boolean {
  const turn = turns[index] as TextTurn;
  const mark = (texts[turn.startIndex] as string).slice(0, turn.markLength).trim();
  // The reporter writes `A.` only for an answer, and `THE WITNESS:` for colloquy too.
  if (mark.startsWith('A')) return true;
  const gapTurns = turns.slice(answerIndex + 1, index);
  if (gapTurns.length > MAX_TURNS_WITHIN_ANSWER) return false;
  if (RESUMED_START.test(getSpeech(texts, turn))) return true;
  const notes = gapTurns.filter(({ role }) => role === 'note');
  if (notes.some((note) => BREAK_NOTE.test(getSpeech(texts, note)))) return false;
  return (
    notes.length === gapTurns.length ||
    INTERRUPTED_END.test(getSpeech(texts, turns[answerIndex] as TextTurn)) ||
    gapTurns.some((gapTurn) => {
      const speech = getSpeech(texts, gapTurn);
      return ANSWER_RESUMES.test(speech) || READ_BACK_NOTE.test(speech);
    })
  );
}

/** Returns the index of the last turn of the exchange whose question is at `firstIndex`. */
function findLastIndex(
  texts: readonly string[],
  turns: readonly TextTurn[],
  firstIndex: number,
): number {
  let lastIndex = firstIndex;
  let isPending = true;
  for (let index = firstIndex + 1; index <= lastIndex + MAX_TURNS_BEFORE_ANSWER + 1; index += 1) {
    const turn = turns[index];
    if (!turn) break;
    if (turn.role === 'question') {
      if (!continuesQuestion(texts, turns, index)) break;
      isPending = true;
      // A prompt joins the exchange only together with an answer.
      if (!isPrompt(texts, turn)) lastIndex = index;
    } else if (turn.role === 'answer') {
      if (!isPending && !continuesAnswer(texts, turns, lastIndex, index)) continue;
      // A witness who asks `Which page?` has yet to answer.
      isPending = (texts[turn.endIndex - 1] as string).trimEnd().endsWith('?');
      lastIndex = index;
    } else if (EXAMINATION_ENDS.test(getSpeech(texts, turn))) {
      break;
    }
  }
  return lastIndex;
}

/**
 * Joins each question with its answer, and with the objections, notes and prompts between their
 * parts. An unanswered question is an exchange too. The result is in order and has no overlaps.
 */
export async function findExchanges(
  texts: readonly string[],
  turns: readonly TextTurn[],
  yieldIfDue: YieldPoint,
): Promise<Exchange[]> {
  const exchanges: Exchange[] = [];
  for (let firstIndex = 0; firstIndex < turns.length; firstIndex += 1) {
    if (turns[firstIndex]?.role !== 'question') continue;
    const lastIndex = findLastIndex(texts, turns, firstIndex);
    if (exchanges.push({ firstIndex, lastIndex }) % EXCHANGES_PER_YIELD === 0) await yieldIfDue();
    firstIndex = lastIndex;
  }
  return exchanges;
}
