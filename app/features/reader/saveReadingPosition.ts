import type { LinePosition } from '@/data/ranges/lineRange';
import type { DataContext } from '@/data/dataContext';
import { updateTranscript } from '@/data/repositories/transcriptRepository';

/** A silent save refreshes no query, which keeps page changes cheap while scrolling. */
export function saveReadingPosition(
  data: DataContext,
  transcriptId: string,
  position: LinePosition,
  options: { isSilent: boolean },
): Promise<void> {
  const changes = { lastPosition: position, lastReadAt: new Date().toISOString() };
  return data.database.write(
    (transaction) => updateTranscript(transaction, transcriptId, changes),
    options,
  );
}
