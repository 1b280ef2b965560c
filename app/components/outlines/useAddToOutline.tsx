import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '@/components/overlays/Sheet';
import { AppText } from '@/components/ui/AppText';
import { FilterableList } from '@/components/ui/FilterableList';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { OptionPicker } from '@/components/ui/OptionPicker';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getNameKey } from '@/data/core/names';
import type { Outline } from '@/data/core/outline';
import { listOutlines } from '@/data/repositories/outlineRepository';
import { getTranscript } from '@/data/repositories/transcriptRepository';
import { SPACING } from '@/design/tokens';
import { formatSourceLabel } from '@/features/outlines/citationLabels';
import { arrangeItems, loadOutline } from '@/features/outlines/loadOutline';
import {
  addCitations,
  addItems,
  deleteFromOutline,
  type Passage,
} from '@/features/outlines/outlineActions';
import { useData, useSettings } from '@/hooks/appContext';
import { useOverlay } from '@/hooks/useOverlay';
import { useQuery } from '@/hooks/useQuery';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { useEditItem } from './useEditItem';
import { useOutlineForm } from './useOutlineForm';

// A shorter list fits in the sheet without scrolling.
const MIN_FILTERED_ITEM_COUNT = 8;

/** `itemId` is null for a new item. */
interface Destination {
  outline: Outline;
  itemId: string | null;
}

interface DestinationSheetProps {
  citation: string;
  outlines: readonly Outline[];
  initialOutline: Outline;
  onClose: (destination?: Destination) => void;
}

function DestinationSheet(props: DestinationSheetProps): ReactNode {
  const { citation, outlines, initialOutline, onClose } = props;
  const showOutlineForm = useOutlineForm();
  const [outlineId, setOutlineId] = useState(initialOutline.id);
  const [filterText, setFilterText] = useState('');
  const contentQuery = useQuery(loadOutline, outlineId);

  async function addToNewOutline(): Promise<void> {
    const outline = await showOutlineForm({ caseId: initialOutline.caseId });
    if (outline) onClose({ outline, itemId: null });
  }

  return (
    <Sheet title={t('outlines.add.title')} subtitle={citation} size="tall" onDismiss={onClose}>
      <View style={styles.pickerRow}>
        <View style={styles.picker}>
          <OptionPicker
            label={t('outlines.add.changeOutline')}
            options={outlines.map(({ id, title }) => ({ value: id, label: title }))}
            value={outlineId}
            onChange={setOutlineId}
          />
        </View>
        <IconButton icon="add" label={t('outlines.newOutline')} onPress={addToNewOutline} />
      </View>
      <QueryView query={contentQuery}>
        {({ outline, items }) => (
          <FilterableList
            filterLabel={t('outlines.add.filter')}
            filterText={filterText}
            onFilterTextChange={setFilterText}
            isLong={items.length >= MIN_FILTERED_ITEM_COUNT}
            data={arrangeItems(items, 'user').filter(({ item }) =>
              getNameKey(item.text).includes(getNameKey(filterText)),
            )}
            keyExtractor={({ item }) => item.id}
            getItemType={({ item }) => item.kind}
            ListHeaderComponent={
              <ListRow
                title={t('outlines.item.newItem')}
                titleColor="primary"
                isSemibold
                leading={<Icon name="add-circle-outline" color="primary" />}
                onPress={() => onClose({ outline, itemId: null })}
              />
            }
            renderItem={({ item: { item, number } }) =>
              number === null ? (
                <SectionHeader title={item.text} />
              ) : (
                <ListRow
                  title={item.text || t('outlines.item.name', { number })}
                  titleLineCount={2}
                  isSemibold={false}
                  subtitle={item.citations.map(formatSourceLabel).join('; ') || undefined}
                  leading={
                    <AppText isSemibold color="textSecondary" style={styles.number}>
                      {number}
                    </AppText>
                  }
                  onPress={() => onClose({ outline, itemId: item.id })}
                />
              )
            }
          />
        )}
      </QueryView>
    </Sheet>
  );
}

/**
 * Returns a function that cites a passage in an item of the user's choice, or in a new item with
 * `text`. It resolves with false if the user cancels.
 */
export function useAddToOutline(): (passage: Passage, text?: string | null) => Promise<boolean> {
  const data = useData();
  const openOverlay = useOverlay();
  const showOutlineForm = useOutlineForm();
  const editItem = useEditItem();
  const { showToast } = useToast();
  const lastOutlineId = useSettings((settings) => settings.lastOutlineId);
  const updateSettings = useSettings((settings) => settings.updateSettings);

  async function chooseDestination(
    caseId: string,
    citation: string,
  ): Promise<Destination | undefined> {
    const outlines = await listOutlines(data.database, caseId);
    const initialOutline = outlines.find(({ id }) => id === lastOutlineId) ?? outlines[0];
    if (!initialOutline) {
      const outline = await showOutlineForm({ caseId });
      return outline && { outline, itemId: null };
    }
    const props = { citation, outlines, initialOutline };
    return openOverlay((close) => <DestinationSheet {...props} onClose={close} />);
  }

  return async ({ transcriptId, range }, text) => {
    const transcript = await getTranscript(data.database, transcriptId);
    const citation = formatSourceLabel({ kind: 'testimony', transcript, range });
    const destination = await chooseDestination(transcript.caseId, citation);
    if (!destination) return false;
    const { outline, itemId } = destination;
    const targets = [{ transcriptId, range }];

    const items = itemId
      ? []
      : await addItems(data, outline.id, [{ kind: 'item', text: text ?? '', targets }]);
    const citations = itemId ? await addCitations(data, itemId, targets) : [];
    if (items[0]) await editItem(items[0], outline.kind, citation);
    const ids = [...items, ...citations].map(({ id }) => id);
    const table = itemId ? 'outline_citations' : 'outline_items';
    if (ids.length === 0) showToast(t('outlines.add.alreadyCited'));
    else
      showToast(t('outlines.add.added'), {
        undo: () => deleteFromOutline(data, outline, table, ids),
      });
    await updateSettings({ lastOutlineId: outline.id });
    return true;
  };
}

const styles = StyleSheet.create({
  pickerRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  picker: { flex: 1 },
  number: { minWidth: 22, textAlign: 'center' },
});
