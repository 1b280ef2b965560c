import { ExhibitOwnerSheet, type OwnerOption } from '@/components/exhibits/ExhibitOwnerSheet';
import type { Transcript } from '@/data/core/entities';
import type { ExhibitItem, ImportItem } from '@/features/file-import/importItem';
import type { ImportQueue } from '@/features/file-import/ImportQueue';
import { useAction } from '@/hooks/useAction';
import { useOverlay } from '@/hooks/useOverlay';

/** Returns the transcripts of the list to which an exhibit can be linked before they are imported. */
function listItemOptions(items: readonly ImportItem[]): OwnerOption[] {
  return items.flatMap((item) => {
    if (item.kind !== 'transcript' || !['valid', 'question'].includes(item.status)) return [];
    const path = item.delivery?.path ?? item.source.name;
    const deponent =
      'draft' in item && item.draft.kind === 'transcript' ? item.draft.details.deponent : '';
    return { transcriptId: item.id, title: deponent || item.source.name, subtitle: path };
  });
}

/** Returns the owner that all `exhibits` share, or undefined if they differ or have none. */
export function getSharedOwnerId(exhibits: readonly ExhibitItem[]): string | null | undefined {
  const ownerIds = new Set(exhibits.map(({ draft }) => draft.ownerId));
  return ownerIds.size === 1 ? exhibits[0]?.draft.ownerId : undefined;
}

/** Returns a stable handler that asks to which transcript some exhibits of the list belong. */
export function useExhibitLinking(
  queue: ImportQueue,
  transcripts: readonly Transcript[],
): (exhibits: readonly ExhibitItem[]) => Promise<void> {
  const openOverlay = useOverlay();
  return useAction(async (exhibits: readonly ExhibitItem[]) => {
    const ownerId = await openOverlay<string | null>((close) => (
      <ExhibitOwnerSheet
        subtitle={exhibits.length === 1 ? exhibits[0]?.draft.label : undefined}
        transcripts={transcripts}
        importOptions={listItemOptions(queue.store.getState().items)}
        transcriptId={getSharedOwnerId(exhibits)}
        onClose={close}
      />
    ));
    const exhibitIds = new Set(exhibits.map(({ id }) => id));
    if (ownerId !== undefined) queue.updateExhibits(({ id }) => exhibitIds.has(id), { ownerId });
  });
}
