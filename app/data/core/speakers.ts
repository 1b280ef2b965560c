import type { TranscriptLine } from './transcriptText';

/** `answer` is what the witness said. `other` is counsel's colloquy, the court and captions. */
export type SpeakerRole = 'question' | 'answer' | 'other';

export interface SpeakerMark {
  role: SpeakerRole;
  /** Offset in the line's text at which the mark (`Q.`, `MR. REYES:`) ends. */
  endOffset: number;
}

// Without a period, "A" also starts sentences ("A week later"), so it needs a wider gap, a
// capital, or a number that is the whole answer.
const LETTER_MARK =
  /^\s*(?:[QA][.:](?=\s|$|[A-Z][a-z])|Q(?=\s|$)|A(?=\t|\s\s|\s(?:[A-Z][a-z]|(?:I|YES|NO)\b|\$?\d[\d,.]*\.\s*$)))/;

// In a transcript that is all capitals, a wrapped sentence can also end in a colon. A label
// therefore needs a title or an office, unless a sentence in mixed case follows it.
const NAME_WORD = "(?:Ma?c|De|Di|La|Le|Van)?[A-ZÀ-Þ][A-ZÀ-Þ.'’-]*";
const TITLE = 'MR|MS|MRS|DR|MISS|JUDGE|(?:CHIEF )?JUSTICE|SENATOR|ATTORNEY|GENERAL';
const OFFICE =
  'WITNESS|DEPONENT|COURT|REPORTER|VIDEOGRAPHER|OPERATOR|TECHNICIAN|INTERPRETER|CLERK|BAILIFF|' +
  'OFFICER|DEPUTY|FOREPERSON|JUROR|ARBITRATOR|MASTER|DEFENDANT|SECRETARY';
const NAME_MARK = new RegExp(
  `^\\s*(?:(?:BY )?(?:${TITLE})\\.?(?:\\s+${NAME_WORD}){1,3}:` +
    `|(?:THE )?(?:(?:COURT|COURTROOM|SECURITY|HEARING|SPECIAL|VIDEO|VIDEOTAPE) )*(?:${OFFICE})(?: \\([^)]*\\))?:` +
    '|(?:QUESTION|ANSWER|The (?:Witness|Deponent|Court)):' +
    `|${NAME_WORD}(?: ${NAME_WORD}){1,4}:(?=\\s+(?:I\\b.*[a-z]|[A-Z][a-z])))`,
);

// "(Witness nods.)" is absent: the answer goes on after it without a new mark.
const PARENTHETICAL_OR_HEADING =
  /^\s*(?:\((?:whereupon|exhibit|deposition|recess|a (?:brief |short )?recess|discussion|off.the.record|record read|jury|lunch|witness (?:sworn|excused)|the (?:record|deposition|document|following))|(?:(?:CROSS|DIRECT|REDIRECT|RECROSS|FURTHER)[- ])*EXAMINATION\s*$)/i;

// Most lines continue a turn in lower case. One short test spares them the three patterns above.
const POSSIBLE_MARK = /^\s*(?:[QA(]|[A-Z][A-Z]|The [WDC])/;

/** Returns the mark that opens a new speaker's turn on this line, or null if a turn continues. */
export function findSpeakerMark(text: string): SpeakerMark | null {
  if (!POSSIBLE_MARK.test(text)) return null;
  const letterMark = LETTER_MARK.exec(text)?.[0];
  if (letterMark) {
    return { role: letterMark.includes('Q') ? 'question' : 'answer', endOffset: letterMark.length };
  }
  const nameMark = NAME_MARK.exec(text)?.[0];
  if (nameMark) return { role: getNamedSpeakerRole(nameMark), endOffset: nameMark.length };
  return PARENTHETICAL_OR_HEADING.test(text) ? { role: 'other', endOffset: 0 } : null;
}

function getNamedSpeakerRole(mark: string): SpeakerRole {
  if (/WITNESS|DEPONENT|ANSWER/i.test(mark)) return 'answer';
  return mark.includes('QUESTION') ? 'question' : 'other';
}

/** Returns the role of the turn that is open after `lines`. */
export function getClosingRole(
  lines: readonly TranscriptLine[],
  openingRole: SpeakerRole,
): SpeakerRole {
  for (let index = lines.length - 1; index >= 0; index -= 1) {
    const mark = findSpeakerMark(lines[index]?.text ?? '');
    if (mark) return mark.role;
  }
  return openingRole;
}

const EXAMINER_PATTERN = /\bBY (MR|MS|MRS|DR)\.? ([A-ZÀ-Þ][A-Za-zÀ-ÿ .'’-]{0,40})[:)]/g;

/** Returns the last examining lawyer that `text` introduces: `BY MR. REYES:` gives `Mr. Reyes`. */
export function findLastExaminer(text: string): string | null {
  if (!text.includes('BY ')) return null;
  const match = [...text.matchAll(EXAMINER_PATTERN)].at(-1);
  if (!match) return null;
  return `${match[1]}. ${match[2]}`
    .toLowerCase()
    .replace(/(?:^|[\s'’-])\p{L}/gu, (initial) => initial.toUpperCase());
}
