import { useEditItem } from '@/components/outlines/useEditItem';
import { useOutlineActions } from '@/components/outlines/useOutlineActions';
import type { Action } from '@/components/overlays/ActionSheet';
import { Sheet } from '@/components/overlays/Sheet';
import { ColorDot } from '@/components/ui/ColorDot';
import { ListMessage } from '@/components/ui/ListMessage';
import { ListRow } from '@/components/ui/ListRow';
import type { OutlineItem } from '@/data/core/outline';
import { listLabeledIssueCodes } from '@/features/issue-codes/issueCodeScopes';
import {
  listTestimonyCitations,
  toPassage,
  type OutlineContent,
  type OutlineOrder,
} from '@/features/outlines/loadOutline';
import {
  addItemsFromIssueCode,
  deleteFromOutline,
  uncheckItems,
} from '@/features/outlines/outlineActions';
import { useData } from '@/hooks/appContext';
import { useOverlay } from '@/hooks/useOverlay';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';

type CommandName = 'addItem' | 'addFromCode' | 'stepThrough' | 'exportToWord';

/** The commands on a whole outline, and the menu that lists those without a button of their own. */
export type OutlineCommands = Record<CommandName, Action> & { menuActions: (Action | false)[] };

export function useOutlineCommands(
  { outline, items }: OutlineContent,
  order: OutlineOrder,
): OutlineCommands {
  const data = useData();
  const navigation = useAppNavigation();
  const openOverlay = useOverlay();
  const openEditor = useEditItem();
  const { showToast } = useToast();
  const listOutlineActions = useOutlineActions(() => navigation.goBack());
  const outlineId = outline.id;

  const addRow = (kind: OutlineItem['kind']): Promise<void> =>
    openEditor({ outlineId, kind }, outline.kind);

  async function addFromCode(): Promise<void> {
    const issueCodes = (await listLabeledIssueCodes(data.database, outline.caseId)).filter(
      ({ usageCount }) => usageCount > 0,
    );
    const issueCodeId = await openOverlay<string>((close) => (
      <Sheet
        title={t('outlines.addFromCode')}
        subtitle={t('outlines.addFromCodeHint')}
        onDismiss={close}
      >
        {issueCodes.length === 0 && <ListMessage text={t('outlines.noCodes')} />}
        {issueCodes.map(({ id, name, color, usageCount }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={t('common.designationCount', { count: usageCount })}
            leading={<ColorDot color={color} />}
            onPress={() => close(id)}
          />
        ))}
      </Sheet>
    ));
    if (!issueCodeId) return;
    const ids = (await addItemsFromIssueCode(data, outline, issueCodeId)).map(({ id }) => id);
    if (ids.length === 0) return showToast(t('outlines.nothingAdded'));
    showToast(t('outlines.itemsAdded', { count: ids.length }), {
      undo: () => deleteFromOutline(data, outline, 'outline_items', ids),
    });
  }

  const commands: Record<CommandName, Action> = {
    addItem: { label: t('outlines.addItem'), icon: 'add', run: () => addRow('item') },
    addFromCode: { label: t('outlines.addFromCode'), icon: 'pricetags-outline', run: addFromCode },
    stepThrough: {
      label: t('outlines.stepThrough'),
      icon: 'play-outline',
      run: () => navigation.navigate('OutlineSteps', { outlineId, order }),
    },
    exportToWord: {
      label: t('outlines.exportToWord'),
      icon: 'share-outline',
      run: () => navigation.navigate('OutlineExport', { outlineId, order }),
    },
  };
  const passages = listTestimonyCitations(items).map(toPassage);
  const menuActions: OutlineCommands['menuActions'] = [
    order === 'user' && {
      label: t('outlines.addHeading'),
      icon: 'text-outline',
      run: () => addRow('heading'),
    },
    commands.addFromCode,
    passages.length > 0 && {
      label: t('excerpts.open'),
      icon: 'documents-outline',
      run: () =>
        navigation.navigate('Excerpts', {
          caseId: outline.caseId,
          title: outline.title,
          citations: passages,
        }),
    },
    items.some(({ isChecked }) => isChecked) && {
      label: t('outlines.uncheckAll'),
      icon: 'ellipse-outline',
      run: async () =>
        showToast(t('outlines.unchecked'), { undo: await uncheckItems(data, outlineId) }),
    },
    ...listOutlineActions(outline),
  ];
  return { ...commands, menuActions };
}
