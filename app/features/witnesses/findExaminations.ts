import { EXAMINATION_KINDS, type Examination, type ExaminationKind } from '@/data/core/entities';
import { getWitnessKey } from '@/data/core/names';
import { createYieldPoint } from '@/data/core/progress';
import type { ProceedingKind, TranscriptLine } from '@/data/core/transcriptText';
import { getLineTag, isContentRole } from '@/data/exchanges/lineTags';
import type { TaggedPage } from '@/data/exchanges/tagLines';
import { createLineRange, type LinePosition } from '@/data/ranges/lineRange';
import {
  findKeywordLineIndexes,
  readExaminationHeading,
  type ExaminationHeading,
  type HeadingLine,
} from './examinationHeadings';
import { isSimilarName } from './findSimilarWitnesses';

export type PrintedExamination = Pick<Examination, 'kind' | 'examiner' | 'printedName' | 'range'>;

type Line = HeadingLine & LinePosition & { startsTurn: boolean };

interface Draft {
  startIndex: number;
  name: string | null;
  /** Null until a heading states it. */
  kind: ExaminationKind | null;
  examiner: string | null;
  /** True if the witness is that of the previous draft. */
  hasPreviousWitness: boolean;
  /** True under a heading that announces a cross as the examiner's first of an unnamed witness. */
  isNewCross: boolean;
  /** False if the questions can be a quotation. */
  isTestimony: boolean;
  questionCount: number;
  hasAnswer: boolean;
  isLastQuestionAnswered: boolean;
  /** The index of the last line of a question or an answer. */
  lastTestimonyIndex: number | null;
  isDismissed: boolean;
  /** True if counsel has called a witness since the last question was answered. */
  hasPendingCall: boolean;
}

/** In court, fewer questions under no heading are a quotation, as in an opening statement. */
const MIN_UNHEADED_QUESTION_COUNT = 10;
/**
 * After a dismissal, questions within about a page of the last answer are testimony and not a
 * quotation, although their witness is uncertain.
 */
const MAX_INTERRUPTION_LINE_COUNT = 25;
/** Each await allocates, and this many lines take well under one time slice. */
const LINES_PER_YIELD = 1000;

/** True if `kind` can follow `previousKind` while one witness is on the stand. */
export function isLaterKind(kind: ExaminationKind, previousKind: ExaminationKind): boolean {
  return EXAMINATION_KINDS.indexOf(kind) > EXAMINATION_KINDS.indexOf(previousKind);
}

function isSameName(first: string | null, second: string | null): boolean {
  return first !== null && second !== null && getWitnessKey(first) === getWitnessKey(second);
}

/** Divides a transcript into drafts as it receives its headings and testimony in order. */
class DraftBuilder {
  readonly drafts: Draft[] = [];
  /** True if a reporter's note, such as that of a recess, follows the start of the last question. */
  hasNoteAfterQuestion = false;

  constructor(private readonly isDeposition: boolean) {}

  addHeading(heading: ExaminationHeading, index: number): void {
    const current = this.drafts.at(-1);
    if (heading.type === 'kind') this.addKind(heading, index, current);
    else if (heading.type === 'examiner') this.addExaminer(heading.examiner, index, current);
    // A deposition has one witness, whoever else is sworn or quoted in it.
    else if (this.isDeposition) return;
    else if (heading.type === 'witness') this.addWitness(heading, index, current);
    else if (heading.type === 'deposition') this.addDeposition(heading.name, index, current);
    else if (!current) return;
    else if (heading.type === 'call') current.hasPendingCall = current.isLastQuestionAnswered;
    else current.isDismissed = true;
  }

  addTestimony({ role, startsTurn }: Line, index: number): void {
    let current = this.drafts[this.drafts.length - 1];
    const startsQuestion = role === 'question' && startsTurn;
    if (!current || current.isDismissed) {
      if (!startsQuestion) return;
      const gapLineCount = index - (current?.lastTestimonyIndex ?? -Infinity);
      const isTestimony = current?.hasPendingCall || gapLineCount <= MAX_INTERRUPTION_LINE_COUNT;
      current = this.startDraft(index, { isTestimony });
    }
    if (startsQuestion) {
      // The examiner is known only now, since `BY MR. REYES:` follows the heading.
      if (current.questionCount === 0 && current.isNewCross && this.hasExaminedWitness(current)) {
        Object.assign(current, { name: null, hasPreviousWitness: false });
      }
      this.hasNoteAfterQuestion = false;
      current.questionCount += 1;
      current.isLastQuestionAnswered = false;
      // The call was only discussed, since the examination continues without a heading.
      current.hasPendingCall = false;
    }
    if (role === 'answer') {
      current.hasAnswer = true;
      current.isLastQuestionAnswered = current.questionCount > 0;
    }
    // An answer after a call is the next witness's oath.
    if (current.hasPendingCall) return;
    // The lines of a heading have the role of the turn that precedes them.
    if (startsTurn || current.lastTestimonyIndex !== null) current.lastTestimonyIndex = index;
  }

