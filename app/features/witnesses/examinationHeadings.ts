import type { ExaminationKind } from '@/data/core/entities';
import { findFirstIndex } from '@/data/core/findFirstIndex';
import { collapseWhitespace } from '@/data/core/names';
import { findLastExaminer, findSpeakerMark } from '@/data/exchanges/speakers';
import type { LineRole } from '@/data/exchanges/lineTags';
import { findDeponent } from '@/features/transcript-parser/caption/findDeponent';

export interface HeadingLine {
  text: string;
  role: LineRole;
}

export type ExaminationHeading =
  /** A witness takes the stand. The heading starts `precedingLineCount` lines earlier. */
  | { type: 'witness'; name: string | null; precedingLineCount: number }
  | {
      type: 'kind';
      kind: ExaminationKind;
      isContinued: boolean;
      isFurther: boolean;
      name: string | null;
      examiner: string | null;
    }
  | { type: 'examiner'; examiner: string }
  /** A deposition is played or read into the record. */
  | { type: 'deposition'; name: string | null }
  /** Counsel calls a witness, whose name is not taken from speech. */
  | { type: 'call' }
  | { type: 'dismissal' };

/** Every heading that names a kind of examination or an examiner has one of these. */
const EXAMINATION_KEYWORDS = 'XAM|Exam|X A|DIRECT|CROSS|VOIR|BY |By |(by '.split('|');
/**
 * Every heading that calls or dismisses a witness has one of these, in any letter case. Some lack
 * their first letters, because `indexOf` stops at each occurrence of the first character.
 */
const WITNESS_KEYWORDS =
  'worn|ffirm|oath|witness|stand|sume|call|mony of|position|video|down|xcused'.split('|');

const CONTINUATION = String.raw`\(?(?:continued|continuing|cont(?:['’]d\.?|\.)|resum(?:ed|es|ing))\)?`;
const KIND_HEADING = new RegExp(
  String.raw`^(?:(?:further|(?:sur)?rebuttal|adverse|${CONTINUATION})[- ]+)*` +
    String.raw`(?:(re-?direct|re-? ?cross|direct|cross|voir dire)(?:[- ]+examination)?|(?:re-?)?examination)` +
    String.raw`(?:[-–—, ]+${CONTINUATION})?(?: of ([^\d]+?))?(?:,? (by(?: [^\d]+?)?))?(?:[-–—, ]+${CONTINUATION})?(?:[:.]| \+)?$`,
  'i',
);
const KIND_BY_WORD: Record<string, ExaminationKind> = {
  direct: 'direct',
  cross: 'cross',
  redirect: 'redirect',
  recross: 'recross',
  voirdire: 'voirDire',
};
const COURT_LABEL = /^(?:Q[.:]? )?\(?BY THE COURT[:)]/i;

const OATH =
  /\b(?:sworn|affirmed|(?:re)?called as an? (?:\w+ )?witness|(?:resume[ds]|(?:re)?(?:takes|took)|re(?:turn(?:s|ed)|called) to) the (?:witness )?stand|(?:by|via) (?:video(?:taped?)? )?deposition|(?<=, )(?:recalled|resumed)(?=[.,)]*$))\b/i;
const UNNAMED_OATH = /\bwitness\b.*\b(?:sworn|affirmed)|\boath (?:was )?administered/i;
/** The reporter's formula. It marks a new witness even if the name cannot be read. */
const FORMAL_OATH =
  /\b(?:(?:duly|having been|previously) (?:sworn|affirmed)|called as an? (?:\w+ )?witness)\b|, (?:sworn|affirmed)\b/i;
