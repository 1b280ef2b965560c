import { sumBy } from 'es-toolkit';
import type { DataContext } from '@/data/dataContext';
import type { SqlTransaction } from '@/data/database/Database';
import {
  deleteTranscriptText,
  getPages,
  insertTranscriptText,
  listOutdatedTranscripts,
} from '@/data/repositories/transcriptTextRepository';

/** Stores the same pages again. The reporter's file is not parsed, so no citation can move. */
async function upgradeTranscript(transaction: SqlTransaction, transcriptId: string): Promise<void> {
  const pages = await getPages(transaction, transcriptId);
  await deleteTranscriptText(transaction, transcriptId);
  await insertTranscriptText(transaction, transcriptId, pages);
}

/**
 * Derives the line tags and the search index again for each transcript below ANALYSIS_VERSION.
 * Each has its own transaction, so an interrupted run resumes with the remaining ones.
 * `onProgress` receives the completed fraction, and is not called if no transcript is outdated.
 */
export async function upgradeTranscripts(
  { database }: DataContext,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const transcripts = await listOutdatedTranscripts(database);
  if (transcripts.length === 0) return;
  const totalPageCount = sumBy(transcripts, ({ pageCount }) => pageCount);
  let completedPageCount = 0;
  onProgress?.(0);
  for (const { id, pageCount } of transcripts) {
    await database.write((transaction) => upgradeTranscript(transaction, id));
    completedPageCount += pageCount;
    onProgress?.(completedPageCount / totalPageCount);
  }
}
