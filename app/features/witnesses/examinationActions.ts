import { differenceBy, isEqual } from 'es-toolkit';
import {
  MAX_WITNESS_NAME_LENGTH,
  type Examination,
  type ExaminationKind,
  type Transcript,
} from '@/data/core/entities';
import { UserFacingError } from '@/data/core/errors';
import { requireName } from '@/data/core/names';
import type { DataContext } from '@/data/dataContext';
import type { SqlTransaction } from '@/data/database/Database';
import { compareLinePositions, hasOverlap, type LineRange } from '@/data/ranges/lineRange';
import type { PageNumbering } from '@/data/ranges/pageNumbering';
import { subtractRanges } from '@/data/ranges/rangeAlgebra';
import { getTranscript } from '@/data/repositories/transcriptRepository';
import { getNumbering } from '@/data/repositories/transcriptTextRepository';
import {
  deleteExaminationRows,
  deleteUnusedWitnesses,
  listWitnesses,
  putExaminations,
  putWitnesses,
} from '@/data/repositories/witnessRepository';
import { parseTypedRanges } from '@/features/trial-designations/list-import/checkRange';
import { t } from '@/i18n';
import { isLaterKind } from './findExaminations';
import { findOrCreateWitness } from './storeExaminations';

/** The form values of an examination. `witnessName` is ignored in a deposition. */
export interface ExaminationDraft {
  witnessName: string;
  kind: ExaminationKind;
  examiner: string;
  rangeText: string;
}

type Undo = () => Promise<void>;

async function replaceExaminations(
  transaction: SqlTransaction,
  { caseId, examinations: stored }: Transcript,
  examinations: readonly Examination[],
): Promise<void> {
  const ids = new Set(examinations.map(({ id }) => id));
  const deletedIds = stored.flatMap(({ id }) => (ids.has(id) ? [] : id));
  await deleteExaminationRows(transaction, deletedIds);
  await putExaminations(transaction, examinations);
  await deleteUnusedWitnesses(transaction, caseId);
}

/** Stores the list that `getExaminations` returns. Undo refuses if the transcript changed since. */
async function changeExaminations(
  { database }: DataContext,
  transcriptId: string,
  getExaminations: (transaction: SqlTransaction, transcript: Transcript) => Promise<Examination[]>,
): Promise<Undo> {
  const { before, after, witnesses } = await database.write(async (transaction) => {
    const transcript = await getTranscript(transaction, transcriptId);
    const previousWitnesses = await listWitnesses(transaction, transcript.caseId);
    const examinations = await getExaminations(transaction, transcript);
    await replaceExaminations(transaction, transcript, examinations);
    const changedTranscript = await getTranscript(transaction, transcriptId);
    return { before: transcript, after: changedTranscript, witnesses: previousWitnesses };
  });
  return () =>
    database.write(async (transaction) => {
      const current = await getTranscript(transaction, transcriptId);
      if (
        current.textVersion !== after.textVersion ||
        !isEqual(current.examinations, after.examinations)
      ) {
        throw new UserFacingError(
          `Cannot undo: the examinations of transcriptId ${transcriptId} have changed`,
          t('witnesses.errors.undoOutdated'),
        );
      }
      const storedWitnesses = await listWitnesses(transaction, before.caseId);
      const deletedWitnesses = differenceBy(witnesses, storedWitnesses, ({ id }) => id);
      await putWitnesses(transaction, deletedWitnesses);
      await replaceExaminations(transaction, current, before.examinations);
    });
}

function parseRange(rangeText: string, numbering: readonly PageNumbering[]): LineRange {
  const ranges = parseTypedRanges(rangeText, numbering);
  if (ranges[0] && ranges.length === 1) return ranges[0];
  throw new UserFacingError(
    `Expected 1 range in rangeText, found ${ranges.length}`,
    t('witnesses.errors.oneRange'),
  );
}

/** Gives the witness of `named` to the unnamed examinations that continue it: cross, then redirect. */
function propagateWitness(named: Examination, others: readonly Examination[]): Examination[] {
  let previous: Examination | null = named;
  return others.map((other) => {
    if (compareLinePositions(other.range.start, named.range.end) < 0) return other;
    const isContinuation: boolean =
      previous !== null &&
      other.witnessId === null &&
      other.kind !== 'direct' &&
      isLaterKind(other.kind, previous.kind);
    previous = isContinuation ? other : null;
    return isContinuation ? { ...other, witnessId: named.witnessId, isCorrected: true } : other;
  });
}

/**
 * Adds an examination, or edits the one with `examinationId`. Examinations never overlap, so any
 * other examination loses the lines that the saved range covers.
 */
export function saveExamination(
  data: DataContext,
  transcriptId: string,
  examinationId: string | null,
  draft: ExaminationDraft,
): Promise<Undo> {
  return changeExaminations(data, transcriptId, async (transaction, transcript) => {
    const numbering = await getNumbering(transaction, transcriptId);
    const range = parseRange(draft.rangeText, numbering);
    const parseName = (text: string): string | null =>
      text.trim() === '' ? null : requireName(text, MAX_WITNESS_NAME_LENGTH);
    const witnessName =
      transcript.proceeding === 'deposition' ? null : parseName(draft.witnessName);
    const witness =
      witnessName === null
        ? null
        : await findOrCreateWitness(transaction, data.generateId, transcript.caseId, witnessName);
    const storedExamination = transcript.examinations.find(({ id }) => id === examinationId);
    const savedExamination: Examination = {
      id: storedExamination?.id ?? data.generateId(),
      transcriptId,
      witnessId: witness?.id ?? null,
      kind: draft.kind,
      examiner: parseName(draft.examiner),
      range,
      printedName: storedExamination?.printedName ?? null,
      isCorrected: true,
    };
    const otherExaminations = transcript.examinations
      .filter((other) => other !== storedExamination)
      .flatMap((other): Examination[] =>
        hasOverlap(other.range, range)
          ? subtractRanges([other.range], [range], numbering).remainingRanges.map(
              (rest, index) => ({
                ...other,
                id: index === 0 ? other.id : data.generateId(),
                range: rest,
                isCorrected: true,
              }),
            )
          : [other],
      );
    const namesMissingWitness = witness !== null && storedExamination?.witnessId === null;
    return [
      savedExamination,
      ...(namesMissingWitness
        ? propagateWitness(savedExamination, otherExaminations)
        : otherExaminations),
    ];
  });
}

export function deleteExamination(
  data: DataContext,
  { id, transcriptId }: Examination,
): Promise<Undo> {
  return changeExaminations(data, transcriptId, (_transaction, { examinations }) =>
    Promise.resolve(examinations.filter((examination) => examination.id !== id)),
  );
}

/** Lists the examinations in court that have no witness and that the user has not corrected. */
export function listUnnamedExaminations({ proceeding, examinations }: Transcript): Examination[] {
  if (proceeding === 'deposition') return [];
  return examinations.filter(({ witnessId, isCorrected }) => witnessId === null && !isCorrected);
}