  private startDraft(startIndex: number, fields: Partial<Draft>): Draft {
    const draft: Draft = {
      startIndex,
      name: null,
      kind: null,
      examiner: null,
      hasPreviousWitness: false,
      isNewCross: false,
      isTestimony: true,
      questionCount: 0,
      hasAnswer: false,
      isLastQuestionAnswered: false,
      lastTestimonyIndex: null,
      isDismissed: false,
      hasPendingCall: false,
      ...fields,
    };
    this.drafts.push(draft);
    return draft;
  }

  private addWitness(
    { name, precedingLineCount }: Extract<ExaminationHeading, { type: 'witness' }>,
    index: number,
    current: Draft | undefined,
  ): void {
    // One oath is often recorded twice: `(Witness sworn.)` and `JORDAN DOE, SWORN`.
    if (current && current.questionCount === 0 && !current.isDismissed) {
      if (current.name !== null && (name === null || isSameName(name, current.name))) return;
      if (current.name === null && current.kind === null) this.drafts.pop();
    }
    this.startDraft(index - precedingLineCount, { name });
  }

  private addKind(
    { kind, isContinued, isFurther, name, examiner }: Extract<ExaminationHeading, { type: 'kind' }>,
    index: number,
    current: Draft | undefined,
  ): void {
    const namesOtherWitness = Boolean(name && current?.name && !isSameName(name, current.name));
    if (!current || namesOtherWitness || current.hasPendingCall) {
      this.startDraft(index, { kind, name, examiner });
      return;
    }
    if (current.kind === null && current.questionCount === 0 && !current.isDismissed) {
      Object.assign(current, { kind, name: current.name ?? name, examiner, isTestimony: true });
      return;
    }
    if (isContinued && name === null && this.canContinueOtherWitness(kind, current)) {
      this.startDraft(index, { kind, examiner });
      return;
    }
    const previousKind = current.kind ?? 'examination';
    const hasSameExaminer = examiner === null || examiner === current.examiner;
    if (isContinued && kind === previousKind && hasSameExaminer && current.questionCount > 0) {
      current.isDismissed = false;
      return;
    }
    // A new direct examination is a new witness's, even if the reporter printed no name.
    const hasPreviousWitness =
      this.isDeposition ||
      (current.isDismissed
        ? kind !== 'direct' && isLaterKind(kind, previousKind)
        : kind !== 'direct' || isContinued || previousKind === 'voirDire');
    this.startDraft(index, {
      kind,
      examiner,
      hasPreviousWitness,
      // After a recess or a voir dire, reporters repeat the heading of the interrupted cross.
      isNewCross:
        !this.isDeposition &&
        kind === 'cross' &&
        name === null &&
        !isContinued &&
        !isFurther &&
        previousKind !== 'voirDire' &&
        !(previousKind === 'cross' && this.hasNoteAfterQuestion),
      name: name ?? (hasPreviousWitness ? current.name : null),
    });
  }

  /** Returns the drafts of the last draft's witness, from the last that started a new witness. */
  private listWitnessDrafts(): Draft[] {
    return this.drafts.slice(this.drafts.findLastIndex((draft) => !draft.hasPreviousWitness));
  }

  /** True if the examiner of `current` has already conducted its witness's direct or cross. */
  private hasExaminedWitness(current: Draft): boolean {
    return this.listWitnessDrafts().some(
      ({ kind, examiner, questionCount }) =>
        (kind === 'direct' || kind === 'cross') &&
        questionCount > 0 &&
        examiner !== null &&
        examiner === current.examiner,
    );
  }

