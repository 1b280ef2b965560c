import { groupBy, uniq } from 'es-toolkit';
import type { Designation } from '@/data/core/entities';
import { createYieldPoint } from '@/data/core/progress';
import type { SqlReader } from '@/data/database/Database';
import { findOverlappingRange, type LineRange } from '@/data/ranges/lineRange';
import { mergeItemRanges, subtractRanges } from '@/data/ranges/rangeAlgebra';
import {
  listDesignationsOfCode,
  listSustainedDesignations,
} from '@/data/repositories/designationRepository';
import { getIssueCode } from '@/data/repositories/issueCodeRepository';
import { getTranscript, listTranscripts } from '@/data/repositories/transcriptRepository';
import { getNumbering } from '@/data/repositories/transcriptTextRepository';

export interface OfferedRange extends Pick<Designation, 'range' | 'ruling'> {
  /** Null for a code that is not a trial set. */
  partyName: string | null;
}

/** All ranges are disjoint and in page order. */
export interface AdmittedRanges {
  ranges: LineRange[];
  /** Lines of a sustained designation that an admitted one covers too. */
  sharedRanges: LineRange[];
  sustainedCount: number;
}

interface WitnessTestimony {
  witnessName: string;
  ranges: LineRange[];
  rangesByParty: ReadonlyMap<string | null, LineRange[]>;
}

/** One transcript's testimony that may be played. All ranges are disjoint and in page order. */
export interface AdmittedTestimony {
  transcriptId: string;
  ranges: LineRange[];
  /** `ranges` by witness. In a day in court, lines outside an examination have the transcript's name. */
  witnesses: WitnessTestimony[];
  sustainedCount: number;
}

/**
 * Merges the `offeredRanges` that are not sustained and, unless `keepsSharedLines`, cuts the lines of
 * sustained designations from them. A ruling applies to its lines in every set, since the jury must
 * not hear excluded testimony through another set.
 */
export async function cutSustainedLines(
  sql: SqlReader,
  transcriptId: string,
  offeredRanges: readonly OfferedRange[],
  { keepsSharedLines = false } = {},
): Promise<AdmittedRanges> {
  const yieldIfDue = createYieldPoint();
  const setRanges = mergeItemRanges(offeredRanges.filter(({ partyName }) => partyName !== null));
  const sustainedDesignations = (await listSustainedDesignations(sql, transcriptId)).filter(
    ({ range }) => findOverlappingRange(setRanges, range) !== null,
  );
  const admittedOffers = offeredRanges.filter(({ ruling }) => ruling !== 'sustained');
  const admittedRanges = mergeItemRanges(admittedOffers);
  const numbering = await getNumbering(sql, transcriptId);
  await yieldIfDue();
  const parts = subtractRanges(admittedRanges, mergeItemRanges(sustainedDesignations), numbering);
  return {
    ranges: keepsSharedLines ? admittedRanges : parts.remainingRanges,
    sharedRanges: parts.removedRanges,
    sustainedCount: keepsSharedLines
      ? offeredRanges.length - admittedOffers.length
      : sustainedDesignations.length,
  };
}

/** Divides the result of `cutSustainedLines` by witness and party. */
export async function admitTestimony(
  sql: SqlReader,
  transcriptId: string,
  offeredRanges: readonly OfferedRange[],
  { keepsSharedLines = false } = {},
): Promise<AdmittedTestimony> {
  const { deponent, examinations } = await getTranscript(sql, transcriptId);
  const numbering = await getNumbering(sql, transcriptId);
  const { ranges, sharedRanges, sustainedCount } = await cutSustainedLines(
    sql,
    transcriptId,
    offeredRanges,
    { keepsSharedLines },
  );
  const admittedOffers = offeredRanges.filter(({ ruling }) => ruling !== 'sustained');
  const getRanges = (items: readonly OfferedRange[]): LineRange[] =>
    subtractRanges(mergeItemRanges(items), keepsSharedLines ? [] : sharedRanges, numbering)
      .remainingRanges;
  const partyEntries = uniq(admittedOffers.map(({ partyName }) => partyName)).map(
    (name) =>
      [name, getRanges(admittedOffers.filter(({ partyName }) => partyName === name))] as const,
  );

  const namedExaminations = examinations.filter(({ witnessName }) => witnessName !== null);
  function getWitnessTestimony(witnessName: string | null): WitnessTestimony {
    const examinedRanges = mergeItemRanges(
      namedExaminations.filter((item) => witnessName === null || item.witnessName === witnessName),
    );
    function selectRanges(allRanges: LineRange[]): LineRange[] {
      const parts = subtractRanges(allRanges, examinedRanges, numbering);
      return witnessName === null ? parts.remainingRanges : parts.removedRanges;
    }
    return {
      witnessName: witnessName ?? deponent,
      ranges: selectRanges(ranges),
      rangesByParty: new Map(partyEntries.map(([name, all]) => [name, selectRanges(all)])),
    };
  }
  const witnesses = [...uniq(namedExaminations.map(({ witnessName }) => witnessName)), null]
    .map(getWitnessTestimony)
    .filter((witness) => namedExaminations.length === 0 || witness.ranges.length > 0);
  return { transcriptId, ranges, witnesses, sustainedCount };
}

/** Narrows the designations of some codes to those of one transcript, or to a single one. */
export interface DesignationFilter {
  transcriptId?: string;
  designationId?: string;
}

/** Returns the union of the designations of `issueCodeIds`, by transcript date. */
export async function loadAdmittedTestimony(
  sql: SqlReader,
  issueCodeIds: readonly string[],
  filter: DesignationFilter = {},
): Promise<AdmittedTestimony[]> {
  const yieldIfDue = createYieldPoint();
  const issueCodes = await Promise.all(issueCodeIds.map((id) => getIssueCode(sql, id)));
  const offeredLists = [];
  for (const { id, trialSet } of issueCodes) {
    const designations = (await listDesignationsOfCode(sql, id)).filter(
      (designation) => designation.id === (filter.designationId ?? designation.id),
    );
    offeredLists.push(
      designations.map(({ transcriptId, range, ruling }) => ({
        transcriptId,
        range,
        // A code that was once a trial set leaves rulings on ordinary designations.
        ruling: trialSet && ruling,
        partyName: trialSet?.partyName ?? null,
      })),
    );
    await yieldIfDue();
  }
  const offeredByTranscriptId = groupBy(offeredLists.flat(), (item) => item.transcriptId);
  const testimony: AdmittedTestimony[] = [];
  for (const { id } of await listTranscripts(sql, issueCodes[0]?.caseId ?? '')) {
    const offeredRanges = offeredByTranscriptId[id];
    if (!offeredRanges || id !== (filter.transcriptId ?? id)) continue;
    testimony.push(await admitTestimony(sql, id, offeredRanges));
    await yieldIfDue();
  }
  return testimony;
}
