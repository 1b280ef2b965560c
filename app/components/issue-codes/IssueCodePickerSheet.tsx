import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IssueCode } from '@/data/core/entities';
import type { IssueCodeWithUsage } from '@/data/repositories/issueCodeRepository';
import {
  filterIssueCodes,
  MAX_UNFILTERED_CODE_COUNT,
} from '@/features/issue-codes/filterIssueCodes';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { ColorDot } from '@/components/ui/ColorDot';
import { FilterableList } from '@/components/ui/FilterableList';
import { Icon } from '@/components/ui/Icon';
import { ListMessage } from '@/components/ui/ListMessage';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet, type Anchor } from '@/components/overlays/Sheet';
import { CountLabel } from '@/components/ui/SectionHeader';

interface IssueCodePickerSheetProps {
  title: string;
  anchor?: Anchor;
  header?: ReactNode;
  issueCodes: readonly IssueCodeWithUsage[];
  onCreateCode: (typedName: string) => Promise<IssueCode | undefined>;
  onClose: (issueCode?: IssueCode) => void;
}

export function IssueCodePickerSheet({
  title,
  anchor,
  header,
  issueCodes,
  onCreateCode,
  onClose,
}: IssueCodePickerSheetProps): ReactNode {
  const [filterText, setFilterText] = useState('');
  const name = filterText.trim();
  const isLongList = issueCodes.length > MAX_UNFILTERED_CODE_COUNT;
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

const styles = StyleSheet.create({
  row: { minHeight: 50 },
});
