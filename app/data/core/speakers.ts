import type { TranscriptLine } from './transcriptText';

/** `answer` is what the witness said. `other` is counsel's colloquy, the court and captions. */
export type SpeakerRole = 'question' | 'answer' | 'other';

export interface SpeakerMark {
  role: SpeakerRole;
  /** Offset in the line's text at which the mark (`Q.`, `MR. REYES:`) ends. */
  endOffset: number;
}

// Without a period, "A" also starts sentences ("A week later"), so it needs a wider gap or a capital.
const QUESTION_OR_ANSWER_MARK = /^\s*(?:([QA])[.:](?=\s|$)|(Q)(?=\s|$)|(A)(?=\t| {2}| [A-Z][a-z]))/;
const NAMED_SPEAKER_MARK =
  /^\s*(?:(?:BY )?(?:MR|MS|MRS|DR)\.? |THE |BY |MISS |JUDGE |(?:CHIEF )?JUSTICE |SENATOR |ATTORNEY |QUESTION\b|ANSWER\b)[A-Za-zÀ-ÿ .'’-]{0,40}:/;
const PARENTHETICAL_OR_HEADING =
  /^\s*(?:\((?:whereupon|exhibit|deposition|recess|a (?:brief |short )?recess|discussion|off the record|witness|the (?:record|deposition|witness)|lunch)|(?:(?:CROSS|DIRECT|REDIRECT|RECROSS|FURTHER)[- ])*EXAMINATION\s*$)/i;

/** Returns the mark that opens a new speaker's turn on this line, or null if a turn continues. */
export function findSpeakerMark(text: string): SpeakerMark | null {
  const letterMatch = QUESTION_OR_ANSWER_MARK.exec(text);
  if (letterMatch) {
    const role = letterMatch[0].includes('Q') ? 'question' : 'answer';
    return { role, endOffset: letterMatch[0].length };
  }
  const nameMatch = NAMED_SPEAKER_MARK.exec(text);
  if (nameMatch && !/[a-z]{3}/.test(nameMatch[0])) {
    return { role: getNamedSpeakerRole(nameMatch[0]), endOffset: nameMatch[0].length };
  }
  return PARENTHETICAL_OR_HEADING.test(text) ? { role: 'other', endOffset: 0 } : null;
}

function getNamedSpeakerRole(mark: string): SpeakerRole {
  if (/THE (?:WITNESS|DEPONENT)|ANSWER/.test(mark)) return 'answer';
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
