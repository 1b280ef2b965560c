import { findSpeakerMark, type SpeakerRole } from './speakers';

/** `note` is the reporter's own parenthetical, and `header` a running header on a numbered line. */
export type LineRole = SpeakerRole | 'note' | 'header' | 'blank';

/** What a line is in the structure of its transcript. */
export interface LineTag {
  role: LineRole;
  /** A turn is what one speaker says without interruption, or one note. */
  startsTurn: boolean;
  /** A passage is an exchange (a question with its answer), or a paragraph outside exchanges. */
  startsPassage: boolean;
  /** True on the lines of a question that only asks the witness to continue: `Q. Go on.` */
  isPrompt: boolean;
}

// A page stores its tags as a string with one character for each line. The character's code is
// FIRST_CODE plus a bit field, which keeps it printable.
const FIRST_CODE = 48;
const ROLES: readonly LineRole[] = ['blank', 'header', 'note', 'other', 'question', 'answer'];
const ROLE_MASK = 0b111;
const STARTS_TURN = 1 << 3;
const STARTS_PASSAGE = 1 << 4;
const IS_PROMPT = 1 << 5;

const TAGS: readonly LineTag[] = Array.from({ length: IS_PROMPT << 1 }, (_, bitField) => ({
  role: ROLES[bitField & ROLE_MASK] ?? 'blank',
  startsTurn: (bitField & STARTS_TURN) !== 0,
  startsPassage: (bitField & STARTS_PASSAGE) !== 0,
  isPrompt: (bitField & IS_PROMPT) !== 0,
}));

export function encodeLineTag({ role, startsTurn, startsPassage, isPrompt }: LineTag): string {
  const flags =
    (startsTurn ? STARTS_TURN : 0) |
    (startsPassage ? STARTS_PASSAGE : 0) |
    (isPrompt ? IS_PROMPT : 0);
  return String.fromCharCode(FIRST_CODE + (ROLES.indexOf(role) | flags));
}

/** Returns the tag of the line at `lineIndex` in its page's `lines`. Equal tags are one object. */
export function getLineTag(lineTags: string, lineIndex: number): LineTag {
  return (TAGS[lineTags.charCodeAt(lineIndex) - FIRST_CODE] ?? TAGS[0]) as LineTag;
}

/** False for the lines that quotations and search skip. */
export function isContentRole(role: LineRole): boolean {
  return role !== 'blank' && role !== 'header';
}

/**
 * Returns the offset in `text` at which the mark of a question or an answer ends, or 0. Only `tag`
 * tells a mark from a quoted label or a header of the same form; without one, the form decides.
 */
export function findTestimonyMarkEnd(text: string, tag?: LineTag): number {
  if (tag && !tag.startsTurn) return 0;
  const mark = findSpeakerMark(text);
  const role = tag?.role ?? mark?.role;
  return mark && (role === 'question' || role === 'answer') ? mark.endOffset : 0;
}
