import { compact } from 'es-toolkit';
import { AccessibilityInfo } from 'react-native';
import { useEditItem } from '@/components/outlines/useEditItem';
import { useDeleteFromOutline } from '@/components/outlines/useOutlineActions';
import { useTypeCitations } from '@/components/outlines/useTypeCitations';
import type { Action } from '@/components/overlays/ActionSheet';
import { useDialogs } from '@/components/overlays/useDialogs';
import { UserFacingError } from '@/data/core/errors';
import {
  toPassage,
  type OutlineContent,
  type OutlineOrder,
  type ResolvedItem,
} from '@/features/outlines/loadOutline';
import { addCitations, editItem, moveItems } from '@/features/outlines/outlineActions';
import {
  planNumberMove,
  planRowMove,
  planSectionMove,
  type Move,
} from '@/features/outlines/planMove';
import { useData } from '@/hooks/appContext';
import { t } from '@/i18n';

export interface ItemActions {
  editText: (item: ResolvedItem) => Promise<void>;
  addCitation: (item: ResolvedItem) => Promise<unknown>;
  dropRow: (index: number, gapIndex: number) => Promise<void>;
  /** The same list serves the item's menu and a screen reader's actions. */
  listActions: (item: ResolvedItem) => Action[];
}

export function useItemActions(
  { outline, items }: OutlineContent,
  order: OutlineOrder,
): ItemActions {
  const data = useData();
  const openEditor = useEditItem();
  const typeCitations = useTypeCitations();
  const { promptForText } = useDialogs();
  const deleteRow = useDeleteFromOutline();
  const outlineId = outline.id;

  const editText = (item: ResolvedItem): Promise<void> => openEditor(item, outline.kind);

  const addCitation = (item: ResolvedItem): Promise<unknown> =>
    typeCitations({
      caseId: outline.caseId,
      title: t('outlines.citation.add'),
      confirmLabel: t('outlines.citation.confirm'),
      onSubmit: (sources) =>
        addCitations(
          data,
          item.id,
          sources.map((source) =>
            source.kind === 'exhibit' ? { exhibitId: source.exhibit.id } : toPassage(source),
          ),
        ),
    });

  async function applyMove(move: Move | null): Promise<void> {
    if (!move) return;
    await moveItems(data, outlineId, move.itemIds, move.nextItemId);
    AccessibilityInfo.announceForAccessibility(t('outlines.item.moved'));
  }

  function promptForNumber(index: number): Promise<void> {
    const count = items.filter(({ kind }) => kind === 'item').length;
    return promptForText({
      title: t('outlines.item.moveTitle'),
      label: t('outlines.item.moveToLabel', { count }),
      confirmLabel: t('outlines.item.move'),
      inputProps: { keyboardType: 'number-pad' },
      async onSubmit(text) {
        const number = Number(text);
        if (!Number.isInteger(number) || number < 1 || number > count) {
          const message = `Invalid item number: text ${text} is not between 1 and count ${count}`;
          throw new UserFacingError(message, t('outlines.errors.number', { count }));
        }
        await applyMove(planNumberMove(items, index, number));
      },
    });
  }

  function listMoveActions(item: ResolvedItem, index: number): Action[] {
    const isHeading = item.kind === 'heading';
    const moves = [
      ['moveUp', 'arrow-up', planRowMove(items, index, index - 1)],
      ['moveDown', 'arrow-down', planRowMove(items, index, index + 2)],
      ['moveSectionUp', 'chevron-up', isHeading && planSectionMove(items, index, -1)],
      ['moveSectionDown', 'chevron-down', isHeading && planSectionMove(items, index, 1)],
    ] as const;
    return compact<Action | false | null>([
      ...moves.map(
        ([name, icon, move]) =>
          move && { label: t(`outlines.item.${name}`), icon, run: () => applyMove(move) },
      ),
      !isHeading && {
        label: t('outlines.item.moveTo'),
        icon: 'swap-vertical-outline',
        run: () => promptForNumber(index),
      },
      {
        label: t('outlines.item.addBelow'),
        icon: 'add',
        run: () => openEditor({ outlineId, kind: 'item', previousItemId: item.id }, outline.kind),
      },
      {
        label: t('outlines.item.addHeadingAbove'),
        icon: 'text-outline',
        run() {
          const previousItemId = items[index - 1]?.id ?? null;
          return openEditor({ outlineId, kind: 'heading', previousItemId }, outline.kind);
        },
      },
    ]);
  }

  function listActions(item: ResolvedItem): Action[] {
    const isItem = item.kind === 'item';
    const deletedMessage = t(isItem ? 'outlines.item.deleted' : 'outlines.item.headingDeleted');
    return compact<Action | false>([
      { label: t('common.edit'), icon: 'pencil-outline', run: () => editText(item) },
      ...(order === 'user' ? listMoveActions(item, items.indexOf(item)) : []),
      isItem && {
        label: t(item.isChecked ? 'outlines.item.uncheck' : 'outlines.item.check'),
        icon: 'checkmark-circle-outline',
        run: () => editItem(data, item.id, { isChecked: !item.isChecked }),
      },
      {
        label: t('common.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        run: () => deleteRow(outline, 'outline_items', item.id, deletedMessage),
      },
    ]);
  }

  return {
    editText,
    addCitation,
    dropRow: (index, gapIndex) => applyMove(planRowMove(items, index, gapIndex)),
    listActions,
  };
}
