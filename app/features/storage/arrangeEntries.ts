import { chunk, deburr } from 'es-toolkit';
import { padNumbers } from '@/data/core/names';
import { createYieldPoint } from '@/data/core/progress';
import type { RemoteEntry } from '@/platform/storageSource';

const ENTRIES_PER_STEP = 200;

// compareNames calls the collator for each comparison: half a second for 10,000 names.
function getSortKey({ kind, name }: RemoteEntry): string {
  const nameKey = padNumbers(deburr(name.toLowerCase()));
  return `${kind === 'directory' ? 0 : 1}${nameKey}`;
}

/** Prepares a listing for display: directories first, in natural order, without hidden entries. */
export async function arrangeEntries(
  entries: readonly RemoteEntry[],
  signal?: AbortSignal,
): Promise<RemoteEntry[]> {
  const yieldIfDue = createYieldPoint(signal);
  // An entry can appear on two pages when the directory changes during the listing.
  const itemsById = new Map<string, { entry: RemoteEntry; sortKey: string }>();
  for (const batch of chunk(entries, ENTRIES_PER_STEP)) {
    for (const entry of batch.filter(({ name }) => !name.startsWith('.'))) {
      itemsById.set(entry.id, { entry, sortKey: getSortKey(entry) });
    }
    await yieldIfDue();
  }
  return [...itemsById.values()]
    .sort(
      ({ sortKey: first }, { sortKey: second }) => Number(first > second) - Number(first < second),
    )
    .map(({ entry }) => entry);
}
