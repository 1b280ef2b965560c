import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { Sheet } from '@/components/overlays/Sheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { FooterBar, FooterButton } from '@/components/ui/FooterBar';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import {
  arrangeItems,
  loadOutline,
  type OutlineContent,
  type OutlineRow,
} from '@/features/outlines/loadOutline';
import { editItem } from '@/features/outlines/outlineActions';
import { useData } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useOverlay } from '@/hooks/useOverlay';
import { useQuery } from '@/hooks/useQuery';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { useAppNavigation, type RouteParams, type ScreenProps } from '@/navigation/routes';
import { Step } from './Step';

/** The list opens with this many rows above the current one. */
const LEADING_ROW_COUNT = 2;

interface ItemListSheetProps {
  rows: readonly OutlineRow[];
  currentRow: OutlineRow;
  onClose: (itemId?: string) => void;
}

function ItemListSheet({ rows, currentRow, onClose }: ItemListSheetProps): ReactNode {
  return (
    <Sheet title={t('outlines.step.list')} size="tall" onDismiss={onClose}>
      <FlashList
        data={rows}
        initialScrollIndex={Math.max(0, rows.indexOf(currentRow) - LEADING_ROW_COUNT)}
        keyExtractor={({ item }) => item.id}
        getItemType={({ item }) => item.kind}
        renderItem={({ item: { item, number } }) =>
          number === null ? (
            <SectionHeader title={item.text} />
          ) : (
            <ListRow
              title={`${number}. ${item.text}`}
              titleLineCount={2}
              isSelected={item.id === currentRow.item.id}
              accessibilityHint={item.isChecked ? t('outlines.item.checked') : undefined}
              trailing={item.isChecked && <Icon name="checkmark-circle" color="success" />}
              onPress={() => onClose(item.id)}
            />
          )
        }
      />
    </Sheet>
  );
}

function Steps(props: OutlineContent & RouteParams['OutlineSteps']): ReactNode {
  const data = useData();
  const navigation = useAppNavigation();
  const openOverlay = useOverlay();
  const { showError } = useToast();
  const rows = arrangeItems(props.items, props.order);
  const itemRows = rows.filter(({ number }) => number !== null);
  const [itemId, setItemId] = useState(itemRows.find(({ item }) => !item.isChecked)?.item.id);
  const index = Math.max(
    0,
    itemRows.findIndex(({ item }) => item.id === itemId),
  );
  const [previousRow, row, nextRow] = [itemRows[index - 1], itemRows[index], itemRows[index + 1]];

  const chooseItem = useAction(async (currentRow: OutlineRow) => {
    const chosenId = await openOverlay<string>((close) => (
      <ItemListSheet rows={rows} currentRow={currentRow} onClose={close} />
    ));
    if (chosenId) setItemId(chosenId);
  });

  if (!row) {
    return (
      <>
        <Header title={props.outline.title} />
        <EmptyState
          icon="list-outline"
          title={t('outlines.noItemsTitle')}
          message={t('outlines.noItemsMessage')}
        />
      </>
    );
  }

  const { item } = row;
  const setChecked = (isChecked: boolean): Promise<void> =>
    editItem(data, item.id, { isChecked }).catch(showError);
  const heading = rows.slice(0, rows.indexOf(row)).findLast(({ number }) => number === null);

  // Does not await the write, so that the user can continue even if the disk is full.
  function checkAndAdvance(): void {
    void setChecked(true);
    if (nextRow) setItemId(nextRow.item.id);
    else navigation.goBack();
  }

  return (
    <>
      <Header
        title={props.outline.title}
        subtitle={t('outlines.step.position', { number: index + 1, count: itemRows.length })}
      >
        <IconButton
          icon={item.isChecked ? 'checkmark-circle' : 'checkmark-circle-outline'}
          color={item.isChecked ? 'success' : 'text'}
          label={t(item.isChecked ? 'outlines.item.uncheck' : 'outlines.item.check')}
          onPress={() => setChecked(!item.isChecked)}
        />
        <IconButton
          icon="list-outline"
          label={t('outlines.step.list')}
          onPress={() => chooseItem(row)}
        />
      </Header>
      <Step key={item.id} item={item} heading={heading?.item.text} />
      <FooterBar>
        <FooterButton
          label={t('outlines.step.previous')}
          variant="secondary"
          disabled={!previousRow}
          onPress={() => setItemId(previousRow?.item.id)}
        />
        <FooterButton
          label={t('outlines.step.skip')}
          variant="secondary"
          disabled={!nextRow}
          onPress={() => setItemId(nextRow?.item.id)}
        />
        <FooterButton
          label={t(nextRow ? 'outlines.step.next' : 'outlines.step.finish')}
          icon="checkmark"
          onPress={checkAndAdvance}
        />
      </FooterBar>
    </>
  );
}

/** Shows one item at a time, for use in court. It starts at the first item that is not checked. */
export function OutlineStepsScreen({ route: { params } }: ScreenProps<'OutlineSteps'>): ReactNode {
  const contentQuery = useQuery(loadOutline, params.outlineId);
  useScreenAwake();
  return (
    <Screen>
      {!contentQuery.value && <Header title="" />}
      <QueryView query={contentQuery}>{(content) => <Steps {...content} {...params} />}</QueryView>
    </Screen>
  );
}
