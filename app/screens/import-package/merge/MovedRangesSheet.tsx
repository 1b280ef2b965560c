import { FlashList } from '@shopify/flash-list';
import { partition } from 'es-toolkit';
import { useMemo, useState, type ReactNode } from 'react';
import { Sheet } from '@/components/overlays/Sheet';
import { MatchRow } from '@/components/transcript-replace/MatchRow';
import { FooterBar, FooterButton } from '@/components/ui/FooterBar';
import type { MovedRange } from '@/features/merging/planMerge';
import {
  getOutcome,
  needsReview,
  withResolution,
  type ResolutionsById,
} from '@/features/transcript-replace/resolutions';
import { formatTranscriptLabel } from '@/features/transcripts/transcriptLabels';
import { t } from '@/i18n';

interface MovedRangesSheetProps {
  movedRanges: readonly MovedRange[];
  initialResolutions: ResolutionsById;
  onClose: (resolutions: ResolutionsById) => void;
}

/** Replace's review, for the sender's ranges on a version that this case has replaced or renumbered. */
export function MovedRangesSheet({
  movedRanges,
  initialResolutions,
  onClose,
}: MovedRangesSheetProps): ReactNode {
  const [resolutions, setResolutions] = useState(initialResolutions);
  const items = useMemo(() => partition(movedRanges, needsReview).flat(), [movedRanges]);
  const count = items.filter((item) => getOutcome(item, resolutions) === null).length;

  return (
    <Sheet
      title={t('merging.sections.moved')}
      subtitle={t('merging.moved.subtitle')}
      size="full"
      width={820}
      onDismiss={() => onClose(resolutions)}
      footer={
        <FooterBar status={count > 0 ? t('merging.moved.toPlace', { count }) : undefined}>
          <FooterButton label={t('common.done')} onPress={() => onClose(resolutions)} />
        </FooterBar>
      }
    >
      <FlashList
        data={items}
        extraData={resolutions}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <MatchRow
            item={item}
            alignment={item.transcriptMatch.alignment}
            transcriptLabel={formatTranscriptLabel(item.transcriptMatch.transcript)}
            oldVersionLabel={t('merging.moved.theirVersion')}
            newVersionLabel={t('merging.moved.yourVersion')}
            isIncoming
            resolution={resolutions.get(item.record.id) ?? null}
            onResolve={(resolution) =>
              setResolutions((current) => withResolution(current, item, resolution))
            }
          />
        )}
      />
    </Sheet>
  );
}
