import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/design/theme';
import { OVERLAY_SHADOW, RADIUS, SPACING, TOUCH_TARGET } from '@/design/tokens';
import { formatSourceLabel } from '@/features/outlines/citationLabels';
import {
  arrangeItems,
  type OutlineContent,
  type OutlineOrder,
  type OutlineRow,
} from '@/features/outlines/loadOutline';
import { useItemActions } from '@/screens/outline/hooks/useItemActions';
import { useRowDrag, type RowDrag } from '@/screens/outline/hooks/useRowDrag';
import { ItemRow } from './ItemRow';

/** The dragged row's text at the finger, and a line at the gap where it would be dropped. */
function DragOverlay({ drag, rows }: { drag: RowDrag; rows: readonly OutlineRow[] }): ReactNode {
  const styles = useStyles();
  const state = useStore(drag.store);
  const item = state && rows[state.index]?.item;
  if (!state || !item) return null;
  return (
    <View style={styles.overlay}>
      <View style={[styles.gapLine, { top: state.gapY - 2 }]} />
      <View style={[styles.draggedCard, { top: state.pointerY - TOUCH_TARGET / 2 }]}>
        <AppText isSemibold={item.kind === 'heading'} numberOfLines={1}>
          {item.text || item.citations.map(formatSourceLabel).join('; ')}
        </AppText>
      </View>
    </View>
  );
}

interface ItemListProps {
  content: OutlineContent;
  order: OutlineOrder;
  /** The list opens at this item. */
  initialItemId: string | undefined;
  selectedItemId: string | undefined;
  selectedCitationId: string | undefined;
  onSelectCitation: (citationId: string) => void;
}

export function ItemList(props: ItemListProps): ReactNode {
  const { content, order, initialItemId, selectedItemId, ...citationProps } = props;
  const styles = useStyles();
  const listRef = useRef<FlashListRef<OutlineRow>>(null);
  const drag = useRowDrag(listRef);
  const actions = useItemActions(content, order);
  const rows = useMemo(() => arrangeItems(content.items, order), [content.items, order]);

  const knownIdsRef = useRef<Set<string> | null>(null);
  useEffect(() => {
    const knownIds = knownIdsRef.current;
    knownIdsRef.current = new Set(rows.map(({ item }) => item.id));
    const index = knownIds ? rows.findIndex(({ item }) => !knownIds.has(item.id)) : -1;
    const list = listRef.current;
    if (!list || index < 0) return;
    // A row that was added or restored outside the visible part is scrolled into view.
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (index < startIndex || index >= endIndex)
      void list.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }, [rows]);

  const initialIndex = rows.findIndex(({ item }) => item.id === initialItemId);
  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={rows}
        initialScrollIndex={initialIndex > 1 ? initialIndex - 1 : undefined}
        keyExtractor={({ item }) => item.id}
        getItemType={({ item }) => item.kind}
        // Otherwise the list would follow its first visible row when that row is moved.
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: row, index }) => (
          <ItemRow
            {...citationProps}
            row={row}
            index={index}
            actions={actions}
            drag={drag}
            isMovable={order === 'user'}
            isSelected={row.item.id === selectedItemId}
          />
        )}
      />
      <DragOverlay drag={drag} rows={rows} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, overflow: 'hidden' },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  gapLine: { position: 'absolute', left: 0, right: 0, height: 3, backgroundColor: colors.primary },
  draggedCard: {
    position: 'absolute',
    left: 3 * SPACING.lg,
    right: SPACING.sm,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.overlay,
    boxShadow: OVERLAY_SHADOW,
  },
}));
