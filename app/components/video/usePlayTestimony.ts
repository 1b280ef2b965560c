import type { Transcript } from '@/data/core/entities';
import type { LineRange } from '@/data/ranges/lineRange';
import { listPlayableTranscriptIds } from '@/data/repositories/recordingRepository';
import { formatUndatedCitation } from '@/features/citations/formatBriefCitation';
import { useQuery, useQueryValue } from '@/hooks/useQuery';
import { useAppNavigation } from '@/navigation/routes';

interface Testimony {
  transcript: Transcript;
  range: LineRange;
}

/** `hasVideo` says whether to offer `playTestimony`, which plays a range on a screen of its own. */
export function usePlayTestimony(caseId: string): {
  hasVideo: (testimony: Testimony) => boolean;
  playTestimony: (testimony: Testimony) => void;
} {
  const navigation = useAppNavigation();
  const transcriptIds = useQueryValue(useQuery(listPlayableTranscriptIds, caseId)) ?? [];
  return {
    hasVideo: ({ transcript }) => transcriptIds.includes(transcript.id),
    playTestimony: ({ transcript, range }) =>
      navigation.navigate('Clips', {
        caseId,
        title: formatUndatedCitation(transcript, range),
        citations: [{ transcriptId: transcript.id, range }],
      }),
  };
}
