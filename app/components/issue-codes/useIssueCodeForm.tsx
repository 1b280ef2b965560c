import type { IssueCode } from '@/data/core/entities';
import {
  listIssueCodes,
  listTranscriptIdsOfCode,
  type IssueCodeFields,
} from '@/data/repositories/issueCodeRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { createIssueCode, editIssueCode } from '@/features/issue-codes/issueCodeActions';
import { suggestColor } from '@/features/issue-codes/palette';
import { useData } from '@/hooks/appContext';
import { useOverlay } from '@/hooks/useOverlay';
import { IssueCodeFormSheet } from './IssueCodeFormSheet';

export interface NewIssueCodeOptions {
  caseId: string;
  /** The transcripts to which the code can be limited; by default all of the case. */
  scopeTranscriptIds?: readonly string[];
  initialFields?: Partial<IssueCodeFields>;
}

interface IssueCodeForm {
  showNewCodeForm: (options: NewIssueCodeOptions) => Promise<IssueCode | undefined>;
  showEditCodeForm: (issueCode: IssueCode) => Promise<IssueCode | undefined>;
}

export function useIssueCodeForm(): IssueCodeForm {
  const data = useData();
  const openOverlay = useOverlay();
  return {
    async showNewCodeForm({ caseId, scopeTranscriptIds, initialFields }) {
      const transcripts = await listTranscripts(data.database, caseId);
      const issueCodes = await listIssueCodes(data.database, caseId);
      const color = suggestColor(issueCodes.map((issueCode) => issueCode.color));
      return openOverlay((close) => (
        <IssueCodeFormSheet
          isNew
          initialFields={{
            name: '',
            color,
            transcriptId: null,
            description: null,
            trialSet: null,
            ...initialFields,
          }}
          transcripts={transcripts.filter(({ id }) => scopeTranscriptIds?.includes(id) ?? true)}
          scopeConstraints={{ usedTranscriptIds: [], otherCodes: issueCodes }}
          onSave={(fields) => createIssueCode(data, caseId, fields)}
          onClose={close}
        />
      ));
    },
    async showEditCodeForm(issueCode) {
      const transcripts = await listTranscripts(data.database, issueCode.caseId);
      const issueCodes = await listIssueCodes(data.database, issueCode.caseId);
      const scopeConstraints = {
        usedTranscriptIds: await listTranscriptIdsOfCode(data.database, issueCode.id),
        otherCodes: issueCodes.filter(({ id }) => id !== issueCode.id),
      };
      return openOverlay((close) => (
        <IssueCodeFormSheet
          isNew={false}
          initialFields={issueCode}
          transcripts={transcripts}
          scopeConstraints={scopeConstraints}
          onSave={(fields) => editIssueCode(data, issueCode.id, fields)}
          onClose={close}
        />
      ));
    },
  };
}
