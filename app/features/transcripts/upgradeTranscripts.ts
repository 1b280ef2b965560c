import { sumBy } from 'es-toolkit';
import type { DataContext } from '@/data/dataContext';
import { getTranscript } from '@/data/repositories/transcriptRepository';
import {
  deleteTranscriptText,
  getPages,
  insertTranscriptText,
  listOutdatedTranscripts,
} from '@/data/repositories/transcriptTextRepository';
import { recoverLegends } from '@/features/transcript-parser/legends/recoverLegends';
import { storeExaminations } from '@/features/witnesses/storeExaminations';

/** Stores the same pages again. The reporter's file only adds legends, so no citation can move. */
async function upgradeTranscript(
  { database, files, generateId }: DataContext,
  transcriptId: string,
): Promise<void> {
  const { filePath, examinations } = await getTranscript(database, transcriptId);
  // The stored text is complete without the file, so its loss must not keep the app from starting.
  const bytes = await files.fileSystem.readBytes(files.getUri(filePath)).catch(() => null);
  await database.write(async (transaction) => {
    const storedPages = await getPages(transaction, transcriptId);
    const pages = bytes ? await recoverLegends(storedPages, bytes) : storedPages;
    await deleteTranscriptText(transaction, transcriptId);
    await insertTranscriptText(transaction, transcriptId, pages);
    // Stored examinations stay as they are, since the user may have removed one.
    if (examinations.length === 0) await storeExaminations(transaction, generateId, transcriptId);
  });
}

/**
 * Derives the legends, the line tags, the examinations and the search index again for each transcript below ANALYSIS_VERSION.
 * Each has its own transaction, so an interrupted run resumes with the remaining ones.
 * `onProgress` receives the completed fraction, and is not called if no transcript is outdated.
 */
export async function upgradeTranscripts(
  data: DataContext,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const transcripts = await listOutdatedTranscripts(data.database);
  if (transcripts.length === 0) return;
  const totalPageCount = sumBy(transcripts, ({ pageCount }) => pageCount);
  let completedPageCount = 0;
  onProgress?.(0);
  for (const { id, pageCount } of transcripts) {
    await upgradeTranscript(data, id);
    completedPageCount += pageCount;
    onProgress?.(completedPageCount / totalPageCount);
  }
}
