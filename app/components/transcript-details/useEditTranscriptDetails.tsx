import type { Transcript } from '@/data/core/entities';
import { useOverlay } from '@/hooks/useOverlay';
import { EditDetailsSheet } from './EditDetailsSheet';

/** Returns the function that shows the form for a transcript's name, date, volume and kind. */
export function useEditTranscriptDetails(): (transcript: Transcript) => Promise<void> {
  const openOverlay = useOverlay();
  return (transcript) =>
    openOverlay((close) => <EditDetailsSheet transcript={transcript} onClose={close} />);
}
