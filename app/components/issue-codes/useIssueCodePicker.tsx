import type { ReactNode } from 'react';
import type { IssueCode } from '@/data/core/entities';
import { listIssueCodes, type IssueCodeFields } from '@/data/repositories/issueCodeRepository';
import { putRecentCodesFirst } from '@/features/issue-codes/filterIssueCodes';
import { useData } from '@/hooks/appContext';
import { useOverlay } from '@/hooks/useOverlay';
import type { Anchor } from '@/components/overlays/Sheet';
import { IssueCodePickerSheet } from './IssueCodePickerSheet';
import { useIssueCodeForm } from './useIssueCodeForm';

interface PickIssueCodeOptions {
  title: string;
  caseId: string;
  /** The one transcript in which the code will be used. Null offers only case-wide codes. */
  transcriptId: string | null;
  anchor?: Anchor;
  /** Shown above the codes. */
  header?: ReactNode;
  isOffered?: (issueCode: IssueCode) => boolean;
  /** Prefills the form for a new code. */
  newCodeFields?: Partial<IssueCodeFields>;
}

/** Returns a function that lets the user pick or create a code. It gives undefined on Cancel. */
export function useIssueCodePicker(): (
  options: PickIssueCodeOptions,
) => Promise<IssueCode | undefined> {
  const { database } = useData();
  const openOverlay = useOverlay();
  const { showNewCodeForm } = useIssueCodeForm();

  return async ({ caseId, transcriptId, isOffered, newCodeFields, ...sheetProps }) => {
    const issueCodes = (await listIssueCodes(database, caseId, transcriptId)).filter(
      (issueCode) =>
        [null, transcriptId].includes(issueCode.transcriptId) && (isOffered?.(issueCode) ?? true),
    );
    const createCode = (typedName: string): Promise<IssueCode | undefined> =>
      showNewCodeForm({
        caseId,
        scopeTranscriptIds: transcriptId === null ? [] : [transcriptId],
        initialFields: { ...newCodeFields, ...(typedName !== '' && { name: typedName }) },
      });
    return openOverlay((close) => (
      <IssueCodePickerSheet
        {...sheetProps}
        issueCodes={putRecentCodesFirst(issueCodes)}
        onCreateCode={createCode}
        onClose={close}
      />
    ));
  };
}