const TESTIMONY_TITLE = /^TESTIMONY OF (\D+)$/;
const NAME_PREFIX = /^\(?(?:(?:where|there)upon[-,: ]+)?(?:(?:the )?witness,? (?=\p{Lu}))?/iu;
// What follows the name in a heading. In speech, a name is followed by other words.
const TEXT_AFTER_NAME =
  /^[^,]+?(?:, ?(?:[JS]r|I+|Ph\.? ?D|[A-Z]\.?[A-Z]|(?:Shield|Badge) [^,]+)\.?)*,? \(?(?:having|being|after|was|is|(?:re)?called|produced|previously|duly|sworn|affirmed|resum|return|(?:re)?t(?:akes|ook)|(?:presented |testif\w+ )?(?:by|via)\b|(?:\S+ ){0,3}witness\b)/i;
const OTHER_OATH_TAKER = /\b(?:interpret|jur(?:y|or)|panel|bailiff|marshal)/i;
/** In `sworn through the interpreter` or `before the jury`, the oath is still the witness's. */
const OATH_CIRCUMSTANCE =
  /\b(?:through|via|by|before|with|(?:aid|assistance|presence) of) (?:the |an? )?(?:[\w-]+ ){0,2}?(?:interpreter|jury|bailiff)\b/gi;
const SPOKEN_WORD =
  /\b(?:you|your|we|he|she|they|it|this|that|ladies|has|have|who|when|all|will|been)\b/i;
/** The longest heading has a name line and two lines of description before the oath. */
const MAX_PRECEDING_LINE_COUNT = 3;
/** Up to two more lines of description lie between an oath and its kind heading. */
const MAX_FOLLOWING_LINE_COUNT = 3;

const DISMISSAL =
  /\bmay (?:step|stand) down(?:[.,]|$)|\bwitness (?:is |was )?(?:excused|(?:step|stand)(?:s|ped)? down|le(?:ft|aves) the (?:witness )?stand)|\byou(?: are|['’]re) (?:now )?excused[.,]|\bcall your next witness/i;
/** `We call Ana Roe`, `Plaintiff would recall Mr. Doe`, `calls as its next witness`. */
const CALL =
  /\b(?:[Ww]e|WE|[Pp]laintiffs?|[Dd]efen(?:se|dants?)|[Gg]overnment|States?|People|[Pp]rosecution)(?:['’]d)? (?:(?:would|like to|now|next) )*(?:re)?calls?,? (?:\p{Lu}|(?:as )?(?:its|our|their) (?:next|first)|to the stand|by )|\b(?:by|via) (?:video(?:taped?)? )?deposition\b/u;
const PLAYED_DEPOSITION = /\bdeposition\b.*\b(?:played|read)\b|\bvideo.*\bplayed\b/i;

/** Also joins letter-spaced words: `J O R D A N   D O E` gives `JORDAN DOE`. */
function normalizeLine(text: string): string {
  return collapseWhitespace(
    /^\s*(?:[A-Z] ){3}/.test(text) ? text.replace(/(?<=[A-Z.'’-]) (?=\S)/g, '') : text,
  );
}

function readName(text: string): string | null {
  const name = findDeponent([`WITNESS: ${text.replace(/ \(?(?:SWORN|AFFIRMED|sworn).*/, '')}`]);
  return name === null || SPOKEN_WORD.test(name.replace(/^Will\b|\bHe$/, '')) ? null : name;
}

function isSpeech(text: string): boolean {
  return SPOKEN_WORD.test(text.replace(/\b(?:been|Will|WILL|who)\b/gi, ''));
}

function readKindHeading(text: string): ExaminationHeading | null {
  const match = /EXAMINATION|Examination|DIRECT|CROSS|VOIR/.test(text) && KIND_HEADING.exec(text);
  if (!match) return null;
  const [, kindWord = '', nameText, label] = match;
  // A wrapped sentence can end in `cross-examination.` or `Direct.`, even in capitals.
  if (!/^[A-Z]/.test(text) || (text.endsWith('.') && !/cont(?:['’]d)?\.$/i.test(text))) return null;
  const name = nameText === undefined ? null : readName(nameText);
  if (nameText !== undefined && name === null) return null;
  return {
    type: 'kind',
    kind: KIND_BY_WORD[kindWord.toLowerCase().replace(/[- ]/g, '')] ?? 'examination',
    isContinued: /\b(?:cont(?:inu|['’.])|resum)/i.test(text),
    isFurther: /^further/i.test(text),
    name,
    examiner: label === undefined ? null : readExaminer(`BY${label.slice(2)}:`),
  };
}

function readExaminer(text: string): string | null {
  if (COURT_LABEL.test(text)) return 'the Court';
  return findLastExaminer(text.replace(/ \((?:continuing|continued|resuming)\)(?=:)/i, ''));
}

/** True if the line at `index` is a formal oath, and nobody speaks between it and a kind heading. */
function isFormalOathAboveHeading(lines: readonly HeadingLine[], index: number): boolean {
  const texts = lines
    .slice(index, index + MAX_FOLLOWING_LINE_COUNT + 1)
    .map(({ text }) => normalizeLine(text));
  const headingIndex = texts.findIndex((text) => readKindHeading(text));
  if (headingIndex < 1 || !FORMAL_OATH.test(texts[0] as string)) return false;
  return !texts.slice(0, headingIndex).some((text) => findSpeakerMark(text) || isSpeech(text));
}

/** Reads the heading whose oath is at `index`: `JORDAN DOE,` / `having been duly sworn`. */
function readWitnessHeading(
  lines: readonly HeadingLine[],
  index: number,
): ExaminationHeading | null {
  let text = '';
  for (let count = 0; count <= MAX_PRECEDING_LINE_COUNT; count += 1) {
    const line = lines[index - count];
    if (!line) break;
    const lineText = normalizeLine(line.text);
    if (findSpeakerMark(lineText)) break;
    text = `${lineText} ${text}`;
    if (OTHER_OATH_TAKER.test(text.replace(OATH_CIRCUMSTANCE, ''))) return null;
    const nameText = text.replace(NAME_PREFIX, '');
    const name = TEXT_AFTER_NAME.test(nameText) ? readName(nameText) : null;
    // A name in mixed case also starts a wrapped line of speech, which follows an unfinished one.
    const isSeparate =
      /^\S*\p{Lu}{2}|^\p{Lu}\. \p{Lu}{2}/u.test(nameText) ||
      line.role === 'note' ||
      /[.?):]\s*$/.test(lines[index - count - 1]?.text ?? '.');
    if (name && isSeparate && !isSpeech(text)) {
      return { type: 'witness', name, precedingLineCount: count };
    }
  }
  const { text: oathText, role } = lines[index] as HeadingLine;
  const isUnnamedOath =
    (role === 'note' && UNNAMED_OATH.test(oathText)) || isFormalOathAboveHeading(lines, index);
  return isUnnamedOath ? { type: 'witness', name: null, precedingLineCount: 0 } : null;
}

/** Reads `TESTIMONY OF JORDAN DOE` above a heading. In an index, `nextText` has a page number. */
function readTestimonyTitle(text: string, nextText: string): ExaminationHeading | null {
  const nameText = TESTIMONY_TITLE.exec(text)?.[1];
  if (!nameText || !readKindHeading(normalizeLine(nextText))) return null;
  return { type: 'witness', name: readName(nameText), precedingLineCount: 0 };
}

/** Returns the indexes of the lines that can hold a heading. A deposition has no witness headings. */
export function findKeywordLineIndexes(
  lines: readonly HeadingLine[],
  isDeposition: boolean,
): Set<number> {
  // Without a JIT, searching the whole text is several times faster than a pattern for each line.
  const texts = lines.map(({ text }) => text);
  const wholeText = texts.join('');
  let endOffset = 0;
  const endOffsets = texts.map((text) => (endOffset += text.length));
  const indexes = new Set<number>();
  function addMatches(text: string, keyword: string): void {
    let offset = text.indexOf(keyword);
    for (; offset >= 0; offset = text.indexOf(keyword, offset + 1)) {
      indexes.add(findFirstIndex(lines.length, (index) => (endOffsets[index] as number) > offset));
    }
  }
  for (const keyword of EXAMINATION_KEYWORDS) addMatches(wholeText, keyword);
  if (isDeposition) return indexes;
  // U+0130 is the only letter whose lower case is longer, which would shift the offsets.
  const lowerCaseText = wholeText.replaceAll('İ', 'I').toLowerCase();
  for (const keyword of WITNESS_KEYWORDS) addMatches(lowerCaseText, keyword);
  return indexes;
}

/** Returns what the line at `index` says about who is being examined, or null. */
export function readExaminationHeading(
  lines: readonly HeadingLine[],
  index: number,
): ExaminationHeading | null {
  const { text: printedText, role } = lines[index] as HeadingLine;
  const text = normalizeLine(printedText);
  const nextText = lines[index + 1]?.text ?? '';
  const hasOath = OATH.test(text) || (role === 'note' && UNNAMED_OATH.test(text));
  const heading =
    readKindHeading(text) ??
    readTestimonyTitle(text, nextText) ??
    (hasOath ? readWitnessHeading(lines, index) : null);
  if (heading) return heading;
  const examiner = readExaminer(text);
  if (examiner) return { type: 'examiner', examiner };
  if (role === 'note' && /deposition|video/i.test(text)) {
    const noteText = collapseWhitespace(`${text} ${nextText}`).split(')')[0];
    if (noteText && PLAYED_DEPOSITION.test(noteText)) {
      return { type: 'deposition', name: findDeponent([noteText]) };
    }
  }
  if (role !== 'other' && role !== 'note') return null;
  if (DISMISSAL.test(text)) return { type: 'dismissal' };
  // A call can wrap on either side of its verb.
  const [previous, next] = [lines[index - 1], lines[index + 1]].map((line) =>
    line?.role === role ? line.text : '',
  );
  return CALL.test(collapseWhitespace(`${previous} ${text} ${next}`)) ? { type: 'call' } : null;
}
