import { useMemo } from 'react';
import type { Transcript } from '@/data/core/entities';
import { listExhibitLabels } from '@/data/repositories/exhibitRepository';
import { getTranscript } from '@/data/repositories/transcriptRepository';
import { loadCaseExhibits } from '@/features/exhibits/caseExhibits';
import { createExhibitMatcher, createLinkResolver } from '@/features/exhibits/exhibitLinks';
import type { ExhibitMention } from '@/features/exhibits/findExhibitMentions';
import { useData } from '@/hooks/appContext';
import { useOverlay } from '@/hooks/useOverlay';
import { useQuery, useQueryValue } from '@/hooks/useQuery';
import { ExhibitChoiceSheet } from './ExhibitChoiceSheet';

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
