import type { LinePosition } from '@/data/ranges/lineRange';
import type { DataContext } from '@/data/dataContext';
import { updateTranscript } from '@/data/repositories/transcriptRepository';

export function saveReadingPosition(
  data: DataContext,
  transcriptId: string,
  position: LinePosition,
): Promise<void> {
  const changes = { lastPosition: position, lastReadAt: new Date().toISOString() };
  return data.database.write((transaction) => updateTranscript(transaction, transcriptId, changes));
}
