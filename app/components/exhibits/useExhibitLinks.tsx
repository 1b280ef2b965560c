import { useMemo, type ReactNode } from 'react';
import { Sheet } from '@/components/overlays/Sheet';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { Transcript } from '@/data/core/entities';
import { listExhibitLabels, type ExhibitLabel } from '@/data/repositories/exhibitRepository';
import { getTranscript } from '@/data/repositories/transcriptRepository';
import { formatExhibitOwner, loadCaseExhibits } from '@/features/exhibits/caseExhibits';
import { createExhibitMatcher, createLinkResolver } from '@/features/exhibits/exhibitLinks';
import type { ExhibitMention } from '@/features/exhibits/findExhibitMentions';
import { useData } from '@/hooks/appContext';
import { useOverlay } from '@/hooks/useOverlay';
import { useQuery, useQueryValue } from '@/hooks/useQuery';
import { t } from '@/i18n';

interface ExhibitChoiceSheetProps {
  exhibitNumber: string;
  candidates: readonly ExhibitLabel[];
  transcripts: readonly Transcript[];
  onClose: (exhibitId?: string) => void;
}

/** Asks which exhibit a mention means. */
function ExhibitChoiceSheet({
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

export interface ExhibitLinks {
  isLinked: (mention: ExhibitMention) => boolean;
  /** Resolves with the id of the exhibit to open, asking if several could be meant; else null. */
  chooseExhibit: (mention: ExhibitMention) => Promise<string | null>;
}

/** The result keeps its identity until the labels or owners of the case's exhibits change. */
export function useExhibitLinks({ id: transcriptId, caseId }: Transcript): ExhibitLinks {
  const { database } = useData();
  const openOverlay = useOverlay();
  const labels = useQueryValue(useQuery(listExhibitLabels, caseId));

  return useMemo(() => {
    const findMatches = createExhibitMatcher(labels ?? []);
    return {
      isLinked: (mention) => findMatches(mention).length > 0,
      async chooseExhibit(mention) {
        const transcript = await getTranscript(database, transcriptId);
        const { exhibits, transcripts } = await loadCaseExhibits(database, caseId);
        const link = createLinkResolver(transcript, exhibits, transcripts)(mention);
        if (link?.kind !== 'ambiguous') return link?.exhibit.id ?? null;
        const exhibitId = await openOverlay<string>((close) => (
          <ExhibitChoiceSheet
            exhibitNumber={mention.number}
            candidates={link.candidates}
            transcripts={transcripts}
            onClose={close}
          />
        ));
        return exhibitId ?? null;
      },
    };
  }, [database, openOverlay, labels, transcriptId, caseId]);
}
