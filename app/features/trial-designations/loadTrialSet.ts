import { groupBy, keyBy } from 'es-toolkit';
import type { Designation, IssueCode, Transcript } from '@/data/core/entities';
import { compareLineRanges, type LineRange } from '@/data/ranges/lineRange';
import { createYieldPoint } from '@/data/core/progress';
import type { SqlReader } from '@/data/database/Database';
import {
  listCounterDesignations,
  listDesignationsById,
  listDesignationsOfCode,
} from '@/data/repositories/designationRepository';
import { getIssueCode } from '@/data/repositories/issueCodeRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { groupByAnsweredId } from './counterDesignations';
import { listTrialSets } from './trialSets';

/** A designation of another set that answers this one, or that this one answers. */
export interface LinkedDesignation {
  id: string;
  range: LineRange;
  set: IssueCode;
}

export interface SetItem {
  designation: Designation;
  transcript: Transcript;
  counters: LinkedDesignation[];
  answered: LinkedDesignation[];
}

export interface TrialSetContents {
  issueCode: IssueCode;
  /** By transcript date, then in page order. */
  items: SetItem[];
}

export async function loadTrialSet(sql: SqlReader, issueCodeId: string): Promise<TrialSetContents> {
  const yieldIfDue = createYieldPoint();
  const issueCode = await getIssueCode(sql, issueCodeId);
  const sets = await listTrialSets(sql, issueCode.caseId);
  const createLinks = ({ id, range, issueCodeId: setId }: Designation): LinkedDesignation[] =>
    sets.filter((set) => set.id === setId).map((set) => ({ id, range, set }));

  const designations = await listDesignationsOfCode(sql, issueCodeId);
  await yieldIfDue();
  const counters = await listCounterDesignations(
    sql,
    designations.map(({ id }) => id),
  );
  const countersByAnsweredId = groupByAnsweredId(counters);
  const answeredIds = designations.flatMap((designation) => designation.answeredIds);
  const answeredById = keyBy(await listDesignationsById(sql, answeredIds), ({ id }) => id);
  await yieldIfDue();

  const designationsByTranscriptId = groupBy(designations, ({ transcriptId }) => transcriptId);
  const items = (await listTranscripts(sql, issueCode.caseId)).flatMap((transcript) =>
    (designationsByTranscriptId[transcript.id] ?? []).map((designation) => ({
      designation,
      transcript,
      counters: (countersByAnsweredId.get(designation.id) ?? []).flatMap(createLinks),
      answered: designation.answeredIds
        .flatMap((id) => answeredById[id] ?? [])
        .flatMap(createLinks)
        .sort((first, second) => compareLineRanges(first.range, second.range)),
    })),
  );
  return { issueCode, items };
}
