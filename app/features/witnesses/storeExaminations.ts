import { isEqual } from 'es-toolkit';
import type { Examination, Transcript, Witness } from '@/data/core/entities';
import { getWitnessKey } from '@/data/core/names';
import type { SqlTransaction } from '@/data/database/Database';
import { getLineTag } from '@/data/exchanges/lineTags';
import type { TaggedPage } from '@/data/exchanges/tagLines';
import { containsPosition, hasOverlap, type LineRange } from '@/data/ranges/lineRange';
import { createPageNumbering, findPageIndex } from '@/data/ranges/pageNumbering';
import { mergeOverlaps, subtractRanges } from '@/data/ranges/rangeAlgebra';
import { getTranscript } from '@/data/repositories/transcriptRepository';
import { getPages } from '@/data/repositories/transcriptTextRepository';
import {
  deleteExaminationRows,
  deleteUnusedWitnesses,
  listWitnesses,
  putExaminations,
  putWitnesses,
} from '@/data/repositories/witnessRepository';
import { findExaminations, type PrintedExamination } from './findExaminations';

export function findWitnessByName(witnesses: readonly Witness[], name: string): Witness | null {
  const key = getWitnessKey(name);
  return witnesses.find((witness) => getWitnessKey(witness.name) === key) ?? null;
}

/** Returns the witness whose name differs from `name` at most in case and spacing, or adds one. */
export async function findOrCreateWitness(
  transaction: SqlTransaction,
  generateId: () => string,
  caseId: string,
  name: string,
): Promise<Witness> {
  const storedWitness = findWitnessByName(await listWitnesses(transaction, caseId), name);
  if (storedWitness) return storedWitness;
  const witness = { id: generateId(), caseId, name, citedName: null, distinctIds: [] };
  await putWitnesses(transaction, [witness]);
  return witness;
}

function hasQuestion(pages: readonly TaggedPage[], range: LineRange): boolean {
  return pages
    .slice(findPageIndex(pages, range.start.page), findPageIndex(pages, range.end.page + 1))
    .some(({ page, lines, lineTags }) =>
      lines.some(({ line }, index) => {
        const { role, startsTurn } = getLineTag(lineTags, index);
        return role === 'question' && startsTurn && containsPosition(range, { page, line });
      }),
    );
}

/** Cuts `excludedRanges` out of `examinations`, and drops each remainder that has no question. */
function excludeRanges(
  examinations: readonly PrintedExamination[],
  excludedRanges: readonly LineRange[],
  pages: readonly TaggedPage[],
): PrintedExamination[] {
  if (excludedRanges.length === 0) return [...examinations];
  const numbering = pages.map(createPageNumbering);
  const mergedRanges = mergeOverlaps(excludedRanges);
  return examinations.flatMap((examination) =>
    subtractRanges([examination.range], mergedRanges, numbering)
      .remainingRanges.filter(
        (range) => isEqual(range, examination.range) || hasQuestion(pages, range),
      )
      .map((range) => ({ ...examination, range })),
  );
}

/**
 * Reads the examinations from a transcript's stored text and stores them. Corrected examinations
 * stay, and none is added in `removedRanges`. Any other that is found again keeps its id and witness.
 * A caller that has just stored the text passes it as `storedPages`, which saves a query.
 */
export async function storeExaminations(
  transaction: SqlTransaction,
  generateId: () => string,
  transcriptId: string,
  removedRanges: readonly LineRange[] = [],
  storedPages?: readonly TaggedPage[],
): Promise<void> {
  const transcript = await getTranscript(transaction, transcriptId);
  const { caseId, proceeding } = transcript;
  const pages = storedPages ?? (await getPages(transaction, transcriptId));
  const correctedRanges = transcript.examinations.flatMap(({ isCorrected, range }) =>
    isCorrected ? range : [],
  );
  const printedExaminations = excludeRanges(
    await findExaminations(pages, proceeding),
    [...correctedRanges, ...removedRanges],
    pages,
  );

  async function findWitnessId({ printedName }: PrintedExamination): Promise<string | null> {
    if (proceeding === 'deposition') return null;
    if (printedName === null) {
      // An excerpt without headings can be filed under the name of its only witness.
      if (printedExaminations.length > 1) return null;
      const witnesses = await listWitnesses(transaction, caseId);
      return findWitnessByName(witnesses, transcript.deponent)?.id ?? null;
    }
    // The user may have combined or renamed the witness whom this name created.
    const sameNameExamination = transcript.examinations.find(
      (stored) => !stored.isCorrected && stored.printedName === printedName,
    );
    return (
      sameNameExamination?.witnessId ??
      (await findOrCreateWitness(transaction, generateId, caseId, printedName)).id
    );
  }

  const unmatchedExaminations = new Set(
    transcript.examinations.filter(({ isCorrected }) => !isCorrected),
  );
  const examinations: Examination[] = [];
  for (const printed of printedExaminations) {
    const match = [...unmatchedExaminations].find(
      ({ kind, range }) => kind === printed.kind && hasOverlap(range, printed.range),
    );
    if (match) unmatchedExaminations.delete(match);
    examinations.push({
      ...printed,
      id: match?.id ?? generateId(),
      transcriptId,
      witnessId: await findWitnessId(printed),
      isCorrected: false,
    });
  }
  const unmatchedIds = [...unmatchedExaminations].map(({ id }) => id);
  await deleteExaminationRows(transaction, unmatchedIds);
  await putExaminations(transaction, examinations);
  await deleteUnusedWitnesses(transaction, caseId);
}

/** Lists the printed testimony that no stored examination covers, since the user removed it. */
export async function listRemovedRanges(
  transaction: SqlTransaction,
  { id, proceeding, examinations }: Transcript,
): Promise<LineRange[]> {
  const pages = await getPages(transaction, id);
  const storedRanges = examinations.map(({ range }) => range);
  return excludeRanges(await findExaminations(pages, proceeding), storedRanges, pages).map(
    ({ range }) => range,
  );
}
