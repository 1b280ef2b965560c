import { useQueryClient } from '@tanstack/react-query';
import { groupBy } from 'es-toolkit';
import { Dialog } from '@/components/overlays/Dialog';
import type { Designation } from '@/data/core/entities';
import type { SqlReader } from '@/data/database/Database';
import { compareLineRanges, formatCitation } from '@/data/ranges/lineRange';
import { listDesignationsOfCode } from '@/data/repositories/designationRepository';
import { getTextVersion } from '@/data/repositories/transcriptRepository';
import {
  checkCompleteness,
  type CompletenessFinding,
} from '@/features/trial-designations/checkCompleteness';
import {
  extendDesignations,
  findAffectedRulings,
} from '@/features/trial-designations/extendDesignations';
import { formatRuling } from '@/features/trial-designations/trialRecord';
import { useData } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useOverlay } from '@/hooks/useOverlay';
import { useQuery, useQueryValue, type Query } from '@/hooks/useQuery';
import { useQueryKeyPrefix } from '@/hooks/useTask';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';

type Findings = readonly CompletenessFinding[];

function formatRulingWarning(findings: Findings, ruledById: Map<string, Designation>): string {
  const [finding] = findings;
  const ruledDesignation = finding && ruledById.get(finding.designationId);
  if (findings.length > 1 || !ruledDesignation?.ruling) {
    return t('trial.completeness.ruled.several', { count: ruledById.size, total: findings.length });
  }
  return t(
    `trial.completeness.ruled.${ruledDesignation.id === finding?.designationId ? 'widens' : 'combines'}`,
    {
      citation: formatCitation(ruledDesignation.range),
      ruling: formatRuling(ruledDesignation.ruling),
      fixedCitation: finding && formatCitation(finding.fixedRange),
    },
  );
}

/** Returns the handler of Extend. It asks before it changes a designation that has a ruling. */
function useExtendDesignations(): (findings: Findings) => Promise<void> {
  const data = useData();
  const openOverlay = useOverlay();
  const { showToast } = useToast();

  async function selectFindings(findings: Findings): Promise<Findings | undefined> {
    const ruledById = await findAffectedRulings(data.database, findings);
    if (ruledById.size === 0) return findings;
    const unruledFindings = findings.filter(({ designationId }) => !ruledById.has(designationId));
    return openOverlay<Findings>((close) => {
      const cancelButton = {
        label: t('common.cancel'),
        variant: 'secondary',
        onPress: () => close(),
      } as const;
      const allButton = {
        label: t('trial.completeness.ruled.extend', { count: findings.length }),
        onPress: () => close(findings),
      };
      const unruledButton = {
        label: t('trial.completeness.ruled.extendOthers', { count: unruledFindings.length }),
        onPress: () => close(unruledFindings),
      };
      return (
        <Dialog
          title={t('trial.completeness.ruled.title')}
          message={formatRulingWarning(findings, ruledById)}
          onDismiss={cancelButton.onPress}
          buttons={
            unruledFindings.length > 0
              ? [unruledButton, { ...allButton, variant: 'secondary' }, cancelButton]
              : [cancelButton, allButton]
          }
        />
      );
    });
  }

  return useAction(async (allFindings: Findings) => {
    const findings = await selectFindings(allFindings);
    if (!findings?.[0]) return;
    const { before, after, undo } = await extendDesignations(data, findings);
    const citation = formatCitation(findings[0].fixedRange);
    const summary = t('trial.completeness.fixed', { count: findings.length, citation });
    const count = before.length - after.length;
    showToast(count === 0 ? summary : t('trial.completeness.combined', { summary, count }), {
      undo,
    });
  });
}

interface Completeness {
  query: Query<unknown>;
  getFinding: (designation: Designation) => CompletenessFinding | undefined;
  applyFixes: (findings: Findings) => Promise<void>;
}

/** Checks the designations of `issueCodeId` in the background, in `transcriptId` unless it is null. */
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
