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
  hasHeading: boolean;
  questionCount: number;
  hasAnswer: boolean;
  /** The index of the last line of a question or an answer. */
  lastTestimonyIndex: number | null;
  isDismissed: boolean;
}

/** In court, fewer questions under no heading are a quotation, as in an opening statement. */
const MIN_UNHEADED_QUESTION_COUNT = 10;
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

  constructor(private readonly isDeposition: boolean) {}

  addHeading(heading: ExaminationHeading, index: number): void {
    const current = this.drafts.at(-1);
    if (heading.type === 'kind') this.addKind(heading, index, current);
    else if (heading.type === 'examiner') this.addExaminer(heading.examiner, index, current);
    // A deposition has one witness, whoever else is sworn or quoted in it.
    else if (this.isDeposition) return;
    else if (heading.type === 'witness') this.addWitness(heading, index, current);
    else if (heading.type === 'deposition') this.addDeposition(heading.name, index, current);
    else if (current) current.isDismissed = true;
  }

  addTestimony({ role, startsTurn }: Line, index: number): void {
    let current = this.drafts[this.drafts.length - 1];
    const startsQuestion = role === 'question' && startsTurn;
    if (!current || current.isDismissed) {
      if (!startsQuestion) return;
      current = this.startDraft(index, { hasHeading: false });
    }
    if (startsQuestion) current.questionCount += 1;
    if (role === 'answer') current.hasAnswer = true;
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
      hasHeading: true,
      questionCount: 0,
      hasAnswer: false,
      lastTestimonyIndex: null,
      isDismissed: false,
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
    { kind, isContinued, name, examiner }: Extract<ExaminationHeading, { type: 'kind' }>,
    index: number,
    current: Draft | undefined,
  ): void {
    const namesOther = Boolean(name && current?.name && !isSameName(name, current.name));
    if (!current || namesOther) {
      this.startDraft(index, { kind, name, examiner });
      return;
    }
    if (current.kind === null && current.questionCount === 0 && !current.isDismissed) {
      Object.assign(current, { kind, name: current.name ?? name, examiner });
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
      name: name ?? (hasPreviousWitness ? current.name : null),
    });
  }

  private addExaminer(examiner: string, index: number, current: Draft | undefined): void {
    if (current?.examiner === examiner) {
      // The witness stepped down for a recess.
      current.isDismissed = false;
    } else if (!current || current.isDismissed) {
      this.startDraft(index, { examiner });
    } else if (current.examiner === null || current.questionCount === 0) {
      current.examiner = examiner;
    } else {
      // An examination resumes without a heading after opposing counsel's voir dire.
      const interrupted = current.kind === 'voirDire' ? this.drafts.at(-2) : undefined;
      const kind = interrupted?.examiner === examiner ? interrupted.kind : null;
      this.startDraft(index, { examiner, kind, name: current.name, hasPreviousWitness: true });
    }
  }

  private addDeposition(name: string | null, index: number, current: Draft | undefined): void {
    if (!current || current.isDismissed) {
      this.startDraft(index, { name, hasHeading: name !== null });
    } else if (name !== null && !isSameName(name, current.name)) {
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
    if (line.role === 'question' || line.role === 'answer') builder.addTestimony(line, index);
    if (index % LINES_PER_YIELD === 0) await yieldIfDue();
  }

  const { drafts } = builder;
  return drafts.flatMap((draft, index) => {
    const { startIndex, lastTestimonyIndex, hasHeading, hasAnswer, questionCount } = draft;
    // Judges' questions in an oral argument have no answers by a witness.
    const isTestimony =
      isDeposition || hasHeading || (hasAnswer && questionCount >= MIN_UNHEADED_QUESTION_COUNT);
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
