import { useState } from 'react';
import { useIssueCodePicker } from '@/components/issue-codes/useIssueCodePicker';
import { useDialogs } from '@/components/overlays/useDialogs';
import type { Designation, IssueCode } from '@/data/core/entities';
import { UserFacingError } from '@/data/core/errors';
import { formatCitation, type LineRange } from '@/data/ranges/lineRange';
import { getNumbering } from '@/data/repositories/transcriptTextRepository';
import { createCounterDesignation } from '@/features/trial-designations/counterDesignations';
import { parseTypedRanges } from '@/features/trial-designations/list-import/checkRange';
import { useData } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';

export interface CounterDesignation {
  /** The set to which new counters are added. Null until the user picks one. */
  counterSet: IssueCode | null;
  selectedRange: LineRange | null;
  selectRange: (range: LineRange | null) => void;
  addSelectedCounter: () => Promise<void>;
  addTypedCounter: () => Promise<void>;
  changeCounterSet: () => Promise<void>;
}

export function useCounterDesignation(
  set: IssueCode,
  designation: Designation,
): CounterDesignation {
  const data = useData();
  const pickIssueCode = useIssueCodePicker();
  const { promptForText } = useDialogs();
  const { showToast } = useToast();
  const { id: designationId, transcriptId } = designation;
  const [pickedSet, setPickedSet] = useState<IssueCode | null>(null);
  const [selection, setSelection] = useState<{ designationId: string; range: LineRange } | null>(
    null,
  );
  const selectedRange = selection?.designationId === designationId ? selection.range : null;
  const counterSet =
    pickedSet && [null, transcriptId].includes(pickedSet.transcriptId) ? pickedSet : null;

  async function pickCounterSet(): Promise<IssueCode | undefined> {
    const issueCode = await pickIssueCode({
      title: t('trial.review.pickCounterSet'),
      caseId: set.caseId,
      transcriptId,
      isOffered: ({ id, trialSet }) => trialSet?.kind === 'counter' && id !== set.id,
      newCodeFields: { trialSet: { partyName: '', kind: 'counter' } },
    });
    // The form for a new code lets the user switch the trial set fields off.
    if (issueCode && issueCode.trialSet?.kind !== 'counter') {
      throw new UserFacingError(
        `Expected trialSet.kind counter for issue code ${issueCode.id}, found ${issueCode.trialSet?.kind}`,
        t('trial.review.notCounterSet', { name: issueCode.name }),
      );
    }
    if (issueCode) setPickedSet(issueCode);
    return issueCode;
  }

  async function addCounter(targetSet: IssueCode, range: LineRange): Promise<void> {
    const undo = await createCounterDesignation(data, designation, targetSet.id, range);
    setSelection(null);
    showToast(
      t('trial.review.counterAdded', { citation: formatCitation(range), name: targetSet.name }),
      { undo },
    );
  }

  return {
    counterSet,
    selectedRange,
    selectRange: (range) => setSelection(range && { designationId, range }),
    changeCounterSet: useAction(pickCounterSet),
    addSelectedCounter: useAction(async () => {
      const targetSet = counterSet ?? (await pickCounterSet());
      if (targetSet && selectedRange) await addCounter(targetSet, selectedRange);
    }),
    addTypedCounter: useAction(async () => {
      const targetSet = counterSet ?? (await pickCounterSet());
      if (!targetSet) return;
      await promptForText({
        title: t('trial.record.counterTo', { citation: formatCitation(designation.range) }),
        label: t('trial.rangeLabel'),
        confirmLabel: t('trial.review.add'),
        async onSubmit(text) {
          const numbering = await getNumbering(data.database, transcriptId);
          const [range, ...otherRanges] = parseTypedRanges(text, numbering);
          if (!range || otherRanges.length > 0) {
            throw new UserFacingError(
              `Expected 1 range in text, found ${otherRanges.length + 1}`,
              t('trial.review.oneRangeOnly'),
            );
          }
          await addCounter(targetSet, range);
        },
      });
    }),
  };
}
