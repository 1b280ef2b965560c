import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { CountLabel } from '@/components/ui/SectionHeader';
import { t } from '@/i18n';
import type { HeadingRow } from '@/screens/search/resultRows';

interface GroupSidebarProps {
  rows: readonly HeadingRow[];
  selectedId: string | undefined;
  onSelect: (row: HeadingRow) => void;
}

/** The table of contents of the results. */
export function GroupSidebar({ rows, selectedId, onSelect }: GroupSidebarProps): ReactNode {
  return (
    <FlashList
      data={rows}
      extraData={selectedId}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item: row }) => (
        <ListRow
          title={row.title}
          subtitle={row.detail}
          isSemibold
          trailing={<CountLabel count={row.count} />}
          isSelected={row.id === selectedId}
          aria-selected={row.id === selectedId}
          accessibilityHint={t('search.groupHint')}
          onPress={() => onSelect(row)}
        />
      )}
    />
  );
}
