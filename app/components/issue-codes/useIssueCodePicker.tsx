import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Sheet, type Anchor } from '@/components/overlays/Sheet';
import { ColorDot } from '@/components/ui/ColorDot';
import { FilterableList, MAX_UNFILTERED_ROW_COUNT } from '@/components/ui/FilterableList';
import { Icon } from '@/components/ui/Icon';
import { ListMessage } from '@/components/ui/ListMessage';
import { ListRow } from '@/components/ui/ListRow';
import { CountLabel } from '@/components/ui/SectionHeader';
import type { IssueCode } from '@/data/core/entities';
import {
  listIssueCodes,
  type IssueCodeFields,
  type IssueCodeWithUsage,
} from '@/data/repositories/issueCodeRepository';
import { filterIssueCodes, sortByRecentUse } from '@/features/issue-codes/filterIssueCodes';
import { useData } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useOverlay } from '@/hooks/useOverlay';
import { t } from '@/i18n';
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

/** Returns a function that lets the user pick or create a code. Cancel resolves with undefined. */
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
        issueCodes={sortByRecentUse(issueCodes)}
        onCreateCode={createCode}
        onClose={close}
      />
    ));
  };
}

interface IssueCodePickerSheetProps extends Pick<
  PickIssueCodeOptions,
  'title' | 'anchor' | 'header'
> {
  issueCodes: readonly IssueCodeWithUsage[];
  onCreateCode: (typedName: string) => Promise<IssueCode | undefined>;
  onClose: (issueCode?: IssueCode) => void;
}

function IssueCodePickerSheet({
  title,
  anchor,
  header,
  issueCodes,
  onCreateCode,
  onClose,
}: IssueCodePickerSheetProps): ReactNode {
  const [filterText, setFilterText] = useState('');
  const name = filterText.trim();
  const isLongList = issueCodes.length > MAX_UNFILTERED_ROW_COUNT;
  const createCode = useAction(async () => {
    const issueCode = await onCreateCode(name);
    if (issueCode) onClose(issueCode);
  });

  const renderRow = (issueCode: IssueCodeWithUsage): ReactElement => (
    <ListRow
      key={issueCode.id}
      title={issueCode.name}
      aria-label={issueCode.name}
      accessibilityHint={t('common.designationCount', { count: issueCode.usageCount })}
      leading={<ColorDot color={issueCode.color} size={16} />}
      trailing={<CountLabel count={issueCode.usageCount} />}
      onPress={() => onClose(issueCode)}
      style={styles.row}
    />
  );

  const newCodeRow = (
    <ListRow
      title={name === '' ? t('issueCodes.newCode') : t('issueCodes.newCodeNamed', { name })}
      titleColor="primary"
      isSemibold
      leading={<Icon name="add" size={20} color="primary" />}
      hasSeparator={false}
      onPress={createCode}
      style={styles.row}
    />
  );

  return (
    <Sheet
      title={title}
      anchor={anchor}
      width={400}
      size={isLongList ? 'tall' : 'content'}
      onDismiss={onClose}
      footer={newCodeRow}
    >
      {header}
      {issueCodes.length === 0 && <ListMessage text={t('issueCodes.pickerEmpty')} />}
      {isLongList ? (
        <FilterableList
          filterLabel={t('issueCodes.filter')}
          filterText={filterText}
          onFilterTextChange={setFilterText}
          data={filterIssueCodes(issueCodes, filterText)}
          renderItem={({ item }) => renderRow(item)}
          noMatchesText={t('issueCodes.noMatches')}
        />
      ) : (
        issueCodes.map(renderRow)
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 50 } });
