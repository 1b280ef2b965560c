import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { FieldButton } from '@/components/ui/FieldButton';
import { FormSection } from '@/components/ui/FormSection';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Transcript } from '@/data/core/entities';
import { MAX_FORM_WIDTH, SPACING } from '@/design/tokens';
import { formatExhibitOwner } from '@/features/exhibits/caseExhibits';
import { isPendingExhibit } from '@/features/file-import/importItem';
import type { ImportQueue } from '@/features/file-import/ImportQueue';
import { t } from '@/i18n';
import { getSharedOwnerId, useExhibitLinking } from '@/screens/import/hooks/useExhibitLinking';
import { ImportItemList } from './ImportItemList';

interface ExhibitItemsProps {
  queue: ImportQueue;
  transcripts: readonly Transcript[];
}

/** A list without transcripts, below a field that links all of its exhibits at once. */
export function ExhibitItems({ queue, transcripts }: ExhibitItemsProps): ReactNode {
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

const styles = StyleSheet.create({ owner: { maxWidth: MAX_FORM_WIDTH, padding: SPACING.lg } });
