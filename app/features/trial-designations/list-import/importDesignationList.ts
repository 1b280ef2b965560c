import type { IssueCode } from '@/data/core/entities';
import type { DataContext } from '@/data/dataContext';
import { listDesignationsOfCode } from '@/data/repositories/designationRepository';
import { createDesignations, deleteDesignations } from '@/features/annotations/designationActions';
import { listTrialSets } from '@/features/trial-designations/trialSets';
import { getRangeKey, type ImportPreview } from './buildImportPreview';

export interface ImportResult {
  designationCount: number;
  undo: () => Promise<void>;
}

/** Maps each range that exactly one affirmative designation of the case has to that designation. */
async function getAffirmativeIdByRangeKey(
  data: DataContext,
  caseId: string,
): Promise<Map<string, string | null>> {
  const idByRangeKey = new Map<string, string | null>();
  for (const set of await listTrialSets(data.database, caseId)) {
    if (set.trialSet.kind !== 'affirmative') continue;
    for (const { id, transcriptId, range } of await listDesignationsOfCode(data.database, set.id)) {
      const rangeKey = getRangeKey(transcriptId, range);
      idByRangeKey.set(rangeKey, idByRangeKey.has(rangeKey) ? null : id);
    }
  }
  return idByRangeKey;
}

/**
 * Adds the preview's new ranges in one transaction. In a counter set, a range from a chart's
 * counter-designation column is linked to the designation in the same row.
 */
export async function importDesignationList(
  data: DataContext,
  issueCode: IssueCode,
  preview: ImportPreview,
): Promise<ImportResult> {
  const affirmativeIdByRangeKey =
    issueCode.trialSet?.kind === 'counter'
      ? await getAffirmativeIdByRangeKey(data, issueCode.caseId)
      : null;
  const drafts = preview.sections
    .flatMap((section) => section.rows)
    .flatMap((row) => {
      if (row.status !== 'new') return [];
      const { transcriptId, range, entry } = row;
      const answeredId =
        entry.answeredRange &&
        affirmativeIdByRangeKey?.get(getRangeKey(transcriptId, entry.answeredRange));
      return [
        {
          transcriptId,
          issueCodeId: issueCode.id,
          range,
          answeredIds: answeredId ? [answeredId] : [],
        },
      ];
    });
  const ids = (await createDesignations(data, drafts)).map(({ id }) => id);
  return {
    designationCount: ids.length,
    undo: async () => {
      await deleteDesignations(data, ids);
    },
  };
}