  /** True if a continued heading of `kind` can belong to a witness before that of `current`. */
  private canContinueOtherWitness(kind: ExaminationKind, current: Draft): boolean {
    if (this.isDeposition || current.questionCount === 0) return false;
    const { drafts } = this;
    const witnessDrafts = this.listWitnessDrafts();
    const hasStarted = witnessDrafts.some((draft) => (draft.kind ?? kind) === kind);
    const isOtherUnfinished = drafts
      .slice(0, -witnessDrafts.length)
      .some(
        (draft, index) =>
          draft.kind === kind &&
          draft.questionCount > 0 &&
          !drafts[index + 1]?.hasPreviousWitness &&
          !isSameName(draft.name, current.name),
      );
    return !hasStarted || (current.isDismissed && isOtherUnfinished);
  }

  private addExaminer(examiner: string, index: number, current: Draft | undefined): void {
    if (current?.examiner === examiner && !(current.isDismissed && current.hasPendingCall)) {
      // The witness stepped down for a recess.
      current.isDismissed = false;
    } else if (!current || current.isDismissed || current.hasPendingCall) {
      this.startDraft(index, { examiner });
    } else if (current.examiner === null || current.questionCount === 0) {
      current.examiner = examiner;
    } else {
      // An examination resumes without a heading after opposing counsel's voir dire.
      const interruptedDraft = current.kind === 'voirDire' ? this.drafts.at(-2) : undefined;
      const kind = interruptedDraft?.examiner === examiner ? interruptedDraft.kind : null;
      this.startDraft(index, { examiner, kind, name: current.name, hasPreviousWitness: true });
    }
  }

  private addDeposition(name: string | null, index: number, current: Draft | undefined): void {
    if (!current || current.isDismissed || current.hasPendingCall) {
      this.startDraft(index, {
        name,
        isTestimony: name !== null || current?.hasPendingCall === true,
      });
    } else if (name !== null && !isSimilarName(name, current.name ?? '')) {
      // This is either the next witness or an exhibit to the current one's testimony.
      this.startDraft(index, {});
    }
  }
}

function listContentLines(pages: readonly TaggedPage[]): Line[] {
  const contentLines: Line[] = [];
  for (const { page, lines, lineTags } of pages) {
    for (let index = 0; index < lines.length; index += 1) {
      const { line, text } = lines[index] as TranscriptLine;
      const { role, startsTurn } = getLineTag(lineTags, index);
      if (isContentRole(role)) contentLines.push({ page, line, text, role, startsTurn });
    }
  }
  return contentLines;
}

/**
 * Reads the examinations of a whole transcript from its printed headings, in page order. One ends
 * where the same witness's next begins, or else at its last question or answer. `printedName` is
 * null in a deposition, and wherever the headings leave the witness uncertain.
 */
export async function findExaminations(
  pages: readonly TaggedPage[],
  proceeding: ProceedingKind,
): Promise<PrintedExamination[]> {
  const yieldIfDue = createYieldPoint();
  const isDeposition = proceeding === 'deposition';
  const lines = listContentLines(pages);
  const keywordLineIndexes = findKeywordLineIndexes(lines, isDeposition);
  const builder = new DraftBuilder(isDeposition);
  for (let index = 0; index < lines.length; index += 1) {
    const line = lines[index] as Line;
    const heading = keywordLineIndexes.has(index) && readExaminationHeading(lines, index);
    if (heading) builder.addHeading(heading, index);
    if (line.role === 'note') builder.hasNoteAfterQuestion = true;
    if (line.role === 'question' || line.role === 'answer') builder.addTestimony(line, index);
    if (index % LINES_PER_YIELD === 0) await yieldIfDue();
  }

  const { drafts } = builder;
  return drafts.flatMap((draft, index) => {
    const { startIndex, lastTestimonyIndex, hasAnswer, questionCount } = draft;
    // Judges' questions in an oral argument have no answers by a witness.
    const isTestimony =
      isDeposition ||
      draft.isTestimony ||
      (hasAnswer && questionCount >= MIN_UNHEADED_QUESTION_COUNT);
    if (lastTestimonyIndex === null || !isTestimony) return [];
    const next = drafts[index + 1];
    const limitIndex = (next?.startIndex ?? lines.length) - 1;
    const endIndex = next?.hasPreviousWitness
      ? limitIndex
      : Math.min(lastTestimonyIndex, limitIndex);
    if (endIndex < startIndex) return [];
    return {
      kind: draft.kind ?? 'examination',
      examiner: draft.examiner,
      printedName: isDeposition ? null : draft.name,
      range: createLineRange(lines[startIndex] as Line, lines[endIndex]),
    };
  });
}
