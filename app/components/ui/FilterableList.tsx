import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ListMessage } from './ListMessage';
import { ListToolbar } from './ListToolbar';
import { SearchField } from './SearchField';

/** This many rows fit in a sheet on a phone without scrolling, so they need no filter field. */
export const MAX_UNFILTERED_ROW_COUNT = 8;

interface FilterableListProps<Item> extends FlashListProps<Item> {
  filterLabel: string;
  filterText: string;
  onFilterTextChange: (text: string) => void;
  /** A short list has no filter field. */
  isLong?: boolean;
  noMatchesText?: string;
}

/** A list below a filter field. The caller applies `filterText` to `data`. */
export function FilterableList<Item>({
  filterLabel,
  filterText,
  onFilterTextChange,
  isLong = true,
  noMatchesText,
  ...listProps
}: FilterableListProps<Item>): ReactNode {
  return (
    <>
      {(isLong || filterText !== '') && (
        <ListToolbar>
          <SearchField label={filterLabel} value={filterText} onChangeText={onFilterTextChange} />
        </ListToolbar>
      )}
      <FlashList
        // A new filter starts at the first row.
        key={filterText}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={noMatchesText ? <ListMessage text={noMatchesText} /> : null}
        {...listProps}
      />
    </>
  );
}
