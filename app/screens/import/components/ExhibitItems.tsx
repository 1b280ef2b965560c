import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ExhibitOwnerSheet } from '@/components/exhibits/ExhibitOwnerSheet';
import { useExhibitLabelPrompt } from '@/components/exhibits/useExhibitLabelPrompt';
import { FieldButton } from '@/components/ui/FieldButton';
import { FormSection } from '@/components/ui/FormSection';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Transcript } from '@/data/core/entities';
import { MAX_FORM_WIDTH, SPACING } from '@/design/tokens';
import { formatExhibitOwner } from '@/features/exhibits/caseExhibits';
import type { ImportItem } from '@/features/file-import/importItem';
import type { ImportQueue } from '@/features/file-import/ImportQueue';
import { useAction } from '@/hooks/useAction';
import { useOverlay } from '@/hooks/useOverlay';
import { t } from '@/i18n';
import { ImportItemList } from './ImportItemList';

interface ExhibitItemsProps {
  queue: ImportQueue;
  transcripts: readonly Transcript[];
  /** The transcript that the exhibits will belong to, or null for the whole case. */
  ownerId: string | null;
  onChangeOwner: (ownerId: string | null) => void;
}

export function ExhibitItems({
  queue,
  transcripts,
  ownerId,
  onChangeOwner,
}: ExhibitItemsProps): ReactNode {
  const openOverlay = useOverlay();
  const promptForLabel = useExhibitLabelPrompt();
  const isImporting = useStore(queue.store, ({ activity }) => activity?.phase === 'importing');
  const chooseOwner = useAction(async () => {
    const newOwnerId = await openOverlay<string | null>((close) => (
      <ExhibitOwnerSheet transcripts={transcripts} transcriptId={ownerId} onClose={close} />
    ));
    if (newOwnerId !== undefined) onChangeOwner(newOwnerId);
  });
  const editLabel = useAction(async (item: ImportItem) => {
    if (item.status !== 'valid' || item.draft.kind !== 'exhibit') return;
    await promptForLabel(item.draft.label, (label) =>
      queue.updateDraft(item.id, { kind: 'exhibit', label }),
    );
  });

  const header = (
    <>
      {transcripts.length > 0 && (
        <View style={styles.owner}>
          <FormSection title={t('exhibits.linkedTo')} hint={t('fileImport.exhibit.ownerHint')}>
            <FieldButton
              label={t('exhibits.linkedTo')}
              text={formatExhibitOwner(ownerId, transcripts)}
              disabled={isImporting}
              onPress={chooseOwner}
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
  return (
    <ImportItemList
      queue={queue}
      header={header}
      exhibitOwnerId={ownerId}
      isPressable={({ status }) => status === 'valid' && !isImporting}
      onPress={editLabel}
    />
  );
}

const styles = StyleSheet.create({ owner: { maxWidth: MAX_FORM_WIDTH, padding: SPACING.lg } });
