import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Sheet } from '@/components/overlays/Sheet';
import { FieldButton } from '@/components/ui/FieldButton';
import { FooterBar, FooterButton, FooterError } from '@/components/ui/FooterBar';
import { FormSection } from '@/components/ui/FormSection';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useTextSizeClass } from '@/components/ui/useTextSizeClass';
import type { Transcript } from '@/data/core/entities';
import { createStyles } from '@/design/theme';
import { MAX_FORM_WIDTH, SPACING } from '@/design/tokens';
import { formatExhibitOwner } from '@/features/exhibits/caseExhibits';
import { isPendingExhibit, type ImportItem } from '@/features/file-import/importItem';
import type { ImportQueue } from '@/features/file-import/ImportQueue';
import { useAction } from '@/hooks/useAction';
import { useOverlay } from '@/hooks/useOverlay';
import { t } from '@/i18n';
import { getSharedOwnerId, useExhibitLinking } from '@/screens/import/hooks/useExhibitLinking';
import { ImportItemList } from './ImportItemList';
import { TranscriptPanel } from './TranscriptPanel';

interface ImportItemsProps {
  queue: ImportQueue;
  transcripts: readonly Transcript[];
}

/** A list without transcripts, below a field that links all of its exhibits at once. */
function ExhibitItems({ queue, transcripts }: ImportItemsProps): ReactNode {
  const styles = useStyles();
  const { items, activity } = useStore(queue.store);
  const linkExhibits = useExhibitLinking(queue, transcripts);
  const exhibits = items.filter(isPendingExhibit);
  const ownerId = getSharedOwnerId(exhibits);

  const header = (
    <>
      {transcripts.length > 0 && (
        <View style={styles.owner}>
          <FormSection title={t('exhibits.linkedTo')} hint={t('fileImport.exhibit.ownerHint')}>
            <FieldButton
              label={t('exhibits.linkedTo')}
              text={ownerId === undefined ? null : formatExhibitOwner(ownerId, transcripts)}
              placeholder={
                exhibits.length > 1
                  ? t('fileImport.exhibit.variousOwners')
                  : t('fileImport.details.noDate')
              }
              disabled={activity !== null || exhibits.length === 0}
              onPress={() => linkExhibits(exhibits)}
            />
          </FormSection>
        </View>
      )}
      <SectionHeader
        title={t('fileImport.exhibit.labels')}
        detail={t('fileImport.exhibit.labelsHint')}
      />
    </>
  );
  return <ImportItemList queue={queue} transcripts={transcripts} header={header} />;
}

/** One file shows its confirm step. Several show a list, with that step beside it or in a sheet. */
function TranscriptItems({ queue, transcripts }: ImportItemsProps): ReactNode {
  const styles = useStyles();
  const { isCompact } = useTextSizeClass();
  const openOverlay = useOverlay();
  const items = useStore(queue.store, (state) => state.items);
  const [selectedId, setSelectedId] = useState<string>();
  const isBusy = useStore(queue.store, ({ activity }) => activity !== null);
  const transcriptItems = items.filter(({ kind }) => kind === 'transcript');
  const defaultItem =
    (isBusy ? null : transcriptItems.find(({ status }) => status !== 'imported')) ??
    transcriptItems[0];
  const shownItem = items.find(({ id }) => id === selectedId) ?? defaultItem;
  const hasList = items.length > 1;
  const hasPanel = !hasList || !isCompact;

  const selectItem = useAction(async ({ id }: ImportItem) => {
    setSelectedId(id);
    if (hasPanel) return;
    await openOverlay((close) => (
      <Sheet
        title={t('fileImport.panel.details')}
        size="full"
        onDismiss={close}
        footer={
          <FooterBar>
            <FooterButton label={t('common.done')} onPress={() => close()} />
          </FooterBar>
        }
      >
        <TranscriptPanel queue={queue} itemId={id} transcripts={transcripts} />
      </Sheet>
    ));
  });

  return (
    <View style={styles.columns}>
      {hasList && (
        <View style={hasPanel ? styles.sideList : styles.fill}>
          <ImportItemList
            queue={queue}
            transcripts={transcripts}
            selectedId={hasPanel ? shownItem?.id : undefined}
            onSelectTranscript={selectItem}
          />
        </View>
      )}
      {hasPanel && shownItem && (
        <View style={styles.fill}>
          <TranscriptPanel
            key={shownItem.id}
            queue={queue}
            itemId={shownItem.id}
            transcripts={transcripts}
          />
          {/* Without a list, no row shows why saving failed. */}
          {!hasList && shownItem.status === 'valid' && (
            <FooterError message={shownItem.errorMessage} />
          )}
        </View>
      )}
    </View>
  );
}

export function ImportItems(props: ImportItemsProps): ReactNode {
  const hasTranscripts = useStore(props.queue.store, ({ items }) =>
    items.some(({ kind }) => kind === 'transcript'),
  );
  return hasTranscripts ? <TranscriptItems {...props} /> : <ExhibitItems {...props} />;
}

const useStyles = createStyles(({ colors }) => ({
  columns: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  owner: { maxWidth: MAX_FORM_WIDTH, padding: SPACING.lg },
  sideList: { width: '44%', maxWidth: 460, borderRightWidth: 1, borderRightColor: colors.border },
}));
