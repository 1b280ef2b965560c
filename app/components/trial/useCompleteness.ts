import { useQueryClient } from '@tanstack/react-query';
import { groupBy } from 'es-toolkit';
import type { Designation } from '@/data/core/entities';
import type { SqlReader } from '@/data/database/Database';
import { listDesignationsOfCode } from '@/data/repositories/designationRepository';
import { getTextVersion } from '@/data/repositories/transcriptRepository';
import { compareLineRanges, formatCitation } from '@/data/ranges/lineRange';
import {
  checkCompleteness,
  type CompletenessFinding,
} from '@/features/trial-designations/checkCompleteness';
import { useData } from '@/hooks/appContext';
import { useQuery, useQueryValue, type Query } from '@/hooks/useQuery';
import { useQueryKeyPrefix } from '@/hooks/useTask';
import { useExtendDesignations } from './useExtendDesignations';

export interface Completeness {
  query: Query<unknown>;
  getFinding: (designation: Designation) => CompletenessFinding | undefined;
  applyFixes: (findings: readonly CompletenessFinding[]) => Promise<void>;
}

/** Checks a code's designations in the background; with `transcriptId`, only its part in that transcript. */
export function useCompleteness(issueCodeId: string, transcriptId: string | null): Completeness {
  const data = useData();
  const queryClient = useQueryClient();
  const prefix = useQueryKeyPrefix();

  /** Reads a transcript again only if its text or its ranges in the set have changed. */
  async function checkSet(
    sql: SqlReader,
    setId: string,
    onlyTranscriptId: string | null,
  ): Promise<Map<string, CompletenessFinding>> {
    const groups = groupBy(await listDesignationsOfCode(sql, setId), (item) => item.transcriptId);
    const findingById = new Map<string, CompletenessFinding>();
    for (const [groupId, designations] of Object.entries(groups)) {
      if (onlyTranscriptId !== null && groupId !== onlyTranscriptId) continue;
      const rangesKey = designations.map(({ id, range }) => id + formatCitation(range)).join();
      const findings = await queryClient.fetchQuery({
        queryKey: [prefix, groupId, await getTextVersion(sql, groupId), rangesKey],
        queryFn: () => checkCompleteness(data.database, groupId, designations),
        gcTime: Infinity,
      });
      findings.forEach((finding) => findingById.set(finding.designationId, finding));
    }
    return findingById;
  }

  const query = useQuery(checkSet, issueCodeId, transcriptId);
  const findingById = useQueryValue(query);
  return {
    query,
    // The check finishes after the list has reloaded, so a finding can describe an earlier range.
    getFinding({ id, range }) {
      const finding = findingById?.get(id);
      return finding && compareLineRanges(finding.range, range) === 0 ? finding : undefined;
    },
    applyFixes: useExtendDesignations(),
  };
}
