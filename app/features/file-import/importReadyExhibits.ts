import type { Exhibit } from '@/data/core/entities';
import type { DataContext } from '@/data/dataContext';
import { importExhibit } from '@/features/exhibits/exhibitActions';
import { isReady } from './importItem';
import type { ImportQueue } from './ImportQueue';

/** Imports every valid PDF of the queue and resolves with the number saved. */
export function importReadyExhibits(
  data: DataContext,
  queue: ImportQueue,
  owner: Pick<Exhibit, 'caseId' | 'transcriptId'>,
): Promise<number> {
  const readyItems = queue.store.getState().items.filter(isReady);
  return queue.importItems(readyItems, async ({ file, draft }) => {
    if (draft.kind !== 'exhibit') return false;
    await importExhibit(data, { ...owner, label: draft.label, file });
    return true;
  });
}
