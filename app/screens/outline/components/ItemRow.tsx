import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { CitationChip, ItemChip } from '@/components/outlines/CitationChip';
import { getAnchor } from '@/components/overlays/Sheet';
import { useDialogs } from '@/components/overlays/useDialogs';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles } from '@/design/theme';
import { getTint, SPACING, TOUCH_TARGET } from '@/design/tokens';
import type { OutlineRow } from '@/features/outlines/loadOutline';
import { formatPartialDate } from '@/features/outlines/partialDates';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import type { ItemActions } from '@/screens/outline/hooks/useItemActions';
import type { RowDrag } from '@/screens/outline/hooks/useRowDrag';

// Below the distance at which the list starts to scroll, so that the handle gets the drag.
const DRAG_THRESHOLD = 3;

interface ItemRowProps {
  row: OutlineRow;
  index: number;
  actions: ItemActions;
  drag: RowDrag;
  /** False in the order by date. */
  isMovable: boolean;
  isSelected: boolean;
  selectedCitationId: string | undefined;
  onSelectCitation: (citationId: string) => void;
}

export function ItemRow(props: ItemRowProps): ReactNode {
  const { row, index, actions, drag, isMovable, isSelected } = props;
  const { item, number } = row;
  const styles = useStyles();
  const { showActions } = useDialogs();
  const isDragged = useStore(drag.store, (state) => state?.index === index);
  const runAction = useAction(async (action: () => unknown) => action());
  if (number === null && !isMovable) return <SectionHeader title={item.text} />;

  const name = number === null ? t('outlines.item.heading') : t('outlines.item.name', { number });
  const actionList = actions.listActions(item);
  const showMenu = (event: GestureResponderEvent): Promise<void> =>
    showActions({
      title: name,
      subtitle: item.text || undefined,
      anchor: getAnchor(event),
      actions: actionList,
    });
  const editText = (): Promise<void> => runAction(() => actions.editText(item));
  const addCitation = (): Promise<void> => runAction(() => actions.addCitation(item));
  const gesture = Gesture.Pan()
    .enabled(isMovable)
    .runOnJS(true)
    .minDistance(DRAG_THRESHOLD)
    .onBegin(({ absoluteY }) => drag.recordPress(absoluteY))
    .onStart(() => drag.start(index))
    .onUpdate(({ absoluteY }) => drag.updatePointer(absoluteY))
    .onEnd((_event, isCompleted) => {
      // By now this row can have been recycled, so the index comes from the drag.
      const state = drag.stop();
      if (state && isCompleted) void runAction(() => actions.dropRow(state.index, state.gapIndex));
    });

  return (
    <View
      style={[
        styles.row,
        number === null && styles.headingRow,
        isSelected && styles.selectedRow,
        isDragged && styles.draggedRow,
      ]}
    >
      <Touchable
        aria-label={compact([name, item.text, item.isChecked && t('outlines.item.checked')]).join(
          ', ',
        )}
        accessibilityActions={actionList.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          runAction(() => actionList.find(({ label }) => label === nativeEvent.actionName)?.run())
        }
        feedback="fade"
        onPress={editText}
        onLongPress={showMenu}
        style={styles.textRow}
      >
        {number !== null && (
          <View style={styles.number}>
            <AppText isSemibold color={item.isChecked ? 'success' : 'textSecondary'}>
              {number}
            </AppText>
          </View>
        )}
        <AppText
          isSemibold={number === null}
          color={item.text === '' || item.isChecked ? 'textSecondary' : 'text'}
          style={styles.text}
        >
          {item.text || t('outlines.item.noText')}
        </AppText>
        {item.isChecked && <Icon name="checkmark-circle" size={20} color="success" />}
      </Touchable>
      {number !== null && (
        <View style={styles.chips}>
          {item.date !== null && (
            <ItemChip
              label={formatPartialDate(item.date)}
              icon="calendar-outline"
              tone="neutral"
              onPress={editText}
            />
          )}
          {item.citations.map((citation, citationIndex) => (
            <CitationChip
              key={citationIndex}
              source={citation}
              isSelected={citation.id === props.selectedCitationId}
              onPress={() => props.onSelectCitation(citation.id)}
            />
          ))}
          {item.citations.length === 0 && (
            <ItemChip label={t('outlines.item.noCitation')} tone="warning" onPress={addCitation} />
          )}
          <IconButton
            icon="add-circle-outline"
            color="primary"
            label={t('outlines.citation.addTo', { number })}
            onPress={addCitation}
            style={styles.addButton}
          />
        </View>
      )}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.handle}>
          <IconButton
            icon={isMovable ? 'reorder-two-outline' : 'ellipsis-horizontal'}
            color="textSecondary"
            label={t('outlines.item.options', { name: number === null ? item.text : name })}
            onPress={showMenu}
          />
        </View>
      </GestureDetector>
    </View>
  );
}

const NUMBER_WIDTH = 34;

const useStyles = createStyles(({ colors }) => ({
  row: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  headingRow: { backgroundColor: colors.surface },
  selectedRow: { backgroundColor: getTint(colors.primary, 0.04) },
  draggedRow: { opacity: 0.35 },
  textRow: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    marginRight: TOUCH_TARGET,
    paddingVertical: 11,
  },
  number: { minWidth: NUMBER_WIDTH, paddingRight: SPACING.xs },
  text: { flex: 1 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginTop: -10,
    paddingLeft: NUMBER_WIDTH,
    paddingBottom: SPACING.xs,
  },
  addButton: { marginLeft: -6 },
  handle: { position: 'absolute', top: 0, right: SPACING.xs },
}));
