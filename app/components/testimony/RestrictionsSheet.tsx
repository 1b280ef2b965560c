import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { Sheet } from '@/components/overlays/Sheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { FooterBar, FooterButton } from '@/components/ui/FooterBar';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import type { Restriction, Transcript } from '@/data/core/entities';
import { formatCitation } from '@/data/ranges/lineRange';
import { deleteRestrictions, restoreRestriction } from '@/features/testimony/restrictionActions';
import { loadTestimonyStatus, type LegendRange } from '@/features/testimony/TestimonyStatus';
import { formatTranscriptLabel } from '@/features/transcripts/transcriptLabels';
import { useData } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useOverlay } from '@/hooks/useOverlay';
import { useQuery } from '@/hooks/useQuery';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { RestrictionFormSheet } from './RestrictionFormSheet';

interface RestrictionsSheetProps {
  transcript: Transcript;
  onClose: () => void;
}

function formatPages({ range: { start, end } }: LegendRange): string {
  return start.page === end.page
    ? t('testimony.restriction.page', { page: start.page })
    : t('testimony.restriction.pages', { firstPage: start.page, lastPage: end.page });
}

/** A transcript's restrictions, which can be removed, and the legends that its reporter printed. */
export function RestrictionsSheet({ transcript, onClose }: RestrictionsSheetProps): ReactNode {
  const data = useData();
  const openOverlay = useOverlay();
  const { showToast } = useToast();
  const statusQuery = useQuery(loadTestimonyStatus, transcript.id);

  const openForm = useAction(() =>
    openOverlay<boolean>((close) => (
      <RestrictionFormSheet transcript={transcript} onClose={close} />
    )),
  );
  const removeRestriction = useAction(async (restriction: Restriction) => {
    await deleteRestrictions(data, [restriction]);
    showToast(t('testimony.restriction.removed'), {
      undo: () => restoreRestriction(data, restriction),
    });
  });

  function renderItem({ item }: { item: Restriction | LegendRange }): ReactElement {
    const icon = <Icon name="lock-closed-outline" size={20} color="warning" />;
    if ('text' in item) {
      const subtitle = t('testimony.restriction.printed', { text: item.text });
      return <ListRow title={formatPages(item)} subtitle={subtitle} leading={icon} />;
    }
    const extent = item.range
      ? formatCitation(item.range)
      : t('testimony.restriction.extents.transcript');
    return (
      <ListRow
        title={extent}
        subtitle={t(`testimony.levels.${item.level}`)}
        leading={icon}
        accessory={
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('testimony.restriction.remove', { extent })}
            onPress={() => removeRestriction(item)}
          />
        }
      />
    );
  }

  return (
    <Sheet
      title={t('testimony.restriction.title')}
      subtitle={formatTranscriptLabel(transcript)}
      size="tall"
      onDismiss={onClose}
      footer={
        <FooterBar>
          <FooterButton
            label={t('testimony.restriction.add')}
            icon="lock-closed-outline"
            onPress={() => openForm()}
          />
        </FooterBar>
      }
    >
      <QueryView query={statusQuery}>
        {({ legend, restrictions, printedLegends }) =>
          legend ? (
            <FlashList
              data={[...restrictions, ...printedLegends]}
              keyExtractor={(item) => ('id' in item ? item.id : formatCitation(item.range))}
              maintainVisibleContentPosition={{ disabled: true }}
              renderItem={renderItem}
            />
          ) : (
            <EmptyState
              icon="lock-open-outline"
              title={t('testimony.restriction.empty.title')}
              message={t('testimony.restriction.empty.message')}
            />
          )
        }
      </QueryView>
    </Sheet>
  );
}
