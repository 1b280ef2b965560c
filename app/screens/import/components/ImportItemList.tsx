import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useExhibitLabelPrompt } from '@/components/exhibits/useExhibitLabelPrompt';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ButtonGroup } from '@/components/ui/ButtonGroup';
import { ListMessage } from '@/components/ui/ListMessage';
import { ListToolbar } from '@/components/ui/ListToolbar';
import { Notice } from '@/components/ui/Notice';
import { useFontScale } from '@/components/ui/useFontScale';
import type { Transcript } from '@/data/core/entities';
import { SPACING } from '@/design/tokens';
import { formatExhibitOwner } from '@/features/exhibits/caseExhibits';
import {
  findDuplicateItemIds,
  isPendingExhibit,
  isReady,
  needsAttention,
  needsConversion,
  type ImportItem,
} from '@/features/file-import/importItem';
import type { ImportQueue } from '@/features/file-import/ImportQueue';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { useExhibitLinking } from '@/screens/import/hooks/useExhibitLinking';
import { ImportItemRow, MAX_INLINE_BUTTON_SCALE } from './ImportItemRow';

/** This many rows fit on a phone's screen, so they need no filter. */
const MAX_UNFILTERED_ITEM_COUNT = 6;

interface ImportItemListProps {
  queue: ImportQueue;
  transcripts: readonly Transcript[];
  header?: ReactElement;
  selectedId?: string;
  /** Keep its identity stable: each row renders again when it changes. */
  onSelectTranscript?: (item: ImportItem) => void;
}

function describeOwner(
  item: ImportItem,
  items: readonly ImportItem[],
  transcripts: readonly Transcript[],
): string | undefined {
  if (!isPendingExhibit(item) || !item.draft.isChecked || !item.draft.ownerId) return undefined;
  const { ownerId } = item.draft;
  const ownerItem = items.find(({ id }) => id === ownerId);
  const key =
    ownerItem && ownerItem.status !== 'importing' && !isReady(ownerItem) ? 'waitsFor' : 'owner';
  const owner = ownerItem?.source.name ?? formatExhibitOwner(ownerId, transcripts);
  return t(`fileImport.exhibit.${key}`, { owner });
}

function BulkAction({ message, ...buttonProps }: { message: string } & ButtonProps): ReactNode {
  const isInline = useFontScale() <= MAX_INLINE_BUTTON_SCALE;
  return (
    <ListToolbar>
      <Notice tone="warning" message={message}>
        {isInline && <Button {...buttonProps} />}
      </Notice>
      {!isInline && <Button {...buttonProps} style={{ marginTop: SPACING.sm }} />}
    </ListToolbar>
  );
}

export function ImportItemList({
  queue,
  transcripts,
  header,
  selectedId,
  onSelectTranscript,
}: ImportItemListProps): ReactNode {
  const { items, activity } = useStore(queue.store);
  const isLocked = activity?.phase === 'importing';
  const [filter, setFilter] = useState<'all' | 'attention'>('all');
  const attentionItems = items.filter(needsAttention);
  const hasFilter = items.length > MAX_UNFILTERED_ITEM_COUNT && attentionItems.length > 0;
  const duplicateIds = findDuplicateItemIds(items, transcripts);
  const conversionIds = items.filter(needsConversion).map(({ id }) => id);
  const unlinkedExhibits = attentionItems
    .filter(isPendingExhibit)
    .filter(({ draft }) => draft.ownerId === undefined);
  const canLink = transcripts.length > 0 || items.some(({ delivery }) => delivery?.hasTranscripts);
  const linkExhibits = useExhibitLinking(queue, transcripts);
  const promptForLabel = useExhibitLabelPrompt();
  const editLabel = useAction(async (item: ImportItem) => {
    if (!isPendingExhibit(item)) return;
    await promptForLabel(item.draft.label, (label) =>
      queue.updateExhibits(({ id }) => id === item.id, { label }),
    );
  });

  function getPressHandler(item: ImportItem): ((item: ImportItem) => void) | undefined {
    if (item.kind === 'transcript') return onSelectTranscript;
    return isPendingExhibit(item) && item.draft.isChecked && !isLocked ? editLabel : undefined;
  }

  const listHeader = (
    <>
      {!activity && conversionIds.length > 1 && (
        <BulkAction
          message={t('fileImport.convert.notice', { count: conversionIds.length })}
          label={t('fileImport.convert.all')}
          onPress={() => queue.answerQuestion(conversionIds, { convert: true })}
        />
      )}
      {!activity && unlinkedExhibits.length > 0 && (
        <BulkAction
          message={t('fileImport.exhibit.unlinked', { count: unlinkedExhibits.length })}
          label={t('fileImport.exhibit.linkAll', { count: unlinkedExhibits.length })}
          onPress={() => linkExhibits(unlinkedExhibits)}
        />
      )}
      {header}
    </>
  );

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
        ListHeaderComponent={listHeader}
        ListEmptyComponent={<ListMessage text={t('fileImport.filter.noneLeft')} />}
        renderItem={({ item }) => (
          <ImportItemRow
            queue={queue}
            item={item}
            isDuplicate={duplicateIds.has(item.id)}
            isSelected={item.id === selectedId}
            isLocked={isLocked}
            ownerText={describeOwner(item, items, transcripts)}
            onPress={getPressHandler(item)}
            onLink={canLink ? linkExhibits : undefined}
          />
        )}
      />
    </>
  );
}
