import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Transcript } from '../../data/core/entities';
import type { SqlReader } from '../../data/database/Database';
import {
  listIssueCodes,
  type IssueCodeWithUsage,
} from '../../data/repositories/issueCodeRepository';
import { listTranscripts } from '../../data/repositories/transcriptRepository';
import { createStyles } from '../../design/theme';
import { SPACING } from '../../design/tokens';
import { describeIssueCode } from '../../features/issue-codes/describeIssueCode';
import {
  filterIssueCodes,
  MAX_UNFILTERED_CODE_COUNT,
} from '../../features/issue-codes/filterIssueCodes';
import { useAction } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../Button';
import { ColorDot } from '../ColorDot';
import { EmptyState } from '../EmptyState';
import { FooterBar } from '../FooterBar';
import { ListMessage } from '../ListMessage';
import { ListRow } from '../ListRow';
import { QueryView } from '../QueryView';
import { SearchField } from '../SearchField';
import { CountLabel } from '../SectionHeader';
import { useIssueCodeActions } from './useIssueCodeActions';
import { useIssueCodeForm } from './useIssueCodeForm';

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
  const newCodeButton = <Button label={t('issueCodes.newCode')} icon="add" onPress={createCode} />;
  return (
    <QueryView query={listQuery}>
      {(list) =>
        list.issueCodes.length === 0 ? (
          <EmptyState
            icon="pricetags-outline"
            title={t('issueCodes.emptyTitle')}
            message={t('issueCodes.emptyMessage')}
          >
            {newCodeButton}
          </EmptyState>
        ) : (
          <>
            <IssueCodeList {...list} />
            <FooterBar>{newCodeButton}</FooterBar>
          </>
        )
      }
    </QueryView>
  );
}

function IssueCodeList({ issueCodes, transcripts }: IssueCodeListProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const showIssueCodeActions = useIssueCodeActions();
  const [filterText, setFilterText] = useState('');
  return (
    <>
      {(issueCodes.length > MAX_UNFILTERED_CODE_COUNT || filterText !== '') && (
        <View style={styles.filterBar}>
          <SearchField
            label={t('issueCodes.filter')}
            value={filterText}
            onChangeText={setFilterText}
          />
        </View>
      )}
      <FlashList
        data={filterIssueCodes(issueCodes, filterText)}
        keyExtractor={(issueCode) => issueCode.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<ListMessage text={t('issueCodes.noMatches')} />}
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
              onShowActions={(event) => showIssueCodeActions(issueCode, event)}
            />
          );
        }}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  filterBar: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
