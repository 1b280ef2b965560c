import type { Transcript } from '@/data/core/entities';
import { UserFacingError } from '@/data/core/errors';
import { createYieldPoint, type ProgressOptions } from '@/data/core/progress';
import { t } from '@/i18n';
import type { DesignationList } from './designationList';
import { ListReader } from './ListReader';
import { prepareRows } from './prepareRows';
import { splitRows } from './splitRows';

// Served lists have at most a few thousand ranges. The limits bound the memory of the preview.
const MAX_LIST_MEGABYTES = 1;
export const MAX_ENTRY_COUNT = 20_000;
/** One row can hold thousands of entries, so the loop also yields after this many. */
const ENTRY_BATCH_SIZE = 100;

export function assertListSize(size: number): void {
  if (size <= MAX_LIST_MEGABYTES * 1024 * 1024) return;
  throw new UserFacingError(
    `List size ${size} exceeds ${MAX_LIST_MEGABYTES} MB`,
    t('trial.import.errors.tooLarge', { maxMegabytes: MAX_LIST_MEGABYTES }),
  );
}

/**
 * Parses a served page:line list. Each non-blank row gives entries or is listed as a title row.
 * `transcripts` are the ones that headings can name.
 */
export async function parseDesignationList(
  text: string,
  transcripts: readonly Transcript[],
  { signal, onProgress }: ProgressOptions = {},
): Promise<DesignationList> {
  assertListSize(text.length);
  const yieldIfDue = createYieldPoint(signal);
  const { rows, delimiter } = splitRows(text);
  const reader = new ListReader(transcripts, delimiter);
  for (const row of prepareRows(rows)) {
    await yieldIfDue();
    for (const entry of reader.readRow(row)) {
      if (entry.id >= MAX_ENTRY_COUNT) {
        throw new UserFacingError(
          `Entry count exceeds ${MAX_ENTRY_COUNT} at rowNumber ${row.rowNumber}`,
          t('trial.import.errors.tooManyEntries', { maxCount: MAX_ENTRY_COUNT }),
        );
      }
      if ((entry.id + 1) % ENTRY_BATCH_SIZE === 0) {
        onProgress?.(row.rowNumber / rows.length);
        await yieldIfDue();
      }
    }
  }
  return reader.getList();
}
