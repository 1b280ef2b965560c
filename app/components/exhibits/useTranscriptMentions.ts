import { useEffect, useState } from 'react';
import type { Transcript } from '@/data/core/entities';
import type { ExhibitMention } from '@/features/exhibits/findExhibitMentions';
import { listExhibitMentions } from '@/features/exhibits/listExhibitMentions';
import { useData } from '@/hooks/appContext';
import { useToast } from '@/hooks/useToast';

/** Scans a transcript once for each version of its text. Returns null until the scan is done. */
export function useTranscriptMentions({ id, filePath }: Transcript): ExhibitMention[] | null {
  const data = useData();
  const { showError } = useToast();
  const [result, setResult] = useState<{ filePath: string; mentions: ExhibitMention[] }>();
  useEffect(() => {
    const controller = new AbortController();
    listExhibitMentions(data, id, { signal: controller.signal }).then(
      (mentions) => setResult({ filePath, mentions }),
      showError,
    );
    return () => controller.abort();
  }, [data, id, filePath, showError]);
  return result?.filePath === filePath ? result.mentions : null;
}
