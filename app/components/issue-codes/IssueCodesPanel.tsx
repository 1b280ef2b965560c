import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ColorDot } from '@/components/ui/ColorDot';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterableList, MAX_UNFILTERED_ROW_COUNT } from '@/components/ui/FilterableList';
import { FooterBar, FooterButton } from '@/components/ui/FooterBar';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { CountLabel } from '@/components/ui/SectionHeader';
import type { IssueCode, Transcript } from '@/data/core/entities';
import type { SqlReader } from '@/data/database/Database';
import { listIssueCodes, type IssueCodeWithUsage } from '@/data/repositories/issueCodeRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { filterIssueCodes } from '@/features/issue-codes/filterIssueCodes';
import { formatTranscriptLabel } from '@/features/transcripts/transcriptLabels';
import { useAction } from '@/hooks/useAction';
import { useQuery } from '@/hooks/useQuery';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useIssueCodeActions } from './useIssueCodeActions';
import { useIssueCodeForm } from './useIssueCodeForm';

/** Formats the code's scope and, for a trial set, its kind and `partyName`. */
function describeIssueCode(
  { transcriptId, trialSet }: IssueCode,
  transcripts: readonly Transcript[],
): string {
  const transcript = transcripts.find(({ id }) => id === transcriptId);
  const scope = transcript
    ? t('issueCodes.onlyIn', { transcript: formatTranscriptLabel(transcript) })
    : t('issueCodes.caseWide');
  if (!trialSet) return scope;
  return `${scope} · ${t(`issueCodes.trialSet.${trialSet.kind}`, { partyName: trialSet.partyName })}`;
}

interface IssueCodeListProps {
  issueCodes: IssueCodeWithUsage[];
  transcripts: Transcript[];
}

async function loadIssueCodeList(sql: SqlReader, caseId: string): Promise<IssueCodeListProps> {
  return {
    issueCodes: await listIssueCodes(sql, caseId),
    transcripts: await listTranscripts(sql, caseId),
  };
}

/** The codes of a case, without a header. */
export function IssueCodesPanel({ caseId }: { caseId: string }): ReactNode {
  const listQuery = useQuery(loadIssueCodeList, caseId);
  const { showNewCodeForm } = useIssueCodeForm();
  const createCode = useAction(() => showNewCodeForm({ caseId }));
  const newCodeProps = {
    label: t('issueCodes.newCode'),
    icon: 'add',
    onPress: createCode,
  } as const;
  return (
    <QueryView query={listQuery}>
      {(list) =>
        list.issueCodes.length === 0 ? (
          <EmptyState
            icon="pricetags-outline"
            title={t('issueCodes.emptyTitle')}
            message={t('issueCodes.emptyMessage')}
          >
            <Button {...newCodeProps} />
          </EmptyState>
        ) : (
          <>
            <IssueCodeList {...list} />
            <FooterBar>
              <FooterButton {...newCodeProps} />
            </FooterBar>
          </>
        )
      }
    </QueryView>
  );
}

function IssueCodeList({ issueCodes, transcripts }: IssueCodeListProps): ReactNode {
  const navigation = useAppNavigation();
  const showIssueCodeActions = useIssueCodeActions();
  const [filterText, setFilterText] = useState('');
  return (
    <FilterableList
      filterLabel={t('issueCodes.filter')}
      filterText={filterText}
      onFilterTextChange={setFilterText}
      isLong={issueCodes.length > MAX_UNFILTERED_ROW_COUNT}
      data={filterIssueCodes(issueCodes, filterText)}
      keyExtractor={(issueCode) => issueCode.id}
      noMatchesText={t('issueCodes.noMatches')}
      renderItem={({ item: issueCode }) => {
        const description = describeIssueCode(issueCode, transcripts);
        const usage = t('common.designationCount', { count: issueCode.usageCount });
        return (
          <ListRow
            title={issueCode.name}
            subtitle={description}
            aria-label={`${issueCode.name}, ${usage}, ${description}`}
            leading={<ColorDot color={issueCode.color} size={20} />}
            trailing={<CountLabel count={issueCode.usageCount} />}
            onPress={() => navigation.navigate('IssueTestimony', { issueCodeId: issueCode.id })}
            onShowActions={(event) => showIssueCodeActions(issueCode, event, description)}
          />
        );
      }}
    />
  );
}
