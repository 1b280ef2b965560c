import type { ReactNode } from 'react';
import type { Transcript } from '@/data/core/entities';
import type { ExhibitLabel } from '@/data/repositories/exhibitRepository';
import { formatExhibitOwner } from '@/features/exhibits/caseExhibits';
import { t } from '@/i18n';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/overlays/Sheet';

interface ExhibitChoiceSheetProps {
  exhibitNumber: string;
  candidates: readonly ExhibitLabel[];
  transcripts: readonly Transcript[];
  onClose: (exhibitId?: string) => void;
}

/** Asks which exhibit a mention means. */
export function ExhibitChoiceSheet({
  exhibitNumber,
  candidates,
  transcripts,
  onClose,
}: ExhibitChoiceSheetProps): ReactNode {
  const count = candidates.length;
  return (
    <Sheet
      title={t('exhibits.choice.title', { count, number: exhibitNumber })}
      subtitle={t('exhibits.choice.message', { count })}
      onDismiss={onClose}
    >
      {candidates.map(({ id, label, transcriptId }, index) => {
        const owner = formatExhibitOwner(transcriptId, transcripts);
        return (
          <ListRow
            key={id}
            title={label}
            subtitle={owner}
            aria-label={`${label}, ${owner}`}
            leading={<IconTile icon="document-outline" />}
            hasSeparator={index < count - 1}
            onPress={() => onClose(id)}
          />
        );
      })}
    </Sheet>
  );
}
