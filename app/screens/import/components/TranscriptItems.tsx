import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { FooterBar, FooterButton, FooterError } from '@/components/ui/FooterBar';
import { Sheet } from '@/components/overlays/Sheet';
import { useTextSizeClass } from '@/components/ui/useTextSizeClass';
import type { Transcript } from '@/data/core/entities';
import { createStyles } from '@/design/theme';
import type { ImportItem } from '@/features/file-import/importItem';
import type { ImportQueue } from '@/features/file-import/ImportQueue';
import { useAction } from '@/hooks/useAction';
import { useOverlay } from '@/hooks/useOverlay';
import { t } from '@/i18n';
import { ImportItemList } from './ImportItemList';
import { TranscriptPanel } from './TranscriptPanel';

interface TranscriptItemsProps {
  queue: ImportQueue;
  transcripts: readonly Transcript[];
}

/** One file shows its confirm step. Several show a list, with that step beside it or in a sheet. */
export function TranscriptItems({ queue, transcripts }: TranscriptItemsProps): ReactNode {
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

const useStyles = createStyles(({ colors }) => ({
  columns: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  sideList: { width: '44%', maxWidth: 460, borderRightWidth: 1, borderRightColor: colors.border },
}));
