import { countBy, difference, pick, uniq } from 'es-toolkit';
import type { Scope, TranscriptDetails, TrialRecord, TrialSet } from '@/data/core/entities';
import { compareLineRanges, type LineRange } from '@/data/ranges/lineRange';
import { getWitnessKey } from '@/data/core/names';
import { createYieldPoint } from '@/data/core/progress';
import { getScopeRanges, isRangeInScope } from '@/data/core/scope';
import type { SqlReader } from '@/data/database/Database';
import { getCase } from '@/data/repositories/caseRepository';
import {
  listDesignationsById,
  listDesignationsOfCode,
} from '@/data/repositories/designationRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import {
  discloseDesignations,
  discloseIssueCodes,
  discloseTranscripts,
} from '@/features/outputs/audiences';
import { isRedacting, loadQuoter } from '@/features/testimony/quoteLines';
import { formatCalendarDate, formatTranscriptTitle } from '@/features/transcripts/transcriptLabels';
import type { OfferedRange } from '@/features/trial-designations/admittedTestimony';
import { listFederalGrounds } from '@/features/trial-designations/trialRecord';
import { listTrialSets, type TrialSetCode } from '@/features/trial-designations/trialSets';

type ServedSet = TrialSet & { color: string };

export interface ServedDesignation extends TrialRecord {
  id: string;
  set: ServedSet;
  range: LineRange;
  answeredIds: string[];
}

/** A designation of a set that is not exported, which a counter in an exported set answers. */
export type AnsweredDesignation = Pick<ServedDesignation, 'id' | 'range'> & { set: TrialSet };

export interface ServedTranscript extends TranscriptDetails {
  id: string;
  duplicateNumber: number | null;
  /** True if the case has another transcript of the same witness and date. */
  sharesDate: boolean;
  /** In page order. */
  designations: ServedDesignation[];
}

/**
 * The trial sets as the court's allowlist discloses them. With the reporter's text, it is all that
 * a trial export can show.
 */
export interface ServedCase {
  caseName: string;
  sets: ServedSet[];
  /** The transcripts that have a designation, by date. */
  transcripts: ServedTranscript[];
  answeredDesignations: AnsweredDesignation[];
}

export interface ServedSelection {
  caseId: string;
  /** Ids of codes that are not trial sets are ignored. */
  setIds: readonly string[];
  scope: Scope;
}

/** Loads only the range and the party, since the rest of an unchecked set may be unserved. */
async function loadAnsweredDesignations(
  sql: SqlReader,
  transcripts: readonly ServedTranscript[],
  setCodes: readonly TrialSetCode[],
): Promise<AnsweredDesignation[]> {
  const servedDesignations = transcripts.flatMap(({ designations }) => designations);
  const ids = difference(
    uniq(servedDesignations.flatMap(({ answeredIds }) => answeredIds)),
    servedDesignations.map(({ id }) => id),
  );
  return (await listDesignationsById(sql, ids)).flatMap(({ id, range, issueCodeId }) =>
    setCodes
      .filter((code) => code.id === issueCodeId)
      .map(({ trialSet }) => ({ id, range, set: trialSet })),
  );
}

/** A response or a typed objection can quote the testimony. A default ground cannot. */
async function redactArguments(
  sql: SqlReader,
  transcriptId: string,
  designations: readonly ServedDesignation[],
): Promise<void> {
  const { redactComment } = await loadQuoter(sql, transcriptId);
  const defaultGrounds = listFederalGrounds();
  for (const designation of designations) {
    const { range, objections, response } = designation;
    designation.response = response && redactComment(response, range);
    designation.objections = uniq(
      objections.map((text) => (defaultGrounds.includes(text) ? text : redactComment(text, range))),
    );
  }
}

export async function loadServedCase(
  sql: SqlReader,
  { caseId, setIds, scope }: ServedSelection,
): Promise<ServedCase> {
  const yieldIfDue = createYieldPoint();
  const getDayKey = ({ deponent, date }: Pick<TranscriptDetails, 'deponent' | 'date'>): string =>
    `${date} ${getWitnessKey(deponent)}`;
  const countByDay = countBy(await listTranscripts(sql, caseId), getDayKey);
  const scopeTranscripts = await listTranscripts(sql, caseId, scope);
  const scopeRangesById = new Map(
    scopeTranscripts.map((item) => [item.id, getScopeRanges(item, scope)]),
  );
  const transcripts = discloseTranscripts(scopeTranscripts, 'court').map(
    (transcript): ServedTranscript => ({
      ...pick(transcript, ['id', 'deponent', 'date', 'volume', 'proceeding', 'duplicateNumber']),
      sharesDate: (countByDay[getDayKey(transcript)] ?? 0) > 1,
      designations: [],
    }),
  );
  const transcriptById = new Map(transcripts.map((transcript) => [transcript.id, transcript]));

  const sets: ServedSet[] = [];
  const setCodes = discloseIssueCodes(await listTrialSets(sql, caseId), 'court');
  for (const { id: setId, trialSet, color } of setCodes) {
    if (!setIds.includes(setId)) continue;
    const set = { partyName: trialSet.partyName, kind: trialSet.kind, color };
    sets.push(set);
    const designations = await listDesignationsOfCode(sql, setId);
    await yieldIfDue();
    for (const designation of discloseDesignations(designations, setCodes, 'court')) {
      const { id, range, objections, response, ruling, answeredIds } = designation;
      if (!isRangeInScope(scopeRangesById.get(designation.transcriptId) ?? null, range)) continue;
      transcriptById
        .get(designation.transcriptId)
        ?.designations.push({ id, set, range, objections, response, ruling, answeredIds });
    }
  }
  for (const { id, designations } of transcripts) {
    if (isRedacting(sql) && designations.length > 0) await redactArguments(sql, id, designations);
    await yieldIfDue();
    designations.sort((first, second) => compareLineRanges(first.range, second.range));
  }
  return {
    caseName: (await getCase(sql, caseId)).name,
    sets,
    transcripts: transcripts.filter(({ designations }) => designations.length > 0),
    answeredDesignations: await loadAnsweredDesignations(sql, transcripts, setCodes),
  };
}

export function listOfferedRanges({ designations }: ServedTranscript): OfferedRange[] {
  return designations.map(({ range, ruling, set }) => ({
    range,
    ruling,
    partyName: set.partyName,
  }));
}

/** `Deposition of Jordan Doe, Vol. 1 (Mar 3, 2026)` */
export function formatDatedTitle(transcript: ServedTranscript): string {
  return `${formatTranscriptTitle(transcript)} (${formatCalendarDate(transcript.date)})`;
}
