import { useState } from 'react';
import type { Designation } from '@/data/core/entities';
import { compareLineRanges, formatCitation } from '@/data/ranges/lineRange';
import {
  fixCompleteness,
  type CompletenessFinding,
} from '@/features/trial-designations/checkCompleteness';
import { createSetChecker } from '@/features/trial-designations/createSetChecker';
import { useData } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useQuery, type Query } from '@/hooks/useQuery';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';

export interface Completeness {
  query: Query<unknown>;
  getFinding: (designation: Designation) => CompletenessFinding | undefined;
  applyFixes: (findings: readonly CompletenessFinding[]) => Promise<void>;
}

/** Checks a set in the background; with `transcriptId`, only its part in that transcript. */
export function useCompleteness(issueCodeId: string, transcriptId: string | null): Completeness {
  const data = useData();
  const { showToast } = useToast();
  const [checkSet] = useState(createSetChecker);
  const query = useQuery(checkSet, issueCodeId, transcriptId);
  return {
    query,
    // The check finishes after the list has reloaded, so a finding can describe an earlier range.
    getFinding({ id, range }) {
      const finding = query.value?.get(id);
      return finding && compareLineRanges(finding.range, range) === 0 ? finding : undefined;
    },
    applyFixes: useAction(async (findings: readonly CompletenessFinding[]) => {
      const undo = await fixCompleteness(data, findings);
      const citation = findings[0] ? formatCitation(findings[0].fixedRange) : '';
      showToast(t('trial.completeness.fixed', { count: findings.length, citation }), { undo });
    }),
  };
}
