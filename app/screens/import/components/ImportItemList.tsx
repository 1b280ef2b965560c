import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { ButtonGroup } from '@/components/ui/ButtonGroup';
import { ListMessage } from '@/components/ui/ListMessage';
import { ListToolbar } from '@/components/ui/ListToolbar';
import { needsAttention, type ImportItem } from '@/features/file-import/importItem';
import type { ImportQueue } from '@/features/file-import/ImportQueue';
import { t } from '@/i18n';
import { ImportItemRow } from './ImportItemRow';

const MAX_UNFILTERED_ITEM_COUNT = 6;

interface ImportItemListProps {
  queue: ImportQueue;
  header?: ReactElement;
  duplicateIds?: ReadonlySet<string>;
  selectedId?: string;
  exhibitOwnerId?: string | null;
  /** Rows for which it returns false are not controls. By default all are. */
  isPressable?: (item: ImportItem) => boolean;
  /** Keep its identity stable: each row renders again when it changes. */
  onPress: (item: ImportItem) => void;
}

export function ImportItemList({
  queue,
  header,
  duplicateIds,
  selectedId,
  exhibitOwnerId = null,
  isPressable = () => true,
  onPress,
}: ImportItemListProps): ReactNode {
  const items = useStore(queue.store, (state) => state.items);
  const isLocked = useStore(queue.store, ({ activity }) => activity?.phase === 'importing');
  const [filter, setFilter] = useState<'all' | 'attention'>('all');
  const attentionItems = items.filter(needsAttention);
  const hasFilter = items.length > MAX_UNFILTERED_ITEM_COUNT && attentionItems.length > 0;
  return (
    <>
      {(hasFilter || filter !== 'all') && (
        <ListToolbar>
          <ButtonGroup
            label={t('fileImport.filter.label')}
            options={[
              { value: 'all', label: t('fileImport.filter.all', { total: items.length }) },
              {
                value: 'attention',
                label: t('fileImport.filter.attention', { total: attentionItems.length }),
              },
            ]}
            value={filter}
            onChange={setFilter}
          />
        </ListToolbar>
      )}
      <FlashList
        key={filter}
        data={filter === 'all' ? items : attentionItems}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListEmptyComponent={<ListMessage text={t('fileImport.filter.noneLeft')} />}
        renderItem={({ item }) => (
          <ImportItemRow
            queue={queue}
            item={item}
            isDuplicate={duplicateIds?.has(item.id) ?? false}
            isSelected={item.id === selectedId}
            isLocked={isLocked}
            exhibitOwnerId={exhibitOwnerId}
            onPress={isPressable(item) ? onPress : undefined}
          />
        )}
      />
    </>
  );
}
